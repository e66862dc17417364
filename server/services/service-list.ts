import type { Core, DeletionStep } from '../interfaces/core';
import { createAccounts } from './accounts/accounts';
import { createEmailCodes } from './accounts/email-codes';
import { createSessions } from './accounts/sessions';
import { createCustomerErasure } from './billing/customer-erasure';
import { createRevenueCat } from './billing/revenuecat';
import { createSubscriptions } from './billing/subscriptions';
import { createRates } from './rates/rates';

export function createServices(core: Core) {
  const codes = createEmailCodes(core);
  const sessions = createSessions(core);
  const revenueCat = createRevenueCat(core.settings);
  const subscriptions = createSubscriptions(core, revenueCat);
  const customerErasure = createCustomerErasure(core, revenueCat);

  const deletionSteps: DeletionStep[] = [codes.forgetAccount, customerErasure.queue];
  const accounts = createAccounts(core, deletionSteps);

  return {
    ...core,
    codes,
    sessions,
    accounts,
    subscriptions,
    customerErasure,
    rates: createRates(core),
  };
}

export type Services = ReturnType<typeof createServices>;
