import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Database } from '../../../interfaces/core';
import type { CountedArchive, ImportOptions } from '../../../interfaces/rate-import';
import { settingsSchema } from '../../../interfaces/settings';
import { rateVersions } from '../../database/schema/rates';
import { reasonOf } from '../../errors';
import { countApart } from './count-apart';
import { downloadArchive } from './download-archive';
import { findArchiveLinks } from './find-archive';
import { ImportRefused } from './import-refused';
import { OlderRelease, publishCounts } from './publish-counts';
import { trustRule } from './trusted-fetch';

export const importSettingsSchema = settingsSchema.pick({
  DATA_DIR: true,
  DATABASE_URL: true,
  DATA_GOV_URL: true,
  DATA_GOV_KEY: true,
  EOIR_ARCHIVE_URL: true,
  RATES_ALLOWED_HOSTS: true,
});
type ImportSettings = ReturnType<typeof importSettingsSchema.parse>;

/**
 * Finds, downloads, counts and publishes the newest release. Without a database it only counts.
 * Gives nothing when there is no new release.
 */
export async function importRates(
  settings: ImportSettings,
  db: Database | undefined,
  options: ImportOptions = {},
): Promise<CountedArchive | undefined> {
  const { file, force, onProgress, onNote, signal } = options;

  async function importFile(path: string) {
    const archive = await countApart(path, onProgress, signal);
    if (db) await publishCounts(db, archive, options);
    return archive;
  }

  async function importFrom(url: string) {
    const download = await downloadArchive(url, {
      folder: join(settings.DATA_DIR, 'rates-download'),
      isTrusted: trustRule(settings.RATES_ALLOWED_HOSTS, settings.EOIR_ARCHIVE_URL),
      isKnown: async (version) => !force && Boolean(await db?.$count(rateVersions, eq(rateVersions.version, version))),
      onProgress,
      signal,
    });
    if (!download) return undefined;

    const { path, version } = download;
    const remember = async () => version && (await db?.insert(rateVersions).values({ version }).onConflictDoNothing());
    try {
      const archive = await importFile(path);
      await remember();
      return archive;
    } catch (error) {
      if (error instanceof OlderRelease) await remember();
      throw error;
    } finally {
      // A stopped import will want the file again.
      if (!signal?.aborted) await rm(path, { force: true });
    }
  }

  if (file !== undefined) return importFile(file);

  const links = await findArchiveLinks(settings.DATA_GOV_URL, settings.DATA_GOV_KEY, signal).catch((error: unknown) => {
    onNote?.(`data.gov gave no link: ${reasonOf(error)}.`);
    return [];
  });

  // data.gov's link has been known to be dead, so it may also be stale: go on until one address has something new.
  const refusals: string[] = [];
  let isUpToDate = false;
  for (const url of new Set([...links, settings.EOIR_ARCHIVE_URL])) {
    try {
      const archive = await importFrom(url);
      if (archive) return archive;
      isUpToDate = true;
    } catch (error) {
      if (!(error instanceof ImportRefused) || signal?.aborted) throw error;
      const { origin, pathname } = new URL(url);
      onNote?.(`Passed over ${origin}${pathname}. ${error.message}`);
      refusals.push(error.message);
    }
  }
  if (isUpToDate) return undefined;
  throw new ImportRefused(`Nothing was imported. ${[...new Set(refusals)].join(' ')}`);
}
