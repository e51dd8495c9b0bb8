import { readFileSync } from 'node:fs';
import {
  decodeCommand,
  decodeReport,
  encodeCommand,
} from '@smart-gas-meter/domain/meterFrames';
import { describe, expect, test } from 'vitest';
import { crcField } from './crc';
import {
  creditedFor,
  decodeCreditToken,
  encodeCreditToken,
} from './creditToken';
import { deriveDecoderKey } from './decoderKey';
import { isSerial, passesLuhn } from './meterNumber';
import { decryptBlock, encryptBlock } from './misty1';
import { isSignedBy, signReport } from './reportTag';
import { nextTid } from './tid';

const vectors = JSON.parse(
  readFileSync(
    new URL('../../../../shared/data/sts-vectors.json', import.meta.url),
    'utf8',
  ),
);
const bytes = hex => Buffer.from(hex, 'hex');
const block = hex => BigInt(`0x${hex}`);
const keyOf = name => bytes(vectors.keys[name].decoderKeyHex);

test.each(vectors.misty1.vectors)(
  'MISTY1 turns $plainHex into $cipherHex and back',
  ({ keyHex, plainHex, cipherHex }) => {
    expect(encryptBlock(bytes(keyHex), block(plainHex))).toBe(block(cipherHex));
    expect(decryptBlock(bytes(keyHex), block(cipherHex))).toBe(block(plainHex));
  },
);

test.each(vectors.crc)('the CRC of $inputHex', ({ inputHex, fieldHex }) => {
  expect(crcField(bytes(inputHex))).toBe(parseInt(fieldHex, 16));
});

test.each(vectors.luhn.cases)('$kind $value', ({ kind, value, valid }) => {
  expect(kind === 'drn' ? isSerial(value) : passesLuhn(value)).toBe(valid);
});

test.each(Object.entries(vectors.keys))('decoder key %s', (_name, key) => {
  const derived = deriveDecoderKey(bytes(key.vendingKeyHex), {
    ...key,
    pan: key.meterPan,
  });
  expect(derived.toString('hex')).toBe(key.decoderKeyHex);
});

describe.each([
  ...vectors.creditTokens,
  ...vectors.ownExamples.gasCurrencyTokens,
])('credit token $id', vector => {
  const { subclass, tid, token } = vector;

  test('encodes', () => {
    const credit = { subclass, tid, units: BigInt(vector.requestedUnits) };
    expect(encodeCreditToken(keyOf(vector.key), credit, vector.rnd)).toBe(
      token,
    );
  });

  test('decodes', () => {
    expect(decodeCreditToken(keyOf(vector.key), token)).toEqual({
      ok: true,
      subclass,
      tid,
      units: BigInt(vector.creditedUnits),
    });
  });
});

test('the reserved minute is skipped, and one minute gives rising TIDs', () => {
  let lastTid = 0;
  for (const { clock, tid, key, token } of vectors.tidRuleTokens) {
    lastTid = nextTid(lastTid, new Date(clock), 1993);
    expect(lastTid).toBe(tid);
    expect(decodeCreditToken(keyOf(key), token).problem).toBe('NotCredit');
  }
});

test.each(vectors.ownExamples.currencyRounding)(
  'amounts from $fromAmount to $toAmount credit $surplusUnits more',
  ({ fromAmount, toAmount, surplusUnits }) => {
    for (let amount = fromAmount; amount <= toAmount; amount++) {
      expect(creditedFor(amount * 1e5) - amount * 1e5).toBe(surplusUnits);
    }
  },
);

test.each(vectors.ownExamples.bleReports)('signed report: $name', vector => {
  const signer = {
    pan: vector.meterPan,
    receiptKey: bytes(vector.receiptKeyHex),
  };
  const command = bytes(vector.commandHex);
  const signed = bytes(vector.bodyHex + vector.tagHex);
  const report = decodeReport(signed);

  expect(decodeCommand(command).token).toBe(vector.token);
  expect(Buffer.from(encodeCommand(decodeCommand(command)))).toEqual(command);
  expect(report).toMatchObject({
    counter: vector.fields.counter,
    meterTime: vector.fields.meterTime,
    balance: Number(vector.fields.balanceUnits),
    litres: vector.fields.volumeLitres,
    creditTotal: Number(vector.fields.creditTotalUnits),
    tid: vector.fields.tid,
  });
  expect(signReport(signer, command, report)).toEqual(signed);
  expect(isSignedBy(signer, command, signed)).toBe(true);
});
