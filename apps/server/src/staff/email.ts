import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';
import { requireContact, type Contact } from '../users/identifier';

export function requireEmail(settings: Settings, typed: string): Contact {
  if (typed.includes('@')) return requireContact(settings, typed);
  throw new Refusal(
    400,
    'IdentifierInvalid',
    'Staff sign in with an e-mail address.',
  );
}
