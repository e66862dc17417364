import type { TableReport } from '../../../interfaces/rate-import';
import { ImportRefused } from './import-refused';
import { cleanField, Row } from './row';
import { MAX_ROW_BYTES, RowMender } from './row-mender';
import { CARRIAGE_RETURN, LINE_FEED, scanLines } from './scan-lines';

/** Given where the wanted columns are, makes the function that takes each row. */
export type RowHandler<Column extends string> = (at: Record<Column, number>) => (row: Row) => void;

/** EOIR's widest table in use has about 40. */
const MAX_COLUMNS = 500;
/** Junk deflates to nothing and is slow to read, so a small archive could otherwise take hours. */
const MAX_JUNK_LINES = 100_000;

interface Layout {
  width: number;
  endsWithCrLf: boolean;
  onRow: (row: Row) => void;
  mender: RowMender;
}

/** Splits one of EOIR's tab-separated, unquoted tables into rows, as its bytes arrive. */
export class TableReader<Column extends string> {
  private readonly report: TableReport;
  private layout?: Layout;
  private unfinishedLine: Buffer = Buffer.alloc(0);

  constructor(
    table: string,
    private readonly columns: readonly Column[],
    private readonly handler: RowHandler<Column>,
  ) {
    this.report = { table, rows: 0, cleaned: 0, rejoined: 0, realigned: 0, unreadable: 0, strayLines: 0 };
  }

  write(chunk: Buffer): void {
    const firstEnd = chunk.indexOf(LINE_FEED) + 1;
    const lastEnd = chunk.lastIndexOf(LINE_FEED) + 1;
    if (this.unfinishedLine.length + (firstEnd || chunk.length) > MAX_ROW_BYTES) {
      throw new ImportRefused(
        `${this.report.table} has a line of over ${MAX_ROW_BYTES} bytes. Rows must end in CRLF or LF.`,
      );
    }
    if (firstEnd > 0) {
      this.readLines(Buffer.concat([this.unfinishedLine, chunk.subarray(0, firstEnd)]));
      this.readLines(chunk.subarray(firstEnd, lastEnd));
      this.unfinishedLine = Buffer.alloc(0);
    }
    this.unfinishedLine = Buffer.concat([this.unfinishedLine, chunk.subarray(lastEnd)]);

    const { table, rows, unreadable, strayLines } = this.report;
    if (strayLines + unreadable > MAX_JUNK_LINES + 2 * (rows - unreadable)) {
      throw new ImportRefused(`${table} has mostly lines that do not fit its header.`);
    }
  }

  end(): TableReport {
    if (this.unfinishedLine.length > 0) this.write(Buffer.from('\r\n'));
    if (!this.layout) throw new ImportRefused(`${this.report.table} is empty.`);
    this.layout.mender.finishRow();
    return this.report;
  }

  private readLines(lines: Buffer): void {
    let start = 0;
    while (!this.layout && start < lines.length) {
      const end = lines.indexOf(LINE_FEED, start);
      this.layout = this.readHeader(lines.toString('utf8', start, end));
      start = end + 1;
    }
    if (this.layout) this.readRows(lines.subarray(start), this.layout);
  }

  private readHeader(line: string): Layout | undefined {
    if (cleanField(line) === '') return undefined;
    const { table } = this.report;
    if (!line.includes('\t')) throw new ImportRefused(`The first line of ${table} is not a tab-separated header.`);
    if (/\r[^\r]/.test(line)) throw new ImportRefused(`The rows of ${table} must end in CRLF or LF, not in CR alone.`);

    const header = line.split('\t').map((name) => cleanField(name).toUpperCase());
    if (header.length > MAX_COLUMNS) throw new ImportRefused(`${table} has over ${MAX_COLUMNS} columns.`);
    const positions = this.columns.map((name) => [name, header.indexOf(name)] as const);
    const missing = positions.filter(([, at]) => at < 0).map(([name]) => name);
    if (missing.length > 0) throw new ImportRefused(`${table} has no column ${missing.join(', ')}.`);

    const onRow = this.handler(Object.fromEntries(positions) as Record<Column, number>);
    const used = positions.map(([, at]) => at);
    return {
      width: header.length,
      endsWithCrLf: line.endsWith('\r'),
      onRow,
      mender: new RowMender(header, used, this.report, onRow),
    };
  }

  private readRows(bytes: Buffer, { width, endsWithCrLf, onRow, mender }: Layout): void {
    const row = new Row(bytes, width);
    scanLines(bytes, (start, lineFeed, tabs, controls) => {
      const crLf = lineFeed > start && bytes[lineFeed - 1] === CARRIAGE_RETURN;
      const end = crLf ? lineFeed - 1 : lineFeed;
      const loneLineFeed = endsWithCrLf && !crLf;
      if (controls > lineFeed - end) this.report.cleaned++;

      if (tabs === width - 1 && end - start > tabs && !loneLineFeed) {
        mender.finishRow();
        this.report.rows++;
        onRow(row.moveTo(start, end));
      } else {
        mender.take(bytes.toString('latin1', start, end), tabs, loneLineFeed);
      }
    });
  }
}
