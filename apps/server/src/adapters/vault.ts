import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type { Settings } from '../settings';

/** Keeps what the database holds useless without MASTER_KEY. */
export interface Vault {
  /** `owner`, such as a meter's serial, binds the result to one row. */
  seal(secret: Uint8Array, owner: string): Buffer;
  open(sealed: Buffer, owner: string): Buffer;
  /** A keyed hash, for values so few that a plain one could be reversed by trying them all. */
  fingerprint(text: string): Buffer;
  /** One for each key held, since during a rotation another instance may use another. */
  fingerprints(text: string): Buffer[];
  matches(fingerprint: Buffer, text: string): boolean;
}

const FORMAT = 1;
const IV_END = 13;
const TAG_END = IV_END + 16;

function withKey(masterKey: Buffer): Omit<Vault, 'fingerprints' | 'matches'> {
  const keyFor = (use: string) =>
    Buffer.from(hkdfSync('sha256', masterKey, '', use, 32));
  const sealingKey = keyFor('seal');
  const fingerprintKey = keyFor('fingerprint');
  return {
    seal(secret, owner) {
      const iv = randomBytes(IV_END - 1);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, iv).setAAD(
        Buffer.from(owner),
      );
      const encrypted = Buffer.concat([cipher.update(secret), cipher.final()]);
      return Buffer.concat([
        Buffer.of(FORMAT),
        iv,
        cipher.getAuthTag(),
        encrypted,
      ]);
    },
    open(sealed, owner) {
      const decipher = createDecipheriv(
        'aes-256-gcm',
        sealingKey,
        sealed.subarray(1, IV_END),
      )
        .setAAD(Buffer.from(owner))
        .setAuthTag(sealed.subarray(IV_END, TAG_END));
      return Buffer.concat([
        decipher.update(sealed.subarray(TAG_END)),
        decipher.final(),
      ]);
    },
    fingerprint: text =>
      createHmac('sha256', fingerprintKey).update(text).digest(),
  };
}

/** Seals with MASTER_KEY, and opens with that or any of OTHER_MASTER_KEYS. */
export function createVault(settings: Settings): Vault {
  const own = withKey(settings.MASTER_KEY);
  const all = [own, ...settings.OTHER_MASTER_KEYS.map(withKey)];
  const fingerprints = (text: string) => all.map(key => key.fingerprint(text));
  return {
    ...own,
    open(sealed, owner) {
      let cause: unknown;
      for (const key of all) {
        try {
          return key.open(sealed, owner);
        } catch (error) {
          cause = error;
        }
      }
      throw new Error('No master key opens this secret', { cause });
    },
    fingerprints,
    matches: (fingerprint, text) =>
      fingerprints(text).some(made => made.equals(fingerprint)),
  };
}
