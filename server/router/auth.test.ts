import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { client, newEmail, startTestServer } from '../testing/test-server';

const { api, url, db, services, signIn, mailTo, lastCode } = await startTestServer();

async function askForCode(email = newEmail()) {
  await api.post('/auth/code', { email });
  const code = await lastCode(email);
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}
const verify = (email, code) => api.post('/auth/verify', { email, code });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

describe('codes', () => {
  it('takes an address and a code as people type them', async () => {
    await api.post('/auth/code', { email: '  Rosa.Prueba@Example.ORG\u200b ' });
    const code = await lastCode('rosa.prueba@example.org');
    const { body } = await verify('rosa.prueba@example.org ', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await signIn('rosa.prueba@example.org')).userId).toBe(body.userId);
  });

  it.each([
    [{ language: 'es' }, 'en-US', 'Su código para iniciar sesión'],
    [{ language: 'en' }, 'es', 'Your code to sign in'],
    [{}, 'fr, en-GB;q=0.8, es;q=0.5', 'Your code to sign in'],
    [{}, 'fr', 'Su código para iniciar sesión'],
  ])("writes in the person's language (%j, %s)", async (choice, browser, subject) => {
    const email = newEmail();
    await api.post('/auth/code', { email, ...choice }, { 'accept-language': browser });
    expect(await mailTo(email)).toMatchObject([{ subject }]);
  });

  it.each(['', 'rosa', 'a@example.org,b@example.org', 'a@example.org\r\nBcc: b@example.org'])(
    'refuses the address %j',
    async (email) => {
      const { status, body } = await api.post('/auth/code', { email });
      expect([status, body.fields.email]).toEqual([400, email ? 'notEmail' : 'empty']);
    },
  );

  it('answers alike with and without an account', async () => {
    const { email } = await signIn();
    const known = await api.post('/auth/code', { email });
    const unknown = await api.post('/auth/code', { email: newEmail() });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('stores neither the code nor the address of someone who has not signed in', async () => {
    const { email, code } = await askForCode();
    const { rows } = await db.execute(sql`select e::text from email_codes e union all select key from rate_limits`);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${email}|,${code},`));
  });

  it('lets one of ten parallel uses through', async () => {
    const { email, code } = await askForCode();
    expect(countOf(await times(10, () => verify(email, code)), 200)).toBe(1);
  });

  it('refuses a code that has expired, or was sent for another purpose', async () => {
    const { email, code } = await askForCode();
    await expect(services.codes.redeem({ purpose: 'deleteAccount', email, code })).rejects.toThrow('wrong');
    await db.execute(sql`update email_codes set expires_at = now() - interval '1 second'`);
    expect((await verify(email, code)).body.code).toBe('wrong_code');
  });

  it('spends a code after five wrong guesses, also parallel ones', async () => {
    const { email, code, wrong } = await askForCode();
    await times(30, () => verify(email, wrong));
    expect((await verify(email, code)).body.code).toBe('wrong_code');
  });

  it('caps wrong guesses by the day, across new codes, and leaves sessions alone', async () => {
    const user = await signIn();
    for (let round = 0; round < 3; round++) {
      const { wrong } = await askForCode(user.email);
      await times(5, () => verify(user.email, wrong));
    }
    const { status, body } = await verify(user.email, (await askForCode(user.email)).code);
    expect(status).toBe(429);
    expect(body.retryAfterSeconds).toBeGreaterThan(23 * 3600);
    expect((await user.get('/profile')).status).toBe(200);
  });

  it('sends one address five codes an hour', async () => {
    const email = newEmail();
    expect(countOf(await times(12, () => api.post('/auth/code', { email })), 429)).toBe(7);
    expect(await mailTo(email)).toHaveLength(5);
  });
});

describe('sessions', () => {
  const refresh = ({ refreshToken }) => api.post('/auth/refresh', { refreshToken });
  const expireIn = (user, interval) =>
    db.execute(sql`update sessions set expires_at = now() + ${interval}::interval where user_id = ${user.userId}`);

  it('survives lost replies, and each refresh gives 30 more days', async () => {
    const user = await signIn();
    await expireIn(user, '1 hour');
    const replies = await times(3, () => refresh(user));
    for (const { body } of replies) {
      expect((await client(url, { authorization: `Bearer ${body.accessToken}` }).get('/profile')).status).toBe(200);
    }
    const { rows } = await db.execute(
      sql`select round(extract(epoch from expires_at - now()) / 86400)::int as days from sessions where user_id = ${user.userId}`,
    );
    expect(rows).toEqual([{ days: 30 }]);
  });

  it('refuses to refresh an expired session', async () => {
    const user = await signIn();
    await expireIn(user, '-1 second');
    expect((await refresh(user)).status).toBe(401);
  });

  it('refuses an access token after 15 minutes, also one that it has seen', async () => {
    const user = await signIn();
    expect((await user.get('/profile')).status).toBe(200);
    const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * 60_000 + 1000);
    const { status } = await user.get('/profile').finally(() => clock.mockRestore());
    expect(status).toBe(401);
  });

  it('signs out one device at once, and leaves the other', async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.email);
    expect((await api.post('/auth/sign-out', { refreshToken: phone.refreshToken })).status).toBe(204);
    const replies = [await refresh(phone), await phone.get('/profile'), await tablet.get('/profile')];
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 200]);
  });
});
