import type { NavigationGuard } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { useLanguageChoice } from '@/services/language/language';

/** Sends a first launch to the language picker. */
export const languageGuard: NavigationGuard = (to) => {
  const isPicker = to.name === ROUTES.welcome;
  if (!useLanguageChoice().isChosen) return isPicker || { name: ROUTES.welcome };
  return !isPicker || { name: ROUTES.court };
};
