import { callWithAccount } from '@/services/api/client';
import { ask } from '@/services/screen/questions';
import { showToast } from '@/services/screen/toast';
import { eraseCourtCases, offerToRemoveCalendarEvents } from '@/services/court-cases/case-editing';
import { courtCases, loadCases } from '@/services/court-cases/cases';
import { t } from '@/services/language/language';
import { noteDeletionAsked } from '@/services/session/session';
import { eraseDatabase, setDatabaseAside } from '@/services/storage/database';
import { refreshProfile } from './profile';
import { forgetAccount } from './sign-out';

async function wipePhone(): Promise<void> {
  const cases = courtCases.value;
  if (cases.length > 0) await eraseCourtCases();
  // A file that will not open cannot be deleted, but it is unreadable once its key has gone.
  await eraseDatabase().catch(() => setDatabaseAside().then(eraseDatabase));
  await loadCases();
  await forgetAccount();
  showToast(t('account.deletion.done'));
  await offerToRemoveCalendarEvents(cases);
}

/** The phone is wiped only after the server has said that its part is gone. */
export async function deleteAccount(): Promise<void> {
  // Shows that the session is alive, so that its end after this point means that the account is gone.
  await refreshProfile();
  await noteDeletionAsked();
  await callWithAccount({ method: 'DELETE', path: '/profile' });
  await wipePhone();
}

/** The server's reply was lost, or the app was closed before the wipe. Hearings are never erased on a guess. */
export async function offerToFinishDeletion(): Promise<void> {
  const answer = await ask({
    title: t('account.deletion.unfinished.title'),
    lines: [t('account.deletion.unfinished.text')],
    choices: [{ value: 'erase', label: t('account.deletion.unfinished.erase'), kind: 'danger' }],
    dismissLabel: t('account.deletion.unfinished.keep'),
  });
  await (answer ? wipePhone() : forgetAccount());
}
