import type { CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase } from '@/interfaces/court-case';
import { useClock } from '@/services/platform/clock';
import { applyAnswer } from '@/services/court-cases/apply-answer';
import { useFamily } from '@/services/family/family';

/** Whether the court would still be asked the same thing about this case. */
export const isSameQuestion = (current: CourtCase | undefined, asked: CourtCase) =>
  current?.id === asked.id && current.aNumber === asked.aNumber && current.nationality === asked.nationality;

/** Stores an answer with the changes that it brings, unless the case was edited or deleted while it was on its way. */
export function recordAnswer(asked: CourtCase, answer: CourtAnswer): Promise<void> {
  return useFamily().changeWithoutFail((data) => {
    const current = data.cases.find((courtCase) => isSameQuestion(courtCase, asked));
    if (!current) return null;
    const now = useClock().tick();
    const { courtCase, differences } = applyAnswer(current, answer, now);
    // The history reads from its end, and should begin with the date.
    const changes = differences.toReversed().map((difference) => ({
      ...difference,
      id: crypto.randomUUID(),
      courtCaseId: asked.id,
      detectedAt: new Date(now).toISOString(),
      seen: false,
    }));
    return {
      cases: data.cases.map((other) => (other === current ? courtCase : other)),
      changes: [...data.changes, ...changes],
    };
  });
}
