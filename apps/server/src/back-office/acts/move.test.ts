import { randomUUID } from 'node:crypto';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startActServer } from '../../testing/testActs';
import { addMeter, addSpare } from '../../testing/testMeters';
import { invoiceOf, statementsOf } from '../../testing/testStatements';
import { addUser } from '../../testing/testUsers';

const server = await startActServer();
afterAll(() => server.close());
afterEach(async () => expect(await server.faults()).toEqual([]));

const now = () => server.clock.now();
const TOKEN_FOR_500 = moneyOf('500.02624');
const owedTo = async ({ id }) =>
  (await server.backOffice('GET', '/backoffice/owed')).body.items.find(
    ({ meterId }) => meterId === id,
  )?.owed;

test.each([
  ['L1', '212.40', 'Paid', 'Refunded'],
  ['L2', '-180.00', 'Paid', 'Cash'],
  ['L2', '-180.00', 'WrittenOff', 'WrittenOff'],
])(
  '%s: a balance of %s stays with the leaver until it is %s',
  async (_, balance, how, place) => {
    const leaver = await addMeter(server, { balance });
    const user = await addUser(server, { meters: [leaver] });
    const closed = async () =>
      (await server.call('GET', `/meters/${leaver.id}`, user)).body.closed;

    const newcomer = await server.moveIn(leaver);
    expect(newcomer.left).toMatchObject({
      closingBalance: balance,
      owed: balance,
    });
    expect(await server.lookUp(newcomer)).toMatchObject({
      meterId: newcomer.id,
      balance: '0.00',
    });
    await server.bringOnline(newcomer);
    expect(newcomer.device.state.balance).toBe(0);
    expect(await statementsOf(server, leaver)).toMatchObject([
      { isFinal: true, closingBalance: moneyOf(balance) },
    ]);
    expect([await owedTo(leaver), (await closed()).owed]).toEqual([
      balance,
      balance,
    ]);
    expect((await server.requestPayment(leaver)).body.code).toBe(
      'SupplyClosed',
    );

    const settling = { how, note: 'At the counter' };
    expect(
      await server.refusalOf(leaver, '/settle', { ...settling, amount: '1' }),
    ).toBe('OwedChanged');
    await server.act(leaver, '/settle', { ...settling, amount: balance });
    expect(await server.heldIn(leaver, place)).toBe(moneyOf(balance));
    expect([await owedTo(leaver), (await closed()).owed]).toEqual([
      undefined,
      '0.00',
    ]);
    expect(await server.refusalOf(leaver, '/settle', settling)).toBe(
      'NothingOwed',
    );
  },
);

test.each(['heard', 'unheard'])(
  'L3: nobody inherits the fixed charges of a home that stood empty and %s',
  async meter => {
    const leaver = await addMeter(server);
    await server.act(leaver, '/move');
    expect((await server.lookUp(leaver)).code).toBe('MeterNotFound');
    expect(await server.refusalOf(leaver, '/move')).toBe('HomeEmpty');
    await server.sweepAfter(60 * DAY_MS);
    if (meter === 'heard') await server.bringOnline(leaver);

    const newcomer = await server.moveIn(leaver);
    expect((await server.lookUp(newcomer)).balance).toBe('0.00');
    await server.pay(newcomer);
    await server.bringOnline(newcomer);
    expect(newcomer.device.state.balance).toBe(TOKEN_FOR_500);
    expect(await owedTo(leaver)).toBe('500.00');
    expect(await statementsOf(server, leaver)).toHaveLength(1);
  },
);

test("a silent meter's unseen gas is put back for the newcomer as soon as it speaks, and only once", async () => {
  const leaver = await addMeter(server);
  leaver.device.burn(2_000, now());
  server.clock.advance(3 * DAY_MS);
  const newcomer = await server.moveIn(leaver);
  await server.pay(newcomer);
  await server.bringOnline(newcomer);
  expect(newcomer.device.state.balance).toBe(TOKEN_FOR_500);

  await server.sweepAfter(62 * DAY_MS);
  const [first, second] = await statementsOf(server, newcomer);
  expect([first, second]).toMatchObject([
    { gasCharge: 0, lines: [] },
    { lines: [] },
  ]);
  expect(await server.heldIn(newcomer, 'WrittenOff')).toBe(moneyOf('-100'));
});

test('a register read at the move bills that gas to the leaver; one that cannot be true is refused', async () => {
  const leaver = await addMeter(server, { firmware: { litres: 5_000 } });
  leaver.device.burn(2_000, now());
  for (const finalScm of ['4.9', '7000'])
    expect(await server.refusalOf(leaver, '/move', { finalScm })).toBe(
      'FiguresDoNotFit',
    );
  const newcomer = await server.moveIn(leaver, { finalScm: '7' });
  await server.bringOnline(newcomer);
  expect([newcomer.left.owed, newcomer.device.state.balance]).toEqual([
    '400.00',
    0,
  ]);
  expect(await server.ledgerOf(newcomer)).toEqual([]);
});

test("a leaver's waiting token is owed to them, and is no gift to whoever keys it in", async () => {
  const leaver = await addMeter(server, { balance: '10' });
  const { creditToken } = await server.pay(leaver);
  const newcomer = await server.moveIn(leaver);
  expect(newcomer.device.keyIn(creditToken.token, now())).toBe('Applied');
  await server.bringOnline(newcomer);
  expect([await owedTo(leaver), newcomer.device.state.balance]).toEqual([
    '510.02624',
    0,
  ]);
});

