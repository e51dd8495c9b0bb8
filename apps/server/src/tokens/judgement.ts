import type { Command, Report } from '@smart-gas-meter/domain/meterFrames';
import type { Money } from '@smart-gas-meter/domain/money';
import { creditIn, tokensMaking } from './evidence';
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
  newest: Money;
  /** The part of its newest total that the ledger does not explain. */
  unexplained: Money;
  /** Its other undelivered tokens, any of which may have been keyed in. */
  others: Weighed[];
  /** Delivered tokens that have the same TID, or may have arrived since its payment began. */
  delivered: Weighed[];
}

/** Whether what the total has gained since the payment began must hold this token, whatever was in doubt before. */
function isNeededForGain(
  token: Weighed,
  { newest, others, delivered }: TotalFacts,
): boolean {
  const cameSince = ({ creditTotalBefore, credited }: Weighed) =>
    creditTotalBefore + credited > token.creditTotalBefore;
  const mayHaveCome = delivered.filter(other => !cameSince(other));
  const gain =
    newest - token.creditTotalBefore - creditIn(delivered.filter(cameSince));
  return (
    !tokensMaking(gain, mayHaveCome) &&
    !!tokensMaking(gain - token.credited, [...mayHaveCome, ...others])
  );
}

/**
 * Whether a token is on its meter, by the lifetime total. "Used" cannot say: it
 * speaks of a TID, and a restored backup can hand one out twice.
 */
export function judgeByTotal(
  token: Weighed,
  facts: TotalFacts,
): 'OnMeter' | 'TidTaken' | 'Unexplained' {
  const { total, unexplained, others, delivered } = facts;
  if (total - token.creditTotalBefore < token.credited) return 'TidTaken';
  const fits = !!tokensMaking(unexplained - token.credited, others);
  const isTwin = ({ tid }: Weighed) => tid === token.tid;
  const likelier = others.filter(
    other =>
      !other.withdrawnTo &&
      !(isTwin(other) && other.credited === token.credited),
  );
  // One that is withdrawn, or shares its TID, counts only if nothing else explains the total.
  const isUnlikely =
    token.withdrawnTo !== null || [...delivered, ...likelier].some(isTwin);
  // While live tokens are still to be answered, another withdrawn one may make up the total with them.
  const rivals =
    token.withdrawnTo && likelier.length > 0
      ? others.filter(
          other =>
            likelier.includes(other) || other.credited !== token.credited,
        )
      : likelier;
  const isOnMeter = isUnlikely
    ? fits && !tokensMaking(unexplained, rivals)
    : fits || isNeededForGain(token, facts);
  if (isOnMeter) return 'OnMeter';
  return unexplained < token.credited ? 'TidTaken' : 'Unexplained';
}
