import { encodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { moneyText } from '@smart-gas-meter/domain/money';
import {
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
} from '@smart-gas-meter/domain/time';
import { SimulatedMeter } from '@smart-gas-meter/sandbox/meters/simulatedMeter';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addMeter, meterRow } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import {
  burnAndReport,
  figuresOf,
  hearReports,
  listed,
  usageOf,
} from '../testing/testReadings';
import { addUser } from '../testing/testUsers';

let server;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());

const now = () => server.clock.now();
const base64 = bytes => Buffer.from(bytes).toString('base64');

async function meterWithPhone(fields) {
  const meter = await addMeter(server, fields);
  const { token } = await addUser(server, { meters: [meter] });
  const post = (exchanges, meterId = meter.id) =>
    server.call('POST', `/meters/${meterId}/reports`, {
      token,
      body: {
        exchanges: exchanges.map(({ command, report }) => ({
          command: base64(command),
          report: base64(report),
        })),
      },
    });
  const upload = async (...exchanges) => (await post(exchanges)).body.verdicts;
  return { meter, post, upload };
}

function flipped({ command, report }, place) {
  const bytes = Buffer.concat([command, report]);
  bytes[place] ^= 1;
  return { command: bytes.subarray(0, 19), report: bytes.subarray(19) };
}

describe('what a phone uploads', () => {
  test("T7: an altered, replayed or other meter's report changes nothing", async () => {
    const { meter, upload, post } = await meterWithPhone();
    const neighbour = await addMeter(server);
    const first = burnAndReport(meter, 1_000, now());
    await upload(first);
    const payment = await server.pay(meter);
    const applied = server.exchangeWith(meter, payment.creditToken.token);
    const before = [
      await meterRow(server, meter),
      await meterRow(server, neighbour),
    ];
    server.clock.advance(MINUTE_MS);

    const altered = Array.from({ length: 70 }, (_, place) =>
      flipped(applied, place),
    );
    expect(await upload(...altered)).toEqual(Array(70).fill('Rejected'));
    expect(await upload(first)).toEqual(['Repeated']);
    const foreign = burnAndReport(neighbour, 1_000, now());
    expect(await upload(foreign)).toEqual(['Rejected']);
    expect((await post([foreign], neighbour.id)).status).toBe(404);

    expect([
      await meterRow(server, meter),
      await meterRow(server, neighbour),
    ]).toEqual(before);
    expect((await server.receipt(payment)).creditToken.state).toBe('Issued');
    expect(await listed(server, 'alarms', meter)).toEqual([]);
  });

  test('T8: an old report after a newer one delivers its token, and the balance does not go back', async () => {
    const { meter, upload } = await meterWithPhone();
    const payment = await server.pay(meter);
    const old = server.exchangeWith(meter, payment.creditToken.token);
    server.clock.advance(HOUR_MS);
    meter.device.burn(2_000, now());
    meter.device.setTamper(true);
    await upload(meter.device.reportUnasked(now()));

    expect(await upload(old)).toEqual(['Accepted']);
    expect((await server.receipt(payment)).creditToken.state).toBe(
      'DeliveredBle',
    );
    expect(await figuresOf(server, meter)).toMatchObject({
      balance: '900.02624',
      reportCounter: 2,
      tamper: true,
      valveOpen: false,
      lastSyncAt: now().toISOString(),
      lastHeardAt: null,
    });
    expect(await listed(server, 'adjustments', meter)).toEqual([]);
  });

  test('random bytes are rejected one by one, and the report among them is taken', async () => {
    const { meter, upload } = await meterWithPhone();
    const bytes = length =>
      fc.uint8Array({ minLength: length, maxLength: length });
    const command = encodeCommand({
      seq: 1,
      nonce: new Uint8Array(8),
      token: null,
    });
    const noise = fc.oneof(
      fc.record({
        command: fc.uint8Array({ maxLength: 40 }),
        report: fc.uint8Array({ maxLength: 80 }),
      }),
      fc.record({ command: bytes(19), report: bytes(51) }),
      bytes(16).map(tag => ({
        command,
        report: Buffer.concat([
          Buffer.of(1, 255, 0, 1, 9),
          Buffer.alloc(30),
          tag,
        ]),
      })),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(noise, { minLength: 50, maxLength: 99 }),
        async exchanges => {
          const verdicts = await upload(
            ...exchanges,
            burnAndReport(meter, 10, now()),
          );
          expect(verdicts).toEqual([
            ...exchanges.map(() => 'Rejected'),
            'Accepted',
          ]);
        },
      ),
      { seed: 3, numRuns: 25 },
    );
    expect((await figuresOf(server, meter)).balance).toBe(
      moneyText(meter.device.state.balance),
    );
  });

  test('a withheld report does not look fresh', async () => {
    const { meter, upload } = await meterWithPhone();
    const madeAt = later(now(), HOUR_MS);
    const withheld = meter.device.reportUnasked(madeAt);
    server.clock.advance(DAY_MS);
    await upload(withheld);
    expect((await figuresOf(server, meter)).lastReadingAt).toBe(
      madeAt.toISOString(),
    );
  });
});

