import { CapacitorSQLite } from '@capacitor-community/sqlite';
import type { Sqlite } from '@/interfaces/storage';
import { defineAdapter } from '@/services/platform/adapter';
import { sqlitePlatform } from './sqlite-platform';

const { encrypted } = sqlitePlatform;

const exists = async (database: string) => (await CapacitorSQLite.isDatabase({ database })).result === true;

const connect = (database: string) =>
  CapacitorSQLite.createConnection({ database, encrypted, mode: encrypted ? 'secret' : 'no-encryption', version: 1 });

// With an empty list, this closes every connection.
const closeConnections = () => CapacitorSQLite.checkConnectionsConsistency({ dbNames: [], openModes: [] });

export const useSqlite: () => Sqlite = defineAdapter<Sqlite>('sqlite', {
  exists,

  async open(name) {
    const [database, hasKey] = await Promise.all([name, sqlitePlatform.findKey()]);
    if (!hasKey) {
      // A locked iPhone hides the key. Making a new one would shut the saved cases away for good.
      if (await exists(database)) throw new Error('The database has no key.');
      await sqlitePlatform.makeKey();
    }
    // A connection outlives a failed opening, and a reload of the web view.
    await connect(database).catch(() => closeConnections().then(() => connect(database)));
    await CapacitorSQLite.open({ database });
  },

  // Plain SQLite ignores this pragma. The demo encrypts each record by itself.
  isEncrypted: async (database) =>
    !encrypted || (await useSqlite().select(database, 'PRAGMA cipher_version', [])).length > 0,

  async select(database, statement, values) {
    const rows = ((await CapacitorSQLite.query({ database, statement, values })).values ?? []) as object[];
    // iOS puts the column names in a row of their own.
    return rows.filter((row) => !('ios_columns' in row));
  },

  async runScript(database, statements) {
    await CapacitorSQLite.execute({ database, statements: `${statements.join(';\n')};`, transaction: true });
    await sqlitePlatform.persist(database);
  },

  async write(database, set) {
    await CapacitorSQLite.executeSet({ database, set, transaction: true });
    await sqlitePlatform.persist(database);
  },

  remove: (database) => CapacitorSQLite.deleteDatabase({ database }),

  async forgetKey() {
    await closeConnections();
    await sqlitePlatform.forgetKey();
  },

  encryptText: (text) => sqlitePlatform.encryptText(text),
  decryptTexts: (texts) => sqlitePlatform.decryptTexts(texts),
});
