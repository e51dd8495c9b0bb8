import {
  decimalText,
  divideRounded,
  litresOf,
  type Money,
  MONEY_PER_WHOLE,
  moneyOf,
  roundMoney,
} from '@smart-gas-meter/domain/money';
import type { Decimal } from '@smart-gas-meter/domain/wire/common';
import { t } from 'src/i18n';

const formats = new Map<string, Intl.NumberFormat>();

/** Making a format crosses into native code, so each is made once. */
function currencyText(amount: number, currency: string, places: number) {
  const key = currency + places;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en', {
      style: 'currency',
      currency,
      minimumFractionDigits: places,
      maximumFractionDigits: places,
    });
  formats.set(key, format);
  return (amount < 0 ? '−' : '') + format.format(Math.abs(amount));
}

/** A balance or cost, to hundredths: "₹1,240.50". */
export const sumLabel = (sum: Money, currency: string) =>
  currencyText(roundMoney(sum) / MONEY_PER_WHOLE, currency, 2);

/** `sumLabel` for a figure as the server writes it. */
export const moneyLabel = (money: Decimal, currency: string) =>
  sumLabel(moneyOf(money), currency);

/** A recharge amount: "₹500". Only a moved balance or an overcharge is not whole. */
export const amountLabel = (amount: Decimal | number, currency: string) =>
  currencyText(Number(amount), currency, Number(amount) % 1 ? 2 : 0);

export const currencySign = (currency: string) =>
  amountLabel(0, currency).replace(/[\d\s]/g, '');

/** A volume to two places, without its unit: "1.25". */
export const scmFigure = (scm: Decimal) =>
  decimalText(divideRounded(litresOf(scm), 10), 2);

export const scmLabel = (scm: Decimal) =>
  t('common.scmAmount', { scm: scmFigure(scm) });

/** A token as it is keyed in: five groups of four. */
export const tokenGroups = (token: string): string[] =>
  token.match(/\d{1,4}/g) ?? [];
