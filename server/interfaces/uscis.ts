/** A line of USCIS's own history, in plain text. */
export interface HistoryEntry {
  date: string;
  text: string;
  textEs: string | null;
}

/** A status as USCIS gave it. Titles are text, bodies are sanitised HTML, and dates are calendar days. */
export interface UscisStatus {
  formType: string | null;
  title: string;
  titleEs: string | null;
  body: string;
  bodyEs: string | null;
  openingDate: string | null;
  history: HistoryEntry[];
}

export type UscisAnswer = { outcome: 'found'; status: UscisStatus } | { outcome: 'notFound' } | { outcome: 'refused' };

export interface UscisFailure {
  /** `throttled` slows every server, `outage` and `unauthorized` stop them for a while, and `failed` is one call's. */
  outcome: 'failed' | 'throttled' | 'outage' | 'unauthorized';
  /** For the log. It holds no receipt. */
  reason: string;
}

export type UscisReply = UscisAnswer | UscisFailure;

/** The right to store one check of a receipt. A later claim cancels it. */
export interface Claim {
  receiptNumber: string;
  claimId: string;
}
