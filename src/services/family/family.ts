import { defineStore } from 'pinia';
import { computed, ref, shallowRef, watchSyncEffect } from 'vue';
import type { CourtCase, HearingChange } from '@/interfaces/court-case';
import type { FamilyData } from '@/interfaces/family';
import type { RecordKey, Statement } from '@/interfaces/storage';
import { reportFault } from '@/services/platform/faults';
import { usePrivateNumbers } from '@/services/platform/private-numbers';
import { oneAtATime } from '@/services/platform/turns';
import { useRecords } from '@/services/storage/records';
import { withReservedRoom } from '@/services/storage/room';
import { familyFromRecords, recordsBetween } from './family-records';
import { firstRecords } from './first-records';
import { FAMILY_KINDS } from './record-kinds';

/** The court cases and dates that this phone keeps, and no server does. */
export const useFamily = defineStore('family', () => {
  const records = useRecords();
  const privateNumbers = usePrivateNumbers();
  const inTurn = oneAtATime();
  /** While `partial`, the lists hold what the first screen shows, and may lack other cases, dates and changes. */
  const storage = ref<'loading' | 'partial' | 'ready' | 'failed'>('loading');
  const shown = shallowRef(familyFromRecords([]));
  const stored = shallowRef(shown.value);
  /** Records that could not be read. They stay in the database, and so do their reminders on the phone. */
  const damaged = shallowRef<RecordKey[]>([]);

  const isOpen = computed(() => storage.value === 'partial' || storage.value === 'ready');
  const cases = computed(() => shown.value.cases);
  const changes = computed(() => shown.value.changes);
  const dates = computed(() => shown.value.dates);
  const events = computed(() => shown.value.events);
  /** Whether the screen has an answer from the court that could not be stored, even with the reserve. */
  const hasUnstoredAnswer = computed(() => shown.value !== stored.value);

  const changesByCase = computed(() => {
    const groups = new Map<string, HearingChange[]>();
    for (const change of changes.value)
      groups.set(change.courtCaseId, [change, ...(groups.get(change.courtCaseId) ?? [])]);
    return groups;
  });

  watchSyncEffect(() => (privateNumbers.aNumbers = cases.value.map(({ aNumber }) => aNumber)));

  /** After a failure the lists are empty, so that no screen takes a part of them for the whole. */
  async function read(only?: Statement): Promise<void> {
    const found = await records.read(Object.values(FAMILY_KINDS), only).catch(reportFault);
    // A damaged record may have taken the place of one that the first screen needs.
    if (only && found?.damaged.length) return read();
    shown.value = stored.value = familyFromRecords(found?.good ?? []);
    damaged.value = found?.damaged ?? [];
    if (found) storage.value = only ? 'partial' : 'ready';
    else storage.value = 'failed';
  }

  const load = () => inTurn(() => read());
  const readRest = async () => (storage.value === 'partial' ? read() : undefined);

  function applyInTurn(edit: Edit, apply: (next: FamilyData) => Promise<void>): Promise<void> {
    return inTurn(async () => {
      await readRest();
      if (storage.value !== 'ready') throw new Error('The cases are not loaded.');
      const edits = edit(shown.value);
      const next = edits ? { ...shown.value, ...edits } : shown.value;
      await apply(next);
      shown.value = next;
    });
  }

  async function store(next: FamilyData): Promise<void> {
    const { saves, removals } = recordsBetween(stored.value, next);
    await records.write(saves, removals);
    stored.value = next;
  }

  /** Changes any of the lists in one transaction, and then on screen. A failed write rejects, and changes nothing. */
  const change = (edit: Edit) => applyInTurn(edit, store);

  /** For the court's answer, which may use the reserve. If it still cannot be stored, it is shown and reminded of. */
  const changeWithoutFail = (edit: Edit) =>
    applyInTurn(edit, (next) => withReservedRoom(() => store(next)).catch(reportFault));

  const updateCase = (id: string, edit: (courtCase: CourtCase) => Partial<CourtCase>) =>
    change((data) => ({ cases: data.cases.map((one) => (one.id === id ? { ...one, ...edit(one) } : one)) }));

  async function removeDamaged(): Promise<void> {
    await records.write([], damaged.value);
    damaged.value = [];
  }

  return {
    storage,
    isOpen,
    damaged,
    cases,
    changes,
    dates,
    events,
    hasUnstoredAnswer,
    findCase: (id: string) => cases.value.find((courtCase) => courtCase.id === id),
    /** Newest first. */
    changesOf: (id: string) => changesByCase.value.get(id) ?? [],
    load,
    /** So that many cases and years of dates do not hold up the first hearing. A change reads the rest by itself. */
    loadFirst: (now: number) => inTurn(() => read(firstRecords(now))),
    loadRest: () => inTurn(readRest),
    change,
    changeWithoutFail,
    updateCase,
    removeDamaged,
    /** Opens the database again after a failure, or stores the answer that there was no room for. */
    retry: () => (storage.value === 'ready' ? changeWithoutFail(() => null) : load()),
  };
});

/** Gives the lists that it changes, or null for no change. */
type Edit = (data: FamilyData) => Partial<FamilyData> | null;
