import { watch } from 'vue';
import type { PhoneNotification, PlannedReminder, ReminderHealth } from '@/interfaces/reminder';
import { hearingWhen } from '@/pipes/court-time';
import { MINUTE } from '@/pipes/dates';
import { now, phoneZone, readClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { onResume } from '@/services/platform/lifecycle';
import { tappedTarget } from '@/services/screen/navigation-state';
import { coalesced } from '@/services/platform/one-at-a-time';
import { caseStorage, courtCases } from '@/services/court-cases/cases';
import { language, locale, t } from '@/services/language/language';
import { notifier } from './notifier';
import { MOST_PLANNED, planReminders, WEEKLY_CHECK } from './plan-reminders';
import { reminderHealth } from './reminder-health';

// A reminder's id is its place in the plan. A new plan then overwrites the old, and the phone is never left with none.
const WEEKLY_ID = MOST_PLANNED + 1;
const TEST_ID = MOST_PLANNED + 2;
const TEST_DELAY_MS = 5000;

let scheduled = '';

const isAllowed = (health: ReminderHealth) => health === 'ready' || health === 'inexact';

const checkWords = () => ({
  title: t('reminders.check.title'),
  body: t('reminders.check.body'),
  target: { type: 'court' } as const,
});

// Lock screens show this text, and the plugin stores it in the clear: it holds no name or number.
function words(reminder: PlannedReminder): Omit<PhoneNotification, 'id' | 'when'> {
  if (reminder.kind === 'check') return checkWords();
  const when = hearingWhen(reminder.hearing, locale.value, t);
  return {
    title: t('reminders.hearing.title'),
    body: t(reminder.inDoubt ? 'reminders.hearing.inDoubt' : 'reminders.hearing.body', { when }),
    target: { type: 'court', caseId: reminder.caseId },
  };
}

function wantedNotifications(): PhoneNotification[] {
  if (courtCases.value.length === 0) return [];
  const plan = planReminders(courtCases.value, readClock(), phoneZone.value);
  return [
    ...plan.map((reminder, index) => ({ id: index + 1, when: reminder.at, ...words(reminder) })),
    { id: WEEKLY_ID, when: WEEKLY_CHECK, ...checkWords() },
  ];
}

async function sync(): Promise<void> {
  // Cases that cannot be read are not gone: their reminders stay as they are.
  if (caseStorage.value !== 'ready') return;
  const health = await notifier.health();
  const wanted = wantedNotifications();
  const plan = JSON.stringify([health, wanted]);
  if (plan !== scheduled) {
    scheduled = '';
    if (isAllowed(health) && wanted.length > 0) await notifier.schedule(wanted, t('reminders.channel'));
    // While notifications are off nothing can be set, but what is still true stays for when they are turned on.
    await notifier.cancelUnless(
      ({ id, body }) => id === TEST_ID || wanted.some((one) => (isAllowed(health) ? one.id === id : one.body === body)),
    );
    scheduled = plan;
  }
  reminderHealth.value = health;
}

/** Brings the phone's reminders in line with the cases. */
const replan = coalesced(() =>
  sync().catch((error: unknown) => {
    reportFault(error);
    reminderHealth.value = 'failed';
  }),
);

/** Asks for whatever permission is missing, and plans again. */
export async function mendReminders(): Promise<void> {
  await notifier.mend(await notifier.health());
  await replan();
}

/** The phone asks only once, so this waits until there is a case to be reminded of. */
export async function askForRemindersOnce(): Promise<void> {
  if ((await notifier.health()) === 'notAsked') await mendReminders();
}

/** Says whether the phone took it. */
export async function sendTestReminder(): Promise<boolean> {
  await askForRemindersOnce();
  await replan();
  if (!isAllowed(await notifier.health())) return false;
  const test = {
    id: TEST_ID,
    when: readClock() + TEST_DELAY_MS,
    title: t('reminders.test.title'),
    body: t('reminders.test.body'),
  };
  await notifier.schedule([{ ...test, target: { type: 'court' } }], t('reminders.channel'));
  return true;
}

function setAllAgain(): Promise<void> {
  scheduled = '';
  return replan();
}

export function startReminders(): Promise<void> {
  notifier.onTap((target) => (tappedTarget.value = target));
  watch([courtCases, caseStorage, language, phoneZone], replan);
  // Permissions may have changed in Settings, and Android drops alarms when they do.
  onResume(setAllAgain);
  // A clock that ran ahead has used up reminders that are still to come.
  watch(now, (time, before) => time < before - MINUTE && setAllAgain());
  return replan();
}
