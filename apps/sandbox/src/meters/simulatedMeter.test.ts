import {
  decodeReport,
  encodeCommand,
} from '@smart-gas-meter/domain/meterFrames';
import { wholeMoney } from '@smart-gas-meter/domain/money';
import { later } from '@smart-gas-meter/domain/time';
import {
  creditedFor,
  encodeCreditToken,
  gasCreditToken,
} from '@smart-gas-meter/sts/creditToken';
import { isSignedBy } from '@smart-gas-meter/sts/reportTag';
import { tidAt } from '@smart-gas-meter/sts/tid';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { factoryState } from './meterState';
import { SimulatedMeter } from './simulatedMeter';

const now = new Date('2027-01-31T06:00:00Z');
const key = Buffer.alloc(16, 7);
const tariff = {
  rate: 50_00,
  fixedMonthly: wholeMoney(56),
  timeZone: 'Asia/Kolkata',
};
const CREDIT = creditedFor(wholeMoney(500));
const FORGED = '0'.repeat(20);

const makeMeter = (spec = {}) =>
  new SimulatedMeter(
    factoryState(
      {
        serial: '00000000000',
        decoderKey: key.toString('hex'),
        balance: wholeMoney(100),
        tariff,
        ...spec,
      },
      now,
    ),
  );
const tokenNumber = number =>
  gasCreditToken(key, tidAt(now) + number, wholeMoney(500));
const commandFor = token =>
  encodeCommand({ seq: 1, nonce: new Uint8Array(8), token });

test('a token is credited once, and each answer is signed under a new counter', () => {
  const meter = makeMeter();
  const command = commandFor(tokenNumber(1));
  const answers = [meter.answer(command, now), meter.answer(command, now)];
  const register = {
    balance: wholeMoney(100) + CREDIT,
    creditTotal: CREDIT,
    tid: tidAt(now) + 1,
  };
  expect(answers.map(decodeReport)).toMatchObject([
    { ...register, outcome: 'Applied', counter: 1 },
    { ...register, outcome: 'Used', counter: 2 },
  ]);
  const signer = {
    pan: meter.pan,
    receiptKey: Buffer.from(meter.state.receiptKey, 'hex'),
  };
  expect(answers.every(report => isSignedBy(signer, command, report))).toBe(
    true,
  );
});

test('tokens may come in any order until the memory has moved past them', () => {
  const meter = makeMeter({ tidMemorySize: 3 });
  const outcomes = [0, -1, 5, 2, 7, 1, 9, 2, 6].map(number =>
    meter.keyIn(tokenNumber(number), now),
  );
  expect(outcomes.join(' ')).toBe(
    'Used Old Applied Applied Applied Old Applied Old Applied',
  );
});

test.each([
  ['NotAuthentic', {}, gasCreditToken(Buffer.alloc(16, 8), tidAt(now) + 1, 1)],
  ['Unsupported', {}, '9'.repeat(20)],
  [
    'Unsupported',
    {},
    encodeCreditToken(key, { subclass: 4, tid: tidAt(now) + 1, units: 1n }),
  ],
  [
    'Unsupported',
    {},
    encodeCreditToken(key, { subclass: 6, tid: tidAt(now) + 1, units: -1n }),
  ],
  ['KeyExpired', { keyExpiryNumber: 100 }, tokenNumber(1)],
  ['Overflow', { mostBalance: wholeMoney(600) }, tokenNumber(1)],
])(
  'a token refused as %s leaves no trace in the register',
  (outcome, spec, token) => {
    const meter = makeMeter(spec);
    const { balance, creditTotal, usedTids } = meter.state;
    expect(meter.keyIn(token, now)).toBe(outcome);
    expect(meter.state).toMatchObject({ balance, creditTotal, usedTids });
  },
);

test('three bad entries lock it for 10 s, doubling up to 1,280 s', () => {
  const meter = makeMeter();
  let time = now;
  meter.keyIn(FORGED, time);
  meter.keyIn(FORGED, time);
  expect(meter.keyIn(tokenNumber(0), time)).toBe('Used');
  for (const seconds of [10, 20, 40, 80, 160, 320, 640, 1_280, 1_280]) {
    expect(meter.keyIn(FORGED, time)).toBe('NotAuthentic');
    time = later(time, seconds * 1_000);
    expect(meter.keyIn(tokenNumber(1), later(time, -1))).toBe('LockedOut');
  }
  expect(meter.keyIn(tokenNumber(1), time)).toBe('Applied');
  meter.keyIn(FORGED, time);
  expect(meter.keyIn(tokenNumber(2), time)).toBe('Applied');
});

test('the valve closes at zero, and credit reopens it unless it closed for tamper', () => {
  const meter = makeMeter();
  expect(meter.burn(2_000, now)).toBe(true);
  expect(meter.burn(1, now)).toBe(false);
  expect(meter.state).toMatchObject({ balance: 0, litres: 2_000 });
  meter.setTamper(true);
  meter.keyIn(tokenNumber(1), now);
  expect(meter.valveOpen).toBe(false);
  meter.setTamper(false);
  expect(meter.valveOpen).toBe(true);
});

test("each day's fixed charge falls at the supplier's midnight, and only once", () => {
  const meter = makeMeter();
  const balanceAt = time =>
    decodeReport(meter.reportUnasked(new Date(time)).report).balance;
  expect(balanceAt('2027-01-31T18:29:59Z')).toBe(wholeMoney(100));
  expect(balanceAt('2027-01-31T18:30:00Z')).toBe(wholeMoney(98));
  expect(balanceAt('2027-02-28T12:00:00Z')).toBe(wholeMoney(44));
  expect(balanceAt('2027-02-27T12:00:00Z')).toBe(wholeMoney(44));
});

test('random bytes never credit it, and a malformed command changes nothing', () => {
  const asToken = fc
    .uint8Array({ minLength: 8, maxLength: 8 })
    .map(bytes => Uint8Array.of(2, 1, ...bytes, 0, ...bytes));
  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array({ maxLength: 40, size: 'max' }), asToken),
      bytes => {
        const meter = makeMeter();
        const before = meter.state;
        if (!meter.answer(bytes, now)) expect(meter.state).toEqual(before);
        expect(meter.state.balance).toBe(before.balance);
      },
    ),
    { seed: 1, numRuns: 2_000 },
  );
});

test('through repeats, burning and restarts, each token counts once and the books balance', () => {
  const steps = fc.array(
    fc.record({
      number: fc.integer({ min: 1, max: 12 }),
      litres: fc.nat(20_000),
    }),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(steps, run => {
      let meter = makeMeter();
      for (const { number, litres } of run) {
        meter.answer(commandFor(tokenNumber(number)), now);
        meter.burn(litres, now);
        meter = new SimulatedMeter(JSON.parse(JSON.stringify(meter.state)));
      }
      const { balance, creditTotal, litres } = meter.state;
      expect(creditTotal).toBe(
        new Set(run.map(step => step.number)).size * CREDIT,
      );
      expect(balance).toBe(
        wholeMoney(100) + creditTotal - litres * tariff.rate,
      );
    }),
    { seed: 1 },
  );
});
