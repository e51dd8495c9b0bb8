import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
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

  test('finds a name that is said without its middle part', async () => {
    const { id } = await addMeter(server, { customerName: 'Om Prakash Yadav' });
    expect((await search('om yadav')).items).toMatchObject([{ meterId: id }]);
    expect((await search('hari yadav')).items).toEqual([]);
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
