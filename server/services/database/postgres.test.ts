import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { startOwnPostgres } from '../../testing/own-postgres';
import { createDatabase, POSTGRES_URL } from '../../testing/test-database';
import { createLog } from '../log';
import { openDatabase } from './open-database';

const WHO = sql`select pg_backend_pid() as pid`;

it.runIf(POSTGRES_URL).each([
  ['statement', (db) => db.execute(WHO)],
  [
    'prepared read',
    async (db) => ({
      rows: await db
        .select({ pid: sql`pid` })
        .from(sql`(${WHO}) who`)
        .prepare('who')
        .execute(),
    }),
  ],
  ['transaction', (db) => db.transaction((tx) => tx.execute(WHO))],
])('gives up a connection that falls silent in a %s, and opens another', async (_name, ask) => {
  const settings = {
    DATABASE_URL: (await startOwnPostgres()).url,
    DATABASE_CONNECTIONS: 1,
    DATABASE_TIMEOUT_SECONDS: 3,
  };
  const { db, close } = await openDatabase(settings, createLog('silent'));
  const backend = async () => (await ask(db)).rows[0].pid;

  const silent = await backend();
  process.kill(silent, 'SIGSTOP');
  onTestFinished(() => void process.kill(silent, 'SIGCONT'));
  await expect(backend()).rejects.toMatchObject({ cause: { message: 'Query read timeout' } });
  expect(await backend()).not.toBe(silent);
  await close();
});

it.runIf(POSTGRES_URL)(
  'gives each of many reads at once its own answer or error, and no lock holds them up',
  async () => {
    const { url, drop } = await createDatabase(POSTGRES_URL);
    onTestFinished(drop);
    const { db, query, close } = await openDatabase({ DATABASE_URL: url }, createLog('silent'));
    onTestFinished(close);
    const divide = (by) => query({ name: 'divide', text: 'select 60 / $1::int as part', values: [by] });
    await query({ text: "insert into rate_versions values ('locked')" });

    let waiting;
    const results = await db.transaction(async (tx) => {
      await tx.execute(sql`select from rate_versions for update`);
      waiting = query({ name: 'lock', text: 'select version from rate_versions for update' });
      return Promise.allSettled([1, 2, 0, 3, 0, 4].map(divide));
    });
    const told = results.map(({ value, reason }) => value?.rows[0].part ?? reason.message);
    expect(told).toEqual([60, 30, 'division by zero', 20, 'division by zero', 15]);
    expect((await waiting).rows).toEqual([{ version: 'locked' }]);
  },
);
