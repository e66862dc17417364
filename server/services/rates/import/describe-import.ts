import type { ImportReport, LeftOutReason, RateCount, TableReport } from '../../../interfaces/rate-import';

export const REASONS: Record<LeftOutReason, string> = {
  notOnTheMerits: 'pending, or neither granted nor denied',
  spoiltReliefCode: 'with an unreadable APPL_CODE',
  unknownDecisionCode: 'with an unknown APPL_DEC',
  noProceedingId: 'without a whole number in IDNPROCEEDING',
  sameProceeding: 'second decisions in one proceeding',
  proceedingMissing: 'whose IDNPROCEEDING is in no readable row of the proceedings',
  otherCaseType: 'with another CASE_TYPE',
  noPlausibleDate: 'with no plausible COMP_DATE of the form YYYY-MM-DD',
  noCaseOrCourt: 'without a readable IDNCASE or BASE_CITY_CODE',
  laterDecision: 'later decisions in the same case',
};

const number = (value: number) => value.toLocaleString('en-US');

function describeTable({ table, rows, cleaned, rejoined, realigned, unreadable, strayLines }: TableReport): string {
  return (
    `${table}: ${number(rows)} rows read; ` +
    `repaired ${number(cleaned)} with control characters, ${number(rejoined)} split, ${number(realigned)} shifted; ` +
    `left out ${number(unreadable)} unreadable, ${number(strayLines)} stray lines`
  );
}

/** The closing report, for the operator. */
export function describeImport(report: ImportReport): string {
  const leftOut = Object.entries(REASONS)
    .map(([reason, words]) => ({ words, count: report.leftOut[reason as LeftOutReason] }))
    .filter(({ count }) => count > 0);
  const lines = [
    ...report.tables.map(describeTable),
    `${number(report.asylumApplications)} asylum applications:`,
    `  ${number(report.decisions)} counted, ${number(report.withoutListedJudge)} of them for their court only`,
    ...leftOut.map(({ words, count }) => `  ${number(count)} left out: ${words}`),
  ];
  if (report.newDecisionCodes.length > 0) lines.push(`New decision codes: ${report.newDecisionCodes.join(', ')}`);
  return lines.join('\n');
}

const LINES_A_PIECE = 2000;

/** The counter lets only plain codes through, so nothing needs quoting. */
export function csvLine({ judge, court, country, fiscalYear, decisions, grants }: RateCount): string {
  return `${judge},${court},${country},${fiscalYear},${decisions},${grants}`;
}

export function* countsAsCsv(counts: RateCount[]): Generator<string> {
  yield 'judge,court,country,fiscal_year,decisions,grants\n';
  for (let at = 0; at < counts.length; at += LINES_A_PIECE) {
    yield `${counts
      .slice(at, at + LINES_A_PIECE)
      .map(csvLine)
      .join('\n')}\n`;
  }
}
