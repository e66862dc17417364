/** Asylum decisions of one judge, court, nationality and fiscal year, in EOIR's codes. */
export interface RateCount {
  /** Empty for a placeholder judge, whose decisions count only toward the court. */
  judge: string;
  court: string;
  /** Empty where EOIR recorded none. */
  country: string;
  fiscalYear: number;
  decisions: number;
  grants: number;
}

/** Names by EOIR's code. */
export interface RateNames {
  judges: Record<string, string>;
  courts: Record<string, string>;
  countries: Record<string, string>;
}

export interface TableReport {
  table: string;
  /** Every row of the table, the unreadable ones included. */
  rows: number;
  /** Held a NUL or a lone carriage return. */
  cleaned: number;
  /** Put together again from several lines. */
  rejoined: number;
  /** Had too many or too few columns, and one best reading. */
  realigned: number;
  /** Left out, for lack of one best reading. */
  unreadable: number;
  /** Lines that are no row: empty, or without any tab. */
  strayLines: number;
}

export type LeftOutReason =
  | 'spoiltReliefCode'
  | 'noProceedingId'
  | 'notOnTheMerits'
  | 'unknownDecisionCode'
  | 'sameProceeding'
  | 'proceedingMissing'
  | 'otherCaseType'
  | 'noPlausibleDate'
  | 'noCaseOrCourt'
  | 'laterDecision';

export interface ImportReport {
  tables: TableReport[];
  /** Equals `decisions` plus everything in `leftOut`. */
  asylumApplications: number;
  decisions: number;
  leftOut: Record<LeftOutReason, number>;
  withoutListedJudge: number;
  /** Decision codes that the counting rule does not know, with EOIR's description if it gives one. */
  newDecisionCodes: string[];
}

export interface CountedArchive {
  /** The last day that the data covers, as YYYY-MM-DD. */
  through: string;
  counts: RateCount[];
  names: RateNames;
  report: ImportReport;
}

export interface ImportProgress {
  step: 'download' | 'read' | 'publish';
  done: number;
  total: number;
}

export type OnProgress = (progress: ImportProgress) => void;

export interface ImportOptions {
  /** A local archive to read instead of downloading one. */
  file?: string;
  /** Publishes even a release that is known, older or much smaller. */
  force?: boolean;
  onProgress?: OnProgress;
  /** Is told why an address was passed over. */
  onNote?: (note: string) => void;
  signal?: AbortSignal;
}

/** What the counting process sends to the one that started it. */
export type CountMessage =
  | { progress: ImportProgress }
  | { counts: RateCount[] }
  | { summary: Omit<CountedArchive, 'counts'> }
  | { refusal: string };
