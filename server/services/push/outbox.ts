import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { Core, Database, Job } from '../../interfaces/core';
import { pushMessage } from '../../views/push-message';
import { NOW, secondsFromNow } from '../database/columns';
import { profiles, sessions } from '../database/schema/accounts';
import { pushOutbox, uscisCases, uscisEvents } from '../database/schema/uscis';
import { workThrough } from '../jobs/work-through';
import { createFcm } from './fcm';

const MOST_AT_ONCE = 8;
const LONGEST_WAIT_SECONDS = 3600;
/** About four days of trying. The app's banner still tells of the event. */
const MOST_ATTEMPTS = 100;

type Pending = typeof pushOutbox.$inferSelect;

/** Pushes wait in a table until FCM has taken them, so each is sent at least once. */
export function createOutbox({ db, log, settings }: Core) {
  const send = settings.FCM_SERVICE_ACCOUNT && createFcm(settings.FCM_URL, settings.FCM_SERVICE_ACCOUNT);

  const nextDue = db
    .select({ id: pushOutbox.id })
    .from(pushOutbox)
    .where(lte(pushOutbox.heldUntil, NOW))
    .orderBy(pushOutbox.heldUntil)
    .limit(1)
    .for('update', { skipLocked: true });
  const claimNext = db
    .update(pushOutbox)
    .set({ heldUntil: secondsFromNow(settings.JOB_LEASE_SECONDS), attempts: sql`${pushOutbox.attempts} + 1` })
    .where(eq(pushOutbox.id, nextDue))
    .returning()
    .prepare('push-claim');
  const claim = async () => (await claimNext.execute())[0];

  const bothSwitchesOn = and(eq(uscisCases.alertsOn, true), eq(profiles.uscisAlerts, true));
  const findTarget = db
    .select({ token: sessions.pushToken, language: profiles.language, caseId: uscisCases.id })
    .from(uscisEvents)
    .innerJoin(uscisCases, eq(uscisCases.id, uscisEvents.uscisCaseId))
    .innerJoin(profiles, eq(profiles.userId, uscisCases.userId))
    .innerJoin(sessions, eq(sessions.id, sql.placeholder('sessionId')))
    .where(and(eq(uscisEvents.id, sql.placeholder('eventId')), bothSwitchesOn))
    .prepare('push-target');

  /** Read at each attempt, so that a switch turned off or a change of language in the meantime is obeyed. */
  async function compose({ eventId, sessionId }: Pending) {
    const [target] = await findTarget.execute({ eventId, sessionId });
    if (!target?.token) return undefined;
    return pushMessage(target.token, target.language, { type: 'uscis', caseId: target.caseId, eventId });
  }

  async function deliver(pending: Pending): Promise<void> {
    const thisRow = eq(pushOutbox.id, pending.id);
    const message = await compose(pending);
    const result = message && (await send?.(message));

    if (result?.outcome === 'failed') {
      log.warn({ reason: result.reason, attempts: pending.attempts }, 'push not sent');
      if (pending.attempts < MOST_ATTEMPTS) {
        const backOff = settings.JOB_RETRY_SECONDS * 2 ** (pending.attempts - 1) * (1 + Math.random() / 4);
        const heldUntil = secondsFromNow(Math.min(Math.max(backOff, result.waitSeconds), LONGEST_WAIT_SECONDS));
        await db.update(pushOutbox).set({ heldUntil }).where(thisRow);
        return;
      }
    }
    if (message && result?.outcome === 'badToken') {
      await db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, message.token));
    }
    await db.delete(pushOutbox).where(thisRow);
  }

  const job: Job = {
    name: 'pushes',
    everySeconds: 1,
    run: async (stopping) => send && workThrough(stopping, MOST_AT_ONCE, claim, deliver),
  };

  return {
    job,

    /** Queues the event for each of the account's devices, in the transaction that stores it. */
    async add(tx: Database, userId: string, eventId: string): Promise<void> {
      if (!send) return;
      const devices = await tx
        .select({ sessionId: sessions.id })
        .from(sessions)
        .where(and(eq(sessions.userId, userId), isNotNull(sessions.pushToken)))
        .for('key share');
      if (devices.length > 0) await tx.insert(pushOutbox).values(devices.map((device) => ({ ...device, eventId })));
    },

    async makeAllDue(): Promise<void> {
      await db.update(pushOutbox).set({ heldUntil: NOW });
    },
  };
}
export type Outbox = ReturnType<typeof createOutbox>;
