import { moneyOf, roundMoney } from '@smart-gas-meter/domain/money';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { Cleanup } from '../../cli/src/demo/cleanup';
import { eventually } from '../demoClient';
import { meters, payments } from './cases.json';
import { releasedDatabase, savedReads, upgrade } from './releasedDemo';
import { replyTo, withDrawnText } from './replyTo';

// Invoices are drawn in this process, where their text can be watched.
vi.mock('../../apps/server/src/statements/invoice/printer', async () => {
  const { invoicePdf } =
    await import('@smart-gas-meter/server/statements/invoice/invoicePdf');
  return { createPrinter: () => ({ print: invoicePdf, close() {} }) };
});

// The tests follow one upgraded demo through its next month, so they run in order.

const DAY_SECONDS = 86_400;
const cleanup = new Cleanup();
const replies = [];
let demo;

beforeAll(async () => {
  const database = await releasedDatabase(cleanup);
  demo = await upgrade(database, cleanup, async still => {
    for (const { request } of savedReads)
      replies.push(await replyTo(still, request));
  });
}, 180_000);
afterAll(() => cleanup.run());

const inBothMonths = (named, name) =>
  ['January', 'February'].map(month => named[`${month}: ${name}`]);
const ownerReads = ({ id, token }, path = '') =>
  demo.must('GET', `/meters/${id}${path}`, { token });
const fileOf = ({ reference }) =>
  demo.backOffice('GET', `/backoffice/payments/${reference}`);
const faults = async () =>
  (await demo.backOffice('GET', '/backoffice/audit')).faults;

/** By the simulated meter's own books. */
const creditSinceUpgrade = async meter =>
  moneyOf((await demo.sandbox.meter(meter)).creditTotal) -
  moneyOf(meter.creditTotal);

async function creditOnceDelivered(meter, { reference }) {
  const { credited } = await eventually(async () => {
    const { items } = await ownerReads(meter, '/tokens');
    const tokens = items.filter(one => one.paymentReference === reference);
    expect(tokens.length).toBeLessThan(2);
    return tokens.find(({ state }) => state === 'DeliveredRemote');
  }, `the delivery of ${reference}`);
  return moneyOf(credited);
}

async function invoiceOf({ token }, { pdfUrl }) {
  const { drawn } = await withDrawnText(() =>
    demo.call('GET', pdfUrl, { token }),
  );
  return label => {
    expect(drawn).toContain(label);
    const figure = drawn[drawn.lastIndexOf(label) + 1];
    return moneyOf(figure.replace('−', '-').replace(/[^\d.-]/g, ''));
  };
}

/** The history now lists abandoned payments last. */
function inTodaysOrder({ path }, reply) {
  if (!path.endsWith('/payments') || !reply.body.items) return reply;
  const isAbandoned = ({ status }) => status === 'Cancelled';
  const items = reply.body.items.toSorted(
    (a, b) => isAbandoned(a) - isAbandoned(b),
  );
  return { ...reply, body: { ...reply.body, items } };
}

/** The lookup now refuses a meter that is out of service. */
const looksUpRemoved = ({ path, body }) =>
  path === '/quickpay/lookup' &&
  inBothMonths(meters, 'removed').some(
    meter => meter.consumerNumber === body.consumerNumber,
  );

test('with the sessions of the release, every field of every reply reads the same', () => {
  expect(replies).toHaveLength(771);
  savedReads.forEach(({ request, reply }, index) =>
    expect
      .soft(replies[index], request.path)
      .toMatchObject(
        looksUpRemoved(request)
          ? { status: 409, body: { code: 'MeterRemoved' } }
          : inTodaysOrder(request, reply),
      ),
  );
});

test('the audit lists the open discrepancy, and nothing once that is resolved', async () => {
  const payment = payments['February: wrong amount'];
  expect(await faults()).toMatchObject([
    { kind: 'Discrepancy', reference: payment.reference },
  ]);
  const { gatewayRef } = await fileOf(payment);
  await demo.backOffice(
    'POST',
    `/backoffice/discrepancies/${gatewayRef}/resolve`,
    { note: 'Returned at the gateway.' },
  );
  expect(await faults()).toEqual([]);
});

