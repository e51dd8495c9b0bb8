import type { NewEntry } from '../ledger/recordEntries';
import type { TokenRow } from './tables';

/** What the ledger says of why a token's credit moved. */
export type Reason = Pick<NewEntry, 'at' | 'cause' | 'by' | 'note'>;

export const creditOf = (
  token: Pick<
    TokenRow,
    'supplyId' | 'deviceId' | 'reference' | 'credited' | 'amount'
  >,
) => ({
  supplyId: token.supplyId,
  deviceId: token.deviceId,
  reference: token.reference,
  amount: token.credited,
  rounding: token.credited - token.amount,
});

/**
 * A token that reaches the meter after its credit went elsewhere is the supplier's
 * loss, unless it is a leaver's, which is taken off the meter and owed again.
 */
const whereCreditIs = ({ withdrawnTo }: TokenRow) =>
  withdrawnTo === 'Owed' ? 'Owed' : withdrawnTo ? 'WrittenOff' : 'Waiting';

export const deliveryEntry = (token: TokenRow, reason: Reason): NewEntry => ({
  from: whereCreditIs(token),
  to: 'Meter',
  ...creditOf(token),
  ...reason,
  causeKey: `delivered:${token.id}`,
});
