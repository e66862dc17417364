import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readArticleFile } from './article-file';

const FILE = `---
kind: guide
topic: La corte
title: 2026
summary: Cómo apelar.
keywords: apelar,perdí  mi caso ,
asOf: 2026-03-08
sources:
  - 8 CFR 1003.38
---

## Plazo

Siga su orden.

---

Fin.
`;
const read = (content, name = 'appeals.es.md') => readArticleFile(name, Buffer.from(content));

describe('reading an article file', () => {
  it.each([
    ['as written', FILE],
    ['with a byte-order mark', `\ufeff${FILE}`],
    ['with Windows line ends', FILE.replaceAll('\n', '\r\n')],
    ['with old Mac line ends', FILE.replaceAll('\n', '\r')],
    ['with spaces ending its lines', FILE.replaceAll('\n', '  \n')],
    ['with empty lines first', `\n\n${FILE}`],
    ['with no-break spaces', FILE.replace('## Plazo', '##\u00a0Plazo')],
    ['with separate accents', FILE.normalize('NFD')],
    ['with a capital kind', FILE.replace('guide', 'Guide')],
  ])('gives the same article %s', (_, content) => {
    expect(read(content)).toEqual({
      slug: 'appeals',
      language: 'es',
      kind: 'guide',
      topic: 'La corte',
      position: 1000,
      title: '2026',
      summary: 'Cómo apelar.',
      keywords: 'apelar, perdí mi caso',
      asOf: '2026-03-08',
      sources: ['8 CFR 1003.38'],
      bodyMarkdown: '## Plazo\n\nSiga su orden.\n\n---\n\nFin.',
    });
  });

  it.each([
    ['save it as UTF-8', Buffer.from(FILE, 'latin1')],
    ['save it as UTF-8', Buffer.from(FILE, 'utf16le')],
    ['between two lines', ''],
    ['asOf - Write the day as year-month-day', FILE.replace('2026-03-08', '03/08/2026')],
    ['asOf - Write the day as year-month-day', FILE.replace('2026-03-08', '2026-02-30')],
    ['kind - Choose one of', FILE.replace('guide', 'essay')],
    ['Unrecognized key: "postion"', FILE.replace('kind:', 'postion: 3\nkind:')],
    ['Map keys must be unique', FILE.replace('kind:', 'title: Otro\nkind:')],
    ['sources - List the sources', FILE.replace(/sources:\n.*\n/, '')],
    ['at most 12 deep', `${FILE}${'>'.repeat(5000)} a`],
    ['at most 12 deep', `${FILE}${'- '.repeat(5000)} a`],
    ['at most 8 columns', `${FILE}\n${'|a'.repeat(2000)}\n${'|-'.repeat(2000)}\n${'a\n'.repeat(5000)}`],
    ['formatting marks', `${FILE}${'*a '.repeat(5000)}`],
    ['at most 20,000 characters', FILE + 'a'.repeat(20_000)],
    ['fields under 14000', FILE.replace('kind:', `${']'.repeat(90_000)}\nkind:`)],
    ['under 100000 bytes', FILE + 'a'.repeat(100_000)],
  ])('says "%s" of a faulty file', (reason, content) => {
    expect(() => read(content)).toThrow(reason);
  });

  it.each(['Regla #2', '#2 de la lista', 'Regla # 2 y #3'])(
    'keeps the title %s whole, and a source like it',
    (words) => {
      const file = FILE.replace('title: 2026', `title: ${words}`)
        .replace('8 CFR 1003.38', `${words}\n  # Not a source.\n  - 'Otra #1' # A comment.`)
        .replace('kind: guide', 'kind: guide # or news');
      expect(read(file)).toMatchObject({ kind: 'guide', title: words, sources: [words, 'Otra #1'] });
    },
  );

  it('wants the language in the name', () => {
    expect(() => read(FILE, 'appeals.md')).toThrow('name it like');
    expect(() => read(FILE, 'appeals.fr.md')).toThrow('Choose one of: es, en');
  });

  it('either reads a damaged file or names it', () => {
    fc.assert(
      fc.property(fc.nat(FILE.length), fc.string(), (at, noise) => {
        try {
          read(FILE.slice(0, at) + noise + FILE.slice(at));
        } catch (error) {
          expect(error.message).toMatch(/^Article file appeals\.es\.md: ./);
        }
      }),
    );
  });
});
