import { and, eq, gt } from 'drizzle-orm';
import { openDecoderKey, openReceiptKey, sealKey } from '../adapters/meterKeys';
import type { Vault } from '../adapters/vault';
import { devices, type DeviceRow } from '../devices/tables';
import {
  countMissingKeys,
  forgetOtherKeys,
  noteKeyInUse,
  type KeyHolder,
} from './masterKeys';

const BATCH = 1_000;

function resealed(vault: Vault, device: DeviceRow) {
  const { serial } = device;
  try {
    const decoderKey = openDecoderKey(vault, device);
    const receiptKey = openReceiptKey(vault, device);
    return {
      sealedDecoderKey: sealKey(vault, 'decoder', serial, decoderKey),
      sealedReceiptKey: sealKey(vault, 'receipt', serial, receiptKey),
    };
  } catch {
    return null;
  }
}

/** One row at a time, so that no payment waits behind a batch. False if no key opens it. */
async function reseal(holder: KeyHolder, device: DeviceRow): Promise<boolean> {
  const { db, vault } = holder;
  const keys = resealed(vault, device);
  if (!keys) return false;
  const isDevice = eq(devices.id, device.id);
  const { rowCount } = await db
    .update(devices)
    .set(keys)
    .where(
      and(
        isDevice,
        eq(devices.sealedDecoderKey, device.sealedDecoderKey),
        eq(devices.sealedReceiptKey, device.sealedReceiptKey),
      ),
    );
  if (rowCount) return true;
  // Staff gave it a new key meanwhile.
  const [changed] = await db.select().from(devices).where(isDevice);
  return !changed || reseal(holder, changed);
}

/** Seals every meter's keys with MASTER_KEY. It is safe beside running instances, and to stop and run again. */
export async function rotateMasterKey(holder: KeyHolder) {
  await countMissingKeys(holder);
  await noteKeyInUse(holder);
  const outcome = { resealed: 0, unopenedSerials: [] as string[] };
  let last: DeviceRow | undefined;
  do {
    const batch = await holder.db
      .select()
      .from(devices)
      .where(last && gt(devices.id, last.id))
      .orderBy(devices.id)
      .limit(BATCH);
    for (const device of batch) {
      if (await reseal(holder, device)) outcome.resealed++;
      else outcome.unopenedSerials.push(device.serial);
    }
    last = batch.at(-1);
  } while (last);
  if (outcome.unopenedSerials.length === 0) await forgetOtherKeys(holder);
  return outcome;
}
