import { moneyText } from '@smart-gas-meter/domain/money';
import { HOUR_MS, later } from '@smart-gas-meter/domain/time';
import { and, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { toPage } from '../http/schemas';
import { isRemoved, lifetimeTotal } from '../devices/condition';
import { devices } from '../devices/tables';
import type { Services } from '../services';
import { meters } from '../supplies/tables';
import { isStranded, shownNeverApplied } from '../tokens/evidence';
import { creditTokens } from '../tokens/tables';
import type { PaymentFile } from './backOfficeSchemas';
import { paymentRecord } from './history';
import { paymentNotFound } from './receipt';
import { isTokenOfPayment, payments, refunds } from './tables';

const isUndelivered = and(
  eq(payments.status, 'Success'),
  isNotNull(creditTokens.id),
  isNull(creditTokens.deliveredAt),
  isNull(creditTokens.withdrawnTo),
);

export const selectFiles = (db: Queryable) =>
  db
    .select({
      payment: payments,
      token: creditTokens,
      refund: refunds,
      serial: devices.serial,
      consumerNumber: meters.consumerNumber,
      customerName: meters.customerName,
      lastHeardAt: devices.lastHeardAt,
      meterCreditTotal: lifetimeTotal,
      removalNote: sql<
        string | null
      >`case when ${isRemoved} then ${devices.removalNote} end`,
      stranded: sql<boolean>`coalesce(${isUndelivered} and ${isStranded}, false)`,
      neverApplied: sql<boolean>`case when ${isUndelivered} then ${shownNeverApplied} else false end`,
    })
    .from(payments)
    .innerJoin(meters, eq(meters.id, payments.supplyId))
    .leftJoin(creditTokens, isTokenOfPayment)
    .innerJoin(
      devices,
      eq(
        devices.id,
        sql`coalesce(${creditTokens.deviceId}, ${meters.deviceId})`,
      ),
    )
    .leftJoin(refunds, eq(refunds.paymentId, payments.id));

export type FileRow = Awaited<ReturnType<typeof selectFiles>>[number];

export function fileView(row: FileRow): PaymentFile {
  const { payment, token, refund, serial, consumerNumber } = row;
  return {
    ...paymentRecord(row),
    gatewayRef: payment.gatewayRef,
    guest: payment.guest,
    serial,
    meterId: payment.supplyId,
    consumerNumber,
    customerName: row.customerName,
    lastHeardAt: row.lastHeardAt?.toISOString() ?? null,
    meterCreditTotal: moneyText(row.meterCreditTotal),
    removalNote: row.removalNote,
    paidAt: payment.paidAt?.toISOString() ?? null,
    token: token?.token ?? null,
    failure: token?.failure ?? null,
    closingNote: token?.closingNote ?? null,
    refundable: row.stranded && row.neverApplied,
    closable: row.stranded && !row.neverApplied,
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

export const undeliveredFiles = (db: Queryable, deviceId: string) =>
  selectFiles(db)
    .where(and(eq(creditTokens.deviceId, deviceId), isUndelivered))
    .orderBy(creditTokens.tid);

interface UndeliveredQuery {
  state?: 'Issued' | 'Failed';
  /** Only credit that was paid at least this long ago. */
  waitingHours?: number;
  /** The reference of the last payment on the page before. */
  cursor?: string;
  limit: number;
}

/** Paid, and neither on the meter nor refunded; the longest wait first. */
export async function listUndelivered(
  { db, clock }: Services,
  { state, waitingHours, cursor, limit }: UndeliveredQuery,
) {
  const afterCursor = sql`(${creditTokens.paidAt}, ${creditTokens.reference}) >
    (select paid_at, reference from payments where reference = ${cursor})`;
  const rows = await selectFiles(db)
    .where(
      and(
        isUndelivered,
        inArray(creditTokens.state, state ? [state] : ['Issued', 'Failed']),
        waitingHours
          ? lte(
              creditTokens.paidAt,
              later(clock.now(), -waitingHours * HOUR_MS),
            )
          : undefined,
        cursor ? afterCursor : undefined,
      ),
    )
    .orderBy(creditTokens.paidAt, creditTokens.reference)
    .limit(limit + 1);
  return toPage(rows, limit, fileView, row => row.payment.reference);
}
