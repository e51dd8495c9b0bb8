import type { Decimal, Instant } from './common';
import type { CreditDetails, GuestCreditView } from './creditView';

export const METER_STATUSES = [
  'Active',
  'LowBalance',
  'ValveClosed',
  'Tamper',
  'Offline',
] as const;
export type MeterStatus = (typeof METER_STATUSES)[number];

export const MOST_LINKED_METERS = 10;
export const LONGEST_NICKNAME = 30;

/** A meter as one linked account sees it: GET /meters/{id}, POST /meters, PATCH /meters/{id}. */
export interface Meter extends GuestCreditView, Partial<CreditDetails> {
  id: string;
  consumerNumber: string;
  nickname: string | null;
  /** Once the customer has moved out. An `owed` below zero is their debt. */
  closed?: { at: Instant; owed: Decimal };
  userId: string;
  planId: string;
  currency: string;
  status: MeterStatus;
  valveOpen: boolean;
  lastReadingAt: Instant;
  /** The last Bluetooth sync that reached the server. */
  lastSyncAt: Instant | null;
  /** The 18-digit PAN that the meter advertises; a device id differs from phone to phone. */
  bleId: string;
  /** Whole days that `balance` will last at recent use; null without enough history. */
  daysLeft: number | null;
  todayScm: Decimal;
  /** The register at `lastReadingAt`; null before the first reading. */
  cumulativeScm: Decimal | null;
  ratePerScm: Decimal;
  lowBalanceThreshold: Decimal;
}

/** GET /meters */
export interface MeterList {
  meters: Meter[];
}

/** POST /meters/ownership-code */
export interface OwnershipCodeSent {
  /** The registered mobile's last two digits: enough to know which phone to pick up. */
  mobileEnding: string;
}

/** POST /meters */
export interface LinkRequest {
  consumerNumber: string;
  code: string;
  nickname?: string | null;
}
