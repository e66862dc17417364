import { bigint, boolean, date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { CHECK_STATES, STATUS_ACTIONS } from '../../../../src/interfaces/api/uscis';
import type { HistoryEntry } from '../../../interfaces/uscis';
import { instant } from '../columns';
import { owner, sessions } from './accounts';

/** The queue of checks: one row for each receipt, however many accounts follow it. Lock it before its cases. */
export const uscisReceipts = pgTable(
  'uscis_receipts',
  {
    receiptNumber: text().primaryKey(),
    /** Its place in the queue, which a failure or a short quota does not change. */
    dueAt: instant().notNull().defaultNow(),
    /** The end of a claim's lease, or of the wait after a failure. */
    heldUntil: instant().notNull().defaultNow(),
    claimId: uuid(),
    failures: integer().notNull().default(0),
  },
  (table) => [index('uscis_receipts_due').on(table.dueAt)],
);

/** Each case has its own copy of the status, so that nothing tells one account about another that follows it. */
export const uscisCases = pgTable(
  'uscis_cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** The order of adding, with no ties. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    label: text().notNull(),
    receiptNumber: text()
      .notNull()
      .references(() => uscisReceipts.receiptNumber),
    alertsOn: boolean().notNull().default(true),
    checkState: text({ enum: CHECK_STATES }).notNull().default('pending'),
    /** Set while the check that follows adding is under way. That check alone raises no alert. */
    quietUntil: instant(),
    formType: text(),
    statusTitle: text(),
    statusTitleEs: text(),
    statusBody: text(),
    statusBodyEs: text(),
    statusDate: date(),
    action: text({ enum: STATUS_ACTIONS }),
    history: jsonb().$type<HistoryEntry[]>().notNull().default([]),
    statusChangedAt: instant(),
    lastCheckedAt: instant(),
    unseenEventId: uuid(),
    alertEventId: uuid(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    unique('uscis_cases_receipt_user').on(table.receiptNumber, table.userId),
    index('uscis_cases_user').on(table.userId, table.position),
  ],
);

export const uscisEvents = pgTable(
  'uscis_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    uscisCaseId: uuid()
      .notNull()
      .references(() => uscisCases.id, { onDelete: 'cascade' }),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    title: text().notNull(),
    titleEs: text(),
    body: text().notNull(),
    bodyEs: text(),
    statusDate: date(),
    seenAt: instant().notNull().defaultNow(),
  },
  (table) => [index('uscis_events_case').on(table.uscisCaseId, table.position)],
);

/** One row, through which all servers share USCIS's limits. */
export const uscisQuota = pgTable('uscis_quota', {
  id: integer().primaryKey().default(1),
  day: date().notNull(),
  calls: integer().notNull(),
  lastSlot: instant().notNull(),
  pausedUntil: instant(),
});

export const uscisUsage = pgTable('uscis_usage', {
  userId: owner().primaryKey(),
  day: date().notNull(),
  calls: integer().notNull(),
});

export const pushOutbox = pgTable(
  'push_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => uscisEvents.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    attempts: integer().notNull().default(0),
    heldUntil: instant().notNull().defaultNow(),
  },
  (table) => [
    index('push_outbox_due').on(table.heldUntil),
    index('push_outbox_event').on(table.eventId),
    index('push_outbox_session').on(table.sessionId),
  ],
);
