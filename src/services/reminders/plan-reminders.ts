import { DateTime } from 'luxon';
import type { CourtCase } from '@/interfaces/court-case';
import type { Hearing } from '@/interfaces/hearing';
import type { PlannedReminder } from '@/interfaces/reminder';
import { foldText } from '@/interfaces/typed-text';
import { DAY, MINUTE } from '@/pipes/dates';
import { comingHearings, needsChoice } from '@/services/court-cases/coming-hearings';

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
function reminderTime(hearing: Hearing, offset: number, phoneZone: string): number {
  if (hearing.at) return Date.parse(hearing.at) - offset * MINUTE;
  const days = Math.floor((offset * MINUTE) / DAY);
  return atHour(
    isoDay(Date.parse(hearing.day) - days * DAY),
    days > 0 ? DAYS_BEFORE_HOUR : SAME_DAY_HOUR,
    hearing.zone ?? phoneZone,
  ).toMillis();
}

function hearingReminders(cases: CourtCase[], now: number, phoneZone: string) {
  const shared = new Map<string, PlannedReminder & { kind: 'hearing' }>();
  const days = new Set<string>();
  for (const courtCase of cases) {
    const coming = comingHearings(courtCase, now);
    for (const hearing of coming) {
      days.add(hearing.day);
      const inDoubt = needsChoice(courtCase, coming);
      for (const offset of courtCase.reminderOffsets) {
        const at = reminderTime(hearing, offset, phoneZone);
        const key = [at, hearing.day, hearing.time, hearing.zone, foldText(hearing.address ?? '')].join('|');
        // Relatives share one, and it opens the case that most needs a look.
        if (!shared.has(key) || inDoubt)
          shared.set(key, { kind: 'hearing', at, caseId: courtCase.id, hearing, inDoubt });
      }
    }
  }
  return { reminders: [...shared.values()], days: [...days] };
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
export function planReminders(cases: CourtCase[], now: number, phoneZone: string): PlannedReminder[] {
  const { reminders, days } = hearingReminders(cases, now, phoneZone);
  return [...reminders, ...dailyChecks(days, phoneZone)]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PLANNED);
}
