import { execFileSync } from 'node:child_process';
import dns from 'node:dns';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startOwnPostgres } from '../../testing/own-postgres';
import { UNPRIVILEGED } from '../../testing/start-postgres';
import { POSTGRES_URL } from '../../testing/test-database';
import { createLog } from '../log';
import { openDatabase } from './open-database';
import { connectionConfig } from './postgres-client';

it.each([
  ['postgres://db.example.org/tracker', true],
  ['postgres://192.0.2.7/tracker', true],
  ['postgres://127.0.0.1.example.org/tracker', true],
  ['postgres://localhost/tracker?host=db.example.org', true],
  ['postgres://LOCALHOST/tracker', undefined],
  ['postgres://127.0.0.2/tracker', undefined],
  ['postgres://[::1]/tracker', undefined],
  ['postgres:///tracker?host=/run/postgresql', undefined],
])('decides whether %s needs TLS', (address, ssl) => expect(connectionConfig(address).ssl).toBe(ssl));

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL on loopback that goes by a remote name. Its certificate is its own authority. */
async function remotePostgres(ssl: 'on' | 'off') {
  const [postgres, port] = [await startOwnPostgres(), await freePort()];
  const request = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=db.example.org -keyout server.key -out server.crt';
  execFileSync('openssl', request.split(' '), { ...UNPRIVILEGED, cwd: join(postgres.folder, 'data'), stdio: 'ignore' });
  await postgres.stop('fast');
  await postgres.start(`-c listen_addresses=127.0.0.1 -p ${port} -c ssl=${ssl}`);

  const { lookup } = dns;
  const spy = vi.spyOn(dns, 'lookup').mockImplementation((_name, ...rest) => lookup('127.0.0.1', ...rest));
  onTestFinished(() => spy.mockRestore());

  async function isEncrypted(query = '', host = 'db.example.org') {
    const DATABASE_URL = `postgres://postgres@${host}:${port}/postgres${query}`;
    const database = await openDatabase({ DATABASE_URL }, createLog('silent'));
    const text = 'select ssl from pg_stat_ssl where pid = pg_backend_pid()';
    return (await database.query({ text }).finally(database.close)).rows[0].ssl;
  }
  return { isEncrypted, authority: `?sslrootcert=${join(postgres.folder, 'data/server.crt')}` };
}

describe.runIf(POSTGRES_URL)('a PostgreSQL on another machine', () => {
  it('is refused without TLS, unless the address says so', async () => {
    const { isEncrypted } = await remotePostgres('off');
    await expect(isEncrypted()).rejects.toThrow(/no verified TLS.*sslmode=disable/);
    expect(await isEncrypted('?sslmode=disable')).toBe(false);
  });

  it('must prove its name', async () => {
    const { isEncrypted, authority } = await remotePostgres('on');
    await expect(isEncrypted()).rejects.toThrow(/self-signed.*sslrootcert=FILE/);
    await expect(isEncrypted(authority, 'other.example.org')).rejects.toThrow(/host name on its certificate/);
    expect(await isEncrypted(authority)).toBe(true);
  });
});
