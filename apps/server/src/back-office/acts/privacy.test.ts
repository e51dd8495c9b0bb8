import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startActServer } from '../../testing/testActs';
import { addMeter } from '../../testing/testMeters';
import { invoiceOf, statementsOf } from '../../testing/testStatements';
import { addUser } from '../../testing/testUsers';

const server = await startActServer();
afterAll(() => server.close());

const post = async (path, body, { token } = {}) =>
  (await server.call('POST', path, { token, body })).body;
const complain = ({ meter, user }, description, category = 'Billing') =>
  post(
    '/complaints',
    { requestId: randomUUID(), meterId: meter.id, category, description },
    user,
  );

/** Gives what the customer did, with every word and figure that is theirs alone. */
async function liveAt(meter, { name, amount, litres, balance }) {
  const user = await addUser(server, { meters: [meter], phone: meter.mobile });
  const payment = await server.pay(meter, { user, amount });
  await server.bringOnline(meter);
  meter.device.burn(litres, server.clock.now());
  await server.bringOnline(meter);
  const guest = await server.pay(meter, { amount: amount + 1 });
  const complaint = await complain(
    { meter, user },
    `${name} finds the bill too high.`,
  );
  await server.backOffice(
    'POST',
    `/backoffice/complaints/${complaint.id}/status`,
    { status: 'InProgress', note: 'Looking' },
  );
  await server.sweepAfter(DAY_MS / 24);
  const secrets = [
    ...[
      name,
      meter.id,
      meter.mobile,
      user.id,
      complaint.id,
      complaint.reference,
    ],
    ...[payment, guest].flatMap(({ reference, creditToken }) => [
      reference,
      creditToken.token,
    ]),
    ...[`${amount}.0`, String(litres / 1_000), balance],
  ];
  return { meter, user, payment, guest, complaint, secrets };
}

/** Asks every customer route about these records, as this viewer. */
async function walk({ user }, { meter, payment, complaint }) {
  const replies = {};
  for (const { method, url, access } of server.app.declaredRoutes) {
    const isCustomers =
      ['signedIn', 'linkedMeter'].includes(access) ||
      url.startsWith('/payments');
    if (method !== 'GET' || !isCustomers) continue;
    const path = url
      .replace(':meterId', meter.id)
      .replace(':month', '2027-01')
      .replace(':id', (url.startsWith('/payments') ? payment : complaint).id)
      .replace(/usage$/, '$&?period=daily&from=2027-01-01&to=2027-03-01');
    const { status, body } = await server.call('GET', path, user);
    replies[url] = { status, body: Buffer.isBuffer(body) ? 'a file' : body };
  }
  return replies;
}

const textOf = seen =>
  JSON.stringify(seen, (key, value) => (key === 'asOf' ? undefined : value));

async function allSeenBy(customer) {
  const { meter, guest } = customer;
  const [command, report] = Object.values(server.exchangeWith(meter)).map(
    bytes => Buffer.from(bytes).toString('base64'),
  );
  return textOf([
    await post('/quickpay/sync', {
      meterId: meter.id,
      exchanges: [{ command, report }],
    }),
    await post('/quickpay/settings', { meterId: meter.id }),
    await walk(customer, customer),
    await server.receipt(guest),
    (await statementsOf(server, meter)).map(one => invoiceOf(server, one)),
    server.messages.filter(({ to }) => to === meter.mobile),
  ]);
}

test("neither side of a move finds anything of the other's time", async () => {
  const home = await addMeter(server, { customerName: 'Lata Leaver' });
  const leaver = await liveAt(home, {
    name: 'Lata',
    amount: 731,
    litres: 1_237,
    balance: '1169.',
  });
  const before = await allSeenBy(leaver);
  expect(leaver.secrets.filter(secret => !before.includes(secret))).toEqual([]);
  server.clock.advance(DAY_MS);

  const moved = await server.moveIn(home, { name: 'Nina Newcomer' });
  const beforeReset = await server.lookUp(moved);
  await server.runSweeps();
  const atTheMove = await allSeenBy(leaver);
  const newcomer = await liveAt(moved, {
    name: 'Nina',
    amount: 947,
    litres: 2_419,
    balance: '826.',
  });
  await server.sweepAfter(40 * DAY_MS);
  await server.bringOnline(moved);

  expect(JSON.parse(await allSeenBy(leaver))).toEqual(JSON.parse(atTheMove));
  const seen = (await allSeenBy(newcomer)) + textOf(beforeReset);
  expect(beforeReset).toMatchObject({ balance: '0.00', waitingCredit: '0.00' });
  expect(leaver.secrets.filter(secret => seen.includes(secret))).toEqual([]);
  expect(seen).toContain('Nina Newcomer');

  for (const [viewer, other] of [
    [leaver, newcomer],
    [newcomer, leaver],
  ]) {
    const opened = async records =>
      Object.entries(await walk(viewer, records)).flatMap(
        ([url, { status }]) => (url.includes(':') && status !== 404 ? url : []),
      );
    expect(await opened(other)).toEqual([]);
    expect(await opened(viewer)).toContain(
      '/meters/:meterId/statements/:month/pdf',
    );
  }

  expect((await complain(leaver, 'There is no gas here.', 'NoGas')).code).toBe(
    'SupplyClosed',
  );
  expect(
    (await complain(leaver, 'I smelt gas as I left.', 'Leak')).status,
  ).toBe('Open');
  const comment = { requestId: randomUUID(), note: 'Any news?' };
  expect(
    (
      await post(
        `/complaints/${leaver.complaint.id}/comments`,
        comment,
        leaver.user,
      )
    ).history,
  ).toHaveLength(3);
});
