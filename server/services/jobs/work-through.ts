/**
 * Claims and handles items until none is left. Each item handled starts another worker, up to `mostAtOnce`,
 * so an empty queue costs one query. A fault ends its own worker, and is thrown when all have ended.
 */
export async function workThrough<Item>(
  stopping: AbortSignal,
  mostAtOnce: number,
  claim: () => Promise<Item | undefined>,
  handle: (item: Item) => Promise<void>,
): Promise<void> {
  const workers = new Set<Promise<unknown>>();
  const faults: unknown[] = [];

  async function work() {
    while (!stopping.aborted) {
      const item = await claim();
      if (item === undefined) return;
      await handle(item);
      // Only now, so that an outage is probed by one call and not by many.
      if (workers.size < mostAtOnce) addWorker();
    }
  }

  function addWorker() {
    const worker = work()
      .catch((fault: unknown) => faults.push(fault))
      .finally(() => workers.delete(worker));
    workers.add(worker);
  }

  addWorker();
  while (workers.size > 0) await Promise.all(workers);
  if (faults.length > 0) throw faults[0];
}
