import { and, desc, eq, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { UscisCase, UscisCaseDetail } from '../../../src/interfaces/api/uscis';
import type { Core } from '../../interfaces/core';
import type { Caller } from '../../interfaces/http';
import { signedOut } from '../accounts/sessions';
import { batchByTurn } from '../batch-by-turn';
import { profiles } from '../database/schema/accounts';
import { uscisCases, uscisEvents } from '../database/schema/uscis';
import { Refusal } from '../errors';
import { IS_PAUSED } from './paused-cases';
import { buildTimeline } from './status-rules';

export const noSuchCase = () => new Refusal('not_found', 'There is no such case.');

const iso = (instant: string) => `to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const dialect = new PgDialect();

/** Every open app polls the list, so the database writes its JSON, and the server passes that on unread. */
const FIELDS: Record<keyof UscisCase, string> = {
  id: 'uscis_cases.id',
  userId: 'uscis_cases.user_id',
  label: 'label',
  receiptNumber: 'receipt_number',
  formType: 'form_type',
  checkState: 'check_state',
  statusTitle: 'status_title',
  statusTitleEs: 'status_title_es',
  statusBody: 'status_body',
  statusBodyEs: 'status_body_es',
  statusDate: 'status_date',
  statusChangedAt: iso('status_changed_at'),
  action: 'action',
  lastCheckedAt: iso('last_checked_at'),
  alertsOn: 'alerts_on',
  unseenEventId: 'unseen_event_id',
  alertEventId: 'case when alerts_on and profiles.uscis_alerts then alert_event_id end',
  pausedSince: `case when ${dialect.sqlToQuery(IS_PAUSED).sql}
    then ${iso('greatest(profiles.plus_until, uscis_cases.created_at)')} end`,
  createdAt: iso('uscis_cases.created_at'),
};
const COLUMNS = Object.entries(FIELDS)
  .map(([name, value]) => `${value} as "${name}"`)
  .join(', ');

// The inner select hides the number of ids from the planner, which would otherwise plan each batch anew.
const LISTS = `
  select sessions.id, array_to_json(array(
    select one from (select ${COLUMNS} from uscis_cases where user_id = sessions.user_id order by position) one
  ))::text as cases
  from sessions join profiles using (user_id)
  where sessions.id = any((select $1::uuid[])::uuid[])`;

export function createCaseReader({ db, query }: Core) {
  const listOfSession = batchByTurn(async (sessionIds) => {
    const { rows } = await query({ name: 'uscis-lists', text: LISTS, values: [sessionIds] });
    return new Map((rows as { id: string; cases: string }[]).map(({ id, cases }) => [id, cases]));
  });

  const findCase = db
    .select({
      one: sql<UscisCase>`(select to_json(one) from (select ${sql.raw(COLUMNS)}) one)`,
      history: uscisCases.history,
    })
    .from(uscisCases)
    .innerJoin(profiles, eq(profiles.userId, uscisCases.userId))
    .where(and(eq(uscisCases.id, sql.placeholder('id')), eq(uscisCases.userId, sql.placeholder('userId'))))
    .prepare('uscis-case');
  const findEvents = db
    .select()
    .from(uscisEvents)
    .where(eq(uscisEvents.uscisCaseId, sql.placeholder('id')))
    .orderBy(desc(uscisEvents.position))
    .prepare('uscis-events');

  return {
    /** The JSON text of the caller's cases. It also confirms the session. */
    async listAsJson({ sessionId }: Caller): Promise<string> {
      const cases = await listOfSession(sessionId);
      if (cases === undefined) throw signedOut();
      return cases;
    },

    async detail(userId: string, id: string): Promise<UscisCaseDetail> {
      const [found] = await findCase.execute({ id, userId });
      if (!found) throw noSuchCase();
      const stored = await findEvents.execute({ id });
      const events = stored.map(({ position, ...event }) => ({ ...event, seenAt: event.seenAt.toISOString() }));
      return { ...found.one, events, timeline: buildTimeline(events, found.history) };
    },
  };
}
