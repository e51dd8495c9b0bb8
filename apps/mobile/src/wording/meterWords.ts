import { moneyOf, roundMoney } from '@smart-gas-meter/domain/money';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import { scmLabel, sumLabel } from 'src/utils/format';
import { supplierMoment } from './dates';

/** With no reading today the use is unknown, not zero; and yesterday's cached figure is not today's. */
export const todayLabel = (
  meter: Pick<Meter, 'lastReadingAt' | 'asOf' | 'todayScm'>,
  now: Date,
) =>
  supplierMoment(meter.lastReadingAt).isBefore(supplierMoment(now), 'day') ||
  supplierMoment(meter.asOf).isBefore(supplierMoment(now), 'day')
    ? t('accounts.meter.noReadingToday')
    : scmLabel(meter.todayScm);

const DAYS_IN_A_YEAR = 365;

/** Null without an estimate, which a meter stored by an earlier release also lacks. */
export function daysLeftLabel(days?: number | null): string | null {
  if (typeof days !== 'number') return null;
  if (days === 0) return t('accounts.daysLeft.underADay');
  return days > DAYS_IN_A_YEAR
    ? t('accounts.daysLeft.overAYear')
    : t('accounts.daysLeft.about', { count: days });
}

const CLOSING_INKS = {
  owed: 'good',
  owing: 'caution',
  settled: undefined,
} as const;

/** When a supply closed, and who owes whom. */
export function closingOf(
  { at, owed }: NonNullable<Meter['closed']>,
  currency: string,
) {
  const sum = roundMoney(moneyOf(owed));
  const state = sum === 0 ? 'settled' : sum > 0 ? 'owed' : 'owing';
  const date = supplierMoment(at).format(t('common.formats.date'));
  return {
    ...t(`moves.${state}`, { returnObjects: true }),
    when: t('moves.closedOn', { date }),
    sum: sumLabel(Math.abs(sum), currency),
    ink: CLOSING_INKS[state],
  };
}

export type Closing = ReturnType<typeof closingOf>;
