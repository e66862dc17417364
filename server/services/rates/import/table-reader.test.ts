import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROCEEDING_HEADER } from '../../../../stand-ins/eoir/invented-tables';
import { PROCEEDING_COLUMNS } from './decision-counter';
import { scanLines } from './scan-lines';
import { TableReader } from './table-reader';

function read(text, chunkSize = Infinity) {
  const rows = [];
  const reader = new TableReader('table', PROCEEDING_COLUMNS, (at) => (row) => {
    rows.push(PROCEEDING_COLUMNS.map((column) => row.code(at[column])).join());
  });
  const bytes = Buffer.from(`${PROCEEDING_HEADER.join('\t')}\r\n${text}`, 'latin1');
  for (let at = 0; at < bytes.length; at += chunkSize) reader.write(bytes.subarray(at, at + chunkSize));
  return { report: reader.end(), rows };
}

const SPARSE = { IDNPROCEEDING: '7', IDNCASE: '9', BASE_CITY_CODE: 'QAA', IJ_CODE: 'ZZA', CASE_TYPE: 'RMV', NAT: 'ES' };
const line = (changes = {}) =>
  `${PROCEEDING_HEADER.map((name) => ({ ...SPARSE, COMP_DATE: '2024-09-12', ...changes })[name] ?? '').join('\t')}\r\n`;
const READ = '7,9,QAA,ZZA,2024-09-12,RMV,ES';

describe('reading a table', () => {
  it.each(PROCEEDING_HEADER)('undoes stray tabs in %s', (column) => {
    const value = { ...SPARSE, COMP_DATE: '2024-09-12', LANG: 'SP', SCHEDULED_HEAR_LOC: 'QAA' };
    for (const tabs of ['\t', '\t\t']) {
      const { rows, report } = read(line({ ...value, [column]: (value[column] ?? '') + tabs }));
      // Around the nationality, it and the language can each pass for the other.
      const mayDoubt = ['CASE_TYPE', 'NAT'].includes(column) && report.unreadable === 1;
      expect(rows).toEqual(mayDoubt ? [] : [READ]);
    }
  });

  it('does not take a language for a missing nationality', () => {
    const { rows, report } = read(line({ NAT: '', LANG: 'SP', CORRECTIONAL_FAC: '\t' }));
    expect(rows).toEqual([]);
    expect(report).toMatchObject({ rows: 1, unreadable: 1 });
  });

  it('repairs a row that is both split and shifted', () => {
    expect(read(line({ DEPORTED_1: 'a\r\nb', DEPORTED_2: 'c\td' })).rows).toEqual([READ]);
  });

  it('keeps a row that lacks only its empty end, and does not let a cut row swallow the next', () => {
    const { rows, report } = read(`${line().trimEnd()}\r\n5\t6\t2020-01-01\r\n${line()}`);
    expect(rows).toEqual([READ, READ]);
    expect(report).toMatchObject({ rows: 3, realigned: 1, unreadable: 1 });
  });

  const noise = fc.string({
    unit: fc.constantFrom('\t', '\t\t\t\t\t\t\t\t\t', '\r', '\n', '\r\n', '\0', '"', '1', 'A', '\xff'),
    size: 'medium',
  });

  it('keeps the sound rows around any noise, accounts for each row, and does not mind where chunks end', () => {
    fc.assert(
      fc.property(noise, fc.integer({ min: 1, max: 300 }), (dirt, chunkSize) => {
        const text = `${line()}${dirt}\r\n${line()}`;
        const { rows, report } = read(text);
        expect([rows[0], rows.at(-1)]).toEqual([READ, READ]);
        expect(rows.length + report.unreadable).toBe(report.rows);
        expect(read(text, chunkSize)).toEqual({ rows, report });
      }),
    );
  });

  it('refuses a line without end before it fills the memory', () => {
    expect(() => read('x'.repeat(200_000), 4096)).toThrow('has a line of over 65536 bytes');
  });
});

it('scans four bytes at a time as it would one at a time', () => {
  const byte = fc.oneof(fc.constantFrom(0, 9, 9, 10, 13, 15, 16, 0x89, 0x8a, 0x80), fc.nat(255));
  fc.assert(
    fc.property(fc.array(byte, { size: 'medium' }), (bytes) => {
      const scanned = [];
      scanLines(Buffer.from(bytes), (start, end, tabs, controls) => scanned.push([end - start, tabs, controls]));
      const lines = String.fromCharCode(...bytes)
        .split('\n')
        .slice(0, -1);
      const count = (text, test) => [...text].filter(test).length;
      expect(scanned).toEqual(
        lines.map((text) => [
          text.length,
          count(text, (c) => c === '\t'),
          count(text, (c) => c < '\x10' && c !== '\t'),
        ]),
      );
    }),
  );
});
