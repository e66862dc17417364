import { expect, type Page } from '@playwright/test';
import { setChecked } from './checkbox';
import { screen, tap } from './court';

/** From a screen that offers it. Gives the words. */
export async function saveCopy(page: Page) {
  await page.getByRole('link', { name: /^Save a copy/ }).click();
  await setChecked(page.getByRole('checkbox', { name: 'I wrote them down, in order' }));
  const words = await page.getByTestId('passphrase').getByRole('listitem').allTextContents();
  await tap(page, 'Save the copy');
  await tap(page, 'Done');
  return words;
}

/** Once the file has been chosen. */
export async function restoreCopy(page: Page, words: string, preview: RegExp) {
  await page.getByLabel('The six words').fill(words);
  await tap(page, 'Open the copy');
  await expect(screen(page)).toContainText(preview);
  await tap(page, 'Restore');
}
