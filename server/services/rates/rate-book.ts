import courtTable from '../../../data/grant-rates/courts.json';
import nationalities from '../../../data/nationalities.json';
import type { RateSource, YearRange } from '../../../src/interfaces/api/grant-rates';
import { COUNTRY_PATTERN, MIN_DECISIONS, type RateSubjectKind } from '../../../src/interfaces/grant-rate';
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

/** A line of a period's list. A judge's has the names of their courts. */
export interface Listed {
  subject: Subject;
  courts?: string[];
}

const NO_COUNTS = new YearCounts();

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
    return this.byCountry.get(country) ?? NO_COUNTS;
  }

  /** A judge's courts in a period: first the one with most decisions in their last year, then others with ten or more. */
  courtsIn(period: YearRange): Subject[] {
    const { years, latest } = this.counts().over(period);
    const lastYear = years?.to ?? latest?.year ?? period.to;
    return [...this.courts]
      .map(([court, counts]) => ({
        court,
        recent: counts.inYear(lastYear).decisions,
        all: counts.over(period).decisions,
      }))
      .sort((one, other) => other.recent - one.recent || other.all - one.all)
      .filter(({ all }, place) => place === 0 || all >= MIN_DECISIONS)
      .map(({ court }) => court);
  }

  listedIn(period: YearRange): Listed {
    const courts = this.courts.size > 0 ? this.courtsIn(period).map(({ label }) => label.name) : undefined;
    return { subject: this, courts };
  }
}

/** One release's counts, summed in memory so that a search touches each judge and court once. */
export class RateBook {
  readonly nation = new Subject({ code: '', name: '' });
  readonly judges = new Map<string, Subject>();
  readonly courts = new Map<string, Subject>();
  readonly countries = new Map<string, string>();
  private readonly lists = new Map<string, Listed[]>();

  constructor(readonly source: RateSource) {}

  /** Those who decided a case in the period, in alphabetical order. It is the same for every country, so it is kept. */
  listedIn(kind: RateSubjectKind, period: YearRange): Listed[] {
    const { from, to } = this.source.years;
    if (period.from > to || period.to < from) return [];
    return getOrAdd(this.lists, `${kind} ${period.from} ${period.to}`, () =>
      [...this[kind].values()]
        .filter((subject) => subject.counts().over(period).years)
        .sort((one, other) => NAME_ORDER.compare(one.label.name, other.label.name))
        .map((subject) => subject.listedIn(period)),
    );
  }

  /** The demo's invented counts come with `sample`, and count toward no national figure. */
  add(counts: Iterable<RateCount>, names: RateNames, sample?: true): void {
    this.lists.clear();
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
