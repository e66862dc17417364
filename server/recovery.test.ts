import { exec } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { packageFile } from './services/package-files';
import { newDataFolder } from './testing/data-folder';
import { mentioning } from './testing/every-row';
import { startOwnPostgres } from './testing/own-postgres';
import { buildCli } from './testing/server-process';
import { createDatabase, POSTGRES_URL, postgresPrograms } from './testing/test-database';
import { client, startTestServer, visitor } from './testing/test-server';
import { PATIENT, startWriteLoad } from './testing/write-load';

vi.setConfig({ testTimeout: 240_000 });

// This one only hosts the stand-ins.
const [cli, host] = await Promise.all([buildCli(), startTestServer()]);
afterAll(cli.close);

function newFolder(folder = mkdtempSync(join(tmpdir(), 'tracker-recovery-'))) {
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function newDatabase() {
  if (!POSTGRES_URL) return { DATA_DIR: newFolder(await newDataFolder()) };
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
  for (let kills = 0; kills < 2; kills++) {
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

/** The line of the manual that begins with this word. */
const manualsCommand = (start) =>
  new RegExp(`^${start} .*$`, 'm').exec(readFileSync(packageFile('docs/production.md'), 'utf8'))[0];

async function runManual(start, cwd, settings) {
  const PATH = [POSTGRES_URL && (await postgresPrograms()), process.env.PATH].filter(Boolean).join(delimiter);
  const command = manualsCommand(start).replace('immigration-case-tracker', cli.command);
  return (await promisify(exec)(command, { cwd, env: { ...host.environment, ...settings, PATH } })).stdout;
}

/** Deletes an account, stops the server, and keeps the server's log as the manual expects it. */
async function deleteAndKeepLog(server, leaver, cwd) {
  await client(server.url, { authorization: `Bearer ${leaver.accessToken}` }).delete('/profile');
  const { output } = await server.kill('SIGTERM');
  expect(mentioning([output], [leaver.userId, leaver.email])).toEqual([]);
  writeFileSync(join(cwd, 'server.log'), output);
}

const renewal = async ({ url }, { refreshToken }) => (await client(url).post('/auth/refresh', { refreshToken })).status;

it.runIf(POSTGRES_URL)(
  "restores by the manual's commands a backup made under load, less those deleted since",
  async () => {
    const [database, empty, cwd] = [await newDatabase(), await newDatabase(), newFolder()];
    const { server, load } = await serveUnderLoad(database);
    const leaver = await visitor(server.url, host.standInsUrl).signIn();

    const beforeBackup = load.snapshot();
    await runManual('pg_dump', cwd, database);
    await load.stop();
    await deleteAndKeepLog(server, leaver, cwd);
    await runManual('pg_restore', cwd, empty);
    await expect(runManual('cat', cwd, { ...empty, SECRET: 'another'.repeat(5) })).rejects.toThrow('another SECRET');
    expect(await runManual('cat', cwd, empty)).toContain('deleted again: 1.');

    const restored = await serve(empty);
    expect(await renewal(restored, leaver)).toBe(401);
    await load.expectKept(restored.url, beforeBackup);
    await (await startWriteLoad(restored, host)).moreWrites();
  },
);

it.skipIf(POSTGRES_URL)("restores a copy of the embedded database's folder, less those deleted since", async () => {
  const [database, backup, cwd] = [await newDatabase(), { DATA_DIR: newFolder() }, newFolder()];
  const { server, load, restart } = await serveUnderLoad(database);
  const leaver = await visitor(server.url, host.standInsUrl).signIn();
  await server.kill('SIGTERM');
  await load.stop();
  cpSync(database.DATA_DIR, backup.DATA_DIR, { recursive: true });
  await restart();
  await deleteAndKeepLog(server, leaver, cwd);
  expect(await runManual('cat', cwd, { ...backup, DATABASE_URL: 'embedded' })).toContain('deleted again: 1.');

  const restored = await serve(backup);
  expect(await renewal(restored, leaver)).toBe(401);
  await load.expectKept(restored.url);
  await (await startWriteLoad(restored, host)).moreWrites();
});
