import { requestCheck } from '@/services/court-checks/request-check';
import { t } from '@/services/language/language';
import { useNetwork } from '@/services/platform/network';
import { showToast } from '@/services/screen/toast';

export async function whenOnline(check: () => Promise<void>): Promise<void> {
  if (useNetwork().isOnline) await check();
  else showToast(t('court.offlineCheck'));
}

export const checkOrExplain = (ids?: string[]) => whenOnline(() => requestCheck(ids));
