import { readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../testing/test-server';
import { grantRates, rateImports, rateSchedule, rateVersions } from '../../database/schema/rates';
import { publishedImportId, readCounts } from '../rate-rows';
import { archiveShelf, editing, linesOf } from '../testing/archives';
import { countArchive, PROCEEDINGS } from './count-archive';
import { downloadArchive } from './download-archive';
import { importRates } from './import-rates';
import { publishCounts } from './publish-counts';
import { trustRule } from './trusted-fetch';

const { api, db, jobs, services, standIns, standInsUrl, logLines } = await startTestServer({ RATES_IMPORT_DAYS: '28' });
const { settings } = services;
const shelf = archiveShelf();
const august = await shelf.make({ released: '2026-08-01' });
const september = await shelf.make({ seed: 2, rows: 4400 });
// Large enough that what a dropped connection leaves unread is only a part of what it brought.
const large = await shelf.make({ rows: 40_000, decidedShare: 0.05 });

const serve = (controls) => standIns.put('/control/eoir', controls);
const requests = async () => (await standIns.get('/control/eoir')).body;
const archiveRequests = async () => (await requests()).filter(({ path }) => path.includes('Case%20Data'));

async function publishedLines() {
  const counts = [];
  const id = await publishedImportId(db);
  if (id) for await (const batch of readCounts(db, id)) counts.push(...batch);
  return linesOf(counts);
}

async function run(changes = {}, options = {}) {
  const notes = [];
  const archive = await importRates({ ...settings, ...changes }, db, {
    ...options,
    onNote: (note) => notes.push(note),
  });
  return { archive, notes };
}

beforeEach(async () => {
  for (const table of [grantRates, rateImports, rateVersions, rateSchedule]) await db.delete(table);
  await serve({ file: august.path });
});

describe('finding the archive', () => {
  const PACKAGE_SEARCH = `${standInsUrl}/data-gov/api/3/action/package_search?q=EOIR`;

  it.each([PACKAGE_SEARCH, settings.DATA_GOV_URL])(
    'follows the link that data.gov gives (%#)',
    async (DATA_GOV_URL) => {
      await serve({ file: august.path, link: settings.EOIR_ARCHIVE_URL });
      const { notes } = await run({ DATA_GOV_URL, EOIR_ARCHIVE_URL: `${standInsUrl}/eoir/unused.zip` });
      expect(notes).toEqual([]);
      expect(await publishedLines()).toEqual(august.lines);
      expect(await readdir(join(settings.DATA_DIR, 'rates-download'))).toEqual([]);
    },
  );

  it.each([
    ['the search is retired', { retired: true }, 'data.gov gave no link: it answered 404.'],
    ['its link is dead', {}, 'FOIA-TRAC-Report.zip. It answered 404.'],
  ])("falls back on EOIR's own address when %s", async (_, controls, note) => {
    await serve({ file: august.path, ...controls });
    const { notes } = await run({ DATA_GOV_URL: PACKAGE_SEARCH });
    expect(notes).toEqual([expect.stringContaining(note)]);
    expect(await publishedLines()).toEqual(august.lines);
  });

  // The same stand-in under another name is, to the import, another host.
  const elsewhere = `${standInsUrl.replace('127.0.0.1', 'localhost')}/eoir/elsewhere.zip`;

  it.each([
    ['link', elsewhere],
    ['redirect', `${standInsUrl}/eoir/moved.zip?to=${encodeURIComponent(elsewhere)}`],
  ])('does not follow a %s to another host', async (_, link) => {
    await serve({ file: august.path, link });
    const { notes } = await run();
    expect(notes).toEqual([expect.stringContaining('is not among the hosts in RATES_ALLOWED_HOSTS')]);
    expect((await requests()).map(({ path }) => path)).not.toContain('/eoir/elsewhere.zip');
  });

  it.each([
    ['https://files.agency.example/a.zip', true],
    ['https://agency.example/a.zip', true],
    ['http://agency.example/a.zip', false],
    ['https://notagency.example/a.zip', false],
    ['https://agency.example.other.example/a.zip', false],
    ['https://agency.example@other.example/a.zip', false],
  ])('judges %s by its host alone', (address, trusted) => {
    expect(trustRule(['agency.example'], standInsUrl)(new URL(address))).toBe(trusted);
  });
});

describe('downloading', () => {
  const download = (folder, retryWaitsMs) =>
    downloadArchive(settings.EOIR_ARCHIVE_URL, {
      folder,
      retryWaitsMs,
      isTrusted: trustRule([], standInsUrl),
      isKnown: async () => false,
    });

  it('skips a release that it has, though its ETag turns weak, and takes the next', async () => {
    await run();
    const id = await publishedImportId(db);
    for (let again = 0; again < 2; again++) expect((await run()).archive).toBeUndefined();
    expect(await publishedImportId(db)).toBe(id);

    await serve({ file: september.path });
    await run();
    expect(await publishedLines()).toEqual(september.lines);
    expect(await db.$count(grantRates)).toBe(september.lines.length);
  });

  it('goes on from where a dropped connection left off', async () => {
    await serve({ file: large.path, dropAfter: 400_000 });
    await run();
    expect(await publishedLines()).toEqual(large.lines);
    expect((await archiveRequests()).filter(({ range }) => range).length).toBeGreaterThan(3);
  });

  it.each([
    ['resumes in a later run', { file: large.path }, large, 1],
    ['starts over when the host ignores ranges', { file: large.path, ignoresRanges: true }, large, 1],
    ['starts over when the release has changed', { file: september.path }, september, 0],
  ])('gives up on a host that never gets further, and %s', async (_, controls, expected, ranges) => {
    const folder = shelf.newPath();
    await serve({ file: large.path, dropAfter: 400_000, ignoresRanges: true });
    await expect(download(folder, [0, 0])).rejects.toThrow('The download failed');

    await serve(controls);
    const { path } = await download(folder, []);
    expect((await stat(path)).size).toBe((await stat(expected.path)).size);
    expect(linesOf((await countArchive(path)).counts)).toEqual(expected.lines);
    expect((await archiveRequests()).filter(({ range }) => range)).toHaveLength(ranges);
    expect(await readdir(folder)).toHaveLength(1);
  });
});

describe('publishing', () => {
  async function notAZip() {
    const path = shelf.newPath();
    await writeFile(path, '<html>Down for maintenance</html>');
    return { path };
  }

  it.each([
    ['is not a ZIP file', notAZip],
    ['has no B_TblProceeding.csv', () => shelf.make({ edit: editing(PROCEEDINGS, () => undefined) })],
    ['has shrunk sharply', () => shelf.make({ rows: 3000 })],
    [
      'decisions by named judges',
      () => shelf.make({ edit: editing('tblLookupJudge.csv', (text) => text.split('\n', 2).join('\n')) }),
    ],
    ['is older than the published one', () => shelf.make({ released: '2026-07-01' })],
  ])('keeps the previous rows, and says that the archive %s', async (reason, make) => {
    await run({}, { file: august.path });
    await serve({ file: (await make()).path });
    await expect(run()).rejects.toThrow(reason);
    expect(await publishedLines()).toEqual(august.lines);
  });

  it('publishes a smaller release when forced', async () => {
    const smaller = await shelf.make({ rows: 1000 });
    await run({}, { file: august.path });
    await run({}, { file: smaller.path, force: true });
    expect(await publishedLines()).toEqual(smaller.lines);
  });

  it('shows nothing of an import that stopped halfway, and clears its rows later', async () => {
    await run({}, { file: august.path });
    const stop = new AbortController();
    const counted = await countArchive(september.path);
    await expect(publishCounts(db, counted, { signal: stop.signal, onProgress: () => stop.abort() })).rejects.toThrow();
    expect(await db.$count(grantRates)).toBeGreaterThan(august.lines.length);
    expect(await publishedLines()).toEqual(august.lines);

    await publishCounts(db, counted);
    expect(await db.$count(grantRates)).toBe(september.lines.length);
  });

  it('answers with one whole release or the other all through an import', async () => {
    const nationalDecisions = async () => {
      await jobs.runNow('rate-refresh');
      return (await api.get('/grant-rates?period=all')).body.nation.decisions;
    };
    const first = await run({}, { file: august.path });
    const seen = new Set([await nationalDecisions()]);
    let second;
    const importing = run({}, { file: september.path }).then((result) => (second = result));
    while (!second) seen.add(await nationalDecisions());
    await importing;
    seen.add(await nationalDecisions());
    expect([...seen]).toEqual([first, second].map(({ archive }) => archive.report.decisions));
  });
});

describe('the monthly job', () => {
  const makeDue = () => db.update(rateSchedule).set({ dueAt: sql`now()` });
  const daysUntilDue = async () =>
    Math.round(((await db.select().from(rateSchedule))[0].dueAt - Date.now()) / 86_400_000);

  it('waits at first, then imports, and rests for four weeks', async () => {
    await jobs.runNow('rate-import');
    expect(await requests()).toEqual([]);

    await makeDue();
    await jobs.runNow('rate-import');
    expect(await publishedLines()).toEqual(august.lines);
    expect(await daysUntilDue()).toBe(28);
    expect(logLines.join()).toContain('grant rates imported');

    await serve({ file: september.path });
    await jobs.runNow('rate-import');
    expect(await requests()).toEqual([]);
  });

  it('tries again the next day after a failure', async () => {
    await serve({ file: (await shelf.make({ edit: () => undefined })).path });
    await jobs.runNow('rate-import');
    await makeDue();
    await expect(jobs.runNow('rate-import')).rejects.toThrow('Nothing was imported');
    expect(await daysUntilDue()).toBe(1);
  });
});
