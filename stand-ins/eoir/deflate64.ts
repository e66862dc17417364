const WINDOW = 65_536;
const MIN_MATCH = 11;
const MAX_MATCH = 65_538;

/**
 * A plain Deflate64 encoder, since Node has none: one block of fixed Huffman codes. Every match uses the format's
 * 16-bit length code and may reach back 64 kB, so a decoder that knows only Deflate cannot read the result.
 */
export function deflate64(input: Buffer): Buffer {
  const output = Buffer.alloc(input.length * 2 + 8);
  let written = 0;
  const bits = (value: number, count: number) => {
    for (let bit = 0; bit < count; bit++, written++) {
      output[written >> 3] = (output[written >> 3] ?? 0) | (((value >> bit) & 1) << (written & 7));
    }
  };
  // Huffman codes go most significant bit first, unlike everything else.
  const code = (value: number, count: number) => {
    for (let bit = count - 1; bit >= 0; bit--) bits(value >> bit, 1);
  };
  const match = (length: number, distance: number) => {
    code(0b1100_0101, 8);
    bits(length - 3, 16);
    const extra = Math.max(0, 30 - Math.clz32(distance - 1));
    code(extra * 2 + ((distance - 1) >> extra), 5);
    bits(distance - 1, extra);
  };

  bits(0b011, 3);
  const lastSeen = new Map<string, number>();
  for (let at = 0; at < input.length;) {
    const key = input.toString('latin1', at, at + MIN_MATCH);
    const earlier = lastSeen.get(key);
    lastSeen.set(key, at);
    if (earlier === undefined || at - earlier > WINDOW) {
      const byte = input.readUInt8(at++);
      if (byte < 144) code(0x30 + byte, 8);
      else code(0x100 + byte, 9);
      continue;
    }
    let length = MIN_MATCH;
    while (length < MAX_MATCH && at + length < input.length && input[earlier + length] === input[at + length]) length++;
    match(length, at - earlier);
    at += length;
  }
  code(0, 7);
  return output.subarray(0, Math.ceil(written / 8));
}
