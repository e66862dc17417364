import type { ImportReport, LeftOutReason, RateCount, TableReport } from '../../../interfaces/rate-import';

const REASONS: Record<LeftOutReason, string> = {
  notOnTheMerits: 'pending, or neither granted nor denied',
  unknownDecisionCode: 'with an unknown decision code',
  noProceedingId: 'without a proceeding id',
  sameProceeding: 'second decisions in one proceeding',
  proceedingMissing: 'whose proceeding is missing or unreadable',
  otherCaseType: 'in other types of case',
  noPlausibleDate: 'without a plausible date',
  noCaseOrCourt: 'without a case id or a court',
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

/** Codes come from the archive, so one that a spreadsheet would split or run is quoted and defused. */
function csvField(code: string): string {
  return /^[\w?]*$/.test(code) ? code : `"${code.replace(/^[=+\-@]/, "'$&").replaceAll('"', '""')}"`;
}

const LINES_A_PIECE = 2000;

export function csvLine({ judge, court, country, fiscalYear, decisions, grants }: RateCount): string {
  return `${csvField(judge)},${csvField(court)},${csvField(country)},${fiscalYear},${decisions},${grants}`;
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
