<script setup lang="ts">
import { computed } from 'vue';
import type { HearingChange } from '@/interfaces/court-case';
import type { SavedHearing } from '@/interfaces/hearing';
import { ROUTES } from '@/interfaces/routes';
import { hearingWhen } from '@/pipes/court-time';
import type { CaseSummary } from '@/services/court-cases/case-summary';
import { useCaseList } from '@/services/court-cases/case-list';
import { locale, t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import CallCourtButton from './CallCourtButton.vue';
import CaseFindings from './CaseFindings.vue';
import ChangeNotice from './ChangeNotice.vue';
import CheckStatus from '@/views/court-checks/CheckStatus.vue';
import CheckWarnings from '@/views/court-checks/CheckWarnings.vue';
import HearingBlock from './HearingBlock.vue';
import PausedNotice from '@/views/court-checks/PausedNotice.vue';

/** What is known of a case, written once for its card and its own screen. */
const { summary } = defineProps<{ summary: CaseSummary; newChanges: HearingChange[]; exact?: boolean }>();

const caseList = useCaseList();
defineSlots<{ hearing?: (props: { hearing: SavedHearing }) => unknown }>();

const courtCase = computed(() => summary.courtCase);
const doubt = computed(() => (summary.coming.length > 1 ? 'conflict' : 'unlisted'));
const findings = computed(() => courtCase.value.record?.findings ?? []);
const listsNothing = computed(
  () => courtCase.value.record?.outcome === 'noHearing' && findings.value.length + summary.coming.length === 0,
);
</script>

<template>
  <CheckWarnings :summary="summary" />
  <ChangeNotice v-if="newChanges.length > 0" :changes="newChanges" />
  <NoticeBox v-if="summary.needsChoice" danger :title="t(`court.${doubt}.title`)">
    {{ t(`court.${doubt}.text`) }}
    <template #actions><CallCourtButton :phone="summary.coming[0]?.phone ?? courtCase.record?.phone" /></template>
  </NoticeBox>

  <template v-for="(hearing, index) in summary.coming" :key="index">
    <hr v-if="index > 0" />
    <HearingBlock
      :hearing="hearing"
      :sure="!summary.needsChoice && (summary.isFresh || (hearing.source === 'notice' && !summary.selfCheck))"
      :names-source="summary.coming.length > 1"
    />
    <slot name="hearing" :hearing="hearing" />
  </template>
  <NoticeBox v-if="summary.muted">{{ t('court.muted', { when: hearingWhen(summary.muted, locale, t) }) }}</NoticeBox>
  <template v-if="summary.passed">
    <NoticeBox danger :title="t('court.passed.title')">
      {{ t('court.passed.text') }}
      <template #actions>
        <AppButton kind="soft" :to="{ name: ROUTES.article, params: { slug: 'missed-hearing' } }">{{
          t('court.passed.guide')
        }}</AppButton>
      </template>
    </NoticeBox>
    <HearingBlock :hearing="summary.passed" :sure="false" :names-source="false" />
  </template>

  <CaseFindings :findings="findings" />
  <NoticeBox v-if="listsNothing" :title="t('court.outcome.noHearing.title')">{{
    t('court.outcome.noHearing.next')
  }}</NoticeBox>
  <CheckStatus :summary="summary" :exact="exact" />
  <PausedNotice v-if="caseList.isPaused(courtCase.id)" :created-at="courtCase.createdAt" />
</template>

<style scoped>
hr {
  width: 100%;
  margin: 4px 0;
  border: 0;
  border-top: 2px dashed var(--line);
}
</style>
