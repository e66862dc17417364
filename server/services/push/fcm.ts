import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { grantSchema } from '../../interfaces/oauth-grant';
import type { ServiceAccount } from '../../interfaces/setting-kinds';
import type { PushMessage } from '../../views/push-message';
import { readJson } from '../read-json';

const TIMEOUT_MS = 15_000;
const THROTTLED_SECONDS = 60;

export type PushResult =
  { outcome: 'sent' } | { outcome: 'badToken' } | { outcome: 'failed'; reason: string; waitSeconds: number };

const errorSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** A wrong project also gives 404, and a bad payload also gives 400. Trusting the status would wipe every token. */
function blamesToken(body: unknown): boolean {
  const error = errorSchema.safeParse(body).data?.error;
  const says = (code: string) => error?.details.some(({ errorCode }) => errorCode === code) ?? false;
  return says('UNREGISTERED') || (says('INVALID_ARGUMENT') && /registration token/i.test(error?.message ?? ''));
}

/** Firebase Cloud Messaging's HTTP v1 API. */
export function createFcm(fcmUrl: string, account: ServiceAccount) {
  // The library ignores the key's token address, and would read a reply of any size.
  const fetchImplementation: typeof fetch = async (_url, init) => {
    const response = await fetch(account.token_uri, init);
    return Response.json(grantSchema.parse(await readJson(response)));
  };
  const newClient = () =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
      transporterOptions: { timeout: TIMEOUT_MS, fetchImplementation, retryConfig: { retry: 0 } },
    });
  let client = newClient();

  async function post(message: PushMessage, accessToken: string): Promise<PushResult> {
    const response = await fetch(`${fcmUrl}/v1/projects/${account.project_id}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await readJson(response);
    if (response.ok) return { outcome: 'sent' };
    if (blamesToken(body)) return { outcome: 'badToken' };
    if (response.status === 401) client = newClient();
    const waitSeconds =
      Number(response.headers.get('retry-after')) || (response.status === 429 ? THROTTLED_SECONDS : 0);
    return { outcome: 'failed', reason: `status ${response.status}`, waitSeconds };
  }

  const failed = (reason: string): PushResult => ({ outcome: 'failed', reason, waitSeconds: 0 });

  return async (message: PushMessage): Promise<PushResult> => {
    const { token } = await client.getAccessToken().catch(() => ({ token: null }));
    if (!token) return failed('no access token; check FCM_SERVICE_ACCOUNT');
    return post(message, token).catch(() => failed('no reply'));
  };
}
