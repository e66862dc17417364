import { App } from '@capacitor/app';
import { defineAdapter } from './adapter';

export const useLifecycle = defineAdapter('lifecycle', {
  /** Calls the listener each time the app comes back to the front. */
  onResume(listener: () => unknown): void {
    void App.addListener('resume', listener);
  },
  onPause(listener: () => unknown): void {
    void App.addListener('pause', listener);
  },
  isInBackground: () => document.hidden,
  leaveApp: () => App.minimizeApp(),
});
