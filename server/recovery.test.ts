import { exec } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { packageFile } from './services/package-files';
import { startOwnPostgres } from './testing/own-postgres';
import { buildCli } from './testing/server-process';
import { createDatabase, POSTGRES_URL, postgresPrograms } from './testing/test-database';
import { client, startTestServer } from './testing/test-server';
import { PATIENT, startWriteLoad } from './testing/write-load';

vi.setConfig({ testTimeout: 240_000 });

// This one only hosts the stand-ins.
const [cli, host] = await Promise.all([buildCli(), startTestServer()]);
afterAll(cli.close);

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-recovery-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function newDatabase() {
  if (!POSTGRES_URL) return { DATA_DIR: newFolder() };
  const { url, drop } = await createDatabase(POSTGRES_URL);
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

async function serve(database) {
  const withoutUscis = { USCIS_URL: '', USCIS_CLIENT_ID: '', USCIS_CLIENT_SECRET: '' };
  const server = await cli.serve({ ...host.environment, ...withoutUscis, PORT: '0', ...database });
  onTestFinished(() => server.kill());
  return server;
}

async function serveUnderLoad(database) {
  const server = await serve(database);
  const load = await startWriteLoad(server, host);
  await load.moreWrites();
  const restart = async () => void Object.assign(server, await serve(database));
  return { server, load, restart };
}

it('loses no acknowledged write when the server is killed under load', async () => {
  const { server, load, restart } = await serveUnderLoad(await newDatabase());
  for (let kills = 0; kills < 3; kills++) {
    await server.kill('SIGKILL');
    await restart();
    await load.moreWrites();
  }
  await load.stop();
  expect(load.failures()).toEqual([0]);
  await load.expectKept(server.url);
});

it('stops under load without failing a request or logging an error', async () => {
  const { server, load, restart } = await serveUnderLoad(await newDatabase());
  const { code, output } = await server.kill('SIGTERM');
  await load.stop();
  expect([code, output]).toEqual([0, expect.not.stringContaining('"level":50')]);
  expect(load.failures().filter(Boolean)).toEqual([]);
  await restart();
  await load.expectKept(server.url);
});

it.runIf(POSTGRES_URL)('loses no acknowledged write when PostgreSQL restarts or crashes, and recovers', async () => {
  const postgres = await startOwnPostgres();
  const { server, load } = await serveUnderLoad({ DATABASE_URL: postgres.url, DATABASE_CONNECTIONS: '3' });
  const health = async () => (await client(server.url).get('/health')).status;

  for (const mode of ['fast', 'immediate', 'fast', 'immediate', 'fast', 'immediate']) {
    await postgres.stop(mode);
    await expect.poll(health, PATIENT).toBe(503);
    await postgres.start();
    await load.moreWrites();
  }
  await load.stop();
  expect(load.failures()).toEqual([503]);
  await load.expectKept(server.url);
  // The pool can end only if every connection came back to it.
  expect((await server.kill('SIGTERM')).code).toBe(0);
});

it.runIf(POSTGRES_URL)("restores a backup that the manual's commands made under load", async () => {
  const [database, empty, cwd] = [await newDatabase(), await newDatabase(), newFolder()];
  const { load } = await serveUnderLoad(database);
  const manual = readFileSync(packageFile('docs/production.md'), 'utf8');
  const [commands] = /^pg_dump .*\npg_restore .*$/m.exec(manual);
  const PATH = [await postgresPrograms(), process.env.PATH].join(delimiter);

  const beforeBackup = load.snapshot();
  const env = { PATH, ...database, NEW_DATABASE_URL: empty.DATABASE_URL };
  await promisify(exec)(`set -e\n${commands}`, { cwd, env });
  await load.stop();

  const restored = await serve(empty);
  await load.expectKept(restored.url, beforeBackup);
  await (await startWriteLoad(restored, host)).moreWrites();
});

it.skipIf(POSTGRES_URL)("restores a copy of the embedded database's folder", async () => {
  const [database, backup] = [await newDatabase(), newFolder()];
  const { server, load } = await serveUnderLoad(database);
  await server.kill('SIGTERM');
  await load.stop();
  cpSync(database.DATA_DIR, backup, { recursive: true });
  rmSync(database.DATA_DIR, { recursive: true });
  cpSync(backup, database.DATA_DIR, { recursive: true });

  const restored = await serve(database);
  await load.expectKept(restored.url);
  await (await startWriteLoad(restored, host)).moreWrites();
});
