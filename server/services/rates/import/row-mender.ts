import type { TableReport } from '../../../interfaces/rate-import';
import { MAX_STRAY_TABS, rowRealigner } from './realign-row';
import { cleanField, Row } from './row';

export const MAX_ROW_BYTES = 65_536;

/** Both large tables begin each row with two ids. */
const START_OF_A_ROW = /^[1-9]\d*\t[1-9]\d*\t/;

const widthOf = (line: string) => line.split('\t').length;

/** The slow path: takes the lines that are not plainly one whole row, and repairs or counts each. */
export class RowMender {
  /** The lines of a row that may go on in the next line. */
  private held: string[] = [];
  private readonly realign: (pieces: string[]) => string[] | undefined;

  constructor(
    private readonly header: string[],
    used: number[],
    private readonly report: TableReport,
    private readonly onRow: (row: Row) => void,
  ) {
    this.realign = rowRealigner(header, used);
  }

  /** `loneLineFeed` marks a line that ends otherwise than the table's rows do. */
  take(line: string, loneLineFeed: boolean): void {
    if (!this.continuesHeldRow(line)) this.finishRow();
    this.held.push(line);
    if (!loneLineFeed && widthOf(this.held.join('')) >= this.header.length) this.finishRow();
  }

  finishRow(): void {
    if (this.held.length === 0) return;
    const lines = this.held;
    this.held = [];

    const pieces = lines.join('').split('\t');
    if (pieces.length === 1 || pieces.every((piece) => cleanField(piece) === '')) {
      this.report.strayLines += lines.length;
      return;
    }

    this.report.rows++;
    const rightWidth = pieces.length === this.header.length;
    const fields = rightWidth ? pieces : this.realign(pieces);
    if (!fields) {
      this.report.unreadable++;
      return;
    }
    if (!rightWidth) this.report.realigned++;
    else if (lines.length > 1) this.report.rejoined++;
    this.onRow(Row.of(fields));
  }

  private continuesHeldRow(line: string): boolean {
    const soFar = this.held.join('');
    if (START_OF_A_ROW.test(line) || !soFar.includes('\t') || soFar.length + this.held.length > MAX_ROW_BYTES)
      return false;

    const { length: width } = this.header;
    const together = widthOf(soFar + line);
    const bothShort = widthOf(soFar) < width && widthOf(line) < width;
    return together === width || (bothShort && together <= width + MAX_STRAY_TABS);
  }
}
