import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { FCM_REFUSALS } from '../../../stand-ins/fcm';
import { startTestServer } from '../../testing/test-server';
import { APPROVED, EVIDENCE, uscisScenes } from '../../testing/uscis-scenes';

const server = await startTestServer();
const { api, db, jobs, signIn, standIns, logLines } = server;
const { follow, phone, changeStatus, checkNow } = uscisScenes(server);

const setFcm = ({ token }, reply) => standIns.put(`/control/fcm/${token}`, reply);

it('tells each device in its own language and wording, and says nothing of the case', async () => {
  const first = await phone(undefined, 'en');
  const [second, third] = [await phone(first.email), await phone(first.email)];
  await first.put('/device', { token: first.token, language: 'en' });
  await second.put('/device', { token: second.token, language: 'es', discreet: true });
  await third.patch('/profile', { language: 'es' });
  const added = await follow(first);
  await changeStatus(added.receiptNumber, APPROVED);

  const { unseenEventId: eventId } = await added.read();
  const pushes = (await Promise.all([first, second, third].map((device) => device.pushes()))).flat();
  expect(pushes.map(({ notification }) => notification.title)).toEqual([
    'There is news on a case',
    'Hay una novedad',
    'Hay una novedad en un caso',
  ]);
  for (const { data } of pushes) expect(data).toEqual({ type: 'uscis', caseId: added.id, eventId });
  expect(JSON.stringify(pushes)).not.toMatch(new RegExp(`Rosa|Aprob|Approv|${added.receiptNumber}`));
});

it.each([
  ['signs out', (user) => api.post('/auth/sign-out', { refreshToken: user.refreshToken })],
  ['removes its token', (user) => user.delete('/device')],
  ['passes to another account', async ({ token }) => (await signIn()).put('/device', { token })],
])('sends nothing to a phone that %s, not even what was waiting', async (_name, leave) => {
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await setFcm(rosa, FCM_REFUSALS.unavailable);
  await changeStatus(receiptNumber, EVIDENCE);
  await setFcm(rosa, { status: 200 });
  await leave(rosa);
  await changeStatus(receiptNumber, APPROVED);
  expect(await rosa.pushes()).toEqual([]);
});

it('still tells a phone whose session has expired', async () => {
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await db.execute(sql`update sessions set expires_at = now() - interval '100 days' where user_id = ${rosa.userId}`);
  await jobs.runNow('housekeeping');
  await changeStatus(receiptNumber, APPROVED);
  expect(await rosa.pushes()).toHaveLength(1);
});

it.each(['unregistered', 'badToken'])('deletes the token when FCM says %s', async (name) => {
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await setFcm(rosa, FCM_REFUSALS[name]);
  await changeStatus(receiptNumber, EVIDENCE);
  await setFcm(rosa, { status: 200 });
  await changeStatus(receiptNumber, APPROVED);
  expect(await rosa.pushes()).toEqual([]);
});

it.each([
  ['400 INVALID_ARGUMENT', FCM_REFUSALS.badPayload],
  ['401 UNAUTHENTICATED', FCM_REFUSALS.badCredential],
  ['401 THIRD_PARTY_AUTH_ERROR', FCM_REFUSALS.badAppleKey],
  ['403 SENDER_ID_MISMATCH', FCM_REFUSALS.otherSender],
  ['404', { status: 404, body: 'Not Found' }],
])('gives up the push, keeps the token and logs the code when FCM says %s', async (code, refusal) => {
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await setFcm(rosa, refusal);
  await changeStatus(receiptNumber, EVIDENCE);
  expect(logLines.join()).toContain(`"reason":"status ${code}","msg":"push refused"`);
  await setFcm(rosa, { status: 200 });
  await changeStatus(receiptNumber, APPROVED);
  expect(await rosa.pushes()).toHaveLength(1);
});

it.each(['tooMany', 'broken'])('retries later when FCM says %s', async (name) => {
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await setFcm(rosa, FCM_REFUSALS[name]);
  await changeStatus(receiptNumber, APPROVED);
  await setFcm(rosa, { status: 200 });
  await jobs.runNow('pushes');
  expect(await rosa.pushes()).toEqual([]);

  await checkNow();
  await checkNow();
  expect(await rosa.pushes()).toHaveLength(1);
});

it('meets an outage with a few pushes, and sends them all afterwards', async () => {
  const phones = await Promise.all(Array.from({ length: 15 }, () => phone()));
  const { receiptNumber } = await follow(phones[0]);
  for (const device of phones.slice(1)) await follow(device, receiptNumber);
  const attempts = async () => (await standIns.get('/control/fcm-calls')).body.attempts;
  const before = await attempts();

  await standIns.put('/control/fcm-conditions', { failOneIn: 1 });
  await changeStatus(receiptNumber, APPROVED);
  await jobs.runNow('pushes');
  expect((await attempts()) - before).toBeLessThan(8);

  await standIns.put('/control/fcm-conditions', { failOneIn: 0 });
  await checkNow();
  for (const device of phones) expect(await device.pushes()).toHaveLength(1);
});

it('sends a push that was put off by a clock that ran ahead', async () => {
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await setFcm(rosa, FCM_REFUSALS.broken);
  await changeStatus(receiptNumber, APPROVED);
  await setFcm(rosa, { status: 200 });
  await db.execute(sql`update push_outbox set held_until = now() + interval '1 year'`);
  await jobs.runNow('pushes');
  expect(await rosa.pushes()).toHaveLength(1);
});
