import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { statusReply } from '../../../stand-ins/uscis/replies';
import { startTestServer } from '../../testing/test-server';
import { DELIVERED, jobScenes } from '../../testing/uscis-job-scenes';
import { EVIDENCE, newReceipt, RECEIVED } from '../../testing/uscis-scenes';
import { routineTurns } from './schedule';

// Routine checks may make 18 calls a day, which cover 4 receipts. First checks may make 2 more, and one account 8.
// It is about noon in the quota's zone, so no test meets the end of the day.
const offset = new Date().getUTCHours() - 12;
const server = await startTestServer({
  USCIS_CALLS_PER_DAY: '20',
  USCIS_ACCOUNT_SHARE_PERCENT: '40',
  USCIS_CALLS_PER_SECOND: '20',
  USCIS_QUOTA_ZONE: `Etc/GMT${offset < 0 ? '' : '+'}${offset}`,
});
const { db, jobs, signIn, logLines } = server;
const { follow, followMany, phone, setPlus, checkNow, callsFor, passTime, runJob } = jobScenes(server);

const spend = (calls) => db.execute(sql`update uscis_quota set calls = ${calls}`);
async function startNextDay() {
  await db.execute(sql`update uscis_quota set day = day - 1`);
  await db.execute(sql`update uscis_usage set day = day - 1`);
  await passTime('1 day');
}

it('spreads a short quota over the day, on open cases, the longest-waiting first', async () => {
  await followMany(4, DELIVERED);
  const open = await followMany(6);
  await startNextDay();

  expect(await runJob()).toEqual([open[0]]);
  expect(await runJob()).toEqual([]);
  await passTime('1 hour');
  expect(await runJob()).toEqual([open[1]]);
  expect(logLines.join()).toContain("USCIS's quota is too small");
});

it('gives finished cases a few calls of a short quota, and under one in twenty', () => {
  const firstChoices = Array.from({ length: 100 }, (_, openCalls) => routineTurns(true, openCalls)[0]);
  expect(firstChoices.indexOf('last')).toBeGreaterThan(20);
});

it('spends no call on a finished receipt that 1.0.0 left among the open ones', async () => {
  await followMany(4, DELIVERED);
  const [open] = await followMany(1);
  await db.execute(
    sql`update uscis_receipts set lane = 'open', due_at = now(), held_until = now() where lane = 'last'`,
  );
  await startNextDay();
  expect(await runJob()).toEqual([open]);
});

it("keeps a tenth of the day for new receipts, never passes the day's limit, and logs both", async () => {
  await follow(await signIn());
  await spend(18);
  await checkNow();
  const added = await Promise.all(Array.from({ length: 4 }, async () => follow(await signIn())));
  const states = added.map(({ checkState, wasAsked }) => `${checkState} ${wasAsked}`);
  expect(states.sort()).toEqual(['found true', 'found true', 'pending false', 'pending false']);
  expect(await runJob()).toEqual([]);
  expect(await callsFor(...added.map(({ receiptNumber }) => receiptNumber))).toHaveLength(2);
  expect(logLines.filter((line) => line.includes("the day's USCIS calls are used up"))).toHaveLength(2);
});

it('asks first for a receipt that had to wait for the next day, and alerts on its status', async () => {
  await followMany(5);
  await spend(20);
  const rosa = await phone();
  const { receiptNumber } = await follow(rosa);
  await passTime('1 hour');
  expect((await rosa.get('/uscis-cases')).body).toMatchObject([{ wasAsked: false, isLate: true }]);
  await startNextDay();
  expect((await runJob())[0]).toBe(receiptNumber);
  await jobs.runNow('pushes');
  expect(await rosa.pushes()).toHaveLength(1);
});

it('shows a status just fetched for another account at once, with no call and no sign of that account', async () => {
  const receipt = newReceipt();
  const reply = statusReply(receipt, EVIDENCE, [RECEIVED]);
  const hers = await follow(await signIn(), receipt, reply);
  await spend(20);
  await passTime('10 minutes');
  const his = await follow(await signIn(), receipt, reply);
  expect(his).toMatchObject({ statusTitle: hers.statusTitle, action: 'respond', unseenEventId: null });
  expect(his.timeline.map(({ date }) => date)).toEqual(hers.timeline.map(({ date }) => date));
  expect(his.lastCheckedAt >= his.createdAt).toBe(true);

  await passTime('1 hour');
  expect((await follow(await signIn(), receipt, reply)).checkState).toBe('pending');
  expect(await callsFor(receipt)).toHaveLength(1);
});

it("takes a receipt out of an unused account's last place when it gives its status to a new one", async () => {
  const [receipt] = await followMany(1);
  await db.execute(sql`update uscis_receipts set lane = 'last', due_at = now() + interval '5 hours 52 minutes'`);
  await db.execute(sql`update uscis_quota set paced_until = now() + interval '1 minute'`);
  await follow(await signIn(), receipt);
  await passTime('15 minutes');
  expect(await runJob()).toEqual([receipt]);
});

it('holds an account that adds and removes receipts to its share', async () => {
  const churner = await signIn();
  const receipts = Array.from({ length: 10 }, newReceipt);
  for (const receipt of receipts) await churner.delete((await follow(churner, receipt)).path);
  expect(await callsFor(...receipts)).toHaveLength(8);
  expect((await follow(await signIn())).checkState).toBe('found');
});

it('holds an account with many cases to its share, and serves those left over first', async () => {
  const [office, rosa] = [await signIn(), await signIn()];
  await setPlus(office, 30);
  const receipts = Array.from({ length: 10 }, newReceipt);
  for (const receipt of receipts) await follow(office, receipt);
  const hers = await follow(rosa);
  await checkNow();
  expect([(await callsFor(...receipts)).length, (await callsFor(hers.receiptNumber)).length]).toEqual([8, 2]);

  await startNextDay();
  expect((await runJob()).slice(0, 2).sort()).toEqual(receipts.slice(8));
});

it("does not spend an account's share on early checks", async () => {
  await followMany(1);
  await db.execute(sql`update uscis_usage set calls = 4`);
  await passTime('1 hour');
  expect(await runJob()).toEqual([]);
  await passTime('5 hours');
  expect(await runJob()).toHaveLength(1);
});
