import { inArray, lte } from 'drizzle-orm';
import type { Core, Job } from '../../interfaces/core';
import { requestsMail } from '../../views/requests-mail';
import { NOW, secondsFromNow } from '../database/columns';
import { consultationRequests as requests } from '../database/schema/consultations';

const MOST_PER_MAIL = 1000;

/** Tells the editors that requests are waiting. If the mail fails, the claim runs out and it is tried again. */
export function announceRequestsJob({ db, settings, sendMail }: Core): Job {
  return {
    name: 'announce-requests',
    everySeconds: 5,
    async run() {
      if (settings.EDITOR_EMAILS.length === 0) return;
      const due = db
        .select({ id: requests.id })
        .from(requests)
        .where(lte(requests.announceAt, NOW))
        .limit(MOST_PER_MAIL)
        .for('update', { skipLocked: true });
      const claimed = await db
        .update(requests)
        .set({ announceAt: secondsFromNow(settings.JOB_LEASE_SECONDS) })
        .where(inArray(requests.id, due))
        .returning({ id: requests.id });
      if (claimed.length === 0) return;

      await sendMail({ to: settings.EDITOR_EMAILS, ...requestsMail(claimed.length) });
      const ids = claimed.map(({ id }) => id);
      await db.update(requests).set({ announceAt: null }).where(inArray(requests.id, ids));
    },
  };
}
