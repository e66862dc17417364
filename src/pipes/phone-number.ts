import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** `+13055550123` as "(305) 555-0123". Other countries' numbers keep their code. */
export function phoneNumber(number: string): string {
  const phone = parsePhoneNumberFromString(number);
  return phone?.format(phone.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL') ?? number;
}
