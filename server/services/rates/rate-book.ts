import courtTable from '../../../data/grant-rates/courts.json';
import nationalities from '../../../data/nationalities.json';
import type { RateSource } from '../../../src/interfaces/api/grant-rates';
import { COUNTRY_PATTERN, type RateSubjectKind } from '../../../src/interfaces/grant-rate';
import type { RateCount, RateNames } from '../../interfaces/rate-import';
import { YearCounts } from './year-counts';

const ALL_COUNTRIES = '*';
/** Four courts were given new codes, and two countries have a second one. */
const FORMER_COURT_CODES = new Map(Object.entries(courtTable.formerCodes));
const SECOND_COUNTRY_CODES = new Map([
  ['BS', 'BZ'],
  ['IY', 'IV'],
]);
/** EOIR names courts by city, which does not tell New York's three apart. */
const COURT_NAMES = new Map(Object.entries(courtTable.names));
const NAME_ORDER = new Intl.Collator('en');
const EOIR_TEST_COURT = 'OIT';
const NOT_A_COUNTRY = new Set(['ND', ...nationalities.filter(({ active }) => !active).map(({ code }) => code)]);
const COUNTRY_NAMES = new Map(nationalities.map(({ code, en }) => [code, en]));

export const mainCountryCode = (code: string) => SECOND_COUNTRY_CODES.get(code) ?? code;

function getOrAdd<Key, Value>(map: Map<Key, Value>, key: Key, make: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

/** A judge, a court or the nation. */
export class Subject {
  /** A judge's decisions at each of their courts. */
  readonly courts = new Map<Subject, YearCounts>();
  private readonly byCountry = new Map<string, YearCounts>();

  constructor(readonly label: { code: string; name: string; sample?: true }) {}

  add(count: RateCount): void {
    for (const country of [ALL_COUNTRIES, mainCountryCode(count.country)]) {
      getOrAdd(this.byCountry, country, () => new YearCounts()).add(count.fiscalYear, count);
    }
  }

  counts(country = ALL_COUNTRIES): YearCounts {
    return this.byCountry.get(country) ?? new YearCounts();
  }
}

/** One release's counts, summed in memory so that a search touches each judge and court once. */
export class RateBook {
  readonly nation = new Subject({ code: '', name: '' });
  readonly judges = new Map<string, Subject>();
  readonly courts = new Map<string, Subject>();
  readonly countries = new Map<string, string>();
  private readonly sorted = new Map<RateSubjectKind, Subject[]>();

  constructor(readonly source: RateSource) {}

  inAlphabeticalOrder(kind: RateSubjectKind): Subject[] {
    return getOrAdd(this.sorted, kind, () =>
      [...this[kind].values()].sort((one, other) => NAME_ORDER.compare(one.label.name, other.label.name)),
    );
  }

  /** The demo's invented counts come with `sample`, and count toward no national figure. */
  add(counts: Iterable<RateCount>, names: RateNames, sample?: true): void {
    this.sorted.clear();
    for (const count of counts) {
      if (count.court === EOIR_TEST_COURT) continue;
      if (!sample) this.nation.add(count);

      const code = FORMER_COURT_CODES.get(count.court) ?? count.court;
      const name = COURT_NAMES.get(code) ?? names.courts[code] ?? code;
      const court = getOrAdd(this.courts, code, () => new Subject({ code, name, sample }));
      court.add(count);

      const judgeName = names.judges[count.judge];
      if (judgeName) {
        const judge = getOrAdd(
          this.judges,
          count.judge,
          () => new Subject({ code: count.judge, name: judgeName, sample }),
        );
        judge.add(count);
        getOrAdd(judge.courts, court, () => new YearCounts()).add(count.fiscalYear, count);
      }

      const country = mainCountryCode(count.country);
      const countryName = COUNTRY_NAMES.get(country) ?? names.countries[country];
      if (countryName && COUNTRY_PATTERN.test(country) && !NOT_A_COUNTRY.has(country)) {
        this.countries.set(country, countryName);
      }
    }
  }
}
