/** EOIR numbers its rows from 1, and had reached about 20 million in 2026. */
const DENSE_IDS = 2 ** 26;

/** A whole number for each id, 0 until set. A Map of two million ids takes four times the time and memory. */
export class IdTable {
  /** The system lends memory only for the pages that are written. */
  private readonly dense: Uint8Array | Uint32Array;
  private readonly beyond = new Map<number, number>();

  constructor(Values: Uint8ArrayConstructor | Uint32ArrayConstructor) {
    this.dense = new Values(DENSE_IDS);
  }

  get(id: number): number {
    return (id < DENSE_IDS ? this.dense[id] : this.beyond.get(id)) ?? 0;
  }

  set(id: number, value: number): void {
    if (id < DENSE_IDS) this.dense[id] = value;
    else this.beyond.set(id, value);
  }
}
