<script setup lang="ts">
import lateIcon from '@icons/time.svg';
import { computed, watch } from 'vue';
import type { ServedCase } from '@/interfaces/uscis-case';
import { useFeatures } from '@/services/api/features';
import { t } from '@/services/language/language';
import { useNetwork } from '@/services/platform/network';
import { useUscisCases } from '@/services/uscis/cases';
import { useIsInFront } from '@/views/page/use-page';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
import { useAttempt } from '@/views/forms/use-attempt';

/** Says why what is on screen may be out of date. */
const { shown } = defineProps<{ failure: string; shown: ServedCase[]; retry: () => Promise<unknown> }>();

const features = useFeatures();
const network = useNetwork();
const { isBusy, attempt } = useAttempt();
const uscis = useUscisCases();
const inFront = useIsInFront();

const hasSavedCopy = computed(() => shown.length > 0);
const delay = computed(() => {
  if (uscis.isUscisDown && shown.some(({ pausedSince }) => !pausedSince)) return 'down';
  return shown.some(({ isLate }) => isLate) ? 'late' : undefined;
});

watch([inFront, () => uscis.served], () => inFront.value && uscis.served.length > 0 && uscis.askIfDown(), {
  immediate: true,
});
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
  <NoticeBox v-else-if="delay" :icon="lateIcon" role="status">{{ t(`uscis.delay.${delay}`) }}</NoticeBox>
  <NoticeBox v-if="!features.available.liveStatus">{{ t('uscis.notLive') }}</NoticeBox>
</template>
