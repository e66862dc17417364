import { CapacitorSQLite } from '@capacitor-community/sqlite';
import type { SqlitePlatform } from '@/interfaces/storage';

const findKey = async () => (await CapacitorSQLite.isSecretStored()).result === true;
const asIs = <Text>(text: Text) => Promise.resolve(text);

export const sqlitePlatform: SqlitePlatform = {
  encrypted: true,
  findKey,
  async makeKey() {
    await CapacitorSQLite.setEncryptionSecret({ passphrase: crypto.randomUUID() + crypto.randomUUID() }).catch(
      async (error: unknown) => {
        // Android stores the key, and then complains about any file that was set aside.
        if (!(await findKey())) throw error;
      },
    );
  },
  persist: () => Promise.resolve(),
  forgetKey: () => CapacitorSQLite.clearEncryptionSecret(),
  encryptText: asIs,
  decryptTexts: asIs,
};
