import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from './accounts';

/** What RevenueCat last said of an account, and when to ask again. The outcome is the profile's `plusUntil`. */
export const subscribers = pgTable(
  'subscribers',
  {
    userId: owner().primaryKey(),
    endsAt: instant(),
    answeredAt: instant(),
    dueAt: instant(),
    /** Counts the reasons to ask, so that a fetch does not cancel one that came after it began. */
    prompts: integer().notNull().default(0),
  },
  (table) => [index('subscribers_due').on(table.dueAt), index('subscribers_end').on(table.endsAt)],
);

/** Deleted accounts whose RevenueCat customer is still to be erased. */
export const customerErasures = pgTable('customer_erasures', {
  customerId: uuid().primaryKey(),
  dueAt: instant().notNull().defaultNow(),
});
