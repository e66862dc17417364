import type { OwnDate } from '@/interfaces/own-date';
import { isSavedSince } from '@/services/family/day-saved';

/** Whether one of a case's dates is from USCIS's latest letter. When the letter's day is unknown, any open one may be. */
export const hasLetterDate = (dates: OwnDate[], kind: OwnDate['kind'], letterDay: string | null) =>
  dates.some((date) => date.kind === kind && (letterDay ? isSavedSince(date, letterDay) : !date.doneAt));
