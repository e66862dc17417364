import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { newReceipt, RECEIVED, uscisScenes } from '../../testing/uscis-scenes';

// The job may make 18 calls a day, first checks 2 more, and one account 4.
// At this pace it has one worker, so no receipt overtakes the one before it.
const server = await startTestServer({
  USCIS_CALLS_PER_DAY: '20',
  USCIS_ACCOUNT_SHARE_PERCENT: '20',
  USCIS_CALLS_PER_SECOND: '2',
});
const { db, jobs, signIn } = server;
const { follow, phone, setPlus, checkNow, changeStatus, callsFor } = uscisScenes(server);

const spend = (calls) => db.execute(sql`update uscis_quota set calls = ${calls}`);
async function startNextDay() {
  await db.execute(sql`update uscis_quota set day = day - 1`);
  await db.execute(sql`update uscis_usage set day = day - 1`);
  await db.execute(sql`update uscis_receipts set held_until = held_until - interval '1 day'`);
}

beforeEach(async () => {
  await db.execute(sql`truncate profiles, uscis_receipts, uscis_quota cascade`);
});

it('serves the longest-waiting first, and the rest on the next day', async () => {
  const receipts = [];
  for (const hoursLate of [1, 9, 3, 7]) {
    const { receiptNumber } = await follow(await signIn());
    await db.execute(
      sql`update uscis_receipts set due_at = now() - make_interval(hours => ${hoursLate}) where receipt_number = ${receiptNumber}`,
    );
    receipts.push(receiptNumber);
  }
  const routineCalls = async () => (await callsFor(...receipts)).slice(4);

  for (let turn = 0; turn < 2; turn++) {
    await spend(17);
    await jobs.runNow('uscis-checks');
  }
  expect(await routineCalls()).toEqual([receipts[1], receipts[3]]);

  await startNextDay();
  await jobs.runNow('uscis-checks');
  expect(await routineCalls()).toEqual([receipts[1], receipts[3], receipts[2], receipts[0]]);
});

it("keeps a tenth of the day for new receipts, and never passes the day's limit", async () => {
  await follow(await signIn());
  await spend(18);
  await checkNow();
  const added = await Promise.all(Array.from({ length: 4 }, async () => follow(await signIn())));
  expect(added.map(({ checkState }) => checkState).sort()).toEqual(['found', 'found', 'pending', 'pending']);
  expect(await callsFor(...added.map(({ receiptNumber }) => receiptNumber))).toHaveLength(2);
});

it('alerts on a first status that had to wait for the next day', async () => {
  await follow(await signIn());
  await spend(20);
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await startNextDay();
  await changeStatus(receiptNumber, RECEIVED);
  expect(await rosa.pushes()).toHaveLength(1);
});

it('holds an account that adds and removes receipts to its share', async () => {
  const churner = await signIn();
  const receipts = Array.from({ length: 10 }, newReceipt);
  for (const receipt of receipts) await churner.delete((await follow(churner, receipt)).path);
  expect(await callsFor(...receipts)).toHaveLength(4);
  expect((await follow(await signIn())).checkState).toBe('found');
});

it('holds an account with many cases to its share, and takes its cases in turn', async () => {
  const [office, rosa] = [await signIn(), await signIn()];
  await setPlus(office, 30);
  const receipts = Array.from({ length: 8 }, newReceipt);
  for (const receipt of receipts) await follow(office, receipt);
  const hers = await follow(rosa);
  await checkNow();
  expect([(await callsFor(...receipts)).length, (await callsFor(hers.receiptNumber)).length]).toEqual([4, 2]);

  await startNextDay();
  await jobs.runNow('uscis-checks');
  const calls = await callsFor(...receipts);
  expect([calls.length, new Set(calls).size]).toEqual([8, 8]);
});
