import { moneyText } from '@smart-gas-meter/domain/money';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import { and, desc, eq, isNotNull, lt, or } from 'drizzle-orm';
import type { Api } from '../http/api';
import { meterParams, pageOf, toPage } from '../http/schemas';
import type { Services } from '../services';
import { newestFirstQuery } from '../tokens/schemas';
import { creditTokens, type TokenRow } from '../tokens/tables';
import { stateOnWire } from '../tokens/tokenView';
import { paymentRecordSchema } from './schemas';
import { payments, type PaymentRow } from './tables';

export const paymentRecord = (row: {
  payment: PaymentRow;
  token: TokenRow | null;
}): PaymentRecord => ({
  reference: row.payment.reference,
  amount: moneyText(row.payment.amount),
  currency: row.payment.currency,
  status: row.payment.status,
  createdAt: row.payment.createdAt.toISOString(),
  creditedAt: row.token?.deliveredAt?.toISOString() ?? null,
  credited: row.token && moneyText(row.token.credited),
  tokenState: row.token && stateOnWire(row.token),
});

/** A payment whose page never opened was refused on the spot, and is nobody's history. */
const wasOffered = or(
  isNotNull(payments.checkoutUrl),
  isNotNull(payments.paidAt),
);

export function historyRoute(api: Api, { db }: Services): void {
  api.get(
    '/meters/:meterId/payments',
    {
      config: { access: 'linkedMeter' },
      schema: {
        summary: "A meter's payments, newest first, without who paid",
        params: meterParams,
        querystring: newestFirstQuery,
        response: { 200: pageOf(paymentRecordSchema) },
      },
    },
    async ({ params, query: { cursor, limit } }) => {
      const rows = await db
        .select({ payment: payments, token: creditTokens })
        .from(payments)
        .leftJoin(creditTokens, eq(creditTokens.paymentId, payments.id))
        .where(
          and(
            eq(payments.supplyId, params.meterId),
            lt(payments.tid, cursor),
            wasOffered,
          ),
        )
        .orderBy(desc(payments.tid))
        .limit(limit + 1);
      return toPage(rows, limit, paymentRecord, row => String(row.payment.tid));
    },
  );
}
