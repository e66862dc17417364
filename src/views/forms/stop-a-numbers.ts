import { judgeOutgoingFields, type StopANumbers } from '@/services/api/outgoing-text';
import { t } from '@/services/language/language';
import { ask } from '@/services/screen/questions';

const errors = (names: string[], text: string) => Object.fromEntries(names.map((name) => [name, text]));

export const stopANumbers: StopANumbers = async (prose, formatted) => {
  const { stopped, doubtful } = judgeOutgoingFields(prose, formatted);
  if (stopped.length > 0) return errors(stopped, t('api.holdsANumber'));
  if (doubtful.length === 0) return null;
  const answer = await ask({
    title: t('api.digits.title'),
    lines: [t('api.digits.text')],
    choices: [{ value: 'send', label: t('api.digits.send'), kind: 'soft' }],
    dismissLabel: t('api.digits.change'),
  });
  return answer ? null : errors(doubtful, t('api.digits.takeOut'));
};
