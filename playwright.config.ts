import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { SMALL_PHONE, USER_AGENTS, type Platform } from './e2e/harness/browser-options';

const DEMO_TESTS = '**/*.demo.spec.ts';

// A test runs as Android. The tag @ios runs it as an iPhone instead. @both, and the acceptance checks, run as each.
const TESTS_OF = { android: { grepInvert: /@ios\b/ }, ios: { grep: /@ios\b|@both\b|Acceptance check/ } };

const build = (mode: string) => ({ name: `build ${mode}`, testMatch: 'harness/build.setup.ts', metadata: { mode } });

const phone = (platform: Platform) => ({
  name: platform,
  ...TESTS_OF[platform],
  testIgnore: DEMO_TESTS,
  dependencies: ['build phone'],
  use: { userAgent: USER_AGENTS[platform] },
});

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 8),
  reporter: 'list',
  // Generous, since only a failing test waits this long, and a passing one may share its core.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // Tests of transitions, and of what races with them, turn the motion back on.
  use: { ...SMALL_PHONE, reducedMotion: 'reduce', actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    build('phone'),
    build('demo'),
    phone('android'),
    phone('ios'),
    { name: 'demo', testMatch: DEMO_TESTS, dependencies: ['build demo'], use: { timezoneId: 'America/New_York' } },
  ],
});
