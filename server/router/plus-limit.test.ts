import { expect, it } from 'vitest';
import { billingScenes } from '../testing/billing-scenes';
import { startTestServer } from '../testing/test-server';
import { APPROVED, newReceipt, uscisScenes } from '../testing/uscis-scenes';

const server = await startTestServer();
const { buy, change, answer, withoutWebhooks, plan } = billingScenes(server);
const { phone, follow, setStatus, checkNow } = uscisScenes(server);

const add = async (user) => (await user.post('/uscis-cases', { label: 'Luis', receiptNumber: newReceipt() })).status;

async function accountAtLimit() {
  const user = await phone();
  return { ...user, cases: [await follow(user), await follow(user), await follow(user)] };
}

it('saves the fourth case at once, before the purchase’s webhook has come', async () => {
  const rosa = await accountAtLimit();
  expect(await add(rosa)).toBe(402);
  await withoutWebhooks(() => buy(rosa));
  expect(await add(rosa)).toBe(201);
});

it('keeps to the stored date while RevenueCat is down', async () => {
  const [free, paying] = [await accountAtLimit(), await accountAtLimit()];
  await buy(paying);
  for (const user of [free, paying]) await answer(user, {}, 503);
  expect([await add(free), await add(paying)]).toEqual([402, 201]);
});

it('pauses the fourth case after a lapse, and catches up after a renewal', async () => {
  const rosa = await accountAtLimit();
  await buy(rosa);
  const [oldest, fourth] = [rosa.cases[0], await follow(rosa)];

  await change(rosa, 'cancel');
  expect((await fourth.read()).pausedSince).toBeNull();

  await change(rosa, 'end');
  for (const { receiptNumber } of [oldest, fourth]) await setStatus(receiptNumber, APPROVED);
  await checkNow();
  const paused = await fourth.read();
  expect(Date.parse(paused.pausedSince)).toBe((await plan(rosa)).until);
  expect(paused.statusTitle).toBe(fourth.statusTitle);
  expect((await oldest.read()).statusTitle).toMatch(/Approved/);
  expect((await rosa.get('/uscis-cases')).body).toHaveLength(4);
  expect(await add(rosa)).toBe(402);

  await change(rosa, 'renew');
  for (const job of ['uscis-checks', 'pushes']) await server.jobs.runNow(job);
  expect(await fourth.read()).toMatchObject({ pausedSince: null, statusTitle: expect.stringMatching(/Approved/) });
  expect((await rosa.pushes()).map(({ data }) => data.caseId)).toEqual([oldest.id, fourth.id]);
  expect(await add(rosa)).toBe(201);
});
