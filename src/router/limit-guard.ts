import type { NavigationGuard } from 'vue-router';
import { NEW_CASE_FORMS, ROUTES } from '@/interfaces/routes';
import { isGoingBack } from './going-back';

/** At the free limit, every way to a form for a new case leads to the paywall, which names the form as `next`. */
export const limitGuard: NavigationGuard = async (to, from) => {
  const kind = NEW_CASE_FORMS[String(to.name)];
  // Going back must not bounce. That form still holds what was typed, and saving checks the limit again.
  if (!kind || isGoingBack(from)) return true;
  const { mayAddCase } = await import('@/services/billing/limits');
  return (await mayAddCase(kind)) || { name: ROUTES.paywall, query: { next: to.fullPath } };
};
