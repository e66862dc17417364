import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scrubError, scrubText } from './scrub';

const digits = (length) => fc.array(fc.nat(9), { minLength: length, maxLength: length });
const separator = fc.constantFrom('', ' ', '-', '.', '\u2013', '\u200b', '\n', '%20', '/', ' x ');
// The zero of ASCII, full-width, Arabic and mathematical digits.
const zero = fc.constantFrom(0x30, 0xff10, 0x660, 0x1d7ce);
const spelled = (prefixes, length) =>
  fc
    .tuple(fc.constantFrom(...prefixes), digits(length), separator, zero)
    .map(([prefix, number, gap, base]) => prefix + number.map((digit) => String.fromCodePoint(base + digit)).join(gap));
const privateNumber = fc.oneof(
  spelled(['', 'A', 'A# ', 'a-', 'alienNumber='], 9),
  spelled(['', 'A'], 8),
  spelled(['IOE', 'ioe-', 'EAC '], 10),
  spelled(['ABC*'], 9),
);

describe('a crash report', () => {
  it('holds no digit of an A-Number or a receipt, in any spelling or place', () => {
    fc.assert(
      fc.property(fc.string(), privateNumber, fc.string(), (before, number, after) => {
        const text = before + number + after;
        const error = Object.assign(new Error(text), { name: text, cause: text, detail: text });
        error.stack = `${text}\n at get (https://court.example/${text}:1:2)`;
        for (const thrown of [text, error, { text }, [text]]) {
          expect(JSON.stringify(scrubError(thrown))).not.toMatch(/\p{N}/u);
        }
      }),
    );
  });

  it.each([
    ['No mail for rosa@example.org today', 'No mail for [address] today'],
    [`Bearer ${'aB_-'.repeat(12)} refused`, 'Bearer [token] refused'],
    ['Unexpected token, "{"label":"Rosa Díaz"" is not valid JSON', 'Unexpected token, "…" is not valid JSON'],
    ['Cut short: "Rosa Dí', 'Cut short: "…"'],
    ["Cannot read properties of undefined (reading 'day')", "Cannot read properties of undefined (reading 'day')"],
  ])('turns %j into %j', (text, scrubbed) => {
    expect(scrubText(text)).toBe(scrubbed);
  });

  it.each([
    ['Android', 'TypeError: broken\n    at Xe (https://localhost/assets/cases-B1x_9.js:2:3401)\n    at <anonymous>'],
    ['iOS', 'Xe@capacitor://localhost/assets/cases-B1x_9.js:2:3401\n[native code]'],
  ])("keeps the places in the app's scripts on %s", (_, stack) => {
    expect(scrubError(Object.assign(new TypeError('broken'), { stack }))).toEqual({
      message: 'TypeError: broken',
      stacktrace: [{ fileName: 'cases-B1x_9.js', lineNumber: 2, functionName: 'column 3401' }],
    });
  });

  it('takes no place from the message', () => {
    expect(scrubError(new Error('at /assets/012345678.js:1:1')).stacktrace).toEqual([]);
  });
});
