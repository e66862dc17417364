import { execFileSync } from 'node:child_process';
import { loadEnv } from 'vite';

const LOCAL_HOST = /(^|\.)localhost\.?$|^127\.|^0\.0\.0\.0$|^\[::1?\]$/;
const STORE_KEY_PREFIXES = { VITE_REVENUECAT_APPLE_KEY: 'appl_', VITE_REVENUECAT_GOOGLE_KEY: 'goog_' };

export class PhoneBuildRefusal extends Error {}

export function readApiAddress(typed: string | undefined): string {
  const example = 'For example: npm run build:phone -- https://api.example.org';
  const url = URL.parse(typed?.trim() ?? '');
  if (url?.protocol !== 'https:') throw new PhoneBuildRefusal(`Give the API's address, with https://. ${example}`);
  if (url.username || url.password || url.search || url.hash) {
    throw new PhoneBuildRefusal(`The API's address cannot hold a password, a "?" or a "#". ${example}`);
  }
  if (LOCAL_HOST.test(url.hostname)) throw new PhoneBuildRefusal(`On a phone, ${url.hostname} is the phone itself.`);
  return url.origin + url.pathname.replace(/\/+$/, '');
}

function checkSettings(settings: Record<string, string | undefined>): void {
  const courtSetting = Object.keys(settings).find((name) => name.startsWith('VITE_COURT_'));
  if (courtSetting) {
    throw new PhoneBuildRefusal(`Unset ${courtSetting}. It is for tests: a phone sends A-Numbers only to the court.`);
  }
  // A test key crashes a release build, and a secret one would be published with the app.
  for (const [name, prefix] of Object.entries(STORE_KEY_PREFIXES)) {
    const key = settings[name];
    if (key && !key.startsWith(prefix)) throw new PhoneBuildRefusal(`${name} must be the public key, ${prefix}...`);
  }
}

export function buildPhoneBundle(typedAddress: string | undefined, outDir = 'dist/phone'): void {
  const apiUrl = readApiAddress(typedAddress);
  checkSettings(loadEnv('phone', '.'));
  execFileSync(
    process.execPath,
    ['node_modules/vite/bin/vite.js', 'build', '--mode=phone', '--logLevel=warn', '--emptyOutDir', '--outDir', outDir],
    { env: { ...process.env, NODE_ENV: 'production', VITE_API_URL: apiUrl }, stdio: 'inherit' },
  );
}
