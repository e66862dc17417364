import fc from 'fast-check';

// Generators of malformed, oversized and deeply nested input. fast-check's seed makes each run the same.

export const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '\u0000', 'a\u0000b', '\ud800', "'; drop table profiles; --", '1e999', '-1', '9'.repeat(30)),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '0000-00-00', '%', '../', '<b>'),
);

/** A short piece, repeated to about `length` characters. */
export const flood = (pieces: string[], length: number) =>
  fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 3 })
    .map((chosen) => chosen.join('').repeat(length / chosen.join('').length));

/** Brackets of one kind, nested to about `length` characters. */
export const nesting = (pairs: string[][], length: number) =>
  fc.constantFrom(...pairs).map(([open, close]) => {
    const depth = length / (open.length + close.length);
    return `${open.repeat(depth)}1${close.repeat(depth)}`;
  });

/** The text cut off, or with something put into it. */
export const damaged = (text: string, insertion = oddText) =>
  fc
    .tuple(fc.nat(text.length), fc.option(insertion))
    .map(([at, piece]) => text.slice(0, at) + (piece === null ? '' : piece + text.slice(at)));

const JSON_BRACKETS = [
  ['[', ']'],
  ['{"a":', '}'],
];

/** The JSON text of one bad value, of up to about `length` characters. */
const badValue = (length: number) =>
  fc.oneof(
    fc.json(),
    oddText.map((text) => JSON.stringify(text)),
    fc.constantFrom('1e999', '9007199254740991', '-1', '0.5', 'null'),
    nesting(JSON_BRACKETS, length),
    flood(['{},', '[],', '0,'], length).map((items) => `[${items}{}]`),
    flood(['x', ' ', '1', '1 ', 'a@', '.', '<b>', '<a ', '&'], length).map((text) => `"${text}"`),
  );

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? [[], ...Object.entries(value).flatMap(([key, inner]) => pathsIn(inner).map((path) => [key, ...path]))]
    : [[]];

function withHole(value, [key, ...rest]) {
  if (key === undefined) return '<hole>';
  return Object.assign(structuredClone(value), { [key]: withHole(value[key], rest) });
}

/** The JSON text of a good value, damaged or with one part replaced by a bad value of about one of the `lengths`. */
export function spoiltJson(good: unknown, ...lengths: number[]) {
  const replaced = fc
    .tuple(fc.constantFrom(...pathsIn(good)), fc.oneof(...lengths.map(badValue)))
    .map(([path, bad]) => JSON.stringify(withHole(good, path)).replace('"<hole>"', () => bad));
  return fc.oneof({ arbitrary: replaced, weight: 5 }, damaged(JSON.stringify(good)));
}
