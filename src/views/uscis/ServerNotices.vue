<script setup lang="ts">
import { useFeatures } from '@/services/api/features';
import { t } from '@/services/language/language';
import { useNetwork } from '@/services/platform/network';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
import { useAttempt } from '@/views/forms/use-attempt';

/** Says why what is on screen may be out of date. */
defineProps<{ failure: string; hasSavedCopy: boolean; retry: () => Promise<unknown> }>();

const features = useFeatures();
const network = useNetwork();
const { isBusy, attempt } = useAttempt();
</script>

<template>
  <OfflineNotice v-if="!network.isOnline">{{
    t(hasSavedCopy ? 'common.offline' : 'uscis.offlineEmpty')
  }}</OfflineNotice>
  <!-- Not a FailureNotice, which would scroll the list when a check in the background fails. -->
  <NoticeBox v-else-if="failure" danger role="alert">
    {{ failure }} {{ hasSavedCopy ? t('uscis.showingSaved') : '' }}
    <template #actions>
      <AppButton kind="soft" :busy="isBusy" @click="attempt(retry)">{{ t('common.retry') }}</AppButton>
    </template>
  </NoticeBox>
  <NoticeBox v-if="!features.available.liveStatus">{{ t('uscis.notLive') }}</NoticeBox>
</template>
