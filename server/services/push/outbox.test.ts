import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { FCM_REFUSALS } from '../../../stand-ins/fcm';
import { startTestServer } from '../../testing/test-server';
import { APPROVED, EVIDENCE, uscisScenes } from '../../testing/uscis-scenes';

const server = await startTestServer();
const { api, db, jobs, signIn, standIns } = server;
const { follow, phone, changeStatus, checkNow } = uscisScenes(server);

const setFcm = ({ token }, reply) => standIns.put(`/control/fcm/${token}`, reply);

it("tells each device in the person's language, and says nothing of the case", async () => {
  const first = await phone(undefined, 'en');
  const second = await phone(first.email);
  await first.patch('/profile', { language: 'es' });
  const added = await follow(first);
  await changeStatus(added.receiptNumber, APPROVED);

  const { unseenEventId: eventId } = await added.read();
  for (const device of [first, second]) {
    const pushes = await device.pushes();
    expect(pushes).toMatchObject([{ notification: { title: 'Hay una novedad en un caso' } }]);
    expect(pushes[0].data).toEqual({ type: 'uscis', caseId: added.id, eventId });
    expect(JSON.stringify(pushes)).not.toMatch(new RegExp(`Rosa|Aprob|Approv|${added.receiptNumber}`));
  }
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
  ...['badPayload', 'badCredential', 'otherSender', 'tooMany', 'broken'].map((name) => [name, FCM_REFUSALS[name]]),
  ['a bare 404', { status: 404, body: 'Not Found' }],
])('keeps the token and retries later when FCM says %s', async (_name, refusal) => {
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await setFcm(rosa, refusal);
  await changeStatus(receiptNumber, APPROVED);
  await setFcm(rosa, { status: 200 });
  await jobs.runNow('pushes');
  expect(await rosa.pushes()).toEqual([]);

  await checkNow();
  await checkNow();
  expect(await rosa.pushes()).toHaveLength(1);
});
