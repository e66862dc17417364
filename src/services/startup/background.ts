import { reportFault } from '@/services/platform/faults';

/** Each subject's work that can wait until the first screen shows. One failing does not stop the others. */
const STARTERS: (() => Promise<unknown>)[] = [
  async () => (await import('@/services/reminders/reminders')).startReminders(),
  async () => (await import('@/services/court-checks/automatic-checks')).startAutomaticChecks(),

  () => import('@/services/billing/subscription').then((billing) => billing.followSubscription()),
  () => import('@/services/articles/library').then((library) => library.keepLibraryFresh()),
  () => import('@/services/uscis/alerts').then((uscis) => uscis.startAlerts()),
  () => import('@/services/account/upkeep').then((account) => account.startAccountUpkeep()),
  () => import('@/services/crash-reports/crash-reports').then((reports) => reports.startCrashReports()),
];

export async function startBackground(): Promise<void> {
  await Promise.all(STARTERS.map((start) => start().catch(reportFault)));
}
