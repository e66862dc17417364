import { App } from '@capacitor/app';
import { defineAdapter } from './adapter';

export const useLifecycle = defineAdapter('lifecycle', {
  /** Calls the listener each time the app comes back from the background. */
  onResume(listener: () => unknown): void {
    // Android also pauses and resumes the app around a prompt or a sheet, but calls it inactive only once it is out of sight.
    let wasPaused = false;
    let wasInactive = false;
    void App.addListener('pause', () => (wasPaused = true));
    void App.addListener('appStateChange', ({ isActive }) => (wasInactive ||= !isActive));
    void App.addListener('resume', () => {
      const wasOnlyCovered = wasPaused && !wasInactive;
      wasPaused = wasInactive = false;
      if (!wasOnlyCovered) listener();
    });
  },
  /** For any time that the app is not in front, also behind a prompt or a sheet. */
  onAway(leave: () => unknown, comeBack: () => unknown): void {
    void App.addListener('pause', leave);
    void App.addListener('resume', comeBack);
  },
  isInBackground: () => document.hidden,
  leaveApp: () => App.minimizeApp(),
});
