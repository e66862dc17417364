import { withoutSeparators } from './typed-text';

export type ANumberProblem = 'empty' | 'notDigits' | 'sevenDigits' | 'tooShort' | 'tooLong';
export type ANumberReading = { aNumber: string } | { problem: ANumberProblem };

/** Reads an A-Number as people write it. The court wants nine digits, so eight get a leading zero. */
export function readANumber(typed: string): ANumberReading {
  const digits = withoutSeparators(typed).replace(/^(?:uscis)?(?:number|no)?[#:]*a?(?:number|no)?[#:]*/i, '');
  if (digits === '') return { problem: 'empty' };
  if (!/^\d+$/.test(digits)) return { problem: 'notDigits' };
  // Old numbers have seven digits, but so has a newer one with a digit left out: the person must say which it is.
  if (digits.length === 7) return { problem: 'sevenDigits' };
  if (digits.length < 8) return { problem: 'tooShort' };
  if (digits.length > 9) return { problem: 'tooLong' };
  return { aNumber: digits.padStart(9, '0') };
}
