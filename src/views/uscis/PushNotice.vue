<script setup lang="ts">
import offIcon from '@icons/notifications-off.svg';
import { computed } from 'vue';
import { useFeatures } from '@/services/api/features';
import { t } from '@/services/language/language';
import { usePush } from '@/services/push/push';
import { useSession } from '@/services/session/session';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const features = useFeatures();
const push = usePush();
const session = useSession();

/** Why an alert would not reach a closed app, if anything stands in its way. */
const obstacle = computed(() => {
  if (!session.profile?.uscisAlerts) return undefined;
  if (!features.available.push) return 'noPush';
  return push.permission === 'granted' ? undefined : push.permission;
});
</script>

<template>
  <NoticeBox v-if="obstacle" :icon="offIcon">
    {{ t(`uscis.alerts.${obstacle}`) }}
    <template v-if="obstacle === 'prompt'" #actions>
      <AppButton kind="soft" @click="push.askPermission">{{ t('uscis.alerts.allow') }}</AppButton>
    </template>
  </NoticeBox>
</template>
