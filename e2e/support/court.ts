import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';
import en from '../../src/services/language/messages/reminders.en.json' with { type: 'json' };
import es from '../../src/services/language/messages/reminders.es.json' with { type: 'json' };
import { courtPageOf, expect, type Court, type Phone } from '../harness';

export const ANA = { name: 'Ana', aNumber: '000000001', nationality: 'Mexico' };
export const BRUNO = { name: 'Bruno', aNumber: '000000002', nationality: 'Venezuela' };
export const CARLA = { name: 'Carla', aNumber: '000000003', nationality: 'Honduras' };
/** Not a sample, so each test gives the court its answer. The digits are unlike any id's or time's. */
export const ROSA = { name: 'Rosa', aNumber: '087654329', nationality: 'Mexico' };

/** A fixed morning, for tests that name dates. */
export const TODAY = new Date('2031-03-03T14:00:00Z');

export const hearingCard = (page: Page, name: string) =>
  page.getByTestId('hearing-card').filter({ has: page.getByRole('heading', { name, exact: true }) });

/** The screen in front; Ionic keeps the ones behind it in the page. */
export const screen = (page: Page) => page.getByRole('main');

export const inNewYork = (dayAndTime: string) => DateTime.fromISO(dayAndTime, { zone: 'America/New_York' }).toJSDate();

export async function fillCourtCase(page: Page, { name, aNumber, nationality } = ANA) {
  await page.getByRole('textbox', { name: /^(Name|Nombre)$/ }).fill(name);
  await page.getByRole('textbox', { name: /^(A-Number|Número A)$/ }).fill(aNumber);
  await page.getByRole('combobox', { name: /^Na[ct]ionali/ }).click();
  await page.locator('ion-modal').getByRole('searchbox').fill(nationality);
  await page.locator('ion-modal .options button').first().click();
  await expect(page.locator('ion-modal')).toHaveCount(0);
}

/** From the court list, in either language. It returns when the lookup has begun. */
export async function submitCourtCase(page: Page, person = ANA) {
  await page.getByRole('link', { name: /^(Add an? (A-Number|case)|Agregar un (Número A|caso))$/ }).click();
  await fillCourtCase(page, person);
  await page.getByRole('button', { name: /^(Save and|Guardar y)/ }).click();
  await expect(hearingCard(page, person.name)).toBeVisible();
  await expect(page.locator('form')).toHaveCount(0);
}

/** Adds a case that the court answers directly, and says yes to its name. */
export async function addCourtCase(page: Page, person = ANA) {
  await submitCourtCase(page, person);
  const yes = hearingCard(page, person.name).getByRole('button', { name: /^(Yes|Sí)$/ });
  await yes.click();
  await expect(yes).toBeHidden();
}

/** Starts on `TODAY` with Rosa saved, the court giving this answer for her, and the prompt for notifications answered. */
export async function launchWithRosa(phone: Phone, court: Court, answer) {
  await court.answer(answer);
  await phone.setClock(TODAY);
  await phone.launch();
  await addCourtCase(phone.page, ROSA);
  await expect.poll(() => phone.notifications.permission.state).not.toBe('prompt');
}

export async function openCourtCase(page: Page, name: string) {
  await hearingCard(page, name)
    .getByRole('link', { name: /^(See details|Review the dates|Ver detalles|Revisar las fechas)/ })
    .click();
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  await expect(page.locator('ion-tab-bar')).toBeHidden();
}

export const checkAllCases = (page: Page) => page.getByRole('button', { name: /^(Check all|Consultar todos)/ }).click();

/** Does the person's part on the court's page. */
export async function passCourtPage(phone: Phone) {
  const person = courtPageOf(await phone.browser.shownPage());
  await person.complete();
  return person;
}

const UNCHOSEN = [en, es].flatMap(({ evening, after }) => [evening.title, after.title]);

/** When the pending reminders that the person chose will come: not those of the evenings before and after. */
export const hearingReminders = (phone: Phone) =>
  phone.notifications.pending
    .filter(({ extra, title }) => extra?.caseId && !UNCHOSEN.includes(title))
    .map(({ firesAt }) => firesAt);

/** When the default reminders of a hearing in New York should come. */
export const defaultReminders = (...hearings: string[]) =>
  hearings
    .flatMap((hearing) => [7 * 24, 24, 2].map((hours) => new Date(inNewYork(hearing).getTime() - hours * 3_600_000)))
    .sort((a, b) => a.getTime() - b.getTime());

export async function typeNotice(page: Page, { day, time = '', address = '' }) {
  await screen(page)
    .getByRole('link', { name: /date from your notice/ })
    .click();
  await page.getByLabel('Date', { exact: true }).fill(day);
  await page.getByLabel('Time (if you know it)').fill(time);
  await page.getByLabel('Court address').fill(address);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

export const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

export const storedRows = (phone: Phone, kind: string) =>
  phone.database
    .select('SELECT body FROM records WHERE kind = ? ORDER BY rowid', [kind])
    .map(({ body }) => JSON.parse(String(body)));

export const eventStarts = (phone: Phone) => phone.calendar.events.map(({ startDate }) => new Date(startDate));

/** On a case's own screen. */
export async function putInCalendar(page: Page) {
  await page.getByRole('button', { name: /^(Add to|Update) calendar$/ }).click();
  await expect(screen(page).getByText('Your calendar is up to date.')).toBeVisible();
}

export async function leaveAndReturn(phone: Phone) {
  await phone.app.sendToBackground();
  await phone.app.resume();
}

/** While the app is closed: stores a copy of the first case for someone else, with its hearing on another day. */
export function copyFirstCase(phone: Phone, { name, aNumber, day }) {
  phone.database.select(
    `INSERT INTO records
     SELECT kind, ?1, version, json_set(replace(body, body ->> '$.hearings[0].day', ?4), '$.id', ?1, '$.label', ?2, '$.aNumber', ?3)
     FROM records WHERE kind = 'courtCase' LIMIT 1`,
    [crypto.randomUUID(), name, aNumber, day],
  );
}
