import { moneyText } from '@smart-gas-meter/domain/money';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import { and, desc, eq, isNotNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import {
  cursorLike,
  meterParams,
  pageLimit,
  pageOf,
  toPage,
} from '../http/schemas';
import type { Services } from '../services';
import { creditTokens, type TokenRow } from '../tokens/tables';
import { isShown, routeOnWire, stateOnWire } from '../tokens/tokenView';
import { paymentRecordSchema } from './schemas';
import { isTokenOfPayment, payments, type PaymentRow } from './tables';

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
  route: row.token && routeOnWire(row.token),
  method: row.payment.method,
  abandoned: !row.payment.attempted,
  owed:
    row.payment.status === 'Success' &&
    (!row.token || row.token.withdrawnTo === 'Owed'),
});

/** A payment whose page never opened was refused on the spot, and is nobody's history. */
const wasOffered = or(
  isNotNull(payments.checkoutUrl),
  isNotNull(payments.paidAt),
);

/** Anyone can start payments for a meter, so those that nobody attempted come last. */
const ORDER = [payments.attempted, payments.createdAt, payments.sequence];

const cursorOf = ({ attempted, createdAt, sequence }: PaymentRow) =>
  [Number(attempted), createdAt.getTime(), sequence].join('-');

function isAfter(cursor: string) {
  const [attempted, ms = 0, sequence] = cursor.split('-').map(Number);
  return sql`${ORDER} < ${[attempted === 1, new Date(ms), sequence]}`;
}

const historyQuery = z.object({
  limit: pageLimit,
  cursor: cursorLike(/^[01]-\d{1,13}-\d{1,15}$/),
});

export function historyRoute(api: Api, { db }: Services): void {
  api.get(
    '/meters/:meterId/payments',
    {
      config: { access: 'linkedMeter' },
      schema: {
        summary:
          "A meter's payments, newest first and abandoned ones last, without who paid",
        params: meterParams,
        querystring: historyQuery,
        response: { 200: pageOf(paymentRecordSchema) },
      },
    },
    async ({ params, query: { cursor, limit } }) => {
      const rows = await db
        .select({ payment: payments, token: creditTokens })
        .from(payments)
        .leftJoin(creditTokens, and(isTokenOfPayment, isShown))
        .where(
          and(
            eq(payments.supplyId, params.meterId),
            cursor ? isAfter(cursor) : undefined,
            wasOffered,
          ),
        )
        .orderBy(...ORDER.map(desc))
        .limit(limit + 1);
      return toPage(rows, limit, paymentRecord, row => cursorOf(row.payment));
    },
  );
}
