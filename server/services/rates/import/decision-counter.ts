import type { LeftOutReason, RateCount } from '../../../interfaces/rate-import';
import { fiscalYearOf, readDay } from '../fiscal-year';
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
const ID_MASK = 2 ** 25 - 1;

export const isKnownDecisionCode = (code: string) => GRANTS.has(code) || code === DENIAL || NOT_ON_THE_MERITS.has(code);

interface Decision {
  day: number;
  proceeding: number;
  granted: boolean;
  cell: RateCount;
}

/** The counting rule of docs/grant-rates.md. Give it all applications first, then the proceedings. */
export class DecisionCounter {
  asylumApplications = 0;
  readonly unknownDecisionCodes = new Set<string>();
  readonly leftOut: Record<LeftOutReason, number> = {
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

  private readonly grantedByProceeding = new Map<number, boolean>();
  /** Marks the low bits of those proceedings' ids, which spares nine rows in ten a slow look in the map. */
  private readonly perhapsDecided = new Uint8Array(ID_MASK + 1);
  private readonly earliestByCase = new Map<number, Decision>();
  private readonly cells = new Map<string, RateCount>();

  constructor(
    private readonly listedJudges: ReadonlySet<string>,
    private readonly lastPlausibleDay: number,
  ) {}

  readonly applications: RowHandler<(typeof APPLICATION_COLUMNS)[number]> = (at) => (row) => {
    if (row.code(at.APPL_CODE) !== 'ASYL') return;
    this.asylumApplications++;
    const reason = this.addApplication(row.id(at.IDNPROCEEDING), row.code(at.APPL_DEC));
    if (reason) this.leftOut[reason]++;
  };

  readonly proceedings: RowHandler<(typeof PROCEEDING_COLUMNS)[number]> = (at) => (row) => {
    const proceeding = row.id(at.IDNPROCEEDING);
    if (!this.perhapsDecided[proceeding & ID_MASK]) return;
    const granted = this.grantedByProceeding.get(proceeding);
    if (granted === undefined) return;
    this.grantedByProceeding.delete(proceeding);

    const day = readDay(row.code(at.COMP_DATE));
    const caseId = row.id(at.IDNCASE);
    const court = row.code(at.BASE_CITY_CODE);
    if (!CASE_TYPES.has(row.code(at.CASE_TYPE))) this.leftOut.otherCaseType++;
    else if (day < FIRST_PLAUSIBLE_DAY || day > this.lastPlausibleDay) this.leftOut.noPlausibleDate++;
    else if (!caseId || !court) this.leftOut.noCaseOrCourt++;
    else {
      const cell = this.cellOf(row.code(at.IJ_CODE), court, row.code(at.NAT), fiscalYearOf(day));
      this.keepEarliest(caseId, { day, proceeding, granted, cell });
    }
  };

  finish(): { counts: RateCount[]; lastDay: number } {
    this.leftOut.proceedingMissing = this.grantedByProceeding.size;
    let lastDay = 0;
    for (const { day, granted, cell } of this.earliestByCase.values()) {
      cell.decisions++;
      if (granted) cell.grants++;
      lastDay = Math.max(lastDay, day);
    }
    const cells = [...this.cells].sort(([one], [other]) => (one < other ? -1 : 1));
    return { counts: cells.map(([, cell]) => cell).filter(({ decisions }) => decisions > 0), lastDay };
  }

  private addApplication(proceeding: number, code: string): LeftOutReason | undefined {
    if (NOT_ON_THE_MERITS.has(code)) return 'notOnTheMerits';
    if (!isKnownDecisionCode(code)) {
      if (this.unknownDecisionCodes.size < 20) this.unknownDecisionCodes.add(code.slice(0, 8));
      return 'unknownDecisionCode';
    }
    if (!proceeding) return 'noProceedingId';

    this.perhapsDecided[proceeding & ID_MASK] = 1;
    const earlier = this.grantedByProceeding.get(proceeding);
    this.grantedByProceeding.set(proceeding, earlier === true || GRANTS.has(code));
    return earlier === undefined ? undefined : 'sameProceeding';
  }

  private keepEarliest(caseId: number, decision: Decision): void {
    const kept = this.earliestByCase.get(caseId);
    if (kept) this.leftOut.laterDecision++;
    if (!kept || (decision.day - kept.day || decision.proceeding - kept.proceeding) < 0) {
      this.earliestByCase.set(caseId, decision);
    }
  }

  private cellOf(judgeCode: string, court: string, country: string, fiscalYear: number): RateCount {
    const judge = this.listedJudges.has(judgeCode) ? judgeCode : '';
    const key = `${judge}\t${court}\t${country}\t${fiscalYear}`;
    let cell = this.cells.get(key);
    if (!cell) this.cells.set(key, (cell = { judge, court, country, fiscalYear, decisions: 0, grants: 0 }));
    return cell;
  }
}
