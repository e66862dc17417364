import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { useRateCache } from './rate-cache';

const read = (judge) => useRateCache().read(`judge ${judge}`, z.number());
let phone;

beforeEach(async () => {
  phone = await phoneWith();
  await Promise.all(Array.from({ length: 40 }, (_, judge) => useRateCache().keep(`judge ${judge}`, judge)));
});

it('keeps the forty replies seen last, under names that tell nothing', async () => {
  await useRateCache().keep('judge 0', -1);
  await useRateCache().keep('judge 40', 40);
  expect(await Promise.all([0, 1, 2, 40].map(read))).toEqual([-1, undefined, 2, 40]);
  const names = phone.select('SELECT kind, id FROM records');
  expect(names).toHaveLength(41);
  expect(JSON.stringify(names)).not.toContain('judge');
});

it("never gives one judge's figures for another's after a write that broke off", async () => {
  phone.failsAtStatement = 2;
  await useRateCache().keep('judge 40', 40);
  expect(await read(0)).toBeUndefined();
});
