/** Undefined for what is not JSON. The parser's own error quotes its input, and must go nowhere. */
export function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
