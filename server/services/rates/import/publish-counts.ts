import { eq } from 'drizzle-orm';
import type { Database } from '../../../interfaces/core';
import type { CountedArchive, ImportOptions, ImportReport } from '../../../interfaces/rate-import';
import { NOW, onlyRow } from '../../database/columns';
import { rateImports } from '../../database/schema/rates';
import { publishedImport, removeEarlierImports, writeCounts } from '../rate-rows';
import { ImportRefused } from './import-refused';

/** A release holds all earlier years, so it should only grow. In 2020 EOIR's lost records on a large scale. */
const LEAST_SHARE_OF_PREVIOUS = 0.9;
const KEPT = 'The previous figures stay. To publish it anyway, run import-rates --force.';

const sizesOf = ({ decisions, withoutListedJudge }: ImportReport) =>
  new Map([
    ['decisions', decisions],
    ['decisions by named judges', decisions - withoutListedJudge],
  ]);

export class OlderRelease extends ImportRefused {}

async function checkAgainstPublished(db: Database, { through, report }: CountedArchive): Promise<void> {
  const previous = await publishedImport(db);
  if (!previous) return;
  if (through < previous.through) {
    throw new OlderRelease(
      `This release of ${through} is older than the published one of ${previous.through}. ${KEPT}`,
    );
  }
  for (const [what, size] of sizesOf(report)) {
    const before = sizesOf(previous.report).get(what) ?? 0;
    if (size < before * LEAST_SHARE_OF_PREVIOUS) {
      throw new ImportRefused(`This release has shrunk sharply, from ${before} to ${size} ${what}. ${KEPT}`);
    }
  }
}

/** Writes the rows beside the published ones, where nobody reads them, and then switches over in one statement. */
export async function publishCounts(db: Database, archive: CountedArchive, options: ImportOptions = {}): Promise<void> {
  if (!options.force) await checkAgainstPublished(db, archive);

  const { through, names, report, counts } = archive;
  const years = new Set(counts.map(({ fiscalYear }) => fiscalYear));
  const { id } = onlyRow(
    await db
      .insert(rateImports)
      .values({ through, names, report, firstYear: Math.min(...years), lastYear: Math.max(...years) })
      .returning({ id: rateImports.id }),
  );
  await writeCounts(db, id, counts, (done) => {
    options.signal?.throwIfAborted();
    options.onProgress?.({ step: 'publish', done, total: counts.length });
  });
  await db.update(rateImports).set({ publishedAt: NOW }).where(eq(rateImports.id, id));
  await removeEarlierImports(db, id);
}
