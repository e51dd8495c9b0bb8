import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { Airwaves } from '@smart-gas-meter/sandbox/radio/airwaves';
import { takeManagement } from '@smart-gas-meter/server/testing/testManagement';
import { startPaymentServer } from '@smart-gas-meter/server/testing/testPayments';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { cutLink, syncOverAir } from './airRadio';
import { addHousehold } from './bluetoothHousehold';
import { CREDIT, makeMeter, NOW } from './radioMeter';

/** A run against the server makes real payments, so only SYNC_RUNS brings thousands, and one at every step. */
const RUNS = Number(process.env.SYNC_RUNS ?? 75);
const STRIDE = process.env.SYNC_RUNS ? 1 : 9;
const SEED = 62055;
const HOUSEHOLDS_AT_ONCE = 8;
const RUNS_IN_HOUSEHOLD = 25;

/**
 * A scan, a connection and the identity. Eight commands of one write and three
 * reads: a reading, settings, three tokens, two entries of the log and its
 * end. Four parts of settings, and of two receipts. Each is cut before and after.
 */
const STEPS = 2 * (3 + 8 * 4 + 3 * 4);

let server;
beforeAll(async () => {
  server = await startPaymentServer({
    environment: {
      REQUESTS_PER_MINUTE: '1000000',
      PAYMENTS_PER_MINUTE: '1000000',
      LOG_LEVEL: 'warn',
    },
  });
});
afterAll(() => server.close());

/** Does something to a sync at its numbered steps. */
function troubled({ cuts = [], lostFrom, cancelAt, meanwhile }) {
  const cancel = new AbortController();
  let step = -1;
  async function meddle() {
    step++;
    if (step === meanwhile?.at) await meanwhile.act();
    if (step === cancelAt) cancel.abort();
    if (cuts.includes(step) || step >= lostFrom || step === cancelAt) cutLink();
  }
  return { meddle, cancel, stepsTaken: () => step + 1 };
}

describe.each([
  ['cut once', 0, step => ({ cuts: [step] })],
  ['lost for good', 3, step => ({ lostFrom: step })],
  ['cancelled', 6, step => ({ cancelAt: step })],
])(
  'a sync of settings, three tokens and the log whose link is %s',
  (_how, firstStep, troubleAt) => {
    test('at any step gives the meter each once, and the phone its whole log', async () => {
      for (let step = 0; step <= STEPS; step++) {
        const { meter, issue, onAir, sign } = makeMeter(1);
        meter.passTime(later(NOW, DAY_MS));
        const air = new Airwaves(() => [onAir]);
        const job = {
          bleId: meter.pan,
          tokens: [1, 2, 3].map(issue),
          settings: sign({ given: 7, rates: [6000, 7000] }),
          logAfter: 0,
        };
        const trouble = troubled(troubleAt(step));
        const { meddle, cancel } = trouble;
        const first = await syncOverAir(air, { ...job, meddle, cancel });
        if (step === STEPS) {
          // One past the last step: the loop has covered them all.
          expect([first.problem, trouble.stepsTaken()]).toEqual([null, STEPS]);
        }
        const { problem, log } = await syncOverAir(air, job);
        expect(
          [problem, meter.state.balance, meter.price.rate],
          `step ${step}`,
        ).toEqual([null, 3 * CREDIT + 7, 6000]);
        expect(log.map(({ report }) => report.logged)).toEqual([
          'Midnight',
          'Settings',
          undefined,
        ]);
      }
    });

    test(
      "leaves the server's records right",
      { timeout: 300_000 },
      async () => {
        const home = await addHousehold(server);
        for (let step = firstStep % STRIDE; step < STEPS; step += STRIDE) {
          server.clock.advance(DAY_MS);
          await home.changeSettings(step % 2 ? 7 : -3);
          await home.pay([200, 500, 1000]);
          await home.phones[0].sync(troubled(troubleAt(step)));
          await home.syncCleanly();
          await home.expectEachCreditedOnce();
        }
      },
    );
  },
);

const some = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), ...fields });
const whichPhone = fc.nat(1);
const whichToken = fc.nat(2);
const anyStep = fc.nat(STEPS);
const sometimes = value => fc.option(value, { nil: undefined, freq: 2 });

