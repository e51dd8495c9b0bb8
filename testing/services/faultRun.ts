import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import fc from 'fast-check';
import { eventually } from '../demoClient';
import { balanceBooks } from './books';

const CUSTOMERS_AT_ONCE = 16;
const TOP_UPS_BETWEEN_FAULTS = 40;
const SETTLING_MS = 20_000;

const topUpPlan = meters =>
  fc.record({
    meter: fc.nat(meters - 1),
    amount: fc.integer({ min: 100, max: 10_000 }),
    /** What the gateway's record goes through. */
    outcomes: fc.constantFrom(
      ...Array(5).fill(['Success']),
      ['Pending', 'Success'],
      ['Failed', 'Success'],
      ['Cancelled', 'Success'],
      ['Failed'],
      [],
    ),
    webhookCopies: fc.constantFrom(0, 1, 1, 3),
    webhooksReversed: fc.boolean(),
    customerCancels: fc.constantFrom(false, false, false, true),
    meterOnline: fc.constantFrom(true, true, true, false),
  });

const FAULTS = {
  async killInstance(supplier, which) {
    await supplier.instances[which].stop('SIGKILL');
    await supplier.instances[which].start();
  },
  async killBothInstances(supplier) {
    await supplier.stopInstances();
    await supplier.startInstances();
  },
  crashPostgres: supplier => supplier.postgres.crashAndRestart(),
  crashBroker: supplier => supplier.broker.crashAndRestart(),
};

/** The next kill would restart a crashed instance, and so hide the crash. */
function requireNoCrash({ instances }) {
  const crashed = instances.find(instance => instance.hasEndedByItself());
  if (crashed)
    throw new Error(`An instance crashed: ${crashed.output().slice(-4_000)}`);
}

/** As the app does: the same request, on whichever instance is up, until it gets an answer. */
function insist(supplier, path, body) {
  let reply;
  return eventually(async () => {
    requireNoCrash(supplier);
    reply = await supplier
      .anyInstance()
      .call('POST', path, { body })
      .catch(error => ({ status: 503, body: error.cause?.code }));
    if (reply.status >= 400 && reply.status < 500)
      throw new Error(`${path} was refused`);
    return reply.status < 300 && reply.body;
  }, `an answer to ${path}`).catch(error => {
    throw new Error(`${error.message}: ${JSON.stringify(reply?.body)}`);
  });
}

/** The customer walks away at the end and never polls, so the server alone has to finish. */
async function topUp(supplier, meter, plan) {
  const { gateway } = supplier;
  await meter.set({ online: plan.meterOnline });
  const { meterId } = await insist(supplier, '/quickpay/lookup', {
    consumerNumber: meter.premises.consumerNumber,
  });
  const payment = await insist(supplier, '/payments', {
    requestId: randomUUID(),
    meterId,
    amount: plan.amount,
    guest: true,
  });
  const cancel =
    plan.customerCancels &&
    supplier
      .anyInstance()
      .call('POST', `/payments/${payment.id}/cancel`)
      .catch(() => {});
  const events = [];
  for (const outcome of plan.outcomes)
    events.push(await gateway.setOutcome(payment.gatewayRef, outcome));
  if (plan.webhooksReversed) events.reverse();
  for (const event of events) await gateway.announce(event, plan.webhookCopies);
  await cancel;
  return { gatewayRef: payment.gatewayRef, serial: meter.serial };
}

/** Every kind of fault comes once in each round, in an order that the seed picks. */
function faultOrder(seed, count) {
  const kinds = Object.keys(FAULTS);
  const rounds = fc.sample(
    fc.shuffledSubarray(kinds, { minLength: kinds.length }),
    { seed, numRuns: count, unbiased: true },
  );
  return rounds.flat().slice(0, count);
}

async function settle(supplier, orders) {
  const giveUpAt = Date.now() + SETTLING_MS;
  for (;;) {
    const books = await balanceBooks(supplier, orders);
    if (books.isSettled || Date.now() > giveUpAt) return books;
    await pause(500);
  }
}

/** Tops up while things break, lets the server's own deadlines pass, and compares the three sets of books. */
export async function faultRun(supplier, { seed, topUps, meters }) {
  const fleet = [];
  while (fleet.length < meters) fleet.push(await supplier.addMeter());
  const plans = fc.sample(topUpPlan(meters), {
    seed,
    numRuns: topUps,
    unbiased: true,
  });
  const faults = faultOrder(seed, Math.ceil(topUps / TOP_UPS_BETWEEN_FAULTS));
  const orders = [];

  for (const [round, fault] of faults.entries()) {
    const waiting = plans.splice(0, TOP_UPS_BETWEEN_FAULTS);
    const strikeAt = orders.length + waiting.length / 4;
    const customer = async () => {
      for (let plan; (plan = waiting.shift());)
        orders.push(await topUp(supplier, fleet[plan.meter], plan));
    };
    const strike = async () => {
      await eventually(
        () => orders.length >= strikeAt,
        'top-ups to be under way',
      );
      await FAULTS[fault](supplier, round % supplier.instances.length);
    };
    await Promise.all([
      strike(),
      ...Array.from({ length: CUSTOMERS_AT_ONCE }, customer),
    ]);
    requireNoCrash(supplier);
  }

  await Promise.all(fleet.map(meter => meter.set({ online: true })));
  await supplier.skipAhead(6 * HOUR_MS + 16 * MINUTE_MS);
  return { ...(await settle(supplier, orders)), faults: faults.length };
}
