import type { Core, DeletionStep } from '../interfaces/core';
import { createAccounts } from './accounts/accounts';
import { createEmailCodes } from './accounts/email-codes';
import { createSessions } from './accounts/sessions';
import { createCustomerErasure } from './billing/customer-erasure';
import { createRevenueCat } from './billing/revenuecat';
import { createSubscriptions } from './billing/subscriptions';
import { createOutbox } from './push/outbox';
import { createRates } from './rates/rates';
import { createUscisCases } from './uscis/cases';
import { createUscisChecks } from './uscis/checks';
import { createReceiptQueue } from './uscis/receipt-queue';

export function createServices(core: Core) {
  const codes = createEmailCodes(core);
  const sessions = createSessions(core);
  const revenueCat = createRevenueCat(core.settings);
  const subscriptions = createSubscriptions(core, revenueCat);
  const customerErasure = createCustomerErasure(core, revenueCat);
  const outbox = createOutbox(core);
  const receiptQueue = createReceiptQueue(core);
  const uscisChecks = createUscisChecks(core, receiptQueue, outbox);
  const uscisCases = createUscisCases(core, receiptQueue, uscisChecks);

  const deletionSteps: DeletionStep[] = [codes.forgetAccount, uscisCases.forgetAccount, customerErasure.queue];
  const accounts = createAccounts(core, deletionSteps);

  return {
    ...core,
    codes,
    sessions,
    accounts,
    subscriptions,
    customerErasure,
    outbox,
    uscisChecks,
    uscisCases,
    rates: createRates(core),
  };
}

export type Services = ReturnType<typeof createServices>;
