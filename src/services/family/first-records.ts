import { COMING_UP_ROWS } from '@/interfaces/agenda';
import type { Statement } from '@/interfaces/storage';
import { NEEDED_BY } from '@/services/storage/migrations';

const LAST_DAY = "'9999-12-31'";
const LAST_DAY_SHOWN = `SELECT ${NEEDED_BY} AS day FROM records
  WHERE day > ? AND day <= ${LAST_DAY} ORDER BY day LIMIT 1 OFFSET ${COMING_UP_ROWS - 1}`;

/** The records that the first screen needs: all but the person's dates that are done, or lie beyond "Coming up". */
export const firstRecords = (now: number): Statement => ({
  // By rowid, or SQLite would go through every record of these kinds, and not by the index.
  statement: `rowid IN (SELECT rowid FROM records WHERE ${NEEDED_BY} <= ifnull((${LAST_DAY_SHOWN}), ${LAST_DAY}))`,
  // A day after this one has ended in no US zone.
  values: [new Date(now).toISOString().slice(0, 10)],
});
