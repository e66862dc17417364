import type { Translate } from '@/interfaces/language';

const MOST_NAMED = 5;

/** "Ana, Luis and Rosa", or the first few "and 7 more". */
export function nameList(people: { label: string }[], locale: string, t: Translate): string {
  const names = people.map(({ label }) => label);
  const unnamed = names.length > MOST_NAMED ? names.splice(MOST_NAMED - 1) : [];
  if (unnamed.length > 0) names.push(t('court.family.more', { count: unnamed.length }));
  return new Intl.ListFormat(locale).format(names);
}
