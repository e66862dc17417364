import { expect, it } from 'vitest';
import { foldText } from '@/interfaces/typed-text';
import { matchesSearch } from '@/services/search/matches-search';
import { nationalityOptions } from './nationalities';

it.each([
  ['hondureño', 'HO'],
  ['HONDURENA', 'HO'],
  ['Cuban', 'CU'],
  ['nicaraguense', 'NU'],
  ['Costa Rican', 'CS'],
  ['salvadoreña', 'ES'],
])('in either language, %j finds only %s', (typed, code) => {
  for (const language of ['en', 'es']) {
    const found = nationalityOptions(language).filter(({ aliases }) => matchesSearch(foldText(aliases), typed));
    expect(found.map(({ value }) => value)).toEqual([code]);
  }
});
