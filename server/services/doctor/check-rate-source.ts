import type { Settings } from '../../interfaces/settings';
import { OperatorError, reasonOf } from '../errors';
import { findArchiveLinks } from '../rates/import/find-archive';
import { trustedFetch, trustRule, type IsTrusted } from '../rates/import/trusted-fetch';

const TIMEOUT_MS = 15_000;

type SourceSettings = Pick<Settings, 'DATA_GOV_URL' | 'DATA_GOV_KEY' | 'EOIR_ARCHIVE_URL' | 'RATES_ALLOWED_HOSTS'>;

/** Reads only the first bytes, since the archive has gigabytes. */
async function expectArchive(url: string, isTrusted: IsTrusted): Promise<void> {
  const response = await trustedFetch(url, isTrusted, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const reader = (response.body as ReadableStream<Uint8Array> | null)?.getReader();
  const start = (await reader?.read())?.value ?? [];
  await reader?.cancel();
  if (!response.ok) throw new Error(`it answered ${response.status}`);
  if (!Buffer.from(start).toString('latin1').startsWith('PK')) throw new Error('it is not a ZIP file');
}

/** Tries the addresses that an import would, and needs one of them. Gives a remark when data.gov failed. */
export async function checkRateSource(settings: SourceSettings): Promise<string | undefined> {
  const { DATA_GOV_URL, DATA_GOV_KEY, EOIR_ARCHIVE_URL, RATES_ALLOWED_HOSTS } = settings;
  let remark: string | undefined;
  const links = await findArchiveLinks(DATA_GOV_URL, DATA_GOV_KEY).catch((error: unknown) => {
    remark = `data.gov failed (${reasonOf(error)}), so only EOIR_ARCHIVE_URL is used. Check DATA_GOV_URL and DATA_GOV_KEY`;
    return [];
  });

  const isTrusted = trustRule(RATES_ALLOWED_HOSTS, EOIR_ARCHIVE_URL);
  try {
    await Promise.any([EOIR_ARCHIVE_URL, ...links].map((url) => expectArchive(url, isTrusted)));
    return remark;
  } catch (error) {
    const reason = reasonOf((error as AggregateError).errors[0]);
    throw new OperatorError(
      `No archive was found (${reason}). Set EOIR_ARCHIVE_URL to the ZIP file of EOIR's case data`,
    );
  }
}
