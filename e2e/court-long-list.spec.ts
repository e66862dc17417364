import { hearingAnswer } from '../stand-ins/court/answers';
import { expect, test } from './harness';
import { addCourtCase, ANA, copyFirstCase, hearingCard, ROSA, submitCourtCase } from './support/court';
import { buyFromAccount, launchSignedIn } from './support/billing';
import { openTab } from './support/account';

const COPIES = 25;

test.beforeEach(async ({ phone, page, backend, court }) => {
  await launchSignedIn(phone, backend);
  await buyFromAccount(page);
  await openTab(page, 'Court');
  await addCourtCase(page, ANA);
  await phone.kill();
  for (let copy = 1; copy <= COPIES; copy++) {
    const [aNumber, day] = [`0876500${10 + copy}`, `${2040 + copy}-06-19`];
    await court.answer(hearingAnswer({ aNumber, day }));
    copyFirstCase(phone, { name: `Relative ${copy}`, aNumber, day });
  }
  await phone.launch();
});

test('a long list is drawn as it is scrolled, to its last case', async ({ page }) => {
  const last = hearingCard(page, `Relative ${COPIES}`);
  await expect(hearingCard(page, 'Relative 5')).toBeAttached();
  await expect(last).not.toBeAttached();
  await expect(async () => {
    await page.getByRole('link', { name: 'Add another case' }).scrollIntoViewIfNeeded();
    await expect(last).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect(page.getByTestId('hearing-card')).toHaveCount(COPIES + 1);
});

test('a new case at the end of a long list is brought into view', async ({ page, court }) => {
  await court.answer(hearingAnswer({ aNumber: ROSA.aNumber, day: '2070-06-19' }));
  await submitCourtCase(page, ROSA);
  await expect(hearingCard(page, 'Rosa').getByText('June 19, 2070')).toBeInViewport();
});
