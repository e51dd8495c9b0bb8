import { MOST_LINKED_METERS } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import { failureLine, waitText } from './failureWords';

/** Why asking for a one-time code, or using one, failed. */
export const codeFailureLine = (error: unknown) =>
  failureLine(error, {
    CodeLockedOut: t('common.failure.line', {
      title: t('accounts.code.lockedOut'),
      message: t('accounts.code.wait', { time: waitText(error) }),
    }),
    CodeNotSent: t('accounts.code.notSent'),
    AlreadyLinked: t('accounts.addMeter.alreadyLinked'),
    MeterLimitReached: t('accounts.addMeter.limit', {
      most: MOST_LINKED_METERS,
    }),
  });
