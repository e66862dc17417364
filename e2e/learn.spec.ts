import { API_URL, expect, expectAccessible } from './harness';
import { openTab } from './support/account';
import { articleLink, heading, test } from './support/learn';

const LEARN = '/home/learn';
const show = (page, kind) => page.getByRole('tab', { name: kind }).click();
const goBack = (page) => page.getByRole('button', { name: /^(Back|Atrás|Volver)$/ }).click();
// The app's own first update can come at this very moment, and take the button away.
const tryAgain = (page) => page.getByRole('button', { name: 'Try again' }).evaluateAll(([button]) => button?.click());

async function switchLanguage(page, name) {
  await openTab(page, /^(Account|Cuenta)$/);
  await page.getByRole('radio', { name }).check();
}

test('Acceptance check 11: Language switch', async ({ phone, page, library }) => {
  await library.publish({ title: 'Not yet translated' });
  await phone.launch({ path: LEARN });
  await expect(articleLink(page, 'How to check your hearing')).toBeVisible();
  await expect(heading(page, 'Your court case')).toBeVisible();

  await switchLanguage(page, 'Español');
  for (const name of ['Corte', 'Jueces', 'Aprender', 'Cuenta'])
    await expect(page.getByRole('tab', { name })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Idioma' })).toBeVisible();
  await openTab(page, 'Aprender');
  await expect(articleLink(page, 'Cómo revisar su audiencia')).toBeVisible();
  await expect(heading(page, 'Su caso en la corte')).toBeVisible();
  await expect(page.getByRole('searchbox', { name: 'Buscar en los artículos' })).toBeVisible();
  await expect(articleLink(page, 'How to check your hearing')).toHaveCount(0);

  await show(page, 'Noticias');
  await expect(articleLink(page, 'Subieron las tarifas')).toContainText('16 de octubre de 2026');
  await articleLink(page, /Not yet translated.*Solo en inglés/).click();
  await expect(page.getByText('Este artículo todavía no se ha traducido.')).toBeVisible();
  await expect(heading(page, 'Not yet translated')).toHaveAttribute('lang', 'en');
});

test('an article that was open is in the new language after a switch', async ({ phone, page }) => {
  await phone.launch({ path: '/learn/appeals' });
  await expect(heading(page, "Appealing a judge's decision")).toBeVisible();
  await page.evaluate(() => (location.hash = '/home/account'));
  await page.getByRole('radio', { name: 'Español' }).check();
  await expect(page.getByRole('tab', { name: 'Cuenta' })).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Cómo apelar la decisión del juez')).toBeVisible();
});

test('an article gives its date, sources and warning, and its links lead on', async ({ phone, page }) => {
  await phone.launch({ path: LEARN });
  await expect(articleLink(page, 'If you missed your hearing')).toBeVisible();
  await expectAccessible(page);
  await articleLink(page, "Appealing a judge's decision").click();

  await expect(page.getByText('As of July 27, 2026')).toContainText('minutes to read');
  await expect(page.getByText('No lawyer has reviewed it')).toBeVisible();
  await expect(page.getByText('8 U.S.C. 1252(b)(1) and (b)(3)')).toBeVisible();
  await expect(page.getByRole('link', { name: 'See the current fee' })).toHaveAttribute('target', '_blank');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);

  await page.getByRole('article').getByRole('link', { name: 'get help', exact: true }).click();
  await expect(heading(page, 'Free legal help, and how to avoid fraud')).toBeVisible();
  await expect(heading(page, "Appealing a judge's decision")).toBeHidden();
  await goBack(page);
  await expect(heading(page, "Appealing a judge's decision")).toBeVisible();
});

