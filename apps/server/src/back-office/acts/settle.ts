import {
  moneyText,
  roundMoney,
  type Money,
} from '@smart-gas-meter/domain/money';
import type {
  SettleResult,
  WAYS_TO_SETTLE,
} from '@smart-gas-meter/domain/wire/supplyActs';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import { Refusal } from '../../http/refusal';
import { recordEntries } from '../../ledger/recordEntries';
import { owedToLeaver } from '../../ledger/totals';
import { payments, refunds } from '../../payments/tables';
import { lockMeterById } from '../../supplies/meterRecords';
import { meters } from '../../supplies/tables';
import type { Act } from './act';

interface SettleOrder {
  meterId: string;
  how: (typeof WAYS_TO_SETTLE)[number];
  /** The sum that the clerk saw, since a late payment can change it. */
  amount?: Money;
}

export async function readOwed(db: Queryable, supplyId: string) {
  const [supply] = await db
    .select({ owed: owedToLeaver })
    .from(meters)
    .where(eq(meters.id, supplyId));
  return supply?.owed ?? 0;
}

/** Money on its way back through the gateway may count as owed until it arrives. */
async function refuseDuringRefund(tx: Queryable, supplyId: string) {
  const [started] = await tx
    .select({ reference: payments.reference })
    .from(payments)
    .innerJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(and(eq(payments.supplyId, supplyId), eq(refunds.state, 'Started')));
  if (!started) return;
  throw new Refusal(
    409,
    'RefundUnfinished',
    `Payment ${started.reference} is being refunded. Settle once that has ended.`,
  );
}

function checkOwed(owed: Money, seen = owed) {
  if (owed === 0) {
    throw new Refusal(
      409,
      'NothingOwed',
      'Nothing is owed: this supply is still open, or has been settled.',
    );
  }
  if (roundMoney(seen) !== roundMoney(owed)) {
    throw new Refusal(
      409,
      'OwedChanged',
      `The sum to settle is ${moneyText(roundMoney(owed))}, not ${moneyText(seen)}.`,
    );
  }
}

/** Records that all that a leaver is owed, or owes, has been paid or written off. */
export const settle: Act<SettleOrder, SettleResult> = {
  name: 'settle',
  async perform({ services, tx, requestId, by, note }, order) {
    const { meter } = await lockMeterById(tx, order.meterId);
    await refuseDuringRefund(tx, meter.id);
    const owed = await readOwed(tx, meter.id);
    checkOwed(owed, order.amount);
    const isPaid = order.how === 'Paid';
    await recordEntries(tx, [
      {
        supplyId: meter.id,
        deviceId: meter.deviceId,
        at: services.clock.now(),
        amount: Math.abs(owed),
        ...(owed > 0
          ? { from: 'Owed', to: isPaid ? 'Refunded' : 'WrittenOff' }
          : { from: isPaid ? 'Cash' : 'WrittenOff', to: 'Owed' }),
        cause: 'Settled',
        causeKey: `settled:${requestId}`,
        by,
        note,
      },
    ]);
    return { settled: moneyText(owed) };
  },
};
