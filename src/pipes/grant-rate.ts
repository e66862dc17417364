import type { GrantRate, RateFigure } from '@/interfaces/api/grant-rates';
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

/** The figures to show, each with its years: the chosen period's, and the latest year's unless that is the same. */
export function periodsOf({ decisions, rate, years, latest }: GrantRate, partialYears: number[], t: Translate) {
  const named = (year: number) => (partialYears.includes(year) ? t('judges.partialYear', { year }) : String(year));
  const label = years && (years.from === years.to ? named(years.to) : `${years.from}–${years.to}`);
  const chosen = { label: label ?? '', decisions, rate };
  const isWorthShowing = latest && named(latest.year) !== label && (rate ?? latest.rate) !== null;
  return isWorthShowing ? [chosen, { ...latest, label: named(latest.year) }] : [chosen];
}

/** The rates in words, for whoever is not at home with percentages. */
export function rateMeaning(figure: GrantRate, partialYears: number[], t: Translate): string {
  const shares = periodsOf(figure, partialYears, t).flatMap(({ label, rate }) =>
    rate === null ? [] : t('judges.share', { count: Math.round(rate), years: label }),
  );
  const meaning = shares.length > 0 ? t('judges.meaning', { shares: shares.join(t('judges.and')) }) : '';
  return figure.rate === null ? `${meaning} ${t('judges.tooFewMeaning')}`.trim() : meaning;
}
