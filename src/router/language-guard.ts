import type { NavigationGuard } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { hasChosenLanguage, loadAllMessages } from '@/services/language/language';

/** Sends a first launch to the language picker, and has a screen's words ready before it shows. */
export const languageGuard: NavigationGuard = async (to) => {
  const isPicker = to.name === ROUTES.welcome;
  if (!hasChosenLanguage.value) return isPicker || { name: ROUTES.welcome };
  if (isPicker) return { name: ROUTES.court };
  if (to.name !== ROUTES.court) await loadAllMessages();
  return true;
};
