import { defineStore } from 'pinia';
import { ref } from 'vue';

const SHOWN_MS = 6000;

export const useToast = defineStore('toast', () => {
  const text = ref('');
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(message: string): void {
    text.value = message;
    clearTimeout(timer);
    timer = setTimeout(() => (text.value = ''), SHOWN_MS);
  }

  return { text, show };
});

/** Says briefly that something happened. Anything that the person must act on belongs on the screen itself. */
export const showToast = (message: string) => useToast().show(message);
