import { callWithoutAccount } from '@/services/api/client';
import { reportFault } from '@/services/platform/faults';
import { readStored, removeStored, writeStored } from '@/services/storage/stored-values';

// The refresh tokens of sessions that were signed out here, until the server has heard of it.
const NAME = 'revocations';
const waiting = new Set<string>();
let isRead = false;

async function readWaiting(): Promise<void> {
  if (isRead) return;
  for (const token of (await readStored<string[]>(NAME)) ?? []) waiting.add(token);
  isRead = true;
}

// On a full phone they are still sent while the app stays open.
function saveWaiting(): Promise<void> {
  return (waiting.size > 0 ? writeStored(NAME, [...waiting]) : removeStored(NAME)).catch(reportFault);
}

export async function queueRevocation(refreshToken: string): Promise<void> {
  await readWaiting().catch(reportFault);
  waiting.add(refreshToken);
  await saveWaiting();
}

/** The server drops a session's push token with it. */
export async function sendRevocations(): Promise<void> {
  await readWaiting().catch(reportFault);
  for (const refreshToken of waiting) {
    await callWithoutAccount({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } });
    waiting.delete(refreshToken);
    await saveWaiting();
  }
}
