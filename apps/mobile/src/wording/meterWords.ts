import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import { scmLabel } from 'src/utils/format';
import { supplierMoment } from './dates';

/** With no reading today the use is unknown, not zero; and yesterday's cached figure is not today's. */
export const todayLabel = (meter: Meter, now: Date) =>
  supplierMoment(meter.lastReadingAt).isBefore(supplierMoment(now), 'day') ||
  supplierMoment(meter.asOf).isBefore(supplierMoment(now), 'day')
    ? t('accounts.meter.noReadingToday')
    : scmLabel(meter.todayScm);
