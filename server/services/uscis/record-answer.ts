import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { Database } from '../../interfaces/core';
import type { UscisAnswer } from '../../interfaces/uscis';
import { NOW, onlyRow } from '../database/columns';
import { profiles } from '../database/schema/accounts';
import { uscisCases, uscisEvents } from '../database/schema/uscis';
import type { Outbox } from '../push/outbox';
import { IS_PAUSED } from './paused-cases';
import { actionFor, isEvent, mergeHistory } from './status-rules';

/** Stores USCIS's answer in each case that follows the receipt, with any event and its pushes. `tx` holds its lock. */
export async function recordAnswer(tx: Database, outbox: Outbox, receiptNumber: string, answer: UscisAnswer) {
  const following = and(eq(uscisCases.receiptNumber, receiptNumber), not(IS_PAUSED));
  const ownProfile = eq(profiles.userId, uscisCases.userId);

  if (answer.outcome !== 'found') {
    // A case that has a status keeps it, with the date of its last successful check.
    await tx
      .update(uscisCases)
      .set({ checkState: answer.outcome, quietUntil: null })
      .from(profiles)
      .where(and(ownProfile, following, isNull(uscisCases.statusTitle)));
    return;
  }

  const { status } = answer;
  const cases = await tx
    .select({
      id: uscisCases.id,
      userId: uscisCases.userId,
      statusTitle: uscisCases.statusTitle,
      statusDate: uscisCases.statusDate,
      history: uscisCases.history,
      isFirstCheck: sql<boolean | null>`${uscisCases.quietUntil} > now()`,
      wantsAlerts: sql<boolean>`${uscisCases.alertsOn} and ${profiles.uscisAlerts}`,
    })
    .from(uscisCases)
    .innerJoin(profiles, ownProfile)
    .where(following)
    .prepare('uscis-followers')
    .execute();

  async function recordEvent(known: (typeof cases)[number]) {
    const { title, titleEs, body, bodyEs, openingDate: statusDate } = status;
    const event = { uscisCaseId: known.id, title, titleEs, body, bodyEs, statusDate };
    const { id } = onlyRow(await tx.insert(uscisEvents).values(event).returning({ id: uscisEvents.id }));
    const changed = { statusDate, statusChangedAt: NOW };
    if (known.isFirstCheck) return changed;
    if (known.wantsAlerts) await outbox.add(tx, known.userId, id);
    return { ...changed, unseenEventId: id, alertEventId: known.wantsAlerts ? id : null };
  }

  for (const known of cases) {
    await tx
      .update(uscisCases)
      .set({
        checkState: 'found',
        quietUntil: null,
        lastCheckedAt: NOW,
        formType: status.formType ?? undefined,
        statusTitle: status.title,
        statusTitleEs: status.titleEs,
        statusBody: status.body,
        statusBodyEs: status.bodyEs,
        action: actionFor(status.title),
        history: mergeHistory(known.history, status.history),
        ...(isEvent(known, status) && (await recordEvent(known))),
      })
      .where(eq(uscisCases.id, known.id));
  }
}
