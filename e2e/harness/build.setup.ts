import { test } from '@playwright/test';
import { buildBundle } from './bundles';

test('builds the bundle', async () => {
  test.setTimeout(300_000);
  await buildBundle(test.info().project.metadata.mode);
});
