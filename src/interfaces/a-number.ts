import { withoutSeparators } from './typed-text';

export type ANumberProblem = 'empty' | 'notDigits' | 'tooShort' | 'tooLong';
export type ANumberReading = { aNumber: string } | { problem: ANumberProblem };

/** Reads an A-Number as people write it. The court wants nine digits, so eight get a leading zero. */
export function readANumber(typed: string): ANumberReading {
  const digits = withoutSeparators(typed).replace(/^a?(?:number|no)?[#:]*/i, '');
  if (digits === '') return { problem: 'empty' };
  if (!/^\d+$/.test(digits)) return { problem: 'notDigits' };
  if (digits.length < 8) return { problem: 'tooShort' };
  if (digits.length > 9) return { problem: 'tooLong' };
  return { aNumber: digits.padStart(9, '0') };
}
