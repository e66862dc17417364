import { computed, ref, shallowRef, watch, type Ref } from 'vue';
import { reportFault } from '@/services/platform/faults';
import { cachedForSearch } from './article-cache';
import { useLibrary } from './library';
import { createArticleSearch } from './search-articles';

/** Few enough that typing stays smooth between them on a slow phone. */
const INDEXED_AT_A_TIME = 20;

/** The slugs that answer a question. The index is made at the first letter, and answers while it still grows. */
export function useArticleSearch(question: Ref<string>) {
  const library = useLibrary();
  const isWanted = ref(false);
  const indexed = shallowRef<{ search?: ReturnType<typeof createArticleSearch>; isWhole: boolean }>({ isWhole: false });

  watch(question, () => (isWanted.value = true));
  watch([isWanted, () => library.cards], async ([wanted], _before, onStale) => {
    if (!wanted) return;
    const stale = new AbortController();
    onStale(() => stale.abort());
    const search = createArticleSearch();
    try {
      for await (const articles of cachedForSearch(INDEXED_AT_A_TIME)) {
        if (stale.signal.aborted) return;
        for (const article of articles) search.add(article);
        indexed.value = { search, isWhole: false };
      }
    } catch (error) {
      reportFault(error);
    }
    if (!stale.signal.aborted) indexed.value = { search, isWhole: true };
  });

  return {
    slugs: computed(() => indexed.value.search?.find(question.value) ?? []),
    isWhole: computed(() => indexed.value.isWhole),
  };
}
