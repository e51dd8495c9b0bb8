import { randomBytes, randomInt } from 'node:crypto';
import {
  encodeCommand,
  type Command,
} from '@smart-gas-meter/domain/meterFrames';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { signSettings } from '@smart-gas-meter/sts/settingsTag';
import { eq, sql } from 'drizzle-orm';
import { afterCommit, type Queryable } from '../adapters/database';
import { openReceiptKey } from '../adapters/meterKeys';
import { devices } from '../devices/tables';
import type { Services } from '../services';
import { pricesSent } from './prices';
import { deviceSettings } from './tables';

export const managementCommand = (
  asks: Pick<Command, 'logAfter' | 'takeSettings'>,
) =>
  encodeCommand({
    seq: randomInt(1, 256),
    nonce: randomBytes(8),
    token: null,
    ...asks,
  });

/** Each device's signed settings message. */
export async function settingsMessages(
  { vault }: Services,
  db: Queryable,
  deviceIds: string[],
) {
  if (deviceIds.length === 0) return [];
  const { serial, sealedReceiptKey } = devices;
  const rows = await db
    .select({ serial, sealedReceiptKey, settings: deviceSettings })
    .from(deviceSettings)
    .innerJoin(devices, eq(devices.id, deviceSettings.deviceId))
    .where(
      sql`${deviceSettings.deviceId} = any(${sql.param(deviceIds)}::uuid[])`,
    );
  return rows.map(row => ({
    serial: row.serial,
    message: signSettings(
      { pan: panOf(row.serial), receiptKey: openReceiptKey(vault, row) },
      { ...row.settings, prices: pricesSent(row.settings) },
    ),
  }));
}

/** Sends once the transaction commits. A message that is lost goes again at the meter's next report. */
export async function sendSettings(
  services: Services,
  tx: Queryable,
  deviceIds: string[],
): Promise<void> {
  const messages = await settingsMessages(services, tx, deviceIds);
  afterCommit(tx, () => {
    for (const { serial, message } of messages) {
      const command = managementCommand({ takeSettings: true });
      services.meterNetwork.sendManagement(
        serial,
        Buffer.concat([command, message]),
      );
    }
  });
}
