import fc from 'fast-check';
import { expect, it } from 'vitest';
import { holdsANumber } from './leaks';

it.each([
  '012345678',
  'a12345678',
  'A# 012 345 678',
  '012–345–678',
  '?n=012%20345%2D678',
  '["0","1","2","3","4","5","6","7","8"]',
  '０１２３４５６７８',
])('finds the number in %s', (text) => expect(holdsANumber(text, '012345678')).toBe(true));

it.each(['IOE0912345678', '1712345678901', '012345679'])('does not find it in %s', (text) => {
  expect(holdsANumber(text, '012345678')).toBe(false);
});

it('finds any number anywhere in Base64', () => {
  fc.assert(
    fc.property(fc.string(), fc.stringMatching(/^\d{9}$/), fc.string(), (before, aNumber, after) =>
      holdsANumber(btoa(before + aNumber + after), aNumber),
    ),
  );
});
