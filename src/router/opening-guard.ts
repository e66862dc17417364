import { START_LOCATION, type NavigationGuard } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { hasSeveralDates } from '@/services/agenda/several-dates';
import { useFamily } from '@/services/family/family';
import { reportFault } from '@/services/platform/faults';
import { withinSeconds } from '@/services/platform/turns';
import { loadComingUp } from '@/views/dates/load-coming-up';

const PATIENCE_SECONDS = 2;

async function hasOnlyUscisCases(): Promise<boolean> {
  const { storage, cases, damaged, dates } = useFamily();
  if (storage !== 'ready' || cases.length + damaged.length > 0) return false;
  const openDates = dates.filter(({ doneAt }) => !doneAt);
  if (openDates.some(({ uscisCaseId }) => !uscisCaseId)) return false;
  const uscis = (await import('@/services/uscis/cases')).useUscisCases();
  await uscis.load();
  // A date that no USCIS card would show is on the Court tab alone.
  return uscis.cases.length > 0 && openDates.every(({ uscisCaseId }) => uscis.find(uscisCaseId ?? undefined));
}

/** Chooses the tab that the app opens on, and has "Coming up" ready, so that it never pushes a card that is showing. */
export const openingGuard: NavigationGuard = async (to, from) => {
  if (from !== START_LOCATION || to.name !== ROUTES.court) return true;
  const patiently = <Result>(work: Promise<Result>) => withinSeconds(PATIENCE_SECONDS, work).catch(reportFault);
  if (to.redirectedFrom && (await patiently(hasOnlyUscisCases()))) return { name: ROUTES.uscis };
  if (hasSeveralDates()) await patiently(loadComingUp());
  return true;
};
