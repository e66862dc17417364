import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createLog } from './services/log';
import { createApp } from './router/app';
import { newDataFolder } from './testing/data-folder';
import { startOwnPostgres } from './testing/own-postgres';
import { startPgBouncer } from './testing/pgbouncer';
import { buildCli } from './testing/server-process';
import { UNPRIVILEGED } from './testing/start-postgres';
import { createDatabase, POSTGRES_URL } from './testing/test-database';
import { client, newEmail, startTestServer } from './testing/test-server';
import { PATIENT, startWriteLoad } from './testing/write-load';

// Empty settings undo the demo's own, and leave the defaults.
const [cli, host] = await Promise.all([
  buildCli(),
  startTestServer({ REQUESTS_PER_IP_PER_MINUTE: '', CODES_PER_IP_PER_HOUR: '' }),
]);
afterAll(cli.close);

async function serve(settings) {
  const withoutUscis = { USCIS_URL: '', USCIS_CLIENT_ID: '', USCIS_CLIENT_SECRET: '' };
  const server = await cli.serve({ ...host.environment, ...withoutUscis, PORT: '0', ...settings });
  onTestFinished(() => server.kill());
  return { ...server, health: async () => (await client(server.url).get('/health')).status };
}

describe('behind a proxy', () => {
  /** A server that listens nowhere, so that a test can say where it would, and where a request comes from. */
  async function proxied(settings) {
    const lines = [];
    const log = createLog('warn', { write: (line) => void lines.push(JSON.parse(line)) });
    const limited = { ...host.services.settings, REQUESTS_PER_IP_PER_MINUTE: 2, ...settings };
    const app = await createApp({ ...host.services, log, settings: limited });
    async function statuses(remoteAddress, people, url = '/features', header = 'x-forwarded-for') {
      const found = [];
      for (const person of people) {
        found.push((await app.inject({ url, remoteAddress, headers: { [header]: `192.0.2.${person}` } })).statusCode);
      }
      return found;
    }
    return { lines, statuses };
  }

  it('on its own machine, gives each person a limit of their own with no setting', async () => {
    const { lines, statuses } = await proxied({});
    expect(await statuses('127.0.0.1', [1, 1, 1, 2, 3])).toEqual([200, 200, 429, 200, 200]);
    expect(lines).toEqual([]);
  });

  it('elsewhere, believes only a listed one, and reports the other once', async () => {
    const { lines, statuses } = await proxied({ HOST: '0.0.0.0', TRUSTED_PROXIES: ['198.51.100.1'] });
    expect(await statuses('198.51.100.1', [1, 2, 3])).toEqual([200, 200, 200]);
    expect(lines).toEqual([]);
    expect(await statuses('198.51.100.2', [4, 5, 6])).toEqual([200, 200, 429]);
    expect(lines).toMatchObject([{ remedy: expect.stringContaining('TRUSTED_PROXIES') }]);
  });

  it('reports a proxy that names the caller in another header', async () => {
    const { lines, statuses } = await proxied({});
    await statuses('127.0.0.1', [1], '/features', 'x-real-ip');
    expect(lines).toMatchObject([{ remedy: expect.stringContaining('X-Forwarded-For') }]);
  });

  it('never limits /health', async () => {
    const { statuses } = await proxied({});
    expect(await statuses('127.0.0.1', [1, 1, 1])).toContain(429);
    expect(await statuses('127.0.0.1', [1, 1, 1], '/health')).toEqual([200, 200, 200]);
  });

  it("mails a code to 120 people who share a carrier's address", async () => {
    const carrier = client(host.url, { 'x-forwarded-for': '192.0.2.200' });
    const statuses = new Set();
    for (let round = 0; round < 15; round++) {
      const asking = Array.from({ length: 8 }, () => carrier.post('/auth/code', { email: newEmail() }));
      for (const { status } of await Promise.all(asking)) statuses.add(status);
    }
    expect([...statuses]).toEqual([200]);
  });
});

describe('/health', () => {
  /** Files cannot grow, as on a full disk, for this process and those that it starts from now on. */
  const limitFiles = (pid, bytes, user) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`], user);

  it.runIf(POSTGRES_URL)("fails while PostgreSQL's files cannot grow, though it still answers", async () => {
    const postgres = await startOwnPostgres();
    const { url, health } = await serve({ DATABASE_URL: postgres.url });
    const [pid] = readFileSync(join(postgres.folder, 'data/postmaster.pid'), 'utf8').split('\n');
    const admin = new pg.Client(postgres.url);
    await admin.connect();
    onTestFinished(() => admin.end());
    async function setRoom(bytes) {
      limitFiles(pid, bytes, UNPRIVILEGED);
      await admin.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where backend_type = 'client backend' and pid <> pg_backend_pid()`);
    }

    expect(await health()).toBe(200);
    await setRoom(0);
    await expect.poll(async () => (await client(url).get('/articles')).status, PATIENT).toBe(200);
    await expect.poll(health, PATIENT).toBe(503);
    await setRoom('unlimited');
    await expect.poll(health, PATIENT).toBe(200);
  });

  it.skipIf(POSTGRES_URL || process.platform !== 'linux')("fails when the embedded database's cannot", async () => {
    const DATA_DIR = await newDataFolder();
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    const { child, health } = await serve({ DATA_DIR });
    expect(await health()).toBe(200);
    limitFiles(child.pid, 0);
    await expect.poll(() => health().catch(() => 503), PATIENT).toBe(503);
  });
});

describe.runIf(POSTGRES_URL)('through PgBouncer', () => {
  async function pooled(mode, connections) {
    const { url, drop } = await createDatabase(POSTGRES_URL);
    onTestFinished(drop);
    return { DATABASE_URL: await startPgBouncer(url, mode, connections) };
  }

  it.each([
    ['transaction', 1],
    ['transaction', 3],
    ['session', 30],
  ])('starts together, starts again and fails no write, in %s mode on %i connections', async (mode, connections) => {
    const database = await pooled(mode, connections);
    const [first] = await Promise.all([serve(database), serve(database)]);
    const load = await startWriteLoad(first, host);
    await load.moreWrites();
    const later = await serve(database);
    await load.stop();
    expect([load.failures(), await later.health()]).toEqual([[], 200]);
    await load.expectKept(later.url);
  });

  it('is refused at the start, with the reason, where transactions are not allowed', async () => {
    await expect(serve(await pooled('statement'))).rejects.toThrow(/DATABASE_URL.*statement pooling mode/);
  });
});