describe('a signed report', () => {
  test('raises an alarm, and changes nothing, if its counter has been used for other bytes', async () => {
    const meter = await addMeter(server);
    const copy = { ...meter, device: new SimulatedMeter(meter.device.state) };
    const [real, clashing] = [
      burnAndReport(meter, 1_000, now()),
      burnAndReport(copy, 3_000, now()),
    ];
    expect(await hearReports(server, meter, [real, real, clashing])).toEqual([
      'Accepted',
      'Repeated',
      'Rejected',
    ]);
    expect(await hearReports(server, meter, [clashing])).toEqual(['Rejected']);
    expect((await figuresOf(server, meter)).balance).toBe('450.00');
    expect(await listed(server, 'alarms', meter)).toMatchObject([
      { kind: 'CounterClash' },
    ]);
  });

  test('is taken once when the network and two phones bring it together', async () => {
    const { meter, upload } = await meterWithPhone();
    const exchange = burnAndReport(meter, 1_000, now());
    const verdicts = await Promise.all([
      upload(exchange),
      upload(exchange),
      hearReports(server, meter, [exchange]),
    ]);
    expect(verdicts.flat().sort()).toEqual([
      'Accepted',
      'Repeated',
      'Repeated',
    ]);
    expect(await usageOf(server, meter)).toMatchObject([{ scm: '1.000' }]);
  });

  test('counts as use however fast the gas went, even in the second that the meter was opened', async () => {
    const meter = await addMeter(server, {
      balance: '5000',
      openedAt: later(now(), 700),
    });
    for (const litres of [4_000, 25_000, 3_500])
      await hearReports(server, meter, [burnAndReport(meter, litres, now())]);
    expect(await usageOf(server, meter)).toMatchObject([
      { scm: '32.500', cost: '1625.00' },
    ]);
    expect((await figuresOf(server, meter)).balance).toBe('3375.00');
  });

  test('does not bill the distance from an opening register that was given wrong', async () => {
    const meter = await addMeter(server, {
      openingScm: '0',
      firmware: { litres: 2_300_000 },
    });
    await hearReports(server, meter, [
      meter.device.reportUnasked(now()),
      burnAndReport(meter, 500, now()),
    ]);
    expect(await usageOf(server, meter)).toMatchObject([{ scm: '0.500' }]);
    expect(await listed(server, 'alarms', meter)).toMatchObject([
      { kind: 'RegisterStep' },
    ]);
  });

  test.each([
    ['runs a day ahead', DAY_MS],
    ['was reset to years ago', -3_000 * DAY_MS],
  ])(
    "is dated now, and sets the balance, if the meter's clock %s",
    async (_, error) => {
      const meter = await addMeter(server);
      await hearReports(server, meter, [burnAndReport(meter, 1_000, now())]);
      server.clock.advance(HOUR_MS);
      await hearReports(server, meter, [
        burnAndReport(meter, 1_000, later(now(), error)),
      ]);
      expect(await figuresOf(server, meter)).toMatchObject({
        lastReadingAt: now().toISOString(),
        balance: moneyText(meter.device.state.balance),
      });
    },
  );
});
