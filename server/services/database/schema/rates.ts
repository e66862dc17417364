import { boolean, date, integer, jsonb, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import type { ImportReport, RateNames } from '../../../interfaces/rate-import';
import { instant } from '../columns';

/** The published import with the highest id is the one that people see. */
export const rateImports = pgTable('rate_imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  through: date().notNull(),
  firstYear: smallint().notNull(),
  lastYear: smallint().notNull(),
  names: jsonb().$type<RateNames>().notNull(),
  report: jsonb().$type<ImportReport>().notNull(),
  publishedAt: instant(),
});

export const grantRates = pgTable(
  'grant_rates',
  {
    importId: integer().notNull(),
    /** Numbers an import's rows from 0, so that they can be read and removed in small batches. */
    line: integer().notNull(),
    judge: text().notNull(),
    court: text().notNull(),
    country: text().notNull(),
    fiscalYear: smallint().notNull(),
    decisions: integer().notNull(),
    grants: integer().notNull(),
  },
  (table) => [primaryKey({ name: 'grant_rates_pk', columns: [table.importId, table.line] })],
);

/** The ETags of archives that need not be downloaded again. */
export const rateVersions = pgTable('rate_versions', { version: text().primaryKey() });

/** One row, which the server that runs the next import claims. */
export const rateSchedule = pgTable('rate_schedule', {
  onlyRow: boolean().primaryKey().default(true),
  dueAt: instant().notNull(),
});
