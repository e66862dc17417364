import { defineStore } from 'pinia';
import { ref } from 'vue';
import { reportFault } from '@/services/platform/faults';
import { useDatabase } from './database';

/** A build can link the system's SQLite in SQLCipher's place. It then takes the key, and encrypts nothing. */
export const useEncryption = defineStore('encryption', () => {
  const isMissing = ref(false);
  let isKnown = false;

  /** Whether a new A-Number may be stored. Rejects when the database does not open. */
  async function check(): Promise<boolean> {
    if (!isKnown) {
      isMissing.value = !(await useDatabase().isEncrypted());
      isKnown = true;
      if (isMissing.value) reportFault(new Error('The database is not encrypted.'));
    }
    return !isMissing.value;
  }

  return { isMissing, check };
});