test('search ignores accents, and looks through the texts of every kind in both languages', async ({ phone, page }) => {
  await phone.launch({ path: LEARN, language: 'es' });
  const first = page.getByRole('listitem').first();
  for (const [typed, title] of [
    [' DIRECCION ', 'Si cambia de dirección o de teléfono'],
    ['apelaciónes', 'Cómo apelar la decisión del juez'],
    ['melgar', 'Si su abogado le falló'],
    ['gift cards notario', 'Ayuda legal gratuita'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect(first).toContainText(title);
  }
  await page.getByRole('searchbox').fill("%' zzz");
  await expect(first).toBeHidden();
  await page.getByRole('searchbox').clear();
  await expect(first).toContainText('Cómo revisar su audiencia');
});

test('the app downloads only what changed, and a withdrawn article leaves the phone', async ({
  phone,
  page,
  library,
}) => {
  const withdrawn = await library.publish({ title: 'A mistake' });
  await phone.launch({ path: LEARN });
  await show(page, 'News');
  await expect(articleLink(page, 'A mistake')).toBeVisible();

  const downloads = [];
  page.on('response', (response) => response.url().includes('/articles?') && downloads.push(response.json()));
  await library.withdraw(withdrawn);
  await library.publish({ title: 'The correction' });
  await phone.app.sendToBackground();
  await phone.app.resume();

  await expect(articleLink(page, 'The correction')).toBeVisible();
  await expect(articleLink(page, 'A mistake')).toHaveCount(0);
  expect((await Promise.all(downloads)).flat().map(({ title }) => title)).toEqual(['The correction']);
  expect(await phone.database.select('SELECT id FROM article_cache WHERE slug = ?', [withdrawn])).toEqual([]);

  await phone.relaunch({ path: `/learn/${withdrawn}` });
  await expect(heading(page, 'This article is no longer available')).toBeVisible();
});

test('a download that is cut keeps what came, and goes on from there', async ({ phone, page, library }) => {
  for (let number = 1; number <= 30; number++) await library.publish({ title: `Item ${number}` });
  const asked = [];
  await page.route(/\/articles\?/, (route) => {
    asked.push(new URL(route.request().url()).searchParams.get('revisions').split(',').length);
    return asked.length > 1 ? route.abort() : route.fallback();
  });
  await phone.launch({ path: LEARN });
  await expect(page.getByRole('alert')).toContainText('These are the ones saved on this phone');
  await expect(articleLink(page, 'If you missed your hearing')).toBeVisible();
  expect(asked.slice(0, 2)).toEqual([50, 36]);

  await page.unroute(/\/articles\?/);
  await tryAgain(page);
  await expect.poll(() => phone.database.select('SELECT id FROM article_cache')).toHaveLength(86);
  await show(page, 'News');
  for (const shown of [12, 24]) {
    await expect(page.getByRole('listitem')).toHaveCount(shown);
    await page.getByRole('button', { name: 'Show more' }).click();
  }
  await expect(page.getByRole('listitem')).toHaveCount(35);
});

test('a guide is there offline though Learn was never opened, and the server is not told of it', async ({
  phone,
  page,
}) => {
  const asked = [];
  page.on('request', (request) => request.url().startsWith(API_URL) && asked.push(request.url()));
  const downloaded = page.waitForResponse(/\/articles\?/);
  await phone.launch();
  await downloaded;
  await expect.poll(() => phone.database.select('SELECT id FROM article_cache')).toHaveLength(56);

  await phone.network.setAirplaneMode(true);
  await phone.relaunch({ path: '/learn/missed-hearing' });
  await expect(page.getByText('Within 180 days of the order')).toBeVisible();
  await phone.network.setAirplaneMode(false);
  await phone.relaunch({ path: '/learn/missed-hearing' });
  await expect(heading(page, 'If you missed your hearing')).toBeVisible();
  expect(asked.join()).not.toContain('missed');
});

test('a phone that was never online still gets the gist of a linked guide, then the whole', async ({ phone, page }) => {
  await phone.network.setAirplaneMode(true);
  await phone.launch({ path: LEARN });
  await expect(page.getByText('Connect once')).toBeVisible();

  for (const slug of ['hearing-day', 'free-help']) {
    await phone.relaunch({ path: `/learn/${slug}` });
    await expect(page.locator('section', { has: heading(page, 'What matters most') })).toContainText(
      /Call|call|help|clock/,
    );
    await expect(page.getByText('learn.gist')).toHaveCount(0);
  }
  await expectAccessible(page);
  await phone.network.setAirplaneMode(false);
  await expect(heading(page, 'Free legal help, and how to avoid fraud')).toBeVisible();
});

test('a full phone says why it has no articles, and recovers', async ({ phone, page }) => {
  await phone.network.setAirplaneMode(true);
  await phone.launch({ path: LEARN });
  await expect(page.getByText('Connect once')).toBeVisible();
  await phone.database.setDiskFull(true);
  await phone.network.setAirplaneMode(false);
  await expect(page.getByRole('alert')).toContainText('free space');

  await phone.database.setDiskFull(false);
  await tryAgain(page);
  await expect(articleLink(page, 'How to check your hearing')).toBeVisible();
});
