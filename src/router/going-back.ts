import type { RouteLocationNormalized } from 'vue-router';

/** Whether the navigation under way goes back from that screen. The app's first one never does. */
export const isGoingBack = (from: RouteLocationNormalized) =>
  from.name !== undefined && (history.state as { forward?: string } | null)?.forward === from.fullPath;
