import { setImmediate as letOthersRun } from 'node:timers/promises';
import { and, between, desc, eq, isNotNull, lt, max, sql } from 'drizzle-orm';
import type { Database } from '../../interfaces/core';
import type { RateCount } from '../../interfaces/rate-import';
import { grantRates, rateImports } from '../database/schema/rates';

/** The embedded database works on the API's own thread, so no statement may take more than a few milliseconds. */
const BATCH = 1000;

async function* batchStarts(rows: number) {
  for (let start = 0; start < rows; start += BATCH) {
    await letOthersRun();
    yield start;
  }
}

const inBatch = (importId: number, start: number) =>
  and(eq(grantRates.importId, importId), between(grantRates.line, start, start + BATCH - 1));

async function rowCount(db: Database, importId: number): Promise<number> {
  const [row] = await db
    .select({ last: max(grantRates.line) })
    .from(grantRates)
    .where(eq(grantRates.importId, importId));
  return (row?.last ?? -1) + 1;
}

export async function publishedImportId(db: Database): Promise<number | undefined> {
  const [row] = await db
    .select({ id: rateImports.id })
    .from(rateImports)
    .where(isNotNull(rateImports.publishedAt))
    .orderBy(desc(rateImports.id))
    .limit(1);
  return row?.id;
}

export async function publishedImport(db: Database) {
  const [row] = await db
    .select()
    .from(rateImports)
    .where(isNotNull(rateImports.publishedAt))
    .orderBy(desc(rateImports.id))
    .limit(1);
  return row;
}

export async function writeCounts(
  db: Database,
  importId: number,
  counts: RateCount[],
  onBatch: (done: number) => void,
) {
  for await (const start of batchStarts(counts.length)) {
    const rows = counts.slice(start, start + BATCH).map((count, index) => ({ line: start + index, ...count }));
    await db.execute(sql`
      insert into ${grantRates} (import_id, line, judge, court, country, fiscal_year, decisions, grants)
      select ${importId}::int, * from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as row(line int, judge text, court text, country text, "fiscalYear" int, decisions int, grants int)`);
    onBatch(start + rows.length);
  }
}

export async function* readCounts(db: Database, importId: number): AsyncGenerator<RateCount[]> {
  for await (const start of batchStarts(await rowCount(db, importId))) {
    yield db.select().from(grantRates).where(inBatch(importId, start));
  }
}

/** Removes the imports before this one: those it replaced, and those that never finished. */
export async function removeEarlierImports(db: Database, importId: number): Promise<void> {
  for (const { id } of await db.select({ id: rateImports.id }).from(rateImports).where(lt(rateImports.id, importId))) {
    for await (const start of batchStarts(await rowCount(db, id)))
      await db.delete(grantRates).where(inBatch(id, start));
    await db.delete(rateImports).where(eq(rateImports.id, id));
  }
}
