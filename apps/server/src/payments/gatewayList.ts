import { setTimeout as pause } from 'node:timers/promises';
import {
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
  SECOND_MS,
} from '@smart-gas-meter/domain/time';
import { and, eq, inArray, isNotNull, isNull, max, or, sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import type { Services } from '../services';
import { unlessGatewayFails } from './inquiry';
import { rebuildOrList } from './rebuild';
import { settleRefund } from './refundWords';
import { gatewayList, isStillOpen, payments } from './tables';

// The gateway is a second copy of our payments. We read its list from where we
// last stopped, and a restore moves that place back, so nobody has to tell us of one.

const OVERLAP_MS = MINUTE_MS;
const REVIEW_MS = 7 * DAY_MS;
/** A webhook must be answered within 5 seconds. */
const LONGEST_WAIT_MS = 3 * SECOND_MS;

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

async function readOn(services: Services, stopping?: AbortSignal) {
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

interface Reader {
  isUpToDate: boolean;
  /** The last payment that this instance wrote. Only a restore can make it vanish. */
  lastPaymentId?: string;
  reading?: Promise<boolean>;
}

const readers = new WeakMap<object, Reader>();

function readerOf({ db }: Services): Reader {
  const known = readers.get(db);
  if (known) return known;
  const reader = { isUpToDate: false };
  readers.set(db, reader);
  // The database that comes back may be a restored one, or a replica that lagged.
  db.$client.on('error', () => (reader.isUpToDate = false));
  return reader;
}

/** Rebuilds what the gateway has and we lack. Says whether the gateway answered. */
export function readGatewayList(
  services: Services,
  stopping?: AbortSignal,
): Promise<boolean> {
  const reader = readerOf(services);
  reader.reading ??= unlessGatewayFails(services, async () => {
    await readOn(services, stopping);
    reader.isUpToDate = true;
  }).finally(() => (reader.reading = undefined));
  return reader.reading;
}

export function noteLastPayment(services: Services, id: string): void {
  readerOf(services).lastPaymentId = id;
}

const paymentById = perDatabase(db =>
  db
    .select({ id: payments.id })
    .from(payments)
    .where(eq(payments.id, sql.placeholder('id')))
    .prepare('payment_exists'),
);

async function isUpToDate(services: Services): Promise<boolean> {
  const reader = readerOf(services);
  const id = reader.lastPaymentId;
  if (id && (await paymentById(services.db).execute({ id })).length === 0) {
    reader.lastPaymentId = undefined;
    reader.isUpToDate = false;
  }
  return reader.isUpToDate;
}

/**
 * Call it before taking a TID, so that after a start or a restore an instance first
 * learns which are in use. It waits only briefly: a TID given twice costs a
 * successor token, which is better than turning a customer away.
 */
export async function awaitGatewayList(services: Services): Promise<void> {
  if (await isUpToDate(services)) return;
  await Promise.race([
    // The sweep meets the same failure, and logs it.
    readGatewayList(services).catch(() => {}),
    pause(LONGEST_WAIT_MS, undefined, { ref: false }),
  ]);
}

/** Once a day, one instance reads the past week again, for successes that came after we stopped asking. */
export async function reviewGatewayList(
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  const now = services.clock.now();
  const claimed = await services.db
    .update(gatewayList)
    .set({ reviewedAt: now })
    .where(
      sql`${gatewayList.reviewedAt} not between ${later(now, -DAY_MS)} and ${later(now, HOUR_MS)}`,
    )
    .returning();
  if (claimed.length === 0) return;
  await unlessGatewayFails(services, async () => {
    await readSince(services, later(now, -REVIEW_MS), stopping);
  });
}
