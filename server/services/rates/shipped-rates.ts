import sample from '../../../data/grant-rates/sample-counts.json';
import starting from '../../../data/grant-rates/starting-counts.json';
import type { RateSource } from '../../../src/interfaces/api/grant-rates';
import type { RateCount } from '../../interfaces/rate-import';
import { dayNumber, fiscalYearOf } from './fiscal-year';
import { RateBook } from './rate-book';

const countsOf = (years: number[][], cell: Pick<RateCount, 'judge' | 'court' | 'country'>) =>
  years.map(([fiscalYear = 0, decisions = 0, grants = 0]) => ({ ...cell, fiscalYear, decisions, grants }));

/** Describes data that covers the given fiscal years up to the day `through`. */
export function sourceOf(through: string, years: RateSource['years']): RateSource {
  const unfinished = through.endsWith('-09-30') ? [] : [fiscalYearOf(dayNumber(through))];
  return { imported: true, through, years, partialYears: unfinished.filter((year) => year <= years.to) };
}

/** The real court totals that stand until the first import. */
export function startingBook(): RateBook {
  const [from, to] = [fiscalYearOf(dayNumber(starting.from)), fiscalYearOf(dayNumber(starting.through))];
  const source = sourceOf(starting.through, { from, to });
  const book = new RateBook({ ...source, imported: false, partialYears: [from, ...source.partialYears] });
  for (const [court, years] of Object.entries(starting.courts)) {
    book.add(countsOf(years, { judge: '', court, country: '' }), { judges: {}, courts: {}, countries: {} });
  }
  return book;
}

/** Adds the demo's invented court and judges. Their codes are longer than any of EOIR's. */
export function addSample(book: RateBook): void {
  const { code, name } = sample.court;
  const counts = sample.counts.flatMap(({ judge, country, years }) => countsOf(years, { judge, court: code, country }));
  book.add(counts, { judges: sample.judges, courts: { [code]: name }, countries: {} }, true);
}
