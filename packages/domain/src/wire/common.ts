/** An exact decimal, such as "500.02624". */
export type Decimal = string;
/** An ISO 8601 instant. */
export type Instant = string;
/** YYYY-MM-DD in the supplier's zone. */
export type CalendarDate = string;

/** Every reply carries the server's clock here, so the app shows ages by it. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface RefusalBody {
  code: string;
  message: string;
  /** Sent with a 429, and with the `CodeIncorrect` that starts a lockout. */
  retryAfterSeconds?: number;
}

/** One page of a list. Pass `nextCursor` back as `?cursor=` for the next. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** GET /config, public. */
export interface SupplierConfig {
  supplierName: string;
  currency: string;
  /** An IANA name; days, weeks and months follow it. */
  timeZone: string;
  /** The zone's offset now, for phones that cannot look a zone up. */
  utcOffsetMinutes: number;
  helpline: string;
  escalationContact: string;
  /** Left out until the supplier sets one. */
  privacyPolicyUrl?: string;
}
