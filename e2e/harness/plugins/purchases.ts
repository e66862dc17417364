import { randomUUID } from 'node:crypto';
import { NativeError, type Device, type Options } from '../plugin';

const CACHE_MS = 5 * 60_000;
const OFFLINE_TRUST_MS = 3 * 86_400_000;
const KEY_PREFIX = { android: 'goog_', ios: 'appl_' };
const CODES = { cancelled: '1', network: '10' };

const anonymousId = () => `$RCAnonymousID:${randomUUID()}`;

/** RevenueCat's SDK, with its cache, in front of the stand-in's store. */
export function purchases(device: Device) {
  let isConfigured = false;
  let customerId = anonymousId();
  let cache: { customerInfo: Options; at: number } | undefined;

  async function store(path: string, body = {}) {
    if (!isConfigured) throw new NativeError('Purchases must be configured before calling this function');
    if (!device.isOnline || !plugin.isReachable) throw new NativeError('Error performing request.', CODES.network);
    const response = await fetch(`${device.servers.standInsUrl}/store/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ customerId, storeAccount: plugin.storeAccount, ...body }),
    });
    const reply = await response.json();
    if (!response.ok) throw new NativeError('The store refused.', reply.code);
    if (reply.customerInfo) await remember(reply.customerInfo);
    return reply;
  }

  async function remember(customerInfo: Options) {
    const hasChanged = JSON.stringify(customerInfo.entitlements) !== JSON.stringify(cache?.customerInfo.entitlements);
    cache = { customerInfo, at: device.now() };
    if (hasChanged) await device.bridge.emit('Purchases', 'addCustomerInfoUpdateListener', customerInfo);
  }

  /** A cached entitlement is judged as of its fetch for three days, and then by the phone's clock. */
  function cached({ customerInfo, at }: NonNullable<typeof cache>) {
    const { plus } = customerInfo.entitlements.all;
    const hasLapsed = plus && device.now() - at > OFFLINE_TRUST_MS && Date.parse(plus.expirationDate) < device.now();
    const entitlements = { all: { plus: { ...plus, isActive: false } }, active: {} };
    return { customerInfo: hasLapsed ? { ...customerInfo, entitlements } : customerInfo };
  }

  /** Even an old cache is answered from. The news follows through the listener. */
  async function getCustomerInfo() {
    if (!isConfigured || !cache) return store('customer');
    if (device.now() - cache.at > CACHE_MS) store('customer').catch(() => undefined);
    return cached(cache);
  }

  function become(id: string) {
    if (id !== customerId) cache = undefined;
    customerId = id;
  }

  const plugin = {
    name: 'Purchases',
    callbacks: ['addCustomerInfoUpdateListener'],
    methods: {
      configure({ apiKey, appUserID }: Options) {
        if (!apiKey.startsWith(KEY_PREFIX[device.platform])) throw new NativeError('Invalid API key.');
        isConfigured = true;
        become(appUserID ?? customerId);
      },
      logIn({ appUserID }: Options) {
        become(appUserID);
        return getCustomerInfo();
      },
      logOut() {
        become(anonymousId());
        return getCustomerInfo();
      },
      getCustomerInfo,
      getOfferings: () => store('offerings'),
      purchasePackage({ aPackage }: Options) {
        if (!aPackage.presentedOfferingContext) throw new NativeError('Missing presentedOfferingContext parameter');
        if (plugin.payment === 'cancelled') throw new NativeError('Purchase was cancelled.', CODES.cancelled);
        return store('purchase', { productId: aPackage.product.identifier, payment: plugin.payment });
      },
      restorePurchases: () => store('restore'),
    },
    onKill() {
      isConfigured = false;
    },

    /** The Apple or Google account of this phone. */
    storeAccount: randomUUID() as string,
    /** What happens on the store's payment sheet. */
    payment: 'paid' as 'paid' | 'pending' | 'declined' | 'cancelled',
    isReachable: true,
    /** The SDK renews its cache by itself from time to time, and tells its listeners of a change. */
    hearFromRevenueCat: () => store('customer'),
  };
  return plugin;
}
