import type { CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase } from '@/interfaces/court-case';
import { readClock } from '@/services/app/clock';
import { applyAnswer } from './apply-answer';
import { changeCourtData } from './cases';

/** Stores an answer with the changes that it brings, unless the case became someone else's while it was on its way. */
export function recordAnswer(asked: CourtCase, answer: CourtAnswer): Promise<void> {
  return changeCourtData(
    (data) => {
      const current = data.cases.find(({ id, aNumber }) => id === asked.id && aNumber === asked.aNumber);
      if (!current) return data;
      const now = readClock();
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
    },
    { news: true },
  );
}
