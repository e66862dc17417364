import { jwtVerify, SignJWT } from 'jose';
import { subtle } from 'node:crypto';
import type { Caller } from '../../interfaces/http';

export const ACCESS_TOKEN_SECONDS = 15 * 60;
const MOST_REMEMBERED = 50_000;

export function createAccessTokens(secret: string) {
  const key = subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // An open app sends one token many times, and checking its signature costs more than the rest of a request.
  const verified = new Map<string, Caller & { expiresAt: number }>();

  async function verify(token: string) {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, await key, {
      algorithms: ['HS256'],
    });
    const claims = { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
    if (verified.size >= MOST_REMEMBERED) verified.clear();
    verified.set(token, claims);
    return claims;
  }

  return {
    issue: async ({ userId, sessionId }: Caller) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(`${ACCESS_TOKEN_SECONDS}s`)
        .sign(await key),

    async read(token: string): Promise<Caller | undefined> {
      const claims = verified.get(token) ?? (await verify(token).catch(() => undefined));
      return claims && claims.expiresAt > Date.now() ? claims : undefined;
    },
  };
}
