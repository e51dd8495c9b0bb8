import { GATT } from '@smart-gas-meter/domain/gattProfile';
import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { Airwaves } from '@smart-gas-meter/sandbox/radio/airwaves';
import { PermissionsAndroid, Platform } from 'react-native';
import { CREDIT, makeMeter } from '../../../testing/radioMeter';
import { restoreSession } from '../src/stores/session';
import { meterLink } from '../src/sync/phoneLink';
import { signIn } from './fixtures/app';
import {
  changeRadioState,
  dropLink,
  phone,
  resetPhone,
} from './fixtures/libraries/bluetooth';
import { mmkvEntries } from './fixtures/libraries/mmkv';
import { forgetMemory } from './fixtures/libraries/zustand';

const permission = name => `android.permission.${name}`;
const never = () => new Promise(() => {});
const always = fault => Array(9).fill(fault);
const callsTo = name => phone.calls.filter(call => call.name === name);

let ours, neighbour, inRange, granted;
let hours = 0;

function start(
  tokens = [ours.issue(1)],
  cancel = new AbortController(),
  settings,
) {
  const answers = [];
  return meterLink
    .sync({
      bleId: ours.meter.pan,
      settings,
      collectTokens: async () => tokens,
      signal: cancel.signal,
      onStep() {},
      onAnswer: async answer => void answers.push(answer),
    })
    .then(
      () => ({ problem: null }),
      error => ({ problem: error.problem ?? error, retryAt: error.retryAt }),
    )
    .then(end => ({ ...end, outcomes: answers.map(a => a.report.outcome) }));
}

async function finished(running) {
  await jest.runAllTimersAsync();
  return running;
}

const sync = tokens => finished(start(tokens));
const problemOfSync = async () => (await sync()).problem;

