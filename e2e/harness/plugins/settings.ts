import type { Device, Options } from '../plugin';
import type { Lifecycle } from './app';

// iOS hands this address to the system, and the page stays as it is.
const FOLLOW_APP_SETTINGS = `window.navigation?.addEventListener('navigate', (event) => {
  if (event.destination.url !== 'app-settings:') return;
  event.preventDefault();
  Capacitor.nativePromise('System', 'openAppSettings');
});`;

/** The phone's Settings. Only Android has the plugin. What the person does there goes in `app.whileCovered`. */
export function settings(device: Device, { coverWith }: Lifecycle) {
  /** The pages that were shown: `application_details` or `app_notification`, and on iOS `app-settings:`. */
  const opened: string[] = [];
  const visit = (page: string) => coverWith('anotherApp', () => void opened.push(page));

  async function openAndroid(option?: string) {
    if (!option) throw new Error('Missing option parameter');
    if (!/^[a-z_]+$/.test(option)) throw new Error(`Unsupported Android setting: ${option}`);
    // That page came with Android 8.
    if (option !== 'app_notification' || device.androidVersion > 7) await visit(option);
    return { status: true };
  }

  const methods: Record<string, (options: Options) => unknown> =
    device.platform === 'ios'
      ? { openAppSettings: () => visit('app-settings:') }
      : { open: ({ optionAndroid }) => openAndroid(optionAndroid), openAndroid: ({ option }) => openAndroid(option) };

  return device.platform === 'ios'
    ? { name: 'System', script: FOLLOW_APP_SETTINGS, methods, opened }
    : { name: 'NativeSettings', methods, opened };
}
