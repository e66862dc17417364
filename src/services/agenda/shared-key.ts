import type { AgendaItem } from '@/interfaces/agenda';
import { foldText } from '@/interfaces/typed-text';

/** The same for relatives at one hearing or appointment. Two typed dates with only a day in common may be anything. */
export function sharedKey({ kind, day, time, zone, place, hearing, source, ownerId }: AgendaItem): string {
  const how = hearing?.medium === 'online' ? ['online', hearing.link] : [];
  return [kind, day, time, zone, foldText(place ?? ''), ...how, source === 'person' && !time ? ownerId : ''].join('|');
}

/** Keeps the order of each group's first item. */
export function groupShared(items: AgendaItem[]): [AgendaItem, ...AgendaItem[]][] {
  const groups = new Map<string, [AgendaItem, ...AgendaItem[]]>();
  for (const item of items) {
    const key = sharedKey(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}
