import type { CourtCase, Difference, HearingChange } from '@/interfaces/court-case';
import { DAY } from '@/pipes/dates';
import { answerTime, comingHearings, hasPassedSince, mutedHearing, passedHearing, whenKey } from './coming-hearings';
import { doubtOf } from './hearing-doubts';

const FRESH_FOR = 7 * DAY;

/** All that a card and the detail say about a case at one moment. */
export function summarizeCase(courtCase: CourtCase, changes: HearingChange[], now: number) {
  const coming = comingHearings(courtCase, now);
  const passed = coming.length === 0 ? passedHearing(courtCase, now) : undefined;
  const answeredAt = answerTime(courtCase, now);
  const isFresh =
    answeredAt !== undefined &&
    now - Date.parse(answeredAt) < FRESH_FOR &&
    !courtCase.hearings.some((hearing) => hasPassedSince(hearing, answeredAt, now));
  const unseen = changes.filter(({ seen }) => !seen);
  return {
    courtCase,
    coming,
    passed,
    muted: mutedHearing(courtCase, now),
    unseen,
    needsChoice: doubtOf(courtCase, coming, now) !== undefined,
    needsCheck: !isFresh || passed !== undefined,
    answeredAt,
    isFresh,
    /** Whether all that the card shows is the court's own word. */
    isConfirmed: courtCase.record !== null && !passed && coming.every(({ source }) => source === 'listed'),
  } as const;
}
export type CaseSummary = ReturnType<typeof summarizeCase>;

/** The list's order: a hearing within two days, then what needs attention, then by date, and no hearing last. */
export function byUrgency(summaries: CaseSummary[], now: number): CaseSummary[] {
  const rank = ({ coming: [next], unseen, passed }: CaseSummary) => {
    const group = next && Date.parse(next.day) - now < 2 * DAY ? 0 : unseen.length > 0 || passed ? 1 : 2;
    return `${group}${next ? whenKey(next) : '9'}`;
  };
  return summaries
    .map((summary) => ({ summary, key: rank(summary) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ summary }) => summary);
}

/** Unseen moves, newest first, as one: from what the person last saw to what the court says now. */
export function netMove(changes: HearingChange[]): Difference | undefined {
  // A date that the court only stopped listing has not moved: the person must still go.
  const moves = changes.filter(({ field, newValue, earlier }) => earlier || (field === 'date' && newValue));
  const [last] = moves;
  if (!last) return undefined;
  const { field, newValue } = last;
  const { oldValue } = moves.findLast((move) => move.field === field) ?? last;
  if (oldValue === newValue) return undefined;
  return { field, oldValue, newValue, earlier: last.earlier || newValue < oldValue };
}
