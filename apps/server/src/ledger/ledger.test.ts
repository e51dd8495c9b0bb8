import { moneyOf, wholeMoney } from '@smart-gas-meter/domain/money';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { moneyTaken } from '@smart-gas-meter/sandbox/gateway/records';
import { creditedFor, gasCreditToken } from '@smart-gas-meter/sts/creditToken';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
beforeAll(async () => void (server = await startPaymentServer()));
afterAll(() => server.close());

const forgetfulMeter = () =>
  addMeter(server, { firmware: { tidMemorySize: 1 } });
const staff = async (path, fields) =>
  (
    await server.backOffice('POST', `/backoffice/${path}`, {
      note: 'Checked',
      ...fields,
    })
  ).body;
const sum = counts => counts.reduce((a, b) => a + b, 0);

/** Oldest first, read a few at a time. */
async function ledgerOf({ consumerNumber }) {
  const entries = [];
  let cursor;
  do {
    const { body } = await server.backOffice(
      'GET',
      `/backoffice/consumers/${consumerNumber}/ledger?limit=4${cursor ? `&cursor=${cursor}` : ''}`,
    );
    entries.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return entries.reverse();
}

test('the ledger says where each payment went, and on whose word', async () => {
  const meter = await forgetfulMeter();
  const [closed, refunded, delivered] = [
    await server.pay(meter, { amount: 500 }),
    await server.pay(meter, { amount: 200 }),
    await server.pay(meter, { amount: 100 }),
  ];
  meter.device.keyIn(closed.creditToken.token, server.clock.now());
  for (const { creditToken } of [delivered, closed, refunded])
    await server.enter(meter, creditToken.token);
  await staff(`payments/${closed.reference}/close`);
  await staff(`payments/${refunded.reference}/refund`);

  const paid = { from: 'Gateway', to: 'Waiting', cause: 'Paid', by: 'gateway' };
  const byStaff = { from: 'Waiting', by: 'key', note: 'Checked' };
  expect(await ledgerOf(meter)).toMatchObject([
    {
      ...paid,
      reference: closed.reference,
      amount: '500.02624',
      rounding: '0.02624',
    },
    { ...paid, reference: refunded.reference, serial: meter.serial },
    { ...paid, reference: delivered.reference },
    {
      reference: delivered.reference,
      to: 'Meter',
      cause: 'Delivered',
      by: 'meter',
    },
    {
      ...byStaff,
      reference: closed.reference,
      to: 'Meter',
      cause: 'ClosedByStaff',
    },
    { ...byStaff, reference: refunded.reference, to: 'Refunded' },
  ]);
});

test('an unknown consumer number has no ledger', async () => {
  const { body } = await server.backOffice(
    'GET',
    '/backoffice/consumers/1234567890/ledger',
  );
  expect(body.code).toBe('MeterNotFound');
});

test('the database refuses what the records must never hold', async () => {
  const [meter, other] = [await addMeter(server), await addMeter(server)];
  await server.pay(meter);
  const entry =
    'supply_id, device_id, at, amount, from_place, to_place, cause, cause_key, actor';
  const refusals = [
    [
      'supplies_one_open_for_a_number',
      `update supplies set consumer_number = '${meter.consumerNumber}' where id = '${other.id}'`,
    ],
    [
      'installations_one_place_for_a_device',
      `update installations set device_id = '${meter.deviceId}' where supply_id = '${other.id}'`,
    ],
    [
      'installations_one_device_for_a_supply',
      `update installations set supply_id = '${meter.id}' where supply_id = '${other.id}'`,
    ],
    [
      'ledger_entries_one_for_a_cause',
      `insert into ledger_entries (${entry}) select ${entry} from ledger_entries`,
    ],
    ['never changed', 'update ledger_entries set amount = amount + 1'],
    ['never changed', 'delete from ledger_entries'],
    ['never changed', 'truncate ledger_entries'],
  ];
  for (const [why, statement] of refusals) {
    await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
      cause: { message: expect.stringContaining(why) },
    });
  }
});

