import { nextTick } from 'vue';
import { useCheckState } from './check-state';

/** A check that the person asked for. Its code, with zod and the time zones, loads on first use. */
export async function requestCheck(ids?: string[]): Promise<void> {
  await (await import('./check-cases')).useCourtChecks().checkNow(ids);
}

/** A saved case is looked up, and only then does the phone ask about notifications, so the two do not collide. */
export async function checkAfterSaving(id: string): Promise<void> {
  const checkState = useCheckState();
  checkState.justSavedId = id;
  await requestCheck([id]);
  await nextTick();
  checkState.justSavedId = undefined;
  await (await import('@/services/reminders/reminders')).useReminders().askOnce();
}
