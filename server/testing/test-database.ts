import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function run(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** The folder of initdb, pg_dump and the rest. The tests' PostgreSQL has to run on this machine. */
export async function postgresPrograms(): Promise<string> {
  return (await run(POSTGRES_URL, "select setting from pg_config where name = 'BINDIR'"))[0].setting;
}

/** An empty database on a PostgreSQL server. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: async () => void (await run(serverUrl, `drop database ${name} with (force)`)) };
}
