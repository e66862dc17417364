// Apart from phone-number.ts, since the first screen cannot afford this library.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { cleanText } from '../interfaces/clean-text';
import { phoneNumber } from './phone-number';

/** A number of any country, stored as `+13055550123`. Editors copy it, so it has no hidden marks. */
export function contactPhone(number: string): string {
  if (number.startsWith('+1')) return cleanText(phoneNumber(number.slice(2))).replaceAll('\u2060', '');
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
