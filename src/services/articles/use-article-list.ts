import { computed, type Ref } from 'vue';
import type { ArticleKind } from '@/interfaces/article';
import { language } from '@/services/language/language';
import { inReadersLanguage, listOfKind } from './arrange-articles';
import { useLibrary } from './library';
import { useArticleSearch } from './use-article-search';

/** Offered when a search finds nothing. */
const MAIN_GUIDES = ['checking-your-hearing', 'hearing-day', 'missed-hearing', 'changing-your-address', 'free-help'];

/** The articles of one kind or, during a search, the matches of every kind. */
export function useArticleList(kind: Ref<ArticleKind>, question: Ref<string>) {
  const library = useLibrary();
  const search = useArticleSearch(question);

  const readable = computed(() => inReadersLanguage(library.cards ?? [], language.value));
  const bySlug = computed(() => new Map(readable.value.map((card) => [card.slug, card])));
  const cardsOf = (slugs: string[]) => slugs.flatMap((slug) => bySlug.value.get(slug) ?? []);
  const isSearching = computed(() => question.value.trim() !== '');
  const list = computed(() =>
    isSearching.value ? cardsOf(search.slugs.value) : listOfKind(readable.value, kind.value),
  );

  return {
    list,
    isSearching,
    foundNothing: computed(() => isSearching.value && search.isWhole.value && list.value.length === 0),
    mainGuides: computed(() => cardsOf(MAIN_GUIDES)),
  };
}
