import { moneyOf } from '@smart-gas-meter/domain/money';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { afterAll, expect, test, vi } from 'vitest';
import { startActServer } from '../../testing/testActs';
import { addComplainant } from '../../testing/testComplaints';
import { addMeter, addSpare } from '../../testing/testMeters';

const server = await startActServer();
afterAll(() => server.close());

const read = async path =>
  (await server.backOffice('GET', `/backoffice${path}`)).body;

async function exported(path) {
  const text = String(await read(`/exports/${path}`));
  expect(text[0]).toBe('\ufeff');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
const total = (rows, column) =>
  rows.reduce((sum, row) => sum + moneyOf(row[column]), 0);

test("adds up to the ledger, across batches and by the supplier's days", async () => {
  const { id, deviceId, consumerNumber } = await addMeter(server);
  await server.pay(await addMeter(server));
  const enter = (count, at, from, to) =>
    server.db.execute(sql`
        insert into ledger_entries (supply_id, device_id, at, amount, rounding, from_place, to_place, cause, cause_key, actor)
        select ${id}, ${deviceId}, ${at}, 10000007, 7, ${from}, ${to}, 'Paid', gen_random_uuid(), 'key'
        from generate_series(1, ${count})`);
  await enter(2, '2027-01-05T23:59:59.999+05:30', 'Gateway', 'Waiting');
  await enter(1100, '2027-01-06T00:00+05:30', 'Gateway', 'Waiting');
  await enter(10, '2027-01-06T01:00+05:30', 'Cash', 'Waiting');
  await enter(3, '2027-01-06T02:00+05:30', 'Waiting', 'Refunded');
  await enter(900, '2027-01-06T03:00+05:30', 'Waiting', 'Meter');
  await enter(4, '2027-01-06T04:00+05:30', 'Meter', 'Owed');

  const period = '?from=2027-01-06&to=2027-01-06';
  const payments = await exported(`payments${period}`);
  expect(payments).toHaveLength(1114);
  expect(payments[0].at).toBe('2027-01-06 00:00:00');
  expect(total(payments, 'amount')).toBe(moneyOf('111200'));

  const balances = await exported(`balances${period}`);
  expect(total(balances, 'paidIn') - total(balances, 'refunded')).toBe(
    total(payments, 'credit'),
  );
  expect(
    balances.find(row => row.consumerNumber === consumerNumber),
  ).toMatchObject({
    waitingAtStart: '200.00014',
    paidIn: '111000.0777',
    refunded: '300.00021',
    other: '-400.00028',
    putOnMeter: '89600.06272',
    waiting: '20900.01463',
    owed: '400.00028',
  });
});

test('breaks off, and does not end as if whole, when the database fails midway', async () => {
  const execute = server.db.execute.bind(server.db);
  vi.spyOn(server.db, 'execute')
    .mockImplementationOnce(execute)
    .mockRejectedValueOnce(new Error('The connection dropped'));
  await expect(read('/exports/payments')).rejects.toThrow('destroyed');
});

test("follows a household's money through cash, a replacement, a move and its settling", async () => {
  server.clock.advance(DAY_MS);
  const first = await addMeter(server, { balance: '0' });
  await server.pay(first, { amount: 500 });
  await server.bringOnline(first);
  const meter = await server.replace(first, await addSpare(server));
  await server.bringOnline(meter);
  await server.act(meter, '/credits', {
    kind: 'Cash',
    amount: 300,
    note: 'R-1',
  });
  const { left } = await server.moveIn(meter);
  await server.act(meter, '/settle', { how: 'Paid', note: 'Cheque 41' });

  const payments = await exported('payments?from=2027-01-07');
  expect(payments).toMatchObject([
    { kind: 'Gateway', amount: '500.00', serial: first.serial },
    { kind: 'Cash', amount: '300.00', serial: meter.serial, note: 'R-1' },
    { kind: 'Refunded', amount: `-${left.owed}`, note: 'Cheque 41' },
  ]);
  const balances = (await exported('balances?from=2027-01-07')).filter(
    row => row.consumerNumber === meter.consumerNumber && row.closedAt,
  );
  const held = place => server.heldIn(meter, place);
  const paidIn = -(await held('Gateway')) - (await held('Cash'));
  expect(total(payments, 'credit')).toBe(paidIn - (await held('Refunded')));
  expect(
    ['paidIn', 'refunded', 'putOnMeter', 'waiting', 'owed'].map(column =>
      total(balances, column),
    ),
  ).toEqual([paidIn, await held('Refunded'), await held('Meter'), 0, 0]);
});

test("keeps customers' words and numbers as text", async () => {
  const description = '=HYPERLINK("x");=1+1,\nगैस नहीं';
  const { complaintThatIs } = await addComplainant(server);
  const { reference } = await complaintThatIs('Open', { description });
  expect((await exported('complaints')).at(-1)).toMatchObject({
    reference,
    description: `'${description}`,
  });
  await addMeter(server, {
    customerName: '@Home',
    consumerNumber: '0012345678',
  });
  expect((await exported('balances'))[0]).toMatchObject({
    consumerNumber: "'0012345678",
    customerName: "'@Home",
  });
});

test('names a period that runs backwards', async () => {
  expect(
    (await read('/exports/payments?from=2027-01-06&to=2027-01-05')).message,
  ).toContain('is after the last');
});
