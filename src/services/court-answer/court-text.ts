import { DateTime } from 'luxon';
import { phoneDigits } from '@/interfaces/typed-text';

// How the court spells its values.

export const readText = (raw: string | null | undefined) => raw?.replace(/\s+/g, ' ').trim() || null;

export const readCode = (raw: string | null | undefined) => readText(raw)?.toUpperCase() ?? '';

/** The day of `2027-06-15T00:00:00`. The time part means nothing. Years before 1950 are a database's "no date". */
export function readDay(raw: string | null | undefined): string | null {
  const [, day = ''] = /^(\d{4}-\d\d-\d\d)(?:[T ]|$)/.exec(readText(raw) ?? '') ?? [];
  return DateTime.fromISO(day, { zone: 'utc' }).isValid && day >= '1950' ? day : null;
}

/** `1:00 PM` as `13:00`. With no AM or PM, only an hour that cannot be mistaken is read. */
export function readTime(raw: string | null | undefined): string | null {
  const [, hours, minutes = '', half] =
    /^(\d\d?):([0-5]\d)(?::00)?(?:([AP])M)?$/.exec(readCode(raw).replace(/[ .]/g, '')) ?? [];
  const hour = Number(hours);
  const isReadable = half ? hour >= 1 && hour <= 12 : hour >= 7 && hour <= 23;
  if (!isReadable) return null;
  const hourOfDay = half ? (hour % 12) + (half === 'P' ? 12 : 0) : hour;
  // Midnight is what a database says when no time was entered.
  return hourOfDay === 0 && minutes === '00' ? null : `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

const parts = (raw: string | null | undefined) => (raw ?? '').split('|').map(readText);

/** `LOCATION NAME|STREET|CITY, ST ZIP`. */
export function readLocation(raw: string | null | undefined): { court: string | null; address: string | null } {
  const all = parts(raw);
  const [court = null, ...address] = all.length >= 3 ? all : [null, ...all];
  return { court, address: address.filter(Boolean).join(', ') || null };
}

/** `STREET|CITY, ST ZIP|phone`. */
export function readPhone(raw: string | null | undefined): string | null {
  return phoneDigits(parts(raw).at(-1) ?? '');
}

/** Scammers stage video hearings, so no other host is ever offered. */
export function readWebexLink(raw: string | null | undefined): string | null {
  const link = readText(raw) ?? '';
  return /^https:\/\/eoir\.webex\.com\/[^\s\\]*$/i.test(link) ? link : null;
}
