import { sql } from 'drizzle-orm';
import { FREE_CASE_LIMIT } from '../../../src/interfaces/plan';

/** True for a case past the free limit of an account without Plus. For a query on uscis_cases and profiles. */
export const IS_PAUSED = sql.raw(`(
  (profiles.plus_until is null or profiles.plus_until <= now())
  and exists (
    select from uscis_cases older
    where older.user_id = uscis_cases.user_id and older.position < uscis_cases.position
    offset ${FREE_CASE_LIMIT - 1}
  )
)`);
