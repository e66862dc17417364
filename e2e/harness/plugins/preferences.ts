import type { Options } from '../plugin';

export function preferences() {
  const values = new Map<string, string>();
  return {
    name: 'Preferences',
    values,
    methods: {
      get: ({ key }: Options) => ({ value: values.get(key) ?? null }),
      set: ({ key, value }: Options) => void values.set(key, value),
      remove: ({ key }: Options) => void values.delete(key),
      keys: () => ({ keys: [...values.keys()] }),
      clear: () => values.clear(),
    },
  };
}
