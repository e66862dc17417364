import type { When } from '@/interfaces/agenda';
import { COURT_ZONES, type CourtZone } from '@/interfaces/hearing';
import type { Translate } from '@/interfaces/language';
import { calendarDay } from './dates';
import { dateFormat } from './formatters';

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Tuesday, June 15, 2027". */
export const hearingDay = (day: string, locale: string) => calendarDay(day, locale, { dateStyle: 'full' });

/** `13:00` as "1:00 PM". */
export const clockTime = (time: string, locale: string) =>
  dateFormat(locale, { ...CLOCK, timeZone: 'UTC' }).format(new Date(`2000-01-01T${time}Z`));

/** "Tuesday, June 15, 2027, 8:30 AM", with no zone, and with no time where there is none. */
export function dayAndTime(
  { day, time }: Pick<When, 'day' | 'time'>,
  locale: string,
  dateStyle: 'full' | 'long' = 'full',
) {
  return [calendarDay(day, locale, { dateStyle }), time && clockTime(time, locale)].filter(Boolean).join(', ');
}

export const zoneName = (zone: CourtZone, t: Translate) => t(`court.zone.${COURT_ZONES[zone]}`);

/** "8:30 AM, Eastern time", as the court gives it and never converted. */
export function courtTime({ time, zone }: When, locale: string, t: Translate): string {
  if (!time) return t('court.timeUnknown');
  return `${clockTime(time, locale)}, ${zone ? zoneName(zone, t) : t('court.zoneUnknown')}`;
}

export function hearingWhen(hearing: When, locale: string, t: Translate): string {
  return `${capitalized(hearingDay(hearing.day, locale))}, ${courtTime(hearing, locale, t)}`;
}

/** The hearing on the phone's clock, when that differs from the court's; with the weekday when that differs too. */
export function phoneTime({ at, zone }: When, phoneZone: string, locale: string): string | null {
  if (!at || !zone || zone === phoneZone) return null;
  const shown = (timeZone: string, parts: Intl.DateTimeFormatOptions) =>
    dateFormat(locale, { ...parts, timeZone }).format(new Date(at));
  const isOtherDay = shown(zone, { weekday: 'long' }) !== shown(phoneZone, { weekday: 'long' });
  if (isOtherDay) return shown(phoneZone, { ...CLOCK, weekday: 'long' });
  return shown(zone, CLOCK) === shown(phoneZone, CLOCK) ? null : shown(phoneZone, CLOCK);
}
