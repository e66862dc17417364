import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { OpenDatabase } from '../../interfaces/core';
import { Refusal } from '../errors';

const MIGRATION_LOCK = 4_100_589;
const CONNECT_MS = 10_000;

/** Drizzle's migrator takes no lock, and servers often start together. */
async function migrateAlone(connectionString: string, migrationsFolder: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_MS });
  client.on('error', () => undefined);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  config: { connectionString: string; max?: number; query_timeout?: number },
  migrationsFolder: string,
  log: Logger,
): Promise<OpenDatabase> {
  await migrateAlone(config.connectionString, migrationsFolder);

  const pool = new pg.Pool({ ...config, connectionTimeoutMillis: CONNECT_MS, keepAlive: true });
  // Unheard, the error of a dropped connection ends the process. The pool opens a new one when it is next needed.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));

  const db = drizzle(pool, { casing: 'snake_case' });
  // Drizzle never gives back a connection whose BEGIN fails, so restarts of PostgreSQL would empty the pool.
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>();
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client, { casing: 'snake_case' });
    handles.set(client, handle);
    let isSound = true;
    return handle
      .transaction(work, options)
      .catch((error: unknown) => {
        // After any other error, the rollback may not have come through.
        isSound = error instanceof Refusal;
        throw error;
      })
      .finally(() => client.release(!isSound));
  };
  return { db, query: (query) => pool.query(query), close: () => pool.end() };
}
