<script setup lang="ts">
import addIcon from '@icons/calendar-outline.svg';
import { computed } from 'vue';
import type { OwnDateKind } from '@/interfaces/own-date';
import { ROUTES } from '@/interfaces/routes';
import type { explainStatus } from '@/pipes/uscis-status';
import { useOverview } from '@/services/agenda/overview';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import DateRow from './DateRow.vue';

/** For a USCIS status that asks for an answer or a visit: the date from the letter, or else the offer to add it. */
const { caseId, explained } = defineProps<{ caseId: string; explained: ReturnType<typeof explainStatus> }>();

const overview = useOverview();

const VISITS: Partial<Record<string, OwnDateKind>> = { biometrics: 'fingerprints', interview: 'interview' };
const kind = computed(() => {
  if (explained.advice === 'respond') return 'uscisAnswer';
  return explained.advice === 'attend' ? (VISITS[explained.explanation ?? ''] ?? 'other') : undefined;
});
const saved = computed(() =>
  overview.openOfCase(caseId).find((item) => item.kind === kind.value && !overview.overdue.includes(item)),
);
</script>

<template>
  <DateRow v-if="saved" :item="saved" />
  <AppButton v-else-if="kind" :icon="addIcon" :to="{ name: ROUTES.addDate, query: { kind, uscisCase: caseId } }">
    {{ t('dates.fromLetter') }}
  </AppButton>
</template>
