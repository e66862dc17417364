import { reportFault } from '@/services/platform/faults';
import { withinSeconds } from '@/services/platform/turns';
import { usePush } from '@/services/push/push';
import { useNotifier } from '@/services/reminders/notifier';
import { useSession } from '@/services/session/session';
import { useShareSheet } from '@/services/sharing/share-sheet';
import { clearPreferences } from '@/services/storage/database-file';
import { wipePhone } from './deletion';
import { useRevocations } from './revocations';

const PATIENCE_SECONDS = 3;

/** Needs no account and no network. Offline, all that stays is the token with which the session will be revoked. */
export async function erasePhone(): Promise<void> {
  const revocations = useRevocations();
  const session = useSession();
  await session.load();
  const tokens = [session.refreshToken ?? session.expired?.refreshToken ?? []].flat();
  await wipePhone();
  await revocations.queue(...tokens);

  const onPhone = [clearPreferences(), useNotifier().clearAll(), useShareSheet().removeTemporaryFiles()];
  const overNetwork = [revocations.send(), usePush().forgetToken()];
  await Promise.all([
    ...onPhone.map((step) => withinSeconds(PATIENCE_SECONDS, step).catch(reportFault)),
    withinSeconds(PATIENCE_SECONDS, Promise.allSettled(overNetwork)).catch(() => undefined),
  ]);
}
