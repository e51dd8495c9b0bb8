import { decodeReport } from '@smart-gas-meter/domain/meterFrames';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { Airwaves } from '@smart-gas-meter/sandbox/radio/airwaves';
import { makeMeter, NOW } from '../../../testing/radioMeter';
import { goTo, setOnline, tap } from './fixtures/app';
import { openSyncWith, SYNC } from './fixtures/bluetooth';
import { phone, resetPhone } from './fixtures/libraries/bluetooth';
import { aToken, standIn, tokens } from './fixtures/standIn';
import { hides, passTime, shows } from './fixtures/topUp';

let ours;
beforeEach(async () => {
  jest.useFakeTimers();
  ours = makeMeter(1, { balance: moneyOf('212.40') });
  resetPhone(new Airwaves(() => [{ ...ours.onAir, pan: SYNC.bleId }]));
  await openSyncWith(0);
});

const settingsWait = changes =>
  void (tokens.settings = ours.sign(changes).toString('base64'));

async function sync() {
  await tap('Start sync');
  await passTime(1000);
}

async function syncAgain() {
  await tap('Done');
  await passTime(1000);
  await goTo('BluetoothSync', SYNC);
  await sync();
}

test('an adjusted balance never reaches the server without the receipt that explains it', async () => {
  settingsWait({ taken: moneyOf('212.40') });
  await sync();
  shows(/The balance includes a correction/);
  await syncAgain();
  hides(/The balance includes a correction/);

  const uploads = standIn
    .calls('POST /quickpay/sync')
    .map(({ body }) =>
      body.exchanges
        .map(({ report }) => decodeReport(Buffer.from(report, 'base64')))
        .map(({ logged = 'Reading', balance }) => [logged, balance]),
    );
  const [first, , second] = uploads;
  expect(first).toEqual([
    ['Reading', moneyOf('212.40')],
    ['Settings', 0],
  ]);
  expect(second).toEqual([
    ['Settings', 0],
    ['Reading', 0],
  ]);
});

test('a new price is named once, and a repeat does not bring back the balance of that time', async () => {
  settingsWait({ rates: [6000] });
  await sync();
  shows(/Gas now costs ₹60.00 per SCM/);

  ours.meter.burn(1000, NOW);
  await setOnline(false);
  await syncAgain();
  hides(/Gas now costs/);
  shows('₹152.40');
  await tap('Done');
  shows('₹152.40');
});

test('settings that change nothing are not mentioned', async () => {
  settingsWait({});
  await sync();
  shows('No credit was waiting on this phone.');
});

test('the log is read under the result, and Usage is fetched again once it is sent', async () => {
  ours.meter.passTime(later(NOW, 3 * DAY_MS));
  let goOn;
  const pause = new Promise(resolve => (goOn = resolve));
  phone.faults.writeCharacteristicForDevice = [
    null,
    null,
    write => pause.then(write),
  ];
  await sync();
  shows('Meter updated');
  shows(/^Now reading each day’s use/);

  await goTo('Usage', { meterId: SYNC.meterId });
  standIn.forgetCalls();
  goOn();
  await passTime(1000);
  expect(standIn.calls('GET /meters/:id/usage')).toHaveLength(1);
  await tap('Back');
  hides(/^Now reading/);
});

test('a log that is slow to upload holds up no credit', async () => {
  ours.meter.passTime(later(NOW, 3 * DAY_MS));
  standIn.fail('POST /quickpay/sync', Promise.resolve());
  const release = standIn.hold('POST /quickpay/sync');
  await sync();
  tokens.list = [aToken(1, ours.issue(1))];
  await syncAgain();
  release();
  shows('₹500.03 was added.');
  await passTime(1000);
});
