import { moneyText } from '@smart-gas-meter/domain/money';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import { Refusal } from '../http/refusal';
import { toPage } from '../http/schemas';
import type { Services } from '../services';
import type { Discrepancy } from './backOfficeSchemas';
import {
  canBeSettled,
  discrepancies,
  isStillOpen,
  payments,
  type DiscrepancyKind,
} from './tables';

type Finding = Pick<
  GatewayPayment,
  'gatewayRef' | 'reference' | 'status' | 'amount' | 'currency'
> & { serial?: string };

/**
 * Lists money for the back office, and says whether the entry is open. One
 * that they have resolved opens again only if the gateway says something new.
 */
export async function noteDiscrepancy(
  db: Queryable,
  now: Date,
  kind: DiscrepancyKind,
  { gatewayRef, reference, status, amount, currency, serial }: Finding,
): Promise<boolean> {
  const facts = { kind, gatewayStatus: status, amount, currency };
  const open = await db
    .insert(discrepancies)
    .values({ gatewayRef, reference, serial, noticedAt: now, ...facts })
    .onConflictDoUpdate({
      target: discrepancies.gatewayRef,
      set: { ...facts, resolvedAt: null },
      setWhere: or(
        isNull(discrepancies.resolvedAt),
        sql`${discrepancies.gatewayStatus} <> excluded.gateway_status`,
      ),
    })
    .returning({ kind: discrepancies.kind });
  return open.length > 0;
}

/**
 * Money went back for a payment that we have not seen succeed. That is no
 * fault unless word of the success comes later, so the entry waits unseen.
 */
export async function noteEarlyReturn(
  db: Queryable,
  now: Date,
  { status, ...facts }: Finding,
): Promise<void> {
  await db
    .insert(discrepancies)
    .values({
      ...facts,
      kind: 'TakenBack',
      gatewayStatus: status,
      noticedAt: now,
    })
    .onConflictDoNothing();
}

/**
 * For a query on `discrepancies`. One ends by itself if the payment is
 * credited after all, or if money that was only held is let go.
 */
export const isUnexplained = sql`discrepancies.resolved_at is null and not exists (
  select from payments where payments.gateway_ref = discrepancies.gateway_ref
    and case discrepancies.kind
      when 'Held' then payments.status <> 'Pending'
      when 'TakenBack' then payments.paid_at is null
      else payments.paid_at is not null
    end)`;

const discrepancyView = (
  row: typeof discrepancies.$inferSelect,
): Discrepancy => ({
  ...row,
  canBeSettled: canBeSettled(row.kind),
  amount: moneyText(row.amount),
  noticedAt: row.noticedAt.toISOString(),
});

export async function listDiscrepancies(
  db: Queryable,
  { cursor = '', limit }: { cursor?: string; limit: number },
) {
  const rows = await db
    .select()
    .from(discrepancies)
    .where(and(isUnexplained, gt(discrepancies.gatewayRef, cursor)))
    .orderBy(discrepancies.gatewayRef)
    .limit(limit + 1);
  return toPage(rows, limit, discrepancyView, row => row.gatewayRef);
}

/** The back office has put the money right at the gateway, so a payment that it kept Pending now ends. */
export const resolveDiscrepancy = (
  { db, clock }: Services,
  gatewayRef: string,
  note: string,
): Promise<Discrepancy> =>
  db.transaction(async tx => {
    const now = clock.now();
    await tx
      .update(payments)
      .set({ status: 'Failed', endedAt: now })
      .where(and(eq(payments.gatewayRef, gatewayRef), isStillOpen));
    const [resolved] = await tx
      .update(discrepancies)
      .set({ resolvedAt: now, resolution: note })
      .where(
        and(
          eq(discrepancies.gatewayRef, gatewayRef),
          isNull(discrepancies.resolvedAt),
        ),
      )
      .returning();
    if (!resolved)
      throw new Refusal(404, 'NotFound', 'There is no such open discrepancy.');
    return discrepancyView(resolved);
  });
