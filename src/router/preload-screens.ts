import { loadRouteLocation, type Router } from 'vue-router';
import { afterPaint } from '@/services/platform/clock';

/** Loads each screen's code ahead of its first tap: one a frame, so that a tap meanwhile waits for one at most. */
export async function preloadScreens(router: Router): Promise<void> {
  for (const record of router.getRoutes().filter(({ name }) => name)) {
    await afterPaint();
    await loadRouteLocation({ ...router.currentRoute.value, matched: [record] });
  }
}
