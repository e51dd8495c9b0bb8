import { moneyOf } from '@smart-gas-meter/domain/money';
import type { Meter, MeterStatus } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import type { RechargeMeter } from 'src/types/routes';
import type { Tone } from 'src/types/tone';

export const meterName = ({ nickname, serial }: Meter) =>
  nickname ?? t('accounts.meter.unnamed', { ending: serial.slice(-4) });

const STATUS_TONES: Record<MeterStatus, Tone> = {
  Active: 'good',
  LowBalance: 'caution',
  ValveClosed: 'problem',
  Tamper: 'problem',
  Offline: 'neutral',
};

export const statusTag = ({ status }: Meter) => ({
  label: t(`accounts.meter.status.${status}`),
  tone: STATUS_TONES[status],
});

export const hasWaitingCredit = (meter: Meter) =>
  moneyOf(meter.waitingCredit) > 0;

export const rechargeMeterOf = (meter: Meter): RechargeMeter => ({
  meterId: meter.id,
  name: meterName(meter),
  serial: meter.serial,
  balance: meter.balance,
  balanceAt: meter.lastReadingAt,
  currency: meter.currency,
  ratePerScm: meter.ratePerScm,
  creditMayBeDelayed: meter.creditMayBeDelayed,
  bleId: meter.bleId,
  reportCounter: meter.reportCounter,
  waitingCredit: meter.waitingCredit,
  needsSupplier: meter.needsSupplier,
  asOf: meter.asOf,
  tampered: meter.status === 'Tamper',
});
