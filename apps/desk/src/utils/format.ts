import {
  MONEY_PER_WHOLE,
  moneyOf,
  roundMoney,
} from '@smart-gas-meter/domain/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type {
  CalendarDate,
  Decimal,
  Instant,
} from '@smart-gas-meter/domain/wire/common';

/** Set from the server's replies, so that no figure rests on this computer's zone or clock. */
export const supplier = { currency: 'INR', timeZone: 'UTC', clockAheadMs: 0 };

const now = () => Date.now() + supplier.clockAheadMs;

const locale = () => (supplier.currency === 'INR' ? 'en-IN' : 'en-GB');

export const money = (amount: Decimal | number, currency = supplier.currency) =>
  (roundMoney(moneyOf(String(amount))) / MONEY_PER_WHOLE)
    .toLocaleString(locale(), { style: 'currency', currency })
    .replace('-', '−');

export const count = (howMany: number, one: string, many = `${one}s`) =>
  `${howMany.toLocaleString(locale())} ${howMany === 1 ? one : many}`;

/** An Indian mobile in the groups that it is read out in. Any other contact stays as it is. */
export const phone = (contact: string) =>
  contact.replace(/^\+91(\d{5})(\d{5})$/, '+91\u00a0$1\u00a0$2');

export const actorName = (actor: string) =>
  actor === 'key'
    ? 'Back-office key'
    : actor === 'command'
      ? 'Server command'
      : actor;

export const dayAt = (ms = now()): CalendarDate =>
  new Date(ms).toLocaleDateString('sv', { timeZone: supplier.timeZone });

export const tomorrow = () => dayAt(now() + DAY_MS);

const written = (
  at: Instant | CalendarDate,
  parts: Intl.DateTimeFormatOptions,
) =>
  new Date(at).toLocaleString('en-GB', {
    ...parts,
    timeZone: at.includes('T') ? supplier.timeZone : 'UTC',
  });

export const day = (at: Instant | CalendarDate) =>
  written(at, { dateStyle: 'medium' });

export const month = (yearAndMonth: string) =>
  written(`${yearAndMonth.slice(0, 7)}-01`, { month: 'long', year: 'numeric' });

export const time = (at: Instant) =>
  written(at, { dateStyle: 'medium', timeStyle: 'short' });

/** "3 hours ago" or "in 20 minutes". */
export function age(at: Instant): string {
  const ms = Date.parse(at) - now();
  const size = Math.abs(ms);
  if (size < MINUTE_MS) return 'just now';
  const words = new Intl.RelativeTimeFormat('en');
  if (size < 2 * HOUR_MS)
    return words.format(Math.trunc(ms / MINUTE_MS), 'minute');
  return size < 2 * DAY_MS
    ? words.format(Math.trunc(ms / HOUR_MS), 'hour')
    : words.format(Math.trunc(ms / DAY_MS), 'day');
}

/** "RechargeNotCredited" becomes "Recharge not credited". */
export const inWords = (name: string) =>
  name.charAt(0).toUpperCase() +
  name.slice(1).replace(/[A-Z]/g, capital => ` ${capital.toLowerCase()}`);
