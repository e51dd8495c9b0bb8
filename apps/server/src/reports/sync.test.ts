import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
let paid;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
  const user = await addUser(server, { meters: [meter] });
  paid = [
    await server.pay(meter, { user }),
    await server.pay(meter, { amount: 200 }),
  ];
});

const base64 = bytes => Buffer.from(bytes).toString('base64');
const post = async (path, body) =>
  (await server.call('POST', `/quickpay/${path}`, { body })).body;
const challenge = async ({ id } = meter) =>
  Buffer.from((await post('challenge', { meterId: id })).nonce, 'base64');
const sync = (...exchanges) =>
  post('sync', {
    meterId: meter.id,
    exchanges: exchanges.map(({ command, report }) => ({
      command: base64(command),
      report: base64(report),
    })),
  });

test('a phone with no session or payment gets every waiting token, nothing of who paid, and proves them days later', async () => {
  const nonce = await challenge();
  server.clock.advance(30 * MINUTE_MS);
  const reply = await sync(server.exchangeWith(meter, null, nonce));

  expect(reply.tokens.map(({ token }) => token)).toEqual(
    paid.map(({ creditToken }) => creditToken.token),
  );
  for (const secret of [
    paid[0].userId,
    ...paid.flatMap(one => [one.id, one.reference]),
  ])
    expect(JSON.stringify(reply)).not.toContain(secret);

  const proofs = reply.tokens.map(({ token }) =>
    server.exchangeWith(meter, token),
  );
  server.clock.advance(3 * DAY_MS);
  expect(await sync(...proofs)).toMatchObject({
    verdicts: ['Accepted', 'Accepted'],
    tokens: null,
    meter: { waitingCredit: '0.00', creditTotal: '700.05248' },
  });
  expect((await server.receipt(paid[1])).creditToken.route).toBe('Bluetooth');
});

test('a report that is replayed, stale or unasked gets no tokens', async () => {
  const nonce = await challenge();
  const [shown, kept] = [1, 2].map(() =>
    server.exchangeWith(meter, null, nonce),
  );
  const racing = await Promise.all([sync(shown), sync(shown)]);
  expect(racing.filter(reply => reply.tokens)).toHaveLength(1);
  expect((await sync(server.exchangeWith(meter))).tokens).toBeNull();
  server.clock.advance(35 * MINUTE_MS);
  expect(await sync(kept)).toMatchObject({
    verdicts: ['Accepted'],
    tokens: null,
  });
});

test("a neighbour's meter, or a neighbour's challenge, opens nothing", async () => {
  const neighbour = await addMeter(server);
  expect(
    await sync(server.exchangeWith(neighbour, null, await challenge())),
  ).toMatchObject({
    verdicts: ['Rejected'],
    tokens: null,
    meter: null,
  });
  const theirs = await challenge(neighbour);
  expect(
    (await sync(server.exchangeWith(meter, null, theirs))).tokens,
  ).toBeNull();
});
