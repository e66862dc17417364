import { useSubscription } from '@/services/billing/subscription';
import { reportUnexpected } from '@/services/http/api-failure';
import { usePush } from '@/services/push/push';
import { useSession } from '@/services/session/session';
import { useRevocations } from './revocations';

/** Takes the account off this phone. Court cases and dates are not the account's, and stay. */
export async function forgetAccount(): Promise<void> {
  await useSession().end();
  usePush().forgetToken();
  await useSubscription().leave();
}

/** Works offline: the server is told as soon as it can be reached. */
export async function signOut(): Promise<void> {
  const revocations = useRevocations();
  const { refreshToken } = useSession();
  if (refreshToken) await revocations.queue(refreshToken);
  await forgetAccount();
  revocations.send().catch(reportUnexpected);
}
