import { COMING_UP_ROWS } from '@/interfaces/agenda';
import type { Statement } from '@/interfaces/storage';
import { FAMILY_KINDS } from './record-kinds';

/** Null for a record of another kind, and for one that SQLite cannot read: a damaged one, or the demo's encrypted ones. */
const ofDate = (field: 'day' | 'doneAt') =>
  `CASE WHEN kind = '${FAMILY_KINDS.dates.name}' AND json_valid(body) THEN json_extract(body, '$.${field}') END`;

const IS_OPEN = `${ofDate('doneAt')} IS NULL`;
const LAST_DAY_SHOWN = `SELECT ${ofDate('day')} AS day FROM records
  WHERE ${IS_OPEN} AND day > ? ORDER BY day LIMIT 1 OFFSET ${COMING_UP_ROWS - 1}`;

/** The records that the first screen needs: all but the person's dates that are done, or lie beyond "Coming up". */
export const firstRecords = (now: number): Statement => ({
  statement: `${IS_OPEN} AND (${ofDate('day')} > (${LAST_DAY_SHOWN})) IS NOT TRUE`,
  // A day after this one has ended in no US zone.
  values: [new Date(now).toISOString().slice(0, 10)],
});
