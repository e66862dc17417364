import { defineStore } from 'pinia';
import { number } from 'valibot';
import type { CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase } from '@/interfaces/court-case';
import { DAY, MINUTE } from '@/pipes/dates';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/turns';
import { definePreference } from '@/services/storage/preferences';
import { useCourt } from './court';

const lastRefusal = definePreference('courtRefusedAt', number());
const PAUSE_AFTER_REFUSAL = 7 * DAY;
/** So that the person does not wait for a silent court again between one page and the next. */
const PATIENCE_AFTER_ERROR = 10 * MINUTE;

/** Asks the court without its page, and stops asking once it has refused. */
export const useDirectRoute = defineStore('directRoute', () => {
  const [clock, court] = [useClock(), useCourt()];
  // One request at a time, so that a single refusal stops all the others.
  const inTurn = oneAtATime();
  let refusedAt: number | undefined;
  let failedAt = 0;
  const isWithin = (span: number, time: number) => Math.abs(clock.tick() - time) < span;

  function ask(courtCase: CourtCase): Promise<CourtAnswer> {
    if (!court.refusesEveryone) return court.askDirectly(courtCase);
    return inTurn(async () => {
      refusedAt ??= (await lastRefusal.read().catch(reportFault)) ?? 0;
      if (isWithin(PAUSE_AFTER_REFUSAL, refusedAt)) return { outcome: 'checkRequired' };
      const answer = await court.askDirectly(courtCase);
      failedAt = answer.outcome === 'error' ? clock.tick() : 0;
      if (answer.outcome === 'checkRequired') await lastRefusal.write((refusedAt = clock.tick())).catch(reportFault);
      return answer;
    });
  }

  return { ask, hasJustFailed: () => isWithin(PATIENCE_AFTER_ERROR, failedAt) };
});
