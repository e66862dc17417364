import type { ArticleKind } from '@/interfaces/article';
import { closestOf, createSearchIndex, isSmallWord, wordsOf } from '@/services/search/search-index';
import { FRAME_WORDS } from '@/services/search/small-words';
import { wordStem } from '@/services/search/word-stem';

/** What a search reads of one language of an article. */
export interface SearchedArticle {
  slug: string;
  kind: ArticleKind;
  title: string;
  summary: string;
  keywords: string;
  /** The different words of its text. */
  words: string;
}

const WEIGHTS = { title: 2, keywords: 4, summary: 1, words: 0.6, unstemmed: 2 };
/** Someone with a question needs what to do, before the news or the decision behind it. */
const GUIDE_BONUS = 1.6;
const LEAST_SHARE_OF_BEST = 0.15;
const ALWAYS_KEPT = 3;
const NEGATION = /^(no|not|nunca|never|sin|without|didnt|dont|cant|cannot|couldnt|havent|hasnt|wont)$/;

/** A phrase's stems, and each two neighbours as one term, so that "no fui" and "work permit" count as such. */
function phraseTerms(phrase: string, stem: (word: string) => string) {
  const words = wordsOf(phrase).filter((word) => NEGATION.test(word) || !isSmallWord(word));
  const terms = words.map((word) => (NEGATION.test(word) ? 'no' : stem(word)));
  return {
    stems: words.filter((word) => !NEGATION.test(word) && !FRAME_WORDS.has(word)).map(stem),
    pairs: terms.slice(1).map((term, at) => `_${terms[at]}_${term}`),
  };
}

/** The different words of a text, which is all that a search needs of it. */
export function differentWords(markdown: string): string {
  return [...new Set(wordsOf(markdown.replace(/\]\([^()\s]*\)/g, '')))].join(' ');
}

/** Either language of an article counts, since people type English terms from their notices. */
export function createArticleSearch() {
  const index = createSearchIndex<SearchedArticle, keyof typeof WEIGHTS>(WEIGHTS);
  const stems = new Map<string, string>();
  const stem = (word: string) => stems.get(word) ?? stems.set(word, wordStem(word)).get(word) ?? word;
  const termsOf = (text: string) =>
    text.split(/[,.;:]/).flatMap((phrase) => Object.values(phraseTerms(phrase, stem)).flat());

  return {
    add(article: SearchedArticle): void {
      index.add(article, {
        title: termsOf(article.title),
        keywords: termsOf(article.keywords),
        unstemmed: wordsOf(`${article.title} ${article.keywords}`).flatMap((word) =>
          isSmallWord(word) ? [] : `=${word}`,
        ),
        summary: termsOf(article.summary),
        words: article.words.split(' ').flatMap((word) => (isSmallWord(word) ? [] : stem(word))),
      });
    },

    /** The slugs of the articles that answer a question, best first. */
    find(question: string): string[] {
      const { stems: typed, pairs } = phraseTerms(question, wordStem);
      const [lone, second] = wordsOf(question).filter((word) => !isSmallWord(word));
      const terms = [
        ...typed.map((term) => ({ term, prefix: term.length > 3, forgiving: true })),
        // A lone word may be half typed, and then has no stem yet.
        ...(lone && !second ? [{ term: `=${lone}`, prefix: true, forgiving: false }] : []),
        ...pairs.map((term) => ({ term, prefix: false, forgiving: false })),
      ];
      const hits = index
        .find(terms, 'any')
        .map(({ item, score }) => ({ item: item.slug, score: item.kind === 'guide' ? score * GUIDE_BONUS : score }))
        .sort((one, other) => other.score - one.score);
      const slugs = [...new Set(hits.map(({ item }) => item))];
      // One phrase can lift the wrong article far above the right one, so a few runners-up always stay.
      return slugs.slice(0, Math.max(ALWAYS_KEPT, new Set(closestOf(hits, LEAST_SHARE_OF_BEST)).size));
    },
  };
}
