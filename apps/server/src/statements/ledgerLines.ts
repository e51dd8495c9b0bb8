import type { Money } from '@smart-gas-meter/domain/money';
import type { LedgerPlace } from '@smart-gas-meter/domain/wire/ledger';
import type { NamedEntry } from './deviceBooks';
import { servingIn, type Installed, type Period } from './periods';
import type { BalanceLine, LineCause } from './lines';
import { sumOf } from './total';

const BY_PLACE: Partial<Record<LedgerPlace, LineCause>> = {
  Cash: 'Cash',
  Goodwill: 'Goodwill',
  Transfer: 'Transfer',
};

const lineOf = ({ cause, otherPlace, amount }: NamedEntry): BalanceLine => ({
  cause: cause === 'GivenBack' ? cause : (BY_PLACE[otherPlace] ?? 'Adjusted'),
  amount,
});

/** Made while the customer had the meter. At the very instant of a move, the entry's supply decides. */
function isDuring(entry: NamedEntry, one: Installed) {
  const { from, until, supplyId, endedBy } = one;
  if (entry.at === until && endedBy === 'Replacement') return !entry.isHandover;
  return entry.at === from || entry.at === until
    ? !entry.isHandover && entry.supplyId === supplyId
    : entry.at > from && entry.at < (until ?? Infinity);
}

/** The customer's own adjustments, from when each was ordered, whether or not the meter has it yet. */
export const adjustmentLines = (one: Installed, by: number) =>
  one.device.entries
    .filter(
      entry => entry.isAdjustment && entry.at <= by && isDuring(entry, one),
    )
    .map((entry): BalanceLine =>
      entry.supplyId === one.supplyId
        ? lineOf(entry)
        : { cause: 'EarlierCustomer', amount: entry.amount },
    );

/** What brought the meter to the installation's first balance. It tells of others' time, so it is never a line. */
export const adjustedBefore = (one: Installed): Money =>
  sumOf(
    one.device.entries.filter(
      entry =>
        entry.isAdjustment && entry.at <= one.from && !isDuring(entry, one),
    ),
  );

/**
 * The part of a period's credit that was not paid through the gateway. Digits
 * keyed in before the last statement were on that one already, unnamed.
 */
export function namedCredit(period: Period, statedEarly: Money): BalanceLine[] {
  const { previous, startsAt, endsAt, supply } = period;
  const devices = new Set(servingIn(period).map(({ device }) => device));
  let unnamed = statedEarly;
  return [...devices]
    .flatMap(device => device.entries)
    .filter(({ supplyId, deliveredAt, at, amount }) => {
      if (supplyId !== supply.id || deliveredAt === null) return false;
      if (deliveredAt > endsAt || (previous && deliveredAt <= startsAt))
        return false;
      if (at > startsAt || amount > unnamed) return true;
      unnamed -= amount;
      return false;
    })
    .map(lineOf);
}
