import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { signInAsEditor } from '../../testing/console-visitor';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ EDITOR_TIME_ZONE: 'America/Denver' });
const [ana, ben] = [await signInAsEditor(server), await signInAsEditor(server)];

async function write(fields = {}) {
  return (await ana.open('/admin/articles/new')).submit({
    action: 'publish',
    slug: randomUUID(),
    title: 'Aviso',
    summary: 'Un resumen.',
    topic: 'Tarifas',
    bodyMarkdown: 'Un **texto**.',
    sources: '- Una fuente\r\n\r\nOtra',
    ...fields,
  });
}
const inApp = async (page) =>
  (await server.services.publishedArticles.download([Number((await ana.open(page.path)).fields().revision)]))[0];
const listed = async (query) => (await ana.open(`/admin/articles?${query}`)).texts('td.lead a');

describe('writing an article', () => {
  it('previews without saving, then drafts, publishes, withdraws and deletes', async () => {
    const preview = await write({ action: 'preview', title: 'Él cambió de dirección', slug: '' });
    expect(preview.texts('article strong')).toEqual(['texto']);
    expect(await listed('search=el+cambio')).not.toContain('Él cambió de dirección');

    const draft = await preview.submit({ action: 'save' });
    expect(await inApp(draft)).toBeUndefined();
    expect(await listed('show=draft&search=DIRECCION')).toEqual(['Él cambió de dirección']);

    const published = await draft.submit({ action: 'publish' });
    expect(await inApp(published)).toMatchObject({ slug: 'el-cambio-de-direccion', sources: ['Una fuente', 'Otra'] });

    const withdrawn = await published.submit({ action: 'withdraw' });
    expect(await inApp(withdrawn)).toBeUndefined();

    expect((await (await ana.open(withdrawn.link('Delete'))).submit()).text).toContain('The article was deleted');
    expect((await ana.open(draft.path)).status).toBe(404);
  });

  it("schedules in the editors' zone, and keeps the time through an edit", async () => {
    const scheduled = await write({ action: 'schedule', publishAt: '2099-07-01T09:30' });
    const edited = await scheduled.submit({ action: 'save', title: 'Más tarde' });
    const { publishedAt } = await server.services.articleEditing.find(edited.path.split('/').pop());

    expect(publishedAt.toISOString()).toBe('2099-07-01T15:30:00.000Z');
    expect(edited.fields().publishAt).toBe('2099-07-01T09:30');
    expect(await inApp(edited)).toBeUndefined();
    expect(await listed('show=scheduled')).toEqual(['Más tarde']);
  });

  it.each([
    [{ title: '  ' }, 'title'],
    [{ sources: '\n' }, 'sources'],
    [{ asOf: '2026-02-30' }, 'asOf'],
    [{ position: 'first' }, 'position'],
    [{ slug: 'Appeals' }, 'slug'],
    [{ bodyMarkdown: 'ñ'.repeat(20_001) }, 'bodyMarkdown'],
    [{ bodyMarkdown: `${'>'.repeat(9000)} deep` }, 'bodyMarkdown'],
    [{ action: 'schedule', publishAt: '' }, 'publishAt'],
    [{ action: 'schedule', publishAt: '2020-01-01T09:00' }, 'publishAt'],
    [{ action: 'save', publishAt: '2099-01-01T09:00' }, 'publishAt'],
  ])('marks what is wrong and keeps what was typed (%#)', async (fields, wrong) => {
    const page = await write({ summary: 'Kept.', ...fields });
    expect(page.status).toBe(400);
    expect([...page.document.querySelectorAll('[aria-invalid=true]')].map(({ name }) => name)).toEqual([wrong]);
    expect(page.fields().summary).toBe('Kept.');
  });

  it('shows what an editor typed as text', async () => {
    const markup = '"></textarea><img src=x><script>1</script>';
    const bodyMarkdown = `${markup} ![a](https://example.test/a.png) [link](javascript:void%200)`;
    const page = await write({ title: markup, summary: markup, topic: markup, sources: markup, bodyMarkdown });
    expect(page.fields()).toMatchObject({ title: markup, bodyMarkdown });
    for (const shown of [
      page,
      await ana.open(`/admin/articles?search=${encodeURIComponent(markup)}`),
      await ana.open(page.link('Delete')),
    ]) {
      expect(shown.text).toContain(markup);
      expect(shown.document.querySelector('img, script, [href^=javascript]')).toBeNull();
    }
  });
});

describe('translations', () => {
  it('lists an article until its translation is published, and warns when only one is withdrawn', async () => {
    const original = await write({ slug: 'solitario', title: 'Solitario' });
    const lacking = () => listed('show=untranslated&search=solitario');
    expect(await lacking()).toEqual(['Solitario']);

    const draft = await (await ana.open(original.link('Translate'))).submit({ action: 'save', title: 'Alone' });
    expect(await lacking()).toEqual(['Solitario']);

    expect(await inApp(await draft.submit({ action: 'publish' }))).toMatchObject({ slug: 'solitario', language: 'en' });
    expect(await lacking()).toEqual([]);
    expect((await original.submit({ action: 'withdraw' })).text).toContain(
      'Spanish readers see it in place of this one',
    );
  });
});

describe('two editors', () => {
  it('shows the second both versions, and replaces only when told to', async () => {
    const anas = await write();
    const bens = await ben.open(anas.path);
    await anas.submit({ action: 'save', bodyMarkdown: 'De Ana' });

    const conflict = await bens.submit({ action: 'save', bodyMarkdown: 'De Ben' });
    expect([conflict.status, conflict.fields().bodyMarkdown]).toEqual([409, 'De Ben']);
    expect(conflict.texts('article p')).toContain('De Ana');
    expect((await (await conflict.submit({ action: 'preview' })).submit({ action: 'save' })).status).toBe(409);
    expect((await inApp(anas)).bodyMarkdown).toBe('De Ana');

    await conflict.submit({ action: 'save', replace: conflict.document.querySelector('[name=replace]').value });
    expect((await inApp(anas)).bodyMarkdown).toBe('De Ben');
  });

  it('lets one of several saves at the same moment through', async () => {
    const page = await write();
    const saves = await Promise.all(['a', 'b', 'c'].map((title) => page.submit({ action: 'save', title })));
    expect(saves.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('does not delete an article that has just changed', async () => {
    const page = await write();
    const question = await ben.open(page.link('Delete'));
    await page.submit({ action: 'save', title: 'Cambiado' });
    expect((await question.submit()).status).toBe(409);
    expect((await inApp(page)).title).toBe('Cambiado');
  });

  it('keeps the text of an article that has just been deleted', async () => {
    const page = await write();
    await (await ben.open(page.link('Delete'))).submit();
    const refused = await page.submit({ action: 'save', bodyMarkdown: 'Mucho trabajo' });
    expect(refused.status).toBe(409);
    expect((await inApp(await refused.submit({ action: 'publish' }))).bodyMarkdown).toBe('Mucho trabajo');
  });
});

it('pages through every article once', async () => {
  const links = [];
  for (let next = '/admin/articles'; next;) {
    const page = await ana.open(next);
    links.push(...[...page.document.querySelectorAll('td.lead a')].map(({ href }) => href));
    next = page.link('Next page');
  }
  const { rows } = await server.db.execute('select id from articles');
  expect(links.map((link) => link.split('/').pop()).sort()).toEqual(rows.map(({ id }) => id).sort());
});
