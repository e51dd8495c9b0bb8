import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { toPage } from '../http/schemas';
import { meters } from '../registry/tables';
import { shownNeverApplied } from '../tokens/evidence';
import { creditTokens } from '../tokens/tables';
import type { PaymentFile } from './backOfficeSchemas';
import { paymentRecord } from './history';
import { paymentNotFound } from './receipt';
import { payments, refunds } from './tables';

const selectFiles = (db: Queryable) =>
  db
    .select({
      payment: payments,
      token: creditTokens,
      refund: refunds,
      serial: meters.serial,
      consumerNumber: meters.consumerNumber,
      lastHeardAt: meters.lastHeardAt,
      refundable: sql<boolean>`case
        when ${creditTokens.state} = 'Failed' and ${payments.status} = 'Success'
        then ${shownNeverApplied} else false end`,
    })
    .from(payments)
    .innerJoin(meters, eq(meters.id, payments.meterId))
    .leftJoin(creditTokens, eq(creditTokens.paymentId, payments.id))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id));

export type FileRow = Awaited<ReturnType<typeof selectFiles>>[number];

export function fileView(row: FileRow): PaymentFile {
  const { payment, token, refund, serial, consumerNumber, refundable } = row;
  return {
    ...paymentRecord(row),
    gatewayRef: payment.gatewayRef,
    guest: payment.guest,
    serial,
    consumerNumber,
    lastHeardAt: row.lastHeardAt?.toISOString() ?? null,
    paidAt: payment.paidAt?.toISOString() ?? null,
    token: token?.token ?? null,
    failure: token?.failure ?? null,
    refundable,
    refund: refund && {
      state: refund.state,
      note: refund.note,
      startedAt: refund.startedAt.toISOString(),
    },
  };
}

export async function findFile(
  db: Queryable,
  reference: string,
): Promise<FileRow> {
  const [row] = await selectFiles(db).where(eq(payments.reference, reference));
  if (!row) throw paymentNotFound();
  return row;
}

interface UndeliveredQuery {
  state?: 'Issued' | 'Failed';
  /** The reference of the last payment on the page before. */
  cursor?: string;
  limit: number;
}

/** Paid, and neither on the meter nor refunded; the longest wait first. */
export async function listUndelivered(
  db: Queryable,
  { state, cursor, limit }: UndeliveredQuery,
) {
  const afterCursor = sql`(${payments.paidAt}, ${payments.reference}) >
    (select paid_at, reference from payments where reference = ${cursor})`;
  const rows = await selectFiles(db)
    .where(
      and(
        eq(payments.status, 'Success'),
        isNull(creditTokens.deliveredAt),
        inArray(creditTokens.state, state ? [state] : ['Issued', 'Failed']),
        cursor ? afterCursor : undefined,
      ),
    )
    .orderBy(payments.paidAt, payments.reference)
    .limit(limit + 1);
  return toPage(rows, limit, fileView, row => row.payment.reference);
}
