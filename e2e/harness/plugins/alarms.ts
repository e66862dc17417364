import { DateTime } from 'luxon';
import type { Device, Options } from '../plugin';

export interface Reminder extends Options {
  id: number;
  title: string;
  body: string;
  /** When the phone will show it next. */
  firesAt: Date;
}

const DAY = 86_400_000;

/** The next time after `now` that matches `on`, whose weekdays start with Sunday as 1. */
function nextMatch({ weekday, hour, minute }: Options, now: number, zone: string) {
  let time = DateTime.fromMillis(now, { zone }).set({ hour, minute, second: 0, millisecond: 0 });
  while (time.toMillis() <= now || (weekday && (time.weekday % 7) + 1 !== weekday)) time = time.plus({ days: 1 });
  return time.toMillis();
}

/** The system's side of reminders: it keeps their alarms, and calls `show` for each that falls due. */
export function alarms(device: Device, show: (reminder: Reminder) => void) {
  const armed = new Map<number, { request: Options; due: number; isExact: boolean }>();
  let lastInexact = -Infinity;

  const soonestFirst = () => [...armed.values()].sort((one, other) => one.due - other.due);
  const asReminder = (request: Options, time: number) => ({ ...request, firesAt: new Date(time) }) as Reminder;

  function arm(request: Options, isExact: boolean, after = device.now()) {
    const { at, on } = request.schedule ?? {};
    const due = on ? nextMatch(on, after, device.zone) : at ? Date.parse(at) : after;
    armed.set(request.id, { request, due, isExact });
  }

  function fireNext() {
    for (const { request, due, isExact } of soonestFirst()) {
      const time = clock.isInStandby && !isExact ? Math.max(due, lastInexact + DAY) : due;
      if (time > device.now()) continue;
      if (!isExact) lastInexact = time;
      armed.delete(request.id);
      if (request.schedule?.on) arm(request, isExact, time);
      show(asReminder(request, time));
      return true;
    }
    return false;
  }

  const clock = {
    armed,
    arm,
    isInStandby: false,

    /** Shows what has fallen due, which a time in the past does at once, and gives the rest, soonest first. */
    catchUp() {
      while (fireNext());
      return soonestFirst().map(({ request, due }) => asReminder(request, due));
    },
  };
  return clock;
}
