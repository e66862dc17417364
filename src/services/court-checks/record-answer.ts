import type { CheckResult } from '@/interfaces/check-round';
import { isAnswered, isFound, type CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase } from '@/interfaces/court-case';
import { useClock } from '@/services/platform/clock';
import { applyAnswer } from '@/services/court-cases/apply-answer';
import { doubtingRelatives } from '@/services/court-cases/moved-relative';
import { useFamily } from '@/services/family/family';

/** Whether the court would still be asked the same thing about this case. */
export const isSameQuestion = (current: CourtCase | undefined, asked: CourtCase) =>
  current?.id === asked.id && current.aNumber === asked.aNumber && current.nationality === asked.nationality;

function resultOf(answer: CourtAnswer, isNews: boolean): CheckResult {
  if (isFound(answer)) return isNews ? 'changed' : 'unchanged';
  return isAnswered(answer) ? 'notFound' : 'failed';
}

/** Stores an answer with the changes that it brings, unless the case was edited or deleted while it was on its way. */
export async function recordAnswer(
  asked: CourtCase,
  answer: CourtAnswer,
  offeredNationality?: string,
): Promise<CheckResult> {
  let result: CheckResult = 'skipped';
  await useFamily().changeWithoutFail((data) => {
    const current = data.cases.find((courtCase) => isSameQuestion(courtCase, asked));
    if (!current) return null;
    const now = useClock().tick();
    const { courtCase, differences } = applyAnswer(current, answer, now);
    const next = isFound(answer) ? { ...courtCase, selfCheck: undefined, offeredNationality } : courtCase;
    // A change that a quiet check found a moment before is still news to the person.
    const hasUnseen = data.changes.some(({ courtCaseId, seen }) => courtCaseId === asked.id && !seen);
    result = resultOf(answer, differences.length > 0 || hasUnseen || !current.record);
    // The history reads from its end, and should begin with the date.
    const changes = differences.toReversed().map((difference) => ({
      ...difference,
      id: crypto.randomUUID(),
      courtCaseId: asked.id,
      detectedAt: new Date(now).toISOString(),
      seen: false,
    }));
    return {
      cases: doubtingRelatives(data.cases, current, next, now).map((other) => (other === current ? next : other)),
      changes: [...data.changes, ...changes],
    };
  });
  return result;
}
