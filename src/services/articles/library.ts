import { readonly, ref, watch } from 'vue';
import { articleChangesSchema, articleListSchema } from '@/interfaces/api/articles';
import { ARTICLES_PER_DOWNLOAD, planUpdate, shelfSums } from '@/interfaces/article-shelves';
import { ApiFailure } from '@/services/http/api-failure';
import { callWithoutAccount } from '@/services/api/client';
import { reportFault } from '@/services/platform/faults';
import { onResume } from '@/services/platform/lifecycle';
import { isOnline } from '@/services/platform/network';
import { oneAtATime } from '@/services/platform/one-at-a-time';
import { cacheArticles, cachedRevisions, uncacheRevisions } from './article-cache';

const state = ref<'running' | 'done' | 'failed'>('running');
const version = ref(0);
const inTurn = oneAtATime();
let waiting: Promise<void> | undefined;

/** How the last update of the phone's copy went. */
export const updateState = readonly(state);
/** Goes up when screens should read the cache again. */
export const cacheVersion = readonly(version);

async function downloadChanges(): Promise<void> {
  const held = await cachedRevisions();
  const query = { sums: held.length > 0 ? shelfSums(held) : undefined };
  const changes = await callWithoutAccount({ path: '/articles/changes', query, reply: articleChangesSchema });
  const { download, remove } = planUpdate(held, changes);

  let isComplete = true;
  try {
    for (let start = 0; start < download.length; start += ARTICLES_PER_DOWNLOAD) {
      const revisions = download.slice(start, start + ARTICLES_PER_DOWNLOAD);
      const articles = await callWithoutAccount({ path: '/articles', query: { revisions }, reply: articleListSchema });
      await cacheArticles(articles, new Date().toISOString());
      isComplete &&= articles.length === revisions.length;
      // The first batch has the guides, which need not wait for the rest.
      if (start === 0 && download.length > ARTICLES_PER_DOWNLOAD) version.value += 1;
    }
    // Last, because an edited article's old revision is among these, and must stay until the new one is here.
    if (isComplete) await uncacheRevisions(remove);
  } finally {
    if (download.length + remove.length > 0) version.value += 1;
  }
  if (!isComplete) throw new ApiFailure('serverFault');
}

async function update(): Promise<void> {
  waiting = undefined;
  state.value = isOnline.value ? 'running' : 'failed';
  if (!isOnline.value) return;
  try {
    await downloadChanges();
    state.value = 'done';
  } catch (error) {
    if (!(error instanceof ApiFailure)) reportFault(error);
    state.value = 'failed';
  }
}

/**
 * Brings the phone's copy level with the server. It takes the whole library and names no account, so the server never
 * learns which article someone reads. It never rejects: see `updateState`.
 */
export function updateLibrary(): Promise<void> {
  // An update in progress may have asked too early, so one more follows it, however many callers want that.
  return (waiting ??= inTurn(update));
}

/** Keeps the guides on the phone before they are needed, which may be in a courthouse with no signal. */
export function keepLibraryFresh(): void {
  watch(isOnline, updateLibrary, { immediate: true });
  onResume(updateLibrary);
}
