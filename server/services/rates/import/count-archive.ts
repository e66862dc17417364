import type {
  CountedArchive,
  ImportReport,
  LeftOutReason,
  OnProgress,
  TableReport,
} from '../../../interfaces/rate-import';
import { dayNumber, isoDate, readDay } from '../fiscal-year';
import { withArchive } from './archive';
import { APPLICATION_COLUMNS, DecisionCounter, isKnownDecisionCode, PROCEEDING_COLUMNS } from './decision-counter';
import { REASONS } from './describe-import';
import { ImportRefused } from './import-refused';
import { readLookups, readStatedRowCounts } from './read-lookups';
import { readTable } from './read-table';

export const APPLICATIONS = 'tbl_Court_Appln.csv';
export const PROCEEDINGS = 'B_TblProceeding.csv';

/** About five times what the two tables hold in 2026. */
const MAX_TABLE_BYTES = 20e9;
const PROGRESS_STEP_BYTES = 8e6;

/** EOIR's odd rows are a few in a million. One in a hundred means that the layout has changed. */
const tolerated = (rows: number) => Math.max(10, rows / 100);

function checkWhole({ table, rows, unreadable }: TableReport, stated: Map<string, number>): void {
  const expected = stated.get(table.toLowerCase().replace('.csv', ''));
  // The tables are exported one by one from a live database, so their counts may be a little off.
  if (expected !== undefined && rows < expected * 0.999) {
    throw new ImportRefused(`${table} is cut off: it has ${rows} rows, and Count.txt says ${expected}.`);
  }
  if (unreadable > tolerated(rows)) {
    throw new ImportRefused(`${unreadable} of the ${rows} rows of ${table} do not fit its header.`);
  }
}

/** When a fault outnumbers the decisions that were counted, a column has changed its form. */
function checkCounted(decisions: number, leftOut: ImportReport['leftOut']): void {
  const [fault] = (Object.keys(leftOut) as LeftOutReason[])
    .filter((reason) => reason !== 'notOnTheMerits' && leftOut[reason] > decisions)
    .sort((one, other) => leftOut[other] - leftOut[one]);
  if (fault)
    throw new ImportRefused(`Only ${decisions} decisions count. ${leftOut[fault]} are left out: ${REASONS[fault]}.`);
  if (decisions === 0)
    throw new ImportRefused('The archive holds no asylum decision (APPL_CODE ASYL with an APPL_DEC).');
}

/** The release's day, from its top folder: "EOIR Case Data 2026-0901". */
function releaseDay(path: string): number {
  const [, year, month, day] = /(\d{4})-(\d\d)-?(\d\d)/.exec(path) ?? [];
  return readDay([year, month, day].join('-'));
}

/** Counts the asylum decisions in one release of EOIR's case data, without unpacking it. */
export function countArchive(path: string, onProgress?: OnProgress): Promise<CountedArchive> {
  return withArchive(path, async (archive) => {
    const applications = archive.require(APPLICATIONS);
    const proceedings = archive.require(PROCEEDINGS);
    const total = applications.size + proceedings.size;
    if (total > MAX_TABLE_BYTES) throw new ImportRefused('The two tables hold more than 20 GB.');

    let done = 0;
    const onBytes = (bytes: number) => {
      const before = Math.floor(done / PROGRESS_STEP_BYTES);
      done += bytes;
      if (done === total || Math.floor(done / PROGRESS_STEP_BYTES) > before)
        onProgress?.({ step: 'read', done, total });
    };

    const lookups = await readLookups(archive);
    const stated = await readStatedRowCounts(archive);
    const released = releaseDay(proceedings.path);
    const listedJudges = new Set(Object.keys(lookups.names.judges));
    const counter = new DecisionCounter(listedJudges, released || dayNumber(new Date().toISOString()));

    const tables = [
      await readTable(applications, APPLICATION_COLUMNS, counter.applications, onBytes),
      await readTable(proceedings, PROCEEDING_COLUMNS, counter.proceedings, onBytes),
    ];
    for (const table of tables) checkWhole(table, stated);

    const { counts, lastDay } = counter.finish();
    const { asylumApplications, leftOut } = counter;
    const decisionsIn = (cells: typeof counts) => cells.reduce((sum, { decisions }) => sum + decisions, 0);
    const decisions = decisionsIn(counts);
    checkCounted(decisions, leftOut);

    const newDecisionCodes = [...new Set([...Object.keys(lookups.decisionCodes), ...counter.unknownDecisionCodes])]
      .filter((code) => !isKnownDecisionCode(code))
      .map((code) => `${code} (${lookups.decisionCodes[code] ?? 'not described'})`);
    return {
      through: isoDate(released || lastDay),
      counts,
      names: lookups.names,
      report: {
        tables: [...tables, ...lookups.tables],
        asylumApplications,
        decisions,
        leftOut,
        withoutListedJudge: decisionsIn(counts.filter(({ judge }) => judge === '')),
        newDecisionCodes,
      },
    };
  });
}
