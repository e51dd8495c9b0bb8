import { isNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import { discrepancies, type DiscrepancyKind } from './tables';

/**
 * Lists money for the back office, and says whether the entry is open. One
 * that they have resolved opens again only if the gateway says something new.
 */
export async function noteDiscrepancy(
  db: Queryable,
  now: Date,
  kind: DiscrepancyKind,
  {
    gatewayRef,
    reference,
    status,
    amount,
    currency,
  }: Omit<GatewayPayment, 'state'>,
): Promise<boolean> {
  const facts = { kind, gatewayStatus: status, amount, currency };
  const open = await db
    .insert(discrepancies)
    .values({ gatewayRef, reference, noticedAt: now, ...facts })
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
 * For a query on `discrepancies`. One ends by itself if the payment is
 * credited after all, or if money that was only held is let go.
 */
export const isUnexplained = sql`discrepancies.resolved_at is null and not exists (
  select from payments where payments.gateway_ref = discrepancies.gateway_ref
    and case discrepancies.kind
      when 'WrongAmount' then payments.paid_at is not null
      when 'Held' then payments.status <> 'Pending'
    end)`;
