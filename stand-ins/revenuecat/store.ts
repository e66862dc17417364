import { z } from 'zod';
import type { App } from '../../server/interfaces/http';
import { customerInfo, isActive, newPurchase, offerings, PRODUCTS, type ProductId } from './customers';
import type { Ledger } from './ledger';

/** The plugin's error codes. */
const ALREADY_OWNED = '6';
const UNPAID = { declined: '3', pending: '20' };

const buyer = z.object({ customerId: z.string().min(1).max(100), storeAccount: z.string().max(100) });
const order = buyer.extend({
  productId: z.enum(Object.keys(PRODUCTS) as ProductId[]),
  isSandbox: z.boolean().optional(),
  payment: z.enum(['paid', 'pending', 'declined']).default('paid'),
});

/** The app store and RevenueCat's plugin in one, for the demo's twin and the tests' phone. */
export function storeRoutes(app: App, ledger: Ledger): void {
  const info = (id: string) => ({ customerInfo: customerInfo(id, ledger.meet(id), Date.now()) });
  const holderOf = (storeAccount: string) =>
    ledger.customers
      .entries()
      .find(([, { purchase }]) => purchase?.storeAccount === storeAccount && isActive(purchase, Date.now()));

  app.post('/store/offerings', offerings);

  app.post('/store/customer', { schema: { body: buyer } }, ({ body }) => info(body.customerId));

  app.post('/store/purchase', { schema: { body: order } }, async ({ body }, reply) => {
    const { customerId, payment, ...bought } = body;
    if (holderOf(bought.storeAccount)) return reply.code(402).send({ code: ALREADY_OWNED });
    if (payment === 'pending') ledger.update(customerId, { pending: bought });
    if (payment !== 'paid') return reply.code(402).send({ code: UNPAID[payment] });
    ledger.update(customerId, { purchase: newPurchase(bought, Date.now()), pending: undefined });
    await ledger.tell(customerId, { type: 'INITIAL_PURCHASE' });
    return { productIdentifier: bought.productId, ...info(customerId) };
  });

  // RevenueCat's default: restoring under a second account takes the purchase from the first.
  app.post('/store/restore', { schema: { body: buyer } }, async ({ body: { customerId, storeAccount } }) => {
    const [holderId, holder] = holderOf(storeAccount) ?? [];
    if (holderId && holderId !== customerId) {
      ledger.update(customerId, { purchase: holder?.purchase });
      ledger.update(holderId, { purchase: undefined });
      await ledger.sendWebhook({ type: 'TRANSFER', transferred_from: [holderId], transferred_to: [customerId] });
    }
    return info(customerId);
  });
}
