import { watch } from 'vue';
import type { NavigationGuard, Router } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { isFirstScreenShown } from '@/services/screen/navigation-state';
import { showToast } from '@/services/screen/toast';
import { t } from '@/services/language/language';
import { isGoingBack } from './going-back';

declare module 'vue-router' {
  interface RouteMeta {
    /** `needed`: signing in comes first. `shown`: the screen shows an account's data, and explains itself without one. */
    account?: 'needed' | 'shown';
  }
}

const sessionService = () => import('@/services/session/session');

/** Sends a person to sign in first where a screen needs an account, and names that screen as the `next` one. */
export const signInGuard: NavigationGuard = async (to, from) => {
  if (!to.meta.account && to.name !== ROUTES.signIn) return true;
  const { loadSession, userId } = await sessionService();
  await loadSession();
  if (to.name === ROUTES.signIn) return !userId.value || { name: ROUTES.court };
  // Turning back those who are going back would leave no way out of Sign-in. Each such screen offers it again.
  if (to.meta.account === 'shown' || userId.value || isGoingBack(from)) return true;
  return { name: ROUTES.signIn, query: { next: to.fullPath } };
};

/** A lost session opens Sign-in over a screen that uses the account, and never over a hearing. */
export function followLostSession(router: Router): void {
  watch(isFirstScreenShown, async () => {
    const { isDeletionUnfinished, sessionState } = await sessionService();
    watch(sessionState, (state, before) => {
      if (state !== 'lost' || before !== 'signedIn' || isDeletionUnfinished.value) return;
      if (router.currentRoute.value.meta.account) void router.push({ name: ROUTES.signIn });
      else showToast(t('account.lost.toast'));
    });
  });
}
