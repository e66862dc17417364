<script setup lang="ts">
import { CARDS_ON_FIRST_SCREEN, caseSummaries } from '@/services/court-cases/case-list';
import { t } from '@/services/language/language';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
import PageHeader from '@/views/page/PageHeader.vue';
import HearingCard from './HearingCard.vue';
</script>

<template>
  <div class="early" inert>
    <PageHeader :title="t('court.title')" is-tab />
    <div class="page-body column stack loose">
      <OfflineNotice />
      <HearingCard
        v-for="summary in caseSummaries.slice(0, CARDS_ON_FIRST_SCREEN)"
        :key="summary.courtCase.id"
        :summary="summary"
      />
    </div>
  </div>
</template>

<style scoped>
.early {
  position: fixed;
  inset: 0;
  z-index: 1;
  overflow: hidden;
  background: var(--ground);
}
</style>
