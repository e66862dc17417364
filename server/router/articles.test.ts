import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { shelfOf, shelfSums } from '../../src/interfaces/article-shelves';
import { loadStartingLibrary } from '../services/articles/starting-library';
import { articles, loadedArticles } from '../services/database/schema/articles';
import { startTestServer } from '../testing/test-server';

const { api, db } = await startTestServer();

const published = async () => (await api.get('/articles/changes')).body.revisions;
const changesSince = async (held) => (await api.get(`/articles/changes?sums=${shelfSums(held)}`)).body;
const withSlug = (slug) => db.select().from(articles).where(eq(articles.slug, slug));
const change = (id, fields) => db.update(articles).set(fields).where(eq(articles.id, id));

describe('reading articles', () => {
  it('gives the whole starting library without an account, guides first', async () => {
    const { body } = await api.get(`/articles?revisions=${await published()}`);
    expect(body).toHaveLength(46);
    expect(body[0]).toMatchObject({ slug: 'checking-your-hearing', kind: 'guide', asOf: '2026-01-01' });
    expect(body[0]).not.toHaveProperty('searchText');
  });

  it('lists nothing for a phone that is level', async () => {
    expect(await changesSince(await published())).toEqual({ shelves: [], revisions: [] });
  });

  it.each([
    ['withdrawn', null],
    ['scheduled', sql`now() + interval '1 hour'`],
  ])('hides a %s article, even when asked for by number, until its time comes', async (_, publishedAt) => {
    const [{ id, revision }] = await withSlug('fees');
    const held = await published();

    await change(id, { publishedAt });
    const changes = await changesSince(held);
    expect(changes.shelves).toEqual([shelfOf(revision)]);
    expect(changes.revisions).not.toContain(revision);
    expect((await api.get(`/articles?revisions=${revision}`)).body).toEqual([]);

    const heldWithout = await published();
    await change(id, { publishedAt: sql`now()` });
    expect((await changesSince(heldWithout)).revisions).toContain(revision);
  });

  it.each([
    '/articles/changes?sums=1,2,3',
    `/articles/changes?sums=${Array(32).fill('1e999')}`,
    '/articles?revisions=',
    '/articles?revisions=1&revisions=2',
    `/articles?revisions=${'9'.repeat(30)}`,
    `/articles?revisions=${Array(51).fill(1)}`,
  ])('refuses %s', async (path) => {
    expect(await api.get(path)).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });
});

describe('loading the starting library again', () => {
  it("undoes neither an editor's change nor a deletion", async () => {
    await db.delete(articles).where(eq(articles.slug, 'appeals'));
    const [{ id }] = await withSlug('free-help');
    await change(id, { title: 'Edited', slug: 'renamed' });

    await loadStartingLibrary(db);
    expect(await withSlug('appeals')).toEqual([]);
    expect(await withSlug('free-help')).toHaveLength(1);
    expect(await withSlug('renamed')).toMatchObject([{ title: 'Edited' }]);
  });

  it('loads each article once when servers start together', async () => {
    await db.delete(articles);
    await db.delete(loadedArticles);
    await Promise.all([1, 2, 3].map(() => loadStartingLibrary(db)));
    expect(await published()).toHaveLength(46);
  });
});
