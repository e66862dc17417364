import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { UscisCase, UscisCaseDetail } from '../../../src/interfaces/api/uscis';
import type { Core } from '../../interfaces/core';
import type { Caller } from '../../interfaces/http';
import type { HistoryEntry } from '../../interfaces/uscis';
import { profiles } from '../database/schema/accounts';
import { uscisCases, uscisEvents, uscisMarks } from '../database/schema/uscis';
import { Refusal } from '../errors';
import { IS_PAUSED } from './paused-cases';
import type { ReceiptQueue } from './receipt-queue';
import { isFinished } from './schedule';
import { buildTimeline } from './timeline';

export const noSuchCase = () => new Refusal('not_found', 'There is no such case.');

/** How much longer than promised a check may take before it is called late. */
const GRACE_MS = 5 * 60_000;

export function createCaseReader({ db, settings }: Core, queue: ReceiptQueue) {
  const isOwn = eq(uscisCases.userId, sql.placeholder('userId'));
  const ofThisPhone = eq(uscisMarks.sessionId, sql.placeholder('sessionId'));
  const { position, quietUntil, refusedAt, history, ...shown } = getTableColumns(uscisCases);
  const { sessionId, unseenEventId, alertEventId } = uscisMarks;
  const selectCases = (which: SQL | undefined, historyOrNone: SQL<HistoryEntry[]>) =>
    db
      .select({
        stored: shown,
        refusedAt,
        history: historyOrNone,
        ownMarks: { sessionId, unseenEventId, alertEventId },
        uscisAlerts: profiles.uscisAlerts,
        plusUntil: profiles.plusUntil,
        isPaused: sql<boolean>`${IS_PAUSED}`,
      })
      .from(uscisCases)
      .innerJoin(profiles, eq(profiles.userId, uscisCases.userId))
      .leftJoin(uscisMarks, and(eq(uscisMarks.uscisCaseId, uscisCases.id), ofThisPhone))
      .where(which)
      .orderBy(position);
  // The list has no use for USCIS's history, which can be most of a row.
  const findAll = selectCases(isOwn, sql`'[]'::jsonb`).prepare('uscis-cases');
  const findOne = selectCases(and(isOwn, eq(uscisCases.id, sql.placeholder('id'))), sql`${history}`).prepare(
    'uscis-case',
  );
  type Row = Awaited<ReturnType<typeof findAll.execute>>[number];
  const findEvents = db
    .select()
    .from(uscisEvents)
    .where(eq(uscisEvents.uscisCaseId, sql.placeholder('id')))
    .orderBy(uscisEvents.position)
    .prepare('uscis-events');

  function isLate({ stored, refusedAt }: Row, now: number): boolean {
    const answeredAt = refusedAt ?? stored.lastCheckedAt;
    const dueAt = answeredAt ? +answeredAt + settings.USCIS_CHECK_HOURS * 3_600_000 : +stored.createdAt;
    return settings.USCIS_URL !== undefined && now > dueAt + GRACE_MS && !isFinished(stored, now);
  }

  function describe(row: Row): UscisCase {
    const { stored } = row;
    const marks = row.ownMarks ?? stored;
    const pausedSince = row.plusUntil && row.plusUntil > stored.createdAt ? row.plusUntil : stored.createdAt;
    return {
      ...stored,
      statusChangedAt: stored.statusChangedAt?.toISOString() ?? null,
      lastCheckedAt: stored.lastCheckedAt?.toISOString() ?? null,
      wasAsked: stored.wasAsked || stored.checkState !== 'pending',
      isLate: !row.isPaused && isLate(row, Date.now()),
      unseenEventId: marks.unseenEventId,
      alertEventId: stored.alertsOn && row.uscisAlerts && !row.isPaused ? marks.alertEventId : null,
      pausedSince: row.isPaused ? pausedSince.toISOString() : null,
      createdAt: stored.createdAt.toISOString(),
    };
  }

  return {
    async list(caller: Caller): Promise<UscisCase[]> {
      const cases = (await findAll.execute({ ...caller })).map(describe);
      // They may have been put last while the account was unused.
      const late = cases.filter((one) => one.isLate).map(({ receiptNumber }) => receiptNumber);
      if (late.length > 0) await queue.reopen(late);
      return cases;
    },

    async detail(caller: Caller, id: string): Promise<UscisCaseDetail> {
      const [[found], stored] = await Promise.all([findOne.execute({ ...caller, id }), findEvents.execute({ id })]);
      if (!found) throw noSuchCase();
      const events = stored
        .reverse()
        .map(({ position, ...event }) => ({ ...event, seenAt: event.seenAt.toISOString() }));
      return { ...describe(found), events, timeline: buildTimeline(events, found.history) };
    },
  };
}
