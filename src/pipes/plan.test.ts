import { expect, it } from 'vitest';
import { NEVER } from '@/interfaces/subscription';
import { planEnd } from './plan';

const t = (key, values = {}) => [key, ...Object.values(values)].join(' ');
const phone = { now: Date.parse('2027-01-05T12:00:00Z'), locale: 'es-US', timeZone: 'America/Los_Angeles' };

it.each([
  [{ endsAt: '2027-02-05T03:00:00Z', renewal: 'on' }, 'billing.plan.on 4 de febrero de 2027'],
  [{ endsAt: '2027-02-05T03:00:00Z' }, 'billing.plan.paid 4 de febrero de 2027'],
  [{ endsAt: '2027-01-05T12:00:00Z', renewal: 'on' }, 'billing.plan.ended 5 de enero de 2027'],
  [{ endsAt: NEVER, renewal: 'off' }, 'billing.plan.noEnd'],
])('words %j by the phone’s calendar', (subscription, words) => {
  expect(planEnd(subscription, phone, t)).toBe(words);
});
