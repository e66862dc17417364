export const TAB = 0x09;
export const LINE_FEED = 0x0a;
export const CARRIAGE_RETURN = 0x0d;

/**
 * Reports each line's bounds, its tabs and its other control characters. This loop sees every byte of 4 GB, so it
 * takes four at a time, and single bytes only where a control character other than a tab is among them.
 */
export function scanLines(
  bytes: Buffer,
  onLine: (start: number, lineFeed: number, tabs: number, controls: number) => void,
): void {
  const words = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const { length } = bytes;
  let start = 0;
  let tabs = 0;
  let controls = 0;

  for (let at = 0; at < length; at += 4) {
    for (; at + 4 <= length; at += 4) {
      // The masks stay literals: as named constants, bundled, they halve the speed.
      const word = words.getInt32(at, true);
      const lowBits = word & 0x7f7f7f7f;
      // Each has the top bit set in those bytes that are below 0x10, and that are tabs.
      const controlBytes = ~((lowBits + 0x70707070) | word | 0x7f7f7f7f);
      const tabBytes = ~(((lowBits ^ 0x09090909) + 0x7f7f7f7f) | word | 0x7f7f7f7f);
      if (controlBytes !== tabBytes) break;
      tabs += Math.imul(tabBytes >>> 7, 0x01010101) >>> 24;
    }
    for (let single = at; single < at + 4 && single < length; single++) {
      const byte = bytes[single] ?? 0;
      if (byte === TAB) tabs++;
      else if (byte === LINE_FEED) {
        onLine(start, single, tabs, controls);
        start = single + 1;
        tabs = controls = 0;
      } else if (byte < 0x10) controls++;
    }
  }
}
