import type { Money } from '@smart-gas-meter/domain/money';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import { recordEntries, type NewEntry } from './recordEntries';
import { explainedTotal } from './totals';

/** Enters, as the supplier's loss, what the ledger lacks of a locked device's lifetime `total`. */
export async function acceptCreditUpTo(
  tx: Queryable,
  total: Money,
  {
    supplyId,
    deviceId,
    at,
    by,
  }: Pick<NewEntry, 'supplyId' | 'deviceId' | 'at' | 'by'>,
): Promise<void> {
  const [device] = await tx
    .select({ explained: explainedTotal })
    .from(devices)
    .where(eq(devices.id, deviceId));
  if (!device || total <= device.explained) return;
  await recordEntries(tx, [
    {
      supplyId,
      deviceId,
      at,
      by,
      amount: total - device.explained,
      from: 'WrittenOff',
      to: 'Meter',
      cause: 'AcceptedByStaff',
      causeKey: `accepted:${deviceId}:${total}`,
    },
  ]);
}
