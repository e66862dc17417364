import { and, eq, sql } from 'drizzle-orm';
import type { UscisCaseChange } from '../../../src/interfaces/api/uscis';
import type { Database } from '../../interfaces/core';
import type { Caller } from '../../interfaces/http';
import { sessions } from '../database/schema/accounts';
import { uscisCases, uscisMarks } from '../database/schema/uscis';

/** Every phone goes by the case's own marks again. `tx` holds the case's lock. */
export const forgetMarks = (tx: Database, caseId: string) =>
  tx.delete(uscisMarks).where(eq(uscisMarks.uscisCaseId, caseId));

/** Clears the caller's marks for an event, and those of phones that sign in later. The other phones keep theirs. */
export async function clearMarks(tx: Database, caller: Caller, caseId: string, change: UscisCaseChange) {
  const { seenEventId = null, announcedEventId = null } = change;
  if (!seenEventId && !announcedEventId) return;
  const thisCase = eq(uscisCases.id, caseId);
  const cleared = (marks: typeof uscisCases | typeof uscisMarks) => ({
    unseenEventId: sql`nullif(${marks.unseenEventId}, ${seenEventId})`,
    alertEventId: sql`nullif(nullif(${marks.alertEventId}, ${seenEventId}), ${announcedEventId})`,
  });

  const { id: uscisCaseId, unseenEventId, alertEventId } = uscisCases;
  const [marks] = await tx
    .select({ uscisCaseId, unseenEventId, alertEventId })
    .from(uscisCases)
    .where(thisCase)
    .for('no key update');
  const phones = await tx
    .select({ sessionId: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, caller.userId))
    .for('key share');
  if (!marks || phones.length === 0) return;

  await tx
    .insert(uscisMarks)
    .values(phones.map((phone) => ({ ...phone, ...marks })))
    .onConflictDoNothing();
  await tx
    .update(uscisMarks)
    .set(cleared(uscisMarks))
    .where(and(eq(uscisMarks.uscisCaseId, caseId), eq(uscisMarks.sessionId, caller.sessionId)));
  await tx.update(uscisCases).set(cleared(uscisCases)).where(thisCase);
}
