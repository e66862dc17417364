import { defineConfig } from '@playwright/test';
import { SMALL_PHONE, USER_AGENTS, type Platform } from './e2e/harness/browser-options';

const DEMO_TESTS = '**/*.demo.spec.ts';

const build = (mode: string) => ({ name: `build ${mode}`, testMatch: 'harness/build.setup.ts', metadata: { mode } });

const phone = (platform: Platform) => ({
  name: platform,
  testIgnore: DEMO_TESTS,
  dependencies: ['build phone'],
  use: { userAgent: USER_AGENTS[platform] },
});

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that needs its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Generous, since only a failing test waits this long, and a passing one may share two cores.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...SMALL_PHONE, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    build('phone'),
    build('demo'),
    phone('android'),
    phone('ios'),
    { name: 'demo', testMatch: DEMO_TESTS, dependencies: ['build demo'], use: { timezoneId: 'America/New_York' } },
  ],
});
