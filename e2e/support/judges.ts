import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { tsImport } from 'tsx/esm/api';
import type { Backend } from '../harness';

/** Imports a generated archive from the stand-in, as the monthly job does. Gives the generator's own counts. */
export async function importInventedRates({ services, control }: Backend, plan: object, onStart?: () => void) {
  const { writeArchive } = await tsImport('../../stand-ins/eoir/write-archive.ts', import.meta.url);
  const { importRates } = await tsImport('../../server/services/rates/import/import-rates.ts', import.meta.url);
  const file = join(services.settings.DATA_DIR, 'rates.zip');
  const { lines } = await writeArchive(file, plan);
  await control('PUT', '/control/eoir', { file });
  onStart?.();
  await importRates(services.settings, services.db, { force: true });
  await reload(services);
  return lines as string[];
}

/** Back to the starting figures, for the tests that share this server. */
export async function forgetRates({ services }: Backend) {
  await services.query({ text: 'truncate grant_rates, rate_imports' });
  await reload(services);
}

/** Twice, since the first may join a refresh that began before the change. */
async function reload({ rates }: Backend['services']) {
  await rates.refresh();
  await rates.refresh();
}

export async function chooseFilter(page: Page, filter: string, choice: string, typed?: string) {
  await page.getByRole('combobox', { name: filter }).click();
  const dialog = page.locator('ion-modal');
  if (typed) await dialog.getByRole('searchbox').fill(typed);
  await dialog.getByRole('button', { name: choice, exact: true }).click();
  await dialog.waitFor({ state: 'detached' });
}
