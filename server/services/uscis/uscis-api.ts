import { z } from 'zod';
import { grantSchema } from '../../interfaces/oauth-grant';
import type { Settings } from '../../interfaces/settings';
import type { UscisFailure, UscisReply } from '../../interfaces/uscis';
import { OperatorError, rootCause } from '../errors';
import { readJson } from '../read-json';
import { readStatus } from './read-status';

const TIMEOUT_MS = 15_000;
const RENEW_EARLY_SECONDS = 60;

const withMessage = z.object({ message: z.string() });
const errorMessageSchema = z.union([
  withMessage,
  z.object({ error: withMessage }).transform(({ error }) => error),
  z.object({ errors: z.tuple([withMessage], z.unknown()) }).transform(({ errors }) => errors[0]),
]);

const FAILURES: Record<number, UscisFailure['outcome']> = { 401: 'unauthorized', 429: 'throttled', 503: 'outage' };

/** USCIS wants its error messages shown somewhere. They can quote the receipt, so long numbers are taken out. */
function explain(status: number, body: unknown): string {
  const message = errorMessageSchema.safeParse(body).data?.message.slice(0, 300) ?? '';
  return `${status} ${message.replace(/\d[\d\s-]{3,}/g, '#')}`.trim();
}

const faultName = (error: unknown) => {
  const { code, name } = rootCause(error);
  return typeof code === 'string' ? code : name;
};

/** The Case Status API, with OAuth client credentials. */
export function createUscisApi(settings: Settings) {
  const { USCIS_URL = '', USCIS_CLIENT_ID = '', USCIS_CLIENT_SECRET = '', USCIS_DEMO_ID } = settings;
  let token: { value: string; renewAt: number } | undefined;
  let signingIn: Promise<string> | undefined;

  async function call(path: string, init: RequestInit) {
    const response = await fetch(USCIS_URL + path, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { status: response.status, body: await readJson(response) };
  }

  async function signIn(): Promise<string> {
    const { status, body } = await call('/oauth/accesstoken', {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: USCIS_CLIENT_ID,
        client_secret: USCIS_CLIENT_SECRET,
      }),
    });
    const granted = grantSchema.safeParse(body).data;
    if (!granted) throw new OperatorError(`no token (${status}); check USCIS_CLIENT_ID and USCIS_CLIENT_SECRET`);
    token = { value: granted.access_token, renewAt: Date.now() + (granted.expires_in - RENEW_EARLY_SECONDS) * 1000 };
    return token.value;
  }

  return {
    /** A step of its own, so that a slow sign-in cannot push a call out of its slot. */
    async accessToken(): Promise<string | UscisFailure> {
      if (token && token.renewAt > Date.now()) return token.value;
      signingIn ??= signIn().finally(() => (signingIn = undefined));
      return signingIn.catch((error: unknown) => ({
        outcome: 'outage',
        reason: error instanceof OperatorError ? error.message : faultName(error),
      }));
    },

    async fetchStatus(receiptNumber: string, accessToken: string): Promise<UscisReply> {
      const headers = { authorization: `Bearer ${accessToken}`, ...(USCIS_DEMO_ID && { demo_id: USCIS_DEMO_ID }) };
      const reply = await call(`/case-status/${receiptNumber}`, { headers }).catch(faultName);
      if (typeof reply === 'string') return { outcome: 'failed', reason: reply };

      if (reply.status === 200) {
        const status = readStatus(reply.body, receiptNumber);
        return status ? { outcome: 'found', status } : { outcome: 'failed', reason: 'malformed reply' };
      }
      if (reply.status === 404) return { outcome: 'notFound' };
      if (reply.status === 422) return { outcome: 'refused' };
      if (reply.status === 401 && token?.value === accessToken) token = undefined;
      return { outcome: FAILURES[reply.status] ?? 'failed', reason: explain(reply.status, reply.body) };
    },
  };
}
