import { eventsWithout } from '@/services/family/calendar-notes';
import type { OwnDate } from '@/interfaces/own-date';
import { daySavedAt } from '@/services/family/day-saved';
import { useFamily } from '@/services/family/family';
import { useClock } from '@/services/platform/clock';
import type { DateFacts } from './date-form';

const present = () => new Date(useClock().tick()).toISOString();

/** A backup keeps the copy with the later `updatedAt`, so it grows with each edit even if the clock was set back. */
const nextUpdate = (old: OwnDate) => new Date(Math.max(useClock().tick(), Date.parse(old.updatedAt) + 1)).toISOString();

const keepingDay = (old: OwnDate) => ({ updatedAt: nextUpdate(old), daySavedAt: daySavedAt(old) });

function updateDates(ids: string[], edit: (date: OwnDate) => Partial<OwnDate>): Promise<void> {
  const chosen = new Set(ids);
  return useFamily().change(({ dates }) => ({
    dates: dates.map((date) => (chosen.has(date.id) ? { ...date, ...edit(date), ...keepingDay(date) } : date)),
  }));
}

/** Adds a date, or edits the one with this id. One that was done and moves to another day is open again. */
export function saveDate(facts: DateFacts, id: string): Promise<void> {
  return useFamily().change(({ dates }) => {
    const old = dates.find((date) => date.id === id);
    const saved =
      old?.day === facts.day
        ? { id, ...facts, doneAt: old.doneAt, ...keepingDay(old) }
        : { id, ...facts, doneAt: null, updatedAt: old ? nextUpdate(old) : present() };
    return { dates: old ? dates.map((date) => (date === old ? saved : date)) : [...dates, saved] };
  });
}

export const markDone = (id: string, isDone: boolean) =>
  updateDates([id], () => ({ doneAt: isDone ? present() : null }));

/** For the dates of a case that is gone, or is now someone else's. */
export const keepUnderName = (ids: string[], name: string) =>
  updateDates(ids, () => ({ name, courtCaseId: null, uscisCaseId: null }));

/** A USCIS case is not in the agenda's reach, so its dates carry its name. */
export async function renameDatesOf(uscisCaseId: string, name: string): Promise<void> {
  const dates = useFamily().dates.filter((date) => date.uscisCaseId === uscisCaseId && date.name !== name);
  if (dates.length > 0)
    await updateDates(
      dates.map(({ id }) => id),
      () => ({ name }),
    );
}

export function deleteDates(ids: string[]): Promise<void> {
  const gone = new Set(ids);
  return useFamily().change(({ dates, events }) => ({
    dates: dates.filter(({ id }) => !gone.has(id)),
    events: ids.reduce(eventsWithout, events),
  }));
}
