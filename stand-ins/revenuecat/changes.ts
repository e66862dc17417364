import { DAY, newPurchase, type Purchase } from './customers';

const GRACE_DAYS = 16;

interface Change {
  label: string;
  apply: (purchase: Purchase, now: number) => Purchase;
  /** The webhook that tells of it. */
  event: { type: string; cancel_reason?: string };
}

/** What can happen to a subscription in the store. */
export const CHANGES = {
  end: {
    label: 'End it now',
    apply: (purchase, now) => ({ ...newPurchase(purchase, now), expiresAt: now, unsubscribedAt: now }),
    event: { type: 'EXPIRATION' },
  },
  renew: {
    label: 'Renew',
    apply: (purchase, now) => newPurchase(purchase, Math.max(purchase.expiresAt, now)),
    event: { type: 'RENEWAL' },
  },
  cancel: {
    label: 'Turn renewal off',
    apply: (purchase, now) => ({ ...purchase, unsubscribedAt: now }),
    event: { type: 'CANCELLATION', cancel_reason: 'UNSUBSCRIBE' },
  },
  failPayment: {
    label: 'Fail the payment',
    apply: (purchase, now) => ({
      ...purchase,
      expiresAt: now,
      billingIssueAt: now,
      graceEndsAt: now + GRACE_DAYS * DAY,
    }),
    event: { type: 'BILLING_ISSUE' },
  },
  refund: {
    label: 'Refund',
    apply: (purchase, now) => ({ ...newPurchase(purchase, now), expiresAt: now, refundedAt: now }),
    event: { type: 'CANCELLATION', cancel_reason: 'CUSTOMER_SUPPORT' },
  },
} satisfies Record<string, Change>;
