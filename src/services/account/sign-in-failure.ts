import { ApiFailure, failedWith } from '@/services/http/api-failure';
import { explainFailure } from '@/services/api/failure-text';
import { t } from '@/services/language/language';

export function explainSignInFailure(error: unknown): string {
  if (failedWith(error, 'mail_unavailable')) return t('account.signIn.mailUnavailable');
  const seconds = error instanceof ApiFailure && error.body?.retryAfterSeconds;
  if (!seconds) return explainFailure(error);
  return t('account.signIn.waitMinutes', { count: Math.ceil(seconds / 60) });
}
