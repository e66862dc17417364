import { defineConfig } from '@playwright/test';

// Needs Debian's webkit2gtk-driver and xvfb: xvfb-run -a npx playwright test --config e2e/webkit
export default defineConfig({
  testDir: '..',
  outputDir: '../../test-results/webkit',
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'build phone', testMatch: 'harness/build.setup.ts', metadata: { mode: 'phone' } },
    { name: 'webkit', testMatch: 'webkit/*.webkit.ts', dependencies: ['build phone'] },
  ],
});
