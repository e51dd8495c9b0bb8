import { roundMoney, type Money } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { planOn, taxOn } from '../plans/rateBook';
import type { plans } from '../plans/tables';
import { STAMP_DOUBT_MS, type Prices } from '../readings/spreading';
import type { BilledUse } from './billedUse';
import { gasLinesOf, taxLinesOf } from './charges';
import { hasEnded } from './handovers';
import { amountFor, asShown } from './lines';
import { datesBetween, daysOf } from './months';
import type { Period } from './periods';
import type { PositionAt } from './positions';
import { reckon } from './reckoning';
import type { MeterPeriod } from './meterPeriods';
import type { StatedMeter, StatedSupplier, StatementRow } from './tables';
import { sumOf, total } from './total';

export interface Issuer extends Prices {
  plans: (typeof plans.$inferSelect)[];
  supplier: StatedSupplier;
  now: Date;
}

export interface Composed {
  period: Period;
  statement: Omit<StatementRow, 'id' | 'number'>;
  /** To put on the meter, or after a closing statement to owe to the customer. */
  givenBack: Money;
}

function statedMeter(period: Period, served: MeterPeriod): StatedMeter {
  const { installed, start, end } = served;
  const until = hasEnded(installed, period) ? installed.until : null;
  const wasUnread = until !== null && until - end.readAt > STAMP_DOUBT_MS;
  return {
    serial: installed.device.serial,
    startLitres: start.litres,
    endLitres: end.litres,
    until,
    unreadSince: wasUnread ? Math.max(end.readAt, installed.from) : null,
  };
}

/** A period's statement, rounded as it is shown. */
export function composeStatement(
  issuer: Issuer,
  period: Period & BilledUse,
  positionAt: PositionAt,
): Composed {
  const { supply, month, firstDay, lastDay, isFinal, lateLitres } = period;
  const exact = reckon(issuer, period, positionAt);
  const { start, end, days, overcharge } = exact;
  // Giving it back must not turn the gas on at midnight, with nobody warned.
  const wouldOpenValve = end.balance <= 0 && end.balance + overcharge > 0;
  // After a replacement or a move, it goes with a later statement: to the new meter, or as owed.
  const hasMeterGone = period.last.endedAt !== null;
  const mustWait = !isFinal && (wouldOpenValve || hasMeterGone);
  const givenBack = mustWait ? 0 : overcharge;
  const givenAtOnce = isFinal ? givenBack : 0;

  const gasLines = gasLinesOf(issuer.book, period);
  const money = {
    openingBalance: roundMoney(start.balance),
    credit: roundMoney(exact.credit),
    lateCredit: roundMoney(exact.lateCredit),
    gasCharge: total(gasLines, line => line.charge),
    lateGasCharge: roundMoney(period.lateCost),
    fixedCharge: roundMoney(exact.fixedCharge),
    closingBalance: roundMoney(end.balance + givenAtOnce),
  };
  const amount = money.gasCharge + money.lateGasCharge + money.fixedCharge;
  const adjustment =
    money.closingBalance -
    (money.openingBalance + money.credit + money.lateCredit - amount);
  const caused = asShown([
    ...exact.lines,
    { cause: 'GivenBack', amount: givenAtOnce },
  ]);
  const rounding = adjustment - sumOf(caused);

  const planOf = (date: CalendarDate) =>
    issuer.plans.find(({ id }) => id === planOn(period.terms, date));
  const taxRateOn = (date: CalendarDate) =>
    taxOn(planOf(date)?.taxRates ?? [], date);
  const planNames = datesBetween(firstDay, lastDay).map(
    date => planOf(date)?.name,
  );
  const litresOn = new Map(days.map(day => [day.date, day.litres]));
  const used = total(days, day => day.litres) + lateLitres;

  const statement = {
    supplyId: supply.id,
    month,
    firstDay,
    lastDay,
    isFinal,
    issuedAt: issuer.now,
    supplier: issuer.supplier,
    customerName: supply.customerName,
    address: supply.address,
    consumerNumber: supply.consumerNumber,
    meters: exact.meterPeriods.map(served => statedMeter(period, served)),
    planName: [...new Set(planNames)].join(', then '),
    openingLitres:
      start.litres ?? (end.litres === null ? null : end.litres - used),
    lateLitres,
    closingLitres: end.litres,
    lastReadingAt: new Date(Math.max(end.readAt, period.last.from)),
    dailyLitres: daysOf(month).map(date => litresOn.get(date) ?? null),
    estimatedDays: days.filter(day => day.estimated).map(day => day.date),
    gasLines,
    taxLines: taxLinesOf(issuer.book, taxRateOn, period, amount),
    ...money,
    adjustment,
    lines: asShown([...caused, { cause: 'Rounding', amount: rounding }]),
    unexplained: amountFor(caused, 'Unexplained'),
    creditTotal: end.creditTotal,
    leftOff: { ...exact.leftOff, overcharge: overcharge - givenBack },
  };
  return { period, statement, givenBack };
}
