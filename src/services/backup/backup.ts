import type { Backup, BackupProblem } from '@/interfaces/backup';
import type { ShareResult } from '@/interfaces/sharing';
import { dayIn } from '@/pipes/dates';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { useShareSheet } from '@/services/sharing/share-sheet';
import { useEncryption } from '@/services/storage/encryption';
import { useAge } from './age';
import { fileProblem } from './age-file';
import { readBackup, writeBackup } from './backup-text';
import { chosenData } from './choose-data';
import { useLastCopy } from './last-copy';
import { mergeBackup } from './merge-backup';
import { agePassphrase } from './passphrase';

export async function saveCopy(chosen: string[], passphrase: string): Promise<ShareResult> {
  const clock = useClock();
  const data = chosenData(useFamily(), chosen);
  const madeAt = new Date(clock.tick()).toISOString();
  const made = await useAge().run({ text: writeBackup({ ...data, madeAt }), passphrase: agePassphrase(passphrase) });
  if (!('file' in made)) throw new Error('No file was made.');
  const name = `${t('backup.fileName')}-${dayIn(clock.zone, clock.now)}.age`;
  const result = await useShareSheet().shareFile({ name, type: 'application/octet-stream', bytes: made.file });
  if (result !== 'cancelled') await useLastCopy().noteCopy(madeAt, data);
  return result;
}

/** This changes nothing. */
export async function openCopy(file: Blob, passphrase: string): Promise<Backup | BackupProblem> {
  const problem = await fileProblem(file);
  if (problem) return problem;
  const bytes = new Uint8Array(await file.arrayBuffer());
  const opened = await useAge().run({ file: bytes, passphrase: agePassphrase(passphrase) });
  if ('problem' in opened) return opened.problem;
  return 'text' in opened ? readBackup(opened.text) : 'damaged';
}

/** One transaction, which the reminders follow. False when the database is not encrypted, and takes no A-Number. */
export async function restoreCopy(copy: Backup): Promise<boolean> {
  if (!(await useEncryption().check())) return false;
  await useFamily().change((own) => mergeBackup(own, copy, useClock().tick()).data);
  return true;
}
