import { defineStore } from 'pinia';
import { ref, watch } from 'vue';
import { articleChangesSchema, articleListSchema } from '@/interfaces/api/articles';
import { ARTICLES_PER_DOWNLOAD, planUpdate, shelfSums } from '@/interfaces/article-shelves';
import { ApiFailure, reportUnexpected } from '@/services/http/api-failure';
import { callWithoutAccount } from '@/services/api/client';
import { useLifecycle } from '@/services/platform/lifecycle';
import { useNetwork } from '@/services/platform/network';
import { coalesced } from '@/services/platform/turns';
import { cacheArticles, cachedRevisions, uncacheRevisions } from './article-cache';

export const useLibrary = defineStore('library', () => {
  const network = useNetwork();
  /** How the last update of the phone's copy went. */
  const updateState = ref<'running' | 'done' | 'failed'>('running');
  /** Goes up when screens should read the cache again. */
  const cacheVersion = ref(0);

  async function downloadChanges(): Promise<void> {
    const held = await cachedRevisions();
    const query = { sums: held.length > 0 ? shelfSums(held) : undefined };
    const changes = await callWithoutAccount({ path: '/articles/changes', query, reply: articleChangesSchema });
    const { download, remove } = planUpdate(held, changes);

    let isComplete = true;
    try {
      for (let start = 0; start < download.length; start += ARTICLES_PER_DOWNLOAD) {
        const revisions = download.slice(start, start + ARTICLES_PER_DOWNLOAD);
        const articles = await callWithoutAccount({
          path: '/articles',
          query: { revisions },
          reply: articleListSchema,
        });
        await cacheArticles(articles, new Date().toISOString());
        isComplete &&= articles.length === revisions.length;
        // The first batch has the guides, which need not wait for the rest.
        if (start === 0 && download.length > ARTICLES_PER_DOWNLOAD) cacheVersion.value += 1;
      }
      // Last, because an edited article's old revision is among these, and must stay until the new one is here.
      if (isComplete) await uncacheRevisions(remove);
    } finally {
      if (download.length + remove.length > 0) cacheVersion.value += 1;
    }
    if (!isComplete) throw new ApiFailure('serverFault');
  }

  /**
   * Brings the phone's copy level with the server. It takes the whole library and names no account, so the server never
   * learns which article someone reads. It never rejects: see `updateState`.
   */
  const update = coalesced(async () => {
    updateState.value = network.isOnline ? 'running' : 'failed';
    if (!network.isOnline) return;
    try {
      await downloadChanges();
      updateState.value = 'done';
    } catch (error) {
      reportUnexpected(error);
      updateState.value = 'failed';
    }
  });

  /** Keeps the guides on the phone before they are needed, which may be in a courthouse with no signal. */
  function start(): void {
    watch(() => network.isOnline, update, { immediate: true });
    useLifecycle().onResume(update);
  }

  return { updateState, cacheVersion, update, start };
});
