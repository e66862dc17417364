import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { OpenDatabase } from '../../interfaces/core';

const MIGRATION_LOCK = 4_100_589;

/** Drizzle's migrator takes no lock, and servers often start together. */
async function migrateAlone(pool: pg.Pool, migrationsFolder: string) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
}

export async function openPostgres(
  config: { connectionString: string; max?: number },
  migrationsFolder: string,
  log: Logger,
): Promise<OpenDatabase> {
  const pool = new pg.Pool({ ...config, connectionTimeoutMillis: 10_000, keepAlive: true });
  // Unheard, the error of a dropped connection ends the process. The pool opens a new one when it is next needed.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));

  await migrateAlone(pool, migrationsFolder);
  const db = drizzle(pool, { casing: 'snake_case' });
  // Drizzle never gives back a connection whose BEGIN fails, so restarts of PostgreSQL would empty the pool.
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>();
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client, { casing: 'snake_case' });
    handles.set(client, handle);
    return handle.transaction(work, options).finally(() => client.release());
  };
  return { db, query: (query) => pool.query(query), close: () => pool.end() };
}
