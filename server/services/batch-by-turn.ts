import { setImmediate as nextTurn } from 'node:timers/promises';

/** Larger batches would leave the server and the database waiting for each other in turn. */
const MOST_KEYS = 8;

/** Gathers the keys asked for in one turn of the event loop, and looks them up together. Nothing is kept. */
export function batchByTurn<Value>(lookUp: (keys: string[]) => Promise<Map<string, Value>>) {
  let open: { keys: string[]; values: Promise<Map<string, Value>> } | undefined;

  function startBatch() {
    const keys: string[] = [];
    const values = nextTurn().then(() => {
      if (open?.keys === keys) open = undefined;
      return lookUp(keys);
    });
    return { keys, values };
  }

  return async (key: string): Promise<Value | undefined> => {
    if (!open || open.keys.length >= MOST_KEYS) open = startBatch();
    open.keys.push(key);
    return (await open.values).get(key);
  };
}
