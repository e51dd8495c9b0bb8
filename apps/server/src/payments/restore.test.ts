import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { GatewayFault } from '../adapters/gateway/paymentGateway';
import { takeBackup } from '../testing/testBackup';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';
import { rebuildOrList } from './rebuild';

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
  await server.sweepAfter(15 * MINUTE_MS);
  expect((await acceptCredit()).message).toContain(payment.reference);

  expect(server.sentTo(meter)).toEqual([digits, digits]);
  expect(await server.waitingOn(meter, user)).toBe('0.00');
  await server.enter(meter, digits);
  expect((await server.receipt(payment)).creditToken.state).toBe(
    'DeliveredRemote',
  );
  expect(meter.device.state.creditTotal).toBe(500_02624);
  expect(await server.faults()).toEqual([]);
});

const keyIn = ({ creditToken }) =>
  meter.device.keyIn(creditToken.token, server.clock.now());
const post = async (path, fields) =>
  (
    await server.backOffice('POST', `/backoffice/${path}`, {
      note: 'After the restore',
      ...fields,
    })
  ).body;

/** Nobody helps: sweeps run, and the meter answers. */
async function expectMeterToEndWith(creditTotal) {
  for (let round = 0; round < 2; round++) {
    await server.runSweeps();
    await server.deliverAll(meter);
  }
  expect(meter.device.state.creditTotal).toBe(creditTotal);
  const { body } = await server.backOffice(
    'GET',
    '/backoffice/undelivered-credit',
  );
  expect([body.items, await server.faults()]).toEqual([[], []]);
}

test('400 paid several times before a restore and again after it all arrives once, each under its own TID', async () => {
  const restore = await takeBackup(server);
  const paid = [];
  while (paid.length < 4) paid.push(await payAndDeliver({ amount: 400 }));
  await restore();

  for (const amount of [400, 150])
    paid.push(await server.pay(meter, { amount }));

  expect(new Set(paid.map(one => one.creditToken.tid)).size).toBe(6);
  await expectMeterToEndWith(5 * 400_02624 + 150_00624);
});

test("an offline meter's payment comes back from the gateway weeks later, with its receipt and its digits", async () => {
  await server.runSweeps();
  const restore = await takeBackup(server);
  const paid = await server.pay(meter, { amount: 350 });
  server.clock.advance(20 * DAY_MS);
  await restore();
  await server.runSweeps();

  expect(await server.receipt(paid)).toMatchObject({
    id: paid.id,
    reference: paid.reference,
    status: 'Success',
    creditToken: { token: paid.creditToken.token, state: 'Issued' },
  });
  keyIn(paid);
  await expectMeterToEndWith(350_02624);
});

test('payments begun in a flood and paid out of order get their own digits again, in the backup or not', async () => {
  for (let count = 0; count < 5; count++) await server.startPayment(meter);
  const begun = [await server.startPayment(meter, { amount: 200 })];
  const restore = await takeBackup(server);
  for (const amount of [300, 700])
    begun.unshift(await server.startPayment(meter, { amount }));
  const digits = async () => {
    const receipts = await Promise.all(begun.map(one => server.receipt(one)));
    return receipts.map(({ creditToken }) => creditToken.token);
  };
  for (const payment of begun) {
    server.clock.advance(3 * MINUTE_MS);
    await server.gatewaySays(payment, 'Success');
  }
  const before = await digits();
  meter.device.keyIn(before[2], server.clock.now());

  await restore();
  await server.runSweeps();
  await server.pay(meter);

  expect(await digits()).toEqual(before);
  await expectMeterToEndWith(1_700_00000 + 4 * 2624);
});

test('a gateway that is down at the start loses nothing, and cash goes on meanwhile', async () => {
  const restore = await takeBackup(server);
  await payAndDeliver();
  await restore();
  await server.simulated.setSwitches({ down: true });
  await server.dropConnections();
  await server.runSweeps();
  const cash = { requestId: randomUUID(), kind: 'Cash', amount: 300 };
  await post(`consumers/${meter.consumerNumber}/credits`, cash);
  await server.deliverAll(meter);
  expect((await acceptCredit()).code).toBe('GatewayUnavailable');

  await server.simulated.setSwitches({ down: false });
  await expectMeterToEndWith(500_02624 + 300_02624);
});

test.each([
  [500, 'on the meter'],
  [200, 'on the meter'],
  [700, 'on the meter'],
  [500, 'still waiting'],
  [200, 'still waiting'],
])(
  '%d paid under the TID of a forgotten 500 that is %s gets one successor, through a second restore too',
  async (amount, where) => {
    const restore = await takeBackup(server);
    const forgotten = await server.pay(meter);
    if (where === 'on the meter') keyIn(forgotten);
    await restore();

    const listing = vi
      .spyOn(server.gateway, 'listPayments')
      .mockImplementation(() => {
        throw new GatewayFault('Only its list is down');
      });
    const { creditToken } = await payAndDeliver({ amount });
    listing.mockRestore();

    expect(creditToken.tid).toBe(forgotten.creditToken.tid);
    const both = 500_02624 + amount * 100_000 + 2624;
    await expectMeterToEndWith(both);
    await restore();
    await expectMeterToEndWith(both);
  },
);

