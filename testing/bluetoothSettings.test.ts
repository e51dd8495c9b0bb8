import { GATT } from '@smart-gas-meter/domain/gattProfile';
import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { AirFault, Airwaves } from '@smart-gas-meter/sandbox/radio/airwaves';
import { expect, test } from 'vitest';
import { cutLink, syncOverAir } from './airRadio';
import { CREDIT, makeMeter, NOW } from './radioMeter';

const LEFT_BEHIND = 21_240_000;

/** A meter that is to be brought to zero, with a token waiting. */
function scene(spec) {
  const { meter, issue, sign, onAir } = makeMeter(2, {
    balance: LEFT_BEHIND,
    ...spec,
  });
  const sync = options =>
    syncOverAir(new Airwaves(() => [onAir]), {
      bleId: meter.pan,
      tokens: [issue(1)],
      settings: sign({ taken: LEFT_BEHIND }),
      logAfter: 0,
      ...options,
    });
  return { meter, sync };
}

test('a reset goes ahead of the credit', async () => {
  const { answers } = await scene().sync();
  expect(answers.map(({ report }) => report.balance)).toEqual([
    LEFT_BEHIND,
    0,
    CREDIT,
  ]);
});

test('the meter is updated after as many radio calls with a full log as with none', async () => {
  const ends = [];
  for (const days of [0, 400]) {
    const { meter, sync } = scene();
    meter.passTime(later(NOW, days * DAY_MS));
    let calls = 0;
    let updatedAt;
    const { log } = await sync({
      meddle: () => void calls++,
      onUpdated: () => (updatedAt = calls),
    });
    ends.push({
      updatedAt,
      midnights: log.filter(({ report }) => report.logged === 'Midnight')
        .length,
    });
  }
  expect(ends).toEqual([
    { updatedAt: 44, midnights: 0 },
    { updatedAt: 44, midnights: 179 },
  ]);
});

test('syncs that lose the receipt keep no balance that only it explains', async () => {
  const { meter, sync } = scene();
  for (let lost = 0; lost < 2; lost++) {
    let isOutOfRange = false;
    const { problem, answers } = await sync({
      meddle({ args }) {
        isOutOfRange ||= args[0] === GATT.receipt;
        if (isOutOfRange) cutLink();
      },
    });
    expect([problem, meter.state.balance]).toEqual(['OutOfRange', 0]);
    expect(answers.map(({ report }) => report.balance)).not.toContain(0);
  }
  const { answers } = await sync();
  expect(answers.map(({ report }) => [report.logged, report.balance])).toEqual([
    [undefined, 0],
    ['Settings', 0],
    [undefined, CREDIT],
  ]);
});

test('a link that is lost in the log spoils nothing', async () => {
  let isUpdated = false;
  const { problem, outcomes } = await scene().sync({
    onUpdated: () => (isUpdated = true),
    meddle: () => void (isUpdated && cutLink()),
  });
  expect([problem, outcomes.at(-1)]).toEqual([null, 'Applied']);
});

test.each([
  ['knows only tokens', { tokensOnly: true }, {}],
  ['finds the settings forged', {}, { settings: new Uint8Array(57) }],
  [
    'will not have them written',
    {},
    {
      meddle({ args }) {
        if (args[0] === GATT.settings)
          throw new AirFault('UnsupportedMeter', 'Refused');
      },
    },
  ],
])('a meter that %s still gets its credit', async (_how, spec, options) => {
  const { meter, sync } = scene(spec);
  const { problem, outcomes } = await sync(options);
  expect([problem, outcomes]).toEqual([null, ['Read', 'Applied']]);
  expect(meter.state.balance).toBe(LEFT_BEHIND + CREDIT);
});
