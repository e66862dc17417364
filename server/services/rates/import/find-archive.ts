import { z } from 'zod';
import { readJson } from '../../read-json';
import { ImportRefused } from './import-refused';

const TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 2_000_000;
const MAX_ITEMS = 200;
const MAX_PAGES = 5;
const MAX_LINKS = 3;

/** This runs beside the API, so a list is cut short before its items are read. */
const firstOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((list) => (Array.isArray(list) ? (list.slice(0, MAX_ITEMS) as unknown) : list), z.array(item));

const text = z.string().catch('');
const file = z.object({ url: text, downloadURL: text, accessURL: text, format: text, mediaType: text });
const files = firstOf(file).catch([]);
const dataset = z.object({
  title: text,
  /** Where `package_search` lists the files. */
  resources: files,
  /** Where its successor does. */
  dcat: z.object({ distribution: files }).catch({ distribution: [] }),
});
const page = z.object({ results: firstOf(dataset), after: text });
const catalogReply = z.union([page, z.object({ result: page }).transform(({ result }) => result)]);

async function fetchPage(url: URL, apiKey: string | undefined, signal?: AbortSignal) {
  const response = await fetch(url, {
    headers: apiKey ? { 'x-api-key': apiKey } : {},
    // A redirect would carry the key to wherever it points.
    redirect: 'error',
    signal: AbortSignal.any([AbortSignal.timeout(TIMEOUT_MS), ...(signal ? [signal] : [])]),
  });
  const body = await readJson(response, MAX_REPLY_BYTES);
  if (!response.ok) throw new ImportRefused(`it answered ${response.status}`);
  const reply = catalogReply.safeParse(body);
  if (!reply.success) throw new ImportRefused('its reply is not a list of datasets, or is larger than 2 MB');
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
