import { PGlite } from '@electric-sql/pglite';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { startDemo } from '../../../cli/start-demo';
import { everyRow, mentioning } from '../../testing/every-row';
import { createDatabase, POSTGRES_URL } from '../../testing/test-database';
import { visitor } from '../../testing/test-server';
import { readStartingLibrary } from '../articles/starting-library';

async function restore(dump, dataDir) {
  if (!POSTGRES_URL) {
    const embedded = await PGlite.create(join(dataDir, 'database'));
    await embedded.exec(dump).finally(() => embedded.close());
    return undefined;
  }
  const database = await createDatabase(POSTGRES_URL);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  return database;
}

it('opens a database made by 1.0.0 whole, and carries on from it', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'tracker-upgrade-'));
  const dump = readFileSync(new URL('testing/server-1.0.0.sql', import.meta.url), 'utf8');
  const database = await restore(dump, dataDir);
  const demo = await startDemo({ port: 0, dataDir, runJobs: false, environment: { DATABASE_URL: database?.url } });
  onTestFinished(async () => {
    await demo.close();
    await database?.drop();
    rmSync(dataDir, { recursive: true });
  });
  const { signIn, standIns } = visitor(demo.url, demo.standInsUrl);

  const rosa = await signIn('rosa@example.org', 'en');
  expect((await rosa.get('/profile')).body.language).toBe('es');
  const { body: cases } = await rosa.get('/uscis-cases');
  expect(cases).toMatchObject([
    { label: 'Residencia de José', action: 'respond', alertEventId: expect.any(String) },
    { label: 'Un caso protegido', checkState: 'notFound' },
  ]);
  const { timeline } = (await rosa.get(`/uscis-cases/${cases[0].id}`)).body;
  expect(timeline.map(({ date }) => date)).toEqual(['2026-10-06', '2026-04-20', '2026-03-02']);
  const rows = await everyRow(demo.services.db);
  expect(mentioning(rows, ['Rosa Inventada'])).toHaveLength(1);
  // Its editors had deleted all articles but one, which they had not changed.
  const library = await readStartingLibrary();
  const expected = library.filter(
    ({ slug, language }) =>
      !dump.includes(`('${slug}.${language}')`) || `${slug}.${language}` === 'fee-increases-2027.en',
  );
  const published = await demo.services.publishedArticles.download();
  expect(published).toHaveLength(expected.length);
  expect(published).toEqual(expect.arrayContaining(expected.map((article) => expect.objectContaining(article))));

  await demo.services.outbox.makeAllDue();
  await demo.jobs.runNow('pushes');
  expect((await standIns.get('/control/pushes')).body).toMatchObject([{ data: { eventId: cases[0].alertEventId } }]);
  await rosa.post('/uscis-cases', { label: 'Ana', receiptNumber: 'EAC9999103403' });
  expect((await rosa.get('/uscis-cases')).body.map(({ checkState }) => checkState)).toEqual([
    'found',
    'notFound',
    'found',
  ]);
});
