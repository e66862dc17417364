import type { GrantRate, RateFigure, YearRange } from '../../../src/interfaces/api/grant-rates';
import { MIN_DECISIONS } from '../../../src/interfaces/grant-rate';

interface Counts {
  decisions: number;
  grants: number;
}

/** Grants over decisions, in percent to one decimal. Small cells are withheld here, and so never leave the server. */
function figureOf({ decisions, grants }: Counts): RateFigure {
  return { decisions, rate: decisions < MIN_DECISIONS ? null : Math.round((grants * 1000) / decisions) / 10 };
}

/** Counts by fiscal year. Rates come only from sums of these, never from other rates. */
export class YearCounts {
  private readonly years: (Counts & { year: number })[] = [];

  add(year: number, { decisions, grants }: Counts): void {
    const counts = this.years.find((entry) => entry.year === year);
    if (counts) {
      counts.decisions += decisions;
      counts.grants += grants;
    } else {
      this.years.push({ year, decisions, grants });
      this.years.sort((one, other) => one.year - other.year);
    }
  }

  inYear(year: number): RateFigure {
    return figureOf(this.years.find((entry) => entry.year === year) ?? { decisions: 0, grants: 0 });
  }

  over({ from, to }: YearRange): GrantRate {
    const sum = { decisions: 0, grants: 0 };
    let years: YearRange | null = null;
    for (const { year, decisions, grants } of this.years) {
      if (year < from || year > to) continue;
      sum.decisions += decisions;
      sum.grants += grants;
      years ??= { from: year, to: year };
      years.to = year;
    }
    const last = this.years.at(-1);
    const { decisions, rate } = figureOf(sum);
    return { decisions, rate, years, latest: last ? { year: last.year, ...figureOf(last) } : null };
  }
}
