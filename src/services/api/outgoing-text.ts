import { judgeFreeText } from '@/interfaces/free-text';
import { ask } from '@/services/screen/questions';
import { savedANumbers } from '@/services/court-cases/cases';
import { t } from '@/services/language/language';

function textsIn(value: unknown): string[] {
  if (typeof value === 'string' || typeof value === 'number') return [String(value)];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(textsIn) : [];
}

/** Whether any text or number in the value, however deep, holds one of this phone's A-Numbers. */
export function holdsSavedANumber(value: unknown): boolean {
  const saved = savedANumbers();
  return saved.length > 0 && textsIn(value).some((text) => judgeFreeText(text, saved) === 'saved');
}

/**
 * What a form runs before it sends. Gives null when all may go, and otherwise the error to show beside each field.
 * `prose` is labels and messages: anything that is plainly an A-Number stops there, and the person is asked about
 * other long numbers. `formatted` is fields with rules of their own, such as a phone: only saved A-Numbers stop there.
 */
export async function stopANumbers<Prose extends string, Formatted extends string = never>(
  prose: Record<Prose, string>,
  formatted?: Record<Formatted, string>,
): Promise<Partial<Record<Prose | Formatted, string>> | null> {
  const saved = savedANumbers();
  const fieldsJudged = (fields: Record<string, string>, verdicts: string[]) =>
    Object.entries(fields).flatMap(([name, text]) => (verdicts.includes(judgeFreeText(text, saved)) ? [name] : []));
  const errors = (names: string[], text: string) =>
    Object.fromEntries(names.map((name) => [name, text])) as Partial<Record<Prose | Formatted, string>>;

  const stopped = [...fieldsJudged(prose, ['saved', 'plain']), ...fieldsJudged(formatted ?? {}, ['saved'])];
  if (stopped.length > 0) return errors(stopped, t('api.holdsANumber'));

  const doubtful = fieldsJudged(prose, ['doubtful']);
  if (doubtful.length === 0) return null;
  const answer = await ask({
    title: t('api.digits.title'),
    lines: [t('api.digits.text')],
    choices: [{ value: 'send', label: t('api.digits.send'), kind: 'soft' }],
    dismissLabel: t('api.digits.change'),
  });
  return answer ? null : errors(doubtful, t('api.digits.takeOut'));
}
