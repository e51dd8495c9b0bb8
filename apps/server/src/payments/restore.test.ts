import { DAY_MS, later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { devices } from '../devices/tables';
import { takeBackup } from '../testing/testBackup';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
let user;
beforeEach(async () => {
  server = await startPaymentServer();
  meter = await addMeter(server);
  user = await addUser(server, { meters: [meter] });
});
afterEach(() => server.close());

async function payAndDeliver(fields) {
  const payment = await server.pay(meter, fields);
  await server.enter(meter, payment.creditToken.token);
  return server.receipt(payment);
}

const faultKinds = async () => (await server.faults()).map(({ kind }) => kind);
const acceptCredit = async body =>
  (
    await server.backOffice(
      'POST',
      `/backoffice/meters/${meter.serial}/accept-credit`,
      body,
    )
  ).body;

test('a payment that was Pending in the backup gets the same digits again, and the meter is credited once', async () => {
  const payment = await server.startPayment(meter);
  const restore = await takeBackup(server);
  await server.gatewaySays(payment, 'Success');
  const [digits] = server.sentTo(meter);
  await server.enter(meter, digits);

  await restore();
  await server.enter(meter, null);
  expect((await acceptCredit()).message).toContain(payment.reference);
  await server.sweepAfter(15 * MINUTE_MS);

  expect(server.sentTo(meter)).toEqual([digits, digits]);
  expect(await server.waitingOn(meter, user)).toBe('0.00');
  await server.enter(meter, digits);
  expect((await server.receipt(payment)).creditToken.state).toBe(
    'DeliveredRemote',
  );
  expect(meter.device.state.creditTotal).toBe(500_02624);
  expect(await server.faults()).toEqual([]);
});

test('a payment begun in a flood, with no TID in the backup, fails the audit if it is credited again', async () => {
  const floodUpToNow = () =>
    server.db
      .update(devices)
      .set({ lastTid: tidAt(later(server.clock.now(), DAY_MS)) });
  await floodUpToNow();
  const payment = await server.startPayment(meter);
  const restore = await takeBackup(server);
  server.clock.advance(5 * MINUTE_MS);
  await floodUpToNow();
  await server.gatewaySays(payment, 'Success');
  await server.enter(meter, server.sentTo(meter).at(-1));

  await restore();
  await server.sweepAfter(15 * MINUTE_MS);
  await server.enter(meter, server.sentTo(meter).at(-1));

  expect(await faultKinds()).toEqual(['MoreCreditThanIssued']);
});

test('credit from a payment that the backup never knew fails the audit until the back office accepts it', async () => {
  const restore = await takeBackup(server);
  await payAndDeliver();
  await restore();
  server.clock.advance(10 * MINUTE_MS);
  await server.enter(meter, null);
  expect(await faultKinds()).toEqual(['MoreCreditThanIssued']);

  expect(await acceptCredit()).toEqual({ accepted: '500.02624' });
  expect((await acceptCredit()).code).toBe('CannotAccept');

  await server.pay(meter, { amount: 200 });
  expect(await server.waitingOn(meter, user)).toBe('200.02624');
  expect(await server.faults()).toEqual([]);
});

test.each([500, 200])(
  'a forgotten TID reserved again for %d is not taken for a delivery, and its payer is refunded',
  async amount => {
    const restore = await takeBackup(server);
    const forgotten = await payAndDeliver();
    await restore();
    await server.enter(meter, null);

    const { creditToken, reference } = await payAndDeliver({ amount });

    expect(creditToken).toMatchObject({
      tid: forgotten.creditToken.tid,
      state: 'Failed',
    });
    const { body } = await server.backOffice(
      'POST',
      `/backoffice/payments/${reference}/refund`,
      { note: 'After the restore' },
    );
    expect(body).toMatchObject({ failure: 'TidTaken', status: 'Refunded' });
    await acceptCredit();
    expect(await server.faults()).toEqual([]);
  },
);

test('forgotten credit that hides whether a failed token was applied is accepted by its amount', async () => {
  meter = await addMeter(server, { firmware: { tidMemorySize: 1 } });
  const lost = await server.pay(meter, { amount: 200 });
  const restore = await takeBackup(server);
  await payAndDeliver();
  await restore();
  await server.enter(meter, lost.creditToken.token);
  const act = async verb =>
    (
      await server.backOffice(
        'POST',
        `/backoffice/payments/${lost.reference}/${verb}`,
        { note: 'After the restore' },
      )
    ).body;
  expect((await act('refund')).code).toBe('NotRefundable');
  expect((await act('close')).code).toBe('NotClosable');
  expect((await acceptCredit()).message).toContain(lost.reference);
  expect((await acceptCredit({ amount: '450' })).code).toBe('CannotAccept');

  expect(await acceptCredit({ amount: '500' })).toEqual({
    accepted: '500.02624',
  });

  expect((await act('refund')).status).toBe('Refunded');
  expect(await server.faults()).toEqual([]);
});

test("a forgotten TID that a meter's report names is not reserved again", async () => {
  const restore = await takeBackup(server);
  const forgotten = await server.pay(meter);
  await restore();
  await server.enter(meter, forgotten.creditToken.token, 'bluetooth');

  const { creditToken } = await payAndDeliver();

  expect(creditToken.tid).toBeGreaterThan(forgotten.creditToken.tid);
  expect(creditToken.state).toBe('DeliveredRemote');
});
