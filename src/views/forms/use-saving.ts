import { reportFault } from '@/services/platform/faults';
import { t } from '@/services/language/language';
import { useAttempt } from './use-attempt';

/** An attempt that writes only to the phone, where the likely cause of a failure is that it is full. */
export const useSaving = () =>
  useAttempt((error) => {
    reportFault(error);
    return t('common.saveFailed');
  });
