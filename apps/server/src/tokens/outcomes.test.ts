import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter, meterRow } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
let payment;
let digits;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server, { firmware: { tidMemorySize: 2 } });
  payment = await server.pay(meter);
  digits = payment.creditToken.token;
});

const base64 = bytes => Buffer.from(bytes).toString('base64');
const stateOf = async paid => (await server.receipt(paid)).creditToken.state;

/** Hands exchanges in as the guest who holds `payment`. */
async function upload(...exchanges) {
  const { body } = await server.call(
    'POST',
    `/payments/${payment.id}/reports`,
    {
      body: {
        exchanges: exchanges.map(({ command, report }) => ({
          command: base64(command),
          report: base64(report),
        })),
      },
    },
  );
  return body.verdicts ?? body.code;
}

async function expectOneCreditEach(count) {
  const { creditTotal, balance } = await meterRow(server, meter);
  expect(creditTotal).toBe(count * 500_02624);
  expect(meter.device.state).toMatchObject({ creditTotal, balance });
  expect(await server.faults()).toEqual([]);
}

test("acceptance 6: a guest's upload delivers the token, at the time the meter took it", async () => {
  server.clock.advance(HOUR_MS);
  const syncedAt = server.clock.now().toISOString();
  const exchange = server.exchangeWith(meter, digits);
  server.clock.advance(DAY_MS);

  expect(await upload(exchange)).toEqual(['Accepted']);

  expect(await server.receipt(payment)).toMatchObject({
    creditedAt: syncedAt,
    creditToken: { state: 'DeliveredBle' },
  });
});

test('T2: of three tokens that answer used, refused and accepted, the first and third are delivered', async () => {
  const forgetful = await addMeter(server, { firmware: { tidMemorySize: 1 } });
  const refused = await server.pay(forgetful);
  const used = await server.pay(forgetful);
  payment = await server.pay(forgetful);
  forgetful.device.keyIn(used.creditToken.token, server.clock.now());
  const three = [used, refused, payment];

  await upload(
    ...three.map(paid =>
      server.exchangeWith(forgetful, paid.creditToken.token),
    ),
  );

  expect(await Promise.all(three.map(stateOf))).toEqual([
    'DeliveredBle',
    'Failed',
    'DeliveredBle',
  ]);
});

test('T4: when the first answer is lost, the retry hears "used" and delivers the token', async () => {
  server.exchangeWith(meter, digits);
  await upload(server.exchangeWith(meter, digits));
  expect(await stateOf(payment)).toBe('DeliveredBle');
  await expectOneCreditEach(1);
});

test('T5: the network and two phones racing give one credit and one notice', async () => {
  const user = await addUser(server, { meters: [meter] });
  const [first, second, third] = [1, 2, 3].map(() =>
    server.exchangeWith(meter, digits),
  );
  await Promise.all([server.hear(meter, second), upload(first), upload(third)]);

  expect(await stateOf(payment)).toMatch(/^Delivered/);
  expect(await server.noticesOf(user)).toHaveLength(1);
  await expectOneCreditEach(1);
});

test('T5: a token delivered by the network stays DeliveredRemote when a phone hears "used"', async () => {
  await server.enter(meter, digits);
  await upload(server.exchangeWith(meter, digits));
  expect(await stateOf(payment)).toBe('DeliveredRemote');
});

test("T7: a phone's word, or another meter's signature, delivers and fails nothing", async () => {
  const neighbour = await addMeter(server);
  const theirs = await server.pay(neighbour);
  const reading = server.exchangeWith(meter);
  const refusal = server.exchangeWith(neighbour, digits);
  const claimsApplied = Uint8Array.from(reading.report);
  claimsApplied.set([3, 0], 1);
  const before = await meterRow(server, meter);

  expect(
    await upload(
      { command: refusal.command, report: reading.report },
      { command: reading.command, report: claimsApplied },
      refusal,
      server.exchangeWith(neighbour, theirs.creditToken.token),
    ),
  ).toEqual(Array(4).fill('Rejected'));
  await server.hear(neighbour, refusal);

  expect([await stateOf(payment), await stateOf(theirs)]).toEqual([
    'Issued',
    'Issued',
  ]);
  expect(await meterRow(server, meter)).toEqual(before);
});

test('T7: a replayed report changes nothing, and an unknown payment takes none', async () => {
  const exchange = server.exchangeWith(meter, digits);
  await upload(exchange);
  const receipt = await server.receipt(payment);
  server.clock.advance(HOUR_MS);

  expect(await upload(exchange)).toEqual(['Repeated']);
  expect(await server.receipt(payment)).toEqual({
    ...receipt,
    meter: { ...receipt.meter, asOf: server.clock.now().toISOString() },
  });

  payment = { id: meter.id };
  expect(await upload(exchange)).toBe('PaymentNotFound');
});

test('T8: an old report after a newer one delivers its token, and the balance does not go back', async () => {
  const old = server.exchangeWith(meter, digits);
  meter.device.burn(1_000, server.clock.now());
  await server.enter(meter, null);

  await upload(old);

  expect(await stateOf(payment)).toBe('DeliveredBle');
  await expectOneCreditEach(1);
});

test.each([
  ['before', ['proof', 'refusal']],
  ['after', ['refusal', 'proof']],
])('proof of delivery that comes %s an "old" wins', async (_when, order) => {
  const proof = server.exchangeWith(meter, digits);
  for (let newer = 0; newer < 2; newer++)
    await server.enter(meter, (await server.pay(meter)).creditToken.token);
  const exchanges = { proof, refusal: server.exchangeWith(meter, digits) };

  for (const name of order) await upload(exchanges[name]);

  expect(await stateOf(payment)).toBe('DeliveredBle');
  await expectOneCreditEach(3);
});

test('a token that was keyed in has no known route, and claims no new balance', async () => {
  meter.device.keyIn(digits, server.clock.now());
  meter.device.burn(1_000, server.clock.now());
  await server.enter(meter, digits);
  expect(await server.receipt(payment)).toMatchObject({
    creditToken: { route: 'Unknown' },
    balanceAfterCredit: null,
  });
  await expectOneCreditEach(1);
});

test('a sync whose proof arrives after the network heard "used" is by Bluetooth, once', async () => {
  const user = await addUser(server, { meters: [meter] });
  const proof = server.exchangeWith(meter, digits);
  await server.enter(meter, digits);
  await upload(proof);
  expect(await server.receipt(payment)).toMatchObject({
    creditToken: { state: 'DeliveredBle', route: 'Bluetooth' },
    balanceAfterCredit: '1000.02624',
  });
  expect(await server.noticesOf(user)).toHaveLength(1);
  await expectOneCreditEach(1);
});
