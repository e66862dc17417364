import { readonly, ref } from 'vue';
import { onResume } from './lifecycle';

const TICK_MS = 20_000;
const currentZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const time = ref(Date.now());
const zone = ref(currentZone());

/** The time that screens show, in epoch milliseconds. */
export const now = readonly(time);
export const phoneZone = readonly(zone);

/** Reads the clock, and brings the screens up to it. */
export function readClock(): number {
  zone.value = currentZone();
  return (time.value = Date.now());
}

export function startClock(): void {
  setInterval(readClock, TICK_MS);
  onResume(readClock);
}

export const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
