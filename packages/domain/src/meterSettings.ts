import { viewOf } from './meterFrames';
import type { Money, Rate } from './money';
import { DAY_MS } from './time';
import type { CalendarDate } from './wire/common';

export interface Price {
  rate: Rate;
  fixedMonthly: Money;
}

export interface DatedPrice extends Price {
  validFrom: CalendarDate;
}

/** What the supplier sets on a meter; docs/meter-protocol.md has the layout. */
export interface MeterSettings {
  /** Of the prices: a meter keeps those with the highest. */
  number: number;
  /** Lifetime totals of the adjustments that gave money, and of those that took it. */
  given: Money;
  taken: Money;
  /** Oldest first. Until the first begins, a meter keeps the price that it had. */
  prices: DatedPrice[];
}

/** What a meter says that it holds, and the price that it charged until then. */
export interface SettingsReceipt extends MeterSettings {
  before: Price;
}

export const MOST_PRICES = 8;
const HEAD_BYTES = 25;
const PRICE_BYTES = 12;
const DATED_PRICE_BYTES = 4 + PRICE_BYTES;
export const MOST_RECEIPT_BYTES =
  PRICE_BYTES + HEAD_BYTES + MOST_PRICES * DATED_PRICE_BYTES;

/** Until the first one's date it is `before`, or without that the first. */
export function priceOn(
  prices: DatedPrice[],
  date: CalendarDate,
  before?: Price,
): Price {
  const last = prices.reduce((inForce, next) =>
    next.validFrom <= date ? next : inForce,
  );
  const { rate, fixedMonthly } =
    last.validFrom > date && before ? before : last;
  return { rate, fixedMonthly };
}

/** Every figure only rises, so messages may repeat, go missing or come in any order. */
export const mergeSettings = (
  held: MeterSettings,
  sent: MeterSettings,
): MeterSettings => ({
  number: Math.max(held.number, sent.number),
  given: Math.max(held.given, sent.given),
  taken: Math.max(held.taken, sent.taken),
  prices: sent.number > held.number ? sent.prices : held.prices,
});

function writePrice(view: DataView, at: number, price: Price) {
  view.setUint32(at, price.rate);
  view.setBigUint64(at + 4, BigInt(price.fixedMonthly));
}

const readPrice = (view: DataView, at: number): Price => ({
  rate: view.getUint32(at),
  fixedMonthly: Number(view.getBigUint64(at + 4)),
});

const offsetOfPrice = (index: number) => HEAD_BYTES + index * DATED_PRICE_BYTES;

export function encodeSettings(settings: MeterSettings): Uint8Array {
  const bytes = new Uint8Array(offsetOfPrice(settings.prices.length));
  const view = viewOf(bytes);
  view.setBigUint64(0, BigInt(settings.number));
  view.setBigUint64(8, BigInt(settings.given));
  view.setBigUint64(16, BigInt(settings.taken));
  view.setUint8(24, settings.prices.length);
  settings.prices.forEach((price, index) => {
    view.setUint32(offsetOfPrice(index), Date.parse(price.validFrom) / DAY_MS);
    writePrice(view, offsetOfPrice(index) + 4, price);
  });
  return bytes;
}

const LAST_DAY = Date.parse('9999-12-31') / DAY_MS;

/** Null if malformed. */
export function decodeSettings(bytes: Uint8Array): MeterSettings | null {
  const count = bytes[24] ?? 0;
  if (count < 1 || count > MOST_PRICES) return null;
  if (bytes.length !== offsetOfPrice(count)) return null;
  const view = viewOf(bytes);
  const number = Number(view.getBigUint64(0));
  const given = Number(view.getBigUint64(8));
  const taken = Number(view.getBigUint64(16));
  if (![number, given, taken].every(Number.isSafeInteger)) return null;
  const prices: DatedPrice[] = [];
  for (let index = 0; index < count; index++) {
    const day = view.getUint32(offsetOfPrice(index));
    if (day > LAST_DAY) return null;
    prices.push({
      validFrom: new Date(day * DAY_MS).toISOString().slice(0, 10),
      ...readPrice(view, offsetOfPrice(index) + 4),
    });
  }
  return { number, given, taken, prices };
}

export function encodeReceipt(receipt: SettingsReceipt): Uint8Array {
  const before = new Uint8Array(PRICE_BYTES);
  writePrice(viewOf(before), 0, receipt.before);
  return Uint8Array.of(...before, ...encodeSettings(receipt));
}

export function decodeReceipt(bytes: Uint8Array): SettingsReceipt | null {
  const held = decodeSettings(bytes.subarray(PRICE_BYTES));
  return held && { ...held, before: readPrice(viewOf(bytes), 0) };
}
