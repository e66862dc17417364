import { isAnswered } from '@/interfaces/court-answer';
import type { SelfCheck } from '@/interfaces/court-case';
import { useFamily } from '@/services/family/family';
import { useClock } from '@/services/platform/clock';

// What the person says of a check. None of it touches a date or a reminder.

export function recordSelfCheck(id: string, said: SelfCheck['said']): Promise<void> {
  const at = new Date(useClock().tick()).toISOString();
  return useFamily().updateCase(id, ({ failure }) => ({
    selfCheck: { at, said },
    hasMovedRelative: undefined,
    // A check that did not finish needs no more telling, but what the court said does.
    failure: failure && isAnswered(failure) ? failure : null,
  }));
}

export const answerNationalityOffer = (id: string, isAccepted: boolean) =>
  useFamily().updateCase(id, ({ nationality, offeredNationality = nationality }) => ({
    nationality: isAccepted ? offeredNationality : nationality,
    offeredNationality: undefined,
  }));
