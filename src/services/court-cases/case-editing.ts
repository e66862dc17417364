import type { CaseIdentity, CourtCase } from '@/interfaces/court-case';
import type { FamilyData } from '@/interfaces/family';
import { useFamily } from '@/services/family/family';
import { usePlus } from '@/services/plan/plus';
import { useClock } from '@/services/platform/clock';
import { readDefaultOffsets } from '@/services/settings/default-offsets';
import { eventsWithout } from '@/services/family/calendar-notes';
import { isSameText } from './coming-hearings';

export type SaveResult = { kind: 'saved' | 'duplicate'; id: string } | { kind: 'overLimit' };

const nothingKnown = (): Pick<CourtCase, 'hearings' | 'record' | 'failure' | 'nameToConfirm'> => ({
  hearings: [],
  record: null,
  failure: null,
  nameToConfirm: null,
});

const withoutPastOf = ({ changes, events }: FamilyData, id: string) => ({
  changes: changes.filter(({ courtCaseId }) => courtCaseId !== id),
  events: eventsWithout(events, id),
});

/** Whether a new number mends one that found a stranger: the court's name was never confirmed, and the person's stays. */
export const mendsSlip = (old: CourtCase, { label }: CaseIdentity) =>
  old.nameToConfirm !== null && isSameText(old.label, label);

function edited(data: FamilyData, old: CourtCase, identity: CaseIdentity): Partial<FamilyData> {
  const isRenumbered = old.aNumber !== identity.aNumber;
  // With no record, the court never tied the old number to anyone: it was a slip, and what was typed stays.
  const isOtherPerson = isRenumbered && old.record !== null;
  const typed = mendsSlip(old, identity) ? old.hearings.filter(({ source }) => source === 'notice') : [];
  const next = {
    ...old,
    ...identity,
    ...((isRenumbered || old.nationality !== identity.nationality) && { failure: null, offeredNationality: undefined }),
    // What the person found by the hotline, they found under the old number.
    ...(isRenumbered && { selfCheck: undefined }),
    ...(isOtherPerson && {
      ...nothingKnown(),
      hearings: typed,
      hasMovedRelative: undefined,
      held: undefined,
      leftSlots: undefined,
      unaskedOrder: undefined,
    }),
  };
  return {
    cases: data.cases.map((courtCase) => (courtCase === old ? next : courtCase)),
    ...(isOtherPerson && withoutPastOf(data, old.id)),
  };
}

/** Adds a case, or edits the one with this id. When it becomes another person's, what was known of the old one goes. */
export async function saveCase(identity: CaseIdentity, id: string = crypto.randomUUID()): Promise<SaveResult> {
  const reminderOffsets = await readDefaultOffsets();
  let result: SaveResult = { kind: 'saved', id };
  await useFamily().change((data) => {
    const old = data.cases.find((courtCase) => courtCase.id === id);
    const twin = data.cases.find((courtCase) => courtCase !== old && courtCase.aNumber === identity.aNumber);
    if (twin) result = { kind: 'duplicate', id: twin.id };
    else if (old) return edited(data, old, identity);
    else if (!usePlus().hasRoomAfter(data.cases)) result = { kind: 'overLimit' };
    else {
      const createdAt = new Date(useClock().tick()).toISOString();
      return { cases: [...data.cases, { id, createdAt, reminderOffsets, ...identity, ...nothingKnown() }] };
    }
    return null;
  });
  return result;
}

export const deleteCase = (id: string) =>
  useFamily().change((data) => ({
    cases: data.cases.filter((courtCase) => courtCase.id !== id),
    ...withoutPastOf(data, id),
  }));

export const confirmName = (id: string) => useFamily().updateCase(id, () => ({ nameToConfirm: null }));

export const setReminderOffsets = (id: string, reminderOffsets: number[]) =>
  useFamily().updateCase(id, () => ({ reminderOffsets }));

export const markChangesSeen = (changeIds: string[]) =>
  useFamily().change(({ changes }) => ({
    changes: changes.map((change) => (changeIds.includes(change.id) ? { ...change, seen: true } : change)),
  }));
