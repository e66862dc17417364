import { defineStore } from 'pinia';

/** The app's one way to a plugin or an outside service. It is a store, so a unit test can give it other methods. */
export function defineAdapter<Adapter extends object>(name: string, adapter: Adapter): () => Adapter {
  return defineStore(name, () => ({ ...adapter })) as unknown as () => Adapter;
}
