import type { When } from '@/interfaces/agenda';
import type { Translate } from '@/interfaces/language';
import { capitalized, clockTime, hearingDay, zoneName } from './court-time';

/** The day, with its time and zone where they are known, and no word of a court. */
export function plainWhen({ day, time, zone }: When, locale: string, t: Translate): string {
  const clock = time ? [clockTime(time, locale), zone && zoneName(zone, t)] : [];
  return [capitalized(hearingDay(day, locale)), ...clock].filter(Boolean).join(', ');
}
