/** Under this many decisions, no rate is given. */
export const MIN_DECISIONS = 10;

export const NAMED_PERIODS = ['last5', 'last3', 'all'] as const;
export const DEFAULT_PERIOD = 'last5';

/** A named period, or one fiscal year. */
export const PERIOD_PATTERN = /^(last5|last3|all|\d{4})$/;
/** One of EOIR's nationality codes, which are not ISO's. */
export const COUNTRY_PATTERN = /^[A-Z0-9]{2}$/;

export interface RateFilters {
  /** Empty for all countries. */
  country: string;
  period: string;
}

export type RateSubjectKind = 'judges' | 'courts';

/** The lines of the chart and the columns of its table. */
export const RATE_SERIES = ['own', 'court', 'nation'] as const;
export type RateSeries = (typeof RATE_SERIES)[number];
