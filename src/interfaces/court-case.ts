import type { CourtRecord, FailedOutcome } from './court-answer';
import type { CourtZone, SavedHearing } from './hearing';

export interface CaseIdentity {
  label: string;
  aNumber: string;
  /** EOIR's code, which is not ISO's. */
  nationality: string;
}

export interface SavedCalendarEvent {
  /** Null for a downloaded .ics file, and for an event that is about to be made. */
  id: string | null;
  /** Finds the event again when its id was never stored, or the calendar has changed it. */
  title: string;
  day: string;
  zone: CourtZone | null;
  /** Tells whether the event still says what the hearing does. Empty until the event is made. */
  stamp: string;
}

export interface CourtCase extends CaseIdentity {
  id: string;
  createdAt: string;
  /** Minutes before a hearing. */
  reminderOffsets: number[];
  /** More than one when the court and the paper notice disagree. */
  hearings: SavedHearing[];
  /** The court's last readable answer, and when it came. */
  record: (CourtRecord & { confirmedAt: string }) | null;
  /** The last check, when it did not confirm anything. */
  failure: { outcome: FailedOutcome; at: string } | null;
  /** The name in the court's first direct answer, until the person says that it is the right one. */
  nameToConfirm: string | null;
  calendarEvents: SavedCalendarEvent[];
}

export type ChangedField = 'date' | 'time' | 'judge' | 'court' | 'address' | 'medium' | 'outcome';

export interface Difference {
  field: ChangedField;
  /** Raw values, so that they can be shown in either language. Empty when there was none. */
  oldValue: string;
  newValue: string;
  /** Whether the person must now be in court sooner than they were told. */
  earlier: boolean;
}

export interface HearingChange extends Difference {
  id: string;
  courtCaseId: string;
  detectedAt: string;
  seen: boolean;
}
