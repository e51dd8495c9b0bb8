import { DAY_MS } from '@smart-gas-meter/domain/time';
import { eq } from 'drizzle-orm';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
} from 'vitest';
import { devices } from '../devices/tables';
import { ledgerEntries } from '../ledger/tables';
import { lockMeter } from '../supplies/meterRecords';
import { installations, meters, supplies } from '../supplies/tables';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';
import { tokensFeature } from '../tokens/feature';
import {
  closeKeyedInTokens,
  moveCreditToNewDevice,
  withdrawWaitingTokens,
} from './handover';

let server;
let meter;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
});
afterEach(async () => expect(await server.faults()).toEqual([]));

const keyIn = ({ creditToken }) =>
  meter.device.keyIn(creditToken.token, server.clock.now());

/** The least of a move or a replacement that these steps need around them. */
const endInstallation = (endedBy, rest) =>
  server.db.transaction(async tx => {
    await lockMeter(tx, eq(meters.id, meter.id));
    const ending = { supplyId: meter.id, deviceId: meter.deviceId };
    const witness = { at: server.clock.now(), by: 'key' };
    const endCreditTotal = await closeKeyedInTokens(
      server.services,
      tx,
      ending,
      meter.device.state.creditTotal,
      witness,
    );
    await tx
      .update(installations)
      .set({ endedAt: witness.at, endedBy, endBalance: 0, endCreditTotal })
      .where(eq(installations.supplyId, meter.id));
    return rest(tx, ending, witness);
  });

const moveOut = () =>
  endInstallation('Move', async (tx, ending, witness) => {
    await tx
      .update(supplies)
      .set({ closedAt: witness.at })
      .where(eq(supplies.id, meter.id));
    return withdrawWaitingTokens(tx, ending, witness);
  });

const replaceWith = (spare, balance = 0) =>
  endInstallation('Replacement', async (tx, ending, witness) => {
    await tx
      .update(devices)
      .set({
        removedAt: witness.at,
        finalCreditTotal: meter.device.state.creditTotal,
      })
      .where(eq(devices.id, meter.deviceId));
    await tx
      .update(installations)
      .set({ supplyId: meter.id })
      .where(eq(installations.supplyId, spare.id));
    const { waiting } = await moveCreditToNewDevice(
      server.services,
      tx,
      { ...ending, balance },
      witness,
    );
    return waiting;
  });

async function heldIn(place) {
  const entries = await server.db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.supplyId, meter.id));
  return entries.reduce(
    (sum, { from, to, amount }) =>
      sum + amount * ((to === place) - (from === place)),
    0,
  );
}

test('a new device gets the balance and the waiting token once, and not one that was keyed in', async () => {
  const user = await addUser(server, { meters: [meter] });
  keyIn(await server.pay(meter, { amount: 200 }));
  const waiting = await server.pay(meter);
  const spare = await addMeter(server);

  expect(await replaceWith(spare, 95_00000)).toBe(500_02624);
  await server.deliverAll(spare);

  expect(spare.device.state.creditTotal).toBe(95_00624 + 500_02624);
  expect(await heldIn('Waiting')).toBe(0);
  expect((await server.receipt(waiting)).creditToken).toMatchObject({
    serial: spare.serial,
    route: 'Network',
  });
  const list = async path =>
    (
      await server.call('GET', `/meters/${meter.id}/${path}`, user)
    ).body.items.map(item => item.amount);
  expect(await list('payments')).toEqual(['500.00', '200.00']);
  expect(await list('tokens')).toEqual(['500.00', '95.00', '200.00']);
});

test("a phone's proof from the replaced device is still taken, as the supplier's loss", async () => {
  const { creditToken } = await server.pay(meter);
  await replaceWith(await addMeter(server));
  const [command, report] = Object.values(
    server.exchangeWith(meter, creditToken.token),
  ).map(bytes => Buffer.from(bytes).toString('base64'));
  const { body } = await server.call('POST', '/quickpay/sync', {
    body: { meterId: meter.id, exchanges: [{ command, report }] },
  });
  expect(body).toMatchObject({
    verdicts: ['Accepted'],
    tokens: null,
    meter: null,
  });
  expect(await heldIn('WrittenOff')).toBe(-500_02624);
});

test('L10: a success after a replacement credits the new device, even by its keypad', async () => {
  await server.enter(meter, (await server.pay(meter)).creditToken.token);
  const payment = await server.startPayment(meter, { amount: 300 });
  const spare = await addMeter(server);
  await replaceWith(spare);

  await server.gatewaySays(payment, 'Success', { webhooks: 3 });
  spare.device.keyIn(server.sentTo(spare)[0], server.clock.now());
  await server.deliverAll(spare);

  expect((await server.receipt(payment)).creditToken.state).toBe(
    'DeliveredRemote',
  );
  expect(spare.device.state.creditTotal).toBe(300_02624);
});

test('L10: a success after a move is owed to the leaver and gets no token; a new payment is refused', async () => {
  const payment = await server.startPayment(meter);
  await moveOut();
  await server.gatewaySays(payment, 'Success', { webhooks: 3 });

  expect(await server.receipt(payment)).toMatchObject({
    status: 'Success',
    owed: true,
    creditToken: null,
  });
  expect([server.sentTo(meter), await heldIn('Owed')]).toEqual([[], 500_00000]);
  expect((await server.requestPayment(meter)).body.code).toBe('SupplyClosed');
});

test('a success that waits for a move to commit is owed too', async () => {
  const payment = await server.startPayment(meter);
  let settling;
  await endInstallation('Move', async (tx, _ending, { at }) => {
    await tx
      .update(supplies)
      .set({ closedAt: at })
      .where(eq(supplies.id, meter.id));
    settling = server.gatewaySays(payment, 'Success');
    const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await server.db.$client.query(blocked)).rowCount, {
        timeout: 4_000,
      })
      .toBe(1);
  });
  await settling;
  expect([server.sentTo(meter), await heldIn('Owed')]).toEqual([[], 500_00000]);
});

test("a leaver's waiting token is owed, no longer sent or shown, and taken back if it is keyed in", async () => {
  const user = await addUser(server, { meters: [meter] });
  await server.enter(meter, null);
  const paid = await server.pay(meter);
  expect(await moveOut()).toBe(500_02624);

  server.clock.advance(DAY_MS);
  await tokensFeature.sweep(server.services);
  await server.enter(meter, null);
  expect(server.sentTo(meter)).toHaveLength(1);

  keyIn(paid);
  await server.enter(meter, null);
  await server.enter(meter, null);

  const entries = await server.db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.supplyId, meter.id))
    .orderBy(ledgerEntries.id);
  expect(entries.map(({ from, to }) => `${from} ${to}`)).toEqual([
    'Gateway Waiting',
    'Waiting Owed',
    'Owed Meter',
    'Meter Owed',
  ]);
  expect(await server.receipt(paid)).toMatchObject({
    owed: true,
    creditToken: null,
    creditedAt: null,
  });
  expect(
    (await server.call('GET', `/meters/${meter.id}/tokens`, user)).body.items,
  ).toEqual([]);
});
