import { defineStore } from 'pinia';
import type { PurchasesPackage } from '@revenuecat/purchases-capacitor';
import { PERIODS, type Offer, type Period, type PurchaseOutcome, type Subscription } from '@/interfaces/subscription';
import { useClock } from '@/services/platform/clock';
import { usePurchases } from './purchases';
import { readCustomer } from './read-customer';

/** By RevenueCat's error code. A declined card is 2, 3 or 4, depending on the store. */
const FAILURES: Record<string, PurchaseOutcome> = {
  1: 'cancelled',
  2: 'refused',
  3: 'refused',
  4: 'refused',
  6: 'alreadyOwned',
  7: 'otherAccount',
  10: 'offline',
  13: 'otherAccount',
  15: 'pending',
  20: 'pending',
  35: 'offline',
  42: 'refused',
};

export function failureOf(error: unknown): PurchaseOutcome {
  return FAILURES[(error as { code?: string }).code ?? ''] ?? 'unavailable';
}

/** The App Store or Google Play, through RevenueCat. */
export const useAppStore = defineStore('appStore', () => {
  const clock = useClock();
  const purchases = usePurchases();
  let isConfigured = false;
  let loggedInAs: string | null = null;
  // Never in Vue's state: given a reactive proxy, the plugin neither buys nor fails.
  let packages: Partial<Record<Period, PurchasesPackage | null>> = {};

  /** With no id, the plugin goes on as the customer that it last knew, or as an anonymous one. */
  async function enter(customerId: string | null, onChange: () => unknown): Promise<void> {
    const { apiKey } = purchases;
    if (!apiKey) throw new Error('This build has no RevenueCat key.');
    if (!isConfigured) {
      await purchases.configure({ apiKey, appUserID: customerId, automaticDeviceIdentifierCollectionEnabled: false });
      isConfigured = true;
      await purchases.addCustomerInfoUpdateListener(() => void onChange());
    }
    if (!customerId || loggedInAs === customerId) return;
    await purchases.logIn({ appUserID: customerId });
    loggedInAs = customerId;
  }

  /** Otherwise the plugin would go on asking after the account, and so bring an erased customer back. */
  async function leave(): Promise<void> {
    loggedInAs = null;
    if (isConfigured) await purchases.logOut();
  }

  async function fetchOffers(): Promise<Offer[]> {
    const { current } = await purchases.getOfferings();
    packages = { monthly: current?.monthly, yearly: current?.annual };
    return PERIODS.flatMap((period) => {
      const price = packages[period]?.product.priceString;
      return price ? [{ period, price }] : [];
    });
  }

  /**
   * The plugin answers from its cache, renews it when it is five minutes old, and then calls the listener. The cache is
   * never cleared from here, because it is what keeps Plus going without a network.
   */
  async function fetchSubscription(): Promise<Subscription | null> {
    return readCustomer((await purchases.getCustomerInfo()).customerInfo, clock.tick());
  }

  async function purchase(period: Period): Promise<Subscription | null> {
    const aPackage = packages[period];
    if (!aPackage) throw new Error('That plan is not on offer.');
    return readCustomer((await purchases.purchasePackage({ aPackage })).customerInfo, clock.tick());
  }

  async function restore(): Promise<Subscription | null> {
    return readCustomer((await purchases.restorePurchases()).customerInfo, clock.tick());
  }

  return { enter, leave, fetchOffers, fetchSubscription, purchase, restore };
});
