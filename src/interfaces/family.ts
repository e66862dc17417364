import type { SavedCalendarEvent } from './calendar';
import type { CourtCase, HearingChange } from './court-case';
import type { OwnDate } from './own-date';

/** Each list is in the order of its making. Items are never mutated, so a new object means a changed one. */
export interface FamilyData {
  cases: CourtCase[];
  changes: HearingChange[];
  dates: OwnDate[];
  events: SavedCalendarEvent[];
}
