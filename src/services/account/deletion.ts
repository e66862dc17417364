import { defineStore } from 'pinia';
import { ref, watch } from 'vue';
import { callWithAccount, renewSession } from '@/services/api/client';
import { keepInStepWithServer } from '@/services/api/keep-in-step';
import { useFamily } from '@/services/family/family';
import { familyFromRecords } from '@/services/family/family-records';
import { useSession } from '@/services/session/session';
import { useRecords } from '@/services/storage/records';
import { forgetAccount, leaveOutsideServices } from './sign-out';

export async function wipePhone(): Promise<void> {
  const family = useFamily();
  const records = useRecords();
  // A full phone refuses even to delete rows, and must still get as far as deleting the file.
  if (family.storage === 'ready') await family.changeWithoutFail(() => familyFromRecords([]));
  // A file that will not open cannot be deleted, but it is unreadable once its key has gone.
  await records.erase().catch(() => records.setAside().then(records.erase));
  await family.load();
  await forgetAccount();
}

export const useDeletion = defineStore('deletion', () => {
  const session = useSession();
  /** The person has agreed to erase this phone too, so they need not be asked. */
  const isUnderWay = ref(false);

  /** The phone is wiped only after the server has said that its part is gone. */
  async function deleteEverything(): Promise<void> {
    isUnderWay.value = true;
    try {
      await callWithAccount({ method: 'DELETE', path: '/profile' }).catch((error: unknown) => {
        // An earlier try went through, and its reply was lost.
        if (session.state !== 'deleted') throw error;
      });
      await wipePhone();
    } finally {
      isUnderWay.value = false;
    }
  }

  /** A live session hears of a deletion at its next call. An expired one makes no calls, so it has to ask. */
  async function start(): Promise<void> {
    await keepInStepWithServer(async () => session.expired && renewSession(session.expired));
    watch(
      () => session.state === 'deleted',
      (isDeleted) => isDeleted && leaveOutsideServices(),
      { immediate: true },
    );
  }

  return { isUnderWay, deleteEverything, start };
});
