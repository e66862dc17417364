import { calendarEventSchema } from '@/interfaces/calendar';
import { courtCaseSchema, hearingChangeSchema } from '@/interfaces/court-case';
import type { FamilyData } from '@/interfaces/family';
import { ownDateSchema } from '@/interfaces/own-date';
import type { RawRecord, RecordKind } from '@/interfaces/storage';

interface FirstCase {
  id: string;
  record: object | null;
  calendarEvents: { id: string | null }[];
}

/** Calendar events belong to one device, so they leave the case, which a backup carries. */
function caseToSecondVersion({ calendarEvents, ...old }: FirstCase, split: (record: RawRecord) => void) {
  calendarEvents.forEach((event, index) => {
    const id = `${old.id}/${index}`;
    split({ kind: 'calendarEvent', id, version: 1, value: { ...event, id, eventId: event.id, ownerIds: [old.id] } });
  });
  return { ...old, record: old.record && { ...old.record, deadlines: [] } };
}

export const FAMILY_KINDS: { [List in keyof FamilyData]: RecordKind<FamilyData[List][number]> } = {
  cases: { name: 'courtCase', schema: courtCaseSchema, upgrades: [caseToSecondVersion] },
  changes: { name: 'hearingChange', schema: hearingChangeSchema },
  dates: { name: 'ownDate', schema: ownDateSchema },
  events: { name: 'calendarEvent', schema: calendarEventSchema },
};
