import { storeToRefs } from 'pinia';
import { computed, shallowRef, watch, type Ref } from 'vue';
import type { ArticleCard, ArticleKind } from '@/interfaces/article';
import { language } from '@/services/language/language';
import { bestMatchesFirst, inReadersLanguage, listOfKind } from './arrange-articles';
import { cachedCards, searchCache } from './article-cache';
import { useLibrary } from './library';

/** The articles of one kind or, during a search, the matches of every kind. */
export function useArticleList(kind: Ref<ArticleKind>, search: Ref<string>) {
  const { cacheVersion } = storeToRefs(useLibrary());
  const cards = shallowRef<ArticleCard[] | null>(null);
  const matches = shallowRef<Map<string, number> | null>(null);

  // The database answers in order, so the last answer is the newest. If it fails, so does the update, which is shown.
  watch(cacheVersion, async () => (cards.value = await cachedCards().catch(() => cards.value ?? [])), {
    immediate: true,
  });
  watch([search, cacheVersion], async ([typed]) => {
    const found = typed.trim() ? await searchCache(typed).catch(() => new Map<string, number>()) : null;
    if (typed === search.value) matches.value = found;
  });

  const readable = computed(() => inReadersLanguage(cards.value ?? [], language.value));
  const ofKind = computed(() => listOfKind(readable.value, kind.value));

  return {
    list: computed(() => (matches.value ? bestMatchesFirst(readable.value, matches.value) : ofKind.value)),
    isSearching: computed(() => matches.value !== null),
    /** How many articles the phone holds, or null until that is known. */
    held: computed(() => cards.value?.length ?? null),
  };
}
