import { defineStore } from 'pinia';
import { watch } from 'vue';
import type { PhoneNotification, PlannedReminder, ReminderHealth } from '@/interfaces/reminder';
import { hearingWhen } from '@/pipes/court-time';
import { MINUTE } from '@/pipes/dates';
import { useAgenda } from '@/services/agenda/agenda';
import { useFamily } from '@/services/family/family';
import { language, locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { useLifecycle } from '@/services/platform/lifecycle';
import { useTappedNotification } from '@/services/platform/tapped-notification';
import { coalesced } from '@/services/platform/turns';
import { useNotifier } from './notifier';
import { MOST_PLANNED, planReminders, WEEKLY_CHECK } from './plan-reminders';
import { useReminderHealth } from './reminder-health';

// A reminder's id is its place in the plan. A new plan then overwrites the old, and the phone is never left with none.
const PLACES = Array.from({ length: MOST_PLANNED }, (_, index) => index + 1);
const WEEKLY_ID = MOST_PLANNED + 1;
const TEST_ID = MOST_PLANNED + 2;
const TEST_DELAY_MS = 5000;

const isAllowed = (health: ReminderHealth) => health === 'ready' || health === 'inexact';

const checkWords = () => ({
  title: t('reminders.check.title'),
  body: t('reminders.check.body'),
  target: { type: 'court' } as const,
});

// Lock screens show this text, and the plugin stores it in the clear: it holds no name or number.
function words(reminder: PlannedReminder): Omit<PhoneNotification, 'id' | 'when'> {
  if (reminder.kind === 'check') return checkWords();
  const { item } = reminder;
  const when = hearingWhen(item, locale.value, t);
  return {
    title: t('reminders.hearing.title'),
    body: t(item.inDoubt ? 'reminders.hearing.inDoubt' : 'reminders.hearing.body', { when }),
    target: item.target,
  };
}

export const useReminders = defineStore('reminders', () => {
  const agenda = useAgenda();
  const clock = useClock();
  const family = useFamily();
  const notifier = useNotifier();
  const reminderHealth = useReminderHealth();
  let scheduled = '';

  function wantedNotifications(heldIds: number[]): PhoneNotification[] {
    if (family.cases.length + family.damaged.length === 0) return [];
    const now = clock.tick();
    const plan = planReminders(agenda.coming, now, clock.zone);
    return [
      ...PLACES.filter((id) => !heldIds.includes(id)).flatMap((id, index) => {
        const reminder = plan[index];
        return reminder ? [{ id, when: reminder.at, ...words(reminder) }] : [];
      }),
      { id: WEEKLY_ID, when: WEEKLY_CHECK, ...checkWords() },
    ];
  }

  // What cannot be read is not gone: its reminders stay as they are, whether it is one record or all of them.
  async function sync(): Promise<void> {
    if (family.storage !== 'ready') return;
    const [health, pending] = await Promise.all([notifier.health(), notifier.pending()]);
    const heldIds = pending
      .filter(({ target }) => family.damaged.some(({ id }) => id === target?.caseId))
      .map(({ id }) => id);
    const wanted = wantedNotifications(heldIds);
    const plan = JSON.stringify([health, wanted, heldIds]);
    if (plan !== scheduled) {
      scheduled = '';
      if (isAllowed(health) && wanted.length > 0) await notifier.schedule(wanted, t('reminders.channel'));
      // While notifications are off nothing can be set, but what is still true stays for when they are turned on.
      const unwanted = pending
        .filter(({ id, body }) => !wanted.some((one) => (isAllowed(health) ? one.id === id : one.body === body)))
        .map(({ id }) => id);
      await notifier.cancel(unwanted.filter((id) => id !== TEST_ID && !heldIds.includes(id)));
      scheduled = plan;
    }
    reminderHealth.status = health;
  }

  /** Brings the phone's reminders in line with the agenda. */
  const replan = coalesced(() =>
    sync().catch((error: unknown) => {
      reportFault(error);
      reminderHealth.status = 'failed';
    }),
  );

  /** Asks for whatever permission is missing, and plans again. */
  async function turnOn(): Promise<void> {
    await notifier.askForWhatIsMissing(await notifier.health());
    await replan();
  }

  /** The phone asks only once, so this waits until there is a date to be reminded of. */
  async function askOnce(): Promise<void> {
    if ((await notifier.health()) === 'notAsked') await turnOn();
  }

  /** Says whether the phone took it. */
  async function sendTest(): Promise<boolean> {
    await askOnce();
    await replan();
    if (!isAllowed(await notifier.health())) return false;
    const test = {
      id: TEST_ID,
      when: clock.tick() + TEST_DELAY_MS,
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

  function start(): Promise<void> {
    notifier.onTap((target) => (useTappedNotification().target = target));
    watch([() => family.cases, () => family.dates, () => family.damaged, () => clock.zone, language], replan);
    // Permissions may have changed in Settings, and Android drops alarms when they do.
    useLifecycle().onResume(setAllAgain);
    // A clock that ran ahead has used up reminders that are still to come.
    watch(
      () => clock.now,
      (time, before) => time < before - MINUTE && setAllAgain(),
    );
    return replan();
  }

  return { replan, turnOn, askOnce, sendTest, start };
});
