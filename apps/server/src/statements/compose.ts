import {
  divideRounded,
  roundMoney,
  type Money,
} from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type { Calendar } from '../calendar';
import type { RateBook } from '../plans/rateBook';
import { fixedChargeBetween } from '../readings/pricing';
import type { DueMonth } from './dueMonths';
import type { BilledDay, MonthFacts } from './monthFacts';
import { daysOf, lastDayOf } from './months';
import type { GasLine, statements } from './tables';

const total = <Item>(items: Item[], value: (item: Item) => number) =>
  items.reduce((sum, item) => sum + value(item), 0);

/** The rate comes from what each day was charged, so it holds across a change of plan too. */
function gasLinesOf(days: BilledDay[]): GasLine[] {
  const lines: GasLine[] = [];
  for (const { date, litres, cost } of days) {
    if (litres === 0) continue;
    const rate = divideRounded(cost, litres);
    const line = lines.at(-1);
    if (line?.rate === rate) {
      line.litres += litres;
      line.charge += cost;
    } else lines.push({ from: date, rate, litres, charge: cost });
  }
  return lines.map(line => ({ ...line, charge: roundMoney(line.charge) }));
}

/** Where the meter's account stood when the last statement closed, or when it was opened. */
const broughtForward = ({ installation, previous }: DueMonth) =>
  previous ?? {
    closingLitres: installation.startLitres,
    closingBalance: roundMoney(installation.startBalance),
    creditTotal: installation.startCreditTotal,
    gasLitresTotal: 0,
    gasCostTotal: 0,
  };

export function composeStatement(
  facts: DueMonth & MonthFacts,
  { calendar, book, now }: { calendar: Calendar; book: RateBook; now: Date },
): typeof statements.$inferInsert {
  const { supply, installation, device, terms, month, previous, days } = facts;
  const before = broughtForward(facts);
  const openedOn = calendar.dateOf(supply.openedAt);
  const lastDay = lastDayOf(month);
  const fixedBetween = (after: CalendarDate, through: CalendarDate): Money =>
    fixedChargeBetween(book, terms, after, through);

  const closing = facts.atEnd ?? {
    at: supply.openedAt.getTime(),
    litres: installation.startLitres,
    balance: installation.startBalance,
    creditTotal: installation.startCreditTotal,
  };
  // Digits that were keyed in are in the meter's total before the ledger learns which they were.
  const creditTotal = Math.max(facts.creditByEnd, closing.creditTotal);
  const earlierCredit = Math.max(
    facts.creditByStart,
    facts.atStart?.creditTotal ?? 0,
  );
  // A silent meter still takes its fixed charge; one read at midnight has taken next month's first.
  const readOn = calendar.dateOf(new Date(closing.at));
  const closingBalance = roundMoney(
    closing.balance +
      (creditTotal - closing.creditTotal) -
      fixedBetween(readOn, lastDay) +
      fixedBetween(lastDay, readOn),
  );

  // What is neither stated yet nor from this month on has arrived late.
  const lateLitres =
    device.gasLitresTotal - before.gasLitresTotal - facts.litresSince;
  const lateCost = device.gasCostTotal - before.gasCostTotal - facts.costSince;
  const litres = total(days, day => day.litres);
  const gasLines = gasLinesOf(days);

  const money = {
    openingBalance: before.closingBalance,
    credit: roundMoney(creditTotal - earlierCredit),
    lateCredit: roundMoney(earlierCredit - before.creditTotal),
    gasCharge: total(gasLines, line => line.charge),
    lateGasCharge: roundMoney(lateCost),
    fixedCharge: roundMoney(
      fixedBetween(previous ? lastDayOf(previous.month) : openedOn, lastDay),
    ),
  };
  const expected =
    money.openingBalance +
    money.credit +
    money.lateCredit -
    money.gasCharge -
    money.lateGasCharge -
    money.fixedCharge;

  return {
    supplyId: supply.id,
    month,
    issuedAt: now,
    customerName: supply.customerName,
    planName: facts.planName,
    openingLitres:
      before.closingLitres ??
      (closing.litres === null ? null : closing.litres - litres - lateLitres),
    lateLitres,
    closingLitres: closing.litres,
    lastReadingAt: new Date(closing.at),
    dailyLitres: daysOf(month).map(date =>
      date < openedOn
        ? null
        : (days.find(day => day.date === date)?.litres ?? null),
    ),
    gasLines,
    ...money,
    adjustment: closingBalance - expected,
    closingBalance,
    creditTotal,
    gasLitresTotal: before.gasLitresTotal + lateLitres + litres,
    gasCostTotal: before.gasCostTotal + lateCost + total(days, day => day.cost),
  };
}
