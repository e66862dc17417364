import type { CourtCase } from '@/interfaces/court-case';
import type { Hearing, SavedHearing } from '@/interfaces/hearing';
import { isPast } from './hearing-phase';

const zipOf = ({ address }: Hearing) => /\b(\d{5})(-\d{4})?\s*$/.exec(address ?? '')?.[1] ?? null;
const clash = (a: string | null, b: string | null) => a !== null && b !== null && a !== b;

/** Whether two sources describe one hearing: the same day, and no detail that both know and give differently. */
export function agree(a: Hearing, b: Hearing): boolean {
  return (
    a.day === b.day &&
    !clash(a.time, b.time) &&
    !clash(a.zone, b.zone) &&
    !clash(a.medium, b.medium) &&
    !clash(zipOf(a), zipOf(b))
  );
}

/** Sorts by the court's day and clock, with an unknown time first. */
export const whenKey = ({ day, time }: Hearing) => day + (time ?? '');

const SOURCES: SavedHearing['source'][] = ['listed', 'dropped', 'notice'];

/** One hearing for each that the sources agree on, with the gaps in the court's filled from the notice. */
function distinct(hearings: SavedHearing[]): SavedHearing[] {
  const merged: SavedHearing[] = [];
  for (const hearing of hearings.toSorted((a, b) => SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source))) {
    const same = merged.find((other) => agree(other, hearing));
    if (!same) merged.push({ ...hearing });
    else
      Object.assign(
        same,
        Object.fromEntries(Object.entries(hearing).filter(([field]) => same[field as keyof Hearing] === null)),
      );
  }
  return merged.sort((a, b) => whenKey(a).localeCompare(whenKey(b)));
}

/** The hearings to show and remind of, soonest first. More than one means that the sources disagree. */
export function comingHearings(courtCase: CourtCase, now: number): SavedHearing[] {
  return distinct(courtCase.hearings.filter((hearing) => hearing.choice !== 'muted' && !isPast(hearing, now)));
}

/** The latest hearing whose day is over, until the court has said what came after it. */
export function passedHearing({ hearings, record }: CourtCase, now: number): SavedHearing | undefined {
  const isUnanswered = (hearing: SavedHearing) =>
    hearing.source === 'listed' || !record || !isPast(hearing, Date.parse(record.confirmedAt));
  return distinct(hearings.filter((hearing) => isPast(hearing, now) && isUnanswered(hearing))).at(-1);
}

/** Whether the court's last answer lacks a coming hearing about which the person has not yet decided. */
export function needsChoice(courtCase: CourtCase, coming: SavedHearing[]): boolean {
  return (
    coming.length > 1 ||
    (courtCase.record !== null && coming.some(({ source, choice }) => source !== 'listed' && !choice))
  );
}
