import { TAB } from './scan-lines';

const ZERO = 0x30;
const MAX_ID_DIGITS = 15;

/** A field without the control characters, quote marks and padding that EOIR's export leaves in it. */
export function cleanField(field: string): string {
  return field.replace(/[\p{Cc}"]/gu, '').trim();
}

/** The few hundred codes that fill millions of rows, by their raw bytes, so that each is cleaned once. */
const knownCodes = new Map<number, string>();
const MAX_KNOWN_CODES = 100_000;

/** A window that moves from row to row. Most rows are passed over, so it looks only as far as it is asked to. */
export class Row {
  /** Field `n` lies between `edges[n]` and `edges[n + 1]`, both excluded. */
  private readonly edges: Int32Array;
  private edgesFound = 0;
  private rowEnd = 0;

  constructor(
    private readonly bytes: Buffer,
    width: number,
  ) {
    this.edges = new Int32Array(width + 1);
  }

  static of(fields: string[]): Row {
    const bytes = Buffer.from(fields.join('\t'), 'latin1');
    return new Row(bytes, fields.length).moveTo(0, bytes.length);
  }

  moveTo(start: number, end: number): this {
    this.edges[0] = start - 1;
    this.edgesFound = 1;
    this.rowEnd = end;
    return this;
  }

  /** The field in capitals: a code or a date. */
  code(column: number): string {
    const start = this.start(column);
    const end = this.end(column);
    if (end - start > 4) return this.decodeCode(start, end);

    let key = 0;
    for (let at = start; at < end; at++) key = (key << 8) | (this.bytes[at] ?? 0);
    let code = knownCodes.get(key);
    if (code === undefined) {
      code = this.decodeCode(start, end);
      if (knownCodes.size < MAX_KNOWN_CODES) knownCodes.set(key, code);
    }
    return code;
  }

  /** The field as a whole number, or 0 when it is none. */
  id(column: number): number {
    const end = this.end(column);
    let id = 0;
    for (let at = this.start(column); at < end; at++) {
      const digit = (this.bytes[at] ?? 0) - ZERO;
      if (digit < 0 || digit > 9) return Number(/^\d+$/.exec(this.code(column))?.[0] ?? 0);
      id = id * 10 + digit;
    }
    return id < 10 ** MAX_ID_DIGITS ? id : 0;
  }

  raw(column: number): Buffer {
    return this.bytes.subarray(this.start(column), this.end(column));
  }

  private decodeCode(start: number, end: number): string {
    return cleanField(this.bytes.toString('latin1', start, end)).toUpperCase();
  }

  private start(column: number): number {
    return this.edge(column) + 1;
  }

  private end(column: number): number {
    return this.edge(column + 1);
  }

  private edge(index: number): number {
    const { bytes, edges, rowEnd } = this;
    for (; this.edgesFound <= index; this.edgesFound++) {
      let at = (edges[this.edgesFound - 1] ?? 0) + 1;
      while (at < rowEnd && bytes[at] !== TAB) at++;
      edges[this.edgesFound] = at;
    }
    return edges[index] ?? 0;
  }
}
