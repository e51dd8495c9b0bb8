import {
  creditPosition,
  NEXT_STEPS,
} from '@smart-gas-meter/domain/creditPosition';
import { moneyText } from '@smart-gas-meter/domain/money';
import { SUPPLIER_REASONS } from '@smart-gas-meter/domain/wire/creditView';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { meterNotFound } from '../http/refusal';
import { decimal, instantText } from '../http/schemas';
import { creditColumns, creditView } from '../ledger/creditView';
import { isStillOpen, payments } from '../payments/tables';
import type { Services } from '../services';
import { planThreshold } from '../supplies/planTerms';
import { meters } from '../supplies/tables';
import { creditTokens } from '../tokens/tables';
import { selectTokens, tokenView } from '../tokens/tokenView';

export const supplyMoneySchema = z.object({
  balance: decimal,
  balanceAt: instantText,
  gasOn: z.boolean(),
  waiting: decimal,
  refused: decimal,
  pending: decimal,
  creditMayBeDelayed: z.boolean(),
  supplierReason: z.enum([...SUPPLIER_REASONS, 'Untold']).nullable(),
  waitingRestoresGas: z.boolean(),
  leastToPay: z.number().nullable(),
  nextStep: z.enum(NEXT_STEPS),
  tokens: z
    .array(
      z.object({
        paymentReference: z.string(),
        token: z.string(),
        credited: decimal,
        issuedAt: instantText,
        place: z.enum(['Waiting', 'OnMeter', 'Refused', 'Refunded', 'Void']),
      }),
    )
    .describe('Those that no meter has signed for, oldest first'),
});

/** Where a supply's money is, by the function that tells its customer. */
export async function readSupplyMoney(
  { db, clock, calendar }: Services,
  supplyId: string,
): Promise<z.output<typeof supplyMoneySchema>> {
  const today = calendar.dateOf(clock.now());
  const [row] = await db
    .select({ ...creditColumns, threshold: planThreshold(today) })
    .from(meters)
    .where(eq(meters.id, supplyId));
  if (!row) throw meterNotFound();
  const view = creditView(row, clock.now());
  const undelivered = await selectTokens(db)
    .where(
      and(
        eq(creditTokens.supplyId, supplyId),
        isNull(creditTokens.deliveredAt),
        isNull(creditTokens.withdrawnTo),
      ),
    )
    .orderBy(creditTokens.tid);
  const atBank = await db
    .select({ status: payments.status, amount: payments.amount })
    .from(payments)
    .where(
      and(
        eq(payments.supplyId, supplyId),
        eq(payments.attempted, true),
        isStillOpen,
      ),
    );

  const tokens = undelivered.map(tokenView);
  const position = creditPosition({
    views: [view],
    tokens,
    payments: atBank.map(one => ({ ...one, amount: moneyText(one.amount) })),
    lowBalanceThreshold: row.threshold,
  });
  return {
    ...position,
    balance: moneyText(position.balance),
    waiting: moneyText(position.waiting),
    refused: moneyText(position.refused),
    pending: moneyText(position.pending),
    tokens: tokens.map(token => ({
      ...token,
      place: position.places[token.id] ?? 'Waiting',
    })),
  };
}
