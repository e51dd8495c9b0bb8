// The app's own stores and procedures, in a world small enough to know the whole truth of.
import assert from 'node:assert/strict';
import { wholeMoney } from '@smart-gas-meter/domain/money';
import fc from 'fast-check';
import { meterCredit } from '../src/account/meterCredit';
import { tokenDeliveries } from '../src/components/screens/TopUp/BluetoothSync/syncRun';
import { http } from '../src/networking/client';
import { unsentReports } from '../src/stores/syncData';
import { heldSyncData } from '../src/stores/syncDataStore';
import { creditAdvice } from '../src/topUp/advice';
import { keychainEntries } from './fixtures/libraries/keychain';
import { mmkvEntries } from './fixtures/libraries/mmkv';
import { forgetMemory } from './fixtures/libraries/zustand';
import { beginWorld, METER, world } from './fixtures/moneyWorld/meter';
import { checkFigures, checkWords } from './fixtures/moneyWorld/oracle';
import { meterConnects, serveRequest } from './fixtures/moneyWorld/server';
import { backgroundWork, STEPS } from './fixtures/moneyWorld/steps';

jest.mock('../src/sync/phoneLink', () =>
  require('./fixtures/moneyWorld/meter'),
);

const STORIES = Number(process.env.MONEY_STORIES ?? 300);
const SEED = Number(process.env.MONEY_SEED ?? 62055);
const OFTENER = ['pay', 'pay', 'sync', 'sync', 'poll', 'keyIn', 'airplaneMode'];

const story = fc.record({
  balance: fc.constantFrom(-40, -340, 60, 250),
  signedIn: fc.boolean(),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(STEPS), ...OFTENER),
      amount: fc.constantFrom(100, 200, 300, 500),
      pick: fc.nat(59),
      afterSeconds: fc.constantFrom(1, 600),
      cut: fc.option(
        fc.record({
          at: fc.nat(1),
          how: fc.constantFrom('before', 'after', 'mended', 'killed'),
        }),
        { freq: 2 },
      ),
    }),
    { maxLength: 24, size: 'max' },
  ),
});

function checkWhatTheAppSays() {
  const credit = meterCredit(METER.meterId);
  if (!credit) return assert.deepEqual(world.told, [], 'it forgot the meter');
  checkFigures(credit);
  const words = creditAdvice(credit, 'INR')
    .flatMap(({ title, message }) => [title, message])
    .join(' ');
  checkWords(words, credit.reportCounter);
}

function checkSyncResult({ run, before }) {
  for (const { token, delivery } of tokenDeliveries(run)) {
    if (delivery === 'added' || delivery === 'alreadyThere')
      assert.equal(
        delivery === 'added',
        !before.has(token.id),
        'it misreports what a sync added',
      );
  }
}

async function take({ name, afterSeconds = 1, ...drawn }) {
  world.now += afterSeconds * 1000;
  const synced = await STEPS[name](drawn);
  await backgroundWork();
  if (synced) checkSyncResult(synced);
  checkWhatTheAppSays();
}

async function live({ balance, signedIn, steps }) {
  keychainEntries.clear();
  mmkvEntries.clear();
  forgetMemory();
  jest.clearAllMocks();
  beginWorld(wholeMoney(balance));
  meterConnects({});
  if (signedIn) await take({ name: 'signInOrOut' });
  for (const step of steps) await take(step);

  // Whatever happened, one visit with a connection settles all that was paid.
  Object.assign(world, { airplane: false, replyLostIn: Infinity });
  await take({ name: 'lookUp' });
  await take({ name: 'sync' });
  assert.deepEqual(
    world.tokens.filter(({ state }) => state === 'Issued'),
    [],
  );
  assert.deepEqual([...world.unsentProof], [], 'it lost proof');
  assert.deepEqual(heldSyncData().flatMap(unsentReports), []);
  const credit = meterCredit(METER.meterId);
  assert.deepEqual([credit.balance, credit.waiting], [world.meter.balance, 0]);
}

const { now } = Date;
afterAll(() => void (Date.now = now));

test(
  `in ${STORIES} stories, what the app says agrees with all that it could know`,
  async () => {
    Date.now = () => world.now ?? now();
    http.request = serveRequest;
    const { counterexample, errorInstance, numRuns } = await fc.check(
      fc.asyncProperty(story, live),
      {
        seed: SEED,
        numRuns: STORIES,
        unbiased: true,
      },
    );
    expect(
      errorInstance &&
        `${JSON.stringify(counterexample)}: ${errorInstance.stack}`,
    ).toBeNull();
    expect(numRuns).toBe(STORIES);
  },
  60_000 + STORIES * 200,
);
