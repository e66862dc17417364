import { watch } from 'vue';
import type { NavigationGuard } from 'vue-router';
import { useLock } from '@/services/lock/lock';

/** No screen opens while the app is locked, so a tapped notification waits. The first one opens under the cover. */
export const lockGuard: NavigationGuard = async (_, from) => {
  const lock = useLock();
  if (lock.isLocked && from.name) await new Promise((opened) => watch(() => lock.isLocked, opened, { once: true }));
};
