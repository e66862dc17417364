import { execFile } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const NOBODY = 65_534;
/** PostgreSQL and PgBouncer refuse to run as root. */
export const UNPRIVILEGED = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

/** A new PostgreSQL server, from the programs in a folder. It listens only on a socket in its own folder. */
export async function startPostgres(programs: string, atEnd: (remove: () => Promise<void>) => unknown) {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-postgres-'));
  if (UNPRIVILEGED) chownSync(folder, NOBODY, NOBODY);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { ...UNPRIVILEGED, cwd: folder, env: {} });

  const start = (more = '') =>
    run('pg_ctl', 'start', '--wait', '--log=log', `--options=-k ${folder} -c listen_addresses= ${more}`);
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '--wait', `--mode=${mode}`);
  atEnd(async () => {
    await stop('immediate').catch(() => undefined);
    rmSync(folder, { recursive: true });
  });

  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  await start();
  return { url: `postgres:///postgres?user=postgres&host=${folder}`, folder, start, stop };
}
