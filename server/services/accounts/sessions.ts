import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '../../../src/interfaces/api/auth';
import type { Device } from '../../../src/interfaces/api/profile';
import type { Core } from '../../interfaces/core';
import type { Caller } from '../../interfaces/http';
import { NOW, onlyRow, secondsFromNow } from '../database/columns';
import { profiles, sessions } from '../database/schema/accounts';
import { Refusal } from '../errors';
import { ACCESS_TOKEN_SECONDS, createAccessTokens } from './access-tokens';

const SESSION_SECONDS = 30 * 86_400;

export const signedOut = () => new Refusal('unauthorized', 'Sign in again.');

// Not keyed by the secret, so that changing the secret signs nobody out.
const hash = (refreshToken: string) => createHash('sha256').update(refreshToken).digest('base64url');

export function createSessions({ db, digest }: Core) {
  const accessTokens = createAccessTokens(digest('access-tokens'));
  const asCaller = { userId: sessions.userId, sessionId: sessions.id };
  const findSession = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find-session');

  const describe = async (caller: Caller, refreshToken: string): Promise<Session> => ({
    accessToken: await accessTokens.issue(caller),
    expiresInSeconds: ACCESS_TOKEN_SECONDS,
    refreshToken,
    userId: caller.userId,
  });

  return {
    async start(userId: string): Promise<Session> {
      const refreshToken = randomBytes(32).toString('base64url');
      const values = { userId, refreshTokenHash: hash(refreshToken), expiresAt: secondsFromNow(SESSION_SECONDS) };
      return describe(onlyRow(await db.insert(sessions).values(values).returning(asCaller)), refreshToken);
    },

    async refresh(refreshToken: string, userId?: string): Promise<Session> {
      const [caller] = await db
        .update(sessions)
        .set({ expiresAt: secondsFromNow(SESSION_SECONDS) })
        .where(and(eq(sessions.refreshTokenHash, hash(refreshToken)), gt(sessions.expiresAt, NOW)))
        .returning(asCaller);
      if (caller) return describe(caller, refreshToken);
      // A deleted account leaves no session behind, and neither does one that expired long ago.
      const accountGone = !!userId && (await db.$count(profiles, eq(profiles.userId, userId))) === 0;
      throw accountGone ? new Refusal('unauthorized', 'The account has been deleted.', { accountGone }) : signedOut();
    },

    async end(refreshToken: string): Promise<void> {
      await db.delete(sessions).where(eq(sessions.refreshTokenHash, hash(refreshToken)));
    },

    /** Whom the header's token names. Its session may have ended since: see `confirm`. */
    async identify(authorization = ''): Promise<Caller> {
      const caller = /^bearer /i.test(authorization) && (await accessTokens.read(authorization.slice(7)));
      if (!caller) throw signedOut();
      return caller;
    },

    async confirm({ sessionId }: Caller): Promise<void> {
      const found = await findSession.execute({ sessionId });
      if (found.length === 0) throw signedOut();
    },

    /** A token names one phone, so it leaves whichever session had it before. */
    async setDevice({ sessionId }: Caller, device?: Device): Promise<void> {
      const pushToken = device?.token ?? null;
      const wording = { pushLanguage: device?.language ?? null, pushIsDiscreet: device?.discreet ?? false };
      await db.transaction(async (tx) => {
        if (pushToken) {
          await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`);
          const elsewhere = and(eq(sessions.pushToken, pushToken), ne(sessions.id, sessionId));
          await tx.update(sessions).set({ pushToken: null }).where(elsewhere);
        }
        await tx
          .update(sessions)
          .set({ pushToken, ...wording })
          .where(eq(sessions.id, sessionId));
      });
    },
  };
}
