import { creditPosition } from '@smart-gas-meter/domain/creditPosition';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
let owner;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server, { balance: '-40' });
  owner = await addUser(server, { meters: [meter] });
});

const lookUp = async () =>
  (
    await server.call('POST', '/quickpay/lookup', {
      body: { consumerNumber: meter.consumerNumber },
    })
  ).body;
const detail = async () =>
  (await server.call('GET', `/meters/${meter.id}`, { token: owner.token }))
    .body;
const nextStep = view => creditPosition({ views: [view] }).nextStep;

test('credit that waits is told to a second payer, the owner and the receipt alike', async () => {
  expect(nextStep(await lookUp())).toBe('Pay');
  const payment = await server.pay(meter);
  for (const view of [await lookUp(), await detail(), payment.meter]) {
    expect(view).toMatchObject({
      balance: '-40.00',
      waitingCredit: '500.02624',
      issuedTokenIds: [payment.creditToken.id],
      needsSupplier: false,
    });
    expect(nextStep(view)).toBe('DeliverCredit');
  }
});

test('only a paid receipt gives the lifetime total', async () => {
  expect((await server.startPayment(meter)).meter.creditTotal).toBeUndefined();
  expect((await server.pay(meter)).meter.creditTotal).toBe('0.00');
});

test('an expired key needs the supplier until staff settle the token, and a guest is not told why', async () => {
  meter.device.setKeyExpired(true);
  const payment = await server.pay(meter);
  await server.enter(meter, payment.creditToken.token);
  const guest = await lookUp();
  expect(guest).toMatchObject({
    needsSupplier: true,
    waitingCredit: '0.00',
    issuedTokenIds: [],
  });
  expect(JSON.stringify(guest)).not.toMatch(/refus|reason/i);
  expect(await detail()).toMatchObject({
    supplierReason: 'RefusesCredit',
    refusedCredit: '500.02624',
  });

  await server.backOffice(
    'POST',
    `/backoffice/payments/${payment.reference}/refund`,
    { note: 'New key loaded' },
  );
  expect((await lookUp()).needsSupplier).toBe(false);
});

test('tamper needs the supplier', async () => {
  meter.device.setTamper(true);
  await server.enter(meter, null);
  expect(nextStep(await lookUp())).toBe('AskSupplier');
  expect((await detail()).supplierReason).toBe('Tamper');
});

test('a removed meter is refused at the lookup', async () => {
  await server.backOffice(
    'POST',
    `/backoffice/meters/${meter.serial}/removal`,
    { note: 'Burnt out', creditTotal: '0' },
  );
  expect((await lookUp()).code).toBe('MeterRemoved');
  expect((await detail()).supplierReason).toBe('MeterRemoved');
});
