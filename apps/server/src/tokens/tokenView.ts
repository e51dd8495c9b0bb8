import { moneyText } from '@smart-gas-meter/domain/money';
import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import type { PaymentRow } from '../payments/tables';
import type { TokenRow } from './tables';

export interface TokenFacts {
  token: TokenRow;
  payment: Pick<PaymentRow, 'reference' | 'amount' | 'currency' | 'status'>;
  serial: string;
}

export const tokenView = ({
  token,
  payment,
  serial,
}: TokenFacts): CreditToken => ({
  id: token.id,
  paymentReference: payment.reference,
  meterId: token.meterId,
  serial,
  bleId: panOf(serial),
  token: token.token,
  tid: token.tid,
  state: token.state,
  refunded: payment.status === 'Refunded',
  amount: moneyText(payment.amount),
  credited: moneyText(token.credited),
  currency: payment.currency,
  issuedAt: token.issuedAt.toISOString(),
  deliveredAt: token.deliveredAt?.toISOString() ?? null,
});
