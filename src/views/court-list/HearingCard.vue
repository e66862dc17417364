<script setup lang="ts">
import { computed, useId } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import type { CaseSummary } from '@/services/court-cases/case-summary';
import { calendarState } from '@/services/calendar/calendar-state';
import { useCaseList } from '@/services/court-cases/case-list';
import { useCheckState } from '@/services/court-checks/check-state';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import ChangedBadge from '@/views/shared/ChangedBadge.vue';
import CaseStatus from '@/views/court/CaseStatus.vue';
import CheckButton from '@/views/court-checks/CheckButton.vue';
import SelfCheckButton from '@/views/court-checks/SelfCheckButton.vue';
import MaskedNumber from '@/views/court/MaskedNumber.vue';

const { summary } = defineProps<{ summary: CaseSummary }>();

const caseList = useCaseList();
const checkState = useCheckState();

const nameId = useId();
const courtCase = computed(() => summary.courtCase);
const screen = (name: string) => ({ name, params: { id: courtCase.value.id } });

const mainAction = computed(() => {
  const { id, failure } = courtCase.value;
  if (checkState.checking.has(id)) return 'check';
  if (caseList.isPaused(id) || summary.unseen.length > 0) return 'details';
  if (summary.coming.length === 0 && failure?.outcome === 'withheld') return 'type';
  if (!courtCase.value.record && (failure?.outcome === 'notFound' || failure?.outcome === 'nationalityRefused'))
    return 'fix';
  return summary.needsCheck || failure ? 'check' : 'details';
});
</script>

<template>
  <article class="sheet stack" :aria-labelledby="nameId" data-testid="hearing-card">
    <div class="row spread">
      <h2 :id="nameId">{{ courtCase.label }}</h2>
      <ChangedBadge v-if="summary.unseen.length > 0" />
    </div>
    <MaskedNumber class="number" :a-number="courtCase.aNumber" />
    <CaseStatus :summary="summary" :new-changes="summary.unseen" />
    <p v-if="summary.coming.some(({ zone }) => !zone)" class="strong">{{ t('court.askZone') }}</p>
    <p v-if="calendarState(courtCase.id) === 'outdated'" class="danger strong">{{ t('court.calendarOutdated') }}</p>

    <CheckButton v-if="mainAction === 'check'" :id="courtCase.id" />
    <AppButton v-else-if="mainAction === 'fix'" :to="screen(ROUTES.editCourtCase)">{{ t('court.fixCase') }}</AppButton>
    <AppButton v-else-if="mainAction === 'type'" :to="screen(ROUTES.noticeHearing)">{{
      t('court.typeFromNotice')
    }}</AppButton>
    <CheckButton v-if="mainAction === 'fix' || mainAction === 'type'" :id="courtCase.id" kind="soft" />
    <AppButton
      v-if="!courtCase.record && summary.coming.length === 0 && mainAction !== 'type'"
      kind="soft"
      :to="screen(ROUTES.noticeHearing)"
    >
      {{ t('court.typeFromNotice') }}
    </AppButton>
    <SelfCheckButton v-if="summary.needsCheck || courtCase.failure" :id="courtCase.id" />
    <AppButton
      :kind="mainAction === 'details' ? 'primary' : 'plain'"
      :to="screen(ROUTES.courtCase)"
      :aria-describedby="nameId"
    >
      {{ t(summary.needsChoice ? 'court.review' : 'court.details') }}
    </AppButton>
  </article>
</template>

<style scoped>
h2 {
  min-width: 0;
  font-size: 1.375rem;
}
article > .number {
  margin-top: -18px;
}
</style>
