import { and, eq, gt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Consultation } from '../../../src/interfaces/api/consultations';
import type { Core, Database } from '../../interfaces/core';
import { secondsFromNow } from '../database/columns';
import { profiles } from '../database/schema/accounts';
import { consultationRequests as requests } from '../database/schema/consultations';
import { Refusal } from '../errors';

const REQUESTS_PER_DAY = 3;

async function store(tx: Database, userId: string, request: Consultation) {
  // The lock makes one account's requests take turns, so that neither a double tap nor a burst slips through.
  const [account] = await tx.select().from(profiles).where(eq(profiles.userId, userId)).for('no key update');
  if (!account) throw new Refusal('unauthorized', 'The account no longer exists.');

  const own = eq(requests.userId, userId);
  const { id, ...details } = request;
  const fields = Object.keys(details) as (keyof typeof details)[];
  const earlier = await tx.select().from(requests).where(own);
  // A form whose reply was lost comes again with its id. With the same details it is a retry; with others, a new request.
  const isSentAgain = earlier.some((row) => row.id === id);
  const same = isSentAgain && earlier.find((row) => fields.every((field) => row[field] === details[field]));
  if (same) return [same];

  const today = await tx.$count(requests, and(own, gt(requests.createdAt, secondsFromNow(-86_400))));
  if (today >= REQUESTS_PER_DAY) {
    throw new Refusal('too_many_consultations', `An account may send ${REQUESTS_PER_DAY} requests in 24 hours.`);
  }
  return tx
    .insert(requests)
    .values({ ...details, id: isSentAgain ? randomUUID() : id, userId })
    .onConflictDoNothing()
    .returning();
}

export function createConsultations({ db, settings }: Core) {
  // Without an editor nobody could read a request, so none is taken.
  const contactName = () => (settings.EDITOR_EMAILS.length > 0 && settings.CONSULTATION_CONTACT_NAME) || null;

  return {
    terms: () => ({ contactName: contactName() }),

    async request(userId: string, request: Consultation) {
      if (request.contactName !== contactName()) {
        throw new Refusal('terms_changed', 'The consent must name the contact that GET /consultations/terms gives.');
      }
      const [row] = await db.transaction((tx) => store(tx, userId, request));
      if (!row) throw new Refusal('conflict', 'This id is taken. Choose another.');
      return { id: row.id, status: row.status, createdAt: row.createdAt.toISOString() };
    },
  };
}
