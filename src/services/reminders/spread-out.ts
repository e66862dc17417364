import type { ItemReminder } from '@/interfaces/reminder';
import { DAY, HOUR } from '@/pipes/dates';

// Without exact alarms, Android may allow one alarm a day, so any reminder can hold back the one after it.

/** A day, and the hour by which such an alarm may be late. */
const GAP = DAY + HOUR;
const DAYS_EARLIER = [0, 1, 2, 3, 4, 5, 6, 7];

export class Spacing {
  private readonly taken = new Map<number, number[]>();

  take(at: number): void {
    const span = Math.floor(at / GAP);
    this.taken.set(span, [...(this.taken.get(span) ?? []), at]);
  }

  /** Takes the instant only if no other is near it, and says whether it did. */
  tryToTake(at: number): boolean {
    const span = Math.floor(at / GAP);
    const isNear = (other: number) => Math.abs(other - at) <= GAP;
    const isFree = ![span - 1, span, span + 1].some((near) => this.taken.get(near)?.some(isNear));
    if (isFree) this.take(at);
    return isFree;
  }
}

/** Thins each date's reminders until all are over a day apart, sparing the last one before a hearing. */
export function spreadOut(dates: ItemReminder[][], now: number, spacing: Spacing): ItemReminder[][] {
  const lasts = dates.map((reminders) => reminders.findLast(({ kind }) => kind !== 'after'));
  for (const last of lasts) if (last?.item.kind === 'hearing') spacing.take(last.at);

  // Any other date's last reminder moves to an earlier day, so that it is not left with none. The court's choose first.
  const keptLasts = lasts.map((last) => (last?.item.kind === 'hearing' ? last : undefined));
  for (const isCourts of [true, false]) {
    for (const [index, last] of lasts.entries()) {
      if (!last || keptLasts[index] || (last.item.source === 'court') !== isCourts) continue;
      const at = DAYS_EARLIER.map((days) => last.at - days * DAY).find((time) => time > now && spacing.tryToTake(time));
      if (at !== undefined) keptLasts[index] = { ...last, at };
    }
  }

  return dates
    .map((reminders, index) => {
      const others = reminders.toReversed().filter((one) => one !== lasts[index] && spacing.tryToTake(one.at));
      return [...others, keptLasts[index] ?? []].flat().sort((a, b) => a.at - b.at);
    })
    .filter((reminders) => reminders.length > 0);
}
