import type { Decimal, Instant } from './common';

export const CODE_DIGITS = 6;

export type SignInRefusalCode =
  'IdentifierInvalid' | 'CodeIncorrect' | 'CodeLockedOut' | 'CodeNotSent';

/** GET /account */
export interface User {
  id: string;
  phone: string | null;
  email: string | null;
  name: string;
  createdAt: Instant;
}

/** POST /auth/otp/verify */
export interface SignedIn {
  token: string;
  user: User;
}

/** GET and PATCH /settings */
export interface AccountSettings {
  userId: string;
  notifyOn: boolean;
  /** Null follows each meter's plan. */
  lowBalanceThreshold: Decimal | null;
}
