import { defineStore } from 'pinia';
import { ref } from 'vue';
import type { ReminderHealth } from '@/interfaces/reminder';

/** Apart from the scheduler, so that the court list can show it without loading that. */
export const useReminderHealth = defineStore('reminderHealth', () => ({ status: ref<ReminderHealth>('ready') }));
