import { randomUUID } from 'node:crypto';
import {
  commandTopic,
  managementTopic,
  reportTopic,
} from '@smart-gas-meter/domain/meterTopics';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { createKannelSms } from '@smart-gas-meter/server/adapters/sms';
import { connectAsync } from 'mqtt';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { eventually, newAddress } from '../demoClient';
import { startSupplier } from './supplier';

let supplier, first, second;
beforeAll(async () => {
  supplier = await startSupplier({ meterUsers: ['meter-a', 'meter-b'] });
  [first, second] = supplier.instances;
});
afterAll(() => supplier.close());

const takeMoney = ({ gatewayRef }) =>
  supplier.gateway.conclude(gatewayRef, 'Success');
const delivered = (instance, payment) =>
  instance.paymentWhen(payment, ({ creditedAt }) => creditedAt);
const expectCleanAudit = async () =>
  expect((await first.backOffice('GET', '/backoffice/audit')).faults).toEqual(
    [],
  );

test('a top-up begun on one instance is followed to the meter on the other', async () => {
  const meter = await supplier.addMeter();
  const payment = await first.startPayment(meter.premises, 500);
  await takeMoney(payment);
  expect((await delivered(second, payment)).creditToken.state).toBe(
    'DeliveredRemote',
  );
  expect(meter.display.creditTotal).toBe(moneyOf('500.02624'));
  await expectCleanAudit();
});

test('a new price reaches a meter through the broker, and its receipt comes back', async () => {
  const meter = await supplier.addMeter();
  const coming = { validFrom: '2040-01-15', ratePerScm: '61.25' };
  await second.backOffice('POST', '/backoffice/plans', {
    id: 'home-prepaid',
    rates: [{ ...coming, fixedMonthly: '60' }],
  });
  const path = `/backoffice/meters/${meter.serial}/management`;
  const signedFor = await eventually(
    async () => (await first.backOffice('GET', path)).held?.prices[1],
    'the receipt',
  );
  expect(signedFor).toMatchObject(coming);
  expect(meter.display.settings.prices[1].rate).toBe(6125);
});

test('one request sent to both instances at once makes one payment', async () => {
  const { meterId } = await first.lookUp((await supplier.addMeter()).premises);
  const body = { requestId: randomUUID(), meterId, amount: 200, guest: true };
  const replies = await Promise.all(
    [first, second, first, second].map(one =>
      one.must('POST', '/payments', { body }),
    ),
  );
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
});

test('a limit holds across instances', async () => {
  const address = newAddress();
  const statuses = [];
  for (let miss = 0; miss < 11; miss++) {
    const body = { consumerNumber: `99999999${10 + miss}` };
    statuses.push(
      (
        await supplier
          .anyInstance()
          .call('POST', '/quickpay/lookup', { body, address })
      ).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(404), 429]);
});

test.each([
  ['Kannel', '+919876500001', async to => supplier.kannel.textsTo(to)[0]],
  [
    'SMTP',
    'asha@home.example',
    async to =>
      (await supplier.smtp.mail()).find(mail => mail.to[0].address === to)
        ?.text,
  ],
])(
  'a code sent through %s by one instance signs in on the other',
  async (_sender, identifier, lastMessage) => {
    await first.must('POST', '/auth/otp/request', { body: { identifier } });
    const [code] = (
      await eventually(() => lastMessage(identifier), 'the code')
    ).match(/\b\d{6}\b/);
    const { token } = await second.must('POST', '/auth/otp/verify', {
      body: { identifier, code },
    });
    expect(await first.must('GET', '/meters', { token })).toEqual({
      meters: [],
    });
  },
);

test('Kannel carries the rupee sign, Devanagari and URL characters as text', async () => {
  const text = '₹500 गैस & to=1 + 50%';
  await createKannelSms(supplier.kannel.url).send('+919876500002', text);
  expect(
    await eventually(
      () => supplier.kannel.textsTo('+919876500002')[0],
      'the text',
    ),
  ).toBe(text);
});

test('the broker lets a meter use only its own topics, and nobody in without a password', async () => {
  async function listenAs(user, topic) {
    const client = await connectAsync(supplier.broker.urlFor(user), {
      reconnectPeriod: 0,
    });
    onTestFinished(() => client.endAsync(true));
    const heard = [];
    client.on('message', (from, message) => heard.push(`${from} ${message}`));
    await client.subscribeAsync(topic, { qos: 1 });
    return {
      heard,
      say: (to, text) => client.publishAsync(to, text, { qos: 1 }),
    };
  }
  await second.stop('SIGTERM');
  onTestFinished(() => second.start());
  const server = await listenAs('server-2', reportTopic('+'));
  const meter = await listenAs('meter-a', '#');

  await meter.say(reportTopic('meter-b'), 'forged');
  await meter.say(reportTopic('meter-a'), 'own');
  const toMeters = [commandTopic, managementTopic];
  for (const topic of toMeters) {
    await meter.say(topic('meter-a'), 'forged');
    await server.say(topic('meter-b'), 'private');
    await server.say(topic('meter-a'), 'own');
  }

  await eventually(
    () => server.heard.length && meter.heard.length >= toMeters.length,
    'the allowed messages',
  );
  expect(server.heard).toEqual([`${reportTopic('meter-a')} own`]);
  expect(meter.heard).toEqual(toMeters.map(topic => `${topic('meter-a')} own`));
  await expect(
    connectAsync(`mqtt://127.0.0.1:${supplier.broker.port}`, {
      reconnectPeriod: 0,
    }),
  ).rejects.toThrow(/not authorized/i);
});

test('production has no sandbox, no demo page and no public metrics', async () => {
  for (const [method, path] of [
    ['POST', '/sandbox/clock'],
    ['GET', '/sandbox/inbox'],
    ['GET', '/'],
  ]) {
    expect((await first.call(method, path)).status).toBe(404);
  }
  expect((await first.call('GET', '/metrics')).status).toBe(401);
  expect(String(await first.backOffice('GET', '/metrics'))).toContain(
    'process_resident_memory_bytes',
  );
});

test('a stop lets the request under way finish', async () => {
  const meter = await supplier.addMeter();
  const known = supplier.gateway.all().length;
  await supplier.gateway.setSwitches({ delayMs: 1_000 });
  onTestFinished(() => supplier.gateway.setSwitches({ delayMs: 0 }));
  const payment = first.startPayment(meter.premises, 500);
  await eventually(
    () => supplier.gateway.all().length > known,
    'the gateway to be asked',
  );

  const exitCode = first.stop('SIGTERM');
  expect((await payment).status).toBe('Pending');
  expect(await exitCode).toBe(0);
  await first.start();
});

test('after a restore from a dump taken while a payment was Pending, the meter is credited only once', async () => {
  const meter = await supplier.addMeter();
  const payment = await first.startPayment(meter.premises, 1000);
  await supplier.postgres.backUp();
  await takeMoney(payment);
  const { creditToken } = await delivered(first, payment);

  await supplier.stopInstances();
  await supplier.postgres.restore();
  await supplier.skipAhead(16 * MINUTE_MS);

  // Nobody polls, and no webhook comes again: the server has to ask by itself.
  const path = `/backoffice/payments/${payment.reference}`;
  await eventually(
    async () => (await second.backOffice('GET', path)).creditedAt,
    'the sweep to settle it again',
  );
  expect((await delivered(second, payment)).creditToken.token).toBe(
    creditToken.token,
  );
  expect(meter.display.creditTotal).toBe(moneyOf(creditToken.credited));
  await expectCleanAudit();
});
