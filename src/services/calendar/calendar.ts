import { defineStore } from 'pinia';
import type { SavedCalendarEvent } from '@/interfaces/calendar';
import { useAgenda } from '@/services/agenda/agenda';
import { useFamily } from '@/services/family/family';
import { isPast } from '@/services/family/hearing-phase';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/turns';
import { calendarEntry } from './calendar-entry';
import { eventsOf, eventStamp } from './calendar-state';
import { usePhoneCalendar } from './phone-calendar';

export type CalendarResult = 'saved' | 'downloaded' | 'denied' | 'failed';

export const useCalendar = defineStore('calendar', () => {
  const family = useFamily();
  const phoneCalendar = usePhoneCalendar();
  const inTurn = oneAtATime();

  /** Events of past dates stay in the calendar, as the person's own record. */
  const coming = (events: SavedCalendarEvent[]) => events.filter((event) => !isPast(event, useClock().tick()));

  /** Removes each event by its id, and any with its title around its day that no saved event accounts for. */
  async function removeEvents(events: SavedCalendarEvent[], spared: SavedCalendarEvent[] = []): Promise<void> {
    const others = family.events.filter((event) => !events.includes(event));
    const keptIds = new Set([...spared, ...others].map(({ eventId }) => eventId));
    for (const { eventId, title, day } of events) {
      // This fails for an event that the person has already deleted. One that is really left is found below.
      if (eventId) await phoneCalendar.remove(eventId).catch(() => undefined);
      for (const found of await phoneCalendar.eventsAround(day)) {
        if (found.id === eventId || (found.title === title && !keptIds.has(found.id)))
          await phoneCalendar.remove(found.id);
      }
    }
  }

  const storeNotes = (gone: SavedCalendarEvent[], added: SavedCalendarEvent[]) =>
    family.change(({ events }) => ({ events: [...events.filter((event) => !gone.includes(event)), ...added] }));

  // Android reports success for modifying a deleted event, so events are always made anew. The old ones go last, and
  // the new ones are noted first: wherever this is cut short, the date is in the calendar and the card offers an update.
  async function replaceEvents(ownerId: string): Promise<void> {
    const old = coming(eventsOf(ownerId));
    const plans = useAgenda()
      .comingOf(ownerId)
      .map((item) => {
        const entry = calendarEntry(item, locale.value, t);
        const { day, zone } = item;
        const note = {
          id: crypto.randomUUID(),
          eventId: null,
          ownerIds: [ownerId],
          title: entry.title,
          day,
          zone,
          stamp: '',
        };
        return { item, entry, note };
      });
    const notes = plans.map(({ note }) => note);
    const made: SavedCalendarEvent[] = [];

    await storeNotes([], notes);
    try {
      for (const { item, entry, note } of plans)
        made.push({ ...note, eventId: await phoneCalendar.create(entry), stamp: eventStamp(item) });
    } catch (error) {
      await storeNotes(notes, made);
      throw error;
    }
    await removeEvents([...old, ...notes], made);
    await storeNotes([...old, ...notes], made);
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

  return {
    keepsEvents: phoneCalendar.keepsEvents,
    coming,
    /** Leaves the calendar with one event for each coming item of a case or a date, however often it is called. */
    sync: (ownerId: string) => withAccess(() => replaceEvents(ownerId)),
    remove: (events: SavedCalendarEvent[]) => withAccess(() => removeEvents(events)),
  };
});
