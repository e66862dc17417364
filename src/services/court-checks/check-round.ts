import { defineStore } from 'pinia';
import type { CheckRound } from '@/interfaces/check-round';
import { isAnswered } from '@/interfaces/court-answer';
import type { CourtCase } from '@/interfaces/court-case';
import { dayIn } from '@/pipes/dates';
import { useCaseList } from '@/services/court-cases/case-list';
import { lastCheckTime } from '@/services/court-cases/self-check';
import { useFamily } from '@/services/family/family';
import { useClock } from '@/services/platform/clock';
import { useCourtChecks } from './check-cases';
import { useCheckState } from './check-state';
import { useDirectRoute } from './direct-route';

/** Takes the person through every case, and keeps what came of each for the summary. */
export const useCheckRound = defineStore('checkRound', () => {
  const [caseList, checks, state] = [useCaseList(), useCourtChecks(), useCheckState()];
  const [clock, direct, family] = [useClock(), useDirectRoute(), useFamily()];
  const today = () => dayIn(clock.zone, clock.tick());

  /** "No case found" is an answer too, or a round that was left would begin with that case every time. */
  function wasAnsweredToday(courtCase: CourtCase): boolean {
    const { failure } = courtCase;
    const times = [lastCheckTime(courtCase, clock.now), failure && isAnswered(failure) && failure.at];
    return times.some((time) => time && dayIn(clock.zone, Date.parse(time)) === today());
  }

  function plan(isDone: (courtCase: CourtCase) => boolean): CheckRound {
    const age = (courtCase: CourtCase) => lastCheckTime(courtCase, clock.now) ?? '';
    const round: CheckRound = { day: today(), status: 'running', dueIds: [], doneTodayIds: [], results: {} };
    for (const courtCase of family.cases.toSorted((a, b) => age(a).localeCompare(age(b)))) {
      if (caseList.isPaused(courtCase.id)) round.results[courtCase.id] = 'paused';
      else (isDone(courtCase) ? round.doneTodayIds : round.dueIds).push(courtCase.id);
    }
    return round;
  }

  /** Says whether the person saw it through. */
  async function checkRest({ dueIds, doneTodayIds, results }: CheckRound): Promise<boolean> {
    for (const [index, id] of dueIds.entries()) {
      results[id] ??= await checks.check(id, { place: index + 1, total: dueIds.length });
      if (!results[id]) return false;
    }
    for (const [index, id] of doneTodayIds.entries()) {
      const isWorthAsking = index + dueIds.length === 0 || !direct.hasJustFailed();
      results[id] ??= (isWorthAsking && (await checks.checkQuietly(id))) || 'doneToday';
    }
    return true;
  }

  async function run(planned: CheckRound): Promise<void> {
    state.round = { ...planned, status: 'running' };
    const { round } = state;
    try {
      if (await checkRest(round)) round.status = 'ended';
    } finally {
      if (round.status === 'running') round.status = 'left';
    }
  }

  /** Goes on with a round that was left today, or starts one. */
  async function checkAll(): Promise<void> {
    await family.loadRest();
    const { round } = state;
    const [only, second] = family.cases;
    if (!only || round?.status === 'running') return;
    if (!second) await checks.check(only.id);
    else if (round?.status !== 'left' || round.day !== today()) await run(plan(wasAnsweredToday));
    else {
      // Meanwhile the person may have added a case, or checked one by itself.
      const { dueIds, doneTodayIds, results } = plan(wasAnsweredToday);
      const behind = round.dueIds.filter((id) => round.results[id]);
      const isAhead = (id: string) => !behind.includes(id);
      await run({
        ...round,
        dueIds: [...behind, ...dueIds.filter(isAhead)],
        doneTodayIds: doneTodayIds.filter(isAhead),
        results: { ...results, ...round.results },
      });
    }
  }

  /** A round that skips nobody, since a date can change on the day itself. */
  async function checkAllAgain(): Promise<void> {
    if (state.round?.status !== 'running') await run(plan(() => false));
  }

  /** Ends a round that was left, so that its summary shows. */
  function end(): void {
    const { round } = state;
    if (round?.status !== 'left') return;
    for (const id of round.dueIds) round.results[id] ??= 'skipped';
    for (const id of round.doneTodayIds) round.results[id] ??= 'doneToday';
    round.status = 'ended';
  }

  return { checkAll, checkAllAgain, end };
});
