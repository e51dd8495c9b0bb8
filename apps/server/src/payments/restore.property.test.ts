import { wholeMoney } from '@smart-gas-meter/domain/money';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { creditedFor } from '@smart-gas-meter/sts/creditToken';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { takeBackup } from '../testing/testBackup';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';

const METERS = 8;
const ROUNDS = 4;
const seeds = Array.from(
  { length: Number(process.env.RESTORE_RUNS ?? 1) },
  (_, index) => index + 1,
);

/** Few amounts, whose sums coincide, so that a meter's total says as little as it can. */
const aStep = fc.record({
  act: fc.constantFrom(
    'start',
    'start',
    'pay',
    'pay',
    'topUp',
    'topUp',
    'keyIn',
    'connect',
  ),
  amount: fc.constantFrom(200, 300, 400),
  pick: fc.nat(),
});

async function household(server) {
  const meter = await addMeter(server);
  const [unpaid, texted] = [[], []];
  let owed = 0;
  const acts = {
    start: async ({ amount }) =>
      unpaid.push({
        ...(await server.startPayment(meter, { amount })),
        amount,
      }),
    async pay({ pick }) {
      const [payment] = unpaid.splice(pick % unpaid.length, 1);
      if (!payment) return;
      await server.gatewaySays(payment, 'Success', { webhooks: pick % 3 });
      owed += creditedFor(wholeMoney(payment.amount));
      const { creditToken } = await server.receipt(payment);
      if (creditToken) texted.push(creditToken.token);
    },
    topUp: step => acts.start(step).then(() => acts.pay(step)),
    keyIn: ({ pick }) =>
      texted.length &&
      meter.device.keyIn(texted[pick % texted.length], server.clock.now()),
    connect: () => server.deliverAll(meter),
  };
  return {
    acts,
    shortfall() {
      for (const digits of texted)
        meter.device.keyIn(digits, server.clock.now());
      return owed - meter.device.state.creditTotal;
    },
  };
}

test.each(seeds)(
  'seed %i: through three restores in one minute, with old digits keyed in, every meter ends with what was paid',
  async seed => {
    const server = await startPaymentServer();
    onTestFinished(server.close);
    const homes = [];
    while (homes.length < METERS) homes.push(await household(server));
    const stories = fc.sample(fc.array(aStep, { minLength: 2, maxLength: 6 }), {
      seed,
      numRuns: METERS * ROUNDS,
      unbiased: true,
    });

    let restore;
    for (let round = 0; round < ROUNDS; round++) {
      await Promise.all(
        homes.map(async ({ acts }) => {
          for (const step of stories.pop()) await acts[step.act](step);
        }),
      );
      if (restore) await restore();
      else restore = await takeBackup(server);
    }
    for (let round = 0; round < 3; round++) {
      await server.sweepAfter(16 * MINUTE_MS);
      await Promise.all(homes.map(({ acts }) => acts.connect()));
    }

    expect(homes.map(home => home.shortfall())).toEqual(Array(METERS).fill(0));
    const { body } = await server.backOffice(
      'GET',
      '/backoffice/undelivered-credit',
    );
    expect([body.items, await server.faults()]).toEqual([[], []]);
  },
);
