import { Capacitor } from '@capacitor/core';
import { Purchases as plugin } from '@revenuecat/purchases-capacitor';
import type { Purchases } from '@/interfaces/purchases';
import { defineAdapter } from '@/services/platform/adapter';

export const usePurchases = defineAdapter<Purchases>('purchases', {
  apiKey:
    Capacitor.getPlatform() === 'ios'
      ? import.meta.env.VITE_REVENUECAT_APPLE_KEY
      : import.meta.env.VITE_REVENUECAT_GOOGLE_KEY,
  configure: (options) => plugin.configure(options),
  logIn: (options) => plugin.logIn(options),
  logOut: () => plugin.logOut(),
  getOfferings: () => plugin.getOfferings(),
  purchasePackage: (options) => plugin.purchasePackage(options),
  restorePurchases: () => plugin.restorePurchases(),
  getCustomerInfo: () => plugin.getCustomerInfo(),
  addCustomerInfoUpdateListener: (listener) => plugin.addCustomerInfoUpdateListener(listener),
});
