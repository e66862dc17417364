const KEPT_IN_CAPITALS = /^([NS][EW]|US|ICE|SPC|DHS|EOIR|CCA|[A-Z]*\d[A-Z\d]*)$/;

/** The court writes in capitals, which are slow to read. Text that a person typed is left as it is. */
export function placeText(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.replace(/[\p{L}\d']+/gu, (word, index: number) => {
    if (/^\d+(ST|ND|RD|TH)$/.test(word)) return word.toLowerCase();
    const isState = word.length === 2 && /^( \d{5}|$)/.test(text.slice(index + 2));
    return isState || KEPT_IN_CAPITALS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** "Example, Pat" as "Pat Example". */
export function judgeName(name: string): string {
  return placeText(name.replace(/^([^,]+), ([^,]+)$/, '$2 $1'));
}

/** "(212) 555-0100", or "1-800-898-7180" as agencies print a free line, with marks that keep it on one line. */
export function phoneNumber(digits: string): string {
  const form = digits.startsWith('800') ? '1-$1-$2-$3' : '($1)\u00a0$2-$3';
  return digits.replace(/^(\d{3})(\d{3})(\d{4})$/, form.replaceAll('-', '-\u2060'));
}

/** Opens the phone's maps app, or the site in a browser. */
export const mapLink = (address: string) =>
  `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(address)}`;

export const callLink = (digits: string) => `tel:+1${digits}`;
