import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A stand-in's memory. It outlives a restart, or the demo would see changes that nobody made. */
export function savedMap<Value>(dataDir: string, name: string) {
  const file = join(dataDir, `stand-in-${name}.json`);
  const entries = new Map(existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as [string, Value][]) : []);
  return {
    get: (key: string) => entries.get(key),
    entries: () => [...entries],
    /** `undefined` removes the entry. */
    set(key: string, value: Value | undefined) {
      if (value === undefined) entries.delete(key);
      else entries.set(key, value);
      writeFileSync(`${file}.new`, JSON.stringify([...entries]));
      renameSync(`${file}.new`, file);
    },
  };
}
