import { withoutSeparators } from './typed-text';

const RECEIPT_LENGTH = 13;
export const RECEIPT_PATTERN = /^[A-Z]{3}[\d*]\d{9}$/;

export type ReceiptProblem = 'empty' | 'badPrefix' | 'notDigits' | 'tooShort' | 'tooLong';
export type ReceiptReading = { receiptNumber: string } | { problem: ReceiptProblem };

/** Reads a receipt number as printed or pasted: three letters, then ten digits, or `*` and nine. */
export function readReceipt(typed: string): ReceiptReading {
  const receiptNumber = withoutSeparators(typed).toUpperCase();
  if (receiptNumber === '') return { problem: 'empty' };
  if (!/^[A-Z]{3}/.test(receiptNumber)) return { problem: 'badPrefix' };
  if (!/^\*?\d*$/.test(receiptNumber.slice(3))) return { problem: 'notDigits' };
  if (receiptNumber.length < RECEIPT_LENGTH) return { problem: 'tooShort' };
  if (receiptNumber.length > RECEIPT_LENGTH) return { problem: 'tooLong' };
  return { receiptNumber };
}