describe.each([
  ['Android 11', 'android', 30, ['ACCESS_FINE_LOCATION']],
  ['Android 12+', 'android', 34, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ['iOS', 'ios', '18.2', []],
])('react-native-ble-plx on %s', (_name, os, version, permissions) => {
  const onAndroid = os === 'android' ? test : () => {};
  const onIos = os === 'ios' ? test : () => {};
  const denial = version === 30 ? 'LocationDenied' : 'BluetoothDenied';

  beforeEach(() => {
    Object.defineProperties(Platform, {
      OS: { value: os, configurable: true },
      Version: { value: version, configurable: true },
    });
    // The adapter remembers its scans, so each test has an hour of its own.
    jest.useFakeTimers({ now: ++hours * HOUR_MS });
    [neighbour, ours] = [makeMeter(1), makeMeter(2)];
    inRange = [neighbour.onAir, ours.onAir];
    resetPhone(new Airwaves(() => inRange));
    granted = permissions.map(permission);
    PermissionsAndroid.requestMultiple = jest.fn(async () => ({}));
    PermissionsAndroid.check = async name => granted.includes(name);
  });

  afterEach(() => {
    expect(phone).toMatchObject({ clients: 0, scanning: false, linkId: null });
    expect(neighbour.meter.state.counter).toBe(0);
  });

  function refuse() {
    if (os === 'ios') phone.state = 'Unauthorized';
    granted.pop();
  }

  test('T3, T9: delivers to our meter alone, within 20 bytes', async () => {
    expect(await sync([ours.issue(1), ours.issue(2)])).toEqual({
      problem: null,
      outcomes: ['Read', 'Applied', 'Applied'],
    });
    expect(ours.meter.state.balance).toBe(2 * CREDIT);
    expect(PermissionsAndroid.requestMultiple.mock.calls.flat(2)).toEqual(
      permissions.map(permission),
    );
    expect(callsTo('connectToDevice')[0].args[1]).toEqual({ timeout: 10_000 });
    for (const { args } of callsTo('writeCharacteristicForDevice')) {
      expect(Buffer.from(args[3], 'base64')).toHaveLength(19);
      expect(args[4]).toBe(true);
    }
  });

  test('raises no prompt to check a permission that was never asked for', async () => {
    refuse();
    await finished(meterLink.checkPermission());
    expect(phone.clientsMade).toBe(0);
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test("remembers a guest's refusal until it is lifted, and stores nothing", async () => {
    refuse();
    expect(await problemOfSync()).toBe(denial);
    expect(callsTo('startDeviceScan')).toEqual([]);
    await expect(meterLink.checkPermission()).rejects.toThrow(denial);

    granted = permissions.map(permission);
    phone.state = 'PoweredOn';
    await meterLink.checkPermission();
    expect(await problemOfSync()).toBeNull();
    expect([...mmkvEntries.keys()]).toEqual([]);
  });

  test("remembers an account's refusal after a restart", async () => {
    await signIn();
    refuse();
    await sync();
    forgetMemory();
    await restoreSession();
    await expect(meterLink.checkPermission()).rejects.toThrow(denial);
  });

  onAndroid('does not wait for ever on a prompt that hangs', async () => {
    PermissionsAndroid.requestMultiple = never;
    expect(await problemOfSync()).toBe('RadioNotReady');
  });

  test.each([
    ['PoweredOff', 'RadioOff'],
    ['Unsupported', 'NoBluetooth'],
    ['Unknown', 'RadioNotReady'],
  ])('a radio that stays %s gives %s', async (state, problem) => {
    phone.state = state;
    expect(await problemOfSync()).toBe(problem);
  });

  test.each(['Unknown', 'Resetting'])('waits out %s', async state => {
    phone.state = state;
    setTimeout(() => changeRadioState('PoweredOn'), 20_000);
    expect(await problemOfSync()).toBeNull();
  });

  test.each([
    [100, 'NoBluetooth'],
    [101, denial],
    [102, 'RadioOff'],
    [103, 'RadioNotReady'],
    [104, 'RadioNotReady'],
    [600, 'ScanThrottled'],
    [601, 'LocationOff'],
  ])('scan error %d gives %s by either path', async (code, problem) => {
    phone.faults.startDeviceScan = [code];
    expect(await problemOfSync()).toBe(problem);
    phone.scanError = code;
    expect(await problemOfSync()).toBe(problem);
  });

  test('scans once, for 15 seconds, for a meter that is not there', async () => {
    inRange = [neighbour.onAir];
    const from = Date.now();
    expect(await problemOfSync()).toBe('NotFound');
    expect(Date.now() - from).toBe(15_000);
    expect(callsTo('startDeviceScan')).toHaveLength(1);
  });

  onAndroid('holds back a sixth scan in 30 seconds', async () => {
    const from = Date.now();
    for (let scan = 0; scan < 5; scan++) await sync([]);
    expect(await sync()).toMatchObject({
      problem: 'ScanThrottled',
      retryAt: from + 30_000,
    });
    expect(callsTo('startDeviceScan')).toHaveLength(5);
    jest.setSystemTime(from + 30_000);
    expect(await problemOfSync()).toBeNull();
  });

  onIos('has no limit on scans', async () => {
    for (let scan = 0; scan < 6; scan++) await sync([]);
    expect(callsTo('startDeviceScan')).toHaveLength(6);
  });

  test('tries a meter that another phone holds four times, then says busy', async () => {
    const other = phone.air.connect(ours.meter.pan);
    setTimeout(() => phone.air.read(other, GATT.identity), 2_000);
    expect(await problemOfSync()).toBe('Busy');
    expect(callsTo('connectToDevice')).toHaveLength(4);
  });

  test.each([
    ['GATT 133', { errorCode: 201, androidErrorCode: 133 }],
    ['a link-level status', { errorCode: 201, attErrorCode: 62 }],
    ['a timeout', 3],
    ['a timeout shown as a cancel', 2],
    ['a call that hangs', never],
  ])('connects again after %s', async (_case, fault) => {
    phone.faults.connectToDevice = [fault, fault, fault];
    expect((await sync()).outcomes).toEqual(['Read', 'Applied']);
  });

  test('a connection that always times out is out of range', async () => {
    phone.faults.connectToDevice = always(3);
    expect(await problemOfSync()).toBe('OutOfRange');
  });

  test.each([302, 303, 404, 405])(
    'refreshes stale services once after %d, then gives up',
    async code => {
      phone.faults.readCharacteristicForDevice = [code];
      expect(await problemOfSync()).toBeNull();
      expect(
        callsTo('connectToDevice').map(c => c.args[1].refreshGatt),
      ).toEqual([undefined, 'OnConnected']);
      phone.faults.readCharacteristicForDevice = [code, code];
      expect(await problemOfSync()).toBe('UnsupportedMeter');
    },
  );

  test.each([
    ['null', () => ({ value: null })],
    ['too short', () => ({ value: 'AQI=' })],
    ['refused as bad data', 406],
  ])('a value that is %s is an unsupported meter', async (_case, fault) => {
    phone.faults.readCharacteristicForDevice = always(fault);
    expect(await problemOfSync()).toBe('UnsupportedMeter');
    expect(ours.meter.state.counter).toBe(0);
  });

  test.each([201, 205, 401])(
    'T4: sends the same token again when a write ends in %d',
    async code => {
      phone.faults.writeCharacteristicForDevice = [
        null,
        async (write, fail) => {
          await write();
          dropLink();
          fail(code);
        },
      ];
      expect((await sync()).outcomes).toEqual(['Read', 'Used']);
      expect(ours.meter.state.creditTotal).toBe(CREDIT);
    },
  );

  test('a meter that answers settings with an ATT error still gets its credit', async () => {
    phone.faults.writeCharacteristicForDevice = always((write, fail) =>
      phone.calls.at(-1).args[2] === GATT.settings
        ? fail({ errorCode: 401, attErrorCode: 3 })
        : write(),
    );
    const running = start(undefined, undefined, new Uint8Array(57));
    expect(await finished(running)).toEqual({
      problem: null,
      outcomes: ['Read', 'Applied'],
    });
  });

  test('stops when Bluetooth is switched off in mid-sync', async () => {
    phone.faults.writeCharacteristicForDevice = [
      null,
      null,
      write => {
        changeRadioState('PoweredOff');
        return write();
      },
    ];
    expect(await sync([ours.issue(1), ours.issue(2)])).toMatchObject({
      problem: 'RadioOff',
      outcomes: ['Read', 'Applied'],
    });
  });

  test.each([
    'state',
    'startDeviceScan',
    'connectToDevice',
    'discoverAllServicesAndCharacteristicsForDevice',
    'writeCharacteristicForDevice',
    'readCharacteristicForDevice',
  ])(
    'Cancel during %s ends the sync, and the next credits once',
    async name => {
      const cancel = new AbortController();
      phone.faults[name] = [
        async behave => {
          await behave();
          cancel.abort();
          return never();
        },
      ];
      const cancelled = await finished(start(undefined, cancel));
      expect(cancelled.problem).toBe('Cancelled');
      expect(phone).toMatchObject({
        clients: 0,
        scanning: false,
        linkId: null,
      });
      expect(await problemOfSync()).toBeNull();
      expect(ours.meter.state.creditTotal).toBe(CREDIT);
    },
  );

  test('two syncs at once take turns', async () => {
    const both = await finished(Promise.all([start(), start()]));
    expect(both.map(end => end.outcomes)).toEqual([
      ['Read', 'Applied'],
      ['Read', 'Used'],
    ]);
    expect(callsTo('connectToDevice')).toHaveLength(2);
  });
});
