import { DateTime } from 'luxon';
import type { AgendaItem, When } from '@/interfaces/agenda';
import type { PlannedReminder } from '@/interfaces/reminder';
import { foldText } from '@/interfaces/typed-text';
import { DAY, MINUTE } from '@/pipes/dates';

/** iOS keeps 64 pending notifications. The weekly check and the test reminder take one each. */
export const MOST_PLANNED = 62;
/** On the phone's clock. Weekday 1 is Monday. */
export const WEEKLY_CHECK = { weekday: 1, hour: 10 };

const DAYS_BEFORE_HOUR = 9;
const SAME_DAY_HOUR = 5;
const LAST_WEEK = [7, 6, 5, 4, 3, 2, 1];

const isoDay = (midnight: number) => new Date(midnight).toISOString().slice(0, 10);

const knownTimes = new Map<string, DateTime>();

/** Each answer from the court plans again, and finding a time in a zone is most of that work. */
function atHour(day: string, hour: number, zone: string): DateTime {
  const key = [day, hour, zone].join();
  const time = knownTimes.get(key) ?? DateTime.fromISO(day, { zone }).set({ hour });
  knownTimes.set(key, time);
  return time;
}

/** With no instant to count back from, a reminder comes on the morning of the right day. */
function reminderTime(hearing: When, offset: number, phoneZone: string): number {
  if (hearing.at) return Date.parse(hearing.at) - offset * MINUTE;
  const days = Math.floor((offset * MINUTE) / DAY);
  return atHour(
    isoDay(Date.parse(hearing.day) - days * DAY),
    days > 0 ? DAYS_BEFORE_HOUR : SAME_DAY_HOUR,
    hearing.zone ?? phoneZone,
  ).toMillis();
}

function itemReminders(items: AgendaItem[], phoneZone: string): PlannedReminder[] {
  const shared = new Map<string, PlannedReminder>();
  for (const item of items) {
    for (const offset of item.reminderOffsets) {
      const at = reminderTime(item, offset, phoneZone);
      const key = [at, item.kind, item.day, item.time, item.zone, foldText(item.place ?? '')].join('|');
      // Relatives share one, and it opens the case that most needs a look.
      if (!shared.has(key) || item.inDoubt) shared.set(key, { kind: 'item', at, item });
    }
  }
  return [...shared.values()];
}

/** One a day in the last week before any hearing, but not on the day that the weekly one comes. */
function dailyChecks(hearingDays: string[], phoneZone: string): PlannedReminder[] {
  const days = new Set(hearingDays.flatMap((day) => LAST_WEEK.map((before) => Date.parse(day) - before * DAY)));
  return [...days]
    .sort((a, b) => a - b)
    .slice(0, 2 * MOST_PLANNED)
    .map((day) => atHour(isoDay(day), WEEKLY_CHECK.hour, phoneZone))
    .filter(({ weekday }) => weekday !== WEEKLY_CHECK.weekday)
    .map((time) => ({ kind: 'check', at: time.toMillis() }));
}

/** The reminders to come, soonest first, apart from the weekly check. */
export function planReminders(items: AgendaItem[], now: number, phoneZone: string): PlannedReminder[] {
  const days = items.map(({ day }) => day);
  return [...itemReminders(items, phoneZone), ...dailyChecks(days, phoneZone)]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PLANNED);
}
