import { defineStore } from 'pinia';
import type { PurchasesPackage } from '@revenuecat/purchases-capacitor';
import { PERIODS, type Offer, type Period, type PurchaseOutcome, type Subscription } from '@/interfaces/subscription';
import { useClock } from '@/services/platform/clock';
import { withinSeconds } from '@/services/platform/turns';
import { usePurchases } from './purchases';
import { readCustomer } from './read-customer';

/** The plugin can wait for ever on the store. Only a purchase has no limit, since the person is at the store's sheet. */
export const PATIENCE_SECONDS = 12;
/** The store may ask for a password first. */
const RESTORE_SECONDS = 90;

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
  15: 'unconfirmed',
  20: 'pending',
  35: 'offline',
  42: 'refused',
};

export function failureOf(error: unknown): PurchaseOutcome {
  return FAILURES[(error as { code?: string }).code ?? ''] ?? 'unavailable';
}

const patiently = <Result>(call: Promise<Result>) => withinSeconds(PATIENCE_SECONDS, call);

/** The App Store or Google Play, through RevenueCat. */
export const useAppStore = defineStore('appStore', () => {
  const clock = useClock();
  const purchases = usePurchases();
  let isConfigured = false;
  let loggedInAs: string | null = null;
  // Never in Vue's state: given a reactive proxy, the plugin neither buys nor fails.
  let packages: Partial<Record<Period, PurchasesPackage | null>> = {};

  /**
   * Given no id, the plugin goes on as the customer that it last knew, who may have left or been deleted since. So
   * someone who only looks at the prices gets an id that is nobody's.
   */
  async function enter(customer: { userId: string } | 'last' | 'nobody', onChange: () => unknown): Promise<void> {
    const { apiKey } = purchases;
    if (!apiKey) throw new Error('This build has no RevenueCat key.');
    const userId = typeof customer === 'object' ? customer.userId : null;
    if (!isConfigured) {
      const appUserID = customer === 'nobody' ? `visitor-${crypto.randomUUID()}` : userId;
      await patiently(purchases.configure({ apiKey, appUserID, automaticDeviceIdentifierCollectionEnabled: false }));
      isConfigured = true;
      await patiently(purchases.addCustomerInfoUpdateListener(() => void onChange()));
    }
    if (!userId || loggedInAs === userId) return;
    await patiently(purchases.logIn({ appUserID: userId }));
    loggedInAs = userId;
  }

  /** Otherwise the plugin would go on asking after the account, and so bring an erased customer back. */
  async function leave(): Promise<void> {
    loggedInAs = null;
    if (isConfigured) await patiently(purchases.logOut());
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
    return readCustomer((await patiently(purchases.getCustomerInfo())).customerInfo, clock.tick());
  }

  async function purchase(period: Period): Promise<Subscription | null> {
    const aPackage = packages[period];
    if (!aPackage) throw new Error('That plan is not on offer.');
    return readCustomer((await purchases.purchasePackage({ aPackage })).customerInfo, clock.tick());
  }

  async function restore(): Promise<Subscription | null> {
    const { customerInfo } = await withinSeconds(RESTORE_SECONDS, purchases.restorePurchases());
    return readCustomer(customerInfo, clock.tick());
  }

  return { enter, leave, fetchOffers, fetchSubscription, purchase, restore };
});
