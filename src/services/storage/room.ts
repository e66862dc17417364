import type { Reserve } from '@/interfaces/storage';
import { defineAdapter } from '@/services/platform/adapter';
import { withinSeconds } from '@/services/platform/turns';

const PATIENCE_SECONDS = 5;
const load = async () => (await import('./reserve')).reserve;

export const useReserve = defineAdapter<Reserve>('reserve', {
  fill: async () => (await load()).fill(),
  releasePart: async () => withinSeconds(PATIENCE_SECONDS, (await load()).releasePart()),
});

/** For a write that must not be lost: each time that it fails, part of the reserve is given up and it is tried again. */
export async function withReservedRoom(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!(await useReserve().releasePart())) throw error;
    await withReservedRoom(write);
  }
}
