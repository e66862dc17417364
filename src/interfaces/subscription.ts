/** The one entitlement, as it is named in RevenueCat's dashboard. */
export const ENTITLEMENT = 'plus';

/** Stands for the end of an entitlement that has none, such as a gift made in the dashboard. */
export const NEVER = '9999-01-01T00:00:00.000Z';

export const PERIODS = ['monthly', 'yearly'] as const;
export type Period = (typeof PERIODS)[number];

export interface Offer {
  period: Period;
  /** In the store's own words and currency. */
  price: string;
}

/** What the store says of an account's Plus, running or ended. */
export interface Subscription {
  endsAt: string;
  period: Period | null;
  renewal: 'on' | 'off' | 'paymentProblem';
  manageUrl: string | null;
}

export type PurchaseOutcome =
  | 'active'
  | 'cancelled'
  | 'refused'
  | 'pending'
  | 'alreadyOwned'
  | 'otherAccount'
  | 'offline'
  | 'unavailable'
  | 'unconfirmed'
  | 'nothingToRestore';
