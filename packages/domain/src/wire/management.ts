import type { CalendarDate, Decimal } from './common';

/** What a phone takes to a meter besides its tokens. */
export interface SettingsAndLog {
  /** The meter's PAN: a replacement has other settings and another log. */
  bleId: string;
  /** The signed settings message in base64; null if the meter is known to hold it. */
  settings: string | null;
  /** The server has the meter's log up to this report counter. */
  logAfter: number;
}

export interface SettingsView {
  number: number;
  prices: {
    validFrom: CalendarDate;
    ratePerScm: Decimal;
    fixedMonthly: Decimal;
  }[];
  /** Lifetime totals of adjustments. */
  given: Decimal;
  taken: Decimal;
}

/** GET /backoffice/meters/{serial}/management */
export interface ManagementState {
  reportCounter: number;
  /** What we have set, and what the meter has signed for. */
  sent: SettingsView | null;
  held: SettingsView | null;
  settingsAwaited: boolean;
  logAwaited: boolean;
  /** Below zero for a clock that is fast. */
  clockSlowBySeconds: number;
}

interface ListedMeter {
  serial: string;
  consumerNumber: string;
}

/** GET /backoffice/late-prices */
export interface LatePrice extends ListedMeter {
  /** The first day on which the meter's price is not the plan's; the figures are that day's. */
  since: CalendarDate;
  planRatePerScm: Decimal;
  meterRatePerScm: Decimal;
  planFixedMonthly: Decimal;
  meterFixedMonthly: Decimal;
  /** False if it has never signed for settings, and is presumed to hold its opening day's price. */
  hasTakenSettings: boolean;
}

/** GET /backoffice/clock-drifts */
export interface ClockDrift extends ListedMeter {
  slowBySeconds: number;
}

/** GET /backoffice/unknown-settings */
export interface UnknownSettings extends ListedMeter {
  hasOtherPrices: boolean;
  /** Adjustments on the meter that the ledger lacks. */
  given: Decimal;
  taken: Decimal;
}
