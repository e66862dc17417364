import type { SubjectRate } from '@/interfaces/api/grant-rates';
import { foldText } from '@/interfaces/typed-text';

/** Words that people type around a name. */
const TITLES = /\b(hon|judge|jueza?|immigration|inmigracion|court|corte|tribunal|de)\b/g;
const SPANISH_CITIES = { 'new york': 'nueva york', 'new orleans': 'nueva orleans', philadelphia: 'filadelfia' };

function searchText({ name, courts = [] }: SubjectRate): string {
  const text = foldText([name, ...courts].join(' '));
  const spanish = Object.entries(SPANISH_CITIES).flatMap(([english, other]) => (text.includes(english) ? other : []));
  // "O'Brien" and "Mc Goings" are also typed as one word.
  return [text, foldText(name).replace(/[^\p{L},]/gu, ''), ...spanish].join(' ');
}

/** Puts judges or courts in alphabetical order, and gives the search over them. It never leaves the phone. */
export function searchable(subjects: SubjectRate[]): (query: string) => SubjectRate[] {
  const entries = subjects
    .map((subject) => ({ subject, text: searchText(subject) }))
    .sort((one, other) => (one.text < other.text ? -1 : 1));

  return (query) => {
    // Alone, such a word may be the start of a name, as "Corte" is of "Cortes".
    const typed = foldText(query).replace(/['’]/g, '');
    const words = (typed.replace(TITLES, '').trim() || typed).split(/[^\p{L}\p{N}]+/u);
    return entries.filter(({ text }) => words.every((word) => text.includes(word))).map(({ subject }) => subject);
  };
}
