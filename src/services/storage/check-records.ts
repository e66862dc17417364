import type { StandardSchemaV1 } from '@standard-schema/spec';
import type { RawRecord, RecordKey, RecordKind } from '@/interfaces/storage';

export const presentVersion = ({ upgrades = [] }: RecordKind<unknown>) => upgrades.length + 1;

/** The record at its present version, followed by any that its upgrades split off. Throws if it cannot be read. */
function upgradeAndCheck(record: RawRecord, kinds: RecordKind<unknown>[]): RawRecord[] {
  const kind = kinds.find(({ name }) => name === record.kind);
  if (!kind || record.version > presentVersion(kind)) throw new Error('Not a record that this version knows.');
  const splits: RawRecord[] = [];
  const upgraded = (kind.upgrades ?? [])
    .slice(record.version - 1)
    .reduce((old, upgrade) => upgrade(old as never, (split) => splits.push(split)), record.value);
  const result = kind.schema['~standard'].validate(upgraded) as StandardSchemaV1.Result<unknown>;
  if (result.issues) throw new Error('The record does not fit its schema.');
  return [
    { ...record, version: presentVersion(kind), value: result.value },
    ...splits.flatMap((split) => upgradeAndCheck(split, kinds)),
  ];
}

/** Reads each record by itself, so that a damaged one hides no other. `upgraded` are those of `good` that changed. */
export function checkRecords(records: RawRecord[], kinds: RecordKind<unknown>[]) {
  const good: RawRecord[] = [];
  const upgraded: RawRecord[] = [];
  const damaged: RecordKey[] = [];
  for (const record of records) {
    try {
      const checked = upgradeAndCheck(record, kinds);
      good.push(...checked);
      if (checked[0]?.version !== record.version) upgraded.push(...checked);
    } catch {
      damaged.push({ kind: record.kind, id: record.id });
    }
  }
  return { good, upgraded, damaged };
}
