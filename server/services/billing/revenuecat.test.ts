import fc from 'fast-check';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { afterAll, describe, expect, it } from 'vitest';
import { KEYS } from '../../../stand-ins/revenuecat/rest-api';
import { revenueCatStandIn } from '../../../stand-ins/revenuecat/revenuecat';
import { DAY, subscriptionsBody } from '../../testing/billing-scenes';
import { OperatorError } from '../errors';
import { createRevenueCat, readEndOfPlus } from './revenuecat';

const now = Date.parse('2027-01-05T12:00:00Z');

describe('the end of Plus', () => {
  it.each([
    ['a running one', [{ ends: now + 27 * DAY }], now + 27 * DAY],
    ['an expired one', [{ ends: now - 4 * DAY, access: false }], null],
    ['a refunded one', [{ ends: now + 20 * DAY, access: false }], null],
    ['one in its grace period', [{ ends: now - 4 * DAY }], now + DAY],
    ['one with no date', [{ ends: null }], now + DAY],
    ['several', [{ ends: now + DAY }, { ends: now + 9 * DAY }, { ends: now + 99 * DAY, access: false }], now + 9 * DAY],
    ['another entitlement', [{ ends: now + DAY, key: 'practice' }], null],
    ['none', [], null],
  ])('is read from %s', (_name, subscriptions, end) => {
    expect(readEndOfPlus(subscriptionsBody(...subscriptions), now)).toEqual(end && new Date(end));
  });

  it('takes in a renewal that is already paid', () => {
    const body = subscriptionsBody({ ends: now + DAY });
    body.items[0].ends_at = now + 31 * DAY;
    expect(readEndOfPlus(body, now)).toEqual(new Date(now + 31 * DAY));
  });

  it.each([2 ** 53 - 1, -1])('is never a date that the database cannot store (%d)', (ends) => {
    expect(() => readEndOfPlus(subscriptionsBody({ ends }), now)).toThrow(OperatorError);
  });

  it('is never read from an arbitrary reply', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (body) => void expect(() => readEndOfPlus(body, now)).toThrow(OperatorError)),
    );
  });
});

describe('the check of the key', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'tracker-revenuecat-'));
  const app = fastify().setValidatorCompiler(validatorCompiler);
  const { settings } = await revenueCatStandIn(app, { dataDir });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  afterAll(() => app.close().then(() => rmSync(dataDir, { recursive: true })));
  const check = (changes = {}) => createRevenueCat({ ...settings, REVENUECAT_URL: url, ...changes }).check();

  it('passes with the key that a new project gets, which API V1 refuses, and makes no customer', async () => {
    await check();
    expect((await app.inject('/control/subscriptions')).json()).toEqual({});
    const old = await app.inject({ url: '/v1/subscribers/id', headers: { authorization: `Bearer ${KEYS.v2}` } });
    expect([old.statusCode, old.json().code]).toEqual([403, 7723]);
  });

  it.each([
    [{ REVENUECAT_SECRET_KEY: KEYS.v1 }, 'must be a V2 key'],
    [{ REVENUECAT_SECRET_KEY: KEYS.v2ReadOnly }, 'customers:read_write'],
    [{ REVENUECAT_SECRET_KEY: 'sk_mistyped' }, 'does not know REVENUECAT_SECRET_KEY'],
    [{ REVENUECAT_PROJECT_ID: 'projanother' }, 'REVENUECAT_PROJECT_ID'],
  ])('names the remedy for %j', (changes, remedy) => expect(check(changes)).rejects.toThrow(remedy));
});
