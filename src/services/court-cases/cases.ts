import { computed, readonly, ref, shallowRef } from 'vue';
import type { CourtCase, HearingChange } from '@/interfaces/court-case';
import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/one-at-a-time';
import { write } from '@/services/storage/database';
import { readCourtData, statementsBetween, type CourtData } from './case-rows';

const EMPTY: CourtData = { cases: [], changes: [] };
const inTurn = oneAtATime();
const storage = ref<'loading' | 'ready' | 'failed'>('loading');
const shown = shallowRef(EMPTY);
const stored = shallowRef(EMPTY);

export const caseStorage = readonly(storage);
/** Oldest first. */
export const courtCases = computed(() => shown.value.cases);
/** Whether the screen has news from the court that the phone had no room to store. */
export const hasUnstoredNews = computed(() => shown.value !== stored.value);

const changesByCase = computed(() => {
  const groups = new Map<string, HearingChange[]>();
  for (const change of shown.value.changes)
    groups.set(change.courtCaseId, [change, ...(groups.get(change.courtCaseId) ?? [])]);
  return groups;
});

export const findCase = (id: string) => courtCases.value.find((courtCase) => courtCase.id === id);
/** Newest first. */
export const changesOf = (id: string) => changesByCase.value.get(id) ?? [];

export function loadCases(): Promise<void> {
  return inTurn(async () => {
    try {
      shown.value = stored.value = await readCourtData();
      storage.value = 'ready';
    } catch (error) {
      reportFault(error);
      storage.value = 'failed';
    }
  });
}

/**
 * Changes the cases and their history in one transaction, and then on screen. A failed write rejects and changes
 * nothing, unless it is `news`: a new date from the court is shown and reminded of anyway, and stored with the next write.
 */
export function changeCourtData(change: (data: CourtData) => CourtData, { news = false } = {}): Promise<void> {
  return inTurn(async () => {
    if (storage.value !== 'ready') throw new Error('The cases are not loaded.');
    const next = change(shown.value);
    try {
      await write(await statementsBetween(stored.value, next));
      stored.value = next;
    } catch (error) {
      if (!news) throw error;
      reportFault(error);
    }
    shown.value = next;
  });
}

/** Tries again to store what the phone had no room for. */
export const storeNews = () => changeCourtData((data) => data, { news: true });

export function updateCase(id: string, change: (courtCase: CourtCase) => Partial<CourtCase>): Promise<void> {
  return changeCourtData((data) => ({
    ...data,
    cases: data.cases.map((courtCase) => (courtCase.id === id ? { ...courtCase, ...change(courtCase) } : courtCase)),
  }));
}

export const savedANumbers = () => courtCases.value.map(({ aNumber }) => aNumber);
