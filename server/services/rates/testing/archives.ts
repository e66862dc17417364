import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { writeArchive, type ArchivePlan } from '../../../../stand-ins/eoir/write-archive';
import type { RateCount } from '../../../interfaces/rate-import';
import { csvLine } from '../import/describe-import';

/** Makes archives in a folder that goes when the test file ends. */
export function archiveShelf() {
  const folder = mkdtempSync(join(tmpdir(), 'rates-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  const newPath = () => join(folder, randomUUID());
  return {
    newPath,
    async make(plan: Partial<ArchivePlan> = {}) {
      const path = newPath();
      return { path, ...(await writeArchive(path, plan)) };
    },
  };
}

export const linesOf = (counts: RateCount[]) => counts.map(csvLine).sort();

/** An `edit` for one member only. */
export const editing =
  (member: string, change: (text: string) => string | undefined) => (name: string, text: string) =>
    name === member ? change(text) : text;
