import { ne } from 'drizzle-orm';
import { openDecoderKey } from '../adapters/meterKeys';
import { devices } from '../devices/tables';
import type { Feature } from '../feature';
import type { Services } from '../services';
import { SettingsError } from '../settings';
import { masterKeys } from './tables';

export type KeyHolder = Pick<Services, 'db' | 'vault'>;

const MARK = 'master key';

export async function noteKeyInUse({ db, vault }: KeyHolder): Promise<void> {
  await db
    .insert(masterKeys)
    .values({ mark: vault.fingerprint(MARK) })
    .onConflictDoNothing();
}

export async function forgetOtherKeys({ db, vault }: KeyHolder): Promise<void> {
  await db
    .delete(masterKeys)
    .where(ne(masterKeys.mark, vault.fingerprint(MARK)));
}

/** Tries several, so that one damaged row cannot keep the right key out. */
async function opensMeterKeys({ db, vault }: KeyHolder): Promise<boolean> {
  const sample = await db.select().from(devices).limit(20);
  const opens = (device: (typeof sample)[number]) => {
    try {
      return !!openDecoderKey(vault, device);
    } catch {
      return false;
    }
  };
  return sample.length === 0 || sample.some(opens);
}

/** Refuses a holder of none of the database's master keys. */
export async function countMissingKeys(holder: KeyHolder) {
  const listed = await holder.db.select().from(masterKeys);
  const held = listed.filter(({ mark }) => holder.vault.matches(mark, MARK));
  const isRight =
    listed.length > 0 ? held.length > 0 : await opensMeterKeys(holder);
  if (!isRight) {
    throw new SettingsError(
      'MASTER_KEY is wrong: it is not the key that this database is sealed with.',
    );
  }
  return listed.length - held.length;
}

/** An instance that lacked a key would take money and issue no token. */
export async function requireMasterKeys(holder: KeyHolder): Promise<void> {
  if (await countMissingKeys(holder)) {
    throw new SettingsError(
      'A rotation of MASTER_KEY is not finished. Keep the other key in OTHER_MASTER_KEYS until `smart-gas-meter rotate-key` has run.',
    );
  }
  await noteKeyInUse(holder);
}

/** An instance that a rotation missed lists its key again, so that the key is not dropped while it still seals. */
export const keysFeature: Feature = { name: 'keys', sweep: noteKeyInUse };
