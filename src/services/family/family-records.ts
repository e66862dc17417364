import type { FamilyData } from '@/interfaces/family';
import type { RawRecord, RecordKey } from '@/interfaces/storage';
import { recordOf } from '@/services/storage/records';
import { FAMILY_KINDS } from './record-kinds';

const LISTS = Object.keys(FAMILY_KINDS) as (keyof FamilyData)[];

/** Takes records that have been checked. */
export function familyFromRecords(records: RawRecord[]): FamilyData {
  const valuesOf = (name: string) => records.filter(({ kind }) => kind === name).map(({ value }) => value);
  return Object.fromEntries(LISTS.map((list) => [list, valuesOf(FAMILY_KINDS[list].name)])) as unknown as FamilyData;
}

/** What takes the database from one state to the other. */
export function recordsBetween(before: FamilyData, after: FamilyData): { saves: RawRecord[]; removals: RecordKey[] } {
  const changed = LISTS.filter((list) => before[list] !== after[list]);
  return {
    saves: changed.flatMap((list) => {
      const old = new Set<object>(before[list]);
      return after[list]
        .filter((item) => !old.has(item))
        .map((item) => recordOf<unknown>(FAMILY_KINDS[list], item.id, item));
    }),
    removals: changed.flatMap((list) => {
      const kept = new Set(after[list].map(({ id }) => id));
      return before[list].filter(({ id }) => !kept.has(id)).map(({ id }) => ({ kind: FAMILY_KINDS[list].name, id }));
    }),
  };
}
