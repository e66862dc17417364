import { gte, sql } from 'drizzle-orm';
import type { PinnedNotice } from '../../../src/interfaces/api/notice';
import type { Core } from '../../interfaces/core';
import { pinnedNotice } from '../database/schema/articles';

/** The one notice that editors can put on the Court tab. */
export function createPinnedNotice({ db }: Core) {
  const { es, en, postedOn, lastDay } = pinnedNotice;
  return {
    /** Until its last day has ended in every zone. Each phone stops showing it at its own midnight. */
    async current(): Promise<PinnedNotice | null> {
      const [notice] = await db
        .select({ es, en, postedOn, lastDay })
        .from(pinnedNotice)
        .where(gte(lastDay, sql`(now() at time zone 'UTC' - interval '12 hours')::date`));
      return notice ?? null;
    },

    async pin(notice: PinnedNotice): Promise<void> {
      await db.insert(pinnedNotice).values(notice).onConflictDoUpdate({ target: pinnedNotice.only, set: notice });
    },

    async unpin(): Promise<void> {
      await db.delete(pinnedNotice);
    },
  };
}
