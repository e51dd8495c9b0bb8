import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { isSignedBy } from '@smart-gas-meter/sts/reportTag';
import { sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import { isAmong } from '../adapters/givenRows';
import { openReceiptKey } from '../adapters/meterKeys';
import { devices } from '../devices/tables';
import type { Services } from '../services';

export interface Signed {
  serial: string;
  commandBytes: Buffer;
  reportBytes: Buffer;
}

const MOST_KEYS_KEPT = 200_000;
const PAN_DIGITS = 18;

/**
 * By serial: the PAN and the receipt key, packed in one short string. Only a
 * key that has verified a report is kept, and such a key can no longer change.
 */
const provenKeys = perDatabase(() => new Map<string, string>());

const sealedKeys = perDatabase(db =>
  db
    .select({
      serial: devices.serial,
      sealedReceiptKey: devices.sealedReceiptKey,
    })
    .from(devices)
    .where(isAmong(devices.serial, 'text', sql.placeholder('serials')))
    .prepare('sealed_receipt_keys'),
);

async function readKeys({ db, vault }: Services, serials: string[]) {
  if (serials.length === 0) return new Map<string, string>();
  const rows = await sealedKeys(db).execute({ serials });
  return new Map(
    rows.map(device => [
      device.serial,
      Buffer.concat([
        Buffer.from(panOf(device.serial)),
        openReceiptKey(vault, device),
      ]).toString('latin1'),
    ]),
  );
}

const signerOf = (packed: string) => ({
  pan: packed.slice(0, PAN_DIGITS),
  receiptKey: Buffer.from(packed.slice(PAN_DIGITS), 'latin1'),
});

/** Checks each tag under its meter's key. It takes no lock, so a forgery never holds a meter up. */
export async function checkSignatures(
  services: Services,
  messages: Signed[],
): Promise<('Genuine' | 'UnknownMeter' | 'BadTag')[]> {
  const proven = provenKeys(services.db);
  // Taken before the wait, during which another batch may push a key out.
  const kept = messages.map(({ serial }) => proven.get(serial));
  const read = await readKeys(
    services,
    messages.filter((_, index) => !kept[index]).map(({ serial }) => serial),
  );
  return messages.map(({ serial, commandBytes, reportBytes }, index) => {
    const packed = kept[index] ?? read.get(serial);
    if (!packed) return 'UnknownMeter';
    if (!isSignedBy(signerOf(packed), commandBytes, reportBytes))
      return 'BadTag';
    if (!kept[index]) {
      if (proven.size >= MOST_KEYS_KEPT) proven.clear();
      proven.set(serial, packed);
    }
    return 'Genuine';
  });
}
