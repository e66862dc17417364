/** In the order that a round's summary gives them. */
export const CHECK_RESULTS = ['changed', 'notFound', 'failed', 'skipped', 'paused', 'unchanged', 'doneToday'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

/** "Check all", for more than one case. */
export interface CheckRound {
  /** On the phone's calendar. A round is resumed only on the day that it began. */
  day: string;
  status: 'running' | 'left' | 'ended';
  /** The cases whose page is shown if the court demands it, stalest first. */
  dueIds: string[];
  /** Those that are checked only if that takes nothing of the person. */
  doneTodayIds: string[];
  results: Partial<Record<string, CheckResult>>;
}

/** A case's place in a round: "2 of 5". */
export interface Turn {
  place: number;
  total: number;
}
