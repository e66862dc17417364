import { defineStore } from 'pinia';
import { computed, ref } from 'vue';
import { instantSchema } from '@/interfaces/time';
import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { useClock } from '@/services/platform/clock';
import { definePreference } from '@/services/storage/preferences';

// Kept apart from the session, so that Plus holds without a network or a sign-in until its end date.
const saved = definePreference('plusUntil', instantSchema);

export const usePlus = defineStore('plus', () => {
  const clock = useClock();
  const until = ref<string | null>(null);
  const isActive = computed(() => until.value !== null && Date.parse(until.value) > clock.now);
  /** When Plus ended, or null while it is active and for someone who never had it. */
  const endedAt = computed(() => (isActive.value ? null : until.value));
  /** How many cases of one kind are followed. */
  const caseLimit = computed(() => (isActive.value ? Infinity : FREE_CASE_LIMIT));

  const hasRoomAfter = (cases: unknown[]) => cases.length < caseLimit.value;
  /** Those that stay visible and reminded of, but are not checked. */
  const pausedAmong = <Case>(cases: Case[]) => cases.slice(caseLimit.value);

  async function load(): Promise<void> {
    until.value = await saved.read();
  }

  function keepUntil(instant: string | null): Promise<void> {
    clock.tick();
    until.value = instant;
    return saved.write(instant);
  }

  return { until, isActive, endedAt, hasRoomAfter, pausedAmong, load, keepUntil };
});
