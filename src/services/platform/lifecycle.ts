import { App } from '@capacitor/app';
import { defineAdapter } from './adapter';

export const useLifecycle = defineAdapter('lifecycle', {
  /** Calls the listener each time the app comes back to the front. */
  onResume(listener: () => unknown): void {
    void App.addListener('resume', listener);
  },
  isInBackground: () => document.hidden,
  leaveApp: () => App.minimizeApp(),
});
