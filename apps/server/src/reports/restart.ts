import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gte } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { hasSerial, lockMeter } from '../supplies/meterRecords';
import { rankOf } from './counters';
import { notesOf, saveNotes } from './notes';
import { counterClashes } from './tables';
import { decodeMessage } from './takeReports';

/**
 * Staff's word that a meter's counter started again, as after a repair. Its
 * next report makes up for those that were refused, since registers are cumulative.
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
    const [first] = clashes.sort((a, b) => a.counter - b.counter);
    const refused = first && decodeMessage({ serial, message: first.message });
    if (!first || !refused) {
      const message = `Meter ${serial} has reused no counter since its last good report.`;
      throw new Refusal(409, 'NothingToAccept', message);
    }

    const notes = await notesOf(tx, device.id);
    const { meterTime, creditTotal } = refused.report;
    const restart = {
      base: rankOf(notes, device.reportCounter),
      meterAt: meterTime * SECOND_MS,
      heardAt: first.at.getTime(),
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
  });
}
