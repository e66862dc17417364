import { createHash } from 'node:crypto';
import { appendFile, mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import type { OnProgress } from '../../../interfaces/rate-import';
import { reasonOf } from '../../errors';
import { ImportRefused } from './import-refused';
import { trustedFetch, type IsTrusted } from './trusted-fetch';

/** About four times the archive of 2026. */
const MAX_ARCHIVE_BYTES = 20e9;
/** The waits before each new try. Getting further than before starts the list anew. */
const RETRY_WAITS_MS = [0, 100, 1000, 5000, 30_000];

export interface DownloadOptions {
  folder: string;
  isTrusted: IsTrusted;
  /** Whether the release with this version has been imported before. */
  isKnown: (version: string) => Promise<boolean>;
  onProgress?: OnProgress;
  signal?: AbortSignal;
  retryWaitsMs?: number[];
}

export interface Download {
  path: string;
  /** What tells this release from others, if the host says. */
  version: string | null;
}

function describe(response: Response) {
  const { headers, status } = response;
  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers.get('content-range') ?? '');
  return {
    // EOIR's host marks the same ETag as weak now and then, so If-Range cannot be relied on.
    version: headers.get('etag')?.replace(/^W\//, '') ?? headers.get('last-modified'),
    start: status === 206 ? Number(range?.[1]) : 0,
    total: Number(status === 206 ? range?.[2] : headers.get('content-length')),
  };
}

/** The file for one release. Whatever else is in the folder is the stale part of another. */
async function fileFor(folder: string, url: string, version: string | null): Promise<string> {
  const name = `${createHash('sha256')
    .update(`${url} ${String(version)}`)
    .digest('hex')
    .slice(0, 16)}.zip`;
  await mkdir(folder, { recursive: true });
  for (const other of await readdir(folder)) if (other !== name) await rm(join(folder, other), { force: true });
  await appendFile(join(folder, name), '');
  return join(folder, name);
}

/**
 * Downloads the archive, and goes on from where it was after a dropped connection, in this run or an earlier one.
 * Gives nothing for a release that is already known.
 */
export async function downloadArchive(url: string, options: DownloadOptions): Promise<Download | undefined> {
  const { folder, isTrusted, isKnown, onProgress, signal, retryWaitsMs = RETRY_WAITS_MS } = options;
  let furthest = 0;

  async function request(from: number) {
    const headers = { 'accept-encoding': 'identity', ...(from > 0 && { range: `bytes=${from}-` }) };
    const response = await trustedFetch(url, isTrusted, { headers, signal });
    const { body, status } = response;
    if (response.ok && body) return { body, ...describe(response) };
    await body?.cancel();
    const mayPass = status >= 500 || [408, 416, 429].includes(status);
    throw mayPass ? new Error(`it answered ${status}`) : new ImportRefused(`It answered ${status}.`);
  }

  async function attempt(): Promise<Download | undefined> {
    let reply = await request(0);
    try {
      const { version, total } = reply;
      if (version && (await isKnown(version))) return undefined;
      if (total > MAX_ARCHIVE_BYTES) throw new ImportRefused('The archive is larger than 20 GB.');

      const path = await fileFor(folder, url, version);
      // Without a version, nothing shows that an earlier part belongs to this release.
      const saved = version ? (await stat(path)).size : 0;
      if (saved > 0 && saved === total) return { path, version };
      if (saved > 0 && saved < total) {
        await reply.body.cancel().catch(() => undefined);
        reply = await request(saved);
        if (reply.version !== version || ![0, saved].includes(reply.start)) throw new Error('the archive changed');
      }

      let done = reply.start;
      const counted = async function* (chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          if ((done += chunk.length) > MAX_ARCHIVE_BYTES) throw new ImportRefused('The archive is larger than 20 GB.');
          furthest = Math.max(furthest, done);
          onProgress?.({ step: 'download', done, total: Math.max(total, done) });
          yield chunk;
        }
      };
      await writeFile(path, counted(reply.body), { flag: done > 0 ? 'a' : 'w', signal });
      if (done < total) throw new Error('the connection ended early');
      return { path, version };
    } finally {
      await reply.body.cancel().catch(() => undefined);
    }
  }

  for (let failures = 0; ; failures++) {
    const before = furthest;
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof ImportRefused || signal?.aborted) throw error;
      if (furthest > before) failures = 0;
      const delay = retryWaitsMs[failures];
      if (delay === undefined) throw new ImportRefused(`The download failed: ${reasonOf(error)}.`);
      await wait(delay, undefined, { signal });
    }
  }
}
