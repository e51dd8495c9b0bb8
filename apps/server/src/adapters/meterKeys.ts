import type { Vault } from './vault';

export type KeyKind = 'decoder' | 'receipt';

export const RECEIPT_KEY_BYTES = 32;

/** The kind is sealed in with the serial, so that neither key can stand in for the other. */
const ownerOf = (kind: KeyKind, serial: string) => `${kind} ${serial}`;

export const sealKey = (
  vault: Vault,
  kind: KeyKind,
  serial: string,
  key: Uint8Array,
) => vault.seal(key, ownerOf(kind, serial));

export const openDecoderKey = (
  vault: Vault,
  meter: { serial: string; sealedDecoderKey: Buffer },
) => vault.open(meter.sealedDecoderKey, ownerOf('decoder', meter.serial));

export const openReceiptKey = (
  vault: Vault,
  meter: { serial: string; sealedReceiptKey: Buffer },
) => vault.open(meter.sealedReceiptKey, ownerOf('receipt', meter.serial));
