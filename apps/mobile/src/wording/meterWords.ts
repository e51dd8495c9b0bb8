import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import { scmLabel } from 'src/utils/format';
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
