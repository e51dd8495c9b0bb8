import { randomUUID } from 'node:crypto';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { creditedFor } from '@smart-gas-meter/sts/creditToken';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { GatewayFault } from '../adapters/gateway/paymentGateway';
import { askAboutDuePayments } from '../payments/sweep';
import { takeReports } from '../reports/takeReports';
import { resendDueTokens } from '../tokens/sweep';
import { emptyGateway } from './testGateway';
import { addMeter } from './testMeters';
import { startTestServer } from './testServer';

const PAYMENTS_IN_ROUND = 100;
const METERS = 50;

const anAct = fc.constantFrom(
  ...['pay', 'decline', 'lateSuccess', 'webhook', 'webhook', 'oldWebhook'],
  ...['cancel', 'repeat', 'poll', 'sweep', 'loseNextReply'],
);
/** Steps follow one another; the acts within a step happen at once. */
const aStory = fc.record({
  meter: fc.nat(METERS - 1),
  amount: fc.integer({ min: 100, max: 150 }),
  steps: fc.array(fc.array(anAct, { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 4,
  }),
});

/** The gateway's own books, which are the model: once it has taken money, it has. */
function modelGateway() {
  const books = new Map();
  const wordOf = ({ order, state }) => ({ ...order, state, status: state });
  const move = (entry, from, state) => {
    if (!from.includes(entry.state)) return;
    entry.earlier = wordOf(entry);
    entry.state = state;
  };
  async function answer(entry) {
    const word = wordOf(entry);
    await yieldTurn();
    if (!entry.losesReply) return word;
    entry.losesReply = false;
    throw new GatewayFault('The reply was lost');
  }
  return {
    ...emptyGateway,
    books,
    wordOf,
    move,
    async open(order) {
      books.set(order.gatewayRef, { order, state: 'Unpaid' });
      return 'https://gateway.example/pay';
    },
    read: gatewayRef => answer(books.get(gatewayRef)),
    cancel(gatewayRef) {
      move(books.get(gatewayRef), ['Unpaid'], 'Cancelled');
      return answer(books.get(gatewayRef));
    },
    readWebhook: body => ({ kind: 'Payment', payment: JSON.parse(body) }),
  };
}

/** Plays seeded stories of payments through the real routes and database, and lists each way in which the outcome is wrong. */
export async function startPaymentModel() {
  const gateway = modelGateway();
  const server = await startTestServer({
    adapters: { gateway },
    environment: {
      PAYMENTS_PER_MINUTE: '100000',
      REQUESTS_PER_MINUTE: '100000',
      LOG_LEVEL: 'error',
    },
  });
  const meters = [];
  while (meters.length < METERS) meters.push(await addMeter(server));
  const wrongs = [];
  const owed = new Map();

  async function play({ meter, amount, steps }) {
    const meterId = meters[meter].id;
    const body = { requestId: randomUUID(), meterId, amount, guest: true };
    const { body: payment } = await server.call('POST', '/payments', { body });
    const entry = gateway.books.get(payment.gatewayRef);
    entry.meter = meters[meter];
    let sawSuccess = false;
    async function ask(method, path, options) {
      const hadSeenSuccess = sawSuccess;
      const { body: seen } = await server.call(method, path, options);
      const succeeded = seen.status === 'Success';
      if (seen.id !== payment.id) wrongs.push('not the same payment');
      if (hadSeenSuccess && !succeeded) wrongs.push('a Success was undone');
      if (succeeded && entry.state !== 'Paid') wrongs.push('unpaid Success');
      if (succeeded !== Boolean(seen.creditToken)) wrongs.push('no token');
      sawSuccess ||= succeeded;
    }
    async function webhook(word) {
      const reply = await server.call('POST', '/webhooks/gateway', {
        body: word,
      });
      if (reply.status !== 200) wrongs.push('a webhook was refused');
    }
    const acts = {
      pay: () => gateway.move(entry, ['Unpaid'], 'Paid'),
      decline: () => gateway.move(entry, ['Unpaid'], 'Failed'),
      lateSuccess: () => gateway.move(entry, ['Failed', 'Cancelled'], 'Paid'),
      webhook: () =>
        Promise.all([1, 2].map(() => webhook(gateway.wordOf(entry)))),
      oldWebhook: () => entry.earlier && webhook(entry.earlier),
      cancel: () => ask('POST', `/payments/${payment.id}/cancel`),
      repeat: () => ask('POST', '/payments', { body }),
      poll: () => ask('GET', `/payments/${payment.id}?returned=true`),
      loseNextReply: () => void (entry.losesReply = true),
      sweep() {
        server.clock.advance(MINUTE_MS);
        return askAboutDuePayments(server.services);
      },
    };
    for (const step of steps) await Promise.all(step.map(act => acts[act]()));
    entry.losesReply = false;
  }

  /** Every meter answers every command sent to it, until no more are sent. */
  async function deliverEverything() {
    const { sent } = server.meterNetwork;
    do {
      const messages = sent.splice(0).map(({ serial, command }) => {
        const { device } = meters.find(meter => meter.serial === serial);
        const report = device.answer(command, server.clock.now());
        return { serial, message: Buffer.concat([command, report]) };
      });
      await takeReports(server.services, 'network', messages);
      server.clock.advance(DAY_MS);
      await resendDueTokens(server.services);
    } while (sent.length > 0);
  }

  async function compareWithBooks() {
    const { rows } = await server.db.execute(sql`
      select gateway_ref, status,
        (select count(*) from credit_tokens where payment_id = payments.id) as tokens
      from payments where gateway_ref = any(${sql.param([...gateway.books.keys()])})`);
    for (const { gateway_ref: gatewayRef, status, tokens } of rows) {
      const { state, order, meter } = gateway.books.get(gatewayRef);
      const paid = state === 'Paid';
      if (status !== (paid ? 'Success' : state))
        wrongs.push(`${state} is ${status}`);
      if (tokens !== Number(paid)) wrongs.push(`${state} has ${tokens} tokens`);
      if (paid)
        owed.set(meter, (owed.get(meter) ?? 0) + creditedFor(order.amount));
    }
    for (const meter of meters) {
      if (meter.device.state.creditTotal !== (owed.get(meter) ?? 0))
        wrongs.push('a meter holds other credit than was paid for');
    }
    return rows.map(row => row.status);
  }

  async function run({ seed, payments }) {
    const stories = fc.sample(aStory, {
      seed,
      numRuns: payments,
      unbiased: true,
    });
    const endings = [];
    const faults = [];
    while (stories.length > 0) {
      gateway.books.clear();
      await Promise.all(stories.splice(0, PAYMENTS_IN_ROUND).map(play));
      for (const waitMs of [DAY_MS, 3 * DAY_MS]) {
        server.clock.advance(waitMs);
        await askAboutDuePayments(server.services);
      }
      await deliverEverything();
      endings.push(...(await compareWithBooks()));
      const audit = await server.backOffice('GET', '/backoffice/audit');
      faults.push(...audit.body.faults.map(fault => fault.kind));
    }
    return {
      wrongs: [...new Set(wrongs)],
      faults: [...new Set(faults)],
      endings,
    };
  }

  return { run, db: server.db, logLines: server.logLines, close: server.close };
}
