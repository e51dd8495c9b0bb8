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

/** The parts of a credit position that place a token. */
interface Figures {
  serial: string;
  supplierReason: string | null;
  waiting: Money;
  waitingElsewhere: Money;
  refused: Money;
}

export function placeOf(
  token: TokenFacts,
  { serial, supplierReason, waiting, refused }: Figures,
  { answer, inDoubt }: { answer?: HeardReport; inDoubt?: boolean } = {},
): TokenPlace {
  if (token.refunded) return 'Refunded';
  if (token.state !== 'Issued' && token.state !== 'Failed') return 'OnMeter';
  if (token.serial !== serial || supplierReason === 'SupplyClosed')
    return 'Void';
  if (token.state === 'Failed') return 'Refused';
  if (answer)
    return provesDelivery(answer.report.outcome) ? 'OnMeter' : 'Refused';
  // If too little is off the meter to include it, it has arrived by another way.
  return Math.max(waiting, refused) < moneyOf(token.credited) && !inDoubt
    ? 'OnMeter'
    : 'Waiting';
}

/** For a token in a list, which may be older than the position, and which the position was not given. */
export const placeOfListed = (token: TokenFacts, position: Figures) =>
  placeOf(
    token,
    { ...position, waiting: position.waitingElsewhere },
    { inDoubt: position.supplierReason !== null },
  );
