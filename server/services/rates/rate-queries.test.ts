import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import starting from '../../../data/grant-rates/starting-counts.json';
import { RateBook } from './rate-book';
import { listRates, rateDetail } from './rate-queries';
import { addSample, sourceOf, startingBook } from './shipped-rates';

const NAMES = { judges: { ZZA: 'Example, Pat', ZZB: 'Sample, Lee' }, courts: { QAA: 'Aa', QAB: 'Ab' }, countries: {} };

/** Rows as `import-rates --print` writes them. */
function bookOf(...lines) {
  const book = new RateBook(sourceOf('2026-09-01', { from: 2015, to: 2026 }));
  const counts = lines.map((line) => {
    const [judge, court, country, ...numbers] = line.split(',');
    const [fiscalYear, decisions, grants] = numbers.map(Number);
    return { judge, court, country, fiscalYear, decisions, grants };
  });
  book.add(counts, NAMES);
  return book;
}
const LAST5 = { period: 'last5' };

describe('rates', () => {
  it('adds the years first, and then asks for ten decisions', () => {
    const book = bookOf('ZZA,QAA,GT,2024,6,2', 'ZZA,QAA,GT,2025,4,1', 'ZZA,QAA,GT,2015,50,50');
    expect(listRates(book, LAST5).judges).toMatchObject([
      { decisions: 10, rate: 30, years: { from: 2024, to: 2025 }, latest: { year: 2025, decisions: 4, rate: null } },
    ]);
    expect(listRates(book, { period: '2024' }).judges).toMatchObject([{ decisions: 6, rate: null }]);
    expect(listRates(book, { period: 'all' }).judges).toMatchObject([{ decisions: 60, rate: 88.3 }]);
  });

  it('lists alphabetically, and says when it gives only the first', () => {
    const book = bookOf('ZZB,QAB,GT,2024,6,2', 'ZZA,QAA,GT,2025,4,1');
    expect(listRates(book, { ...LAST5, first: 1 })).toMatchObject({
      judges: [{ code: 'ZZA' }],
      courts: [{ code: 'QAA' }],
      isCut: true,
    });
    expect(listRates(book, { ...LAST5, first: 2 })).toEqual(listRates(book, LAST5));
  });

  it('is grants over decisions for any counts, and never gives the grants', () => {
    const cell = fc.tuple(
      fc.constantFrom('GT', 'HO'),
      fc.integer({ min: 2015, max: 2026 }),
      fc.nat(9),
      fc.integer({ min: 1, max: 9 }),
    );
    fc.assert(
      fc.property(fc.array(cell), (cells) => {
        const book = bookOf(
          ...cells.map(([country, year, won, lost]) => `ZZA,QAA,${country},${year},${won + lost},${won}`),
        );
        const list = listRates(book, { period: 'last3', country: 'GT' });
        const chosen = cells.filter(([country, year]) => country === 'GT' && year >= 2024);
        const grants = chosen.reduce((sum, [, , won]) => sum + won, 0);
        const decisions = chosen.reduce((sum, [, , won, lost]) => sum + won + lost, 0);
        for (const figure of [list.nation, ...list.courts, ...list.judges]) {
          expect(figure.decisions).toBe(decisions);
          if (decisions < 10) expect(figure.rate).toBeNull();
          else expect(Math.abs(figure.rate - (100 * grants) / decisions)).toBeLessThan(0.0501);
        }
        expect(JSON.stringify(list)).not.toContain('grants');
      }),
    );
  });

  it('counts placeholders for their court, and lists only judges of the period', () => {
    const list = listRates(bookOf(',QAA,GT,2025,10,0', 'ZZA,QAA,GT,2025,10,10', 'ZZB,QAA,GT,2015,10,0'), LAST5);
    expect(list.courts).toMatchObject([{ code: 'QAA', decisions: 20, rate: 50 }]);
    expect(list.judges.map(({ code }) => code)).toEqual(['ZZA']);
  });

  it("joins a court's old and new codes, and Belarus's two", () => {
    const list = listRates(bookOf(',WAS,BS,2024,5,5', ',ANN,BZ,2025,5,0', ',ANN,??,2025,1,0'), {
      ...LAST5,
      country: 'BS',
    });
    expect(list.courts).toMatchObject([{ code: 'ANN', decisions: 10 }]);
    expect(list.countries).toEqual([{ code: 'BZ', name: 'Belarus' }]);
  });

  it("sets a judge's years against their present court and the nation", () => {
    const book = bookOf(
      'ZZA,QAA,GT,2024,40,20',
      'ZZA,QAB,GT,2026,10,1',
      'ZZB,QAB,GT,2026,10,3',
      'ZZB,QAA,GT,2026,20,20',
    );
    const { subject, court, byYear, source } = rateDetail(book, 'judges', 'ZZA', LAST5);
    expect([court.code, subject.courts, source.partialYears]).toEqual(['QAB', ['Ab', 'Aa'], [2026]]);
    expect(byYear.map(({ year, own, court, nation }) => [year, own.rate, court.rate, nation.rate])).toEqual([
      [2024, 50, null, 50],
      [2025, null, null, null],
      [2026, 10, 20, 60],
    ]);
  });
});

describe('before the first import', () => {
  it('has the real court totals, and no judges or countries', () => {
    const { source, nation, courts, judges, countries } = listRates(startingBook(), { period: 'all' });
    expect(source).toMatchObject({ imported: false, through: '2026-07-01', partialYears: [2020, 2026] });
    expect(nation).toMatchObject({ decisions: 510_063, latest: { year: 2026, rate: 7.6 } });
    expect(listRates(startingBook(), { period: '2024' }).nation.rate).toBe(46.2);
    expect(courts.filter(({ code, name }) => code === name)).toEqual([]);
    expect([judges, countries]).toEqual([[], []]);
  });

  it("keeps the demo's sample apart from every real figure", () => {
    const book = startingBook();
    addSample(book);
    const [real, withSample] = [listRates(startingBook(), LAST5), listRates(book, LAST5)];
    expect(withSample.nation).toEqual(real.nation);
    expect(withSample.courts.filter(({ sample }) => !sample)).toEqual(real.courts);
    expect(withSample.judges.map(({ sample }) => sample)).toEqual([true, true, true]);

    const guatemala = listRates(book, { ...LAST5, country: 'GT' });
    expect([guatemala.nation, guatemala.courts.map(({ code }) => code)]).toEqual([null, ['SAMPLE']]);
    expect(starting.courts).not.toHaveProperty('SAMPLE');
  });
});
