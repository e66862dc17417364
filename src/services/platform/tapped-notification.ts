import { defineStore } from 'pinia';
import { shallowRef } from 'vue';
import type { NotificationTarget } from '@/interfaces/routes';

/** Set when a reminder or a push is tapped. The router follows it, and clears it. */
export const useTappedNotification = defineStore('tappedNotification', () => ({
  target: shallowRef<NotificationTarget | null>(null),
}));
