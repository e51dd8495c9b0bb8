import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
} from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addStaff } from '../testing/testStaff';
import { addUser } from '../testing/testUsers';

let server;
let meter;
let clerk;
beforeAll(async () => {
  server = await startPaymentServer();
  clerk = await addStaff(server, 'Finance');
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
});
afterEach(async () => expect(await server.faults()).toEqual([]));

const give = async (fields, { consumerNumber } = meter) =>
  (
    await clerk.call(
      'POST',
      `/backoffice/consumers/${consumerNumber}/credits`,
      {
        requestId: randomUUID(),
        kind: 'Cash',
        amount: 300,
        note: 'Counter 2',
        ...fields,
      },
    )
  ).body;
const ledger = async () =>
  (
    await server.backOffice(
      'GET',
      `/backoffice/consumers/${meter.consumerNumber}/ledger`,
    )
  ).body.items;

test("L9: cash sent again, at once or later, gives one token, one receipt and one entry in the clerk's name", async () => {
  const requestId = randomUUID();
  const twins = await Promise.all([1, 2, 3].map(() => give({ requestId })));
  const receipt = await give({ requestId });

  expect(twins).toEqual([receipt, receipt, receipt]);
  expect(await ledger()).toMatchObject([
    {
      from: 'Cash',
      to: 'Waiting',
      amount: '300.02624',
      by: clerk.email,
      note: 'Counter 2',
      reference: receipt.reference,
    },
  ]);
  expect(server.sentTo(meter)).toEqual([receipt.token]);
  await server.enter(meter, receipt.token);
  expect(meter.device.state.creditTotal).toBe(300_02624);
  await server.runSweeps();
  expect(
    server.messages.filter(({ text }) => text.includes(receipt.reference)),
  ).toHaveLength(1);
});

test('cash and goodwill are named in the history, and need no gateway', async () => {
  const { token } = await addUser(server, { meters: [meter] });
  await server.simulated.setSwitches({ down: true });
  const cash = await give();
  await give({ kind: 'Goodwill', amount: 25 });
  await server.simulated.setSwitches({ down: false });

  const { body } = await server.call('GET', `/meters/${meter.id}/payments`, {
    token,
  });
  expect(body.items).toMatchObject([
    { method: 'Goodwill', amount: '25.00', status: 'Success' },
    { method: 'Cash', amount: '300.00', status: 'Success' },
  ]);
  await server.sweepAfter(MINUTE_MS);
  expect(server.simulated.payment(cash.gatewayRef).metadata.method).toBe(
    'Cash',
  );
});

test.each([
  [{ amount: 99 }, 'AmountOutOfRange'],
  [{ amount: 300.5 }, 'AmountOutOfRange'],
  [{ kind: 'Goodwill', amount: 0 }, 'AmountOutOfRange'],
  [{ kind: 'Goodwill', amount: 10_001 }, 'AmountOutOfRange'],
  [{ kind: 'Goodwill', note: ' ' }, 'InvalidInput'],
  [{ kind: 'Gateway' }, 'InvalidInput'],
])('%o is refused and changes nothing', async (fields, code) => {
  expect((await give(fields)).code).toBe(code);
  expect(await ledger()).toEqual([]);
});

test('a request id with another amount, kind or customer is refused', async () => {
  const requestId = randomUUID();
  await give({ requestId });
  const replies = [
    await give({ requestId, amount: 400 }),
    await give({ requestId, kind: 'Goodwill' }),
    await give({ requestId }, await addMeter(server)),
  ];
  expect(replies.map(({ code }) => code)).toEqual(
    Array(3).fill('RequestIdReused'),
  );
});

test('cash whose token the meter refuses is refunded without the gateway', async () => {
  meter.device.setKeyExpired(true);
  const { token, reference } = await give();
  await server.enter(meter, token);
  const { body } = await clerk.call(
    'POST',
    `/backoffice/payments/${reference}/refund`,
    { note: 'Handed back' },
  );
  expect(body.status).toBe('Refunded');
  expect(server.gatewayCalls).not.toContain('POST /refunds');
});
