import { gasCost } from '@smart-gas-meter/domain/tariff';
import { rateOn } from '../plans/rateBook';
import { fixedChargeBetween } from '../readings/pricing';
import type { Prices } from '../readings/spreading';
import type { BilledUse } from './billedUse';
import {
  allowanceOf,
  explain,
  priceAllowances,
  unheardAllowance,
  type Allowance,
} from './differences';
import {
  handoverCorrections,
  handoversOf,
  replacementLines,
} from './handovers';
import { adjustmentLines, namedCredit } from './ledgerLines';
import { amountFor, linesSince, type BalanceLine } from './lines';
import type { Period } from './periods';
import type { PositionAt } from './positions';
import {
  creditAtStart,
  meterPeriodsOf,
  type MeterPeriod,
} from './meterPeriods';
import { sumOf, total } from './total';

/** What the meter took beyond the plan's price, or for others' time, is the customer's. What it failed to take stays theirs too. */
const GIVEN_BACK = ['LatePrice', 'FirstBalance'] as const;

function allowancesFor(
  prices: Prices,
  period: Period & BilledUse,
  positionAt: PositionAt,
  { installed, start, end }: MeterPeriod,
): Allowance[] {
  if (end.signedAt <= start.signedAt) return [];
  const between: [number, number] = [start.signedAt, end.signedAt];
  const allowances = priceAllowances(prices, installed, between, period.days);
  if (start.signedAt > installed.from) return allowances;

  const handover = handoversOf(prices.calendar, period).find(
    ({ moment }) =>
      moment.device === installed.device && moment.at === installed.from,
  );
  if (handover)
    allowances.push(
      unheardAllowance(prices, installed, positionAt(handover.moment)),
    );
  if (installed.startLitres === null)
    allowances.push(allowanceOf('BeforeFirstReading', [[-Infinity]]));
  return allowances;
}

/** Everything that moved a supply's balance in a period, exactly, and each with its cause. */
export function reckon(
  prices: Prices,
  period: Period & BilledUse,
  positionAt: PositionAt,
) {
  const { calendar, book } = prices;
  const { previous, terms, firstDay, lateLitres, lateCost } = period;
  const { start, end, meterPeriods } = meterPeriodsOf(
    calendar,
    period,
    positionAt,
  );
  const days = period.days.filter(({ date }) => date >= firstDay);
  const fixedCharge = total(meterPeriods, served =>
    fixedChargeBetween(
      prices,
      [served.installed],
      served.start.chargedThrough,
      served.end.chargedThrough,
    ),
  );

  const earlier = creditAtStart(period, positionAt);
  const lateCredit = previous ? earlier.known - start.creditTotal : 0;
  const named = namedCredit(
    period,
    previous ? earlier.known - earlier.entered : 0,
  );
  const added = end.creditTotal - start.creditTotal - lateCredit - sumOf(named);

  const adjusted = linesSince(
    period.installed.flatMap(one => adjustmentLines(one, period.endsAt)),
  );
  const adjustments = linesSince(adjusted, previous?.leftOff.adjusted);
  // A leaver's token that was keyed in and taken off again is none of this customer's business.
  const hidden = Math.min(
    Math.max(0, added),
    -amountFor(adjustments, 'EarlierCustomer'),
  );
  const credit = added - hidden;
  const corrections = handoverCorrections(calendar, period, positionAt);
  const known: BalanceLine[] = [
    ...named,
    ...adjustments,
    { cause: 'EarlierCustomer', amount: hidden },
    ...replacementLines(period),
    ...corrections.lines.filter(({ cause }) => cause === 'FirstBalance'),
  ];
  const charges = total(days, day => day.cost) + lateCost + fixedCharge;
  const expected = start.balance + credit + lateCredit + sumOf(known) - charges;

  // A late reading can move gas that the meter has been paid for to another rate.
  const { rate } = rateOn(book, terms, previous?.lastDay ?? firstDay);
  const repricing = lateCost - gasCost(lateLitres, rate);
  // A removed meter's last balance stands, whatever its late gas comes to at the plan's price.
  const lastBalance = amountFor(corrections.lines, 'LastBalance');
  const notTaken = lastBalance && lateCost - amountFor(known, 'FirstBalance');
  const lines = [
    ...known,
    ...explain(end.balance - expected, () => [
      ...meterPeriods.flatMap(one =>
        allowancesFor(prices, period, positionAt, one),
      ),
      allowanceOf('LastBalance', [[lastBalance, notTaken]]),
      allowanceOf('PriceChange', [[repricing]]),
    ]),
  ];

  const { balance, chargedThrough, signedAt, awaitsAdjustment } = end;
  return {
    start,
    end,
    meterPeriods,
    days,
    credit,
    lateCredit,
    fixedCharge,
    lines,
    overcharge:
      (previous?.leftOff.overcharge ?? 0) +
      total([...GIVEN_BACK], cause => Math.max(0, -amountFor(lines, cause))),
    leftOff: {
      balance,
      chargedThrough,
      signedAt,
      awaitsAdjustment,
      adjusted,
      handovers: corrections.soFar,
    },
  };
}
