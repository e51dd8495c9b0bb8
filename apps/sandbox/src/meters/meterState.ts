import { randomBytes } from 'node:crypto';
import type { Report } from '@smart-gas-meter/domain/meterFrames';
import type {
  MeterSettings,
  SettingsReceipt,
} from '@smart-gas-meter/domain/meterSettings';
import {
  wholeMoney,
  type Litres,
  type Money,
  type Rate,
} from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { KEY_BYTES } from '@smart-gas-meter/sts/misty1';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { dateIn } from './calendar';

export interface Tariff {
  rate: Rate;
  fixedMonthly: Money;
  /** The fixed charge falls due at this zone's midnight. */
  timeZone: string;
}

export interface LogEntry {
  report: Report;
  receipt?: SettingsReceipt;
}

/** All that a meter remembers, as plain JSON. */
export interface MeterState {
  serial: string;
  /** Hex. */
  decoderKey: string;
  /** Hex. */
  receiptKey: string;
  /** Tokens whose TID's top 8 bits exceed this are refused. */
  keyExpiryNumber: number;
  mostBalance: Money;
  /** What it charges until a price in its settings begins: at first, the factory's. */
  tariff: Tariff;
  settings?: MeterSettings;
  /** Oldest first. */
  log?: LogEntry[];
  /** It knows only tokens and readings: it takes no settings and keeps no log. */
  tokensOnly?: boolean;
  chargedThrough: CalendarDate;
  balance: Money;
  litres: Litres;
  creditTotal: Money;
  tamper: boolean;
  counter: number;
  /** In rising order. */
  usedTids: number[];
  badEntries: number;
  /** Unix milliseconds. */
  lockedUntil: number;
}

export interface MeterSpec
  extends
    Pick<MeterState, 'serial' | 'tariff' | 'balance'>,
    Partial<
      Pick<
        MeterState,
        | 'decoderKey'
        | 'receiptKey'
        | 'keyExpiryNumber'
        | 'mostBalance'
        | 'litres'
        | 'tamper'
        | 'tokensOnly'
      >
    > {
  tidMemorySize?: number;
}

const RECEIPT_KEY_BYTES = 32;
export const KEY_EXPIRY = { never: 255, past: 0 };

const randomKey = (bytes: number) => randomBytes(bytes).toString('hex');

/** A meter as it leaves the factory at `madeAt`. That day bears no fixed charge. */
export function factoryState(spec: MeterSpec, madeAt: Date): MeterState {
  return {
    serial: spec.serial,
    decoderKey: spec.decoderKey ?? randomKey(KEY_BYTES),
    receiptKey: spec.receiptKey ?? randomKey(RECEIPT_KEY_BYTES),
    keyExpiryNumber: spec.keyExpiryNumber ?? KEY_EXPIRY.never,
    mostBalance: spec.mostBalance ?? wholeMoney(9_999_999),
    tariff: spec.tariff,
    tokensOnly: spec.tokensOnly ?? false,
    chargedThrough: dateIn(spec.tariff.timeZone, madeAt),
    balance: spec.balance,
    litres: spec.litres ?? 0,
    creditTotal: 0,
    tamper: spec.tamper ?? false,
    counter: 0,
    usedTids: Array<number>(spec.tidMemorySize ?? 50).fill(tidAt(madeAt)),
    badEntries: 0,
    lockedUntil: 0,
  };
}
