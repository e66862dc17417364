import type { TableReport } from '../../../interfaces/rate-import';
import { MAX_STRAY_TABS, rowRealigner } from './realign-row';
import { cleanField, Row } from './row';

export const MAX_ROW_BYTES = 65_536;

/** Both large tables begin each row with two ids. */
const START_OF_A_ROW = /^[1-9]\d*\t[1-9]\d*\t/;

const NOTHING_HELD = { text: '', lines: 0, width: 1 };

/** The slow path: takes the lines that are not plainly one whole row, and repairs or counts each. */
export class RowMender {
  /** A row that may go on in the next line, as far as it has come. */
  private held = NOTHING_HELD;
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
  take(line: string, tabs: number, loneLineFeed: boolean): void {
    if (!this.continuesHeldRow(line, tabs)) this.finishRow();
    const { text, lines, width } = this.held;
    this.held = { text: text + line, lines: lines + 1, width: width + tabs };
    if (!loneLineFeed && this.held.width >= this.header.length) this.finishRow();
  }

  finishRow(): void {
    if (this.held === NOTHING_HELD) return;
    const { text, lines } = this.held;
    this.held = NOTHING_HELD;

    const pieces = text.split('\t');
    if (pieces.length === 1 || pieces.every((piece) => cleanField(piece) === '')) {
      this.report.strayLines += lines;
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
    else if (lines > 1) this.report.rejoined++;
    this.onRow(Row.of(fields));
  }

  private continuesHeldRow(line: string, tabs: number): boolean {
    const { held } = this;
    if (START_OF_A_ROW.test(line) || held.width === 1 || held.text.length + held.lines > MAX_ROW_BYTES) return false;

    const { length: width } = this.header;
    const together = held.width + tabs;
    const bothShort = held.width < width && tabs + 1 < width;
    return together === width || (bothShort && together <= width + MAX_STRAY_TABS);
  }
}
