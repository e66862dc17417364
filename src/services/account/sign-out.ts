import { reportUnexpected } from '@/services/api/api-failure';
import { leaveBilling } from '@/services/billing/subscription';
import { forgetPushToken } from '@/services/push/push';
import { endSession, refreshToken } from '@/services/session/session';
import { queueRevocation, sendRevocations } from './revocations';

/** Takes the account off this phone. Court cases are not the account's, and stay. */
export async function forgetAccount(): Promise<void> {
  await endSession();
  forgetPushToken();
  await leaveBilling();
}

/** Works offline: the server is told as soon as it can be reached. */
async function signOut(): Promise<void> {
  if (refreshToken.value) await queueRevocation(refreshToken.value);
  await forgetAccount();
  sendRevocations().catch(reportUnexpected);
}

export const offerToSignOut = signOut;