const atTheMeter = fc.oneof(
  some('network', {
    token: whichToken,
    reply: fc.constantFrom('heard', 'lost', 'late'),
  }),
  some('settingsByNetwork', { heard: fc.boolean() }),
  some('keypad', { token: whichToken }),
  some('burn', { litres: fc.integer({ min: 1, max: 900 }) }),
  some('sync', { phone: whichPhone }),
);

const syncWithTrouble = some('sync', {
  phone: whichPhone,
  cuts: fc.array(anyStep, { maxLength: 5 }),
  lostFrom: sometimes(anyStep),
  cancelAt: sometimes(anyStep),
  meanwhile: sometimes(fc.record({ at: anyStep, event: atTheMeter })),
});

const story = fc.record({
  amounts: fc.array(fc.integer({ min: 100, max: 10_000 }), {
    minLength: 1,
    maxLength: 3,
  }),
  events: fc.array(
    fc.oneof(
      { weight: 4, arbitrary: syncWithTrouble },
      { weight: 4, arbitrary: atTheMeter },
      some('upload', { phone: whichPhone, replyLost: fc.boolean() }),
      {
        weight: 2,
        arbitrary: some('changeSettings', {
          amount: fc.integer({ min: -50, max: 50 }),
        }),
      },
      some('midnight'),
      some('refresh', { phone: whichPhone }),
      some('loseOutbox', { phone: whichPhone }),
    ),
    { minLength: 2, maxLength: 8 },
  ),
});

async function live(home, { amounts, events }) {
  const { meter, phones } = home;
  const tokens = await home.pay(amounts);
  const digits = index => tokens[index % tokens.length];
  const lateReports = [];
  const acts = {
    sync: ({ phone, meanwhile, ...trouble }) =>
      phones[phone].sync(
        troubled({
          ...trouble,
          meanwhile: meanwhile && {
            at: meanwhile.at,
            act: () => happen(meanwhile.event),
          },
        }),
      ),
    async network({ token, reply }) {
      const exchange = server.exchangeWith(meter, digits(token));
      if (reply === 'heard') await server.hear(meter, exchange);
      if (reply === 'late') lateReports.push(exchange);
    },
    changeSettings: ({ amount }) => home.changeSettings(amount),
    async settingsByNetwork({ heard }) {
      for (const message of takeManagement(server, meter).reverse()) {
        const exchange = meter.device.hear(message, server.clock.now());
        if (heard) await server.hear(meter, exchange);
      }
    },
    // The households share the server's clock, so only the meter sees it.
    midnight: () =>
      meter.device.passTime(
        new Date(Date.parse(meter.device.state.chargedThrough) + DAY_MS),
      ),
    keypad: ({ token }) =>
      meter.device.keyIn(digits(token), server.clock.now()),
    burn: ({ litres }) => meter.device.burn(litres, server.clock.now()),
    upload: ({ phone, replyLost }) => phones[phone].upload({ replyLost }),
    refresh: ({ phone }) => phones[phone].refresh(),
    loseOutbox: ({ phone }) => void (phones[phone].outbox = []),
  };
  const happen = event => acts[event.kind](event);

  for (const event of events) await happen(event);
  await home.syncCleanly();
  await Promise.all([
    phones[1].upload(),
    ...lateReports.map(exchange => server.hear(meter, exchange)),
  ]);
  await home.expectEachCreditedOnce();
}

test(
  `T4, T5, T6, T8: ${RUNS} random runs of Bluetooth, network, keypad, settings and a second phone`,
  async () => {
    const stories = fc.sample(story, {
      seed: SEED,
      numRuns: RUNS,
      unbiased: true,
    });
    let lived = 0;
    async function liveStories() {
      while (stories.length > 0) {
        const batch = stories.splice(0, RUNS_IN_HOUSEHOLD);
        const home = await addHousehold(server);
        for (const next of batch) {
          await live(home, next).catch(cause => {
            throw new Error(`In the run ${JSON.stringify(next)}`, { cause });
          });
          lived++;
        }
      }
    }
    await Promise.all(Array.from({ length: HOUSEHOLDS_AT_ONCE }, liveStories));
    expect(lived).toBe(RUNS);
    expect(await server.faults()).toEqual([]);
  },
  60_000 + RUNS * 500,
);
