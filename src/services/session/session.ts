import { defineStore } from 'pinia';
import { computed, shallowRef } from 'vue';
import type { Profile } from '@/interfaces/api/profile';
import { ACCOUNT_VALUES, savedSessionSchema, type SavedSession, type SessionState } from '@/interfaces/session';
import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/turns';
import { defineValue, removeValues } from '@/services/storage/records';

const NAME = 'session';
const stored = defineValue({ name: NAME, schema: savedSessionSchema });
const SIGNED_OUT: SavedSession = { state: 'signedOut' };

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
  const isDeletionUnfinished = computed(() => saved.value?.state === 'lost' && !!saved.value.deletionAsked);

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
      // A fresh profile also shows that no deletion went through.
      if (active.value?.profile.userId === profile.userId)
        await keep({ ...active.value, profile, deletionAsked: false });
    });
  }

  /** Noted before the server is asked, in case its reply is lost or the app is closed. */
  function noteDeletionAsked(): Promise<void> {
    return inTurn(async () => {
      if (active.value) await keep({ ...active.value, deletionAsked: true });
    });
  }

  /** For when the server refuses this refresh token. */
  function lose(refused: string): Promise<void> {
    return inTurn(async () => {
      if (active.value?.refreshToken !== refused) return;
      const { profile, deletionAsked } = active.value;
      await keep({ state: 'lost', email: profile.email, deletionAsked });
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

  return {
    state,
    profile,
    userId,
    refreshToken,
    lostEmail,
    isDeletionUnfinished,
    load,
    begin,
    keepProfile,
    noteDeletionAsked,
    lose,
    end,
  };
});
