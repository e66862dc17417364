/** Text as a search compares it: no accents, no letter case, single spaces. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Drops what people and pasted text put between the characters of a number: spaces, dashes, dots, hidden marks. */
export function withoutSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}\u2212._/]/gu, '');
}

/** One line, with single spaces. */
export const tidy = (typed: string) =>
  typed
    .trim()
    .replace(/\s*\n\s*/g, ', ')
    .replace(/,+/g, ',')
    .replace(/\s+/g, ' ');

/** The ten digits of a US phone number, however it is written. */
export const phoneDigits = (typed: string) =>
  /^1?(\d{10})$/.exec(withoutSeparators(typed).replace(/[()+]/g, ''))?.[1] ?? null;