test.each(['before', 'after'])(
  'a refund that the backup forgot, of a payment made %s it, does not become gas too',
  async when => {
    let restore = when === 'after' && (await takeBackup(server));
    meter.device.setKeyExpired(true);
    const paid = await server.pay(meter);
    restore ||= await takeBackup(server);
    await server.deliverAll(meter);
    await post(`payments/${paid.reference}/refund`);
    meter.device.setKeyExpired(false);

    await restore();

    await expectMeterToEndWith(0);
    expect((await server.receipt(paid)).status).toBe('Refunded');
    expect(server.simulated.payment(paid.gatewayRef).refunds).toHaveLength(1);
  },
);

test('a payment for a meter that the backup lacks is listed, and settles once the meter is registered again', async () => {
  const restore = await takeBackup(server);
  meter = await addMeter(server);
  const paid = await payAndDeliver();
  await restore();
  await server.runSweeps();
  const { body } = await server.backOffice('GET', '/backoffice/discrepancies');
  const { serial, consumerNumber } = meter;
  expect(body.items).toMatchObject([
    { kind: 'UnknownMeter', serial, reference: paid.reference },
  ]);

  const { decoderKey, receiptKey } = meter.device.state;
  await addMeter(server, { serial, consumerNumber, decoderKey, receiptKey });

  await expectMeterToEndWith(500_02624);
  expect((await server.receipt(paid)).creditToken.token).toBe(
    paid.creditToken.token,
  );
});

test('forgotten cash shows in the audit, keeps its TID, and gets the same digits when staff credit it', async () => {
  const restore = await takeBackup(server);
  const cash = await post(`consumers/${meter.consumerNumber}/credits`, {
    requestId: randomUUID(),
    kind: 'Cash',
    amount: 500,
  });
  await restore();
  await server.runSweeps();
  expect(await faultKinds()).toEqual(['LostCredit']);
  expect((await server.pay(meter)).creditToken.token).not.toBe(cash.token);

  const { payment } = await post(`discrepancies/${cash.reference}/credit`);
  // As a read of the gateway's list does, if it began just before that.
  await rebuildOrList(
    server.services,
    await server.gateway.read(cash.gatewayRef),
  );

  expect(payment).toMatchObject({ method: 'Cash', token: cash.token });
  await expectMeterToEndWith(2 * 500_02624);
});

test('forgotten cash that its till sends again gets its old digits', async () => {
  const restore = await takeBackup(server);
  const request = { requestId: randomUUID(), kind: 'Cash', amount: 500 };
  const send = fields =>
    post(`consumers/${meter.consumerNumber}/credits`, {
      ...request,
      ...fields,
    });
  const cash = await send();
  await server.deliverAll(meter);
  await restore();

  expect((await send({ amount: 400 })).code).toBe('RequestIdReused');
  expect(await send()).toMatchObject({
    reference: cash.reference,
    token: cash.token,
  });
  await expectMeterToEndWith(500_02624);
});

test.each(['Pending', 'Failed'])(
  'a success that the backup has as %s cannot be accepted as credit with no record',
  async outcome => {
    const payment = await server.startPayment(meter);
    await server.gatewaySays(payment, outcome);
    const restore = await takeBackup(server);
    await server.gatewaySays(payment, 'Success');
    await server.deliverAll(meter);
    await restore();
    await server.deliverAll(meter);

    expect((await acceptCredit()).message).toContain(payment.reference);
    await expectMeterToEndWith(500_02624);
  },
);

/** Credit from another vendor, of which neither we nor the gateway know. */
async function keyInForeignCredit(tid) {
  const { digits } = await server.tokenIssuer.issue(meter, tid, 500_00000);
  meter.device.keyIn(digits, server.clock.now());
}

test('credit with no record anywhere fails the audit until it is accepted, and a keyed-in token is still recognised', async () => {
  await keyInForeignCredit(meter.lastTid + 100);
  await server.enter(meter, null);
  const paid = await server.pay(meter, { amount: 200 });
  keyIn(paid);
  await server.deliverAll(meter);
  expect((await server.receipt(paid)).creditToken.route).toBe('Unknown');
  expect(await faultKinds()).toEqual(['MoreCreditThanIssued']);

  expect(await acceptCredit()).toEqual({ accepted: '500.02624' });
  expect((await acceptCredit()).code).toBe('CannotAccept');
  await expectMeterToEndWith(500_02624 + 200_02624);
});

test('"used" with a total that nothing explains is not a delivery, and earns no successor until it is explained', async () => {
  const paid = await server.pay(meter, { amount: 200 });
  await keyInForeignCredit(paid.creditToken.tid);
  await server.deliverAll(meter);
  await server.runSweeps();
  expect((await server.receipt(paid)).creditToken).toMatchObject({
    id: paid.creditToken.id,
    state: 'Failed',
  });

  await acceptCredit({ amount: '500' });
  await expectMeterToEndWith(500_02624 + 200_02624);
});

test("a token whose TID was taken is not counted as delivered on the strength of its neighbour's credit", async () => {
  const { creditToken } = await payAndDeliver();
  await keyInForeignCredit(creditToken.tid + 1);
  await server.enter(meter, null);
  await acceptCredit();
  const slow = await server.startPayment(meter, { amount: 200 });
  await payAndDeliver({ amount: 200 });

  await server.gatewaySays(slow, 'Success');

  await expectMeterToEndWith(2 * 500_02624 + 2 * 200_02624);
});

test('unrecorded credit that hides whether a failed token was applied is accepted by its amount', async () => {
  meter = await addMeter(server, { firmware: { tidMemorySize: 1 } });
  const lost = await server.pay(meter, { amount: 200 });
  await keyInForeignCredit(lost.creditToken.tid + 1);
  await server.enter(meter, lost.creditToken.token);
  const act = verb => post(`payments/${lost.reference}/${verb}`);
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
