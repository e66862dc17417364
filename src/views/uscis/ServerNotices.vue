<script setup lang="ts">
import { features } from '@/services/api/features';
import { isOnline } from '@/services/platform/network';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
import { useAttempt } from '@/views/forms/use-attempt';

/** Says why what is on screen may be out of date. */
defineProps<{ failure: string; hasSavedCopy: boolean; retry: () => Promise<unknown> }>();
const { isBusy, attempt } = useAttempt();
</script>

<template>
  <OfflineNotice v-if="!isOnline">{{ t(hasSavedCopy ? 'common.offline' : 'uscis.offlineEmpty') }}</OfflineNotice>
  <!-- Not a FailureNotice, which would scroll the list when a check in the background fails. -->
  <NoticeBox v-else-if="failure" danger role="alert">
    {{ failure }} {{ hasSavedCopy ? t('uscis.showingSaved') : '' }}
    <template #actions>
      <AppButton kind="soft" :busy="isBusy" @click="attempt(retry)">{{ t('common.retry') }}</AppButton>
    </template>
  </NoticeBox>
  <NoticeBox v-if="!features.liveStatus">{{ t('uscis.notLive') }}</NoticeBox>
</template>
