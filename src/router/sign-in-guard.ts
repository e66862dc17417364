import { watch } from 'vue';
import type { NavigationGuard, Router } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { useScreen } from '@/services/screen/screen';
import { showToast } from '@/services/screen/toast';
import { t } from '@/services/language/language';
import { isGoingBack } from './going-back';

declare module 'vue-router' {
  interface RouteMeta {
    /** `needed`: signing in comes first. `shown`: the screen shows an account's data, and explains itself without one. */
    account?: 'needed' | 'shown';
  }
}

// The session's code, with zod, is not needed for the first screen. Importing it anew would cost each tap a frame.
let sessionCode: Promise<typeof import('@/services/session/session')> | undefined;
const sessionStore = async () => (await (sessionCode ??= import('@/services/session/session'))).useSession();

/** Sends a person to sign in first where a screen needs an account, and names that screen as the `next` one. */
export const signInGuard: NavigationGuard = async (to, from) => {
  if (!to.meta.account && to.name !== ROUTES.signIn) return true;
  const session = await sessionStore();
  await session.load();
  if (to.name === ROUTES.signIn) return !session.userId || { name: ROUTES.court };
  // Turning back those who are going back would leave no way out of Sign-in. Each such screen offers it again.
  if (to.meta.account === 'shown' || session.userId || isGoingBack(from)) return true;
  return { name: ROUTES.signIn, query: { next: to.fullPath } };
};

/** A lost session opens Sign-in over a screen that uses the account, and never over a hearing. */
export function followLostSession(router: Router): void {
  watch(
    () => useScreen().isFirstShown,
    async () => {
      const session = await sessionStore();
      watch(
        () => session.state,
        (state, before) => {
          if (state !== 'lost' || before !== 'signedIn') return;
          if (router.currentRoute.value.meta.account) void router.push({ name: ROUTES.signIn });
          else showToast(t('account.lost.toast'));
        },
      );
    },
  );
}
