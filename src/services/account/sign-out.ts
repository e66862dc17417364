import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { reportUnexpected } from '@/services/http/api-failure';
import { ask } from '@/services/screen/questions';
import { showToast } from '@/services/screen/toast';
import { hasPlus } from '@/services/billing/plus';
import { leaveBilling } from '@/services/billing/subscription';
import { eraseCourtCases, offerToRemoveCalendarEvents } from '@/services/court-cases/case-editing';
import { courtCases } from '@/services/court-cases/cases';
import { t } from '@/services/language/language';
import { forgetPushToken } from '@/services/push/push';
import { endSession, refreshToken } from '@/services/session/session';
import { queueRevocation, sendRevocations } from './revocations';

/** Takes the account off this phone. Court cases are not the account's, and stay. */
export async function forgetAccount(): Promise<void> {
  await endSession();
  forgetPushToken();
  await leaveBilling();
}

function askAboutCourtCases() {
  const title = t('account.signOut.title');
  const text = t('account.signOut.text');
  if (courtCases.value.length === 0) {
    return ask({ title, lines: [text], choices: [{ value: 'keep', label: t('account.signOut.action') }] });
  }
  const lines = [text, t('account.signOut.courtCases')];
  if (hasPlus.value && courtCases.value.length > FREE_CASE_LIMIT) {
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

/** Works offline: the server is told as soon as it can be reached. */
export async function offerToSignOut(): Promise<void> {
  const answer = await askAboutCourtCases();
  if (!answer) return;
  const erased = answer === 'erase' ? courtCases.value : [];
  if (erased.length > 0) await eraseCourtCases();
  if (refreshToken.value) await queueRevocation(refreshToken.value);
  await forgetAccount();
  sendRevocations().catch(reportUnexpected);
  showToast(t('account.signOut.done'));
  await offerToRemoveCalendarEvents(erased);
}
