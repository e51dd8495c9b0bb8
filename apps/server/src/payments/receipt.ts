import { moneyText } from '@smart-gas-meter/domain/money';
import { later } from '@smart-gas-meter/domain/time';
import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import { and, eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { perDatabase, type Queryable } from '../adapters/database';
import { Refusal } from '../http/refusal';
import { creditColumns, guestCreditView } from '../ledger/creditView';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { requireUser } from '../sign-in/sessions';
import { creditTokens } from '../tokens/tables';
import { isShown, tokenView } from '../tokens/tokenView';
import { GUEST_RECEIPT_MS } from './deadlines';
import { paymentRecord } from './history';
import { gatewayRefOf } from './references';
import { isTokenOfPayment, payments } from './tables';

export const paymentNotFound = () =>
  new Refusal(404, 'PaymentNotFound', 'We could not find that payment.');

const selectReceipts = (db: Queryable) =>
  db
    .select({
      payment: payments,
      token: creditTokens,
      serial: sql<string>`coalesce(
        (select serial from devices where id = credit_tokens.device_id), meters.serial)`,
      meter: creditColumns,
    })
    .from(payments)
    .innerJoin(meters, eq(meters.id, payments.supplyId))
    .leftJoin(creditTokens, and(isTokenOfPayment, isShown));

type Receipt = Awaited<ReturnType<typeof selectReceipts>>[number] & {
  id: string;
};

const receiptById = perDatabase(db =>
  selectReceipts(db)
    .where(
      or(
        eq(payments.id, sql.placeholder('id')),
        // A payment that was rebuilt has a new id, and its payer holds the old one.
        eq(payments.gatewayRef, sql.placeholder('gatewayRef')),
      ),
    )
    .prepare('receipt_by_id'),
);

const anyId = z.guid();

export async function readReceipt(
  { db }: Services,
  id: string,
): Promise<Receipt> {
  const [receipt] = anyId.safeParse(id).success
    ? await receiptById(db).execute({ id, gatewayRef: gatewayRefOf(id) })
    : [];
  if (!receipt) throw paymentNotFound();
  return { id: id.toLowerCase(), ...receipt };
}

/** A guest's receipt lasts while money or credit is unaccounted for, and a week more. */
function hasLapsed({ payment, token }: Receipt, now: Date): boolean {
  const finishedAt = token?.deliveredAt ?? payment.endedAt;
  return finishedAt !== null && now >= later(finishedAt, GUEST_RECEIPT_MS);
}

/** A guest's receipt opens for whoever holds its id; any other, only for its payer's session. */
export async function openReceipt(
  services: Services,
  id: string,
  session: string,
): Promise<Receipt> {
  const receipt = await readReceipt(services, id);
  const allowed = receipt.payment.guest
    ? !hasLapsed(receipt, services.clock.now())
    : receipt.payment.userId === (await requireUser(services, session));
  if (!allowed) throw paymentNotFound();
  return receipt;
}

export function paymentView(receipt: Receipt, now: Date): Payment {
  const { payment, token, serial } = receipt;
  const canBePaid = payment.status === 'Pending' && now < payment.expiresAt;
  const balanceAfter = token?.balanceAfter ?? null;
  const meter = guestCreditView(receipt.meter, now);
  return {
    id: receipt.id,
    ...paymentRecord(receipt),
    meterId: payment.supplyId,
    serial,
    userId: payment.userId,
    guest: payment.guest,
    gatewayRef: payment.gatewayRef,
    checkoutUrl: canBePaid ? payment.checkoutUrl : null,
    paidAt: payment.paidAt?.toISOString() ?? null,
    creditToken: token && tokenView({ token, serial }),
    balanceAfterCredit: balanceAfter === null ? null : moneyText(balanceAfter),
    creditMayBeDelayed: meter.creditMayBeDelayed,
    // The total lets a phone with no connection tell, from a sync, how much has arrived since.
    meter:
      token?.state === 'Issued'
        ? { ...meter, creditTotal: moneyText(receipt.meter.creditTotal) }
        : meter,
  };
}
