/** Typed or pasted text without what nobody can see: control characters, odd spaces, and spaces that end a line. */
export function cleanText(text: string): string {
  return text
    .replace(/[^\P{Cc}\r\n\t]|\p{Cs}|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu, '')
    .replace(/\p{Zs}/gu, ' ')
    .normalize('NFC')
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
}
