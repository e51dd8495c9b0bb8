import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import { devices } from '../../devices/tables';
import { adjustMeter } from '../../meter-settings/adjust';
import { reportNotes } from '../../reports/tables';
import type { Services } from '../../services';
import { firstBalanceShortfall } from '../../statements/closing';
import { lockMeterById } from '../../supplies/meterRecords';
import { installations } from '../../supplies/tables';

const isUnconfirmed = sql`${installations.isStartUnconfirmed}`;

async function confirm(
  services: Services,
  tx: Queryable,
  { id, supplyId }: { id: string; supplyId: string },
) {
  const { meter } = await lockMeterById(tx, supplyId);
  const [installation] = await tx
    .update(installations)
    .set({ isStartUnconfirmed: false })
    .where(and(eq(installations.id, id), isUnconfirmed))
    .returning();
  if (!installation) return;
  await adjustMeter(services, tx, {
    supplyId,
    deviceId: installation.deviceId,
    amount: await firstBalanceShortfall(services, tx, installation),
    otherPlace: 'WrittenOff',
    cause: installation.startedAt > meter.openedAt ? 'MeterFitted' : 'MovedIn',
    causeKey: `first-balance:${id}`,
    by: 'meter',
    note: "Taken by the meter before it was this customer's",
  });
}

/**
 * A silent meter is handed over on its last known figures. Once it has spoken
 * and its log is in, what it had taken unseen is put back, so that nobody
 * inherits a debt.
 */
export async function confirmFirstBalances(
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  const heardSince = await services.db
    .select({ id: installations.id, supplyId: installations.supplyId })
    .from(installations)
    .innerJoin(devices, eq(devices.id, installations.deviceId))
    .leftJoin(reportNotes, eq(reportNotes.deviceId, devices.id))
    .where(
      and(
        isUnconfirmed,
        sql`${devices.reportedAt} >= date_trunc('second', ${installations.startedAt})`,
        isNull(reportNotes.logAfter),
      ),
    );
  for (const installation of heardSince) {
    if (stopping?.aborted) return;
    await services.db.transaction(tx => confirm(services, tx, installation));
  }
}
