import { plainDigits } from '@smart-gas-meter/domain/typedText';
import {
  HIGHEST_THRESHOLD,
  type AccountSettings,
} from '@smart-gas-meter/domain/wire/account';
import { t } from 'src/i18n';
import { amountLabel } from 'src/utils/format';

/** Null if it is not a whole amount within the limit. */
export function readThreshold(typed: string): number | null {
  const digits = plainDigits(typed).trim();
  return /^\d+$/.test(digits) && Number(digits) <= HIGHEST_THRESHOLD
    ? Number(digits)
    : null;
}

export function thresholdLabel(
  { lowBalanceThreshold }: AccountSettings,
  currency: string,
) {
  return lowBalanceThreshold === null
    ? t('accounts.settings.planThreshold')
    : t('accounts.settings.below', {
        amount: amountLabel(lowBalanceThreshold, currency),
      });
}
