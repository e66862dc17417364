import { execFileSync } from 'node:child_process';
import { findChromium } from './find-chromium';

// Playwright downloads nothing if it has its browser already.
if (!findChromium()) {
  execFileSync(process.execPath, ['node_modules/playwright/cli.js', 'install', '--only-shell', 'chromium'], {
    stdio: 'inherit',
  });
}
