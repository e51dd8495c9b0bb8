import {
  decodeReport,
  encodeCommand,
} from '@smart-gas-meter/domain/meterFrames';
import { decodeReceipt } from '@smart-gas-meter/domain/meterSettings';
import { signSettings } from '@smart-gas-meter/sts/settingsTag';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { factoryState } from './meterState';
import { SimulatedMeter } from './simulatedMeter';

const NOW = new Date('2027-01-06T10:04:00Z');
const KEY = Buffer.from(Array.from({ length: 32 }, (_, index) => index));
const SEEDED = { seed: 62055, numRuns: 100 };

const newMeter = (spec = {}) =>
  new SimulatedMeter(
    factoryState(
      {
        serial: '04123456784',
        receiptKey: KEY.toString('hex'),
        balance: 50_000_000,
        tariff: {
          rate: 4950,
          fixedMonthly: 6_200_000,
          timeZone: 'Asia/Kolkata',
        },
        ...spec,
      },
      NOW,
    ),
  );

const command = asks =>
  encodeCommand({ seq: 1, nonce: Buffer.alloc(8, 0xa1), token: null, ...asks });
const signed = (settings, pan = newMeter().pan) =>
  signSettings({ pan, receiptKey: KEY }, settings);
const send = (meter, message) =>
  meter.hear(Buffer.concat([command({ takeSettings: true }), message]), NOW);

const EXAMPLE = {
  number: 7,
  given: 1_050_000,
  taken: 0,
  prices: [
    { validFrom: '2024-01-01', rate: 4950, fixedMonthly: 6_200_000 },
    { validFrom: '2027-01-15', rate: 6000, fixedMonthly: 9_300_000 },
  ],
};

test("the protocol page's example", () => {
  const message = signed(EXAMPLE);
  const answer = send(newMeter(), message);
  const hex = bytes => Buffer.from(bytes).toString('hex');
  expect([message, answer.command, answer.report].map(hex))
    .toMatchInlineSnapshot(`
    [
      "3d3d8cfe594764672a4c3381f25b59a7df1dbb0272a8679912fe24e00d34712ac7d9cec590e7b22e63162f18cec7da3eb92deecfb1cee1d962c65dda51c0ea82d7d32da5cb8707ef1a",
      "0401a1a1a1a1a1a1a1a10000000000000000000000135600000000005e9ac00000000000000007000000000010059000000000000000000200004d0b0000135600000000005e9ac0000051610000177000000000008de820",
      "01ff0029000000016b3e119000000000030af610000000000000000000000000000000ad346db193ff8797f2f8affbf5212b20",
    ]
  `);
  expect(decodeReceipt(answer.command.subarray(19))).toEqual({
    ...EXAMPLE,
    before: { rate: 4950, fixedMonthly: 6_200_000 },
  });
});

test('in any order, with repeats and gaps, each adjustment applies once and no price goes back', () => {
  const amounts = fc.array(fc.integer({ min: -1e7, max: 1e7 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(amounts, fc.array(fc.nat()), (adjustments, order) => {
      const totals = { given: 0, taken: 0 };
      const messages = adjustments.map((amount, index) => {
        totals[amount > 0 ? 'given' : 'taken'] += Math.abs(amount);
        const prices = [{ ...EXAMPLE.prices[0], rate: 5000 + index }];
        return signed({ ...totals, number: index + 1, prices });
      });
      let meter = newMeter();
      let newest = 0;
      for (const pick of [...order, messages.length - 1, ...order]) {
        send(meter, messages[pick % messages.length]);
        meter = new SimulatedMeter(JSON.parse(JSON.stringify(meter.state)));
        newest = Math.max(newest, pick % messages.length);
        expect(meter.price.rate).toBe(5000 + newest);
      }
      expect(meter.state).toMatchObject({
        balance: 50_000_000 + totals.given - totals.taken,
        creditTotal: 0,
      });
    }),
    SEEDED,
  );
});

test("an altered, cut or other meter's message is refused", () => {
  const meter = newMeter();
  const genuine = signed(EXAMPLE);
  const spoiled = Array.from(genuine, (byte, at) => [
    genuine.with(at, byte ^ 1),
    genuine.subarray(0, at),
  ]).flat();
  for (const message of [...spoiled, signed(EXAMPLE, '600727000000000009')])
    expect(decodeReport(send(meter, message).report).outcome).toBe(
      'NotAuthentic',
    );
  expect(meter.state).toMatchObject({ balance: 50_000_000, lockedUntil: 0 });
  expect(meter.state.settings).toBeUndefined();
});

test('a coming price starts at its midnight, which is logged after its fixed charge', () => {
  const meter = newMeter();
  send(meter, signed({ ...EXAMPLE, given: 0 }));
  meter.burn(1000, new Date('2027-01-14T18:29:59Z'));
  const after = new Date('2027-01-14T18:30:00Z');
  meter.burn(1000, after);
  const atMidnight = (500 - 8 * 2 - 49.5 - 3) * 1e5;
  expect(meter.state.balance).toBe(atMidnight - 60 * 1e5);
  const read = logAfter =>
    decodeReport(meter.answer(command({ logAfter }), after));
  expect(read(9)).toMatchObject({
    logged: 'Midnight',
    counter: 10,
    meterTime: after / 1000,
    litres: 1000,
    balance: atMidnight,
  });
  expect(read(10).logged).toBeUndefined();
});

test('a meter that knows only tokens ignores both operations, and spends no counter on a midnight', () => {
  const meter = newMeter({ tokensOnly: true });
  expect(send(meter, signed(EXAMPLE))).toBeNull();
  expect(meter.hear(command({ logAfter: 0 }), NOW)).toBeNull();
  const { report } = meter.reportUnasked(new Date('2027-02-01'));
  expect([report[3], decodeReport(report).counter]).toEqual([1, 1]);
});
