import type { CreditView } from '@smart-gas-meter/domain/wire/creditView';
import type { Meter, MeterStatus } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import type { RechargeMeter } from 'src/types/routes';
import type { Tone } from 'src/types/tone';

export const meterName = ({
  nickname,
  serial,
}: Pick<Meter, 'nickname' | 'serial'>) =>
  nickname ?? t('accounts.meter.unnamed', { ending: serial.slice(-4) });

const STATUS_TONES: Record<MeterStatus, Tone> = {
  Active: 'good',
  LowBalance: 'caution',
  ValveClosed: 'problem',
  Tamper: 'problem',
  Offline: 'neutral',
};

export const statusTag = ({ status }: Pick<Meter, 'status'>) => ({
  label: t(`accounts.meter.status.${status}`),
  tone: STATUS_TONES[status],
});

/** Leaves behind whatever else came with the view, such as a name. */
export const viewIn = (source: CreditView): CreditView => ({
  serial: source.serial,
  balance: source.balance,
  balanceAt: source.balanceAt,
  reportCounter: source.reportCounter,
  creditTotal: source.creditTotal,
  waitingCredit: source.waitingCredit,
  issuedTokenIds: source.issuedTokenIds,
  refusedCredit: source.refusedCredit,
  creditMayBeDelayed: source.creditMayBeDelayed,
  needsSupplier: source.needsSupplier,
  supplierReason: source.supplierReason,
  asOf: source.asOf,
});

export const rechargeMeterOf = (meter: Meter): RechargeMeter => ({
  ...viewIn(meter),
  meterId: meter.id,
  name: meterName(meter),
  bleId: meter.bleId,
  currency: meter.currency,
  ratePerScm: meter.ratePerScm,
});

/** Polling gives a new `asOf` each second, which is not worth a write to the keychain. */
export const saysTheSame = (a: CreditView, b: CreditView) =>
  JSON.stringify(viewIn({ ...a, asOf: b.asOf })) === JSON.stringify(viewIn(b));
