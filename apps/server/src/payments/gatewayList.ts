import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { eq, sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import type { Services } from '../services';
import { unlessGatewayFails } from './inquiry';
import { catchUpWithGateway } from './catchUp';
import { payments } from './tables';

// Whether this instance has read the gateway's list since its database last changed under it.

/** A webhook must be answered within 5 seconds. */
const LONGEST_WAIT_MS = 3 * SECOND_MS;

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
    await catchUpWithGateway(services, stopping);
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
