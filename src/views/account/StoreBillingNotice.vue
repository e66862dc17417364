<script setup lang="ts">
import { computed } from 'vue';
import { useSubscription } from '@/services/billing/subscription';
import { t } from '@/services/language/language';
import { usePlus } from '@/services/plan/plus';
import { useSession } from '@/services/session/session';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const plus = usePlus();
const session = useSession();
const subscription = useSubscription();

// A store goes on retrying a failed payment for weeks after Plus has ended.
const mayBeCharged = computed(
  () => plus.isActive || !!session.profile?.isPlus || subscription.latest?.renewal === 'paymentProblem',
);
</script>

<template>
  <NoticeBox v-if="mayBeCharged" danger>
    {{ t('billing.deletionWarning') }}
    <template #actions>
      <AppButton kind="soft" :href="subscription.manageUrl">{{ t('billing.plan.manage') }}</AppButton>
    </template>
  </NoticeBox>
</template>
