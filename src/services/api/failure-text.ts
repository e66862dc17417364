import { reportFault } from '@/services/platform/faults';
import { useNetwork } from '@/services/platform/network';
import { t } from '@/services/language/language';
import { ApiFailure } from '@/services/http/api-failure';

/** What to tell the person about a call that failed. Anything else that was thrown is also reported as a fault. */
export function explainFailure(error: unknown): string {
  if (!(error instanceof ApiFailure)) {
    reportFault(error);
    return t('common.failed');
  }
  if (error.kind === 'unreachable' && !useNetwork().isOnline) return t('api.offline');
  return t(`api.${error.kind}`);
}
