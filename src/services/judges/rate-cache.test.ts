import { beforeEach, expect, it, vi } from 'vitest';
import { keepSeen, readSeen } from './rate-cache';

const storage = vi.hoisted(() => ({ values: new Map(), failsOn: '' }));
vi.mock('@/services/storage/stored-values', () => ({
  readStored: async (name) => storage.values.get(name) ?? null,
  async writeStored(name, value) {
    if (name === storage.failsOn) throw new Error('The disk is full');
    storage.values.set(name, value);
  },
}));

beforeEach(async () => {
  Object.assign(storage, { values: new Map(), failsOn: '' });
  await Promise.all(Array.from({ length: 40 }, (_, judge) => keepSeen(`judge ${judge}`, judge)));
});

it('keeps the forty replies seen last, under names that tell nothing', async () => {
  await keepSeen('judge 0', 'again');
  await keepSeen('judge 40', 40);
  expect(await Promise.all([0, 1, 2, 40].map((judge) => readSeen(`judge ${judge}`)))).toEqual([
    'again',
    undefined,
    2,
    40,
  ]);
  expect(storage.values.size).toBe(41);
  expect([...storage.values.keys()].join()).not.toContain('judge');
});

it("never gives one judge's figures for another's after a write that broke off", async () => {
  storage.failsOn = 'rates.index';
  await keepSeen('judge 40', 40);
  expect(await readSeen('judge 0')).toBeUndefined();
});
