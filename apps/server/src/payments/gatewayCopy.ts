import { wholeMoney } from '@smart-gas-meter/domain/money';
import { PAYMENT_METHODS } from '@smart-gas-meter/domain/wire/payments';
import { LARGEST_TID } from '@smart-gas-meter/sts/tid';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { perDatabase, type Queryable } from '../adapters/database';
import {
  GatewayFault,
  type GatewayRecord,
} from '../adapters/gateway/paymentGateway';
import { meterNotFound } from '../http/refusal';
import type { Services } from '../services';
import { meters } from '../supplies/tables';
import { tidRecordRefOf } from './references';
import type { PaymentRow } from './tables';

// Digits outlive a restore: in a phone, an SMS or an offline meter. So the gateway
// is given all that makes a token before anyone sees it, and nothing of who paid.

const count = z.coerce.number().int().nonnegative();
const serial = z.string().regex(/^\d{11,13}$/);
const tid = count.max(LARGEST_TID);

export const tidCopy = z.object({ serial, tid });

export const paymentCopy = z.object({
  supplyId: z.guid(),
  serial,
  tid: tid.optional(),
  method: z.enum(PAYMENT_METHODS),
  amount: count.positive(),
  creditTotalBefore: count,
});

const presentDevice = perDatabase(db =>
  db
    .select({ id: meters.deviceId, serial: meters.serial })
    .from(meters)
    .where(eq(meters.id, sql.placeholder('supplyId')))
    .prepare('present_device'),
);

export async function gatewayRecordOf(
  db: Queryable,
  payment: PaymentRow,
): Promise<GatewayRecord> {
  const { gatewayRef, reference, amount, currency, supplyId } = payment;
  const [device] = await presentDevice(db).execute({ supplyId });
  if (!device) throw meterNotFound();
  const isSameDevice = device.id === payment.deviceId;
  const copy = {
    supplyId,
    serial: device.serial,
    ...(isSameDevice && payment.tid !== null && { tid: String(payment.tid) }),
    method: payment.method,
    amount: String(amount),
    creditTotalBefore: String(isSameDevice ? payment.creditTotalBefore : 0),
  };
  return { gatewayRef, reference, amount, currency, copy };
}

/**
 * Has the gateway keep a TID that its copy of the payment lacks. If it has one
 * for this purpose already, from before a restore, that one is given instead.
 */
export async function keepTid(
  { gateway, settings }: Services,
  purpose: string,
  offer: { reference: string; serial: string; tid: number },
  timeoutMs?: number,
): Promise<number> {
  const kept = tidCopy.safeParse(
    await gateway.keep(
      {
        gatewayRef: tidRecordRefOf(`${offer.serial} ${purpose}`),
        reference: `Token record for ${offer.reference}`,
        amount: wholeMoney(1),
        currency: settings.CURRENCY,
        copy: { serial: offer.serial, tid: String(offer.tid) },
      },
      timeoutMs,
    ),
  );
  if (!kept.success) throw new GatewayFault('The gateway did not keep a TID');
  return kept.data.tid;
}
