/** "(212) 555-0100", or "1-800-898-7180" as agencies print a free line, with marks that keep it on one line. */
export function phoneNumber(digits: string): string {
  const form = digits.startsWith('800') ? '1-$1-$2-$3' : '($1)\u00a0$2-$3';
  return digits.replace(/^(\d{3})(\d{3})(\d{4})$/, form.replaceAll('-', '-\u2060'));
}

export const callLink = (digits: string) => `tel:+1${digits}`;
