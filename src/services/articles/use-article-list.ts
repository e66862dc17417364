import { computed, shallowRef, watch, type Ref } from 'vue';
import type { ArticleCard, ArticleKind } from '@/interfaces/article';
import { language } from '@/services/language/language';
import { bestMatchesFirst, inReadersLanguage, listOfKind } from './arrange-articles';
import { cachedCards, cachedSlugsMatching } from './article-cache';
import { cacheVersion } from './library';

/** The articles of one kind or, during a search, the matches of every kind. */
export function useArticleList(kind: Ref<ArticleKind>, search: Ref<string>) {
  const cards = shallowRef<ArticleCard[] | null>(null);
  const matches = shallowRef<{ search: string; slugs: Set<string> } | null>(null);

  // The database answers in order, so the last answer is the newest. If it fails, so does the update, which is shown.
  watch(cacheVersion, async () => (cards.value = await cachedCards().catch(() => cards.value ?? [])), {
    immediate: true,
  });
  watch([search, cacheVersion], async ([typed]) => {
    const slugs = typed.trim() && (await cachedSlugsMatching(typed).catch(() => new Set<string>()));
    if (typed === search.value) matches.value = slugs ? { search: typed, slugs } : null;
  });

  const readable = computed(() => inReadersLanguage(cards.value ?? [], language.value));
  const list = computed(() => {
    const found = matches.value;
    if (!found) return listOfKind(readable.value, kind.value);
    return bestMatchesFirst(
      readable.value.filter(({ slug }) => found.slugs.has(slug)),
      found.search,
    );
  });

  return {
    list,
    isSearching: computed(() => matches.value !== null),
    /** How many articles the phone holds, or null until that is known. */
    held: computed(() => cards.value?.length ?? null),
  };
}
