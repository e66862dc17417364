import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NEVER } from '@/interfaces/subscription';
import { DAY } from '@/pipes/dates';
import { readCustomer } from './read-customer';

const NOW = Date.parse('2027-01-05T12:00:00Z');
const iso = (fromNow: number) => new Date(NOW + fromNow).toISOString();

function customer(fields = {}, gracePeriodExpiresDate: string | null = null) {
  const plus = {
    isActive: true,
    willRenew: true,
    expirationDate: iso(DAY),
    productIdentifier: 'plus_monthly',
    ...fields,
  };
  return {
    entitlements: { all: { plus }, active: plus.isActive ? { plus } : {} },
    subscriptionsByProductIdentifier: { [plus.productIdentifier]: { gracePeriodExpiresDate } },
    managementURL: null,
  };
}

it.each([
  [{}, { endsAt: iso(DAY), period: 'monthly', renewal: 'on' }],
  [{ willRenew: false }, { endsAt: iso(DAY), renewal: 'off' }],
  [{ isActive: false, expirationDate: iso(-DAY) }, { endsAt: iso(-DAY) }],
  [{ productIdentifier: 'plus', productPlanIdentifier: 'annual' }, { period: 'yearly' }],
  [
    { productIdentifier: 'rc_promo_plus_lifetime', expirationDate: null },
    { endsAt: NEVER, period: null },
  ],
])('reads %j', (fields, expected) => {
  expect(readCustomer(customer(fields), NOW)).toMatchObject(expected);
});

it('runs to the end of a grace period', () => {
  const unpaid = customer({ expirationDate: iso(-DAY), billingIssueDetectedAt: iso(-DAY) }, iso(9 * DAY));
  expect(readCustomer(unpaid, NOW)).toMatchObject({ endsAt: iso(9 * DAY), renewal: 'paymentProblem' });
});

it('finds nothing for a customer without Plus', () => {
  expect(readCustomer({ entitlements: { all: {}, active: {} } }, NOW)).toBeNull();
});

it('agrees with RevenueCat on whether Plus is active, whatever the phone’s clock says', () => {
  const offset = fc.integer({ min: -400 * DAY, max: 400 * DAY });
  fc.assert(
    fc.property(fc.boolean(), offset, offset, (isActive, end, clock) => {
      const { endsAt } = readCustomer(customer({ isActive, expirationDate: iso(end) }), NOW + clock)!;
      expect(Date.parse(endsAt) > NOW + clock).toBe(isActive);
    }),
  );
});
