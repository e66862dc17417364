import { computed, shallowRef, watch } from 'vue';
import { uscisCaseSchema, type UscisCase, type UscisCaseDetail } from '@/interfaces/api/uscis';
import type { KeptUscisCase } from '@/interfaces/uscis-case';
import { callWithAccount } from '@/services/api/client';
import { explainFailure } from '@/services/api/failure-text';
import { accountCache } from '@/services/session/account-cache';
import { loadSession, userId } from '@/services/session/session';

const listSchema = uscisCaseSchema.array();
const cache = accountCache<KeptUscisCase[]>('uscisCases');
const kept = shallowRef<KeptUscisCase[] | null>(null);
const served = shallowRef<UscisCase[]>([]);
const failure = shallowRef('');
let edits = 0;

/** The signed-in account's cases, oldest first. */
export const uscisCases = computed(() => kept.value ?? []);
/** False until the cache or the server has given the list. */
export const isListKnown = computed(() => kept.value !== null);
/** The server's last reply. Unlike `uscisCases`, it never comes from the cache. */
export const servedCases = computed(() => served.value);
/** In words, why the last refresh failed, if it did. */
export const listFailure = computed(() => failure.value);

watch(
  userId,
  () => {
    edits++;
    kept.value = null;
    failure.value = '';
    served.value = [];
  },
  { flush: 'sync' },
);

export function findUscisCase(id?: string): KeptUscisCase | undefined {
  return uscisCases.value.find((uscisCase) => uscisCase.id === id);
}

/** Shows what was last saved on this phone, without the network. */
export async function loadUscisCases(): Promise<void> {
  await loadSession();
  if (kept.value) return;
  const cached = await cache.read();
  kept.value ??= cached;
}

async function keep(cases: KeptUscisCase[]): Promise<void> {
  if (JSON.stringify(cases) === JSON.stringify(kept.value)) return;
  kept.value = cases;
  await cache.write(cases);
}

function withKnownTimeline(fresh: UscisCase): KeptUscisCase {
  const old = findUscisCase(fresh.id);
  const isSameStatus = old?.receiptNumber === fresh.receiptNumber && old.statusChangedAt === fresh.statusChangedAt;
  return { ...fresh, timeline: isSameStatus ? old.timeline : undefined };
}

function showServed(list: UscisCase[]): Promise<void> {
  failure.value = '';
  served.value = list;
  return keep(list.map(withKnownTimeline));
}

let isWanted = false;
let running: Promise<void> | undefined;

async function fetchWhileWanted(): Promise<void> {
  await loadUscisCases();
  while (isWanted && userId.value) {
    isWanted = false;
    const editsBefore = edits;
    const outcome = await callWithAccount({ path: '/uscis-cases', reply: listSchema }).catch(explainFailure);
    // What was asked for before an edit, or for another account, would be wrong on screen.
    if (edits !== editsBefore) isWanted = true;
    else if (typeof outcome === 'string') failure.value = outcome;
    else await showServed(outcome);
  }
}

/** Asks the server for the list. A failure leaves the cases as they were, and goes to `listFailure`. */
export function refreshUscisCases(): Promise<void> {
  isWanted = true;
  running ??= fetchWhileWanted().finally(() => (running = undefined));
  return running;
}

export async function keepCase({ events, ...detail }: UscisCaseDetail): Promise<void> {
  edits++;
  // One case must not pass for the whole list.
  if (!kept.value) await refreshUscisCases();
  if (!kept.value || detail.userId !== userId.value) return;
  const at = kept.value.findIndex(({ id }) => id === detail.id);
  await keep(at < 0 ? [...kept.value, detail] : kept.value.with(at, detail));
}

export async function dropCase(id: string): Promise<void> {
  edits++;
  if (kept.value) await keep(kept.value.filter((uscisCase) => uscisCase.id !== id));
}
