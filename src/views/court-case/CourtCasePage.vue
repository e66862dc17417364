<script setup lang="ts">
import editIcon from '@icons/create-outline.svg';
import { computed, ref, watch } from 'vue';
import { vReveal } from '@/directives/reveal';
import type { HearingChange } from '@/interfaces/court-case';
import { ROUTES } from '@/interfaces/routes';
import { markChangesSeen } from '@/services/court-cases/case-editing';
import { useCaseList } from '@/services/court-cases/case-list';
import { summarizeCase } from '@/services/court-cases/case-summary';
import { unmuteHearing } from '@/services/court-cases/hearing-choices';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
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
import SelfCheckButton from '@/views/court-checks/SelfCheckButton.vue';
import HearingActions from './HearingActions.vue';
import MaskedNumber from '@/views/court/MaskedNumber.vue';
import MissingCase from './MissingCase.vue';
import ReminderNotice from '@/views/reminders/ReminderNotice.vue';
import { checkOrExplain } from '@/views/court-checks/check-or-explain';

const { id } = defineProps<{ id: string }>();

const caseList = useCaseList();
const clock = useClock();
const family = useFamily();

const summary = computed(() => {
  const courtCase = family.findCase(id);
  return courtCase && summarizeCase(courtCase, family.changesOf(id), clock.now);
});
const record = computed(() => summary.value?.courtCase.record);
const hearingType = computed(() => summary.value?.coming.find(({ type }) => type)?.type);

// Opening this screen clears the badge, but what was new stays marked for as long as the person is here.
const inFront = useIsInFront();
const newIds = ref(new Set<string>());
const newChanges = computed<HearingChange[]>(() =>
  family.changesOf(id).filter((change) => newIds.value.has(change.id)),
);
watch(
  [inFront, () => family.changesOf(id)],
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
    :refresh="() => checkOrExplain([id])"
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
      <NoticeBox v-if="family.hasUnstoredAnswer" danger role="alert">{{ t('court.unstored') }}</NoticeBox>
      <section v-reveal="summary.needsChoice" class="sheet stack">
        <h2 v-if="hearingType">{{ t(`courtCase.type.${hearingType}`) }}</h2>
        <MaskedNumber :a-number="summary.courtCase.aNumber" />
        <CaseStatus :summary="summary" :new-changes="newChanges" exact>
          <template #hearing="{ hearing }"><HearingActions :summary="summary" :hearing="hearing" /></template>
        </CaseStatus>
        <AppButton v-if="summary.muted" kind="soft" @click="unmuteHearing(id)">{{
          t('courtCase.choice.unmute')
        }}</AppButton>
        <CalendarAction :owner-id="id" :primary="!summary.needsCheck" />
        <CheckButton v-if="!caseList.isPaused(id)" :id="id" :kind="summary.needsCheck ? 'primary' : 'soft'" />
        <SelfCheckButton :id="id" />
      </section>
      <ReminderNotice />
      <CaseLinks :summary="summary" />
      <ChangeHistory :changes="family.changesOf(id)" />
      <CaseReminders :court-case="summary.courtCase" />
      <AsylumClock v-if="record?.asylumClock" :clock="record.asylumClock" :as-of="record.confirmedAt" />
      <p class="soft">{{ t('common.notGovernment') }}</p>
    </template>
    <MissingCase v-else />
  </AppPage>
</template>
