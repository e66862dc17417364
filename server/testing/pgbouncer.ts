import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, chmodSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { UNPRIVILEGED } from './start-postgres';

/** Debian's PgBouncer, on a socket of its own, in front of a database. Gives the address through it. */
export async function startPgBouncer(
  databaseUrl: string,
  mode: 'session' | 'transaction' | 'statement',
  connections = 2,
) {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const folder = mkdtempSync(join(tmpdir(), 'tracker-pgbouncer-'));
  chmodSync(folder, 0o777);
  writeFileSync(
    join(folder, 'pgbouncer.ini'),
    `[databases]
tracker = host=${host} port=${port} user=${user} dbname=${database}
[pgbouncer]
unix_socket_dir = ${folder}
listen_port = 6432
auth_type = any
pool_mode = ${mode}
default_pool_size = ${connections}
server_round_robin = 1
`,
  );
  const child = spawn('/usr/sbin/pgbouncer', ['--quiet', 'pgbouncer.ini'], { ...UNPRIVILEGED, cwd: folder });
  await once(child, 'spawn');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await once(child, 'exit');
    rmSync(folder, { recursive: true });
  });
  await expect.poll(() => existsSync(join(folder, '.s.PGSQL.6432')), { timeout: 20_000 }).toBe(true);
  return `postgres:///tracker?user=${user}&host=${folder}&port=6432`;
}
