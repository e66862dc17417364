import { expect, it } from 'vitest';
import { messageSchema } from './fcm-message';

it.each([
  [{ android: { notification: { channel_id: 'uscis' } }, data: { type: 'uscis' } }, true],
  [{ android: { notification: { channel: 'uscis' } } }, false],
  [{ apns: { headers: { 'apns-priority': 10 } } }, false],
  [{ data: { from: 'uscis' } }, false],
  [{ data: { text: 'ñ'.repeat(2100) } }, false],
])('takes or refuses a message as FCM does (%#)', (fields, isTaken) => {
  expect(messageSchema.safeParse({ token: 'a-phone', ...fields }).success).toBe(isTaken);
});
