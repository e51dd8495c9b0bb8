import { DAY_MS, HOUR_MS, later } from '@smart-gas-meter/domain/time';
import { SimulatedMeter } from '@smart-gas-meter/sandbox/meters/simulatedMeter';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  connect,
  listedMeters,
  managementOf,
  takeManagement,
} from '../testing/testManagement';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import {
  figuresOf,
  hearReports,
  listed,
  usageOf,
} from '../testing/testReadings';
import { addUser } from '../testing/testUsers';

let server, meter;
beforeAll(async () => void (server = await startPaymentServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-01-06T06:30:00Z');
  meter = await addMeter(server);
});

const now = () => server.clock.now();
const hear = (...exchanges) => hearReports(server, meter, exchanges);

async function dailyUse() {
  const buckets = await usageOf(server, meter, 'period=daily&from=2027-01-06');
  return Object.fromEntries(
    buckets.filter(day => Number(day.scm) > 0).map(day => [day.start, day.scm]),
  );
}

test('the log gives a silence its true days, even if the first request for it is lost', async () => {
  for (const litres of [300, 1200, 50]) {
    meter.device.burn(litres, now());
    server.clock.advance(DAY_MS);
  }
  await hear(meter.device.reportUnasked(now()));
  expect((await managementOf(server, meter)).logAwaited).toBe(true);
  await connect(server, meter);
  expect(await dailyUse()).toEqual({
    '2027-01-06': '0.300',
    '2027-01-07': '1.200',
    '2027-01-08': '0.050',
  });
  expect((await managementOf(server, meter)).logAwaited).toBe(false);
  expect(await hear(...meter.device.midnightsAfter(0))).toEqual(
    Array(3).fill('Repeated'),
  );
});

test('a meter that sends each midnight as it comes is asked for nothing', async () => {
  await connect(server, meter);
  const { counter } = meter.device.state;
  server.clock.advance(DAY_MS);
  const reading = meter.device.reportUnasked(now());
  await hear(...meter.device.midnightsAfter(counter));
  await hear(reading);
  expect(takeManagement(server, meter)).toEqual([]);
});

test('R9: a meter 12 hours slow is not Offline, its use falls on the right day, and staff see it', async () => {
  const { token } = await addUser(server, { meters: [meter] });
  const itsTime = () => later(now(), -12 * HOUR_MS);
  server.clock.set('2027-01-08T21:00:00+05:30');
  for (const litres of [0, 0, 100, 0, 400, 300]) {
    meter.device.burn(litres, itsTime());
    await connect(server, meter, itsTime());
    const { body } = await server.call('GET', `/meters/${meter.id}`, { token });
    expect(body).toMatchObject({ status: 'Active', creditMayBeDelayed: false });
    server.clock.advance(HOUR_MS);
  }
  expect(await dailyUse()).toEqual({
    '2027-01-08': '0.100',
    '2027-01-09': '0.700',
  });
  expect(await listedMeters(server, 'clock-drifts')).toMatchObject([
    { serial: meter.serial, slowBySeconds: 43_200 },
  ]);

  await connect(server, meter);
  expect(await listedMeters(server, 'clock-drifts')).toEqual([]);
});

test.each([
  ['one report was delayed', [5 * HOUR_MS]],
  ['our own clock has jumped months ahead', [90 * DAY_MS, 90 * DAY_MS]],
])("the meter's time stands if %s", async (_why, lags) => {
  let itsTime = now();
  for (const lag of lags) {
    itsTime = later(itsTime, HOUR_MS);
    server.clock.set(later(itsTime, lag));
    await hear(meter.device.reportUnasked(itsTime));
  }
  expect((await figuresOf(server, meter)).lastReadingAt).toBe(
    itsTime.toISOString(),
  );
  expect((await managementOf(server, meter)).clockSlowBySeconds).toBe(0);
});

test.each([
  ['keeps its clock', 0],
  ['loses its clock too', 900 * DAY_MS],
])(
  'a meter that restarts its counter and %s is accepted by staff, and replays are refused',
  async (_how, slowBy) => {
    const [withheld, heard] = [1, 2].map(() =>
      meter.device.reportUnasked(now()),
    );
    await hear(heard);
    await connect(server, meter);
    const withheldNewest = meter.device.reportUnasked(now());
    server.clock.advance(2 * HOUR_MS);
    meter.device = new SimulatedMeter({
      ...meter.device.state,
      counter: 0,
      log: [],
    });
    const report = () => meter.device.reportUnasked(later(now(), -slowBy));
    meter.device.burn(1000, now());
    expect(await hear(report(), report())).toEqual(['Rejected', 'Rejected']);

    const { status } = await server.backOffice(
      'POST',
      `/backoffice/meters/${meter.serial}/accept-counter`,
      { note: 'New board' },
    );
    expect(status).toBe(200);
    expect(await hear(withheld, heard, withheldNewest)).toEqual(
      Array(3).fill('Rejected'),
    );
    expect(await hear(report())).toEqual(['Accepted']);
    expect((await figuresOf(server, meter)).balance).toBe('450.00');

    server.clock.advance(HOUR_MS);
    const payment = await server.pay(meter);
    await server.enter(meter, payment.creditToken.token);
    expect((await server.receipt(payment)).creditToken.state).toBe(
      'DeliveredRemote',
    );
    expect((await figuresOf(server, meter)).balance).toBe('950.02624');
    expect(await listed(server, 'alarms', meter)).toEqual([]);
  },
);