test('open payments end as the gateway says, and each paid one is credited once', async () => {
  const meter = meters['Open payments'];
  await demo.sandbox.settle(payments.Pending, 'Success', 3);
  await demo.sandbox.advanceClock(20 * 60);
  const paidFor =
    (await creditOnceDelivered(meter, payments.Pending)) +
    (await creditOnceDelivered(meter, payments['Paid, webhook lost']));
  expect(await creditSinceUpgrade(meter)).toBe(paidFor);
  expect((await fileOf(payments['Never attempted'])).status).toBe('Cancelled');
});

test.each(['January', 'February'])(
  'tokens waiting since %s reach their meter once, and keyed-in ones add nothing',
  async month => {
    const deliver = async (meter, names) => {
      await demo.sandbox.setMeter(meter, { online: true });
      let total = 0;
      for (const name of names)
        total += await creditOnceDelivered(
          meter,
          payments[`${month}: ${name}`],
        );
      expect(moneyOf((await ownerReads(meter)).waitingCredit)).toBe(0);
      return total;
    };
    const waiting = meters[`${month}: waiting`];
    const paidFor = await deliver(waiting, [
      'waiting',
      'waiting, from a guest',
    ]);
    expect(await creditSinceUpgrade(waiting)).toBe(paidFor);

    const keyedIn = meters[`${month}: keyed in`];
    await deliver(keyedIn, [
      'keyed in, and in the reported total',
      'keyed in, unknown to the server',
    ]);
    expect(await creditSinceUpgrade(keyedIn)).toBe(0);
    expect(await faults()).toEqual([]);
  },
);

test('staff can refund stranded credit, unless it was keyed in', async () => {
  const ask = ({ reference }, action) =>
    demo.call('POST', `/backoffice/payments/${reference}/${action}`, {
      token: demo.backOfficeKey,
      body: { note: 'Settled after the upgrade.' },
    });
  for (const payment of inBothMonths(payments, 'stranded, keyed in')) {
    expect((await ask(payment, 'refund')).body.code).toBe('NotRefundable');
    expect((await ask(payment, 'close')).status).toBe(200);
  }
  for (const name of [
    'stranded',
    'token failed',
    'refund failed',
    'refunded',
  ]) {
    for (const payment of inBothMonths(payments, name))
      expect((await ask(payment, 'refund')).body.status, name).toBe('Refunded');
  }
  for (const name of ['removed', 'expired key']) {
    for (const meter of inBothMonths(meters, name)) {
      expect(moneyOf((await ownerReads(meter)).waitingCredit), name).toBe(0);
      expect(await creditSinceUpgrade(meter), name).toBe(0);
    }
  }
  expect(await faults()).toEqual([]);
});

test('a customer signs in to the same account, and tops up with the stored keys', async () => {
  const meter = meters['January: unrecorded credit'];
  const customer = await demo.addCustomer(meter.mobile);
  const { creditToken } = await demo.topUp(meter, 500, customer);
  expect(await creditSinceUpgrade(meter)).toBe(moneyOf(creditToken.credited));
  expect((await customer.must('GET', `/meters/${meter.id}`)).balance).toBe(
    (await demo.sandbox.meter(meter)).balance,
  );
});

test("February's statements open where January's closed, and state the credit that the meters took", async () => {
  await demo.sandbox.advanceClock(28 * DAY_SECONDS);
  const february = {};
  for (const [name, meter] of Object.entries(meters)) {
    const [next, last] = (await ownerReads(meter, '/statements')).items;
    expect(next.month, name).toBe('2027-02');
    if (!/^(January|A year)/.test(name)) continue;
    expect(last.month, name).toBe('2027-01');
    february[name] = await invoiceOf(meter, next);
    expect(february[name]('Opening balance'), name).toBe(
      (await invoiceOf(meter, last))('Closing balance'),
    );
  }
  for (const name of [
    'waiting',
    'unrecorded credit',
    'closed by staff',
    'expired key',
    'network',
  ]) {
    const key = `January: ${name}`;
    expect(february[key]('Credit added'), key).toBe(
      roundMoney(await creditSinceUpgrade(meters[key])),
    );
  }
  expect(await faults()).toEqual([]);
});
