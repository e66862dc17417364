import { Capacitor } from '@capacitor/core';
import { Keyboard } from '@capacitor/keyboard';
import { defineAdapter } from './adapter';

export const useKeyboard = defineAdapter('keyboard', {
  /** An iPhone's number pad has no key that closes it, and the plugin hides the bar that has one. */
  async addDoneKey(): Promise<void> {
    if (Capacitor.getPlatform() === 'ios') await Keyboard.setAccessoryBarVisible({ isVisible: true });
  },
});
