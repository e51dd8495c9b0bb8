import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { queueMessages, withdrawMessages } from './outbox';
import { outbox } from './tables';

let server;
beforeEach(async () => {
  server = await startPaymentServer();
});
afterEach(() => server.close());

const about = (reference, fields) => ({
  key: reference,
  to: { kind: 'phone', value: '+919000000001' },
  content: { kind: 'Refunded', amount: 1, serial: '1', reference },
  ...fields,
});
const queue = (...messages) =>
  queueMessages(server.services, server.db, messages);
const sent = () => server.messages.map(({ text }) => text.split(' ').at(-1));

test('a message goes once for its key, only if its transaction commits, and its words are not kept', async () => {
  const failing = server.db.transaction(async tx => {
    await queueMessages(server.services, tx, [about('undone')]);
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  await queue(about('A'), about('A'), about('withdrawn'));
  await queue(about('rewritten', { key: 'A' }));
  await withdrawMessages(server.db, ['withdrawn']);
  await Promise.all([server.runSweeps(), server.runSweeps()]);
  await queue(about('A'));
  await server.sweepAfter(10 * MINUTE_MS);
  expect(sent()).toEqual(['rewritten']);
  expect(await server.db.select().from(outbox)).toMatchObject([
    { content: null, outcome: 'Sent' },
  ]);
});

test('an urgent message passes a backlog, and repeats for days until it is withdrawn', async () => {
  await queue(...Array.from({ length: 50 }, (_, number) => about(`${number}`)));
  await queue(about('page', { urgent: true, repeatEveryMs: 10 * MINUTE_MS }));
  await server.runSweeps();
  expect(sent()[0]).toBe('page');
  for (const wait of [9 * MINUTE_MS, MINUTE_MS, 2 * DAY_MS])
    await server.sweepAfter(wait);
  await withdrawMessages(server.db, ['page']);
  await server.sweepAfter(DAY_MS);
  expect(sent().slice(51)).toEqual(['page', 'page']);
});

test('while the SMS service hangs, tokens are still resent and e-mail still goes', async () => {
  const meter = await addMeter(server);
  await server.pay(meter);
  let answer;
  const hanging = vi
    .spyOn(server.sms, 'send')
    .mockReturnValue(new Promise(resolve => (answer = resolve)));
  try {
    server.clock.advance(2 * MINUTE_MS);
    await server.startBackground();
    const soon = read => expect.poll(read, { timeout: 20_000 });
    await soon(() => hanging.mock.calls.length).toBe(1);

    const before = server.sentTo(meter).filter(Boolean).length;
    server.clock.advance(2 * MINUTE_MS);
    server.wakeUps.emit('tokens');
    await queue(
      about('mail', { to: { kind: 'email', value: 'a@home.example' } }),
    );
    await soon(() => server.sentTo(meter).filter(Boolean).length).toBe(
      before + 1,
    );
    await soon(sent).toEqual(['mail']);
  } finally {
    answer();
  }
});

test('running the sweeps waits for a message that the background is already sending', async () => {
  const { send } = server.sms;
  const slow = vi
    .spyOn(server.sms, 'send')
    .mockImplementation(async (to, text) => {
      await new Promise(resolve => setTimeout(resolve, 500));
      await send(to, text);
    });
  await server.startBackground();
  await queue(about('slow'));
  await vi.waitFor(() => expect(slow).toHaveBeenCalled(), 20_000);
  await server.sweepAfter(10 * MINUTE_MS);
  expect([sent(), slow.mock.calls.length]).toEqual([['slow'], 1]);
});
