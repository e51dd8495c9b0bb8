import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { settlementFile } from '@smart-gas-meter/sandbox/gateway/lists';
import { moneyTaken } from '@smart-gas-meter/sandbox/gateway/records';
import { addMeter } from '@smart-gas-meter/server/testing/testMeters';
import { startPaymentServer } from '@smart-gas-meter/server/testing/testPayments';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';
import { run } from '../../../testing/backOfficeDesk';

let server;
let folder;
let meter;
beforeAll(async () => {
  server = await startPaymentServer();
  folder = await mkdtemp(join(tmpdir(), 'settlements-'));
  vi.stubEnv('SERVER_URL', server.url);
  vi.stubEnv('BACKOFFICE_KEY', server.settings.BACKOFFICE_KEY);
});
afterAll(async () => {
  vi.unstubAllEnvs();
  await server.close();
  await rm(folder, { recursive: true });
});
beforeEach(async () => {
  server.clock.advance(DAY_MS);
  meter = await addMeter(server);
});
afterEach(async () => expect(await server.faults()).toEqual([]));

async function reconcile(text, ...options) {
  const file = join(folder, 'settlement.csv');
  await writeFile(file, text);
  return run('reconcile', file, ...options);
}
const atGateway = ({ gatewayRef }) => server.simulated.payment(gatewayRef);
const fileOf = (...payments) => settlementFile(payments.map(atGateway));
const ask = async ({ gatewayRef }, act, fields) =>
  (
    await server.backOffice(
      'POST',
      `/backoffice/discrepancies/${gatewayRef}/${act}`,
      { note: 'In the file', ...fields },
    )
  ).body;

const listed = async () =>
  (await server.backOffice('GET', '/backoffice/discrepancies')).body.items;

/** Gives the kind of each entry, which can be neither credited nor refunded. */
async function resolveAll() {
  const kinds = {};
  for (const entry of await listed()) {
    for (const act of ['credit', 'refund'])
      expect((await ask(entry, act)).code).toBe('CannotSettle');
    kinds[entry.reference] = (await ask(entry, 'resolve')).kind;
  }
  return kinds;
}

async function takenAfterCancel() {
  const payment = await server.cancel(await server.startPayment(meter));
  await server.simulated.bankTakesMoney(payment.gatewayRef);
  const { out, status } = await reconcile(fileOf(payment));
  expect([status, out]).toEqual([
    1,
    expect.stringContaining(`${payment.reference}  NotCredited`),
  ]);
  return payment;
}

test('a file agrees by either reference, as a clerk might save it', async () => {
  const [one, other] = [
    await server.pay(meter, { amount: 1_500 }),
    await server.pay(meter),
  ];
  await server.cancel(await server.startPayment(meter));
  expect(
    (await run('credit', 'cash', meter.consumerNumber, 'Rs 300')).out,
  ).toMatch(/Kind +Cash[^]*Digits +\d{20}/);

  const { out, status } = await reconcile(
    `Amount,Reference\n"₹1,500.00", ${one.reference.toLowerCase()}\n500,${other.gatewayRef}\n2000,Grand Total\n`,
  );
  expect([status, out]).toEqual([0, expect.stringContaining('agree')]);
});

test('each difference is named, both ways, and waits for a person once', async () => {
  const paid = [];
  while (paid.length < 4) paid.push((await server.pay(meter)).reference);
  const [short, twice, returned, missing] = paid;
  const rows = [
    `${short},450`,
    `${twice},500`,
    `${twice},500`,
    `${returned},-500`,
    'ORDER-77,120',
  ];

  const file = `reference,amount\n${rows.join('\n')}`;
  const { out, status } = await reconcile(file, '--json');

  expect(status).toBe(1);
  expect(
    Object.fromEntries(
      JSON.parse(out).differences.map(({ reference, kind }) => [
        reference,
        kind,
      ]),
    ),
  ).toEqual({
    [short]: 'WrongAmount',
    [twice]: 'WrongAmount',
    [returned]: 'TakenBack',
    [missing]: 'NotSettled',
    'ORDER-77': 'UnknownPayment',
  });

  await reconcile(file);
  expect((await server.faults()).map(fault => fault.reference).sort()).toEqual(
    [short, twice, returned, 'ORDER-77'].sort(),
  );
  expect(await resolveAll()).toEqual({
    [short]: 'WrongAmountInFile',
    [twice]: 'WrongAmountInFile',
    [returned]: 'TakenBackInFile',
    'ORDER-77': 'UnknownPaymentInFile',
  });
  await reconcile(file);
  expect(await listed()).toEqual([]);
});

test('the days can be given, and a bad row or date stops the comparison', async () => {
  const { reference } = await server.pay(meter);
  const from = server.calendar.dateOf(server.clock.now());
  server.clock.advance(DAY_MS);
  const file = fileOf(await server.pay(meter));

  expect((await reconcile(file)).status).toBe(0);
  expect((await reconcile(file, '--from', from)).out).toContain(
    `${reference}  NotSettled`,
  );
  expect((await reconcile(file, '--from', 'Monday')).err).toContain('from');
  expect((await reconcile(file, '--to', '9999-12-31')).err).toContain(
    'to: is out of range',
  );
  expect(await reconcile(`${file},20\n`)).toMatchObject({
    status: 1,
    out: '',
    err: expect.stringContaining('line 3: reference is empty'),
  });
});

