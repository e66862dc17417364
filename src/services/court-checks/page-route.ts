import { watch } from 'vue';
import type { CheckResult, Turn } from '@/interfaces/check-round';
import { isAnswered, isFound, type CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase } from '@/interfaces/court-case';
import type { PageWords } from '@/interfaces/court-page';
import { fullANumber } from '@/pipes/a-number';
import { courtFormOption } from '@/services/court-site/nationalities';
import { language, loadMessages, t } from '@/services/language/language';
import { useLock } from '@/services/lock/lock';
import { useCourt } from './court';
import { recordAnswer } from './record-answer';

function pageWords({ label, aNumber, nationality }: CourtCase, turn?: Turn): PageWords {
  return {
    turn: turn && t('courtCheck.page.turn', { name: label, ...turn }),
    skip: turn && t('courtCheck.page.skip'),
    enter: t('courtCheck.page.enter', { number: fullANumber(aNumber), nationality: courtFormOption(nationality) }),
    answered: t('courtCheck.page.answered'),
    otherNumber: t('courtCheck.page.otherNumber'),
    otherNationality: t('courtCheck.page.otherNationality'),
    goOn: t('courtCheck.page.goOn'),
  };
}

/** Lets the person run the check on the court's page. Gives nothing when they left it, or it would not open. */
export async function checkOnPage(courtCase: CourtCase, turn?: Turn): Promise<CheckResult | undefined> {
  let result: CheckResult | undefined;
  let failure: CourtAnswer = { outcome: 'checkRequired' };

  async function onAnswer(answer: CourtAnswer, otherNationality?: string) {
    // A refusal of another country that the person tried says nothing about the case as it is saved.
    if (otherNationality && !isFound(answer)) return 'stayOpen';
    if (!isAnswered(answer)) {
      failure = answer;
      return 'stayOpen';
    }
    result = await recordAnswer(courtCase, answer, otherNationality);
    // The first record stays on screen, so that the person sees whose it is.
    const isFirstRecord = isFound(answer) && !courtCase.record;
    return isFirstRecord || answer.outcome === 'nationalityRefused' ? 'stayOpen' : 'close';
  }

  await loadMessages(language.value);
  const locking = new AbortController();
  const stopWatching = watch(
    () => useLock().isLocked,
    () => locking.abort(),
  );
  const end = await useCourt()
    .visitPage({
      aNumber: courtCase.aNumber,
      nationalityOption: courtFormOption(courtCase.nationality),
      title: t('courtCheck.page.title'),
      language: language.value,
      words: pageWords(courtCase, turn),
      signal: locking.signal,
      onAnswer,
    })
    .catch(() => void (failure = { outcome: 'error' }))
    .finally(stopWatching);

  if (result) return result;
  if (end === 'done' && failure.outcome === 'checkRequired') return 'skipped';
  await recordAnswer(courtCase, failure);
  return end === 'done' ? 'failed' : undefined;
}
