import { open, type FileHandle } from 'node:fs/promises';
import { posix } from 'node:path';
import { configure, Reader, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { ImportRefused, reasonOf } from './import-refused';
import { inflateEntry } from './inflate-entry';

configure({ useWebWorkers: false });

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

export async function withEntries<Result>(
  path: string,
  use: (entries: FileEntry[]) => Promise<Result>,
): Promise<Result> {
  const file = await open(path).catch((error: unknown) => {
    throw new ImportRefused(`The archive cannot be opened: ${reasonOf(error)}.`);
  });
  try {
    const zip = new ZipReader(new FileReader(file, (await file.stat()).size));
    const entries = await zip.getEntries().catch((error: unknown) => {
      throw new ImportRefused(`The archive is cut off or is not a ZIP file: ${reasonOf(error)}.`);
    });
    return await use(entries.filter((entry) => !entry.directory));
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
