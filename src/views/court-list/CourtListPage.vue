<script setup lang="ts">
import addIcon from '@icons/add.svg';
import calendarIcon from '@icons/calendar-clear-outline.svg';
import refreshIcon from '@icons/refresh.svg';
import { computed, defineAsyncComponent, ref, watch } from 'vue';
import { vReveal } from '@/directives/reveal';
import { ROUTES } from '@/interfaces/routes';
import { isFirstScreenShown } from '@/services/screen/navigation-state';
import { CARDS_ON_FIRST_SCREEN, caseSummaries } from '@/services/court-cases/case-list';
import { caseStorage, courtCases, hasUnstoredNews } from '@/services/court-cases/cases';
import { justSavedId } from '@/services/court-checks/check-state';
import { requestCheck } from '@/services/court-checks/request-check';
import { t } from '@/services/language/language';
import { reminderHealth } from '@/services/reminders/reminder-health';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import GrowingList from '@/views/shared/GrowingList.vue';
import IconButton from '@/views/shared/IconButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
import HearingCard from './HearingCard.vue';
import OfficialSources from '@/views/court-checks/OfficialSources.vue';

const ReminderNotice = defineAsyncComponent(() => import('@/views/reminders/ReminderNotice.vue'));
const StorageFailure = defineAsyncComponent(() => import('@/views/court/StorageFailure.vue'));

const ADD = { name: ROUTES.addCourtCase };
const FAMILY = 6;

// A saved case is kept in view while its lookup moves it. Far down a list, its card may be drawn only after that.
const savedId = ref(justSavedId.value);
watch(justSavedId, (id) => (savedId.value = id ?? savedId.value));
const placeToReveal = (id: string, index: number) => id === savedId.value && (justSavedId.value ? index : true);
const cardsNeeded = computed(() =>
  Math.max(FAMILY, caseSummaries.value.findIndex(({ courtCase }) => courtCase.id === savedId.value) + 1),
);
const hasCases = computed(() => caseStorage.value === 'ready' && courtCases.value.length > 0);
const checkAll = () => requestCheck();
</script>

<template>
  <AppPage :title="t('court.title')" :refresh="checkAll">
    <template v-if="hasCases" #actions>
      <IconButton :icon="refreshIcon" :label="t('court.checkAll')" @click="checkAll" />
      <IconButton :icon="addIcon" :label="t('court.add')" :to="ADD" />
    </template>

    <!-- Until then, EarlyCards is on screen. -->
    <template v-if="isFirstScreenShown"
      ><OfflineNotice />
      <NoticeBox v-if="hasUnstoredNews" danger role="alert">{{ t('court.unstored') }}</NoticeBox>

      <StorageFailure v-if="caseStorage === 'failed'" />
      <GrowingList
        v-else-if="hasCases"
        v-slot="{ shown }"
        class="stack loose"
        :items="caseSummaries"
        :step="CARDS_ON_FIRST_SCREEN"
        :at-least="cardsNeeded"
      >
        <!-- The next hearing comes first, and the warning right after it. -->
        <template v-for="(summary, index) in shown" :key="summary.courtCase.id">
          <HearingCard v-reveal="placeToReveal(summary.courtCase.id, index)" :summary="summary" />
          <ReminderNotice v-if="index === 0 && reminderHealth !== 'ready'" />
        </template>
      </GrowingList>
      <EmptyState v-else :icon="calendarIcon" :title="t('court.empty.title')" :text="t('court.empty.text')">
        <AppButton :to="ADD" :icon="addIcon">{{ t('court.empty.button') }}</AppButton>
      </EmptyState>

      <AppButton v-if="hasCases" kind="soft" :to="ADD" :icon="addIcon">{{ t('common.addAnother') }}</AppButton>
      <div class="sheet rows"><OfficialSources /></div>
      <p class="soft">{{ t('common.notGovernment') }}</p>
    </template></AppPage
  >
</template>
