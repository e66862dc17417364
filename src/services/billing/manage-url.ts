import { Capacitor } from '@capacitor/core';
import { computed } from 'vue';
import { subscription } from './subscription';

const THIS_PHONES_STORE =
  Capacitor.getPlatform() === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** RevenueCat knows which store sold it, and that may not be this phone's. */
export const manageUrl = computed(() => subscription.value?.manageUrl ?? THIS_PHONES_STORE);
