import {
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
} from '@smart-gas-meter/domain/time';
import { and, eq, inArray, isNotNull, isNull, max, or, sql } from 'drizzle-orm';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import type { Services } from '../services';
import { unlessGatewayFails } from './inquiry';
import { rebuildOrList } from './rebuild';
import { settleRefund } from './settleRefund';
import { gatewayList, isStillOpen, payments } from './tables';

// The gateway is a second copy of our payments. We read its list from where we
// last stopped, and a restore moves that place back, so nobody has to tell us of one.

const OVERLAP_MS = MINUTE_MS;
const REVIEW_MS = 7 * DAY_MS;

/** Gives the supplies for which payments were rebuilt. */
async function takePage(
  services: Services,
  page: GatewayPayment[],
): Promise<string[]> {
  const { db, clock } = services;
  if (page.length === 0) return [];
  const rows = await db
    .select({
      gatewayRef: payments.gatewayRef,
      isGivenUp: sql<boolean>`${and(isNull(payments.paidAt), isNull(payments.askAt))}`,
    })
    .from(payments)
    .where(
      inArray(
        payments.gatewayRef,
        page.map(word => word.gatewayRef),
      ),
    );
  const known = new Map(rows.map(row => [row.gatewayRef, row]));
  const supplyIds: string[] = [];
  for (const word of page) {
    const ours = known.get(word.gatewayRef);
    if (!ours) {
      const supplyId = await rebuildOrList(services, word);
      if (supplyId) supplyIds.push(supplyId);
    } else if (ours.isGivenUp && word.state === 'Paid') {
      await db
        .update(payments)
        .set({ askAt: clock.now() })
        .where(eq(payments.gatewayRef, word.gatewayRef));
    }
  }
  return supplyIds;
}

/** A restore has also forgotten how the backup's own unfinished payments ended. */
async function askAtOnce(
  { db, clock, wakeUps }: Services,
  supplyIds: string[],
) {
  await db
    .update(payments)
    .set({ askAt: clock.now() })
    .where(
      and(
        isNotNull(payments.askAt),
        or(
          isStillOpen,
          sql`${payments.supplyId} = any(${sql.param(supplyIds)}::uuid[])`,
        ),
      ),
    );
  wakeUps.emit('payments');
}

/** Gives the time of the newest payment, leaving out any from the future. */
async function readSince(
  services: Services,
  since: Date,
  stopping?: AbortSignal,
): Promise<Date | undefined> {
  const { gateway, clock } = services;
  const rebuilt: string[] = [];
  let newest: Date | undefined;
  for await (const page of gateway.listPayments(since)) {
    if (stopping?.aborted) return undefined;
    const latest = later(clock.now(), HOUR_MS);
    newest ??=
      page.find(({ createdAt }) => createdAt && createdAt < latest)
        ?.createdAt ?? undefined;
    rebuilt.push(...(await takePage(services, page)));
  }
  // Refunds come before settling, so that a refunded payment gets no token.
  for await (const page of gateway.listRefunds(since))
    for (const word of page) await settleRefund(services, word);
  if (rebuilt.length > 0) {
    services.log.warn(
      { count: rebuilt.length },
      "Payments were rebuilt from the gateway's list",
    );
    await askAtOnce(services, rebuilt);
  }
  return newest;
}

async function readPlace({ db, clock }: Services): Promise<Date> {
  const [place] = await db.select().from(gatewayList);
  if (place) return place.readTo;
  const [last] = await db
    .select({ paidAt: max(payments.paidAt) })
    .from(payments);
  const reviewedAt = clock.now();
  const readTo = last?.paidAt ?? later(reviewedAt, -REVIEW_MS);
  await db
    .insert(gatewayList)
    .values({ readTo, reviewedAt })
    .onConflictDoNothing();
  return readTo;
}

export async function catchUpWithGateway(
  services: Services,
  stopping?: AbortSignal,
) {
  const readTo = await readPlace(services);
  const now = services.clock.now();
  const isFromWrongClock = readTo > later(now, HOUR_MS);
  const since = isFromWrongClock
    ? later(now, -REVIEW_MS)
    : later(readTo, -OVERLAP_MS);
  const newest = await readSince(services, since, stopping);
  if (!newest) return;
  // If the place has changed meanwhile, a restore may have moved it back.
  await services.db
    .update(gatewayList)
    .set({ readTo: newest })
    .where(eq(gatewayList.readTo, readTo));
}

/**
 * Once a day, one instance looks for successes that came after we stopped asking.
 * It goes back a week from the last look, so each payment's whole week is watched.
 */
export async function reviewGatewayList(
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  const now = services.clock.now();
  const isDue = sql`${gatewayList.reviewedAt} not between ${later(now, -DAY_MS)} and ${later(now, HOUR_MS)}`;
  const [last] = await services.db.select().from(gatewayList).where(isDue);
  if (!last) return;
  const claimed = await services.db
    .update(gatewayList)
    .set({ reviewedAt: now })
    .where(isDue)
    .returning();
  if (claimed.length === 0) return;
  const lookedAt = last.reviewedAt < now ? last.reviewedAt : now;
  await unlessGatewayFails(services, async () => {
    await readSince(services, later(lookedAt, -REVIEW_MS), stopping);
  });
}
