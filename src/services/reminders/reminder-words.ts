import type { AgendaItem, AgendaKind } from '@/interfaces/agenda';
import type { Translate } from '@/interfaces/language';
import type { ItemReminder, PhoneNotification, PlannedReminder } from '@/interfaces/reminder';
import { hearingWhen } from '@/pipes/court-time';
import { DAY } from '@/pipes/dates';
import { plainWhen } from '@/pipes/plain-when';

// Lock screens show this text, and the plugin stores it in the clear: it holds no name, number, place or note.
// It gives the whole date and never "tomorrow", since it may be read a day later.

export interface Wording {
  t: Translate;
  locale: string;
  isDiscreet: boolean;
}

const MOST_NAMED = 3;

const BODIES: Partial<Record<AgendaKind, 'deadline' | 'estimate'>> = {
  appeal: 'deadline',
  brief: 'deadline',
  clock150: 'estimate',
  clock180: 'estimate',
};

function itemWords({ kind, item }: ItemReminder, { t, locale, isDiscreet }: Wording) {
  const when = plainWhen(item, locale, t);
  if (isDiscreet) {
    return kind === 'after' || item.source === 'estimate'
      ? { title: t('reminders.discreet.title'), body: t('reminders.discreet.open') }
      : { title: t('reminders.discreet.appointment'), body: t('reminders.discreet.body', { when }) };
  }
  if (item.kind !== 'hearing') {
    return {
      title: t(`reminders.kinds.${item.kind}`),
      body: t(`reminders.bodies.${BODIES[item.kind] ?? 'own'}`, { when }),
    };
  }
  const subject = kind === 'chosen' ? 'hearing' : kind;
  const body = item.inDoubt && kind !== 'after' ? 'reminders.hearing.inDoubt' : (`reminders.${subject}.body` as const);
  return { title: t(`reminders.${subject}.title`), body: t(body, { when: hearingWhen(item, locale, t) }) };
}

/** A line for each of the first few other dates, and a count of the rest. */
function alsoLines(items: AgendaItem[], { t, locale, isDiscreet }: Wording): string[] {
  // Without its kind, an estimate's day would read as a sure one.
  const named = items.filter(({ source }) => !isDiscreet || source !== 'estimate').slice(0, MOST_NAMED);
  const lines = named.map((item) => {
    const what = isDiscreet || item.kind === 'hearing' ? [] : [t(`reminders.kinds.${item.kind}`)];
    return t('reminders.also.one', { date: [...what, plainWhen(item, locale, t)].join(': ') });
  });
  const count = items.length - named.length;
  return [...new Set(lines), ...(count > 0 ? [t('reminders.also.more', { count })] : [])];
}

export function generalNotification(kind: 'check' | 'openApp' | 'test', { t, isDiscreet }: Wording) {
  const words =
    isDiscreet && kind !== 'test'
      ? { title: t('reminders.discreet.title'), body: t('reminders.discreet.open') }
      : { title: t(`reminders.${kind}.title`), body: t(`reminders.${kind}.body`) };
  return { ...words, target: { type: 'court' } as const };
}

export function notificationFor(reminder: PlannedReminder, wording: Wording): Omit<PhoneNotification, 'id'> {
  if (!('item' in reminder)) return { when: reminder.at, ...generalNotification(reminder.kind, wording) };
  const { kind, at, item, startsAt, also = [] } = reminder;
  const { title, body } = itemWords(reminder, wording);
  const isBefore = kind !== 'after';
  return {
    title,
    body: [body, ...alsoLines(also, wording)].join('\n'),
    when: at,
    target: item.target,
    ownerId: item.ownerId,
    trueUntil: isBefore ? startsAt + (item.at ? 0 : DAY) : undefined,
    isTimeSensitive: isBefore && item.source !== 'estimate' && startsAt - at <= DAY,
  };
}
