import { loadAllMessages } from '@/services/language/language';

/** A check that the person asked for. Its code, with zod and the time zones, loads on first use. */
export async function requestCheck(ids?: string[]): Promise<void> {
  await loadAllMessages();
  await (await import('./check-cases')).checkNow(ids);
}

/** A saved case is looked up, and only then does the phone ask about notifications, so the two do not collide. */
export async function checkAfterSaving(id: string): Promise<void> {
  await requestCheck([id]);
  await (await import('@/services/reminders/reminders')).askForRemindersOnce();
}
