import type { CourtCase } from '@/interfaces/court-case';
import { HOUR } from '@/pipes/dates';
import { comingHearings, slotOf } from './coming-hearings';
import { lastCheckTime } from './self-check';

/** A check this recent belongs to the same round, and already answers for the move. */
const SAME_ROUND = HOUR;

/** The court mostly moves a family together, so those whom one case leaves behind are no longer sure of their date. */
export function doubtingRelatives(cases: CourtCase[], before: CourtCase, after: CourtCase, now: number): CourtCase[] {
  const left = after.leftSlots?.filter((slot) => !before.leftSlots?.includes(slot)) ?? [];
  const isLeftBehind = (other: CourtCase) =>
    other.id !== after.id && left.some((slot) => comingHearings(other, now).map(slotOf).includes(slot));
  const isJustChecked = (other: CourtCase) => now - Date.parse(lastCheckTime(other, now) ?? '') < SAME_ROUND;
  return cases.map((one) => (isLeftBehind(one) && !isJustChecked(one) ? { ...one, hasMovedRelative: true } : one));
}
