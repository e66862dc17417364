import { z } from 'zod';

const TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 20_000_000;
const MAX_PAGES = 5;
const MAX_LINKS = 3;

const text = z.string().catch('');
const file = z.object({ url: text, downloadURL: text, accessURL: text, format: text, mediaType: text });
const files = z.array(file).catch([]);
const dataset = z.object({
  title: text,
  /** Where `package_search` lists the files. */
  resources: files,
  /** Where its successor does. */
  dcat: z.object({ distribution: files }).catch({ distribution: [] }),
});
const page = z.object({ results: z.array(dataset), after: text });
const catalogReply = z.union([page, z.object({ result: page }).transform(({ result }) => result)]);

async function fetchPage(url: URL, apiKey: string | undefined, signal?: AbortSignal) {
  const response = await fetch(url, {
    headers: apiKey ? { 'x-api-key': apiKey } : {},
    // A redirect would carry the key to wherever it points.
    redirect: 'error',
    signal: AbortSignal.any([AbortSignal.timeout(TIMEOUT_MS), ...(signal ? [signal] : [])]),
  });
  if (!response.ok || !response.body) throw new Error(`it answered ${response.status}`);

  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    if ((size += chunk.length) > MAX_REPLY_BYTES) throw new Error('its reply is larger than 20 MB');
    chunks.push(chunk);
  }
  const reply = catalogReply.safeParse(JSON.parse(Buffer.concat(chunks).toString()));
  if (!reply.success) throw new Error('its reply is not a list of datasets');
  return reply.data;
}

function zipLinks({ title, resources, dcat }: z.infer<typeof dataset>): string[] {
  if (!/\bEOIR\b|executive office for immigration review/i.test(title)) return [];
  return [...resources, ...dcat.distribution].flatMap(({ url, downloadURL, accessURL, format, mediaType }) => {
    const link = url || downloadURL || accessURL;
    return URL.canParse(link) && /\bzip\b/i.test(`${format} ${mediaType} ${new URL(link).pathname}`) ? [link] : [];
  });
}

/** The links to EOIR's ZIP files that data.gov lists, those of its case data first. */
export async function findArchiveLinks(searchUrl: string, apiKey?: string, signal?: AbortSignal): Promise<string[]> {
  const url = new URL(searchUrl);
  if (!url.searchParams.has('q')) url.searchParams.set('q', 'EOIR');

  const datasets = [];
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const { results, after } = await fetchPage(url, apiKey, signal);
    datasets.push(...results);
    if (!after) break;
    url.searchParams.set('after', after);
  }
  const caseData = datasets.filter(({ title }) => /case data/i.test(title));
  return [...new Set([...caseData, ...datasets].flatMap(zipLinks))].slice(0, MAX_LINKS);
}
