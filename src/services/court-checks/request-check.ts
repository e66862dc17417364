import { nextTick } from 'vue';
import { justSavedId } from './check-state';

/** A check that the person asked for. Its code, with zod and the time zones, loads on first use. */
export async function requestCheck(ids?: string[]): Promise<void> {
  await (await import('./check-cases')).checkNow(ids);
}

/** A saved case is looked up, and only then does the phone ask about notifications, so the two do not collide. */
export async function checkAfterSaving(id: string): Promise<void> {
  justSavedId.value = id;
  await requestCheck([id]);
  await nextTick();
  justSavedId.value = undefined;
  await (await import('@/services/reminders/reminders')).askForRemindersOnce();
}
