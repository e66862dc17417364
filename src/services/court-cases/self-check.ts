import type { CourtCase, SelfCheck } from '@/interfaces/court-case';
import { HOUR } from '@/pipes/dates';
import { answerTime } from './coming-hearings';

// What the person found by checking for themselves, by the hotline or the court's site.

/** A time in the future means that the clock was moved, and tells nothing. */
export const standingSelfCheck = ({ selfCheck }: CourtCase, now: number): SelfCheck | undefined =>
  selfCheck && Date.parse(selfCheck.at) < now + HOUR ? selfCheck : undefined;

/** When the case was last known to be up to date. After "it changed", it is not until the new date has been typed. */
export function lastCheckTime(courtCase: CourtCase, now: number): string | undefined {
  if (courtCase.hasMovedRelative) return undefined;
  const selfCheck = standingSelfCheck(courtCase, now);
  if (selfCheck) return selfCheck.said === 'changed' ? undefined : selfCheck.at;
  return answerTime(courtCase, now);
}

/** Typing a date completes "it changed". An earlier "the same" or "none" was said of other dates. */
export function afterTyping(selfCheck: SelfCheck | undefined, now: number): SelfCheck | undefined {
  if (selfCheck?.said === 'changed') return { at: new Date(now).toISOString(), said: 'typed' };
  return selfCheck?.said === 'typed' ? selfCheck : undefined;
}
