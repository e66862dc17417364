import { defineStore } from 'pinia';
import { ref } from 'vue';
import { defineAdapter } from './adapter';
import { useLifecycle } from './lifecycle';

const TICK_MS = 20_000;

export const useSystemTime = defineAdapter('systemTime', {
  now: () => Date.now(),
  zone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** The time that screens show, in epoch milliseconds, and the phone's zone. */
export const useClock = defineStore('clock', () => {
  const system = useSystemTime();
  const now = ref(system.now());
  const zone = ref(system.zone());

  /** Brings the screens up to the present, and gives it. */
  function tick(): number {
    zone.value = system.zone();
    return (now.value = system.now());
  }

  function start(): void {
    setInterval(tick, TICK_MS);
    useLifecycle().onResume(tick);
  }

  return { now, zone, tick, start };
});

export const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
