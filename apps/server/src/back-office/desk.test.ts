import { moneyOf } from '@smart-gas-meter/domain/money';
import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { afterAll, describe, expect, test } from 'vitest';
import { addComplainant } from '../testing/testComplaints';
import { addMeter, newRegistration } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

const server = await startPaymentServer();
afterAll(() => server.close());

const read = async path =>
  (await server.backOffice('GET', `/backoffice${path}`)).body;
const search = q => read(`/consumers?q=${encodeURIComponent(q)}`);

const meter = await addMeter(server, {
  customerName: "Mrs. Zoë D'Souza Nair",
  mobile: '+919876543210',
  balance: '-40',
});
const paid = await server.pay(meter);

describe('search', async () => {
  await addUser(server, { meters: [meter], phone: '+919123456780' });

  test.each([
    [meter.consumerNumber.replace(/\d{4}/g, '$& '), 'ConsumerNumber'],
    ['098765 43210', 'Mobile'],
    ['(+91) 98765-43210', 'Mobile'],
    ['९८७६५४३२१०', 'Mobile'],
    [meter.serial, 'Serial'],
    [paid.reference.toLowerCase().replaceAll('0', 'o'), 'Payment'],
    ['91234 56780', 'LinkedAccount'],
    ['mrs zoe', 'Name'],
    [' ZOE  D’SOU', 'Name'],
    ['nair', 'Name'],
  ])('finds the supply by %s', async (typed, matchedBy) => {
    expect((await search(typed)).items).toMatchObject([
      { consumerNumber: meter.consumerNumber, matchedBy },
    ]);
  });

  test('finds a complaint, and a name in another script', async () => {
    const { meter: theirs, complaintThatIs } = await addComplainant(server);
    const { reference } = await complaintThatIs('Open');
    expect((await search(reference.replace('C-', 'c '))).items).toMatchObject([
      { meterId: theirs.id, reference },
    ]);
    const { id } = await addMeter(server, { customerName: 'सीता शर्मा' });
    expect((await search('शर्मा')).items).toMatchObject([{ meterId: id }]);
  });

  test.each(['%', '_a', 'a%', '...', "' or true --", '\\', '(a+)+$'])(
    'takes %s as text',
    async typed =>
      expect(await search(typed)).toEqual({ items: [], more: false }),
  );

  test('gives 20 namesakes, and says that there are more', async () => {
    const meters = Array.from({ length: 21 }, () =>
      newRegistration({ customerName: 'Anil Verma' }),
    );
    await server.backOffice('POST', '/backoffice/meters', { meters });
    expect(await search('verma')).toMatchObject({
      items: { length: 20 },
      more: true,
    });
  });
});

test("a supply's file gives the waiting digits until the meter holds them", async () => {
  const { token } = paid.creditToken;
  await server.startPayment(meter);
  expect((await read(`/supplies/${meter.id}`)).money).toMatchObject({
    nextStep: 'DeliverCredit',
    waitingRestoresGas: true,
    pending: '0.00',
    tokens: [{ token, place: 'Waiting' }],
  });
  await server.enter(meter, token);
  expect((await read(`/supplies/${meter.id}`)).money).toMatchObject({
    nextStep: 'Nothing',
    gasOn: true,
    tokens: [],
  });
});

describe('an export', () => {
  async function exported(path) {
    const text = String(await read(`/exports/${path}`));
    expect(text[0]).toBe('\ufeff');
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }
  const total = (rows, column) =>
    rows.reduce((sum, row) => sum + moneyOf(row[column]), 0);

  test("adds up to the ledger, across batches and by the supplier's days", async () => {
    const { id, deviceId, consumerNumber } = await addMeter(server);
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
});

test('a meter is listed while it is tampered with or silent, and no longer', async () => {
  async function serialsIn(list, cursor = '') {
    const { items, nextCursor } = await read(
      `/${list}-meters?limit=9${cursor}`,
    );
    const rest = nextCursor
      ? await serialsIn(list, `&cursor=${nextCursor}`)
      : [];
    return [...items.map(({ serial }) => serial), ...rest];
  }
  await server.sweepAfter(23 * HOUR_MS);
  expect(await serialsIn('silent')).toEqual([]);
  await server.sweepAfter(HOUR_MS);
  const silent = await serialsIn('silent');
  const { rows } = await server.db.execute(sql`select serial from devices`);
  expect(silent.toSorted()).toEqual(rows.map(({ serial }) => serial).sort());

  for (const tamper of [true, false]) {
    meter.device.setTamper(tamper);
    await server.enter(meter, null);
    expect(await serialsIn('tampered')).toEqual(tamper ? [meter.serial] : []);
  }
  expect(await serialsIn('silent')).not.toContain(meter.serial);
});
