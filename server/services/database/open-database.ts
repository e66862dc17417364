import type { Logger } from 'pino';
import type { OpenDatabase } from '../../interfaces/core';
import type { Settings } from '../../interfaces/settings';
import { OperatorError, reasonOf } from '../errors';
import { packageFile } from '../package-files';

type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'> &
  Partial<Pick<Settings, 'DATABASE_CONNECTIONS' | 'DATABASE_TIMEOUT_SECONDS'>>;

async function open(settings: DatabaseSettings, log: Logger): Promise<OpenDatabase> {
  const migrations = packageFile('server/services/database/migrations');
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    const config = {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_CONNECTIONS,
      // A host that vanishes closes no connection, and TCP would wait a quarter of an hour for it.
      query_timeout: (settings.DATABASE_TIMEOUT_SECONDS ?? 0) * 1000,
    };
    return openPostgres(config, migrations, log);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR, migrations);
}

/** Opens PostgreSQL when it has an address, else the embedded database, and brings its tables up to date. */
export function openDatabase(settings: DatabaseSettings, log: Logger): Promise<OpenDatabase> {
  return open(settings, log).catch((error: unknown) => {
    if (error instanceof OperatorError) throw error;
    const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`Cannot open the database of ${setting}: ${reasonOf(error)}`);
  });
}
