import { hash, randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startActServer } from '../../testing/testActs';
import { setStatus } from '../../testing/testComplaints';
import { addMeter } from '../../testing/testMeters';
import { jpegPhoto } from '../../testing/testPhotos';
import { invoiceOf, statementsOf } from '../../testing/testStatements';
import { addUser } from '../../testing/testUsers';

const server = await startActServer();
afterAll(() => server.close());

const post = async (path, body, { token } = {}, headers) =>
  (await server.call('POST', path, { token, body, headers })).body;
const complain = ({ meter, user }, fields) =>
  post(
    '/complaints',
    {
      requestId: randomUUID(),
      meterId: meter.id,
      category: 'Billing',
      description: 'The bill is too high.',
      ...fields,
    },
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
  const cash = await server.act(meter, '/credits', { kind: 'Cash', amount });
  const photo = await post('/complaint-photos', await jpegPhoto(), user, {
    'content-type': 'image/jpeg',
  });
  const complaint = await complain(
    { meter, user },
    { description: `${name} finds the bill too high.`, photoIds: [photo.id] },
  );
  await setStatus(server, complaint, 'InProgress', 'Looking');
  await server.sweepAfter(HOUR_MS);
  const secrets = [
    ...[name, meter.id, meter.mobile, user.id],
    ...[
      complaint.id,
      complaint.reference,
      photo.id,
      cash.reference,
      cash.token,
    ],
    ...[payment, guest].flatMap(({ reference, creditToken }) => [
      reference,
      creditToken.token,
    ]),
    ...[`${amount}.0`, String(litres / 1_000), balance],
  ];
  return { meter, user, payment, guest, complaint, photo, secrets };
}

/** As the server declares them, so that a new route is walked too. */
const customerRoutes = server.app.declaredRoutes.filter(
  ({ method, url, access }) =>
    method !== 'HEAD' &&
    (['signedIn', 'linkedMeter'].includes(access) ||
      url.startsWith('/payments')),
);

const pathTo = (url, { meter, payment, complaint, photo }) =>
  url
    .replace(':meterId', meter.id)
    .replace(':month', '2027-01')
    .replace(/(?<=payments\/):id/, payment.id)
    .replace(/(?<=complaints\/):id/, complaint.id)
    .replace(/(?<=photos\/):\w+/, photo.id)
    .replace(/usage$/, '$&?period=daily&from=2027-01-01&to=2027-03-01');

const textOf = seen =>
  JSON.stringify(seen, (key, value) => (key === 'asOf' ? undefined : value));

/** Every reply, file, invoice, notice and message that reaches a customer. */
async function allSeenBy(customer) {
  const { meter, user, guest } = customer;
  const seen = {};
  for (const { method, url } of customerRoutes) {
    if (method !== 'GET') continue;
    const { body } = await server.call('GET', pathTo(url, customer), user);
    seen[url] = Buffer.isBuffer(body) ? hash('sha256', body) : body;
  }
  const [command, report] = Object.values(server.exchangeWith(meter)).map(
    bytes => Buffer.from(bytes).toString('base64'),
  );
  const meterId = meter.id;
  return textOf({
    ...seen,
    sync: await post('/quickpay/sync', {
      meterId,
      exchanges: [{ command, report }],
    }),
    settings: await post('/quickpay/settings', { meterId }),
    guestReceipt: await server.receipt(guest),
    invoices: (await statementsOf(server, meter)).map(one =>
      invoiceOf(server, one),
    ),
    messages: server.messages.filter(({ to }) => to === meter.mobile),
  });
}

const foundIn = (seen, { secrets }) =>
  secrets.filter(secret => seen.includes(secret));

let leaver, newcomer, beforeTheMove, atTheMove, beforeTheReset;

beforeAll(async () => {
  const home = await addMeter(server, {
    customerName: 'Lata Leaver',
    firmware: { litres: 40_500 },
  });
  leaver = await liveAt(home, {
    name: 'Lata',
    amount: 731,
    litres: 1_237,
    balance: '1169.',
  });
  beforeTheMove = await allSeenBy(leaver);
  server.clock.advance(DAY_MS);
  await server.enter(home);

  const moved = await server.moveIn(home, { name: 'Nina Newcomer' });
  beforeTheReset = await server.lookUp(moved);
  await server.runSweeps();
  atTheMove = await allSeenBy(leaver);
  newcomer = await liveAt(moved, {
    name: 'Nina',
    amount: 947,
    litres: 2_419,
    balance: '826.',
  });
  newcomer.atFirst = await allSeenBy(newcomer);
  leaver.soonAfter = await allSeenBy(leaver);
  await server.sweepAfter(40 * DAY_MS);
  await server.bringOnline(moved);
});

test("the walk finds each customer's own words and figures", () => {
  expect(foundIn(beforeTheMove, leaver)).toEqual(leaver.secrets);
  expect(foundIn(newcomer.atFirst, newcomer)).toEqual(newcomer.secrets);
});

test('what the leaver sees stays as it was at the move, to the last byte of the invoice', async () => {
  const then = JSON.parse(atTheMove);
  expect(JSON.parse(leaver.soonAfter)).toEqual(then);
  // By now the old notices have expired.
  expect(JSON.parse(await allSeenBy(leaver))).toEqual({
    ...then,
    '/notices': { notices: [] },
  });
});

test("the newcomer finds nothing of the leaver's time", async () => {
  const later = await allSeenBy(newcomer);
  expect(later).toContain('Nina Newcomer');
  expect(beforeTheReset).toMatchObject({
    balance: '0.00',
    waitingCredit: '0.00',
  });
  expect(
    foundIn(textOf(beforeTheReset) + newcomer.atFirst + later, leaver),
  ).toEqual([]);
});

test.each(customerRoutes.filter(({ url }) => url.includes(':')))(
  "$method $url does not know the other customer's record",
  async ({ method, url }) => {
    for (const [viewer, other] of [
      [leaver, newcomer],
      [newcomer, leaver],
    ]) {
      const anyBody = {
        requestId: randomUUID(),
        note: 'Any news?',
        nickname: 'Mine',
        exchanges: [],
        entries: 1,
        photoId: viewer.photo.id,
      };
      const ask = records =>
        server.call(method, pathTo(url, records), {
          token: viewer.user.token,
          body: ['POST', 'PATCH'].includes(method) ? anyBody : undefined,
        });
      expect((await ask(other)).body.code).toMatch(/NotFound$/);
      if (method === 'GET') expect((await ask(viewer)).status).toBe(200);
    }
  },
);

test("a complaint cannot be tied to the other's supply, payment or complaint", async () => {
  const ties = [
    { meterId: leaver.meter.id },
    { paymentReference: leaver.guest.reference },
    { followUpOf: leaver.complaint.id },
  ];
  for (const tie of ties)
    expect((await complain(newcomer, tie)).code).toMatch(/NotFound$/);
});

test('a leaver can see a complaint to its end, and start none but for a leak', async () => {
  expect((await complain(leaver)).code).toBe('SupplyClosed');
  expect((await complain(leaver, { category: 'Leak' })).status).toBe('Open');
  const { history } = await post(
    `/complaints/${leaver.complaint.id}/comments`,
    { requestId: randomUUID(), note: 'Any news?' },
    leaver.user,
  );
  expect(history).toHaveLength(3);
});
