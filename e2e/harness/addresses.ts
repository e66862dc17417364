/**
 * The phone bundle is built once, for these names. Each worker's browser maps them to that worker's own ports, and
 * finds no other name.
 */
export const APP_URL = 'https://localhost';
export const API_URL = 'http://api.localhost';
export const COURT_SITE_URL = 'http://acis.localhost';
export const COURT_API_URL = 'http://eoir-ws.localhost';
const CAPTCHA_URL = 'http://captcha.localhost';

export interface Servers {
  url: string;
  standInsUrl: string;
}

/** From each name in the bundle to the `host:port` that answers for it. */
export function hostMap({ url, standInsUrl }: Servers) {
  const entry = (name: string, server: string) => [new URL(name).host, new URL(server).host] as const;
  return new Map([
    entry(API_URL, url),
    ...[COURT_SITE_URL, COURT_API_URL, CAPTCHA_URL].map((name) => entry(name, standInsUrl)),
  ]);
}

export function isCourtLookup(url: string, courtOrigins = [COURT_API_URL]) {
  const { origin, pathname } = new URL(url);
  return courtOrigins.includes(origin) && pathname.endsWith('/api/Case/GetCaseInfo');
}
