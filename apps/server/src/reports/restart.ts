import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gte } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { hasSerial, lockMeter } from '../supplies/meterRecords';
import { rankOf } from './counters';
import { readNotes, saveNotes } from './notes';
import { storeReports } from './storeReports';
import { counterClashes } from './tables';
import { decodeMessage } from './takeReports';

/**
 * Staff's word that a meter's counter started again, as after a repair. The
 * reports that were refused since its last good one are then taken in.
 */
export async function acceptCounterRestart(
  services: Services,
  serial: string,
  { by, note }: { by: string; note: string },
): Promise<void> {
  await services.db.transaction(async tx => {
    const { device } = await lockMeter(tx, hasSerial(serial));
    const clashes = await tx
      .delete(counterClashes)
      .where(
        and(
          eq(counterClashes.deviceId, device.id),
          gte(counterClashes.at, device.reportedAt ?? device.openedAt),
        ),
      )
      .returning();
    const refused = clashes
      .sort((a, b) => a.counter - b.counter)
      .flatMap(({ message }) => decodeMessage({ serial, message }) ?? []);
    if (!clashes[0] || !refused[0]) {
      const message = `Meter ${serial} has reused no counter since its last good report.`;
      throw new Refusal(409, 'NothingToAccept', message);
    }

    const notes = (await readNotes(tx, [device.id]))(device.id);
    const { meterTime, creditTotal } = refused[0].report;
    const restart = {
      base: rankOf(notes, device.reportCounter),
      meterAt: meterTime * SECOND_MS,
      heardAt: clashes[0].at.getTime(),
      creditTotal,
      by,
      note,
    };
    await saveNotes(tx, [
      { ...notes, logAfter: null, restarts: [...notes.restarts, restart] },
    ]);
    await tx
      .update(devices)
      .set({ reportCounter: 0 })
      .where(eq(devices.id, device.id));
    // They were kept waiting, as a phone's are, so they say nothing of the meter's clock or network.
    await storeReports(services, tx, 'bluetooth', refused);
  });
}
