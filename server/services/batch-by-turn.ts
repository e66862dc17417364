import { setImmediate as nextTurn } from 'node:timers/promises';

/** Gathers the keys asked for in one turn of the event loop, and looks them up together. Nothing is kept. */
export function batchByTurn<Value>(lookUp: (keys: string[]) => Promise<Map<string, Value>>) {
  let open: { keys: string[]; values: Promise<Map<string, Value>> } | undefined;

  function startBatch() {
    const keys: string[] = [];
    const values = nextTurn().then(() => {
      open = undefined;
      return lookUp(keys);
    });
    return { keys, values };
  }

  return async (key: string): Promise<Value | undefined> => {
    open ??= startBatch();
    open.keys.push(key);
    return (await open.values).get(key);
  };
}
