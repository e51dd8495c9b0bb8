import { plainDigits } from '@smart-gas-meter/domain/typedText';
import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';

/** Where a person is reached, in the one form that is stored. */
export interface Contact {
  kind: 'phone' | 'email';
  value: string;
}

const emailAddress = z.email().max(254);

/** A mobile number as people write it, in E.164 form; null if it is not one. */
export function readMobile(typed: string, country: CountryCode): string | null {
  // The library does not read a bracket before the plus, as in "(+91)".
  const text = plainDigits(typed).trim().replace(/^\(\+/, '+(');
  const number = parsePhoneNumberFromString(text, {
    defaultCountry: country,
    extract: false,
  });
  return number?.isValid() && !number.ext ? number.number : null;
}

const readEmail = (typed: string) =>
  emailAddress.safeParse(plainDigits(typed).trim().toLowerCase()).data;

/** Every way of writing one number or address gives one contact, and so one account. */
export function requireContact(settings: Settings, typed: string): Contact {
  const kind = typed.includes('@') ? 'email' : 'phone';
  const value =
    kind === 'email'
      ? readEmail(typed)
      : readMobile(typed, settings.PHONE_COUNTRY);
  if (value) return { kind, value };
  throw new Refusal(
    400,
    'IdentifierInvalid',
    'That is not a mobile number or an e-mail address.',
  );
}
