import type { AgendaItem } from '@/interfaces/agenda';
import type { CalendarEntry } from '@/interfaces/calendar';
import type { Translate } from '@/interfaces/language';
import { DEFAULT_OFFSETS } from '@/interfaces/reminder';
import { hearingWhen } from '@/pipes/court-time';
import { DAY, HOUR, MINUTE } from '@/pipes/dates';
import { judgeName, placeText } from '@/pipes/court-place';

const LENGTH = 2 * HOUR;

/** An all-day event starts at midnight, so its alarms are set for 9 in the morning, on the day before at the latest. */
const allDayAlert = (offset: number) => (9 * HOUR - Math.max(1, Math.floor((offset * MINUTE) / DAY)) * DAY) / MINUTE;

/** The event for a hearing. Calendars sync to other companies' servers, so it has no A-Number. */
export function calendarEntry(item: AgendaItem, locale: string, t: Translate): CalendarEntry {
  const { name, hearing, reminderOffsets } = item;
  const offsets = reminderOffsets.length > 0 ? reminderOffsets : DEFAULT_OFFSETS;
  // The plugin reads an all-day event's date on the phone's own clock.
  const startDate = Date.parse(item.at ?? `${item.day}T00:00`);
  const lines = [
    hearingWhen(item, locale, t),
    hearing?.medium === 'online' && [t('court.medium.online'), hearing.link].filter(Boolean).join(': '),
    hearing?.court && placeText(hearing.court),
    hearing?.judge && t('court.judge', { name: judgeName(hearing.judge) }),
    hearing?.phone && t('court.callCourt', { phone: hearing.phone }),
    t('reminders.calendar.note'),
  ];
  return {
    title: t('reminders.calendar.title', { name }),
    location: item.place ?? undefined,
    description: lines.filter(Boolean).join('\n'),
    startDate,
    endDate: startDate + LENGTH,
    isAllDay: !item.at,
    // Battery savers can stop the app's own reminders, so the calendar has its own.
    alerts: [...new Set(offsets.map((offset) => (item.at ? -offset : allDayAlert(offset))))],
  };
}
