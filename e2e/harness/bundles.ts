import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { API_URL, COURT_API_URL, COURT_SITE_URL } from './addresses';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));

/** Apart from dist/, so that a bundle with test addresses is never synced to a phone. */
export const bundleFolder = (name: string) => `${ROOT}.cache/bundles/${name}`;

export async function viteBuild(args: string[], env = {}) {
  const vite = `${ROOT}node_modules/vite/bin/vite.js`;
  await promisify(execFile)(process.execPath, [vite, 'build', '--emptyOutDir', ...args], {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: 'production', ...env },
  });
}

export async function buildBundle(mode: 'phone' | 'demo', folder = bundleFolder(mode)) {
  const addresses = { VITE_API_URL: API_URL, VITE_COURT_SITE_URL: COURT_SITE_URL, VITE_COURT_API_URL: COURT_API_URL };
  const keys = { VITE_REVENUECAT_APPLE_KEY: 'appl_invented', VITE_REVENUECAT_GOOGLE_KEY: 'goog_invented' };
  await viteBuild(['--mode', mode, '--outDir', folder], mode === 'phone' ? { ...addresses, ...keys } : {});
  await promisify(execFile)('npm', ['run', 'build:court-site'], { cwd: ROOT });
  return folder;
}
