import { findChromium } from '../../scripts/find-chromium';
import { hostMap, type Servers } from './addresses';

export type Platform = 'android' | 'ios';

export const SMALL_PHONE = { viewport: { width: 360, height: 640 }, isMobile: true, hasTouch: true, locale: 'en-US' };

/** Ionic takes its look from the user agent, not from the bridge. */
export const USER_AGENTS: Record<Platform, string> = {
  android:
    'Mozilla/5.0 (Linux; Android 14; moto g play; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/140.0.0.0 Mobile Safari/537.36',
  ios: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148',
};

/** A Chromium that can reach loopback and nothing else. */
export function launchOptions(servers: Servers) {
  const names = [...hostMap(servers)].map(([name, server]) => `MAP ${name} ${server}`);
  const rules = [...names, 'MAP * ~NOTFOUND', 'EXCLUDE 127.0.0.1', 'EXCLUDE localhost'];
  return { executablePath: findChromium(), args: ['--no-proxy-server', `--host-resolver-rules=${rules.join(',')}`] };
}
