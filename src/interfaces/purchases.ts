import type { PurchasesPlugin } from '@revenuecat/purchases-capacitor';

/** The part of RevenueCat's plugin that the app uses, and so what the demo's twin must offer. */
export type Purchases = Pick<
  PurchasesPlugin,
  | 'configure'
  | 'logIn'
  | 'logOut'
  | 'getOfferings'
  | 'purchasePackage'
  | 'restorePurchases'
  | 'getCustomerInfo'
  | 'addCustomerInfoUpdateListener'
> & { apiKey: string | undefined };

/** How the demo's person pays at its simulated store. Null when they back out. */
export type DemoPayment = 'paid' | 'pending' | 'declined' | null;
