import type { Router } from 'vue-router';
import { createTapShield } from '@/views/overlays/tap-shield';

/** Ionic never reports the end of a transition that failed, and that must not lock the app. */
const LONGEST_MOVE_MS = 10_000;

/**
 * Holds each navigation until the screens have stopped moving, by a link, the back button or a swipe. Given a new route
 * in the middle of a transition, Ionic can leave the old screen on top of the app for good. Meanwhile no screen takes a tap.
 */
export function moveOneAtATime(router: Router): void {
  let transitions = 0;
  let moving: Promise<void> | undefined;
  const shield = createTapShield();

  async function untilStill() {
    const limit = performance.now() + LONGEST_MOVE_MS;
    // The first frame covers the gap between a change of route and the start of its transition.
    do await new Promise(requestAnimationFrame);
    while (transitions > 0 && performance.now() < limit);
    transitions = 0;
    shield.remove();
    moving = undefined;
  }

  function count(change: number) {
    transitions = Math.max(0, transitions + change);
    if (transitions > 0) shield.raise();
    else shield.remove();
    moving ??= untilStill();
  }

  document.addEventListener('ionNavWillChange', () => count(1), { capture: true });
  document.addEventListener('ionNavDidChange', () => count(-1), { capture: true });
  router.afterEach((to, from, failure) => {
    if (!failure && to.path !== from.path) count(0);
  });
  router.beforeEach(() => moving);
  // Again, because a swipe can begin while a screen's code is loading.
  router.beforeResolve(() => moving);
}
