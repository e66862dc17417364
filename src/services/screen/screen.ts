import { defineStore } from 'pinia';
import { ref } from 'vue';

export const useScreen = defineStore('screen', () => ({
  /** Whether the screen in front holds typed text that leaving would lose. */
  hasUnsavedWork: ref(false),
  /** Whatever the first screen can do without waits for this. By then every message has loaded. */
  isFirstShown: ref(false),
}));