test('a leaver is still owed a token that is keyed in at their empty home, on a meter that had never reported', async () => {
  const leaver = await addMeter(server, { balance: '0' });
  const { creditToken } = await server.pay(leaver);
  await server.act(leaver, '/move');
  expect(leaver.device.keyIn(creditToken.token, now())).toBe('Applied');
  await server.bringOnline(leaver);
  expect([await owedTo(leaver), leaver.device.state.balance]).toEqual([
    '500.02624',
    0,
  ]);
});

test("a total that two of the leaver's tokens could make waits for the newcomer's to be answered", async () => {
  const pay = async (meter, amount) =>
    (await server.pay(meter, { amount })).creditToken.token;
  const leaver = await addMeter(server);
  const [, thousand] = [await pay(leaver, 900), await pay(leaver, 1_000)];
  const newcomer = await server.moveIn(leaver);
  const [own] = [await pay(newcomer, 400), await pay(newcomer, 500)];
  for (const digits of [thousand, own]) newcomer.device.keyIn(digits, now());
  await server.bringOnline(newcomer);
  expect(newcomer.device.state.balance).toBe(moneyOf('900.05248'));
});

test('L10: a payment that succeeds after the move is owed to the leaver', async () => {
  const leaver = await addMeter(server, { balance: '10' });
  const payment = await server.startPayment(leaver);
  const newcomer = await server.moveIn(leaver);
  await server.gatewaySays(payment, 'Success', { webhooks: 3 });
  await server.bringOnline(newcomer);
  expect([await owedTo(leaver), newcomer.device.state.creditTotal]).toEqual([
    '510.00',
    0,
  ]);
});

test('a meter that knows only tokens is replaced first, and the balance token that still waits is then owed', async () => {
  const meter = await addMeter(server, {
    balance: '95',
    firmware: { tokensOnly: true },
  });
  await server.bringOnline(meter);
  expect(await server.refusalOf(meter, '/move')).toBe('MeterCannotBeReset');

  const newcomer = await server.moveIn(
    await server.replace(meter, await addSpare(server)),
  );
  await server.bringOnline(newcomer);
  expect(newcomer.left).toMatchObject({
    closingBalance: '0.00',
    owed: '95.00624',
  });
  expect(newcomer.device.state).toMatchObject({ balance: 0, creditTotal: 0 });
});

test('a preview changes nothing, a repeat gets the first reply, and an id serves only its own details', async () => {
  const meter = await addMeter(server);
  const fields = {
    requestId: randomUUID(),
    name: 'Asha Rao',
    mobile: '9876500001',
  };
  const sent = server.meterNetwork.management.length;
  expect((await server.act(meter, '/move/preview', fields)).owed).toBe(
    '500.00',
  );
  expect((await server.lookUp(meter)).meterId).toBe(meter.id);
  expect([
    await server.ledgerOf(meter),
    server.meterNetwork.management.length,
  ]).toEqual([[], sent]);

  const [first, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => server.act(meter, '/move', fields)),
  );
  expect(repeats).toEqual([first, first]);
  expect(await server.ledgerOf(meter)).toHaveLength(1);
  expect(
    await server.refusalOf(meter, '/move', { ...fields, name: 'Uma' }),
  ).toBe('RequestIdReused');
  expect(await server.refusalOf(await addMeter(server), '/move', fields)).toBe(
    'RequestIdReused',
  );
  expect(
    await server.refusalOf(meter, '/move', {
      ...fields,
      requestId: randomUUID(),
    }),
  ).toBe('AlreadyMovedIn');
});

test.each([
  [{ name: 'Asha Rao' }, 'name and mobile'],
  [{ customerName: 'Asha Rao' }, 'customerName'],
  [{ name: 'Asha Rao', mobile: '123' }, 'not a mobile number'],
])('%j is refused, and leaves no home empty', async (fields, cause) => {
  const meter = await addMeter(server);
  expect((await server.ask(meter, '/move', fields)).body.message).toContain(
    cause,
  );
  expect((await server.lookUp(meter)).meterId).toBe(meter.id);
});

test('a meter that proves only after the move to know only tokens is a fault until it is replaced', async () => {
  const newcomer = await server.moveIn(
    await addMeter(server, { firmware: { tokensOnly: true } }),
  );
  await server.bringOnline(newcomer);
  expect(await server.faults()).toMatchObject([
    { kind: 'ResetNotTaken', serial: newcomer.serial },
  ]);
  const { moved } = await server.replace(newcomer, await addSpare(server), {
    finalBalance: 500,
  });
  expect(moved.balanceMoved).toBe('0.00');
});

test("an empty home's meter that missed its reset gets it at its next report", async () => {
  const meter = await addMeter(server);
  await server.act(meter, '/move');
  await server.bringOnline(meter);
  expect(meter.device.state.balance).toBe(0);
});

test("no invoice of a leaver's asks for a recharge, or promises money that has been paid", async () => {
  const [debtor, saver] = [
    await addMeter(server, { balance: '-180' }),
    await addMeter(server),
  ];
  await server.act(saver, '/move');
  await server.sweepAfter(32 * DAY_MS);
  await server.act(debtor, '/move');
  const advice = async (leaver, owed) =>
    invoiceOf(server, (await statementsOf(server, leaver))[0], moneyOf(owed))
      .notes[0];
  expect(await advice(debtor, await owedTo(debtor))).toContain(
    'pay the supplier directly',
  );
  expect(await advice(saver, '700')).toContain('₹700.00 owed to you');
  expect(await advice(saver, '0')).not.toContain('owed');
});
