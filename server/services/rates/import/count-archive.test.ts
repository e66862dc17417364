import { readFile, writeFile } from 'node:fs/promises';
import { inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deflate64 } from '../../../../stand-ins/eoir/deflate64';
import { archiveShelf, editing, linesOf } from '../testing/archives';
import { countApart } from './count-apart';
import { APPLICATIONS, countArchive, PROCEEDINGS } from './count-archive';
import { ImportRefused } from './import-refused';

const shelf = archiveShelf();

describe('counting a generated archive', () => {
  it("equals the generator's own counts, and reports each spoilt row", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), async (seed) => {
        const archive = await shelf.make({ seed, rows: 8000, dirt: 0.3 });
        const { counts, report } = await countArchive(archive.path);
        expect(linesOf(counts)).toEqual(archive.lines);
        expect(report.tables.slice(0, 2)).toEqual(archive.tables);
        const leftOut = Object.values(report.leftOut).reduce((sum, count) => sum + count);
        expect(report.decisions + leftOut).toBe(report.asylumApplications);
      }),
      { numRuns: 6 },
    );
  });

  it('reads Deflate64, which zlib cannot', async () => {
    const text = Buffer.from('one row of a table\r\n'.repeat(50));
    expect(() => expect(inflateRawSync(deflate64(text))).toEqual(text)).toThrow();

    const archive = await shelf.make({ method: 'deflate64' });
    expect(linesOf((await countArchive(archive.path)).counts)).toEqual(archive.lines);
  });

  it('gives the same in a process of its own, with its progress', async () => {
    const archive = await shelf.make({ rows: 20_000 });
    const progress = [];
    const { counts, through, names } = await countApart(archive.path, (step) => progress.push(step));
    expect(linesOf(counts)).toEqual(archive.lines);
    expect(progress.at(-1).done).toBe(progress.at(-1).total);
    expect(through).toBe('2026-09-01');
    expect(names.judges['6AA']).toBe('Samplemébaba, Pat G.');
    expect(names.judges).not.toHaveProperty('CLR');
    expect(names.courts.QAA).toBe('Sampletown Aa, ZZ');
    expect(names.countries).toMatchObject({ NA: 'Netherlands Antilles', Q1: 'Sampleland' });
  });

  const inTables = (change) => (name, text) => (name.endsWith('.csv') ? change(text) : text);
  const eachLine = (change) => inTables((text) => text.replace(/[^\r\n]+/g, change));
  it.each([
    ['LF line ends', inTables((text) => text.replaceAll('\r\n', '\n'))],
    ['mixed line ends', inTables((text) => text.replace(/(7.*)\r\n/g, '$1\n'))],
    ['a byte order mark', inTables((text) => `\xef\xbb\xbf${text}`)],
    ['headers in small letters', inTables((text) => text.replace(/.*/, (header) => header.toLowerCase()))],
    ['no last line end', inTables((text) => text.slice(0, -2))],
    ['empty rows', inTables((text) => `\r\n${text.replaceAll('\r\n', '\r\n\r\n\t\t\t\t\t\r\n')}`)],
    ['columns in reverse', eachLine((line) => line.split('\t').reverse().join('\t'))],
    ['a new column', eachLine((line) => line.replace('\t', '\tNEW\t'))],
    ['quoted fields', eachLine((line) => `"${line.replaceAll('\t', '"\t"')}"`)],
    ['no Count.txt or optional lookups', (name, text) => (/Count|AlienNat|Decisions/.test(name) ? undefined : text)],
  ])('gives the same with %s', async (_, edit) => {
    const archive = await shelf.make({ rows: 600, dirt: 0, edit });
    expect(linesOf((await countArchive(archive.path)).counts)).toEqual(archive.lines);
  });

  it('names a decision code that it does not know, and leaves it out', async () => {
    const { path } = await shelf.make({
      dirt: 0,
      edit: editing(APPLICATIONS, (text) => text.replaceAll('\tF\r', '\tQ\r')),
    });
    const { report } = await countArchive(path);
    expect(report.newDecisionCodes).toEqual(['Q (not described)']);
    expect(report.leftOut.unknownDecisionCode).toBeGreaterThan(0);
  });
});

describe('refusing an archive', () => {
  it.each([
    [PROCEEDINGS, () => undefined, 'The archive has no B_TblProceeding.csv.'],
    ['tblLookupJudge.csv', () => undefined, 'The archive has no tblLookupJudge.csv.'],
    [PROCEEDINGS, (text) => text.replace('COMP_DATE', 'DONE'), 'B_TblProceeding.csv has no column COMP_DATE.'],
    [APPLICATIONS, () => '', 'tbl_Court_Appln.csv is empty.'],
    [APPLICATIONS, (text) => text.replaceAll('\t', '|'), 'is not a tab-separated header'],
    [APPLICATIONS, (text) => text.replaceAll('\n', ''), 'must end in CRLF or LF'],
    [APPLICATIONS, (text) => text.slice(0, text.length / 2), 'tbl_Court_Appln.csv is cut off'],
    [APPLICATIONS, (text) => text.replaceAll('\tVD', '\t\t\t\t\t\tVD'), 'do not fit its header'],
    [APPLICATIONS, (text) => text.replaceAll('ASYL', 'ASYW'), 'holds no asylum decision'],
    [APPLICATIONS, (text) => text.replaceAll('ASYL', 'ASYLUM'), 'with an unreadable APPL_CODE'],
    [APPLICATIONS, (text) => text.replace(/\t(\d+)\t/g, '\t$1.0\t'), 'without a whole number in IDNPROCEEDING'],
    [PROCEEDINGS, (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1'), 'no plausible COMP_DATE'],
  ])('says what is wrong with %s (%#)', async (member, change, reason) => {
    const { path } = await shelf.make({ dirt: 0, edit: editing(member, change) });
    await expect(countArchive(path)).rejects.toThrow(reason);
  });

  it('refuses a file that is missing or cut off, from its own process too', async () => {
    const { path } = await shelf.make();
    await writeFile(path, (await readFile(path)).subarray(0, -2000));
    await expect(countApart(path)).rejects.toThrow('cut off or is not a ZIP file');
    await expect(countArchive(shelf.newPath())).rejects.toThrow('cannot be opened');
  });

  it.each(['deflate', 'deflate64'])('never counts wrongly from a %s archive with a changed byte', async (method) => {
    const archive = await shelf.make({ rows: 200, method });
    const whole = await readFile(archive.path);
    const anywhere = fc.oneof(
      fc.nat(whole.length - 1),
      fc.integer({ min: whole.length - 1500, max: whole.length - 1 }),
    );
    await fc.assert(
      fc.asyncProperty(anywhere, fc.integer({ min: 1, max: 255 }), async (at, flip) => {
        await writeFile(archive.path, whole.with(at, whole[at] ^ flip));
        const outcome = await countArchive(archive.path).catch((error) => error);
        if (!(outcome instanceof ImportRefused)) expect(linesOf(outcome.counts)).toEqual(archive.lines);
      }),
      { numRuns: 60 },
    );
  });
});
