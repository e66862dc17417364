import type { NavigationGuard } from 'vue-router';
import type { CaseKind } from '@/interfaces/plan';
import { NEW_CASE_FORMS, ROUTES } from '@/interfaces/routes';
import { useFamily } from '@/services/family/family';
import { usePlus } from '@/services/plan/plus';
import { isGoingBack } from './going-back';

const hasRoomFor = async (kind: CaseKind) =>
  kind === 'court'
    ? usePlus().hasRoomAfter(useFamily().cases)
    : (await import('@/services/uscis/cases')).useUscisCases().hasRoom();

/** At the free limit, every way to a form for a new case leads to the paywall, which names the form as `next`. */
export const limitGuard: NavigationGuard = async (to, from) => {
  const kind = NEW_CASE_FORMS[String(to.name)];
  // Going back must not bounce. That form still holds what was typed, and saving checks the limit again.
  if (!kind || isGoingBack(from)) return true;
  return (await hasRoomFor(kind)) || { name: ROUTES.paywall, query: { next: to.fullPath } };
};
