import type { Money } from '@smart-gas-meter/domain/money';
import type { Calendar } from '../calendar';
import { READINGS_KEPT_MS } from '../readings/reading';
import { adjustedBefore, adjustmentLines } from './ledgerLines';
import { servingIn, type Installed, type Period } from './periods';
import type { Moment, PositionAt } from './positions';
import type { BalanceLine } from './lines';
import { sumOf } from './total';

/** One end of an installation, with the figures that were taken down for it. */
interface Handover {
  key: string;
  cause: 'FirstBalance' | 'LastBalance';
  moment: Moment;
  adjusted: Money;
  /** The balance less the lifetime credit, which has lines of its own. */
  recorded: Money;
}

export const startKey = ({ id }: { id: string }) => `${id} start`;

export const startOf = (calendar: Calendar, one: Installed): Moment => ({
  device: one.device,
  at: one.from,
  day: calendar.dateOf(one.startedAt),
  litres: one.startLitres,
});

export const endingOf = (
  calendar: Calendar,
  { device, endedAt, endLitres }: Installed,
): Moment | null =>
  endedAt && {
    device,
    at: endedAt.getTime(),
    day: calendar.dateOf(endedAt),
    litres: endLitres,
  };

/** Whether its statements go no further than this period. */
export const hasEnded = (one: Installed, { last, isFinal }: Period) =>
  one !== last || isFinal;

/** Those up to a period's end that a late reading can still bear on. */
export function handoversOf(calendar: Calendar, period: Period): Handover[] {
  const handovers: Handover[] = [];
  for (const one of period.installed) {
    if (one.from > one.device.openedAt)
      handovers.push({
        key: startKey(one),
        cause: 'FirstBalance',
        moment: startOf(calendar, one),
        adjusted: adjustedBefore(one),
        recorded: one.startBalance - one.startCreditTotal,
      });
    const moment = hasEnded(one, period) && endingOf(calendar, one);
    if (moment)
      handovers.push({
        key: `${one.id} end`,
        cause: 'LastBalance',
        moment,
        adjusted: adjustedBefore(one) + sumOf(adjustmentLines(one, moment.at)),
        recorded: (one.endBalance ?? 0) - (one.endCreditTotal ?? 0),
      });
  }
  return handovers.filter(
    ({ moment }) => moment.at > period.endsAt - READINGS_KEPT_MS,
  );
}

/**
 * A meter that was silent at a handover was given its last known figures. These
 * are what later readings have shown of each, and the change since last stated.
 */
export function handoverCorrections(
  calendar: Calendar,
  period: Period,
  positionAt: PositionAt,
) {
  const soFar: Record<string, Money> = {};
  const lines = handoversOf(calendar, period).map((handover): BalanceLine => {
    const { key, cause, moment, adjusted, recorded } = handover;
    const { ownBalance, creditTotal } = positionAt(moment);
    const surplus = ownBalance + adjusted - creditTotal - recorded;
    const amount = cause === 'FirstBalance' ? surplus : -surplus;
    if (amount !== 0) soFar[key] = amount;
    const stated = period.previous?.leftOff.handovers[key] ?? 0;
    return { cause, amount: amount - stated };
  });
  return { soFar, lines };
}

/** The balance that left with each replaced meter, and that came with its successor. */
export const replacementLines = (period: Period) =>
  servingIn(period).flatMap((one): BalanceLine[] => [
    {
      cause: 'MeterFitted',
      amount: one === period.first ? 0 : one.startBalance,
    },
    {
      cause: 'MeterRemoved',
      amount: one === period.last ? 0 : -(one.endBalance ?? 0),
    },
  ]);
