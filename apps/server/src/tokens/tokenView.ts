import { moneyText } from '@smart-gas-meter/domain/money';
import type {
  CreditToken,
  TokenRoute,
  TokenState,
} from '@smart-gas-meter/domain/wire/tokens';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import { creditTokens, type TokenRow } from './tables';

export interface TokenFacts {
  token: TokenRow;
  serial: string;
}

export const selectTokens = (db: Queryable) =>
  db
    .select({ token: creditTokens, serial: devices.serial })
    .from(creditTokens)
    .innerJoin(devices, eq(devices.id, creditTokens.deviceId));

/** The API has no state for a closing by staff; what a customer needs to know is that the credit arrived. */
export const stateOnWire = ({ state }: TokenRow): TokenState =>
  state === 'ClosedByStaff' ? 'DeliveredRemote' : state;

export const routeOnWire = (token: TokenRow): TokenRoute | null =>
  token.deliveredAt && (token.route ?? 'Unknown');

/** A token that has a successor, or whose customer has left, is shown to no customer. */
export const isShown = sql`coalesce(withdrawn_to, '') not in ('Transfer', 'Owed')`;

export const tokenView = ({ token, serial }: TokenFacts): CreditToken => ({
  id: token.id,
  paymentReference: token.reference,
  meterId: token.supplyId,
  serial,
  bleId: panOf(serial),
  token: token.token,
  tid: token.tid,
  state: stateOnWire(token),
  route: routeOnWire(token),
  refunded: token.withdrawnTo === 'Refunded',
  amount: moneyText(token.amount),
  credited: moneyText(token.credited),
  currency: token.currency,
  issuedAt: token.issuedAt.toISOString(),
  deliveredAt: token.deliveredAt?.toISOString() ?? null,
});
