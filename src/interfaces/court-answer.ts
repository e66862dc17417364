import type { Hearing } from './hearing';

export type FindingKind =
  | 'removalOrdered'
  | 'voluntaryDeparture'
  | 'granted'
  | 'protection'
  | 'terminated'
  | 'dismissed'
  | 'closed'
  | 'moved'
  | 'unknownDecision'
  | 'appealPending'
  | 'appealDismissed'
  | 'appealRemanded'
  | 'appealSustained'
  | 'appealEnded'
  | 'motionPending'
  | 'motionGranted'
  | 'motionDenied'
  | 'motionDecided';

/** A decision, an appeal or a motion in the court's record. */
export interface Finding {
  kind: FindingKind;
  day: string | null;
}

/** What the court's record says, apart from the hearing. */
export interface CourtRecord {
  outcome: 'hearing' | 'noHearing' | 'decided';
  /** The latest first. */
  findings: Finding[];
  asylumClock: { days: number; running: boolean | null } | null;
  phone: string | null;
}

export type FailedOutcome = 'notFound' | 'nationalityRefused' | 'withheld' | 'checkRequired' | 'error';

export interface FoundAnswer extends CourtRecord {
  hearing?: Hearing;
  /** Whose record it is. Absent when the identity was removed before reading. */
  name?: string;
}

export type CourtAnswer = FoundAnswer | { outcome: FailedOutcome };

export const isFound = (answer: CourtAnswer): answer is FoundAnswer => 'findings' in answer;
