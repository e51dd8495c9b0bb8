import {
  moneyText,
  wholeMoney,
  type Money,
} from '@smart-gas-meter/domain/money';
import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import type { MessageContent } from '../messages/kinds';
import type { Level, RecordedContent } from './tables';

/** A supply as one listener sees it. */
export interface Situation extends CreditPosition {
  meterId: string;
  threshold: Money;
  daysLeft: number | null;
}

/** Credit that is on its way starts no warning, and ends one only if it will clear the threshold. */
export function levelOf(now: Situation, heard: Level): Level {
  if (!now.gasOn) return 'Off';
  if (now.balance >= now.threshold) return 'Fine';
  if (now.nextStep !== 'DeliverCredit') return 'Low';
  const staysLow = now.balance + now.waiting < now.threshold;
  return heard === 'Low' && staysLow ? 'Low' : 'Fine';
}

/** What there is to say to someone who last heard `from`. */
function newsOf(now: Situation, from: Level, to: Level) {
  if (from === to) return null;
  if (to === 'Off') return 'GasOff';
  if (from === 'Off') return 'GasOn';
  return to === 'Low' && now.nextStep !== 'DeliverCredit' ? 'LowBalance' : null;
}

export function noticeOf(
  now: Situation,
  from: Level,
  to: Level,
): RecordedContent | null {
  const kind = newsOf(now, from, to);
  const { meterId, nextStep, leastToPay, daysLeft } = now;
  const balance = moneyText(now.balance);
  return kind && { kind, meterId, balance, nextStep, leastToPay, daysLeft };
}

export function messageOf(
  now: Situation,
  from: Level,
  to: Level,
): MessageContent | null {
  const { serial, balance, daysLeft, leastToPay } = now;
  switch (newsOf(now, from, to)) {
    case 'GasOff':
      if (now.supplierReason) return { kind: 'GasOffNeedsSupplier', serial };
      if (leastToPay === null)
        return { kind: 'GasOffCreditWaiting', serial, amount: now.waiting };
      return now.nextStep === 'ClaimRefused'
        ? { kind: 'GasOffCreditRefused', serial, amount: now.refused }
        : { kind: 'GasOff', serial, balance, amount: wholeMoney(leastToPay) };
    case 'GasOn':
      return { kind: to === 'Low' ? 'GasOnButLow' : 'GasOn', serial, balance };
    case 'LowBalance':
      if (now.nextStep !== 'PaySoon')
        return { kind: 'LowBalanceNeedsSupplier', serial, balance };
      return daysLeft === null
        ? { kind: 'LowBalance', serial, balance }
        : { kind: 'LowBalanceWithDays', serial, balance, daysLeft };
    case null:
      return null;
  }
}
