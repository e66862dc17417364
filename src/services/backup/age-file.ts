import { MOST_BACKUP_MEGABYTES, type BackupProblem } from '@/interfaces/backup';

/** scrypt at 2^17 takes about two seconds and 137 MiB on a slow phone. Each step up doubles both. */
export const WORK_FACTOR = 17;

const FIRST_LINE = 'age-encryption.org/v1\n';
const HEADER_BYTES = 200;

/** What can be told of a file at once, from its size and its header. */
export async function fileProblem(file: Blob): Promise<BackupProblem | undefined> {
  if (file.size > MOST_BACKUP_MEGABYTES * 2 ** 20) return 'tooLarge';
  const header = await file.slice(0, HEADER_BYTES).text();
  if (!header.startsWith(FIRST_LINE) || /^-> (?!scrypt)\S+ /.test(header.slice(FIRST_LINE.length))) return 'notBackup';
  const workFactor = /^-> scrypt \S+ (\d+)\n\S+\n--- \S+\n/.exec(header.slice(FIRST_LINE.length))?.[1];
  if (!workFactor) return 'damaged';
  return Number(workFactor) > WORK_FACTOR ? 'tooSlow' : undefined;
}
