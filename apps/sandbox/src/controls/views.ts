import { meterStatus } from '@smart-gas-meter/domain/meterStatus';
import {
  decimalText,
  moneyText,
  rateText,
  scmText,
} from '@smart-gas-meter/domain/money';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { PLAN } from '../demoTerms';
import { moneyTaken, type GatewayPayment } from '../gateway/records';
import type { FleetMeter } from '../meters/fleetMeter';
import { KEY_EXPIRY } from '../meters/meterState';
import type { MovableClock } from '../movableClock';
import type { ClockView, GatewayPaymentView, MeterView } from '../wire';

export const MINOR_UNIT_PLACES = 2;

export function meterView(meter: FleetMeter, now: Date): MeterView {
  const { consumerNumber, customerName, mobile, online, inRange } =
    meter.premises;
  const {
    balance,
    creditTotal,
    litres,
    valveOpen,
    tamper,
    keyExpiryNumber,
    price,
  } = meter.display;
  // The meter knows at once that it has no network; the server finds out by its silence.
  const lastReadingAt = online ? now : new Date(0);
  return {
    serial: meter.serial,
    consumerNumber,
    customerName,
    mobile,
    status: meterStatus(
      { balance, valveOpen, tamper, lastReadingAt },
      PLAN.lowBalanceDefault,
      now,
    ),
    balance: moneyText(balance),
    creditTotal: moneyText(creditTotal),
    cumulativeScm: scmText(litres),
    ratePerScm: rateText(price.rate),
    valveOpen,
    online,
    inRange,
    tamper,
    keyExpired: keyExpiryNumber === KEY_EXPIRY.past,
  };
}

export const paymentView = (payment: GatewayPayment): GatewayPaymentView => ({
  gatewayRef: payment.id,
  reference: payment.description,
  status: payment.status,
  amount: decimalText(payment.amount, MINOR_UNIT_PLACES),
  taken: decimalText(moneyTaken(payment), MINOR_UNIT_PLACES),
  currency: payment.currency,
  createdAt: payment.created,
});

export const clockView = (clock: MovableClock): ClockView => ({
  now: clock.now().toISOString(),
  aheadSeconds: clock.offsetMs / SECOND_MS,
});
