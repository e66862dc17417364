import type { CourtCase, HearingChange } from '@/interfaces/court-case';
import type { Statement } from '@/interfaces/storage';
import { query } from '@/services/storage/database';
import { sqlitePlatform } from '@/services/storage/sqlite-platform';

/** Both lists are in the order of their making. Items are never mutated, so a new object means a changed one. */
export interface CourtData {
  cases: CourtCase[];
  changes: HearingChange[];
}

const TABLES = { cases: 'court_cases', changes: 'hearing_changes' };

/** In one query, since the first card waits for every trip to the database. */
export async function readCourtData(): Promise<CourtData> {
  const selects = Object.entries(TABLES).map(
    ([list, table]) => `SELECT '${list}' AS list, rowid AS place, sealed FROM ${table}`,
  );
  const rows = await query<{ list: keyof CourtData; sealed: string }>(`${selects.join(' UNION ALL ')} ORDER BY place`);
  const items = <Item>(wanted: keyof CourtData) =>
    Promise.all(
      rows
        .filter(({ list }) => list === wanted)
        .map(async ({ sealed }) => JSON.parse(await sqlitePlatform.unseal(sealed)) as Item),
    );
  return { cases: await items<CourtCase>('cases'), changes: await items<HearingChange>('changes') };
}

async function tableStatements<Item extends { id: string }>(
  table: string,
  before: Item[],
  after: Item[],
): Promise<Statement[]> {
  const old = new Map(before.map((item) => [item.id, item]));
  const kept = new Set(after.map(({ id }) => id));
  const removals = before
    .filter(({ id }) => !kept.has(id))
    .map(({ id }) => ({ statement: `DELETE FROM ${table} WHERE id = ?`, values: [id] }));
  const saves = after
    .filter((item) => old.get(item.id) !== item)
    .map(async (item) => ({
      statement: old.has(item.id)
        ? `UPDATE ${table} SET sealed = ? WHERE id = ?`
        : `INSERT OR REPLACE INTO ${table} (sealed, id) VALUES (?, ?)`,
      values: [await sqlitePlatform.seal(JSON.stringify(item)), item.id],
    }));
  return [...removals, ...(await Promise.all(saves))];
}

/** The statements that take the database from one state to the other. */
export async function statementsBetween(before: CourtData, after: CourtData): Promise<Statement[]> {
  return [
    ...(await tableStatements(TABLES.cases, before.cases, after.cases)),
    ...(await tableStatements(TABLES.changes, before.changes, after.changes)),
  ];
}
