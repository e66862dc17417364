<script setup lang="ts">
import editIcon from '@icons/create-outline.svg';
import { computed, ref, watch } from 'vue';
import { vReveal } from '@/directives/reveal';
import type { HearingChange } from '@/interfaces/court-case';
import { ROUTES } from '@/interfaces/routes';
import { now } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { markChangesSeen } from '@/services/court-cases/case-editing';
import { summarizeCase } from '@/services/court-cases/case-summary';
import { changesOf, findCase, hasUnstoredNews } from '@/services/court-cases/cases';
import { isPaused } from '@/services/court-checks/check-state';
import { unmuteHearing } from '@/services/court-cases/hearing-choices';
import { requestCheck } from '@/services/court-checks/request-check';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import IconButton from '@/views/shared/IconButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
import { useIsInFront } from '@/views/page/use-page';
import AsylumClock from './AsylumClock.vue';
import CalendarAction from '@/views/reminders/CalendarAction.vue';
import CaseLinks from './CaseLinks.vue';
import CaseReminders from '@/views/reminders/CaseReminders.vue';
import CaseStatus from '@/views/court/CaseStatus.vue';
import ChangeHistory from './ChangeHistory.vue';
import CheckButton from '@/views/court-checks/CheckButton.vue';
import HearingActions from './HearingActions.vue';
import MaskedNumber from '@/views/court/MaskedNumber.vue';
import MissingCase from './MissingCase.vue';
import ReminderNotice from '@/views/reminders/ReminderNotice.vue';

const { id } = defineProps<{ id: string }>();

const summary = computed(() => {
  const courtCase = findCase(id);
  return courtCase && summarizeCase(courtCase, changesOf(id), now.value);
});
const record = computed(() => summary.value?.courtCase.record);
const hearingType = computed(() => summary.value?.coming.find(({ type }) => type)?.type);

// Opening this screen clears the badge, but what was new stays marked for as long as the person is here.
const inFront = useIsInFront();
const newIds = ref(new Set<string>());
const newChanges = computed<HearingChange[]>(() => changesOf(id).filter((change) => newIds.value.has(change.id)));
watch(
  [inFront, () => changesOf(id)],
  async ([isInFront, changes]) => {
    const unseen = changes.filter(({ seen }) => !seen);
    if (!isInFront || unseen.length === 0) return;
    unseen.forEach((change) => newIds.value.add(change.id));
    await markChangesSeen(id).catch(reportFault);
  },
  { immediate: true },
);
</script>

<template>
  <AppPage
    :title="summary?.courtCase.label ?? t('court.title')"
    :back="{ name: ROUTES.court }"
    :refresh="() => requestCheck([id])"
  >
    <template v-if="summary" #actions>
      <IconButton
        :icon="editIcon"
        :label="t('courtCase.form.editTitle')"
        :to="{ name: ROUTES.editCourtCase, params: { id } }"
      />
    </template>

    <template v-if="summary">
      <OfflineNotice />
      <NoticeBox v-if="hasUnstoredNews" danger role="alert">{{ t('court.unstored') }}</NoticeBox>
      <section v-reveal="summary.needsChoice" class="sheet stack">
        <h2 v-if="hearingType">{{ t(`courtCase.type.${hearingType}`) }}</h2>
        <MaskedNumber :a-number="summary.courtCase.aNumber" />
        <CaseStatus :summary="summary" :new-changes="newChanges" exact>
          <template #hearing="{ hearing }"><HearingActions :summary="summary" :hearing="hearing" /></template>
        </CaseStatus>
        <AppButton v-if="summary.muted" kind="soft" @click="unmuteHearing(id)">{{
          t('courtCase.choice.unmute')
        }}</AppButton>
        <CalendarAction :summary="summary" />
        <CheckButton v-if="!isPaused(id)" :id="id" :kind="summary.needsCheck ? 'primary' : 'soft'" />
      </section>
      <ReminderNotice />
      <CaseLinks :summary="summary" />
      <ChangeHistory :changes="changesOf(id)" />
      <CaseReminders :court-case="summary.courtCase" />
      <AsylumClock v-if="record?.asylumClock" :clock="record.asylumClock" :as-of="record.confirmedAt" />
      <p class="soft">{{ t('common.notGovernment') }}</p>
    </template>
    <MissingCase v-else />
  </AppPage>
</template>
