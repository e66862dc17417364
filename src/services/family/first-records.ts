import { COMING_UP_ROWS, MOST_FULL_CARDS } from '@/interfaces/agenda';
import type { Statement } from '@/interfaces/storage';
import { DAY } from '@/pipes/dates';
import { LAST_DAY, NEEDED_BY } from '@/services/storage/migrations';
import { FAMILY_KINDS } from './record-kinds';

const KINDS = Object.values(FAMILY_KINDS).map(({ name }) => `('${name}')`);
const CASES = `records WHERE kind = '${FAMILY_KINDS.cases.name}'`;

const LAST_DAY_SHOWN = `SELECT DISTINCT ${NEEDED_BY} AS day FROM records
  WHERE kind = kinds.name AND day > ? AND day < ${LAST_DAY} ORDER BY day LIMIT 1 OFFSET ${COMING_UP_ROWS - 1}`;
const NEAREST = `SELECT records.rowid AS rowid, body FROM kinds CROSS JOIN records
  WHERE kind = kinds.name AND ${NEEDED_BY} <= ifnull((${LAST_DAY_SHOWN}), ${LAST_DAY})`;

// A date shows its case's name, and news moves a case up. The first cases added tell whether the list is long, and
// which are paused.
const FIRST_ROWS = `WITH kinds (name) AS (VALUES ${KINDS.join()}), nearest AS MATERIALIZED (${NEAREST})
  SELECT rowid FROM nearest
  UNION ALL SELECT rowid FROM ${CASES}
    AND id IN (SELECT json_extract(body, '$.courtCaseId') FROM nearest WHERE json_valid(body))
  UNION ALL SELECT * FROM (SELECT rowid FROM ${CASES} ORDER BY rowid LIMIT ${MOST_FULL_CARDS + 1})`;

/**
 * The records that the first screen needs. It does without the person's dates that are done or lie beyond "Coming up",
 * changes that have been seen, and those cases of a long list that have neither news nor one of the nearest dates.
 */
export function firstRecords(now: number): Statement {
  // A day after this one has begun in no US zone.
  const day = new Date(now + DAY).toISOString().slice(0, 10);
  // By rowid, or SQLite would go through every record of these kinds, and not by the index.
  return { statement: `rowid IN (${FIRST_ROWS})`, values: [day] };
}
