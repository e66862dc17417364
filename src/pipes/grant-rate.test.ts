import { expect, it } from 'vitest';
import { t } from '@/services/language/language';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { periodsOf, rateMeaning } from './grant-rate';

const POOLED = {
  decisions: 900,
  rate: 30.6,
  years: { from: 2022, to: 2026 },
  latest: { year: 2026, decisions: 90, rate: 7.6 },
};

it.each([
  ['several years', {}, ['2022–2026 30.6', '2026 (partial) 7.6']],
  ['an earlier year', { years: { from: 2024, to: 2024 } }, ['2024 30.6', '2026 (partial) 7.6']],
  ['the latest year itself', { years: { from: 2026, to: 2026 }, rate: 7.6 }, ['2026 (partial) 7.6']],
  [
    'years whose latest has too few decisions',
    { latest: { year: 2025, decisions: 3, rate: null } },
    ['2022–2026 30.6', '2025 null'],
  ],
  ['too few decisions in all', { rate: null, latest: { year: 2026, decisions: 3, rate: null } }, ['2022–2026 null']],
])('never gives a rate for %s without the latest', async (_, figure, expected) => {
  await phoneWith();
  expect(periodsOf({ ...POOLED, ...figure }, [2026], t).map(({ label, rate }) => `${label} ${rate}`)).toEqual(expected);
});

it('puts both rates into words', async () => {
  await phoneWith();
  expect(rateMeaning(POOLED, [2026], t)).toContain('about 31 in 2022–2026, and about 8 in 2026 (partial)');
});
