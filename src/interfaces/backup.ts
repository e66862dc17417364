import * as v from 'valibot';
import type { FamilyData } from './family';
import { instantSchema } from './time';

export const BACKUP_FORMAT = 'immigration-case-tracker-backup';
export const BACKUP_VERSION = 1;
/** 200 cases, with 4,000 changes and 2,000 dates, take 4.5. */
export const MOST_BACKUP_MEGABYTES = 50;

/** What every version of the format begins with. */
export const backupHeadSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

export const backupSchema = v.object({
  ...backupHeadSchema.entries,
  madeAt: instantSchema,
  records: v.array(v.object({ kind: v.string(), id: v.string(), version: v.number(), value: v.unknown() })),
});

/** Calendar events belong to one device, and stay on it. */
export type BackupData = Omit<FamilyData, 'events'>;

export interface Backup extends BackupData {
  madeAt: string;
}

export type BackupProblem = 'notBackup' | 'tooLarge' | 'tooSlow' | 'damaged' | 'wrongPassphrase' | 'newerFormat';

/** Work for the thread that runs `age`. */
export type AgeJob = { passphrase: string } & ({ text: string } | { file: Uint8Array });
export type AgeResult = { file: Uint8Array<ArrayBuffer> } | { text: string } | { problem: BackupProblem };
