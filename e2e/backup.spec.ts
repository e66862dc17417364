import { expect, test } from './harness';
import { openTab } from './support/account';
import { restoreCopy, saveCopy } from './support/backup';
import { hearingCard, hearingReminders, screen } from './support/court';
import { installFixture } from './support/released-phone';

const NOW = '2027-01-07T15:00Z';

/** The chosen ones come at the same instants. The evening's follow each phone's own clock, with the same words. */
const reminders = (phone) => ({
  chosen: hearingReminders(phone),
  all: phone.notifications.pending.map(({ body, extra }) => `${extra.caseId} ${body}`).sort(),
});

async function launchOffline(phone) {
  await phone.network.setAirplaneMode(true);
  await phone.setClock(NOW);
  await phone.launch();
}

async function agenda({ page }) {
  return page.evaluate(
    `document.querySelector('#app').__vue_app__.config.globalProperties.$pinia._s.get('agenda').items`,
  );
}

test('a family moves to a phone of the other kind, in another zone, with no network @both', async ({
  phone,
  otherPhone,
}) => {
  installFixture(phone, 'phone-1.0.0-full/signed-in');
  await otherPhone.setZone('America/Los_Angeles');
  otherPhone.notifications.permission.state = 'granted';

  await launchOffline(phone);
  await openTab(phone.page, 'Account');
  const words = await saveCopy(phone.page);
  const [{ name, bytes }] = phone.share.sent[0].files;
  expect(name).toBe('copy-2027-01-07.age');
  phone.leaks.record('the backup file', bytes.toString('latin1'));
  await expect(screen(phone.page)).toContainText('Last copy: January 7, 2027. Nothing has changed since.');

  await launchOffline(otherPhone);
  await otherPhone.page.getByRole('link', { name: 'Restore a copy' }).click();
  await otherPhone.app.pickFile(
    () => otherPhone.page.getByRole('button', { name: 'Choose the file' }).click(),
    name,
    bytes,
  );
  await restoreCopy(
    otherPhone.page,
    words.join('  ').toUpperCase(),
    /Rosa, Óscar, Delia.*stay paused: Celso, Berta, and Nora/,
  );
  await expect(hearingCard(otherPhone.page, 'Rosa')).toBeVisible();

  // Either phone may still be reading or planning.
  await expect(async () => {
    expect(await agenda(otherPhone)).toEqual(await agenda(phone));
    expect(reminders(otherPhone)).toEqual(reminders(phone));
  }).toPass({ timeout: 20_000 });
  expect(reminders(phone).chosen.length).toBeGreaterThan(10);

  await phone.relaunch();
  await expect.poll(() => phone.files.cached).toEqual([]);
});
