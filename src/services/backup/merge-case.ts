import type { CourtCase, Difference } from '@/interfaces/court-case';
import type { SavedHearing } from '@/interfaces/hearing';
import { applyAnswer } from '@/services/court-cases/apply-answer';
import { agree, answerTime, comingHearings } from '@/services/court-cases/coming-hearings';
import { isPast } from '@/services/family/hearing-phase';

/** The copy's word from the court counts as an answer that came when the copy says, so it keeps its true age. */
function withCourtsNews(own: CourtCase, copy: CourtCase, at: string) {
  if (!copy.record) return { courtCase: own, differences: [] };
  const { confirmedAt, ...record } = copy.record;
  const hearing = copy.hearings.find(({ source }) => source === 'listed');
  return applyAnswer({ ...own, nationality: copy.nationality }, { ...record, hearing }, Date.parse(at));
}

/**
 * One person's case on this phone, with what a copy knows that is newer. The name and the reminders stay the phone's.
 * A typed date is only ever added: where two differ, the card asks the person to choose.
 */
export function mergeCase(
  own: CourtCase,
  copy: CourtCase,
  now: number,
): { courtCase: CourtCase; differences: Difference[] } {
  const copyAnswered = answerTime(copy, now) ?? '';
  const hasNews = copyAnswered > (own.record?.confirmedAt ?? '');
  const { courtCase, differences } = hasNews
    ? withCourtsNews(own, copy, copyAnswered)
    : { courtCase: own, differences: [] };

  const isTypedLater = !own.hearingsEditedAt || (copy.hearingsEditedAt ?? '') > own.hearingsEditedAt;
  // With no date here, one that was removed on purpose may come back. That is the smaller harm.
  const takesTyped = isTypedLater || comingHearings(courtCase, now).length === 0;
  const isWanted = ({ source }: SavedHearing) => (source === 'notice' ? takesTyped : source === 'dropped' && hasNews);
  const added = copy.hearings.filter(
    (hearing) => isWanted(hearing) && !isPast(hearing, now) && !courtCase.hearings.some((one) => agree(one, hearing)),
  );
  return {
    courtCase: added.length > 0 ? { ...courtCase, hearings: [...courtCase.hearings, ...added] } : courtCase,
    differences,
  };
}
