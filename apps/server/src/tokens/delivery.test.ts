import { wholeMoney } from '@smart-gas-meter/domain/money';
import { HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { addMeter, meterRow } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';

let server;
let meter;
let user;
beforeAll(async () => {
  server = await startPaymentServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  meter = await addMeter(server);
  user = await addUser(server, { meters: [meter] });
});

const digitsOf = payment => payment.creditToken.token;
const stateOf = async payment =>
  (await server.receipt(payment)).creditToken.state;
const textsTo = ({ mobile }) =>
  server.messages.filter(({ to }) => to === mobile).map(({ text }) => text);

/** Has the server hear a meter's answer, and gives the digits that it sent back. */
async function sentAfter(target, token) {
  const before = server.sentTo(target).length;
  await server.enter(target, token);
  return server.sentTo(target).slice(before);
}

test('acceptance 5: the token is sent at once, and delivered when the meter signs for it', async () => {
  const payment = await server.pay(meter);
  expect(server.sentTo(meter)).toEqual([digitsOf(payment)]);

  expect(await sentAfter(meter, digitsOf(payment))).toEqual([]);

  expect(await server.receipt(payment)).toMatchObject({
    creditedAt: server.clock.now().toISOString(),
    balanceAfterCredit: '1000.02624',
    creditToken: { state: 'DeliveredRemote' },
  });
  expect(await server.noticesOf(user)).toMatchObject([
    { kind: 'CreditArrived', amount: '500.00', credited: '500.02624' },
  ]);
});

test('T1: credit for a meter that never answers stays waiting, with the balance unchanged', async () => {
  const payment = await server.pay(meter);
  await server.sweepAfter(HOUR_MS);

  expect(await stateOf(payment)).toBe('Issued');
  expect((await meterRow(server, meter)).balance).toBe(meter.balance);
  expect(await server.waitingOn(meter, user)).toBe('500.02624');
  const { body } = await server.call('GET', '/waiting-tokens', user);
  expect(body.tokens).toEqual([payment.creditToken]);
});

test('tokens go oldest first, one at a time, as soon as the meter is heard again', async () => {
  const tokens = [];
  for (const amount of [100, 200, 300])
    tokens.push(digitsOf(await server.pay(meter, { amount })));
  expect(server.sentTo(meter)).toEqual(Array(3).fill(tokens[0]));

  let answered = null;
  for (const token of tokens) {
    expect(await sentAfter(meter, answered)).toEqual([token]);
    answered = token;
  }
  expect(await sentAfter(meter, answered)).toEqual([]);
});

test('a lost command is sent again by the sweep, less often as the wait grows', async () => {
  await server.pay(meter);
  for (let minute = 0; minute < 3; minute++) await server.sweepAfter(MINUTE_MS);
  expect(server.sentTo(meter)).toHaveLength(4);

  await server.sweepAfter(10 * HOUR_MS);
  await server.sweepAfter(59 * MINUTE_MS);
  expect(server.sentTo(meter)).toHaveLength(5);
  await server.sweepAfter(MINUTE_MS);
  expect(server.sentTo(meter)).toHaveLength(6);
});

test('a meter too full for a token keeps it Issued, is not pestered, and takes it later', async () => {
  const full = await addMeter(server, {
    firmware: { mostBalance: wholeMoney(900) },
  });
  const payment = await server.pay(full);
  await server.pay(full, { amount: 100 });
  expect(await sentAfter(full, digitsOf(payment))).toEqual([]);
  expect(await stateOf(payment)).toBe('Issued');

  full.device.burn(3_000, server.clock.now());
  expect(await sentAfter(full, null)).toEqual([digitsOf(payment)]);
  await server.enter(full, digitsOf(payment));
  expect(await stateOf(payment)).toBe('DeliveredRemote');
});

test('a token refused for good is Failed, and is neither sent, texted nor issued again', async () => {
  const expired = await addMeter(server, { firmware: { keyExpiryNumber: 1 } });
  const payment = await server.pay(expired);
  await server.enter(expired, digitsOf(payment));
  await server.gatewaySays(payment, 'Success');
  await server.sweepAfter(HOUR_MS);

  expect(await stateOf(payment)).toBe('Failed');
  expect(server.sentTo(expired)).toHaveLength(1);
  expect(textsTo(expired)).toEqual([]);
});

test('T6: keyed-in credit never shows twice, is not texted, and ends as delivered', async () => {
  const payment = await server.pay(meter);
  meter.device.keyIn(digitsOf(payment), server.clock.now());

  expect(await sentAfter(meter, null)).toEqual([digitsOf(payment)]);
  expect(await server.waitingOn(meter, user)).toBe('0.00');
  await server.sweepAfter(2 * MINUTE_MS);
  expect(textsTo(meter)).toEqual([]);

  await server.enter(meter, digitsOf(payment));
  expect(await stateOf(payment)).toBe('DeliveredRemote');
  expect((await meterRow(server, meter)).creditTotal).toBe(500_02624);
});

test('keyed-in digits are not texted just because a smaller token still waits', async () => {
  const keyedIn = await server.pay(meter);
  const waiting = await server.pay(meter, { amount: 100 });
  meter.device.keyIn(digitsOf(keyedIn), server.clock.now());
  await server.enter(meter, null);
  await server.sweepAfter(2 * MINUTE_MS);
  expect(textsTo(meter)).toEqual([expect.stringContaining(waiting.reference)]);
});

test('the digits of a token still waiting after 2 minutes go to the registered mobile, once', async () => {
  const payment = await server.pay(meter);
  await server.sweepAfter(2 * MINUTE_MS - 1);
  expect(textsTo(meter)).toEqual([]);

  server.clock.advance(1);
  await Promise.all([server.runSweeps(), server.runSweeps()]);
  await server.sweepAfter(HOUR_MS);

  const digits = digitsOf(payment).match(/.{4}/g).join(' ');
  expect(textsTo(meter)).toEqual([
    `Test Gas: INR 500.00 is paid but not yet on your meter ending ${meter.serial.slice(-4)}. Key in ${digits} or sync in the app. Ref ${payment.reference}`,
  ]);
});

test('a text that cannot be sent is tried again', async () => {
  await server.pay(meter);
  const broken = vi.spyOn(server.sms, 'send').mockRejectedValue(new Error());
  await server.sweepAfter(2 * MINUTE_MS);
  broken.mockRestore();
  await server.sweepAfter(5 * MINUTE_MS);
  expect(textsTo(meter)).toHaveLength(1);
});
