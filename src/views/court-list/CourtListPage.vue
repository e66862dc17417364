<script setup lang="ts">
import addIcon from '@icons/add.svg';
import calendarIcon from '@icons/calendar-clear-outline.svg';
import refreshIcon from '@icons/refresh.svg';
import { computed, defineAsyncComponent, ref, watch } from 'vue';
import { vReveal } from '@/directives/reveal';
import { ROUTES } from '@/interfaces/routes';
import { useCaseList } from '@/services/court-cases/case-list';
import { useCheckState } from '@/services/court-checks/check-state';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import { useReminderHealth } from '@/services/reminders/reminder-health';
import { useScreen } from '@/services/screen/screen';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import GrowingList from '@/views/shared/GrowingList.vue';
import IconButton from '@/views/shared/IconButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
import HearingCard from './HearingCard.vue';
import OfficialSources from '@/views/court-checks/OfficialSources.vue';
import { checkOrExplain } from '@/views/court-checks/check-or-explain';

const caseList = useCaseList();
const checkState = useCheckState();
const family = useFamily();
const reminderHealth = useReminderHealth();
const screen = useScreen();

const ReminderNotice = defineAsyncComponent(() => import('@/views/reminders/ReminderNotice.vue'));
const CheckRound = defineAsyncComponent(() => import('@/views/court-checks/CheckRound.vue'));
const PinnedNotice = defineAsyncComponent(() => import('@/views/learn/PinnedNotice.vue'));
const DamagedRecords = defineAsyncComponent(() => import('@/views/court/DamagedRecords.vue'));
const StorageFailure = defineAsyncComponent(() => import('@/views/court/StorageFailure.vue'));

const ADD = { name: ROUTES.addCourtCase };
const CARDS_ON_FIRST_SCREEN = 2;
const FAMILY = 6;

// A saved case is kept in view while its lookup moves it. Far down a list, its card may be drawn only after that.
const savedId = ref(checkState.justSavedId);
watch(
  () => checkState.justSavedId,
  (id) => (savedId.value = id ?? savedId.value),
);
const placeToReveal = (id: string, index: number) => id === savedId.value && (checkState.justSavedId ? index : true);
const cardsNeeded = computed(() =>
  Math.max(FAMILY, caseList.summaries.findIndex(({ courtCase }) => courtCase.id === savedId.value) + 1),
);
const hasCases = computed(() => family.storage === 'ready' && family.cases.length > 0);
const checkAll = () => checkOrExplain();
</script>

<template>
  <AppPage :title="t('court.title')" :refresh="checkAll">
    <template v-if="hasCases" #actions>
      <IconButton :icon="refreshIcon" :label="t('court.checkAll')" @click="checkAll" />
      <IconButton :icon="addIcon" :label="t('court.add')" :to="ADD" />
    </template>

    <OfflineNotice />
    <NoticeBox v-if="family.hasUnstoredAnswer" danger role="alert">{{ t('court.unstored') }}</NoticeBox>
    <PinnedNotice v-if="screen.isFirstShown" />

    <CheckRound v-if="hasCases && checkState.round" :round="checkState.round" />
    <DamagedRecords v-if="family.damaged.length > 0" />
    <StorageFailure v-if="family.storage !== 'ready'" />
    <GrowingList
      v-else-if="hasCases"
      v-slot="{ shown }"
      class="stack loose"
      :items="caseList.summaries"
      :step="CARDS_ON_FIRST_SCREEN"
      :at-least="cardsNeeded"
    >
      <!-- The next hearing comes first, and the warning right after it. -->
      <template v-for="(summary, index) in shown" :key="summary.courtCase.id">
        <HearingCard v-reveal="placeToReveal(summary.courtCase.id, index)" :summary="summary" />
        <ReminderNotice v-if="index === 0 && reminderHealth.status !== 'ready'" />
      </template>
    </GrowingList>
    <EmptyState
      v-else-if="family.damaged.length === 0"
      :icon="calendarIcon"
      :title="t('court.empty.title')"
      :text="t('court.empty.text')"
    >
      <AppButton :to="ADD" :icon="addIcon">{{ t('court.empty.button') }}</AppButton>
    </EmptyState>

    <AppButton v-if="hasCases || family.damaged.length > 0" kind="soft" :to="ADD" :icon="addIcon">{{
      t('common.addAnother')
    }}</AppButton>
    <div class="sheet rows"><OfficialSources /></div>
    <p class="soft">{{ t('common.notGovernment') }}</p>
  </AppPage>
</template>
