import { defineStore } from 'pinia';
import { number } from 'valibot';
import { isFound, type CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase } from '@/interfaces/court-case';
import type { VisitCourtPage } from '@/interfaces/court-page';
import { DAY } from '@/pipes/dates';
import { useCaseList } from '@/services/court-cases/case-list';
import { courtFormOption } from '@/services/court-site/nationalities';
import { useFamily } from '@/services/family/family';
import { language, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { useNetwork } from '@/services/platform/network';
import { oneAtATime } from '@/services/platform/turns';
import { definePreference } from '@/services/storage/preferences';
import { useCheckState } from './check-state';
import { useCourt } from './court';
import { isSameQuestion, recordAnswer } from './record-answer';

const lastRefusal = definePreference('courtRefusedAt', number());
const PAUSE_AFTER_REFUSAL = 7 * DAY;
const REFUSED: CourtAnswer = { outcome: 'checkRequired' };

export const useCourtChecks = defineStore('courtChecks', () => {
  const [clock, court, family, network] = [useClock(), useCourt(), useFamily(), useNetwork()];
  const { checking } = useCheckState();
  // One request at a time, so that a single refusal stops all the others.
  const requestInTurn = oneAtATime();
  const visitInTurn = oneAtATime();

  function askDirectly(courtCase: CourtCase): Promise<CourtAnswer> {
    return requestInTurn(async () => {
      const refusedAt = (await lastRefusal.read().catch(reportFault)) ?? 0;
      if (Math.abs(clock.tick() - refusedAt) < PAUSE_AFTER_REFUSAL) return REFUSED;
      const answer = await court.askDirectly(courtCase);
      // A browser has no other route, so it keeps asking.
      if (answer.outcome === 'checkRequired' && court.visitPage)
        await lastRefusal.write(clock.tick()).catch(reportFault);
      return answer;
    });
  }

  const isAnswered = ({ outcome }: CourtAnswer) => outcome !== 'checkRequired' && outcome !== 'error';

  /** Lets the person run the check on the court's page. Says whether they saw it through. */
  async function checkOnPage(courtCase: CourtCase, visit: VisitCourtPage): Promise<boolean> {
    let last = REFUSED;
    await visit({
      aNumber: courtCase.aNumber,
      nationalityOption: courtFormOption(courtCase.nationality),
      title: t('courtCase.page.title'),
      language: language.value,
      words: {
        answered: t('courtCase.page.answered'),
        otherNumber: t('courtCase.page.otherNumber'),
        goOn: t('courtCase.page.goOn'),
      },
      async onAnswer(answer) {
        if (!isAnswered(last) || isAnswered(answer)) last = answer;
        if (!isAnswered(answer)) return 'stayOpen';
        await recordAnswer(courtCase, answer);
        // The first record stays on screen, so that the person sees whose it is.
        return isFound(answer) && !courtCase.record ? 'stayOpen' : 'close';
      },
    }).catch(() => (last = isAnswered(last) ? last : { outcome: 'error' }));
    if (!isAnswered(last)) await recordAnswer(courtCase, last);
    return isAnswered(last);
  }

  const refreshable = (ids: string[]) => ids.filter((id) => !useCaseList().isPaused(id));
  const allIds = () => family.cases.map(({ id }) => id);

  /** A check that the person asked for. Where the direct route gives nothing, it shows the court's page for each case. */
  async function checkNow(ids = allIds()): Promise<void> {
    if (!network.isOnline) return;
    const wanted = refreshable(ids).filter((id) => !checking.has(id));
    wanted.forEach((id) => checking.add(id));
    let isDirectFailing = false;

    /** Says whether to go on to the next case. */
    async function check(id: string): Promise<boolean> {
      const courtCase = family.findCase(id);
      if (!courtCase) return true;
      const wasEdited = () => !isSameQuestion(family.findCase(id), courtCase);
      // Once it has failed, the person does not wait for it again between one page and the next.
      const answer = isDirectFailing ? REFUSED : await askDirectly(courtCase);
      const visit = court.visitPage;
      let goesOn = true;
      if (isAnswered(answer) || !visit) await recordAnswer(courtCase, answer);
      else {
        isDirectFailing = true;
        goesOn = await visitInTurn(async () => wasEdited() || checkOnPage(courtCase, visit));
      }
      // Saving a case starts no second check beside this one, so this one begins again.
      return wasEdited() ? check(id) : goesOn;
    }

    try {
      for (const id of wanted) {
        if (!(await check(id))) break;
        checking.delete(id);
      }
    } finally {
      wanted.forEach((id) => checking.delete(id));
    }
  }

  /** A check that the app starts by itself. It never opens the court's page, and a refusal is no news to the person. */
  async function checkQuietly(): Promise<void> {
    for (const id of refreshable(allIds())) {
      const courtCase = family.findCase(id);
      if (!network.isOnline) return;
      if (!courtCase || checking.has(id)) continue;
      const answer = await askDirectly(courtCase);
      if (answer.outcome === 'checkRequired') return;
      await recordAnswer(courtCase, answer);
    }
  }

  return { checkNow, checkQuietly };
});
