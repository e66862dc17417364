import type {
  JudgeNames,
  RateContext,
  RateDetail,
  RateList,
  RateQuery,
  SubjectRate,
  YearRange,
} from '../../../src/interfaces/api/grant-rates';
import type { RateSubjectKind } from '../../../src/interfaces/grant-rate';
import { mainCountryCode, type Listed, type RateBook, type Subject } from './rate-book';

const RECENT_YEARS = new Map([
  ['last3', 3],
  ['last5', 5],
]);

function yearsOf(period: string, { from, to }: YearRange): YearRange {
  if (period === 'all') return { from, to };
  const recent = RECENT_YEARS.get(period);
  return recent ? { from: Math.max(from, to - recent + 1), to } : { from: Number(period), to: Number(period) };
}

/** What the list and the detail share for one country and period. */
function view(book: RateBook, query: RateQuery) {
  const country = query.country && mainCountryCode(query.country);
  const period = yearsOf(query.period, book.source.years);
  /** The starting figures know no countries, and "no decisions" would be untrue of them. */
  const knows = ({ label }: Subject) => !country || book.source.imported || label.sample === true;
  const context: RateContext = {
    source: book.source,
    period,
    countries: [...book.countries].map(([code, name]) => ({ code, name })),
    nation: knows(book.nation) ? book.nation.counts(country).over(period) : null,
  };

  function rateOf({ subject, courts }: Listed): SubjectRate {
    const { code, name, sample } = subject.label;
    const { decisions, rate, years, latest } = subject.counts(country).over(period);
    return { code, name, sample, courts, decisions, rate, years, latest };
  }
  return { country, period, knows, context, rateOf };
}

/** Every court and judge that decided a case in the period, with their figures for the country. */
export function listRates(book: RateBook, query: RateQuery): RateList {
  const { period, knows, context, rateOf } = view(book, query);
  const known = (kind: RateSubjectKind) => book.listedIn(kind, period).filter(({ subject }) => knows(subject));
  const [courts, judges] = [known('courts'), known('judges')];
  const { first = Infinity } = query;
  return {
    ...context,
    courts: courts.slice(0, first).map(rateOf),
    judges: judges.slice(0, first).map(rateOf),
    isCut: Math.max(courts.length, judges.length) > first || undefined,
  };
}

export function rateDetail(
  book: RateBook,
  kind: RateSubjectKind,
  code: string,
  query: RateQuery,
): RateDetail | undefined {
  const { country, period, knows, context, rateOf } = view(book, query);
  const subject = book[kind].get(code);
  if (!subject || !knows(subject)) return undefined;

  const [court] = subject.courtsIn(period);
  // A single year has no course to show, so it is set among all the others.
  const { years } = subject.counts().over(period.from === period.to ? book.source.years : period);
  const byYear = Array.from({ length: years ? years.to - years.from + 1 : 0 }, (_, index) => {
    const year = (years?.from ?? 0) + index;
    return {
      year,
      own: subject.counts(country).inYear(year),
      court: court?.counts(country).inYear(year) ?? null,
      nation: context.nation && book.nation.counts(country).inYear(year),
    };
  });
  return { ...context, subject: rateOf(subject.listedIn(period)), court: court?.label ?? null, byYear };
}

export function judgeNames(book: RateBook): JudgeNames {
  return [...book.judges.values()].map(({ label }) => label);
}
