import { and, eq, not, sql } from 'drizzle-orm';
import type { Core } from '../../interfaces/core';
import { profiles, sessions } from '../database/schema/accounts';
import { uscisCases, uscisUsage } from '../database/schema/uscis';
import { IS_PAUSED } from './paused-cases';
import { quotaDay } from './quota-day';

/** A session expires after 30 days without use. Its push token outlasts it. */
const IS_REACHABLE = sql<boolean>`(${uscisCases.createdAt} > now() - interval '30 days' or exists (
  select from ${sessions} where ${sessions.userId} = ${uscisCases.userId} and (${sessions.expiresAt} > now()
    or (${sessions.pushToken} is not null and ${uscisCases.alertsOn} and ${profiles.uscisAlerts}))
))`;

/** Gives the function that finds the cases for which a receipt is checked. The account that has used least is first. */
export function createFollowers({ db, settings }: Core) {
  const { userId, checkState, statusTitle, statusDate, statusChangedAt } = uscisCases;
  const find = db
    .select({ userId, checkState, statusTitle, statusDate, statusChangedAt, isReachable: IS_REACHABLE })
    .from(uscisCases)
    .innerJoin(profiles, eq(profiles.userId, userId))
    .leftJoin(uscisUsage, eq(uscisUsage.userId, userId))
    .where(and(eq(uscisCases.receiptNumber, sql.placeholder('receiptNumber')), not(IS_PAUSED)))
    .orderBy(quotaDay(settings).callsToday(uscisUsage))
    .prepare('uscis-payers');
  return (receiptNumber: string) => find.execute({ receiptNumber });
}
export type Follower = Awaited<ReturnType<ReturnType<typeof createFollowers>>>[number];
