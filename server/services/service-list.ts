import type { Core, DeletionStep } from '../interfaces/core';
import { createAccounts } from './accounts/accounts';
import { createEmailCodes } from './accounts/email-codes';
import { createSessions } from './accounts/sessions';
import { createRates } from './rates/rates';

export function createServices(core: Core) {
  const codes = createEmailCodes(core);
  const sessions = createSessions(core);

  const deletionSteps: DeletionStep[] = [codes.forgetAccount];
  const accounts = createAccounts(core, deletionSteps);

  return {
    ...core,
    codes,
    sessions,
    accounts,
    rates: createRates(core),
  };
}

export type Services = ReturnType<typeof createServices>;
