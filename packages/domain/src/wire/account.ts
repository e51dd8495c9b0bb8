import type { Decimal, Instant } from './common';

export const CODE_DIGITS = 6;
export const CODE_LIFE_MINUTES = 5;
export const HIGHEST_THRESHOLD = 100_000;

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** GET /account */
export interface User {
  id: string;
  phone: string | null;
  email: string | null;
  name: string;
  createdAt: Instant;
}

/** POST /auth/otp/request */
export interface CodeSent {
  /** Set for every mobile while the day's ceiling holds back texts to numbers that the supplier does not know. */
  customersOnly?: boolean;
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
  /** Of SMS and e-mail. Null follows the supply's, or else is English. */
  language: Language | null;
}

export type SettingsChange = Partial<Omit<AccountSettings, 'userId'>>;
