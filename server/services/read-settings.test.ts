import fc from 'fast-check';
import { expect, it } from 'vitest';
import { settingsSchema } from '../interfaces/settings';
import { REQUIRED_SETTINGS } from '../testing/server-process';
import { readSettings } from './read-settings';

const read = (name, value) => readSettings(settingsSchema, { ...REQUIRED_SETTINGS, [name]: value })[name];

it.each(['400.000', '400,000', '400 000', '400_000', '400k', '4e5', '0x10', '-4'])('refuses %s as a count', (typed) => {
  expect(() => read('USCIS_CALLS_PER_DAY', typed)).toThrow(/USCIS_CALLS_PER_DAY: .*digits alone.*thousands/);
});

it('reads a count as any country writes it rightly, or not at all', () => {
  const counts = fc.integer({ min: 1, max: 1e9 });
  fc.assert(
    fc.property(counts, fc.constantFrom('en-US', 'de-DE', 'es-MX', 'fr-FR'), (count, locale) => {
      expect(read('USCIS_CALLS_PER_DAY', ` ${count} `)).toBe(count);
      if (count >= 1000) expect(() => read('USCIS_CALLS_PER_DAY', count.toLocaleString(locale))).toThrow('thousands');
    }),
  );
});

it('takes a fraction of hours, written with a point', () => {
  expect(['6', '1.5', '0.25'].map((typed) => read('USCIS_CHECK_HOURS', typed))).toEqual([6, 1.5, 0.25]);
  for (const typed of ['1,5', '1.000']) expect(() => read('USCIS_CHECK_HOURS', typed)).toThrow('such as 1.5');
});
