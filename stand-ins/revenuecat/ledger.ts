import { randomBytes, randomUUID } from 'node:crypto';
import { savedMap } from '../saved-map';
import type { StandInContext } from '../stand-in';
import type { Customer } from './customers';

/** RevenueCat's customers, and its way of telling the server about them. */
export function createLedger({ dataDir, serverUrl }: StandInContext) {
  const customers = savedMap<Customer>(dataDir, 'revenuecat');
  const authorization = `Bearer ${randomBytes(24).toString('hex')}`;

  /** As in RevenueCat, a phone that asks after a customer creates them. */
  function meet(id: string): Customer {
    const known = customers.get(id);
    if (known) return known;
    const customer = { firstSeen: Date.now() };
    customers.set(id, customer);
    return customer;
  }

  const ledger = {
    customers,
    authorization,
    meet,
    losesWebhooks: false,

    update(id: string, change: Partial<Customer>) {
      customers.set(id, { ...meet(id), ...change });
    },

    async sendWebhook(event: Record<string, unknown>) {
      if (ledger.losesWebhooks) return;
      const common = { id: randomUUID(), event_timestamp_ms: Date.now(), environment: 'SANDBOX', store: 'PLAY_STORE' };
      await fetch(`${serverUrl}/webhooks/revenuecat`, {
        method: 'POST',
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify({ api_version: '1.0', event: { ...common, ...event } }),
      });
    },

    tell(id: string, event: { type: string }): Promise<void> {
      return ledger.sendWebhook({ ...event, app_user_id: id, original_app_user_id: id, aliases: [id] });
    },
  };
  return ledger;
}

export type Ledger = ReturnType<typeof createLedger>;
