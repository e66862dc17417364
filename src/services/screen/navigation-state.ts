import { ref, shallowRef } from 'vue';
import type { NotificationTarget } from '@/interfaces/routes';

/** Set when a notification is tapped. The router follows it, and clears it. */
export const tappedTarget = shallowRef<NotificationTarget | null>(null);

/** Whether the screen in front holds typed text that leaving would lose. */
export const hasUnsavedWork = ref(false);

/** Whatever the first screen can do without waits for this. */
export const isFirstScreenShown = ref(false);
