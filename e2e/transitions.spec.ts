import { expect, test } from './harness';
import { completeSignIn, signOut } from './support/account';
import { buyFromAccount, launchSignedIn, openPaywallFromAccount, planSheet, tapRestore } from './support/billing';
import { addCourtCase, hearingCard, openCourtCase } from './support/court';
import { expectScreen, ROUTER } from './support/screens';

test.use({ reducedMotion: 'no-preference' });

const title = (page, name) => page.getByRole('heading', { level: 1, name });
const nameField = (page) => page.getByRole('textbox', { name: 'Name', exact: true });

/** Puts a finger on the left edge and drags it to `x`. Gives the way to lift it. */
async function dragFromEdge(page, x: number) {
  // Chromium has a swipe of its own through history, which an iPhone's web view has not.
  await page.addStyleTag({ content: '* { overscroll-behavior-x: none }' });
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: 4, y: 300 }]);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', [{ x: (x * step) / 10, y: 300 }]);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  return () => touch('touchEnd', []);
}

test('a swipe goes back, with the title, unless it would lose typing @ios', async ({ phone, page }) => {
  await phone.launch();
  await addCourtCase(page);
  await openCourtCase(page, 'Ana');
  await expectScreen(page, 'courtCase');
  const atRest = (await title(page, 'Ana').boundingBox())!.x;

  const lift = await dragFromEdge(page, 260);
  await expect.poll(async () => (await title(page, 'Ana').boundingBox())!.x).toBeGreaterThan(atRest + 50);
  await lift();
  await expectScreen(page, 'court');
  await expect(hearingCard(page, 'Ana')).toBeVisible();

  await page.getByRole('link', { name: 'Add a case' }).click();
  await nameField(page).fill('Rosa');
  await expectScreen(page, 'addCourtCase');
  await dragFromEdge(page, 260).then((lift) => lift());
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep typing' }).click();
  await expect(nameField(page)).toHaveValue('Rosa');
});

test('a navigation asked for during a transition waits for its end @both', async ({ phone, page }) => {
  await phone.launch();
  await expectScreen(page, 'court');
  const order = await page.evaluate(`(async () => {
    const order = [];
    ${ROUTER}.afterEach((to) => order.push(to.name));
    document.addEventListener('ionNavDidChange', () => order.push('still'), true);
    await ${ROUTER}.push({ name: 'paywall' });
    await ${ROUTER}.replace({ name: 'addCourtCase' });
    await ${ROUTER}.replace({ name: 'consultation' });
    return order;
  })()`);
  expect(order).toEqual(['paywall', 'still', 'addCourtCase', 'still', 'consultation']);
  await expectScreen(page, 'consultation');
  await page.getByRole('button', { name: 'Back' }).click();
  await expectScreen(page, 'court');
});

test('the paywall leaves when signing in to restore brings Plus', async ({ phone, page, backend }) => {
  const { email } = await launchSignedIn(phone, backend);
  await buyFromAccount(page);
  await signOut(page);
  await openPaywallFromAccount(page);
  await tapRestore(page);
  await page.getByRole('button', { name: 'Sign in and restore' }).click();
  await completeSignIn(page, backend, email);
  await expectScreen(page, 'account');
  await expect(planSheet(page)).toContainText('Plus, monthly');
});

test('a question never takes the tap that opened it', async ({ phone, page }) => {
  await phone.launch();
  await addCourtCase(page);
  await openCourtCase(page, 'Ana');
  await page.getByRole('link', { name: 'Edit case' }).click();
  const remove = page.getByRole('button', { name: 'Delete this case' });
  const question = page.getByRole('dialog');
  await remove.click();
  const confirm = question.getByRole('button', { name: 'Delete' });
  await confirm.click({ trial: true });
  const { x, y, width, height } = (await confirm.boundingBox())!;
  await question.getByRole('button', { name: 'Cancel' }).click();
  await expect(question).toBeHidden();

  // Where a second tap lands depends on the phone's size. So take the worst place, in each frame until the question stands.
  const reached = await remove.evaluate(
    async (button: HTMLElement, [x, y]) => {
      const reached = new Set<string>();
      let isOpen = false;
      document.addEventListener('ionAlertDidPresent', () => (isOpen = true));
      button.click();
      await Promise.resolve();
      do {
        reached.add(document.elementFromPoint(x, y)!.className);
        await new Promise(requestAnimationFrame);
      } while (!isOpen);
      return [...reached];
    },
    [x + width / 2, y + height / 2],
  );
  expect(reached).toEqual(['tap-shield']);
  await confirm.click();
  await expect(page.getByRole('link', { name: 'Add an A-Number' })).toBeVisible();
});

test('no screen takes a tap while it is moving', async ({ phone, page }) => {
  await phone.launch();
  await addCourtCase(page);
  await expectScreen(page, 'court');
  const reached = await page.getByRole('link', { name: 'See details' }).evaluate(async (link: HTMLElement) => {
    const reached = new Set<string>();
    let isMoving = true;
    const next = (name) => new Promise((resolve) => document.addEventListener(name, resolve, { capture: true }));
    const started = next('ionNavWillChange');
    link.click();
    await started;
    void next('ionNavDidChange').then(() => (isMoving = false));
    for (; isMoving; await new Promise(requestAnimationFrame))
      reached.add(document.elementFromPoint(180, 300)!.className);
    return [...reached];
  });
  expect(reached).toEqual(['tap-shield']);
});
