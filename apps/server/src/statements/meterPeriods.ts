import type { Litres, Money } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type { Calendar } from '../calendar';
import { endingOf, handoversOf, hasEnded, startOf } from './handovers';
import { adjustedBefore, adjustmentLines } from './ledgerLines';
import { servingIn, type Installed, type Period } from './periods';
import type { Moment, PositionAt } from './positions';
import { sumOf, total } from './total';

/** A supply's account on one meter at one instant, unrounded. */
interface AccountFigures {
  litres: Litres | null;
  balance: Money;
  /** Counted on from its first meter's lifetime total, through every replacement. */
  creditTotal: Money;
  chargedThrough: CalendarDate;
  /** Up to when the meter's own balance has been held against our pricing. */
  signedAt: number;
}

/** The part of a period that one meter served. */
export interface MeterPeriod {
  installed: Installed;
  start: AccountFigures;
  end: AccountFigures & { readAt: number; awaitsAdjustment: boolean };
}

const momentOf = (one: Installed, at: number, day: CalendarDate): Moment => ({
  device: one.device,
  supplyId: one.supplyId,
  at,
  day,
});

const opening = ({ first, startsAt, firstDay }: Period) =>
  momentOf(first, startsAt, firstDay);

const closing = ({ last, endsAt, lastDay }: Period) =>
  momentOf(last, endsAt, lastDay);

/** Every moment whose position a period's statement needs. */
export const momentsOf = (calendar: Calendar, period: Period) => [
  opening(period),
  closing(period),
  ...handoversOf(calendar, period).map(({ moment }) => moment),
];

/** A meter's lifetime credit as the supply's. */
function supplyTotal({ installed }: Period, one: Installed, onDevice: Money) {
  const gainedOn = (each: Installed, reached = Infinity) =>
    Math.max(
      0,
      Math.min(reached, each.endCreditTotal ?? Infinity) -
        each.startCreditTotal,
    );
  return (
    (installed[0]?.startCreditTotal ?? 0) +
    total(installed.slice(0, installed.indexOf(one)), gainedOn) +
    gainedOn(one, onDevice)
  );
}

/** As it is known now, by the meter or the ledger, and by the ledger alone. */
export function creditAtStart(period: Period, positionAt: PositionAt) {
  const { creditTotal, ledgerTotal } = positionAt(opening(period));
  return {
    known: supplyTotal(period, period.first, creditTotal),
    entered: supplyTotal(period, period.first, ledgerTotal),
  };
}

function figuresAtStart(
  calendar: Calendar,
  period: Period,
  positionAt: PositionAt,
  one: Installed,
): AccountFigures {
  const { previous, first } = period;
  if (previous && one === first) {
    const { closingLitres, creditTotal, leftOff } = previous;
    return { ...leftOff, litres: closingLitres, creditTotal };
  }
  const moment = startOf(calendar, one);
  const isHandover = one.from > one.device.openedAt;
  return {
    litres: (isHandover ? positionAt(moment).litres : null) ?? one.startLitres,
    balance: one.startBalance,
    creditTotal: supplyTotal(period, one, one.startCreditTotal),
    chargedThrough: moment.day,
    signedAt: one.from,
  };
}

function figuresAtEnd(
  calendar: Calendar,
  period: Period,
  positionAt: PositionAt,
  one: Installed,
): MeterPeriod['end'] {
  const ending = hasEnded(one, period) ? endingOf(calendar, one) : null;
  const position = positionAt(ending ?? closing(period));
  const { chargedThrough, readAt } = position;
  if (ending)
    return {
      litres: position.litres ?? one.endLitres,
      balance: one.endBalance ?? 0,
      creditTotal: supplyTotal(period, one, Infinity),
      signedAt: ending.at,
      chargedThrough,
      readAt,
      awaitsAdjustment: false,
    };
  // The ledger's total may hold what the device has taken for a later customer.
  const onDevice = Math.min(
    position.creditTotal,
    one.endCreditTotal ?? Infinity,
  );
  const ordered =
    adjustedBefore(one) + sumOf(adjustmentLines(one, period.endsAt));
  return {
    litres: position.litres,
    balance:
      position.ownBalance +
      (Math.max(onDevice, one.startCreditTotal) - position.creditTotal) +
      ordered,
    awaitsAdjustment: ordered !== position.applied,
    creditTotal: supplyTotal(period, one, onDevice),
    signedAt: Math.max(position.signedAt, one.from),
    chargedThrough,
    readAt,
  };
}

/** A period meter by meter, with where the whole of it starts and ends. */
export function meterPeriodsOf(
  ...facts: [calendar: Calendar, period: Period, positionAt: PositionAt]
) {
  const [, period] = facts;
  return {
    start: figuresAtStart(...facts, period.first),
    end: figuresAtEnd(...facts, period.last),
    meterPeriods: servingIn(period).map((installed): MeterPeriod => ({
      installed,
      start: figuresAtStart(...facts, installed),
      end: figuresAtEnd(...facts, installed),
    })),
  };
}
