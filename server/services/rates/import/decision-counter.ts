import type { LeftOutReason, RateCount } from '../../../interfaces/rate-import';
import { fiscalYearOf, readDay } from '../fiscal-year';
import { IdTable } from './id-table';
import { DecisionPacker } from './packed-decisions';
import type { RowHandler } from './table-reader';

export const APPLICATION_COLUMNS = ['IDNPROCEEDING', 'APPL_CODE', 'APPL_DEC'] as const;
export const PROCEEDING_COLUMNS = [
  'IDNPROCEEDING',
  'IDNCASE',
  'BASE_CITY_CODE',
  'IJ_CODE',
  'COMP_DATE',
  'CASE_TYPE',
  'NAT',
] as const;

const GRANTS = new Set(['G', 'F', 'C', 'I', 'P']);
const DENIAL = 'D';
/** Abandoned, withdrawn, not adjudicated, other, reserved, closed, transferred, a torture-convention grant, pending. */
const NOT_ON_THE_MERITS = new Set(['A', 'W', 'M', 'O', 'R', 'S', 'T', 'L', '']);
const CASE_TYPES = new Set(['RMV', 'DEP', 'EXC', 'AOC']);
/** Asylum in its present form dates from the Refugee Act of 1980. Earlier dates are placeholders or slips. */
const FIRST_PLAUSIBLE_DAY = 1980_01_01;
/** Anything else in a code's column is dirt, and must not become a court or a country. */
const CODE = /^[\w?]{1,4}$/;
const soundCode = (code: string) => (CODE.test(code) ? code : '');

export const isKnownDecisionCode = (code: string) => GRANTS.has(code) || code === DENIAL || NOT_ON_THE_MERITS.has(code);

/** A higher outcome outranks a lower one. */
const OUTCOME = { none: 0, denied: 1, granted: 2 };

/** The counting rule of docs/grant-rates.md. Give it all applications first, then the proceedings. */
export class DecisionCounter {
  asylumApplications = 0;
  readonly unknownDecisionCodes = new Set<string>();
  readonly leftOut: Record<LeftOutReason, number> = {
    spoiltReliefCode: 0,
    noProceedingId: 0,
    notOnTheMerits: 0,
    unknownDecisionCode: 0,
    sameProceeding: 0,
    proceedingMissing: 0,
    otherCaseType: 0,
    noPlausibleDate: 0,
    noCaseOrCourt: 0,
    laterDecision: 0,
  };

  private readonly outcomeByProceeding = new IdTable(Uint8Array);
  /** The decision kept for each case has a place, from 1, in these three lists. */
  private readonly placeByCase = new IdTable(Uint32Array);
  private readonly kept = { days: [] as number[], proceedings: [] as number[], packed: [] as number[] };
  private readonly packer = new DecisionPacker();

  constructor(
    private readonly listedJudges: ReadonlySet<string>,
    private readonly lastPlausibleDay: number,
  ) {}

  readonly applications: RowHandler<(typeof APPLICATION_COLUMNS)[number]> = (at) => (row) => {
    const relief = row.code(at.APPL_CODE);
    // A code of over four characters is spoilt, and may have been asylum's.
    if (relief !== 'ASYL' && relief.length <= 4) return;
    this.asylumApplications++;
    if (relief === 'ASYL') this.leftOut[this.addApplication(row.id(at.IDNPROCEEDING), row.code(at.APPL_DEC))]++;
    else this.leftOut.spoiltReliefCode++;
  };

  readonly proceedings: RowHandler<(typeof PROCEEDING_COLUMNS)[number]> = (at) => (row) => {
    const proceeding = row.id(at.IDNPROCEEDING);
    const outcome = this.outcomeByProceeding.get(proceeding);
    if (outcome === OUTCOME.none) return;
    this.outcomeByProceeding.set(proceeding, OUTCOME.none);
    this.leftOut.proceedingMissing--;

    const day = readDay(row.code(at.COMP_DATE));
    const caseId = row.id(at.IDNCASE);
    const court = soundCode(row.code(at.BASE_CITY_CODE));
    if (!CASE_TYPES.has(row.code(at.CASE_TYPE))) this.leftOut.otherCaseType++;
    else if (day < FIRST_PLAUSIBLE_DAY || day > this.lastPlausibleDay) this.leftOut.noPlausibleDate++;
    else if (!caseId || !court) this.leftOut.noCaseOrCourt++;
    else {
      const code = soundCode(row.code(at.IJ_CODE));
      const judge = this.listedJudges.has(code) ? code : '';
      const packed = this.packer.pack(
        judge,
        court,
        soundCode(row.code(at.NAT)),
        fiscalYearOf(day),
        outcome === OUTCOME.granted,
      );
      this.keepEarliest(caseId, day, proceeding, packed);
    }
  };

  finish(): { counts: RateCount[]; lastDay: number } {
    const { days, packed } = this.kept;
    return { counts: this.packer.count(packed), lastDay: days.reduce((last, day) => Math.max(last, day), 0) };
  }

  private addApplication(proceeding: number, code: string): LeftOutReason {
    if (NOT_ON_THE_MERITS.has(code)) return 'notOnTheMerits';
    if (!isKnownDecisionCode(code)) {
      if (this.unknownDecisionCodes.size < 20) this.unknownDecisionCodes.add(code.slice(0, 8));
      return 'unknownDecisionCode';
    }
    if (!proceeding) return 'noProceedingId';

    const earlier = this.outcomeByProceeding.get(proceeding);
    this.outcomeByProceeding.set(proceeding, Math.max(earlier, code === DENIAL ? OUTCOME.denied : OUTCOME.granted));
    // A proceeding is missing until its row comes.
    return earlier === OUTCOME.none ? 'proceedingMissing' : 'sameProceeding';
  }

  private keepEarliest(caseId: number, day: number, proceeding: number, decision: number): void {
    const { days, proceedings, packed } = this.kept;
    let index = this.placeByCase.get(caseId) - 1;
    if (index < 0) {
      index = days.length;
      this.placeByCase.set(caseId, index + 1);
    } else {
      this.leftOut.laterDecision++;
      if ((day - (days[index] ?? 0) || proceeding - (proceedings[index] ?? 0)) > 0) return;
    }
    days[index] = day;
    proceedings[index] = proceeding;
    packed[index] = decision;
  }
}
