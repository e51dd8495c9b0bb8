import { TOKEN_DIGITS } from '@smart-gas-meter/domain/meterFrames';
import type { Money } from '@smart-gas-meter/domain/money';
import { crcField } from './crc';
import { decryptBlock, encryptBlock } from './misty1';
import { LARGEST_TID } from './tid';
import { tokenAmountFor, unitsOf } from './tokenAmount';

/** The subclass that we issue: gas, counted in Money's own unit. */
export const GAS_CURRENCY = 6;

export interface Credit {
  /** 0 to 3 count tenths of a physical unit; 4 to 7 count 0.00001 of the currency. */
  subclass: number;
  tid: number;
  units: bigint;
}

export type TokenProblem = 'Malformed' | 'NotCredit' | 'NotAuthentic';

export type TokenReading =
  ({ ok: true } & Credit) | { ok: false; problem: TokenProblem };

const LAST_SUBCLASS = 7;
const LARGEST_TOKEN = 2n ** 66n - 1n;
const TOKEN_SHAPE = new RegExp(`^\\d{${TOKEN_DIGITS}}$`);
/** The token's class, 0 for credit, displaces these two bits of the encrypted block. */
const CLASS_AT = 27n;
const CLASS_MASK = 3n << CLASS_AT;

const isCurrency = (subclass: number) => subclass >= 4;

const bitsOf = (value: bigint, from: number, count: number) =>
  Number(BigInt.asUintN(count, value >> BigInt(from)));

/** Covers the class and the block's top 48 bits; a currency token appends a 1. */
function crcOf(block: bigint): number {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64BE(((block >> 16n) << 8n) | 1n);
  return crcField(bytes.subarray(0, isCurrency(bitsOf(block, 60, 4)) ? 8 : 7));
}

function plainBlockOf({ subclass, tid, units }: Credit, random: number) {
  const { negative, exponent, mantissa } = tokenAmountFor(units);
  const fits = isCurrency(subclass) ? exponent < 32 : exponent < 4 && !negative;
  if (!fits || subclass < 0 || subclass > LAST_SUBCLASS) {
    throw new RangeError(`No token of subclass ${subclass} holds ${units}`);
  }
  if (tid < 0 || tid > LARGEST_TID) {
    throw new RangeError(`A token identifier is from 0 to ${LARGEST_TID}`);
  }
  const nibble = isCurrency(subclass)
    ? (negative ? 8 : 0) | (exponent >> 2)
    : random & 0xf;
  const block =
    (BigInt((subclass << 4) | nibble) << 56n) |
    (BigInt(tid) << 32n) |
    (BigInt(((exponent & 3) << 14) | mantissa) << 16n);
  return block | BigInt(crcOf(block));
}

/** The 20 digits for a credit, rounded up to what a token can hold. Only subclasses 0 to 3 use `random`. */
export function encodeCreditToken(
  decoderKey: Uint8Array,
  credit: Credit,
  random = 0,
): string {
  const block = encryptBlock(decoderKey, plainBlockOf(credit, random));
  const displaced = (block & CLASS_MASK) >> CLASS_AT;
  const token = (displaced << 64n) | (block & ~CLASS_MASK);
  return token.toString().padStart(TOKEN_DIGITS, '0');
}

export function decodeCreditToken(
  decoderKey: Uint8Array,
  digits: string,
): TokenReading {
  if (!TOKEN_SHAPE.test(digits) || BigInt(digits) > LARGEST_TOKEN) {
    return { ok: false, problem: 'Malformed' };
  }
  const token = BigInt(digits);
  if (token & CLASS_MASK) return { ok: false, problem: 'NotCredit' };
  const encrypted = BigInt.asUintN(64, token) | ((token >> 64n) << CLASS_AT);
  const block = decryptBlock(decoderKey, encrypted);
  if (bitsOf(block, 0, 16) !== crcOf(block)) {
    return { ok: false, problem: 'NotAuthentic' };
  }
  const subclass = bitsOf(block, 60, 4);
  if (subclass > LAST_SUBCLASS) return { ok: false, problem: 'NotCredit' };
  const nibble = isCurrency(subclass) ? bitsOf(block, 56, 4) : 0;
  const units = unitsOf({
    negative: nibble >= 8,
    exponent: ((nibble & 7) << 2) | bitsOf(block, 30, 2),
    mantissa: bitsOf(block, 16, 14),
  });
  return { ok: true, subclass, tid: bitsOf(block, 32, 24), units };
}

/** What a meter adds for `paid`: a little more, since the format rounds up. */
export const creditedFor = (paid: Money): Money =>
  Number(unitsOf(tokenAmountFor(BigInt(paid))));

/** The token for a payment. The same key, TID and amount always give the same digits. */
export const gasCreditToken = (
  decoderKey: Uint8Array,
  tid: number,
  paid: Money,
): string =>
  encodeCreditToken(decoderKey, {
    subclass: GAS_CURRENCY,
    tid,
    units: BigInt(paid),
  });
