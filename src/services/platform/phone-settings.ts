import { Capacitor } from '@capacitor/core';
import { AndroidSettings, NativeSettings } from 'capacitor-native-settings';
import { defineAdapter } from './adapter';

export const usePhoneSettings = defineAdapter('phoneSettings', {
  /** Opens the app's own page in the phone's Settings. The plugin is left out of the iOS project. */
  async openApp(): Promise<void> {
    if (Capacitor.getPlatform() === 'ios') location.assign('app-settings:');
    else await NativeSettings.openAndroid({ option: AndroidSettings.ApplicationDetails });
  },
});
