import type { CaseIdentity, CourtCase } from '@/interfaces/court-case';
import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { readClock } from '@/services/platform/clock';
import { hasPlus } from '@/services/billing/plus';
import { readDefaultOffsets } from '@/services/reminders/default-offsets';
import { setDatabaseAside } from '@/services/storage/database';
import type { CourtData } from './case-rows';
import { changeCourtData, loadCases, updateCase } from './cases';

export { offerToRemoveCalendarEvents } from '@/services/calendar/hearing-events';

export type SaveResult = { kind: 'saved' | 'duplicate'; id: string } | { kind: 'overLimit' };

const nothingKnown = (): Pick<CourtCase, 'hearings' | 'record' | 'failure' | 'nameToConfirm' | 'calendarEvents'> => ({
  hearings: [],
  record: null,
  failure: null,
  nameToConfirm: null,
  calendarEvents: [],
});

const historyWithout = ({ changes }: CourtData, id: string) => changes.filter(({ courtCaseId }) => courtCaseId !== id);

function edited(data: CourtData, old: CourtCase, identity: CaseIdentity): CourtData {
  const isOtherPerson = old.aNumber !== identity.aNumber;
  const next = { ...old, ...identity, ...(isOtherPerson && nothingKnown()) };
  return {
    cases: data.cases.map((courtCase) => (courtCase === old ? next : courtCase)),
    changes: isOtherPerson ? historyWithout(data, old.id) : data.changes,
  };
}

/** Adds a case, or edits the one with this id. Another A-Number is another person, so all that was known goes. */
export async function saveCase(identity: CaseIdentity, id: string = crypto.randomUUID()): Promise<SaveResult> {
  const reminderOffsets = await readDefaultOffsets();
  let result: SaveResult = { kind: 'saved', id };
  await changeCourtData((data) => {
    const old = data.cases.find((courtCase) => courtCase.id === id);
    const twin = data.cases.find((courtCase) => courtCase !== old && courtCase.aNumber === identity.aNumber);
    if (twin) result = { kind: 'duplicate', id: twin.id };
    else if (old) return edited(data, old, identity);
    else if (!hasPlus.value && data.cases.length >= FREE_CASE_LIMIT) result = { kind: 'overLimit' };
    else {
      const createdAt = new Date(readClock()).toISOString();
      return { ...data, cases: [...data.cases, { id, createdAt, reminderOffsets, ...identity, ...nothingKnown() }] };
    }
    return data;
  });
  return result;
}

export function deleteCase(id: string): Promise<void> {
  return changeCourtData((data) => ({
    cases: data.cases.filter((courtCase) => courtCase.id !== id),
    changes: historyWithout(data, id),
  }));
}

export function eraseCourtCases(): Promise<void> {
  return changeCourtData(() => ({ cases: [], changes: [] }));
}

export async function startAfresh(): Promise<void> {
  await setDatabaseAside();
  await loadCases();
}

export const confirmName = (id: string) => updateCase(id, () => ({ nameToConfirm: null }));

export const setReminderOffsets = (id: string, reminderOffsets: number[]) =>
  updateCase(id, () => ({ reminderOffsets }));

export function markChangesSeen(id: string): Promise<void> {
  return changeCourtData((data) => ({
    ...data,
    changes: data.changes.map((change) =>
      change.courtCaseId === id && !change.seen ? { ...change, seen: true } : change,
    ),
  }));
}
