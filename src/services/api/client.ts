import { defineStore } from 'pinia';
import type { ApiCall } from '@/interfaces/api-call';
import { sessionSchema } from '@/interfaces/api/auth';
import { useSession } from '@/services/session/session';
import { ApiFailure, failedWith } from '@/services/http/api-failure';
import { send } from '@/services/http/send';

interface Access {
  session: string;
  token: Promise<string>;
}

/** Gives an access token. Only the server's own refusal ends a session: after a timeout or a 5xx, it is tried again. */
export async function renewSession(body: { refreshToken: string; userId?: string }): Promise<string> {
  try {
    return (await send({ method: 'POST', path: '/auth/refresh', body, reply: sessionSchema })).accessToken;
  } catch (error) {
    if (!(error instanceof ApiFailure) || error.body?.code !== 'unauthorized') throw error;
    await useSession().lose(body.refreshToken, error.body.accountGone);
    throw new ApiFailure('signedOut');
  }
}

/** Kept in memory only. Calls made together wait for the same renewal. */
const useAccess = defineStore('access', () => {
  let access: Access | undefined;

  const renew = (refreshToken: string) =>
    renewSession({ refreshToken, userId: useSession().userId ?? undefined }).catch((error: unknown) => {
      access = undefined;
      throw error;
    });

  function accessFor(session: string, expired?: Access): Access {
    if (access?.session !== session || access === expired) access = { session, token: renew(session) };
    return access;
  }

  return { accessFor };
});

/** A call that no account is tied to: it carries no token and no cookie, also while signed in. */
export function callWithoutAccount<Reply = void>(call: ApiCall<Reply>): Promise<Reply> {
  return send(call);
}

/** A call as the signed-in account. It rejects with an `ApiFailure`. */
export async function callWithAccount<Reply = void>(call: ApiCall<Reply>): Promise<Reply> {
  const { accessFor } = useAccess();
  const account = useSession();
  await account.load();
  const session = account.refreshToken;
  if (!session) throw new ApiFailure('signedOut');

  const first = accessFor(session);
  const reply = await send(call, await first.token).catch(async (error: unknown) => {
    if (!failedWith(error, 'unauthorized')) throw error;
    return send(call, await accessFor(session, first).token);
  });
  // A reply that comes after a sign-out must not reach the next account's screens.
  if (account.refreshToken !== session) throw new ApiFailure('signedOut');
  return reply;
}
