import { moneyText } from '@smart-gas-meter/domain/money';
import type {
  CreditToken,
  TokenState,
} from '@smart-gas-meter/domain/wire/tokens';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import type { TokenRow } from './tables';

export interface TokenFacts {
  token: TokenRow;
  serial: string;
}

/** The API has no state for a closing by staff; what a customer needs to know is that the credit arrived. */
export const stateOnWire = ({ state }: TokenRow): TokenState =>
  state === 'ClosedByStaff' ? 'DeliveredRemote' : state;

export const tokenView = ({ token, serial }: TokenFacts): CreditToken => ({
  id: token.id,
  paymentReference: token.reference,
  meterId: token.supplyId,
  serial,
  bleId: panOf(serial),
  token: token.token,
  tid: token.tid,
  state: stateOnWire(token),
  refunded: token.withdrawnTo === 'Refunded',
  amount: moneyText(token.amount),
  credited: moneyText(token.credited),
  currency: token.currency,
  issuedAt: token.issuedAt.toISOString(),
  deliveredAt: token.deliveredAt?.toISOString() ?? null,
});
