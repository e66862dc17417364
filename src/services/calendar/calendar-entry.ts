import type { AgendaItem } from '@/interfaces/agenda';
import type { CalendarEntry, SavedCalendarEvent } from '@/interfaces/calendar';
import type { Translate } from '@/interfaces/language';
import { judgeName, placeText } from '@/pipes/court-place';
import { hearingWhen } from '@/pipes/court-time';
import { DAY, HOUR, MINUTE } from '@/pipes/dates';
import { plainWhen } from '@/pipes/plain-when';

const LENGTH = 2 * HOUR;

export type EventChoices = Pick<SavedCalendarEvent, 'names' | 'offsets' | 'isDiscreet'>;

/** Relatives share one event, with all their names and all their alarms. */
export const eventChoices = (items: AgendaItem[], isDiscreet: boolean): EventChoices => ({
  names: isDiscreet ? [] : [...new Set(items.map(({ name }) => name))].filter(Boolean).sort(),
  offsets: [...new Set(items.flatMap(({ reminderOffsets }) => reminderOffsets))].sort((a, b) => b - a),
  isDiscreet,
});

/** An all-day event starts at midnight, so its alarms are set for 9 in the morning, on the day before at the latest. */
const allDayAlert = (offset: number) => (9 * HOUR - Math.max(1, Math.floor((offset * MINUTE) / DAY)) * DAY) / MINUTE;

/** "The morning of the day" would ring as the event starts. */
const timedAlert = (offset: number) => -(offset || LENGTH / MINUTE);

function openWords(item: AgendaItem, name: string, locale: string, t: Translate) {
  const { kind, hearing } = item;
  const place = item.place ?? undefined;
  if (kind !== 'hearing') {
    const title = [t(`reminders.kinds.${kind}`), name].filter(Boolean).join(': ');
    const when = plainWhen(item, locale, t);
    const first = item.source === 'court' ? t('reminders.bodies.deadline', { when }) : when;
    return { title, location: place, description: `${first}\n${t('reminders.calendar.otherNote')}` };
  }
  const online = hearing?.medium === 'online' && [t('court.medium.online'), hearing.link].filter(Boolean).join(': ');
  const lines = [
    hearingWhen(item, locale, t),
    online,
    hearing?.court && placeText(hearing.court),
    hearing?.judge && t('court.judge', { name: judgeName(hearing.judge) }),
    hearing?.phone && t('court.callCourt', { phone: hearing.phone }),
    t('reminders.calendar.note'),
  ];
  return {
    title: t('reminders.calendar.title', { name }),
    // With a street as its place, the calendar would offer directions to a court that is not expecting them.
    location: online || place,
    description: lines.filter(Boolean).join('\n'),
  };
}

/** The event for a date. Calendars sync to other companies' servers, so it has no A-Number and no note. */
export function calendarEntry(item: AgendaItem, choices: EventChoices, locale: string, t: Translate): CalendarEntry {
  const words = choices.isDiscreet
    ? {
        title: t('reminders.discreet.appointment'),
        description: t('reminders.discreet.body', { when: plainWhen(item, locale, t) }),
      }
    : openWords(item, choices.names.join(', '), locale, t);
  // The plugin reads an all-day event's date on the phone's own clock.
  const startDate = Date.parse(item.at ?? `${item.day}T00:00`);
  return {
    ...words,
    startDate,
    endDate: startDate + LENGTH,
    isAllDay: !item.at,
    // Battery savers can stop the app's own reminders, so the calendar has its own.
    alerts: [...new Set(choices.offsets.map(item.at ? timedAlert : allDayAlert))],
  };
}
