import { requestCheck } from '@/services/court-checks/request-check';
import { t } from '@/services/language/language';
import { useNetwork } from '@/services/platform/network';
import { showToast } from '@/services/screen/toast';

export async function checkOrExplain(ids?: string[]): Promise<void> {
  if (useNetwork().isOnline) await requestCheck(ids);
  else showToast(t('court.offlineCheck'));
}
