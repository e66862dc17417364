import { expect, it } from 'vitest';
import { contactPhone } from './contact-phone';

it.each([
  ['+13055550123', '(305) 555-0123'],
  ['+50255550123', '+502 5555 0123'],
])('writes %s as people read it', (stored, printed) => {
  expect(contactPhone(stored)).toBe(printed);
});
