import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import fc from 'fast-check';
import { eventually } from '../demoClient';
import { balanceBooks } from './books';

const CUSTOMERS_AT_ONCE = 16;
const ROUNDS_BETWEEN_BACKUPS = 3;
const CLOCK_ERROR_MS = 70 * DAY_MS;

const topUpPlan = meters =>
  fc.record({
    meter: fc.nat(meters - 1),
    amount: fc.integer({ min: 100, max: 10_000 }),
    /** What the gateway's record goes through. At the bank, the payer closes the sheet and then approves. */
    outcomes: fc.constantFrom(
      ...Array(5).fill(['Success']),
      ['Pending', 'Success'],
      ['Failed', 'Success'],
      ['Cancelled', 'Success'],
      ['Failed'],
      ['AtBank'],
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
  /** About half the time, the instances start while they cannot read the gateway's list. */
  async restoreBackup(supplier, which) {
    await supplier.stopInstances();
    await supplier.postgres.restore();
    await supplier.gateway.setSwitches({ down: which === 0 });
    await supplier.startInstances();
    await supplier.gateway.setSwitches({ down: false });
  },
  setClockAhead: supplier => supplier.setServerClockOut(CLOCK_ERROR_MS),
  setClockBack: supplier => supplier.setServerClockOut(-CLOCK_ERROR_MS),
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

/** The customer walks away at the end, so the server alone has to finish. One with no network notes the digits, if they show at once. */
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
  // A jump of the clock can end a payment before its page has opened.
  if (!payment.checkoutUrl) return topUp(supplier, meter, plan);
  const tryOnce = (method, path = '') =>
    supplier
      .anyInstance()
      .call(method, `/payments/${payment.id}${path}`)
      .catch(() => {});
  const isAtBank = plan.outcomes.includes('AtBank');
  const cancel =
    plan.customerCancels && !isAtBank && tryOnce('POST', '/cancel');
  const events = [];
  for (const outcome of plan.outcomes)
    events.push(await gateway.setOutcome(payment.gatewayRef, outcome));
  if (isAtBank) {
    await tryOnce('POST', '/cancel');
    events.push(await gateway.bankTakesMoney(payment.gatewayRef));
  }
  if (plan.webhooksReversed) events.reverse();
  for (const event of events) await gateway.announce(event, plan.webhookCopies);
  await cancel;
  const receipt = plan.meterOnline ? undefined : await tryOnce('GET');
  return {
    gatewayRef: payment.gatewayRef,
    serial: meter.serial,
    isPaid: isAtBank || plan.outcomes.includes('Success'),
    digits: receipt?.body.creditToken?.token,
  };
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

/** Digits that customers noted still work, whatever the server has forgotten since. */
async function keyInNotedDigits(fleet, orders) {
  for (const { serial, digits } of orders)
    if (digits)
      await fleet.find(meter => meter.serial === serial).keyIn(digits);
}

/** Waits until nothing is missing and the server has nothing more to send. */
async function settle(supplier, orders) {
  const giveUpAt = Date.now() + 20_000 + 20 * orders.length;
  for (;;) {
    const { items } = await supplier
      .anyInstance()
      .backOffice('GET', '/backoffice/undelivered-credit');
    const { faults } = await supplier
      .anyInstance()
      .backOffice('GET', '/backoffice/audit');
    const books = balanceBooks(supplier, orders);
    if (
      books.lost + items.length + faults.length === 0 ||
      Date.now() > giveUpAt
    )
      return { ...books, undelivered: items, auditFaults: faults };
    await pause(500);
  }
}

/** Tops up while things break, lets the server's own deadlines pass, and compares the books. */
export async function faultRun(supplier, { seed, topUps, meters, faults }) {
  const fleet = [];
  while (fleet.length < meters) fleet.push(await supplier.addMeter());
  const plans = fc.sample(topUpPlan(meters), {
    seed,
    numRuns: topUps,
    unbiased: true,
  });
  const orders = [];
  await supplier.postgres.backUp();

  for (const [round, fault] of faultOrder(seed, faults).entries()) {
    const earlier = orders.slice(-topUps / faults);
    const waiting = plans.splice(0, topUps / faults);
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
      if (round % ROUNDS_BETWEEN_BACKUPS === 0)
        await supplier.postgres.backUp();
    };
    await Promise.all([
      strike(),
      ...Array.from({ length: CUSTOMERS_AT_ONCE }, customer),
    ]);
    requireNoCrash(supplier);
    await supplier.setServerClockOut(0);
    await keyInNotedDigits(fleet, earlier);
  }

  await Promise.all(fleet.map(meter => meter.set({ online: true })));
  await supplier.skipAhead(DAY_MS + HOUR_MS);
  const settled = await settle(supplier, orders);
  await keyInNotedDigits(fleet, orders);
  return {
    ...settled,
    ...balanceBooks(supplier, orders),
    payers: orders.filter(order => order.isPaid).length,
  };
}
