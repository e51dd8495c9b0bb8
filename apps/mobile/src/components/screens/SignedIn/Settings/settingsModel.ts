import { readWholeAmount } from '@smart-gas-meter/domain/amount';
import {
  HIGHEST_THRESHOLD,
  type AccountSettings,
} from '@smart-gas-meter/domain/wire/account';
import { t } from 'src/i18n';
import { amountLabel } from 'src/utils/format';

/** Null if it is not a whole amount within the limit. */
export function readThreshold(typed: string): number | null {
  const reading = readWholeAmount(typed);
  return reading.ok && reading.amount <= HIGHEST_THRESHOLD
    ? reading.amount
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
