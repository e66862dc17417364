<script setup lang="ts">
import offIcon from '@icons/notifications-off.svg';
import { computed } from 'vue';
import { features } from '@/services/api/features';
import { t } from '@/services/language/language';
import { askPushPermission, pushPermission } from '@/services/push/push';
import { profile } from '@/services/session/session';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** Why an alert would not reach a closed app, if anything stands in its way. */
const obstacle = computed(() => {
  if (!profile.value?.uscisAlerts) return undefined;
  if (!features.value.push) return 'noPush';
  return pushPermission.value === 'granted' ? undefined : pushPermission.value;
});
</script>

<template>
  <NoticeBox v-if="obstacle" :icon="offIcon">
    {{ t(`uscis.alerts.${obstacle}`) }}
    <template v-if="obstacle === 'prompt'" #actions>
      <AppButton kind="soft" @click="askPushPermission">{{ t('uscis.alerts.allow') }}</AppButton>
    </template>
  </NoticeBox>
</template>
