import type { CourtCase, SavedCalendarEvent } from '@/interfaces/court-case';
import { readClock } from '@/services/app/clock';
import { reportFault } from '@/services/app/faults';
import { oneAtATime } from '@/services/app/one-at-a-time';
import { ask } from '@/services/app/questions';
import { eventStamp } from '@/services/court/case-summary';
import { courtCases, findCase, updateCase } from '@/services/court/cases';
import { comingHearings } from '@/services/court/coming-hearings';
import { isPast } from '@/services/court/hearing-phase';
import { locale, t } from '@/services/language/language';
import { calendarEntry } from './calendar-entry';
import { phoneCalendar } from './phone-calendar';

export type CalendarResult = 'saved' | 'downloaded' | 'denied' | 'failed';

const inTurn = oneAtATime();

/** Events of past hearings stay in the calendar, as the person's own record. */
const comingEvents = ({ calendarEvents }: CourtCase) => calendarEvents.filter((event) => !isPast(event, readClock()));

async function removeEvent({ id, day }: SavedCalendarEvent): Promise<void> {
  if (!id) return;
  await phoneCalendar.remove(id).catch(async (error: unknown) => {
    // Failing to remove an event that the person has already deleted is no failure.
    if ((await phoneCalendar.eventsAround(day)).some((event) => event.id === id)) throw error;
  });
}

/** If the app was closed between making an event and storing its id, the event is found again by its title. */
async function removeStrays(title: string, day: string): Promise<void> {
  const known = new Set(courtCases.value.flatMap(({ calendarEvents }) => calendarEvents.map(({ id }) => id)));
  for (const event of await phoneCalendar.eventsAround(day)) {
    if (event.title === title && !known.has(event.id)) await phoneCalendar.remove(event.id);
  }
}

// Android reports success for modifying a deleted event, so events are always made anew.
async function replaceEvents(courtCase: CourtCase): Promise<void> {
  const store = (change: (events: SavedCalendarEvent[]) => SavedCalendarEvent[]) =>
    updateCase(courtCase.id, ({ calendarEvents }) => ({ calendarEvents: change(calendarEvents) }));

  for (const event of comingEvents(courtCase)) await removeEvent(event);
  await store((events) => events.filter((event) => isPast(event, readClock())));
  for (const hearing of comingHearings(courtCase, readClock())) {
    const entry = calendarEntry(courtCase, hearing, locale.value, t);
    await removeStrays(entry.title, hearing.day);
    const id = await phoneCalendar.create(entry);
    await store((events) => [...events, { id, day: hearing.day, stamp: eventStamp(hearing) }]);
  }
}

function withAccess(work: () => Promise<void>): Promise<CalendarResult> {
  return inTurn(async (): Promise<CalendarResult> => {
    if (!(await phoneCalendar.requestAccess())) return 'denied';
    await work();
    return phoneCalendar.keepsEvents ? 'saved' : 'downloaded';
  }).catch((error: unknown) => {
    reportFault(error);
    return 'failed';
  });
}

/** Leaves the calendar with one event for each coming hearing of the case, however often it is called. */
export function syncCalendar(id: string): Promise<CalendarResult> {
  return withAccess(async () => {
    const courtCase = findCase(id);
    if (courtCase) await replaceEvents(courtCase);
  });
}

/** For cases that are gone, or are now someone else's. */
export async function offerToRemoveCalendarEvents(cases: readonly CourtCase[]): Promise<void> {
  const events = cases.flatMap(comingEvents);
  if (events.length === 0) return;
  const title = t('reminders.calendar.removeTitle');
  if (phoneCalendar.keepsEvents) {
    const choices = [{ value: 'remove', label: t('reminders.calendar.remove'), kind: 'danger' } as const];
    if (
      !(await ask({
        title,
        lines: [t('reminders.calendar.removeText')],
        choices,
        dismissLabel: t('reminders.calendar.leave'),
      }))
    )
      return;
    const result = await withAccess(async () => {
      for (const event of events) await removeEvent(event);
    });
    if (result === 'saved') return;
  }
  await ask({ title, lines: [t('reminders.calendar.removeByHand')], choices: [] });
}
