import { DAY_MS } from '@smart-gas-meter/domain/time';
import { moneyTaken } from '@smart-gas-meter/sandbox/gateway/records';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server, { firmware: { tidMemorySize: 1 } });
});
afterEach(async () => expect(await server.faults()).toEqual([]));

const post = async (path, fields) =>
  (
    await server.backOffice('POST', `/backoffice/${path}`, {
      note: 'Checked',
      ...fields,
    })
  ).body;
const refund = ({ reference }) => post(`payments/${reference}/refund`);
const close = ({ reference }) => post(`payments/${reference}/close`);
const remove = creditTotal =>
  post(`meters/${meter.serial}/removal`, { creditTotal });
const keyIn = ({ creditToken }) =>
  meter.device.keyIn(creditToken.token, server.clock.now());
const kept = ({ gatewayRef }) =>
  moneyTaken(server.simulated.payment(gatewayRef));

async function payEach(amounts) {
  const paid = [];
  for (const amount of amounts) paid.push(await server.pay(meter, { amount }));
  return paid;
}

describe('tokens that the meter calls "old"', () => {
  /** Only the first was keyed in before a newer token overtook them all. */
  async function overtaken(...amounts) {
    const older = await payEach(amounts);
    keyIn(older[0]);
    for (const { creditToken } of [await server.pay(meter), ...older])
      await server.enter(meter, creditToken.token);
    return older;
  }

  test('one that had been keyed in is closed, and can then never be refunded', async () => {
    const [payment] = await overtaken(500);
    expect(await close(payment)).toMatchObject({
      tokenState: 'DeliveredRemote',
      failure: null,
      closingNote: 'Checked',
    });
    expect((await server.receipt(payment)).creditedAt).not.toBeNull();
    expect((await refund(payment)).message).toContain('on the meter');
    expect((await close(payment)).code).toBe('NotClosable');
  });

  test("a payment's file offers closing or a refund, whichever its meter's total allows", async () => {
    const offerFor = async ({ reference }) => {
      const { body } = await server.backOffice(
        'GET',
        `/backoffice/payments/${reference}`,
      );
      return ['closable', 'refundable'].filter(offer => body[offer]);
    };
    const [applied, lost] = await overtaken(500, 200);
    const waiting = await server.pay(await addMeter(server));
    expect(await offerFor(applied)).toEqual(['closable']);
    await close(applied);
    expect(await Promise.all([applied, lost, waiting].map(offerFor))).toEqual([
      [],
      ['refundable'],
      [],
    ]);
  });

  test('of two equal ones, only one is closed and only one refunded, whoever races', async () => {
    const both = await overtaken(500, 500);
    for (let round = 0; round < 2; round++)
      await Promise.all([...both.map(close), ...both.map(refund)]);
    expect(both.map(kept).sort()).toEqual([0, 50_000]);
  });

  test("a small one is not closed with a larger one's credit", async () => {
    const [applied, lost] = await overtaken(500, 200);
    expect((await close(lost)).message).toContain("is not this token's");
    expect((await refund(applied)).code).toBe('NotRefundable');
    await close(applied);
    expect((await close(lost)).message).toContain('Refund it');
    expect((await refund(lost)).status).toBe('Refunded');
  });

  test('none is closed while a waiting token could own the credit', async () => {
    const [lost, newer, waiting] = await payEach([500, 500, 500]);
    await server.enter(meter, newer.creditToken.token);
    keyIn(waiting);
    await server.enter(meter, lost.creditToken.token);
    expect((await close(lost)).message).toContain(waiting.reference);
    expect((await close(waiting)).message).toContain('may yet answer');
    await server.enter(meter, waiting.creditToken.token);
    expect((await refund(lost)).status).toBe('Refunded');
  });
});

describe('a dead meter', () => {
  test('once removed, its keyed-in token is closed, the other refunded, and no more money taken', async () => {
    const user = await addUser(server, { meters: [meter] });
    const [applied, lost] = await payEach([500, 200]);
    expect((await refund(lost)).message).toContain('still works');

    const { undelivered } = await remove('500.02');

    expect(undelivered).toMatchObject([
      {
        reference: applied.reference,
        refundable: false,
        meterCreditTotal: '500.02624',
      },
      { reference: lost.reference, removalNote: 'Checked' },
    ]);
    expect((await refund(applied)).code).toBe('NotRefundable');
    expect((await close(applied)).tokenState).toBe('DeliveredRemote');
    expect(await refund(lost)).toMatchObject({
      status: 'Refunded',
      failure: 'MeterRemoved',
    });
    expect([kept(applied), kept(lost)]).toEqual([50_000, 0]);
    expect(await server.waitingOn(meter, user)).toBe('0.00');
    expect((await server.requestPayment(meter)).body.code).toBe('MeterRemoved');
    const sent = server.sentTo(meter).length;
    await server.sweepAfter(DAY_MS);
    expect(server.sentTo(meter)).toHaveLength(sent);
  });

  test('a meter that still reports, or a total that its tokens cannot make, is refused', async () => {
    keyIn(await server.pay(meter));
    await server.enter(meter, null);
    expect((await remove('500.02624')).message).toContain('still reporting');
    server.clock.advance(DAY_MS);
    for (const misread of ['0', '50', '5000'])
      expect((await remove(misread)).message).toContain('500.02624');
  });

  test('one that is heard again is back in service, and its token is no longer refundable', async () => {
    const payment = await server.pay(meter);
    expect((await remove('0')).undelivered[0].refundable).toBe(true);
    await server.enter(meter, null);
    expect((await refund(payment)).message).toContain('still works');
    expect((await server.requestPayment(meter)).status).toBe(200);
  });
});
