import type { CourtCase, SavedCalendarEvent } from '@/interfaces/court-case';
import { readClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/one-at-a-time';
import { ask } from '@/services/screen/questions';
import { eventStamp } from '@/services/court-cases/case-summary';
import { courtCases, findCase, updateCase } from '@/services/court-cases/cases';
import { comingHearings } from '@/services/court-cases/coming-hearings';
import { isPast } from '@/services/court-cases/hearing-phase';
import { locale, t } from '@/services/language/language';
import { calendarEntry } from './calendar-entry';
import { phoneCalendar } from './phone-calendar';

export type CalendarResult = 'saved' | 'downloaded' | 'denied' | 'failed';

const inTurn = oneAtATime();

/** Events of past hearings stay in the calendar, as the person's own record. */
const comingEvents = ({ calendarEvents }: CourtCase) => calendarEvents.filter((event) => !isPast(event, readClock()));

/** Removes each event by its id, and any with its title around its day that no saved event accounts for. */
async function removeEvents(events: SavedCalendarEvent[], spared: SavedCalendarEvent[] = []): Promise<void> {
  const saved = courtCases.value.flatMap(({ calendarEvents }) => calendarEvents);
  const keptIds = new Set([...spared, ...saved.filter((event) => !events.includes(event))].map(({ id }) => id));
  for (const { id, title, day } of events) {
    // This fails for an event that the person has already deleted. One that is really left is found below.
    if (id) await phoneCalendar.remove(id).catch(() => undefined);
    for (const found of await phoneCalendar.eventsAround(day)) {
      if (found.id === id || (found.title === title && !keptIds.has(found.id))) await phoneCalendar.remove(found.id);
    }
  }
}

// Android reports success for modifying a deleted event, so events are always made anew. The old ones go last, and
// the new ones are noted first: wherever this is cut short, the hearing is in the calendar and the card offers to mend it.
async function replaceEvents(courtCase: CourtCase): Promise<void> {
  const store = (calendarEvents: SavedCalendarEvent[]) => updateCase(courtCase.id, () => ({ calendarEvents }));
  const old = comingEvents(courtCase);
  const plans = comingHearings(courtCase, readClock()).map((hearing) => {
    const entry = calendarEntry(courtCase, hearing, locale.value, t);
    return { hearing, entry, note: { id: null, title: entry.title, day: hearing.day, zone: hearing.zone, stamp: '' } };
  });
  const notes = plans.map(({ note }) => note);
  const made: SavedCalendarEvent[] = [];

  await store([...courtCase.calendarEvents, ...notes]);
  try {
    for (const { hearing, entry, note } of plans)
      made.push({ ...note, id: await phoneCalendar.create(entry), stamp: eventStamp(hearing) });
  } catch (error) {
    await store([...courtCase.calendarEvents, ...made]);
    throw error;
  }
  await removeEvents([...old, ...notes], made);
  await store([...courtCase.calendarEvents.filter((event) => !old.includes(event)), ...made]);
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
    if ((await withAccess(() => removeEvents(events))) === 'saved') return;
  }
  await ask({ title, lines: [t('reminders.calendar.removeByHand')], choices: [] });
}
