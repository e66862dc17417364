import type { Hearing } from './hearing';

/** After these, the person may be removed or lose a right within days. */
const URGENT_FINDINGS = [
  'removalOrdered',
  'voluntaryDeparture',
  'protection',
  'denied',
  'withdrawn',
  'statusRescinded',
  'terminated',
  'dismissed',
  'reviewDecided',
  'bondOnly',
  'unknownDecision',
  'appealDismissed',
  'appealDenied',
  'appealSustained',
  'appealWithdrawn',
  'appealRejected',
  'appealTerminated',
  'appealEnded',
  'motionDenied',
  'boardMotionDenied',
  'motionDecided',
] as const;

const CALM_FINDINGS = [
  'granted',
  'admitted',
  'closed',
  'notProsecuted',
  'moved',
  'sentToBoard',
  'appealPending',
  'appealRemanded',
  'appealGranted',
  'appealClosed',
  'motionPending',
  'motionGranted',
  'motionSentToBoard',
  'boardMotionGranted',
] as const;

export const FINDING_KINDS = [...URGENT_FINDINGS, ...CALM_FINDINGS] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export const isUrgentFinding = (kind: FindingKind) => URGENT_FINDINGS.some((urgent) => urgent === kind);

/** A decision, an appeal or a motion in the court's record. */
export interface Finding {
  kind: FindingKind;
  day: string | null;
}

/** A paper that the person has still to file, and the day that the court's site gives for it, which may have passed. */
export interface CourtDeadline {
  kind: 'appeal' | 'brief';
  day: string;
}

/** What the court's record says, apart from the hearing. */
export interface CourtRecord {
  outcome: 'hearing' | 'noHearing' | 'decided';
  /** The latest first. */
  findings: Finding[];
  deadlines: CourtDeadline[];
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
