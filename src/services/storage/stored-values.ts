import { query, write } from './database';
import { sqlitePlatform } from './sqlite-platform';

// Small private things, such as the session and cached replies, kept in the encrypted database by name.

export async function readStored<Value>(name: string): Promise<Value | null> {
  const [row] = await query<{ sealed: string }>('SELECT sealed FROM stored_values WHERE name = ?', [name]);
  return row ? (JSON.parse(await sqlitePlatform.unseal(row.sealed)) as Value) : null;
}

export async function writeStored(name: string, value: unknown): Promise<void> {
  const sealed = await sqlitePlatform.seal(JSON.stringify(value));
  await write([
    { statement: 'INSERT OR REPLACE INTO stored_values (name, sealed) VALUES (?, ?)', values: [name, sealed] },
  ]);
}

/** Removes the named values together, or none of them. */
export function removeStored(...names: string[]): Promise<void> {
  return write(names.map((name) => ({ statement: 'DELETE FROM stored_values WHERE name = ?', values: [name] })));
}
