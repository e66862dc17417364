import type { GrantRate, RateFigure, YearRange } from '@/interfaces/api/grant-rates';
import type { Translate } from '@/interfaces/language';

/** US Spanish writes numbers as English does. */
const wholeNumber = new Intl.NumberFormat('en-US');

export const percent = (rate: number) => `${rate.toFixed(1)}%`;
export const groupedNumber = (count: number) => wholeNumber.format(count);

/** "46.2%", or "Too few decisions" where the server withheld the rate. */
export function grantRate({ rate }: RateFigure, t: Translate): string {
  return rate === null ? t('judges.tooFew') : percent(rate);
}

export function decisionCount({ decisions }: RateFigure, t: Translate): string {
  return t('judges.decisions', { count: decisions, number: groupedNumber(decisions) });
}

/** "2026*" for a year that the data covers only in part. */
export function markedYear(year: number, partialYears: number[]): string {
  return partialYears.includes(year) ? `${year}*` : String(year);
}

export function yearRange({ from, to }: YearRange, partialYears: number[]): string {
  return [...new Set([from, to])].map((year) => markedYear(year, partialYears)).join('–');
}

/** "1,204 decisions · 2022–2026*". */
export function coverage(figure: GrantRate, partialYears: number[], t: Translate): string {
  const count = decisionCount(figure, t);
  return figure.years ? `${count} · ${yearRange(figure.years, partialYears)}` : count;
}

/** "2026 (partial): 7.6%". */
export function latestYear(latest: NonNullable<GrantRate['latest']>, partialYears: number[], t: Translate): string {
  const values = { year: latest.year, rate: grantRate(latest, t) };
  return t(partialYears.includes(latest.year) ? 'judges.latestPartial' : 'judges.latest', values);
}
