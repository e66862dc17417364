export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { API_URL, APP_URL, COURT_API_URL, COURT_SITE_URL } from './addresses';
export type { Backend } from './backend';
export type { Court } from './court';
export { courtPageOf } from './court-page';
export { test } from './fixtures';
export type { Phone } from './phone';
export { NativeError } from './plugin';
