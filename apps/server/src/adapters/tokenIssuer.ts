import type { Money } from '@smart-gas-meter/domain/money';
import { creditedFor, gasCreditToken } from '@smart-gas-meter/sts/creditToken';
import type { Vault } from './vault';
import { openDecoderKey } from './meterKeys';

export interface IssuingDevice {
  serial: string;
  sealedDecoderKey: Buffer;
}

export interface IssuedToken {
  digits: string;
  /** What the meter will add, which is never less than was paid. */
  credited: Money;
}

/**
 * Real meters take tokens from their maker's security module, which goes
 * behind this. The same meter, TID and amount must always give the same digits.
 */
export interface TokenIssuer {
  issue(device: IssuingDevice, tid: number, paid: Money): Promise<IssuedToken>;
}

/** Makes STS gas-currency tokens in software, with each meter's own decoder key. */
export const createStsIssuer = (vault: Vault): TokenIssuer => ({
  issue: async (device, tid, paid) => ({
    digits: gasCreditToken(openDecoderKey(vault, device), tid, paid),
    credited: creditedFor(paid),
  }),
});
