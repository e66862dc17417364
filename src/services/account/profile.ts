import { profileSchema, type ProfileChange } from '@/interfaces/api/profile';
import { callWithAccount } from '@/services/api/client';
import { oneAtATime } from '@/services/app/one-at-a-time';
import { keepProfile } from '@/services/session/session';

// In turn, so that a slow read cannot undo a change on screen.
const inTurn = oneAtATime();

export function refreshProfile(): Promise<void> {
  return inTurn(async () => keepProfile(await callWithAccount({ path: '/profile', reply: profileSchema })));
}

export function changeProfile(body: ProfileChange): Promise<void> {
  return inTurn(async () =>
    keepProfile(await callWithAccount({ method: 'PATCH', path: '/profile', body, reply: profileSchema })),
  );
}
