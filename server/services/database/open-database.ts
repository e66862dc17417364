import type { Logger } from 'pino';
import type { OpenDatabase } from '../../interfaces/core';
import type { Settings } from '../../interfaces/settings';
import { packageFile } from '../package-files';

type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'> & Partial<Pick<Settings, 'DATABASE_CONNECTIONS'>>;

/** Opens PostgreSQL when it has an address, else the embedded database, and brings its tables up to date. */
export async function openDatabase(settings: DatabaseSettings, log: Logger): Promise<OpenDatabase> {
  const migrations = packageFile('server/services/database/migrations');
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    const config = { connectionString: settings.DATABASE_URL, max: settings.DATABASE_CONNECTIONS };
    return openPostgres(config, migrations, log);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR, migrations);
}
