import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASE_TYPES, REQUEST_STATUSES } from '../../../../src/interfaces/consultation';
import { LANGUAGES } from '../../../../src/interfaces/language';
import { instant } from '../columns';
import { owner } from './accounts';

export const consultationRequests = pgTable(
  'consultation_requests',
  {
    id: uuid().primaryKey(),
    /** The order of arrival, by which the console pages. */
    number: integer().notNull().unique().generatedAlwaysAsIdentity(),
    userId: owner(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    caseType: text({ enum: CASE_TYPES }).notNull(),
    message: text().notNull(),
    consent: boolean().notNull(),
    /** Who the person agreed to be contacted by, and when. */
    contactName: text().notNull(),
    consentedAt: instant().notNull().defaultNow(),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('new'),
    createdAt: instant().notNull().defaultNow(),
    /** When to try telling the editors. Empty once they have been told. */
    announceAt: instant().defaultNow(),
  },
  (table) => [
    index('consultation_requests_user').on(table.userId),
    index('consultation_requests_status').on(table.status, table.number),
    index('consultation_requests_unannounced').on(table.announceAt).where(isNotNull(table.announceAt)),
  ],
);