function actsOn(meter, paid) {
  const keyIn = digits => meter.device.keyIn(digits, server.clock.now());
  return {
    async pay() {
      const amount = 100 + (paid.length % 2) * 50;
      const { body } = await server.requestPayment(meter, { amount });
      if (body.code === 'MeterRemoved') return;
      await server.gatewaySays(body, 'Success');
      paid.push(await server.receipt(body));
    },
    network: ({ creditToken }) => server.enter(meter, creditToken.token),
    bluetooth: ({ creditToken }) =>
      server.enter(meter, creditToken.token, 'bluetooth'),
    keyIn: ({ creditToken }) => keyIn(creditToken.token),
    report: () => server.enter(meter, null),
    refund: ({ reference }) => staff(`payments/${reference}/refund`),
    close: ({ reference }) => staff(`payments/${reference}/close`),
    remove() {
      server.clock.advance(DAY_MS);
      const creditTotal = meter.device.state.creditTotal / wholeMoney(1);
      return staff(`meters/${meter.serial}/removal`, { creditTotal });
    },
    async strangeCredit() {
      server.clock.advance(DAY_MS);
      const key = Buffer.from(meter.device.state.decoderKey, 'hex');
      keyIn(gasCreditToken(key, tidAt(server.clock.now()) - 1, wholeMoney(7)));
      await server.enter(meter, null);
      await staff(`meters/${meter.serial}/accept-credit`);
    },
  };
}

const aStory = fc.record({
  hasStrangeCredit: fc.boolean(),
  steps: fc.array(
    fc.tuple(
      fc.constantFrom(
        'pay',
        'pay',
        'network',
        'bluetooth',
        'keyIn',
        'keyIn',
        'report',
        'refund',
        'refund',
        'close',
        'close',
        'remove',
        'remove',
      ),
      fc.nat(5),
    ),
    { minLength: 8, maxLength: 16 },
  ),
});

test('for every supply, credit in equals waiting plus on a meter plus refunded, owed or written off', async () => {
  const moves = new Set();
  await fc.assert(
    fc.asyncProperty(aStory, async ({ hasStrangeCredit, steps }) => {
      const meter = await forgetfulMeter();
      const paid = [];
      const acts = actsOn(meter, paid);
      if (hasStrangeCredit) await acts.strangeCredit();
      await acts.pay();
      for (const [act, which] of steps)
        await acts[act](paid[which % paid.length]);
      // Each token that was keyed in is then proved, or else refused and closed.
      for (const act of [acts.network, acts.close])
        for (const payment of paid) await act(payment);

      const entries = await ledgerOf(meter);
      const held = place =>
        sum(
          entries.map(
            ({ from, to, amount }) =>
              moneyOf(amount) * ((to === place) - (from === place)),
          ),
        );
      const creditOf = payments =>
        sum(payments.map(({ amount }) => creditedFor(moneyOf(amount))));
      const refunded = paid.filter(
        ({ gatewayRef }) => !moneyTaken(server.simulated.payment(gatewayRef)),
      );
      const unexplained = meter.device.state.creditTotal - held('Meter');
      const user = await addUser(server, { meters: [meter] });

      expect(
        sum(['Waiting', 'Meter', 'Refunded', 'Owed', 'WrittenOff'].map(held)),
      ).toBe(creditOf(paid));
      expect(held('Refunded')).toBe(creditOf(refunded));
      // Only a refunded token, keyed in and since forgotten by the meter, can go unexplained.
      expect(unexplained).toBeGreaterThanOrEqual(0);
      expect(unexplained === 0 || refunded.length > 0).toBe(true);
      expect(moneyOf(await server.waitingOn(meter, user))).toBe(
        Math.max(0, held('Waiting') - unexplained),
      );
      for (const { from, cause } of entries) moves.add(`${from} ${cause}`);
    }),
    { seed: 20270106, numRuns: 40 },
  );
  expect([...moves].sort()).toEqual([
    'Gateway Paid',
    'Waiting ClosedByStaff',
    'Waiting Delivered',
    'Waiting Refunded',
    'WrittenOff AcceptedByStaff',
    'WrittenOff Delivered',
  ]);
});
