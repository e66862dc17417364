import { z } from 'zod';
import type { App } from '../../server/interfaces/http';
import { actionButton, html, type Html } from '../html';
import { CHANGES } from './changes';
import { isActive, newPurchase, type Customer } from './customers';
import type { Ledger } from './ledger';

const PATH = '/control/subscriptions';

const request = z.object({
  customerId: z.string(),
  change: z.enum(['approve', ...(Object.keys(CHANGES) as (keyof typeof CHANGES)[])]),
});

export function controlRoutes(app: App, ledger: Ledger): void {
  app.get(PATH, () => Object.fromEntries(ledger.customers.entries()));

  app.post(PATH, { schema: { body: request } }, async ({ body: { customerId, change }, headers }, reply) => {
    const { purchase, pending } = ledger.customers.get(customerId) ?? {};
    if (change === 'approve' && pending) {
      ledger.update(customerId, { purchase: newPurchase(pending, Date.now()), pending: undefined });
      await ledger.tell(customerId, { type: 'INITIAL_PURCHASE' });
    } else if (change !== 'approve' && purchase) {
      ledger.update(customerId, { purchase: CHANGES[change].apply(purchase, Date.now()) });
      await ledger.tell(customerId, CHANGES[change].event);
    } else {
      return reply.code(404).send({ message: 'That customer has no such purchase.' });
    }
    return headers.accept?.includes('text/html') ? reply.redirect('/#subscriptions', 303) : {};
  });
}

function describe(customerId: string, { purchase, pending }: Customer): Html {
  const button = (change: string, label: string) => html`${actionButton(PATH, label, { customerId, change })} `;
  const day = (time: number) => new Date(time).toISOString().slice(0, 10);
  return html`<h3>Account ${customerId.slice(0, 8)}</h3>
    ${pending && [html`<p>A payment for ${pending.productId} is pending.</p>`, button('approve', 'Approve the payment')]}
    ${
      purchase && [
        html`<p>
          ${purchase.productId}: ${isActive(purchase, Date.now()) ? 'active until' : 'ended on'}
          ${day(purchase.graceEndsAt ?? purchase.expiresAt)}.
        </p>`,
        Object.entries(CHANGES)
          .filter(([change]) => change === 'renew' || isActive(purchase, Date.now()))
          .map(([change, { label }]) => button(change, label)),
      ]
    }`;
}

export function controlSection({ customers }: Ledger): Html {
  const buyers = customers.entries().filter(([, { purchase, pending }]) => purchase ?? pending);
  if (buyers.length === 0)
    return html`<p>Nobody has Plus. Buy it in the app, under Account, then reload this page.</p>`;
  return html`${buyers.map(([id, customer]) => describe(id, customer))}`;
}
