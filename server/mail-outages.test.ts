import { afterAll, afterEach, expect, it } from 'vitest';
import { startMailHost } from '../stand-ins/mail-host';
import { newEmail, startTestServer } from './testing/test-server';

const host = await startMailHost();
afterAll(host.close);
afterEach(() => void (host.state.fault = null));

// Exactly what these tests have sent, so that one unsent code that was counted would fail the last of them.
const SENT = String(2 * 2 + 2 + 200);
const { api, logLines } = await startTestServer({
  SMTP_URL: `smtp://127.0.0.1:${host.port}?socketTimeout=3000`,
  CODES_PER_IP_PER_HOUR: SENT,
  CODES_PER_HOUR: SENT,
});

const ask = async (email) => (await api.post('/auth/code', { email })).status;
const verify = async (email, code) => (await api.post('/auth/verify', { email, code })).status;
const codesTo = (email) => host.mail.filter(({ to }) => to === email).map(({ text }) => /\d{6}/.exec(text)[0]);

it.each(['down', 'refusesMessages'])('counts nothing and cancels no code while the host is %s', async (fault) => {
  const email = newEmail();
  await ask(email);
  host.state.fault = fault;
  for (let attempt = 0; attempt < 6; attempt++) expect(await ask(email)).toBe(503);

  host.state.fault = null;
  expect(await ask(email)).toBe(200);
  expect(await verify(email, codesTo(email)[0])).toBe(200);
  expect(logLines.join()).toContain('The mail host');
  expect(logLines.join()).not.toContain(email);
});

it('takes a code that the host delivered and never acknowledged, and sends it only once', async () => {
  const email = newEmail();
  await ask(email);
  host.state.fault = 'silentAfterDelivery';
  expect(await ask(email)).toBe(200);
  expect(codesTo(email)).toHaveLength(2);
  expect(await verify(email, codesTo(email)[1])).toBe(200);
});

it('sends 200 codes at once through a host that allows 10 connections', async () => {
  const emails = Array.from({ length: 200 }, newEmail);
  expect(await Promise.all(emails.map(ask))).toEqual(emails.map(() => 200));
  expect(emails.flatMap(codesTo)).toHaveLength(200);
  expect(await ask(newEmail())).toBe(429);
});
