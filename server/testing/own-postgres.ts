import { onTestFinished } from 'vitest';
import { startPostgres } from './start-postgres';
import { postgresPrograms } from './test-database';

/** A PostgreSQL server for one test, which may stop it. */
export const startOwnPostgres = async () => startPostgres(await postgresPrograms(), onTestFinished);
