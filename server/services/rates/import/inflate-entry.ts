import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { FileEntry } from '@zip.js/zip.js';

const DEFLATE = 8;
const CHUNK_BYTES = 1 << 20;
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, DEFLATE, 0, 0, 0, 0, 0, 0, 0]);

/** A Deflate member's stored bytes, framed as gzip so that zlib checks their CRC and size. */
async function* asGzip(entry: FileEntry) {
  const stored = new TransformStream<Uint8Array, Uint8Array>({}, {}, { highWaterMark: 2 });
  // Its failure arrives through the stream.
  entry
    .getData(stored.writable, { passThrough: true })
    .catch((error: unknown) => stored.writable.abort(error))
    .catch(() => undefined);

  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE((entry.crc32 ?? 0) >>> 0);
  trailer.writeUInt32LE(entry.uncompressedSize >>> 0, 4);
  yield GZIP_HEADER;
  yield* stored.readable;
  yield trailer;
}

/**
 * Inflates a member piece by piece, and fails if its CRC or size is wrong. Deflate goes straight through zlib, which in
 * large pieces is three times as fast as through web streams, and works on another thread while `onChunk` does.
 */
export async function inflateEntry(entry: FileEntry, onChunk: (chunk: Buffer) => void): Promise<void> {
  if (entry.compressionMethod !== DEFLATE || entry.encrypted) {
    const write = (chunk: Uint8Array) => onChunk(Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length));
    await entry.getData(new WritableStream({ write }), { checkCrc32: true });
    return;
  }

  const options = { chunkSize: CHUNK_BYTES, highWaterMark: 4 * CHUNK_BYTES };
  await pipeline(asGzip(entry), createGunzip(options), async (chunks: AsyncIterable<Buffer>) => {
    let size = 0;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > entry.uncompressedSize) throw new Error('it is larger than the archive says');
      onChunk(chunk);
    }
  });
}
