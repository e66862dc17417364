import { callWithAccount } from '@/services/api/client';
import { eraseFamily } from '@/services/family/erase';
import { useFamily } from '@/services/family/family';
import { useSession } from '@/services/session/session';
import { useRecords } from '@/services/storage/records';
import { useProfileSync } from './profile';
import { forgetAccount } from './sign-out';

export async function deleteAccountOnServer(): Promise<void> {
  // Shows that the session is alive, so that its end after this point means that the account is gone.
  await useProfileSync().refresh();
  await useSession().noteDeletionAsked();
  await callWithAccount({ method: 'DELETE', path: '/profile' });
}

export async function wipePhone(): Promise<void> {
  const family = useFamily();
  const records = useRecords();
  if (family.storage === 'ready') await eraseFamily();
  // A file that will not open cannot be deleted, but it is unreadable once its key has gone.
  await records.erase().catch(() => records.setAside().then(records.erase));
  await family.load();
  await forgetAccount();
}
