import { meterStatus } from '@smart-gas-meter/domain/meterStatus';
import { moneyOf, moneyText } from '@smart-gas-meter/domain/money';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import {
  issuedTokens,
  latestReport,
  proofOfDelivery,
  type SyncData,
  totalCredit,
} from 'src/stores/syncData';

export interface SyncedMeter extends Meter {
  /** The figures came straight from the meter, and the server has yet to confirm them. */
  provisional: boolean;
}

/** The server's view of a meter, moved on by any newer report that this phone heard. */
export function withLatestReport(
  meter: Meter,
  syncData: SyncData,
  now: Date,
): SyncedMeter {
  const heard = latestReport(syncData, meter.id);
  if (!heard || heard.report.counter <= meter.reportCounter) {
    return { ...meter, provisional: false };
  }
  const { report, at, confirmed } = heard;
  const notOnMeter = totalCredit(
    issuedTokens(syncData, { meterId: meter.id, guest: false }).filter(
      token => !proofOfDelivery(syncData, token),
    ),
  );
  return {
    ...meter,
    balance: moneyText(report.balance),
    valveOpen: report.valveOpen,
    status: meterStatus(
      { ...report, lastReadingAt: new Date(at) },
      moneyOf(meter.lowBalanceThreshold),
      now,
    ),
    waitingCredit: moneyText(
      Math.min(notOnMeter, moneyOf(meter.waitingCredit)),
    ),
    lastReadingAt: at,
    lastSyncAt: at,
    provisional: !confirmed,
  };
}
