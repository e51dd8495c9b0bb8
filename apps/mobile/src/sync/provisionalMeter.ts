import { meterStatus } from '@smart-gas-meter/domain/meterStatus';
import { litresOf, moneyOf, scmText } from '@smart-gas-meter/domain/money';
import type { CreditView } from '@smart-gas-meter/domain/wire/creditView';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import type { MeterCredit } from 'src/account/meterCredit';
import type { SavedReport } from 'src/stores/syncData';
import { supplierMoment } from 'src/wording/dates';

/** A linked meter as the screens show it. Its money is only in `credit`, so none can show an older figure. */
export type SyncedMeter = Omit<
  Meter,
  Exclude<keyof CreditView, 'serial' | 'asOf'>
> & { credit: MeterCredit };

/** As on the server, the gas between two readings is spread evenly over the time between them. */
function usedOnDayOf({ report, at }: SavedReport, meter: Meter) {
  const midnight = supplierMoment(at).startOf('day').valueOf();
  const [from, to] = [Date.parse(meter.lastReadingAt), Date.parse(at)];
  const used =
    meter.cumulativeScm === null
      ? 0
      : Math.max(0, report.litres - litresOf(meter.cumulativeScm));
  return from >= midnight
    ? litresOf(meter.todayScm) + used
    : Math.round((used * (to - midnight)) / (to - from));
}

/** The account's copy of a meter, moved on by anything newer that this phone has heard. */
export function syncedMeterOf(
  meter: Meter,
  credit: MeterCredit,
  now: Date,
): SyncedMeter {
  if (
    credit.serial !== meter.serial ||
    credit.reportCounter <= meter.reportCounter
  )
    return { ...meter, credit };
  const heard = credit.reports.find(
    ({ report }) => report.counter === credit.reportCounter,
  );
  const condition = {
    balance: credit.balance,
    valveOpen: heard?.report.valveOpen ?? credit.gasOn,
    tamper: heard?.report.tamper ?? credit.supplierReason === 'Tamper',
    lastReadingAt: new Date(credit.balanceAt),
  };
  return {
    ...meter,
    credit,
    valveOpen: condition.valveOpen,
    status: meterStatus(condition, moneyOf(meter.lowBalanceThreshold), now),
    lastReadingAt: credit.balanceAt,
    // The server's estimate was for the older balance.
    daysLeft: null,
    ...(heard && {
      lastSyncAt: heard.at,
      asOf: heard.at,
      todayScm: scmText(usedOnDayOf(heard, meter)),
    }),
  };
}
