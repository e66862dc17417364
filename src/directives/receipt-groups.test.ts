import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readReceipt } from '@/interfaces/receipt';
import { groupReceipt } from './receipt-groups';

it.each([
  ['', ''],
  ['io', 'IO'],
  ['ioe0', 'IOE 0'],
  [' ioe-091-234-5678 ', 'IOE 091 234 5678'],
  ['IOE09123456789', 'IOE 091 234 56789'],
])('groups %j as %j', (typed, grouped) => {
  expect(groupReceipt(typed)).toBe(grouped);
});

it('never changes how a receipt is read', () => {
  const typed = fc.oneof(fc.string(), fc.stringMatching(/^[a-zA-Z]{3}[ -]?[\d*]([ .-]?\d){8,10}$/));
  fc.assert(fc.property(typed, (text) => void expect(readReceipt(groupReceipt(text))).toEqual(readReceipt(text))));
});
