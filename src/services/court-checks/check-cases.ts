import { defineStore } from 'pinia';
import type { CheckResult, Turn } from '@/interfaces/check-round';
import { isAnswered } from '@/interfaces/court-answer';
import { isExample, type CourtCase } from '@/interfaces/court-case';
import { useCaseList } from '@/services/court-cases/case-list';
import { useFamily } from '@/services/family/family';
import { useNetwork } from '@/services/platform/network';
import { oneAtATime } from '@/services/platform/turns';
import { useCheckState } from './check-state';
import { useCourt } from './court';
import { useDirectRoute } from './direct-route';
import { refreshExample } from './example-case';
import { checkOnPage } from './page-route';
import { isSameQuestion, recordAnswer } from './record-answer';

export const useCourtChecks = defineStore('courtChecks', () => {
  const [caseList, court, direct] = [useCaseList(), useCourt(), useDirectRoute()];
  const [family, network] = [useFamily(), useNetwork()];
  const { checking } = useCheckState();
  const visitInTurn = oneAtATime();

  async function tryBothRoutes(courtCase: CourtCase, turn?: Turn): Promise<CheckResult | undefined> {
    if (isExample(courtCase)) return refreshExample(courtCase.id);
    const answer = turn && turn.place > 1 && direct.hasJustFailed() ? undefined : await direct.ask(courtCase);
    const needsPage = !answer || answer.outcome === 'checkRequired' || (!isAnswered(answer) && court.refusesEveryone);
    if (!needsPage) return recordAnswer(courtCase, answer);
    return visitInTurn(async () =>
      isSameQuestion(family.findCase(courtCase.id), courtCase) ? checkOnPage(courtCase, turn) : 'skipped',
    );
  }

  /**
   * A check that the person asked for. Where the direct route gives nothing, it shows the court's page. It gives no
   * result when they left that page, or it would not open.
   */
  async function check(id: string, turn?: Turn): Promise<CheckResult | undefined> {
    if (caseList.isPaused(id)) return 'paused';
    if (checking.has(id)) return 'skipped';
    if (!network.isOnline) return undefined;
    checking.add(id);
    try {
      // Saving a case starts no second check beside this one, so after an edit this one begins again.
      for (let asked = family.findCase(id); asked; asked = family.findCase(id)) {
        const result = await tryBothRoutes(asked, turn);
        if (isSameQuestion(family.findCase(id), asked)) return result;
      }
      return 'skipped';
    } finally {
      checking.delete(id);
    }
  }

  /** A check that takes nothing of the person. It never opens the court's page, and a refusal is no news to them. */
  async function checkQuietly(id: string): Promise<CheckResult | undefined> {
    const courtCase = family.findCase(id);
    if (!courtCase || !network.isOnline || checking.has(id) || caseList.isPaused(id)) return undefined;
    if (isExample(courtCase)) return refreshExample(id);
    const answer = await direct.ask(courtCase);
    return answer.outcome === 'checkRequired' ? undefined : recordAnswer(courtCase, answer);
  }

  async function checkAllQuietly(): Promise<void> {
    for (const { id } of family.cases) await checkQuietly(id);
  }

  return { check, checkQuietly, checkAllQuietly };
});
