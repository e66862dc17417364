import { ImportRefused } from './import-refused';

const MAX_REDIRECTS = 5;

export type IsTrusted = (url: URL) => boolean;

/**
 * Trusts the configured address's own origin, and HTTPS on the listed domains and their subdomains. An entry with a
 * scheme, such as `http://mirror.example:8080`, trusts exactly that origin.
 */
export function trustRule(hosts: string[], configuredUrl: string): IsTrusted {
  const origins = [...hosts, new URL(configuredUrl).origin];
  return ({ origin, protocol, hostname }) =>
    origins.includes(origin) ||
    (protocol === 'https:' && hosts.some((host) => hostname === host || hostname.endsWith(`.${host}`)));
}

/** A GET that checks each address before it goes there, those of redirects too. */
export async function trustedFetch(address: string, isTrusted: IsTrusted, init: RequestInit): Promise<Response> {
  let url = new URL(address);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    if (!isTrusted(url)) throw new ImportRefused(`${url.origin} is not among the hosts in RATES_ALLOWED_HOSTS.`);
    const response = await fetch(url, { ...init, redirect: 'manual' });
    const location = response.headers.get('location');
    if (!location || response.status < 300 || response.status > 399) return response;
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new ImportRefused('The address redirects too often.');
}
