import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import type { Reserve } from '@/interfaces/storage';

// SQLite needs free space for its journal even to change one row, so the room is held in files of its own.
const FOLDER = { path: 'reserve', directory: Directory.LibraryNoCloud };
const PARTS = ['1', '2', '3', '4'];
/** Several times what one answer from the court and its journal take. */
const PART_BYTES = 128 * 1024;

const partAt = (name: string) => ({ ...FOLDER, path: `${FOLDER.path}/${name}` });

// There is no folder until the first part is written.
const heldParts = () =>
  Filesystem.readdir(FOLDER).then(
    ({ files }) => files,
    () => [],
  );

export const reserve: Reserve = {
  async fill() {
    const whole = (await heldParts()).filter(({ size }) => size === PART_BYTES).map(({ name }) => name);
    const data = '.'.repeat(PART_BYTES);
    for (const name of PARTS.filter((part) => !whole.includes(part)))
      await Filesystem.writeFile({ ...partAt(name), data, encoding: Encoding.UTF8, recursive: true });
  },
  async releasePart() {
    const [part] = await heldParts();
    if (part) await Filesystem.deleteFile(partAt(part.name));
    return part !== undefined;
  },
};
