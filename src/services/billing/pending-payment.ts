import { defineStore } from 'pinia';
import { computed, ref, watch } from 'vue';
import { z } from 'zod';
import { usePlus } from '@/services/plan/plus';
import { useClock } from '@/services/platform/clock';
import { accountCache } from '@/services/session/account-cache';
import { useSession } from '@/services/session/session';

/** The stores drop an unpaid order within three days, and RevenueCat says nothing when they do. */
const LONGEST_WAIT_MS = 3 * 86_400_000;

const stored = accountCache('pendingPayment', z.number().nullable());

/** A payment in cash, or one that a parent must approve. The store tells of it once, and it is easy to pay twice. */
export const usePendingPayment = defineStore('pendingPayment', () => {
  const clock = useClock();
  const plus = usePlus();
  const session = useSession();
  const since = ref<number | null>(null);

  function keep(time: number | null): Promise<void> {
    since.value = time;
    return stored.write(time);
  }

  watch(
    () => session.userId,
    async () => (since.value = await stored.read()),
    { immediate: true },
  );
  watch([() => plus.isActive, since], ([isActive, time]) => isActive && time !== null && keep(null));

  return {
    isWaiting: computed(() => since.value !== null && clock.now - since.value < LONGEST_WAIT_MS),
    note: () => keep(clock.tick()),
  };
});
