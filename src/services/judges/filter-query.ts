import { COUNTRY_PATTERN, DEFAULT_PERIOD, PERIOD_PATTERN, type RateFilters } from '@/interfaces/grant-rate';

/** The filters in an address's query. What is missing or malformed takes its default. */
export function filtersFromQuery({ country, period }: Record<string, unknown>): RateFilters {
  const code = typeof country === 'string' ? country.toUpperCase() : '';
  return {
    country: COUNTRY_PATTERN.test(code) ? code : '',
    period: typeof period === 'string' && PERIOD_PATTERN.test(period) ? period : DEFAULT_PERIOD,
  };
}

export function filtersAsQuery({ country, period }: RateFilters): Record<string, string> {
  return { ...(country && { country }), ...(period !== DEFAULT_PERIOD && { period }) };
}
