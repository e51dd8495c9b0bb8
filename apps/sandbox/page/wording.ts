import type { Decimal, Instant } from '@smart-gas-meter/domain/wire/common';
import { CURRENCY, TARIFF } from '../src/demoTerms';
import type { MeterView } from '../src/wire';

const money = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: CURRENCY,
});
const moment = new Intl.DateTimeFormat('en-IN', {
  timeZone: TARIFF.timeZone,
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

export const shownMoney = (amount: Decimal) =>
  money.format(Number(amount)).replace('-', '−');

/** In the supplier's zone. */
export const shownTime = (at: Instant) => moment.format(new Date(at));

export const whoseMeter = ({ customerName, consumerNumber }: MeterView) =>
  customerName || (consumerNumber ? 'Empty home' : 'Not fitted');
