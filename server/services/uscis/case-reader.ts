import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { UscisCase, UscisCaseDetail } from '../../../src/interfaces/api/uscis';
import type { Core } from '../../interfaces/core';
import { profiles } from '../database/schema/accounts';
import { uscisCases, uscisEvents } from '../database/schema/uscis';
import { Refusal } from '../errors';
import { IS_PAUSED } from './paused-cases';
import { buildTimeline } from './status-rules';

export const noSuchCase = () => new Refusal('not_found', 'There is no such case.');

export function createCaseReader({ db }: Core) {
  const isOwn = eq(uscisCases.userId, sql.placeholder('userId'));
  const selectCases = (which: SQL | undefined) =>
    db
      .select({
        stored: uscisCases,
        uscisAlerts: profiles.uscisAlerts,
        plusUntil: profiles.plusUntil,
        isPaused: sql<boolean>`${IS_PAUSED}`,
      })
      .from(uscisCases)
      .innerJoin(profiles, eq(profiles.userId, uscisCases.userId))
      .where(which)
      .orderBy(uscisCases.position);
  const findAll = selectCases(isOwn).prepare('uscis-cases');
  const findOne = selectCases(and(isOwn, eq(uscisCases.id, sql.placeholder('id')))).prepare('uscis-case');
  const findEvents = db
    .select()
    .from(uscisEvents)
    .where(eq(uscisEvents.uscisCaseId, sql.placeholder('id')))
    .orderBy(desc(uscisEvents.position))
    .prepare('uscis-events');

  function describe(row: Awaited<ReturnType<typeof findAll.execute>>[number]): UscisCase {
    const { position, quietUntil, history, ...stored } = row.stored;
    const pausedSince = row.plusUntil && row.plusUntil > stored.createdAt ? row.plusUntil : stored.createdAt;
    return {
      ...stored,
      statusChangedAt: stored.statusChangedAt?.toISOString() ?? null,
      lastCheckedAt: stored.lastCheckedAt?.toISOString() ?? null,
      alertEventId: stored.alertsOn && row.uscisAlerts ? stored.alertEventId : null,
      pausedSince: row.isPaused ? pausedSince.toISOString() : null,
      createdAt: stored.createdAt.toISOString(),
    };
  }

  return {
    list: async (userId: string) => (await findAll.execute({ userId })).map(describe),

    async detail(userId: string, id: string): Promise<UscisCaseDetail> {
      const [found] = await findOne.execute({ id, userId });
      if (!found) throw noSuchCase();
      const stored = await findEvents.execute({ id });
      const events = stored.map(({ position, ...event }) => ({ ...event, seenAt: event.seenAt.toISOString() }));
      return { ...describe(found), events, timeline: buildTimeline(events, found.stored.history) };
    },
  };
}
