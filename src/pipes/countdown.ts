import type { When } from '@/interfaces/agenda';
import type { Translate } from '@/interfaces/language';
import { DAY, daysUntil, HOUR, MINUTE } from './dates';

/** "7 days", "2 hours": a length of time in its largest whole unit. */
export function duration(milliseconds: number, t: Translate): string {
  if (milliseconds >= DAY) return t('court.span.days', { count: Math.floor(milliseconds / DAY) });
  if (milliseconds >= HOUR) return t('court.span.hours', { count: Math.floor(milliseconds / HOUR) });
  return t('court.span.minutes', { count: Math.floor(milliseconds / MINUTE) });
}

/** The time left until a coming date, always rounded down. With no instant, it counts days on the calendar. */
export function countdown({ day, zone, at }: Omit<When, 'time'>, now: number, phoneZone: string, t: Translate): string {
  if (!at) {
    const days = daysUntil(day, zone ?? phoneZone, now);
    if (days < 0) return t('court.countdown.endingDay');
    if (days < 2) return t(days === 0 ? 'court.countdown.today' : 'court.countdown.tomorrow');
    return t('court.countdown.in', { span: duration(days * DAY, t) });
  }
  const left = Date.parse(at) - now;
  if (left < MINUTE) return t('court.countdown.now');
  const [unit, smaller] = left >= DAY ? [DAY, HOUR] : [HOUR, MINUTE];
  const hasRest = left >= unit && left % unit >= smaller;
  return hasRest
    ? t('court.countdown.inBoth', { span: duration(left, t), rest: duration(left % unit, t) })
    : t('court.countdown.in', { span: duration(left, t) });
}
