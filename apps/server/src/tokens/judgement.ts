import type { Command, Report } from '@smart-gas-meter/domain/meterFrames';
import type { Money } from '@smart-gas-meter/domain/money';
import { tokensMaking } from './evidence';
import type { TokenRow } from './tables';

export type Channel = 'network' | 'bluetooth';

/** A command and the answer to it, whose signature has been checked. */
export interface MeterAnswer {
  deviceId: string;
  serial: string;
  channel: Channel;
  command: Command;
  report: Report;
}

type Weighed = Pick<
  TokenRow,
  'tid' | 'credited' | 'creditTotalBefore' | 'withdrawnTo'
>;

/** What is known of a device's lifetime total while one of its tokens is judged. */
export interface TotalFacts {
  /** In the report that raised the question. */
  total: Money;
  /** The part of its newest total that the ledger does not explain. */
  unexplained: Money;
  /** Its other undelivered tokens, any of which may have been keyed in. */
  others: Weighed[];
  /** Tokens delivered since this one was issued, or under the same TID. */
  delivered: Weighed[];
}

/**
 * Whether a token is on its meter, by the lifetime total. "Used" cannot say: it
 * speaks of a TID, and a restored backup can hand one out twice.
 */
export function judgeByTotal(
  token: Weighed,
  { total, unexplained, others, delivered }: TotalFacts,
): 'OnMeter' | 'TidTaken' | 'Unexplained' {
  const gained = total - token.creditTotalBefore;
  if (gained < token.credited) return 'TidTaken';
  const isPartOf = (sum: Money, rest: Weighed[]) =>
    tokensMaking(sum - token.credited, rest);
  const isTwin = ({ tid }: Weighed) => tid === token.tid;
  const likelier = others.filter(
    other =>
      !other.withdrawnTo &&
      !(isTwin(other) && other.credited === token.credited),
  );
  // One that is withdrawn, or shares its TID, counts only if nothing else explains the total.
  const isUnlikely =
    token.withdrawnTo !== null || [...delivered, ...likelier].some(isTwin);
  const isOnMeter = isUnlikely
    ? isPartOf(unexplained, others) && !tokensMaking(unexplained, likelier)
    : // The second holds even if the total was in doubt before the payment began.
      (isPartOf(unexplained, others) ??
      isPartOf(gained, [...delivered, ...others]));
  if (isOnMeter) return 'OnMeter';
  return unexplained < token.credited ? 'TidTaken' : 'Unexplained';
}
