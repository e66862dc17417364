import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readReceipt, RECEIPT_PATTERN } from './receipt';

it.each([
  ['IOE 0912345678', 'IOE0912345678'],
  ['ioe-091-234-5678', 'IOE0912345678'],
  ['\u200eEAC–22–123–45678\n', 'EAC2212345678'],
  ['ＩＯＥ０９１２３４５６７８', 'IOE0912345678'],
  ['abc*123456789', 'ABC*123456789'],
])('reads %j', (typed, receiptNumber) => {
  expect(readReceipt(typed)).toEqual({ receiptNumber });
});

it.each([
  [' - ', 'empty'],
  ['abc123', 'tooShort'],
  ['IOE09123456789', 'tooLong'],
  ['A012345678', 'badPrefix'],
  ['10E0912345678', 'badPrefix'],
  ['IOEO912345678', 'notDigits'],
  ['IOE0*12345678', 'notDigits'],
])('names the problem of %j', (typed, problem) => {
  expect(readReceipt(typed)).toEqual({ problem });
});

it('gives the same receipt whatever the separators and the case', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '\u00a0', '.'), { minLength: 13, maxLength: 13 });
  fc.assert(
    fc.property(fc.stringMatching(RECEIPT_PATTERN), gaps, (receiptNumber, between) => {
      const typed = [...receiptNumber.toLowerCase()].map((character, at) => character + between[at]).join('');
      expect(readReceipt(typed)).toEqual({ receiptNumber });
    }),
  );
});