test('P17: money that the bank took after a cancel is credited by staff, once', async () => {
  const payment = await takenAfterCancel();
  expect(await server.faults()).toMatchObject([
    { reference: payment.reference },
  ]);

  const { out } = await run(
    'payments',
    'credit',
    payment.reference,
    'In the file',
  );

  const { status, creditToken } = await server.receipt(payment);
  expect([status, out]).toEqual([
    'Success',
    expect.stringContaining(creditToken.token),
  ]);
  expect((await ask(payment, 'credit')).code).toBe('AlreadySettled');
  expect((await reconcile(fileOf(payment))).status).toBe(0);
  await server.gatewaySays(payment, 'Success');
  expect(server.sentTo(meter)).toEqual([creditToken.token]);
});

test('P17: it can be refunded instead, at the processor, and then never becomes gas', async () => {
  const payment = await takenAfterCancel();
  const giveBack = (...options) =>
    run('payments', 'give-back', payment.reference, 'Asked for', ...options);
  expect((await giveBack()).err).toContain('Refund it at the processor');
  expect((await giveBack('--by-hand')).out).toBe('Refunded.\n');

  await server.gatewaySays(payment, 'Success');
  expect((await ask(payment, 'credit')).code).toBe('AlreadySettled');
  expect([
    (await server.receipt(payment)).status,
    server.sentTo(meter),
  ]).toEqual(['Refunded', []]);
});

test.each([
  ['500', '-500'],
  ['-500', '500'],
])(
  'money that the processor returned by itself cannot be credited, in files of %s and then %s',
  async (...amounts) => {
    const payment = await server.cancel(await server.startPayment(meter));
    let last;
    for (const amount of amounts)
      last = await reconcile(
        `reference,amount\n${payment.reference},${amount}`,
      );

    expect((await ask(payment, 'credit')).code).toBe('AlreadySettled');
    expect(last.status).toBe(0);
  },
);

test.each([['50000'], ['500', '500']])(
  'more than was asked, as in paise or with an unsigned refund, cannot be credited: %#',
  async (...amounts) => {
    const payment = await server.cancel(await server.startPayment(meter));
    const rows = amounts.map(amount => `${payment.reference},${amount}`);
    const { out } = await reconcile(`reference,amount\n${rows.join('\n')}`);
    expect(out).toContain(`${payment.reference}  WrongAmount`);
    expect((await ask(payment, 'credit')).code).toBe('NotFound');
    expect(Object.keys(await resolveAll())).toHaveLength(amounts.length - 1);
  },
);

async function paidUnknown() {
  const gatewayRef = `pay_for_${meter.serial}`;
  await server.simulated.create(
    { id: gatewayRef, amount: 20_000, currency: 'INR' },
    900,
  );
  await server.gatewaySays({ gatewayRef }, 'Success');
  return { gatewayRef };
}

async function paidShort() {
  const payment = await server.startPayment(meter);
  await server.gatewaySays(payment, 'Success', { amountReceived: 20_000 });
  return payment;
}

test('a short payment that is also in a file is still refunded through the gateway', async () => {
  const payment = await paidShort();
  await reconcile(fileOf(payment));
  expect((await ask(payment, 'refund')).outcome).toBe('Refunded');
});

test.each([takenAfterCancel, paidShort, paidUnknown])(
  'of clerks who race to credit and refund, one succeeds: %#',
  async arise => {
    const money = await arise();
    const fields = {
      consumerNumber: meter.consumerNumber,
      byHand: arise === takenAfterCancel,
    };
    const replies = await Promise.all(
      ['refund', 'credit', 'credit'].map(act => ask(money, act, fields)),
    );
    const outcomes = replies.flatMap(({ outcome }) => outcome ?? []);
    expect(outcomes).toEqual([
      server.sentTo(meter).length ? 'Credited' : 'Refunded',
    ]);
  },
);

test.each([paidShort, paidUnknown])(
  'a credit is for the money that came, and a declined refund can be tried again: %#',
  async arise => {
    const { payment } = await ask(await arise(), 'credit', {
      consumerNumber: meter.consumerNumber,
    });
    expect(payment).toMatchObject({ amount: '200.00', credited: '200.02624' });

    meter = await addMeter(server);
    const money = await arise();
    await server.simulated.setSwitches({ refundStatus: 'failed' });
    expect((await ask(money, 'refund')).code).toBe('RefundFailed');
    await server.simulated.setSwitches({ refundStatus: 'succeeded' });
    if (money.reference)
      await run('payments', 'refund', money.reference, 'Again');
    else await ask(money, 'refund');
    expect(moneyTaken(atGateway(money))).toBe(0);
  },
);
