import { CapacitorSQLite } from '@capacitor-community/sqlite';
import type { SqlitePlatform } from '@/interfaces/storage';

const asIs = (text: string) => Promise.resolve(text);

export const sqlitePlatform: SqlitePlatform = {
  encrypted: true,
  async prepare(database) {
    if ((await CapacitorSQLite.isSecretStored()).result) return;
    // A locked iPhone hides the key. Making a new one would shut the saved cases away for good.
    if ((await CapacitorSQLite.isDatabase({ database })).result) throw new Error('The database has no key.');
    await CapacitorSQLite.setEncryptionSecret({ passphrase: crypto.randomUUID() + crypto.randomUUID() }).catch(
      async (error: unknown) => {
        // Android stores the key, and then complains about any file that was set aside.
        if (!(await CapacitorSQLite.isSecretStored()).result) throw error;
      },
    );
  },
  persist: () => Promise.resolve(),
  forgetKey: () => CapacitorSQLite.clearEncryptionSecret(),
  seal: asIs,
  unseal: asIs,
};
