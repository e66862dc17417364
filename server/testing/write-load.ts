import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { MOST_USCIS_CASES } from '../../src/interfaces/api/uscis';
import { billingScenes } from './billing-scenes';
import { client, visitor } from './test-server';
import { newReceipt } from './uscis-scenes';

export const PATIENT = { timeout: 90_000, interval: 50 };
const ACCOUNTS = 8;
const WRITES_A_CASE = 4;
const NO_REPLY = 0;

/**
 * Accounts that each add a case, rename it a few times, and go on to the next, and that try again after a failure as
 * the app does. A label is the number of its write, so a lost write shows as a missing case or a lower number.
 * `target.url` may change at any time. `host` has the stand-ins.
 */
export async function startWriteLoad(target: { url: string }, host) {
  const statuses: number[] = [];
  const acknowledged = new Map<string, number>();
  let isRunning = true;

  async function signUp() {
    const user = await visitor(target.url, host.standInsUrl).signIn();
    await billingScenes(host).buy(user);
    await user.post('/subscription/refresh');
    return user;
  }

  async function keepWriting({ accessToken }) {
    async function write(method: string, path: string, receiptNumber: string, version: number) {
      while (isRunning) {
        const api = client(target.url, { authorization: `Bearer ${accessToken}` });
        const reply = await api[method](path, { receiptNumber, label: String(version) }).catch(() => undefined);
        statuses.push(reply?.status ?? NO_REPLY);
        if (reply?.status < 300) {
          acknowledged.set(receiptNumber, version);
          return reply.body;
        }
        await sleep(20);
      }
    }
    for (let cases = 0; cases < MOST_USCIS_CASES && isRunning; cases++) {
      const receipt = newReceipt();
      const added = await write('post', '/uscis-cases', receipt, 1);
      for (let version = 2; version <= WRITES_A_CASE; version++) {
        await write('patch', `/uscis-cases/${added?.id}`, receipt, version);
      }
    }
  }

  const users = await Promise.all(Array.from({ length: ACCOUNTS }, signUp));
  const writers = users.map(keepWriting);
  const stop = async () => {
    isRunning = false;
    await Promise.all(writers);
  };
  onTestFinished(() => void stop());

  return {
    stop,
    /** What has been acknowledged up to now. */
    snapshot: () => new Map(acknowledged),
    /** The statuses, other than success, that the writes got. 0 is no reply. */
    failures: () => [...new Set(statuses.filter((status) => status !== 200 && status !== 201))],

    async moreWrites() {
      const from = statuses.length;
      const succeeded = () => statuses.slice(from).filter((status) => status === 200).length;
      await expect.poll(succeeded, PATIENT).toBeGreaterThan(20);
    },

    /** Each account renews its session on the server at `url`, and finds each of these writes there, once. */
    async expectKept(url: string, writes = acknowledged) {
      const cases = [];
      for (const { refreshToken } of users) {
        const { accessToken } = (await client(url).post('/auth/refresh', { refreshToken })).body;
        cases.push(...(await client(url, { authorization: `Bearer ${accessToken}` }).get('/uscis-cases')).body);
      }
      const stored = new Map(cases.map(({ receiptNumber, label }) => [receiptNumber, Number(label)]));
      expect(writes.size).toBeGreaterThanOrEqual(ACCOUNTS / 2);
      expect(stored.size).toBe(cases.length);
      expect([...writes].filter(([receipt, version]) => !(stored.get(receipt) >= version))).toEqual([]);
    },
  };
}
