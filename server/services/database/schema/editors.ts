import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const editorSessions = pgTable(
  'editor_sessions',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('editor_sessions_expiry').on(table.expiresAt)],
);
