import type { RegistrationResult } from '@smart-gas-meter/domain/wire/supplierData';
import { eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import { mapYielding } from '../../bulkWork';
import { devices, type DeviceRow } from '../../devices/tables';
import { toPage } from '../../http/schemas';
import { readRow, RowProblem } from '../../http/supplierFields';
import type { Services } from '../../services';
import { stock } from '../tables';
import { insertDevices } from './insertMeters';
import { newDevice } from './meterRows';
import { deviceSchema, type GivenDevice } from './registration';
import {
  lockKnownDevices,
  takeRegistryTurn,
  tally,
  wasReplaced,
  type Outcome,
} from './registry';
import { deviceChanges, isEmpty } from './reimport';

async function addToStock(
  services: Services,
  tx: Queryable,
  rows: (GivenDevice | RowProblem)[],
) {
  await takeRegistryTurn(tx);
  const known = await lockKnownDevices(
    tx,
    rows.flatMap(row => (row instanceof RowProblem ? [] : row.serial)),
  );
  const added: DeviceRow[] = [];
  const taken = new Map<string, DeviceRow>();

  async function take(row: GivenDevice): Promise<Outcome> {
    const { serial, openedAt = services.clock.now() } = row;
    const [earlier, place] = [taken.get(serial), known.get(serial)];
    if (place && !place.isInStock && !place.hangsAt) return wasReplaced(serial);
    const device = earlier ?? place?.device;
    if (!device) {
      const made = newDevice(services, row, openedAt);
      taken.set(serial, made);
      added.push(made);
      return 'registered';
    }
    const keys = deviceChanges(services, device, row);
    if (keys instanceof RowProblem) return keys;
    if (earlier && !isEmpty(keys)) {
      return new RowProblem(
        `An earlier row gives meter ${serial} other keys; keep only the right one`,
      );
    }
    taken.set(serial, { ...device, ...keys });
    if (isEmpty(keys)) return 'unchanged';
    await tx.update(devices).set(keys).where(eq(devices.id, device.id));
    return 'updated';
  }

  const outcomes = await mapYielding(rows, row =>
    row instanceof RowProblem ? row : take(row),
  );
  if (added.length > 0) {
    await insertDevices(tx, added);
    await tx
      .insert(stock)
      .values(added.map(({ id, serial }) => ({ deviceId: id, serial })));
  }
  return tally(outcomes);
}

/** Adds meters that have no customer yet. Safe to repeat, even after some have been fitted. */
export async function registerStock(
  services: Services,
  given: unknown[],
): Promise<RegistrationResult> {
  const schema = deviceSchema(services);
  const rows = await mapYielding(given, row => readRow(schema, row));
  return services.bulkWork.step(() =>
    services.db.transaction(tx => addToStock(services, tx, rows)),
  );
}

export async function listStock(
  { db }: Services,
  { limit, cursor = '' }: { limit: number; cursor?: string },
) {
  const rows = await db
    .select({ serial: stock.serial, heardAt: devices.lastHeardAt })
    .from(stock)
    .innerJoin(devices, eq(devices.id, stock.deviceId))
    .where(gt(stock.serial, cursor))
    .orderBy(stock.serial)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ serial, heardAt }) => ({
      serial,
      lastHeardAt: heardAt?.toISOString() ?? null,
    }),
    ({ serial }) => serial,
  );
}
