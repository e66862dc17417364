import type { Hearing } from '@/interfaces/hearing';
import { hearingWhen } from '@/pipes/court-time';
import { ask } from '@/services/screen/questions';
import { locale, t } from '@/services/language/language';

/** Names the dates that would lose their reminders, and asks. */
export async function mayStopReminding(hearings: Hearing[]): Promise<boolean> {
  const stops = hearings.map((hearing) => t('courtCase.choice.stops', { when: hearingWhen(hearing, locale.value, t) }));
  const answer = await ask({
    title: t('courtCase.choice.sure'),
    lines: [...stops, t('courtCase.choice.warning')],
    choices: [{ value: 'stop', label: t('courtCase.choice.yes'), kind: 'danger' }],
  });
  return answer !== null;
}
