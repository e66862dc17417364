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
>;
