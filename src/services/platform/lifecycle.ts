import { App } from '@capacitor/app';

/** Calls the listener each time the app comes back to the front. */
export function onResume(listener: () => unknown): void {
  void App.addListener('resume', listener);
}

export function leaveApp(): Promise<void> {
  return App.minimizeApp();
}
