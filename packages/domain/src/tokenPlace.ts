import type { HeardReport, KnownToken } from './creditEvidence';
import { provesDelivery } from './meterFrames';
import { moneyOf, type Money } from './money';

/** `Void`: its device has been replaced or its supply closed, and the supplier moves its credit. */
export type TokenPlace =
  'Waiting' | 'OnMeter' | 'Refused' | 'Refunded' | 'Void';

type TokenFacts = Pick<
  KnownToken,
  'serial' | 'state' | 'refunded' | 'credited'
>;

interface Supply {
  /** Of its present device. */
  serial: string;
  supplierReason: string | null;
}

/** By the server's record of the token, or else by the meter's answer to it. */
export function provedPlace(
  { state, refunded }: TokenFacts,
  answer?: HeardReport,
): TokenPlace | undefined {
  if (refunded) return 'Refunded';
  if (state !== 'Issued') return state === 'Failed' ? 'Refused' : 'OnMeter';
  return (
    answer && (provesDelivery(answer.report.outcome) ? 'OnMeter' : 'Refused')
  );
}

/** With no proof, a token has arrived by another way if `offMeter` is too little to include it. */
export function placeOf(
  token: TokenFacts,
  { serial, supplierReason }: Supply,
  offMeter: Money,
  answer?: HeardReport,
): TokenPlace {
  const recorded = provedPlace(token);
  if (recorded === 'Refunded' || recorded === 'OnMeter') return recorded;
  if (token.serial !== serial || supplierReason === 'SupplyClosed')
    return 'Void';
  return (
    provedPlace(token, answer) ??
    (offMeter < moneyOf(token.credited) ? 'OnMeter' : 'Waiting')
  );
}

/** For a token in an account's list, which may be older than the position, and which the position was not given. */
export const placeOfListed = (
  token: TokenFacts,
  position: Supply & { waitingElsewhere: Money; refused: Money },
) =>
  placeOf(
    token,
    position,
    position.supplierReason
      ? Infinity
      : Math.max(position.waitingElsewhere, position.refused),
  );
