import { plainDigits } from '@smart-gas-meter/domain/typedText';
import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/mobile';
import { z } from 'zod';

/** Where a person is reached, in the one form that is stored. */
export interface Contact {
  kind: 'phone' | 'email';
  value: string;
}

const emailAddress = z.email().max(254);

/** A mobile number as people write it, in E.164 form; null if it is not one. */
export function readMobile(typed: string, country: CountryCode): string | null {
  const number = parsePhoneNumberFromString(plainDigits(typed).trim(), {
    defaultCountry: country,
    extract: false,
  });
  return number?.isValid() && !number.ext ? number.number : null;
}

/** Every way of writing one number or address gives one contact, and so one account. */
export function readIdentifier(
  typed: string,
  country: CountryCode,
): Contact | null {
  if (!typed.includes('@')) {
    const value = readMobile(typed, country);
    return value ? { kind: 'phone', value } : null;
  }
  const { data } = emailAddress.safeParse(
    plainDigits(typed).trim().toLowerCase(),
  );
  return data ? { kind: 'email', value: data } : null;
}
