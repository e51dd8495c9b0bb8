import { HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { maskedName } from './maskedName';

let server;
let meter;
let address;
let addressesUsed = 0;
beforeAll(async () => {
  server = await startPaymentServer();
  meter = await addMeter(server, { consumerNumber: '0123456789' });
});
afterAll(() => server.close());
beforeEach(() => {
  address = `203.0.113.${++addressesUsed}`;
});

const lookUp = (consumerNumber, from = address, serialEnd?) =>
  server.call('POST', '/quickpay/lookup', {
    body: { consumerNumber, serialEnd },
    address: from,
  });
const hit = from => lookUp(meter.consumerNumber, from);
const hitWithSerial = () =>
  lookUp(meter.consumerNumber, address, meter.serial.slice(-4));
const miss = (number = 0) => lookUp(String(5_000_000_000 + number));

async function statusCounts(times, ask) {
  const replies = await Promise.all(
    Array.from({ length: times }, (_, index) => ask(index)),
  );
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test.each([
  ['Ravi Kumar', 'R**** K****'],
  ['  ravi \t kumar ', 'r**** k****'],
  ['A.P.J. Abdul', 'A**** P**** J**** A****'],
  ['(Mrs) Anne-Marie & Co', 'M**** A**** C****'],
  ['राम कुमार', 'रा**** कु****'],
  ['முருகன்', 'மு****'],
  ['\u200fعلي خان', 'ع**** خ****'],
  ['E\u0301lodie', 'E\u0301****'],
  ['𠮷田 太郎', '𠮷**** 太****'],
])('%s is masked as %s', (name, masked) => {
  expect(maskedName(name)).toBe(masked);
});

test('a guest learns these facts and no others', async () => {
  expect((await hit()).body).toEqual({
    meterId: meter.id,
    maskedName: 'R**** K****',
    serial: meter.serial,
    balance: '500.00',
    balanceAt: meter.openedAt.toISOString(),
    currency: 'INR',
    ratePerScm: '50.00',
    creditMayBeDelayed: true,
    waitingCredit: '0.00',
    issuedTokenIds: [],
    needsSupplier: false,
    bleId: meter.device.pan,
    reportCounter: 0,
    asOf: server.clock.now().toISOString(),
  });
});

test('P14: a debt is shown, and credit may be delayed once the meter has been silent for 6 hours', async () => {
  const inDebt = await addMeter(server, { balance: '-180' });
  await server.enter(inDebt, null);
  expect((await lookUp(inDebt.consumerNumber)).body).toMatchObject({
    balance: '-180.00',
    creditMayBeDelayed: false,
  });
  server.clock.advance(6 * HOUR_MS);
  expect((await lookUp(inDebt.consumerNumber)).body.creditMayBeDelayed).toBe(
    true,
  );
});

test.each([
  ' 01234 56789 ',
  '0123-456-789',
  '०१२३४५६७८९',
  '\u202a0123456789\u202c',
])('P15: %s is read as meant', async typed => {
  expect((await lookUp(typed)).body.meterId).toBe(meter.id);
});

test.each(['', '123456789', '1234567890123', "' or 1=1 --", 123456789, '0\0'])(
  '%j is refused, naming the field',
  async typed => {
    const { status, body } = await lookUp(typed);
    expect([status, body.code]).toEqual([400, 'InvalidInput']);
    expect(body.message).toContain('consumerNumber');
  },
);

test('past 600 lookups in a minute, exactly, an address is asked for the serial', async () => {
  expect(await statusCounts(620, () => hit())).toEqual({ 200: 600, 429: 20 });
  expect((await hitWithSerial()).status).toBe(200);
  expect((await hit('198.51.100.1')).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await hit()).status).toBe(200);
});

test("a street's few typing mistakes do not stop it", async () => {
  expect(await statusCounts(9, miss)).toEqual({ 404: 9 });
  expect(await statusCounts(50, () => hit())).toEqual({ 200: 50 });
});

test('walking the numbers stops at 10 misses, and the refusal is the same for a number that exists', async () => {
  await hit();
  server.clock.advance(9 * MINUTE_MS);
  expect(await statusCounts(40, miss)).toEqual({ 404: 10, 429: 30 });

  server.clock.advance(2 * MINUTE_MS);
  const refused = await hit();
  expect(refused.body).toMatchObject({
    code: 'SerialNeeded',
    retryAfterSeconds: 8 * 60,
  });
  expect((await miss()).body).toEqual(refused.body);

  server.clock.advance(8 * MINUTE_MS);
  expect((await hit()).status).toBe(200);
  expect((await miss()).body.code).toBe('MeterNotFound');
});

test("P18: after a walker's misses, a neighbour pays with the end of the serial", async () => {
  await statusCounts(10, miss);
  expect((await hit()).body.code).toBe('SerialNeeded');
  for (let again = 0; again < 7; again++)
    expect((await hitWithSerial()).body.meterId).toBe(meter.id);
  const whole = meter.serial.replace(/\d{3}/g, '$& ');
  expect((await lookUp(meter.consumerNumber, address, whole)).status).toBe(200);
  expect((await server.pay(meter, { address })).status).toBe('Success');
});

test('P18: guessing at serials tells a walker nothing, and stops at five for a number', async () => {
  const target = await addMeter(server);
  await statusCounts(10, miss);
  async function answersFor(number) {
    const answers = [];
    for (const end of [...Array(5).fill('9999'), target.serial.slice(-4)])
      answers.push((await lookUp(number, address, end)).body);
    return answers;
  }
  const real = await answersFor(target.consumerNumber);
  expect(real.map(({ code }) => code)).toEqual([
    ...Array(5).fill('MeterNotFound'),
    'TooManyTries',
  ]);
  expect(await answersFor('5000000000')).toEqual(real);
  expect((await hitWithSerial()).status).toBe(200);
});
