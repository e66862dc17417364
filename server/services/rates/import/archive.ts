import { open, type FileHandle } from 'node:fs/promises';
import { posix } from 'node:path';
import { configure, Reader, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { reasonOf } from '../../errors';
import { ImportRefused } from './import-refused';
import { inflateEntry } from './inflate-entry';

configure({ useWebWorkers: false });

/** EOIR's archive has one for each table of its database. */
const MAX_MEMBERS = 1000;

/** Node's own `openAsBlob` reports a wrong size from 4 GB on. */
class FileReader extends Reader<FileHandle> {
  constructor(
    private readonly file: FileHandle,
    size: number,
  ) {
    super(file);
    this.size = size;
  }

  override async readUint8Array(position: number, length: number): Promise<Uint8Array> {
    const buffer = new Uint8Array(Math.max(0, Math.min(length, this.size - position)));
    const { bytesRead } = await this.file.read({ buffer, position });
    return buffer.subarray(0, bytesRead);
  }
}

export interface Member {
  name: string;
  path: string;
  size: number;
  /** Inflates the member piece by piece, and checks its CRC at the end. */
  read(onChunk: (chunk: Buffer) => void): Promise<void>;
}

export interface Archive {
  find(name: string): Member | undefined;
  require(name: string): Member;
}

function asMember(name: string, entry: FileEntry): Member {
  return {
    name,
    path: entry.filename,
    size: entry.uncompressedSize,
    read: (onChunk) =>
      inflateEntry(entry, onChunk).catch((error: unknown) => {
        throw error instanceof ImportRefused ? error : new ImportRefused(`${name} is damaged: ${reasonOf(error)}.`);
      }),
  };
}

async function listFiles(file: FileHandle): Promise<FileEntry[]> {
  const files: FileEntry[] = [];
  let members = 0;
  try {
    for await (const entry of new ZipReader(new FileReader(file, (await file.stat()).size)).getEntriesGenerator()) {
      if (++members > MAX_MEMBERS) break;
      if (!entry.directory) files.push(entry);
    }
  } catch (error) {
    throw new ImportRefused(`The archive is cut off or is not a ZIP file: ${reasonOf(error)}.`);
  }
  if (members > MAX_MEMBERS) throw new ImportRefused(`The archive has over ${MAX_MEMBERS} members.`);
  return files;
}

export async function withEntries<Result>(
  path: string,
  use: (entries: FileEntry[]) => Promise<Result>,
): Promise<Result> {
  const file = await open(path).catch((error: unknown) => {
    throw new ImportRefused(`The archive cannot be opened: ${reasonOf(error)}.`);
  });
  try {
    return await use(await listFiles(file));
  } finally {
    await file.close();
  }
}

/** Opens a ZIP file for the time of `use`. Members are found by file name, in any folder and letter case. */
export function withArchive<Result>(path: string, use: (archive: Archive) => Promise<Result>): Promise<Result> {
  return withEntries(path, (entries) => {
    function find(name: string) {
      const [entry, another] = entries.filter(
        ({ filename }) => posix.basename(filename.replaceAll('\\', '/')).toLowerCase() === name.toLowerCase(),
      );
      if (another) throw new ImportRefused(`The archive has more than one ${name}.`);
      return entry && asMember(name, entry);
    }
    function require(name: string) {
      const member = find(name);
      if (!member) throw new ImportRefused(`The archive has no ${name}.`);
      return member;
    }
    return use({ find, require });
  });
}
