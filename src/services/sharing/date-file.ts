import ical, { ICalAlarmType } from 'ical-generator';
import type { AgendaItem } from '@/interfaces/agenda';
import type { SharedFile } from '@/interfaces/sharing';
import { DAY } from '@/pipes/dates';
import { calendarEntry, eventChoices } from '@/services/calendar/calendar-entry';
import { dateText, dateTitle, type SharingWords } from './date-text';

/** An iCalendar file of one event, with the alarms that the person's own calendar would get. */
export function dateFile(item: AgendaItem, words: SharingWords, now: number): SharedFile {
  const { t, locale } = words;
  const entry = calendarEntry(item, eventChoices([item], false), locale, t);
  const summary = dateTitle(item, t);
  // The library reads an all-day event's date in UTC.
  const start = entry.isAllDay ? Date.parse(item.day) : entry.startDate;
  const calendar = ical({ prodId: { company: 'immigration-case-tracker', product: 'dates' } });
  calendar.createEvent({
    // The same each time, so that a date sent twice is one event.
    id: encodeURIComponent(item.id),
    stamp: new Date(now),
    start: new Date(start),
    end: new Date(entry.isAllDay ? start + DAY : entry.endDate),
    allDay: entry.isAllDay,
    summary,
    location: entry.location,
    description: dateText(item, words, now),
    alarms: entry.alerts.map((minutes) => ({ type: ICalAlarmType.display, trigger: -minutes * 60 })),
  });
  const bytes = new TextEncoder().encode(`${calendar.toString()}\r\n`);
  return { name: `${item.day}.ics`, type: 'text/calendar', bytes };
}
