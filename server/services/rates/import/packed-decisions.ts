import type { RateCount } from '../../../interfaces/rate-import';
import { ImportRefused } from './import-refused';

/** Three of these, a year and one bit fit in the 53 bits of a number. */
const MOST_CODES = 8192;
const MOST_YEARS = 4096;

/** Writes a decision as one number, so that millions take little room, and sorting them groups them. */
export class DecisionPacker {
  private readonly codes = new Map<string, number>();

  pack(judge: string, court: string, country: string, fiscalYear: number, granted: boolean): number {
    const place = (this.numberOf(judge) * MOST_CODES + this.numberOf(court)) * MOST_CODES + this.numberOf(country);
    return (place * MOST_YEARS + fiscalYear) * 2 + Number(granted);
  }

  count(packed: number[]): RateCount[] {
    const codes = [...this.codes.keys()];
    const codeAt = (place: number, power: number) => codes[Math.floor(place / MOST_CODES ** power) % MOST_CODES] ?? '';
    const counts: RateCount[] = [];
    let count: RateCount | undefined;
    let countedCell = -1;

    for (const decision of new Float64Array(packed).sort()) {
      const cell = Math.floor(decision / 2);
      if (!count || cell !== countedCell) {
        const place = Math.floor(cell / MOST_YEARS);
        // Without `| 0` each year would be kept as a boxed float.
        const fiscalYear = (cell - place * MOST_YEARS) | 0;
        count = {
          judge: codeAt(place, 2),
          court: codeAt(place, 1),
          country: codeAt(place, 0),
          fiscalYear,
          decisions: 0,
          grants: 0,
        };
        counts.push(count);
        countedCell = cell;
      }
      count.decisions++;
      if (decision > cell * 2) count.grants++;
    }
    return counts;
  }

  private numberOf(code: string): number {
    let number = this.codes.get(code);
    if (number === undefined) {
      if (this.codes.size === MOST_CODES) {
        throw new ImportRefused(`The decisions name over ${MOST_CODES} judges, courts and nationalities.`);
      }
      this.codes.set(code, (number = this.codes.size));
    }
    return number;
  }
}
