import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

/** Keeps what the database holds useless without MASTER_KEY. */
export interface Vault {
  /** `owner`, such as a meter's serial, binds the result to one row. */
  seal(secret: Uint8Array, owner: string): Buffer;
  open(sealed: Buffer, owner: string): Buffer;
  /** A keyed hash, for values so few that a plain one could be reversed by trying them all. */
  fingerprint(text: string): Buffer;
}

const FORMAT = 1;
const IV_END = 13;
const TAG_END = IV_END + 16;

export function createVault(masterKey: Buffer): Vault {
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
