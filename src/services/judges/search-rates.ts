import type { RateSubjectKind } from '@/interfaces/grant-rate';
import { closestOf, createSearchIndex, isSmallWord, wordsOf } from '@/services/search/search-index';
import { otherPlaceNames } from './place-names';

interface Named {
  name: string;
  courts?: string[];
}
type Lists<Subject> = Record<RateSubjectKind, Subject[]>;

/** Words that people and notices put around a name. */
const AROUND_A_NAME = new Set(
  wordsOf(`hon honorable judge judges ij juez jueza jueces immigration inmigración migración court courts corte cortes
    tribunal estado state detention detención center centro service processing facility`),
);
const WEIGHTS = { name: 3, place: 1 };
const LEAST_SHARE_OF_BEST = 0.4;

/** "Mc Goings" and "De la Cruz" are also typed as one word. */
function nameTerms(name: string): string[] {
  const surname = wordsOf(name.split(',')[0] ?? '');
  return [...wordsOf(name), ...(surname.length > 1 ? [surname.join('')] : [])];
}

/** The search over judges and courts. `isExact` is false when none has every word, and the nearest are given. */
export function searchable<Subject extends Named>(lists: Lists<Subject>) {
  const index = createSearchIndex<[RateSubjectKind, Subject], keyof typeof WEIGHTS>(WEIGHTS);
  for (const court of lists.courts) {
    index.add(['courts', court], { name: nameTerms(court.name), place: wordsOf(otherPlaceNames(court.name)) });
  }
  const places = new Map<string, string[]>();
  function placeTerms(court: string) {
    if (!places.has(court)) places.set(court, wordsOf(`${court} ${otherPlaceNames(court)}`));
    return places.get(court) ?? [];
  }
  for (const judge of lists.judges) {
    index.add(['judges', judge], { name: nameTerms(judge.name), place: (judge.courts ?? []).flatMap(placeTerms) });
  }

  return (query: string): Lists<Subject> & { isExact: boolean } => {
    const typed = wordsOf(query);
    const telling = typed.filter((word) => !isSmallWord(word) && !AROUND_A_NAME.has(word));
    // Alone, such a word may be a name or its start, as "Corte" is of "Cortes".
    const words = telling.length > 0 ? telling : typed;
    const terms = words.map((term) => ({ term, prefix: true, forgiving: true }));

    const exact = index.find(terms, 'every').map(({ item }) => item);
    const nearest = () =>
      index.find(
        terms.filter(({ term }) => term.length > 2),
        'any',
      );
    const found = exact.length > 0 ? exact : closestOf(nearest(), LEAST_SHARE_OF_BEST);
    const ofKind = (wanted: RateSubjectKind) => found.filter(([kind]) => kind === wanted).map(([, subject]) => subject);
    return { courts: ofKind('courts'), judges: ofKind('judges'), isExact: exact.length > 0 };
  };
}
