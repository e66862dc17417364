import { execFileSync } from 'node:child_process';
import { loadEnv } from 'vite';

const LOCAL_HOST = /(^|\.)localhost\.?$|^127\.|^0\.0\.0\.0$|^\[::1?\]$/;
const COURT_SETTINGS = 'VITE_COURT_';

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

export function buildPhoneBundle(typedAddress: string | undefined, outDir = 'dist/phone'): void {
  const apiUrl = readApiAddress(typedAddress);
  const [courtSetting] = Object.keys(loadEnv('phone', '.', COURT_SETTINGS));
  if (courtSetting) {
    throw new PhoneBuildRefusal(`Unset ${courtSetting}. It is for tests: a phone sends A-Numbers only to the court.`);
  }
  execFileSync(
    process.execPath,
    ['node_modules/vite/bin/vite.js', 'build', '--mode=phone', '--logLevel=warn', '--emptyOutDir', '--outDir', outDir],
    { env: { ...process.env, NODE_ENV: 'production', VITE_API_URL: apiUrl }, stdio: 'inherit' },
  );
}
