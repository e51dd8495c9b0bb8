// The app's own stores and procedures, in a world small enough to know the whole truth of.
import assert from 'node:assert/strict';
import { leastAmountToRestore } from '@smart-gas-meter/domain/amount';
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
import {
  meterConnects,
  serveRequest,
  sumOf,
} from './fixtures/moneyWorld/server';
import { backgroundWork, STEPS } from './fixtures/moneyWorld/steps';

jest.mock('../src/sync/phoneLink', () =>
  require('./fixtures/moneyWorld/meter'),
);

const STORIES = Number(process.env.MONEY_STORIES ?? 300);
const SEED = 62055;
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

/** With only a lookup to go by, digits that were keyed in and then burnt leave no trace that a phone could read. */
function untraceable() {
  const views = world.told.filter(({ fromServer }) => fromServer);
  const from = Math.max(0, ...views.map(({ counter }) => counter));
  const next = world.told.find(({ counter }) => counter > from);
  if (!next || views.some(view => view.counter === from && view.withTotal))
    return 0;
  const [before, after] = [from, next.counter].map(
    at => world.reports[at].report,
  );
  const gained = after.creditTotal - before.creditTotal;
  return after.balance - before.balance < gained ? gained : 0;
}

function checkWhatTheAppSays() {
  const credit = meterCredit(METER.meterId);
  const { told, tokens } = world;
  if (!credit) return assert.deepEqual(told, [], 'it forgot the meter');
  const { report, holds } = world.reports[credit.reportCounter];
  const words = creditAdvice(credit, 'INR')
    .map(({ message }) => message)
    .join(' ');

  assert.equal(
    credit.balance,
    report.balance,
    'it shows a balance that never was',
  );
  assert.ok(
    told.every(({ counter }) => counter <= report.counter),
    'it shows an old balance',
  );

  const offMeter = tokens.filter(({ id }) => !holds.has(id));
  assert.ok(
    credit.waiting + credit.refused <= sumOf(offMeter) + untraceable(),
    'it counts credit twice',
  );
  for (const [id, place] of Object.entries(credit.places))
    assert.ok(
      place !== 'OnMeter' || world.applied.has(id),
      'it calls a token delivered too soon',
    );

  if (told.some(({ blocked }) => blocked)) {
    assert.equal(
      credit.nextStep,
      'AskSupplier',
      'it does not send them to the supplier',
    );
    return assert.doesNotMatch(words, /back on|Recharge/, 'it promises gas');
  }
  const { tamper, keyExpired } = world.meter;
  assert.ok(
    credit.nextStep !== 'AskSupplier' || tamper || keyExpired,
    'it turns a payer away',
  );

  const knownToWait = sumOf(
    offMeter.filter(
      token =>
        told.some(({ paid }) => paid.includes(token)) &&
        !world.reports.some(
          signed => signed.token === token && !signed.holds.has(token.id),
        ),
    ),
  );
  assert.ok(credit.waiting >= knownToWait, 'it leaves out credit that waits');
  const afterDelivery = report.balance + knownToWait;
  if (/Pay at least/.test(words)) {
    assert.ok(afterDelivery <= 0, 'it asks for money that is waiting');
    assert.ok(
      credit.leastToPay <= leastAmountToRestore(afterDelivery),
      'it asks for too much',
    );
  }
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
