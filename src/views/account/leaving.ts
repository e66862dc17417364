import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { deleteAccountOnServer, wipePhone } from '@/services/account/deletion';
import { forgetAccount, signOut } from '@/services/account/sign-out';
import { eraseFamily } from '@/services/family/erase';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import { usePlus } from '@/services/plan/plus';
import { ask } from '@/services/screen/questions';
import { showToast } from '@/services/screen/toast';
import { offerToRemoveCalendarEvents } from '@/views/reminders/calendar-removal';

function askAboutCourtCases() {
  const title = t('account.signOut.title');
  const text = t('account.signOut.text');
  const { cases, dates } = useFamily();
  if (cases.length + dates.length === 0) {
    return ask({ title, lines: [text], choices: [{ value: 'keep', label: t('account.signOut.action') }] });
  }
  const lines = [text, t('account.signOut.courtCases')];
  if (usePlus().isActive && cases.length > FREE_CASE_LIMIT) {
    lines.push(t('billing.signOutWarning', { count: FREE_CASE_LIMIT }));
  }
  return ask({
    title,
    lines,
    choices: [
      { value: 'keep', label: t('account.signOut.keep') },
      { value: 'erase', label: t('account.signOut.erase'), kind: 'danger' },
    ],
  });
}

export async function offerToSignOut(): Promise<void> {
  const answer = await askAboutCourtCases();
  if (!answer) return;
  const events = answer === 'erase' ? useFamily().events : [];
  if (answer === 'erase') await eraseFamily();
  await signOut();
  showToast(t('account.signOut.done'));
  await offerToRemoveCalendarEvents(events);
}

async function wipeAndSaySo(): Promise<void> {
  const { events } = useFamily();
  await wipePhone();
  showToast(t('account.deletion.done'));
  await offerToRemoveCalendarEvents(events);
}

/** The phone is wiped only after the server has said that its part is gone. */
export async function deleteAccount(): Promise<void> {
  await deleteAccountOnServer();
  await wipeAndSaySo();
}

/** The server's reply was lost, or the app was closed before the wipe. Hearings are never erased on a guess. */
export async function offerToFinishDeletion(): Promise<void> {
  const answer = await ask({
    title: t('account.deletion.unfinished.title'),
    lines: [t('account.deletion.unfinished.text')],
    choices: [{ value: 'erase', label: t('account.deletion.unfinished.erase'), kind: 'danger' }],
    dismissLabel: t('account.deletion.unfinished.keep'),
  });
  await (answer ? wipeAndSaySo() : forgetAccount());
}
