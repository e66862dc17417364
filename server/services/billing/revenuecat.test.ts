import fc from 'fast-check';
import { expect, it } from 'vitest';
import { OperatorError } from '../errors';
import { DAY, subscriberBody } from '../../testing/billing-scenes';
import { readSubscriber } from './revenuecat';

const at = Date.parse('2027-01-05T12:00:00Z');

it.each([
  ['active', { expires: at + 27 * DAY }, at + 27 * DAY],
  ['expired', { expires: at - 4 * DAY }, at - 4 * DAY],
  ['in a grace period', { expires: at - 4 * DAY, grace: at + 12 * DAY }, at + 12 * DAY],
  ['renewed after a grace period', { expires: at + 20 * DAY, grace: at - DAY }, at + 20 * DAY],
  ['with no end', { expires: null }, Date.parse('9999-01-01')],
  ['with no entitlement', {}, null],
])('reads a subscriber who is %s', (_name, dates, end) => {
  expect(readSubscriber(subscriberBody({ at, ...dates }))).toEqual({
    answeredAt: new Date(at),
    endsAt: end && new Date(end),
  });
});

it('takes no other entitlement for Plus', () => {
  const entitlements = { practice: { expires_date: null } };
  expect(readSubscriber({ request_date_ms: at, subscriber: { entitlements } }).endsAt).toBeNull();
});

it.each([
  [2 ** 53 - 1, '2027-02-01T00:00:00Z'],
  [at, '0000-01-01T00:00:00Z'],
])('refuses dates that the database cannot store (%#)', (request_date_ms, expires_date) => {
  const body = { request_date_ms, subscriber: { entitlements: { plus: { expires_date } } } };
  expect(() => readSubscriber(body)).toThrow(OperatorError);
});

it('takes a gift that ends on the last day of 9999', () => {
  const { endsAt } = readSubscriber(subscriberBody({ at, expires: Date.parse('9999-12-31T23:59:59Z') }));
  expect(endsAt.getUTCFullYear()).toBe(9999);
});

it('never reads an arbitrary reply as a downgrade', () => {
  fc.assert(fc.property(fc.jsonValue(), (body) => void expect(() => readSubscriber(body)).toThrow(OperatorError)));
});
