import { defineStore } from 'pinia';
import { ref } from 'vue';
import type { ReminderHealth } from '@/interfaces/reminder';

/** Apart from the scheduler, so that the court list can show it without loading that. */
export const useReminderHealth = defineStore('reminderHealth', () => ({
  status: ref<ReminderHealth>('ready'),
  /** False until the phone has been asked. */
  isKnown: ref(false),
  /** Reminders come now, but Android may stop the unused app before a far hearing, and the person has yet to hear so. */
  mayBePaused: ref(false),
}));
