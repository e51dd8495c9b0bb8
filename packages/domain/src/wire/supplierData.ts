import type { CalendarDate, Decimal, Instant } from './common';

export const MOST_METERS_IN_BATCH = 1_000;
export const MOST_READINGS_IN_BATCH = 5_000;

/** A row of a batch that was not taken. The other rows are not held up by it. */
export interface RejectedRow {
  /** The row's place in the batch, from 0. */
  index: number;
  message: string;
}

export interface DatedRate {
  validFrom: CalendarDate;
  ratePerScm: Decimal;
  fixedMonthly: Decimal;
}

/** POST /backoffice/plans, which adds the given rates to those that the plan has. */
export interface SupplierPlan {
  id: string;
  name: string;
  benefits: string[];
  lowBalanceDefault: Decimal;
  /** The tax that its prices include; 0 until it is given. */
  taxPercent: Decimal;
  rates: DatedRate[];
}

/** One of `meters` in POST /backoffice/meters. */
export interface MeterRegistration {
  serial: string;
  consumerNumber: string;
  customerName: string;
  mobile: string;
  planId: string;
  address?: string;
  language?: string;
  /** Which it is, when both the name and the mobile differ from those registered. */
  change?: 'move' | 'correction';
  /** Hex. Left out, it is derived from the vending key. */
  decoderKey?: string;
  /** Hex. Until it is given, no report of the meter's can be verified. */
  receiptKey?: string;
  /** When the opening figures held; left out, now. */
  openedAt?: Instant;
  openingBalance?: Decimal;
  /** Left out, use is counted from the first reading. */
  openingScm?: Decimal;
  /** The meter's lifetime total of credit at that time. */
  openingCreditTotal?: Decimal;
}

export interface RegistrationResult {
  registered: number;
  updated: number;
  unchanged: number;
  rejected: RejectedRow[];
}

/** GET /backoffice/meters/{serial} */
export interface RegisteredMeter {
  id: string;
  serial: string;
  consumerNumber: string;
  customerName: string;
  mobile: string;
  planId: string;
  openedAt: Instant;
  balance: Decimal;
  creditTotal: Decimal;
  cumulativeScm: Decimal | null;
  valveOpen: boolean;
  tamper: boolean;
  reportCounter: number;
  lastReadingAt: Instant;
  lastHeardAt: Instant | null;
  lastSyncAt: Instant | null;
}

/** POST /backoffice/readings. Every row is in one count, or is rejected. */
export interface ReadingsResult {
  stored: number;
  repeated: number;
  setAside: number;
  /** Rows with no register, which is not a register of zero. */
  blank: number;
  rejected: RejectedRow[];
}

/** The review lists below come as pages, newest first, and take `?serial=`. */
interface Finding {
  serial: string;
  at: Instant;
}

/** GET /backoffice/readings/set-aside */
export interface SetAsideReading extends Finding {
  cumulativeScm: Decimal;
  reason: 'Future' | 'Fall' | 'Jump' | 'Contradicted' | 'Conflict';
}

/** GET /backoffice/adjustments: a signed balance over a whole unit from what our pricing gives. */
export interface Adjustment extends Finding {
  counter: number;
  balance: Decimal;
  /** Above zero if the meter holds more than we expected. */
  amount: Decimal;
}

/** GET /backoffice/alarms */
export interface MeterAlarm extends Finding {
  kind: 'CounterClash' | 'RegisterStep';
  detail: string;
}
