import type { RawQuery } from '../../interfaces/core';

/** A read, or an update in place, still works on a full disk. A new table has to grow a file. */
export const WRITE_PROBE = 'create temporary table health_probe on commit drop as select 1';

const REST_MS = 1000;

/** Anyone may ask, without limit, so callers share one probe and its result stands for a second. */
export function createHealthCheck(query: RawQuery): () => Promise<unknown> {
  let latest: Promise<unknown> | undefined;
  const expire = () => void setTimeout(() => (latest = undefined), REST_MS).unref();
  return () => (latest ??= query({ text: WRITE_PROBE }).finally(expire));
}
