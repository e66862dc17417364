import { z } from 'zod';
import { endOfPlus, ENTITLEMENT } from '../../../src/interfaces/subscription';
import type { Settings } from '../../interfaces/settings';
import { OperatorError } from '../errors';
import { readJson } from '../read-json';

const TIMEOUT_MS = 5000;

// JavaScript has dates that PostgreSQL cannot read.
const isStorable = (time: number) => time > 0 && time < Date.UTC(10_000, 0);
const date = z.iso.datetime({ offset: true }).refine((text) => isStorable(Date.parse(text)));
const subscriberSchema = z.object({
  request_date_ms: z.int().refine(isStorable),
  subscriber: z.object({
    entitlements: z.object({
      [ENTITLEMENT]: z.object({ expires_date: date.nullable(), grace_period_expires_date: date.nullish() }).optional(),
    }),
  }),
});

export interface Subscriber {
  answeredAt: Date;
  /** An entitlement stays listed after it ends. Null when it never was, or has moved to another account. */
  endsAt: Date | null;
}

export function readSubscriber(body: unknown): Subscriber {
  const reply = subscriberSchema.safeParse(body).data;
  if (!reply) throw new OperatorError('RevenueCat sent a reply in an unknown shape');
  const plus = reply.subscriber.entitlements[ENTITLEMENT];
  return {
    answeredAt: new Date(reply.request_date_ms),
    endsAt: plus ? new Date(endOfPlus(plus.expires_date, plus.grace_period_expires_date)) : null,
  };
}

/** Null on a server without the key, where nobody can have Plus. */
export function createRevenueCat({ REVENUECAT_URL, REVENUECAT_SECRET_KEY }: Settings) {
  if (!REVENUECAT_SECRET_KEY) return null;

  async function call(method: 'GET' | 'DELETE', userId: string): Promise<unknown> {
    const response = await fetch(`${REVENUECAT_URL}/v1/subscribers/${encodeURIComponent(userId)}`, {
      method,
      headers: { authorization: `Bearer ${REVENUECAT_SECRET_KEY}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await readJson(response);
    const wasGone = method === 'DELETE' && response.status === 404;
    if (!response.ok && !wasGone) throw new OperatorError(`RevenueCat answered ${response.status}`);
    return body;
  }

  return {
    /** Creates the customer if there is none, so it is only for accounts that exist. */
    fetchSubscriber: async (userId: string) => readSubscriber(await call('GET', userId)),
    eraseCustomer: (userId: string) => call('DELETE', userId),
  };
}

export type RevenueCat = ReturnType<typeof createRevenueCat>;
