import type { AgendaItem } from '@/interfaces/agenda';
import { useAgenda } from '@/services/agenda/agenda';
import { useFamily } from '@/services/family/family';
import { isPast } from '@/services/family/hearing-phase';
import { useClock } from '@/services/platform/clock';

/** What a calendar event says of an item. When this differs, the event is out of date. */
export const eventStamp = ({ day, time, zone, place, hearing }: AgendaItem) =>
  JSON.stringify([day, time, zone, place, hearing?.medium, hearing?.link, hearing?.judge]);

export const eventsOf = (ownerId: string) => useFamily().events.filter(({ ownerIds }) => ownerIds.includes(ownerId));

/** Whether the calendar says what the agenda does of one case or date. Apart from the plugin, since each card asks. */
export function calendarState(ownerId: string): 'none' | 'current' | 'outdated' {
  const events = eventsOf(ownerId).filter((event) => !isPast(event, useClock().now));
  if (events.length === 0) return 'none';
  const wanted = useAgenda().comingOf(ownerId).map(eventStamp);
  return events.map(({ stamp }) => stamp).join() === wanted.join() ? 'current' : 'outdated';
}
