import { PGlite } from '@electric-sql/pglite';
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// In node_modules, so that it goes when another version of PGlite is installed by `npm ci`.
const CACHE = fileURLToPath(new URL('../../node_modules/.cache/', import.meta.url));
const BLANK = join(CACHE, 'blank-database');

async function makeBlank() {
  mkdirSync(CACHE, { recursive: true });
  const draft = mkdtempSync(`${BLANK}-`);
  await (await PGlite.create(draft)).close();
  try {
    renameSync(draft, BLANK);
  } catch (error) {
    // Another test made it meanwhile.
    if (!existsSync(BLANK)) throw error;
    rmSync(draft, { recursive: true });
  }
}

/** A DATA_DIR whose embedded database has no table yet. Copying one takes a twentieth of the time of making one. */
export async function newDataFolder(folder = mkdtempSync(join(tmpdir(), 'tracker-test-'))) {
  if (!existsSync(BLANK)) await makeBlank();
  cpSync(BLANK, join(folder, 'database'), { recursive: true });
  return folder;
}
