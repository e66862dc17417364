import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, it } from 'vitest';
import { archiveShelf } from '../../server/services/rates/testing/archives';
import { newDataFolder } from '../../server/testing/data-folder';
import { QUICK_START } from '../../server/testing/server-process';
import { startTestServer } from '../../server/testing/test-server';

// The embedded database, whichever one the other tests use.
const { environment, standIns } = await startTestServer({ DATABASE_URL: undefined });
const shelf = archiveShelf();
const archive = await shelf.make();

function importRates(args: string[], DATA_DIR = shelf.newPath()) {
  const command = [...QUICK_START, '--import', 'tsx', 'cli/main.ts', 'import-rates', ...args];
  return new Promise((resolve) =>
    execFile(process.execPath, command, { env: { ...environment, DATA_DIR } }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

it('prints only the counts, reports beside them, and stores nothing', async () => {
  const dataDir = shelf.newPath();
  const { code, stdout, stderr } = await importRates(['--file', archive.path, '--print'], dataDir);
  const [header, ...lines] = stdout.trimEnd().split('\n');
  expect([code, header]).toEqual([0, 'judge,court,country,fiscal_year,decisions,grants']);
  expect(lines.sort()).toEqual(archive.lines);
  expect(stderr).toContain('100%');
  expect(stderr).toMatch(/B_TblProceeding.csv: [\d,]+ rows read; repaired \d+ .*left out \d+ unreadable/);
  expect(existsSync(dataDir)).toBe(false);
});

it('downloads and publishes a release once', async () => {
  await standIns.put('/control/eoir', { file: archive.path });
  const dataDir = await newDataFolder(shelf.newPath());
  expect(await importRates([], dataDir)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('up to 2026-09-01'),
  });
  expect(await importRates([], dataDir)).toMatchObject({ code: 0, stdout: expect.stringContaining('no new release') });
});

it('leaves alone an embedded database that a server holds', async () => {
  const { code, stderr } = await importRates(['--file', archive.path], environment.DATA_DIR);
  expect([code, stderr]).toEqual([1, expect.stringContaining('is in use by process')]);
});

it('says in one line why it cannot read a file', async () => {
  const { code, stdout, stderr } = await importRates(['--file', 'package.json', '--print']);
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^The archive is cut off or is not a ZIP file.*\n$/);
});

it('does not take an empty file name for a wish to download', async () => {
  const { code, stderr } = await importRates(['--file', '', '--print']);
  expect([code, stderr]).toEqual([1, expect.stringContaining('cannot be opened')]);
});
