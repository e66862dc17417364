import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { StandInSetup } from '../stand-in';

const ARCHIVE_PATH = '/eoir/EOIR%20Case%20Data.zip';

const controls = z.object({
  /** The archive to serve, from `writeArchive`. Without one, a small archive of invented cases is made. */
  file: z.string().optional(),
  /** Where data.gov points. By default it is a dead link, as the real one was in 2026. */
  link: z.string().optional(),
  /** Cuts each download after this many bytes. */
  dropAfter: z.number().optional(),
  ignoresRanges: z.boolean().optional(),
  /** Makes `package_search` answer 404, as the real one does since 2026. */
  retired: z.boolean().optional(),
});

/** data.gov's two search APIs, and EOIR's file server. */
export const dataGovStandIn: StandInSetup = (app, { url, dataDir }) => {
  let state: z.infer<typeof controls> = {};
  let requests: { path: string; range?: string }[] = [];
  let sampleArchive: Promise<string> | undefined;

  const link = () => state.link ?? `${url}/eoir/FOIA-TRAC-Report.zip`;
  async function writeSampleArchive() {
    const path = join(dataDir, 'sample-archive.zip');
    await (await import('./write-archive')).writeArchive(path);
    return path;
  }

  app.addHook('onRequest', async ({ url: path, headers }) => {
    if (!path.startsWith('/control')) requests.push({ path, range: headers.range });
    return Promise.resolve();
  });
  app.put('/control/eoir', { schema: { body: controls } }, ({ body }) => {
    requests = [];
    return (state = body);
  });
  app.get('/control/eoir', () => requests);

  app.get('/data-gov/api/3/action/package_search', (_request, reply) => {
    if (state.retired) return reply.code(404).type('text/html').send('<h1>Not Found</h1>');
    const results = [
      { title: 'EOIR Asylum Decisions', resources: [{ url: `${url}/eoir/decisions.pdf`, format: 'PDF' }] },
      { title: 'EOIR Case Data', resources: [{ url: link(), format: 'ZIP' }] },
    ];
    return { success: true, result: { count: results.length, results } };
  });

  const querystring = z.object({ after: z.string().optional() });
  app.get('/data-gov/v4/search', { schema: { querystring } }, ({ headers, query }, reply) => {
    if (!headers['x-api-key']) return reply.code(403).send({ error: { code: 'API_KEY_MISSING' } });
    if (!query.after) return { results: [{ title: 'EOIR Workload', dcat: {} }], sort: 'relevance', after: 'second' };
    const distribution = [{ downloadURL: link(), mediaType: 'application/zip' }];
    return {
      results: [{ title: 'EOIR Case Data', slug: 'eoir-case-data', dcat: { distribution } }],
      sort: 'relevance',
    };
  });

  app.get('/eoir/moved.zip', { schema: { querystring: z.object({ to: z.string() }) } }, ({ query }, reply) =>
    reply.redirect(query.to),
  );

  app.get(decodeURI(ARCHIVE_PATH), async ({ headers }, reply) => {
    const path = state.file ?? (await (sampleArchive ??= writeSampleArchive()));
    const [bytes, { mtime, size }] = await Promise.all([readFile(path), stat(path)]);
    const start = state.ignoresRanges ? 0 : Number(/^bytes=(\d+)-$/.exec(headers.range ?? '')?.[1] ?? 0);
    if (start >= size) return reply.code(416).send();

    reply.hijack().raw.writeHead(start > 0 ? 206 : 200, {
      'content-type': 'application/zip',
      'content-length': size - start,
      'last-modified': mtime.toUTCString(),
      // The real host's ETag is sometimes weak, for the same file.
      etag: `${requests.length % 2 ? 'W/' : ''}"${size}-${mtime.getTime()}"`,
      ...(start > 0 && { 'content-range': `bytes ${start}-${size - 1}/${size}` }),
    });
    const end = start + (state.dropAfter ?? size);
    if (end >= size) return reply.raw.end(bytes.subarray(start));
    return reply.raw.write(bytes.subarray(start, end), () => reply.raw.socket?.end());
  });

  return {
    settings: {
      DATA_GOV_URL: `${url}/data-gov/v4/search`,
      EOIR_ARCHIVE_URL: url + ARCHIVE_PATH,
      RATES_ALLOWED_HOSTS: url,
    },
  };
};
