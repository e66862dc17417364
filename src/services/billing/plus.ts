import { computed, readonly, ref } from 'vue';
import { now, readClock } from '@/services/platform/clock';
import { readPreference, writePreference } from '@/services/storage/preferences';

// Kept apart from the session, so that Plus holds without a network or a sign-in until its end date.
const KEY = 'plusUntil';

const until = ref<string | null>(null);

export const plusUntil = readonly(until);
export const hasPlus = computed(() => until.value !== null && Date.parse(until.value) > now.value);

/** When Plus ended, or null while it is active and for someone who never had it. */
export const plusEndedAt = computed(() => (hasPlus.value ? null : until.value));

export async function restorePlus(): Promise<void> {
  until.value = await readPreference<string>(KEY);
}

export function keepPlusUntil(instant: string | null): Promise<void> {
  readClock();
  until.value = instant;
  return writePreference(KEY, instant);
}
