import { expect, type Locator } from '@playwright/test';

/** Playwright's own `check` looks for the tick at once, and Ionic draws it a frame later. */
export async function setChecked(box: Locator, checked = true) {
  await expect(box).toBeChecked({ checked: !checked });
  await box.click();
  await expect(box).toBeChecked({ checked });
}
