import type { CourtCase, Difference, HearingChange } from '@/interfaces/court-case';
import { DAY } from '@/pipes/dates';
import { answerTime, comingHearings, hasPassedSince, mutedHearing, passedHearing, whenKey } from './coming-hearings';
import { doubtOf } from './hearing-doubts';
import { lastCheckTime, standingSelfCheck } from './self-check';

const FRESH_FOR = 7 * DAY;

/** All that a card and the detail say about a case at one moment. */
export function summarizeCase(courtCase: CourtCase, changes: HearingChange[], now: number) {
  const coming = comingHearings(courtCase, now);
  const answeredAt = answerTime(courtCase, now);
  const selfCheck = standingSelfCheck(courtCase, now);
  const checkedAt = lastCheckTime(courtCase, now);
  const unanswered = coming.length === 0 ? passedHearing(courtCase, now) : undefined;
  const passed = selfCheck && unanswered && !hasPassedSince(unanswered, checkedAt, now) ? undefined : unanswered;
  const isRecent =
    checkedAt !== undefined &&
    now - Date.parse(checkedAt) < FRESH_FOR &&
    !courtCase.hearings.some((hearing) => hasPassedSince(hearing, checkedAt, now));
  const unseen = changes.filter(({ seen }) => !seen);
  return {
    courtCase,
    coming,
    passed,
    muted: mutedHearing(courtCase, now),
    unseen,
    needsChoice: doubtOf(courtCase, coming, now) !== undefined,
    needsCheck: !isRecent || passed !== undefined,
    answeredAt,
    selfCheck,
    /** Whether the last check, the court's or the person's, is recent and bears out what the card shows. */
    isFresh: isRecent && !(selfCheck?.said === 'none' && coming.length > 0),
    isStale: !isRecent && selfCheck?.said !== 'changed' && Boolean(courtCase.record ?? selfCheck),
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
