<script setup lang="ts">
import { computed } from 'vue';
import { manageUrl } from '@/services/billing/manage-url';
import { hasPlus } from '@/services/billing/plus';
import { subscription } from '@/services/billing/subscription';
import { t } from '@/services/language/language';
import { profile } from '@/services/session/session';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

// A store goes on retrying a failed payment for weeks after Plus has ended.
const mayBeCharged = computed(
  () => hasPlus.value || !!profile.value?.isPlus || subscription.value?.renewal === 'paymentProblem',
);
</script>

<template>
  <NoticeBox v-if="mayBeCharged" danger>
    {{ t('billing.deletionWarning') }}
    <template #actions>
      <AppButton kind="soft" :href="manageUrl">{{ t('billing.plan.manage') }}</AppButton>
    </template>
  </NoticeBox>
</template>
