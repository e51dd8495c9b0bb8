import {
  MONEY_PER_WHOLE,
  scmText,
  type Litres,
  type Money,
} from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { DateTime } from 'luxon';
import type { Settings } from '../../settings';
import { typefaceFor } from './fonts';

export type InvoiceSettings = Pick<
  Settings,
  'CURRENCY' | 'TIME_ZONE' | 'SUPPLIER_NAME' | 'HELPLINE'
>;

function moneyWriter(currency: string) {
  const formatIn = (currencyDisplay: 'symbol' | 'code') =>
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en', {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  const withSymbol = formatIn('symbol');
  const format = typefaceFor(withSymbol.format(0).replace(/\s/g, ''))
    ? withSymbol
    : formatIn('code');
  return (money: Money, plus = '') =>
    signOf(money, plus) + format.format(Math.abs(money) / MONEY_PER_WHOLE);
}

const signOf = (count: number, plus: string) =>
  count < 0 ? '−' : count > 0 ? plus : '';

export const scm = (litres: Litres, plus = '') =>
  signOf(litres, plus) + scmText(Math.abs(litres));

export const when = <Item>(applies: boolean, item: Item) =>
  applies ? [item] : [];

/** How the supplier writes money and dates. */
export function writersFor({ CURRENCY, TIME_ZONE }: InvoiceSettings) {
  const local = { zone: TIME_ZONE, locale: 'en' };
  return {
    money: moneyWriter(CURRENCY),
    day: (date: CalendarDate, format = 'd LLLL yyyy') =>
      DateTime.fromISO(date, local).toFormat(format),
    time: (at: Date | number, format = 'd LLLL yyyy, HH:mm') =>
      DateTime.fromJSDate(new Date(at), local).toFormat(format),
  };
}

export type Writers = ReturnType<typeof writersFor>;
