import { createHash } from 'node:crypto';
import { gt, ne } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import { readRateBook } from '../plans/rateBook';
import type { Services } from '../services';
import { sendSettings } from './delivery';
import { lockAndRefresh, readPlacements, reviewPrices } from './refresh';
import { settingsRound } from './tables';

/** Few enough that a payment never waits long for one of their locks. */
const METERS_AT_ONCE = 500;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

async function beginRoundIfDue({ db, calendar, clock }: Services) {
  const rates = JSON.stringify([...(await readRateBook(db))].sort());
  const digest = createHash('sha256').update(rates).digest('hex');
  const occasion = `${calendar.dateOf(clock.now())} ${digest}`;
  const round = { occasion, afterDeviceId: BEFORE_EVERY_ID };
  await db
    .insert(settingsRound)
    .values(round)
    .onConflictDoUpdate({
      target: settingsRound.only,
      set: round,
      setWhere: ne(settingsRound.occasion, occasion),
    });
}

/** False once the round is done, or while another instance has it. */
async function visitNextMeters(services: Services, tx: Queryable) {
  const [round] = await tx
    .select()
    .from(settingsRound)
    .for('update', { skipLocked: true });
  const after = round?.afterDeviceId;
  if (!after) return false;
  const next = await tx
    .select({ id: devices.id })
    .from(devices)
    .where(gt(devices.id, after))
    .orderBy(devices.id)
    .limit(METERS_AT_ONCE);
  const placements = await readPlacements(
    tx,
    next.map(({ id }) => id),
  );
  const { outdated } = await reviewPrices(services, tx, placements);
  if (outdated.length > 0) {
    const ids = outdated.map(({ id }) => id);
    await sendSettings(services, tx, await lockAndRefresh(services, tx, ids));
  }
  const afterDeviceId = next[METERS_AT_ONCE - 1]?.id ?? null;
  await tx.update(settingsRound).set({ afterDeviceId });
  return afterDeviceId !== null;
}

/**
 * Goes round every meter once a day and whenever a rate changes. A meter's own
 * reports and syncs refresh its prices too; this reaches those that say nothing.
 */
export async function goRoundMeters(
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  await beginRoundIfDue(services);
  let hasMore = true;
  while (hasMore && !stopping?.aborted)
    hasMore = await services.bulkWork.step(() =>
      services.db.transaction(tx => visitNextMeters(services, tx)),
    );
}
