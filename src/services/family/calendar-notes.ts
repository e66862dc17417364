import type { SavedCalendarEvent } from '@/interfaces/calendar';

/** The notes once a case or a date is gone. One that relatives share stays theirs. */
export function eventsWithout(events: SavedCalendarEvent[], ownerId: string): SavedCalendarEvent[] {
  return events
    .map((event) =>
      event.ownerIds.includes(ownerId) ? { ...event, ownerIds: event.ownerIds.filter((id) => id !== ownerId) } : event,
    )
    .filter(({ ownerIds }) => ownerIds.length > 0);
}
