import type { CustomerInfo } from '@revenuecat/purchases-capacitor';
import { ENTITLEMENT, NEVER, type Period, type Subscription } from '@/interfaces/subscription';
import { HOUR } from '@/pipes/dates';

/** Paid time runs to the later of the period's end and the grace that follows a failed payment. */
function endOfPlus(expires: string | null, graceExpires?: string | null): string {
  if (expires === null) return NEVER;
  return new Date(Math.max(Date.parse(expires), Date.parse(graceExpires ?? expires))).toISOString();
}

/** The stores' product names are the operator's to choose, but each must say which plan it is. */
function periodOf(product: string): Period | null {
  if (/month/i.test(product)) return 'monthly';
  return /year|annual/i.test(product) ? 'yearly' : null;
}

/**
 * RevenueCat judges by its own clock, and stands by an entitlement for three days when it cannot be reached. So where
 * the dates and the phone's clock disagree with its verdict, the verdict wins.
 */
function agreeWithVerdict(end: string, isActive: boolean, now: number): string {
  const isAhead = Date.parse(end) > now;
  if (isAhead === isActive) return end;
  return new Date(isActive ? now + HOUR : now).toISOString();
}

/** Null for a customer who has never had Plus, or whose purchase has moved to another account. */
export function readCustomer(customer: CustomerInfo, now: number): Subscription | null {
  const plus = customer.entitlements.active[ENTITLEMENT] ?? customer.entitlements.all[ENTITLEMENT];
  if (!plus) return null;
  const grace = customer.subscriptionsByProductIdentifier[plus.productIdentifier]?.gracePeriodExpiresDate;
  const renewal = plus.willRenew ? 'on' : 'off';
  return {
    endsAt: agreeWithVerdict(endOfPlus(plus.expirationDate, grace), plus.isActive, now),
    period: periodOf(plus.productPlanIdentifier ?? '') ?? periodOf(plus.productIdentifier),
    renewal: plus.billingIssueDetectedAt ? 'paymentProblem' : renewal,
    manageUrl: customer.managementURL,
  };
}
