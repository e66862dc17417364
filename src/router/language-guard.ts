import type { NavigationGuard } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { language, loadMessages, useLanguageChoice } from '@/services/language/language';

/** Sends a first launch to the language picker. Only the court list opens before all the messages have loaded. */
export const languageGuard: NavigationGuard = async (to) => {
  if (to.name !== ROUTES.court) await loadMessages(language.value);
  const isPicker = to.name === ROUTES.welcome;
  if (!useLanguageChoice().isChosen) return isPicker || { name: ROUTES.welcome };
  return !isPicker || { name: ROUTES.court };
};
