import { MONEY_PER_WHOLE, type Money } from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import { isRemoved, lifetimeTotal } from '../devices/condition';
import { unexplainedCredit } from '../ledger/totals';

// What a device's lifetime total proves. The SQL is for a query that joins `credit_tokens` and `devices`.

/** A person reads a meter's display, which rounds; tokens differ by whole units. */
export const READING_SLACK = MONEY_PER_WHOLE / 2 - 1;

/** Past this many sums, only tokens taken in order are tried, so the search stays short. */
const MOST_SUMS = 4_096;

/** Some of these tokens, or none, whose credit comes nearest to `figure` and within `slack` of it. */
export function tokensMaking<Token extends { credited: Money }>(
  figure: Money,
  tokens: Token[],
  slack = 0,
): Token[] | undefined {
  const ways = new Map<Money, Token[]>([[0, []]]);
  let sumInOrder = 0;
  for (const token of tokens) {
    for (const sum of ways.size < MOST_SUMS ? [...ways.keys()] : [sumInOrder]) {
      const [way, next] = [ways.get(sum), sum + token.credited];
      if (way && sum < figure && !ways.has(next))
        ways.set(next, [...way, token]);
    }
    sumInOrder += token.credited;
  }
  const missOf = (sum: Money) => Math.abs(sum - figure);
  const nearest = [...ways.keys()].reduce((a, b) =>
    missOf(b) < missOf(a) ? b : a,
  );
  return missOf(nearest) <= slack ? ways.get(nearest) : undefined;
}

export const creditIn = (tokens: { credited: Money }[]): Money =>
  tokens.reduce((sum, { credited }) => sum + credited, 0);

/**
 * Whether the total has no room for this undelivered token. Either it has gained
 * too little since the payment began, or too little of it is unexplained.
 */
export const shownNeverApplied = sql<boolean>`least(
  ${lifetimeTotal} - credit_tokens.credit_total_before, ${unexplainedCredit}
) < credit_tokens.credited`;

/** Undelivered, and no delivery will ever say more: the meter refused it, or is gone. */
export const isStranded = sql<boolean>`(credit_tokens.state = 'Failed'
  or (credit_tokens.state = 'Issued' and ${isRemoved}))`;
