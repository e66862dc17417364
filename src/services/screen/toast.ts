import { readonly, ref } from 'vue';

const SHOWN_MS = 6000;
const text = ref('');
let timer: ReturnType<typeof setTimeout> | undefined;

export const toast = readonly(text);

/** Says briefly that something happened. Anything that the person must act on belongs on the screen itself. */
export function showToast(message: string): void {
  text.value = message;
  clearTimeout(timer);
  timer = setTimeout(() => (text.value = ''), SHOWN_MS);
}
