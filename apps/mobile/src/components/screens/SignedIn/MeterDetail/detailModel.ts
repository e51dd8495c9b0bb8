import { leastAmountToRestore } from '@smart-gas-meter/domain/amount';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import type { Tone } from 'src/theme';
import { amountLabel, moneyLabel } from 'src/utils/format';
import { hasWaitingCredit, statusTag } from 'src/utils/meters';

const LIVE_WITHIN_MS = 30 * MINUTE_MS;

export const hasFreshReading = (meter: Meter, now: Date) =>
  now.getTime() - Date.parse(meter.lastReadingAt) <= LIVE_WITHIN_MS;

export interface Advice {
  tone: Tone;
  title: string;
  message: string;
  /** The way out, when it is not Recharge. */
  remedy?: 'sync' | 'complain' | 'tokens';
}

function closedValveAdvice(meter: Meter): Omit<Advice, 'tone'> {
  const title = t('accounts.advice.gasOff');
  const balance = moneyOf(meter.balance);
  if (balance > 0) {
    return {
      title,
      message: t('accounts.advice.closedInCredit'),
      remedy: 'complain',
    };
  }
  const afterWaiting = balance + moneyOf(meter.waitingCredit);
  const least = amountLabel(leastAmountToRestore(afterWaiting), meter.currency);
  return {
    title,
    message:
      afterWaiting > 0
        ? t('accounts.advice.reopensWithCredit')
        : t('accounts.advice.rechargeToReopen', { least }),
  };
}

function statusAdvice(meter: Meter): Omit<Advice, 'tone'> | null {
  switch (meter.status) {
    case 'Tamper':
      return {
        title: t('accounts.advice.tamper'),
        message: t('accounts.advice.tamperNext'),
        remedy: 'complain',
      };
    case 'ValveClosed':
      return closedValveAdvice(meter);
    case 'Offline':
      return hasWaitingCredit(meter)
        ? null
        : {
            title: t('accounts.advice.silent'),
            message: t('accounts.advice.silentNext'),
            remedy: 'sync',
          };
    case 'LowBalance':
      // Someone who has just paid must not be told to pay again.
      return hasWaitingCredit(meter)
        ? null
        : {
            title: t('accounts.advice.low', {
              threshold: amountLabel(meter.lowBalanceThreshold, meter.currency),
            }),
            message: t('accounts.advice.lowNext'),
          };
    case 'Active':
      return null;
  }
}

function waitingAdvice(meter: Meter, canSync: boolean): Advice {
  const amount = moneyLabel(meter.waitingCredit, meter.currency);
  const onItsWay = meter.creditMayBeDelayed
    ? 'creditDelayed'
    : 'creditTravelling';
  return {
    tone: 'notice',
    title: t('accounts.meter.waiting', { amount }),
    message: t(`accounts.advice.${canSync ? onItsWay : 'creditElsewhere'}`),
    remedy: canSync ? 'sync' : 'tokens',
  };
}

/**
 * What the customer should know and do next. `canSync` says that this phone
 * holds a token for the meter; credit that the meter refused waits with none.
 */
export function adviceFor(meter: Meter, canSync: boolean): Advice[] {
  const ofStatus = statusAdvice(meter);
  return [
    ...(ofStatus ? [{ ...ofStatus, tone: statusTag(meter).tone }] : []),
    ...(hasWaitingCredit(meter) ? [waitingAdvice(meter, canSync)] : []),
  ];
}
