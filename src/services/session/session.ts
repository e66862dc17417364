import { defineStore } from 'pinia';
import { computed, shallowRef } from 'vue';
import type { Profile } from '@/interfaces/api/profile';
import { ACCOUNT_VALUES, savedSessionSchema, type SavedSession, type SessionState } from '@/interfaces/session';
import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/turns';
import { defineValue, removeValues } from '@/services/storage/records';

const NAME = 'session';
const SIGNED_OUT: SavedSession = { state: 'signedOut' };
const DELETED: SavedSession = { state: 'deleted' };
const stored = defineValue({
  name: NAME,
  schema: savedSessionSchema,
  upgrades: [
    (old: { state: string; deletionAsked?: boolean }) => (old.state === 'lost' && old.deletionAsked ? DELETED : old),
  ],
});

export const useSession = defineStore('session', () => {
  const saved = shallowRef<SavedSession>();
  const inTurn = oneAtATime();
  let isSettled = false;
  let hasStorage = false;

  const state = computed<SessionState>(() => saved.value?.state ?? 'loading');
  const active = computed(() => (saved.value?.state === 'signedIn' ? saved.value : null));
  const profile = computed(() => active.value?.profile ?? null);
  const userId = computed(() => profile.value?.userId ?? null);
  const refreshToken = computed(() => active.value?.refreshToken ?? null);
  /** The address whose session the server ended, so that signing in again needs no typing. */
  const lostEmail = computed(() => (saved.value?.state === 'lost' ? saved.value.email : null));
  const expired = computed(() => (saved.value?.state === 'lost' ? saved.value.expired : undefined));

  /** Reads the saved session, once. While the database will not open, the app acts signed out and reads again next time. */
  function load(): Promise<void> {
    return inTurn(async () => {
      if (isSettled) return;
      try {
        saved.value = (await stored.read()) ?? SIGNED_OUT;
        isSettled = hasStorage = true;
      } catch (error) {
        reportFault(error);
        saved.value = SIGNED_OUT;
      }
    });
  }

  function show(session: SavedSession): void {
    isSettled = true;
    saved.value = session;
  }

  // On a full phone the change still holds until the app closes.
  async function keep(session: SavedSession): Promise<void> {
    show(session);
    await stored.write(session).then(() => (hasStorage = true), reportFault);
  }

  function begin(refreshToken: string, profile: Profile): Promise<void> {
    return inTurn(() => keep({ state: 'signedIn', refreshToken, profile }));
  }

  function keepProfile(profile: Profile): Promise<void> {
    return inTurn(async () => {
      if (active.value?.profile.userId === profile.userId) await keep({ ...active.value, profile });
    });
  }

  /** For when the server refuses this refresh token. Of an account that is gone, not even the address stays. */
  function lose(refused: string, isAccountGone = false): Promise<void> {
    return inTurn(async () => {
      if (active.value?.refreshToken === refused) {
        const { email, userId } = active.value.profile;
        await keep(isAccountGone ? DELETED : { state: 'lost', email, expired: { refreshToken: refused, userId } });
      } else if (isAccountGone && expired.value?.refreshToken === refused) await keep(DELETED);
      else return;
      await removeValues(...ACCOUNT_VALUES).catch(reportFault);
    });
  }

  /** Forgets the account and all that was cached for it. Rejects, still signed in, when storage refuses. */
  function end(): Promise<void> {
    return inTurn(async () => {
      if (hasStorage) await removeValues(NAME, ...ACCOUNT_VALUES);
      show(SIGNED_OUT);
    });
  }

  return { state, profile, userId, refreshToken, lostEmail, expired, load, begin, keepProfile, lose, end };
});
