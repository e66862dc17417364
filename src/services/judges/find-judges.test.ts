import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { matchJudge } from './match-judge';
import { searchable } from './search-rates';

const JUDGES = [
  ['Muestra, José Ángel', 'New York - Broadway, NY'],
  ['Example, Pat Q.', 'Sampletown'],
  ["O'Sample, Lee, JR.", 'Sampletown'],
  ['De la Prueba-Cortes, Ana M.', 'Otherville'],
  ['Twin, Sam A.', 'Otherville'],
  ['Twin, Sam B.', 'Otherville'],
  ['Commaless Robin', 'Otherville'],
].map(([name, court]) => ({ name, courts: [court] }));

describe('searching', () => {
  const search = (query) => searchable(JUDGES)(query).map(({ name }) => name.split(',')[0]);

  it.each([
    ['jose angel muestra', ['Muestra']],
    ['  MUESTRA,   JOSÉ ', ['Muestra']],
    ['juez Muestra', ['Muestra']],
    ['corte de Nueva York', ['Muestra']],
    ['osample', ["O'Sample"]],
    ['O’Sample', ["O'Sample"]],
    ['corte', ['De la Prueba-Cortes']],
    ['Sampletown Immigration Court', ['Example', "O'Sample"]],
    ['pat otherville', []],
  ])('finds for "%s"', (query, names) => expect(search(query)).toEqual(names));

  it('finds a judge by the words of their name in any order', () => {
    const words = fc.constantFrom(...JUDGES).chain((judge) => {
      const parts = judge.name.split(/[ ,]+/);
      return fc.tuple(fc.constant(judge), fc.shuffledSubarray(parts, { minLength: 1 }));
    });
    fc.assert(
      fc.property(words, ([judge, parts]) => searchable(JUDGES)(parts.join(' ').toUpperCase()).includes(judge)),
    );
  });
});

describe("matching a hearing's judge", () => {
  it.each([
    ['Example, Pat', 'Example, Pat Q.'],
    ['EXAMPLE,PAT QUINN', 'Example, Pat Q.'],
    ['Hon. Pat Q. Example', 'Example, Pat Q.'],
    ['Muestra, Jose A.', 'Muestra, José Ángel'],
    ['OSample Jr., Lee', "O'Sample, Lee, JR."],
    ["Lee O'Sample, Jr.", "O'Sample, Lee, JR."],
    ['Ana de la Prueba Cortes', 'De la Prueba-Cortes, Ana M.'],
    ['Twin, Sam B', 'Twin, Sam B.'],
  ])('takes "%s" for "%s"', (name, listed) => expect(matchJudge(name, JUDGES)?.name).toBe(listed));

  it.each([
    'Twin, Sam',
    'Example, Pat R.',
    'Example, P.',
    'Example',
    'Example, Patricia',
    'Pat, Example',
    'Cortes, Ana',
    'Visiting Judge 1',
    '',
  ])('links "%s" to nobody', (name) => expect(matchJudge(name, JUDGES)).toBeUndefined());

  it('links to nobody when one name has two codes', () => {
    expect(matchJudge('Example, Pat Q.', [...JUDGES, { name: 'Example, Pat Q' }])).toBeUndefined();
  });
});
