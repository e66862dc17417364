<script setup lang="ts">
import { explainFailure } from '@/services/api/failure-text';
import { t } from '@/services/language/language';
import { useNetwork } from '@/services/platform/network';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import LoadingState from '@/views/shared/LoadingState.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';

defineProps<{ hasRates: boolean; failure: unknown; onRetry: () => unknown }>();

const network = useNetwork();
</script>

<template>
  <LoadingState v-if="!hasRates && !failure" />
  <OfflineNotice v-else-if="!network.isOnline">{{
    hasRates ? t('common.offline') : t('judges.notSaved')
  }}</OfflineNotice>
  <FailureNotice v-else-if="failure" @retry="onRetry">
    {{ hasRates ? t('judges.notUpdated') : explainFailure(failure) }}
  </FailureNotice>
</template>
