import { deriveDecoderKey } from '@smart-gas-meter/sts/decoderKey';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  addMeter,
  meterRow,
  newRegistration,
  testPlan,
} from '../../testing/testMeters';
import { figuresOf, hearReports } from '../../testing/testReadings';
import { startTestServer } from '../../testing/testServer';
import { openDecoderKey } from '../../adapters/meterKeys';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.backOffice('POST', '/backoffice/plans', testPlan);
});
afterAll(() => server.close());

const register = async (...meters) =>
  (await server.backOffice('POST', '/backoffice/meters', { meters })).body;
const refusing = (...causes) =>
  causes.map(cause => ({ message: expect.stringMatching(cause) }));

test("a second run changes nothing but the customer's details", async () => {
  const given = newRegistration({
    mobile: '098765 43210',
    openingBalance: '-12.5',
    openingScm: 2300.1,
  });
  expect(await register(given, given)).toMatchObject({
    registered: 1,
    unchanged: 1,
  });
  expect(
    await register({ ...given, customerName: ' आशा  देवी ' }),
  ).toMatchObject({ updated: 1 });
  expect(await figuresOf(server, given)).toMatchObject({
    customerName: 'आशा देवी',
    mobile: '+919876543210',
    balance: '-12.50',
    valveOpen: false,
    cumulativeScm: '2300.100',
    reportCounter: 0,
  });
});

test('a changed pairing, plan or opening is refused with the reason, even within one batch', async () => {
  const [first, other] = [newRegistration(), newRegistration()];
  const { registered, rejected } = await register(
    first,
    { ...first, consumerNumber: other.consumerNumber },
    { ...first, serial: other.serial },
    { ...first, planId: 'other' },
    { ...first, openingBalance: '900' },
  );
  expect(registered).toBe(1);
  expect(rejected).toMatchObject(
    refusing(
      `belongs to consumer number ${first.consumerNumber}`,
      `belongs to meter ${first.serial}`,
      'on plan home',
      'other figures',
    ),
  );
});

test('of two rows that disagree about a meter, the second is refused at every run', async () => {
  const first = newRegistration();
  const rows = [first, { ...first, mobile: '9876500000' }];
  const rejected = refusing('An earlier row');
  expect(await register(...rows)).toMatchObject({ registered: 1, rejected });
  expect(await register(...rows)).toMatchObject({ updated: 0, rejected });
});

test("a plan's code may be in another case", async () => {
  const given = newRegistration({ planId: 'HOME' });
  expect(await register(given, given)).toMatchObject({ unchanged: 1 });
  expect((await figuresOf(server, given)).planId).toBe('home');
});

test('two imports at once cannot give one consumer number two meters', async () => {
  const first = newRegistration();
  const second = newRegistration({ consumerNumber: first.consumerNumber });
  const results = await Promise.all([register(first), register(second)]);
  expect(results.map(result => result.registered).sort()).toEqual([0, 1]);
  expect(results.flatMap(result => result.rejected)).toMatchObject(
    refusing('pairing'),
  );
});

test('each bad row is named, without its keys, and the good one is taken', async () => {
  const bad = [
    [{ serial: '42000000011' }, 'serial .* check digit'],
    [{ serial: '4000000010' }, 'leading zero'],
    [{ consumerNumber: '123' }, 'consumerNumber "123" is not 10 to 12 digits'],
    [{ customerName: ' ' }, 'customerName is empty'],
    [{ customerName: 'a\0b' }, 'cannot be stored'],
    [{ mobile: undefined }, 'mobile is missing'],
    [{ mobile: '12345' }, 'not a mobile number'],
    [{ planId: 'gold' }, 'no plan "gold"; give one such as home'],
    [{ receiptKey: 'abc123' }, '^receiptKey must be 64 hex digits$'],
    [{ openedAt: '2030-01-01' }, 'in the future'],
    [{ balance: '500' }, 'balance'],
  ];
  const result = await register(
    ...bad.map(([fields]) => newRegistration(fields)),
    newRegistration(),
  );
  expect(result).toMatchObject({
    registered: 1,
    rejected: refusing(...bad.map(([, cause]) => cause)),
  });
});

test('a decoder key is derived if not given, and is stored only sealed', async () => {
  const given = newRegistration();
  await register(given);
  const row = await meterRow(server, given);
  const key = deriveDecoderKey(server.settings.VENDING_KEY, {
    pan: panOf(given.serial),
    supplyGroupCode: '990001',
  });
  expect(openDecoderKey(server.vault, row)).toEqual(key);
  expect(row.sealedDecoderKey.includes(key)).toBe(false);
});

test('keys can be given later, until the meter has reported under them', async () => {
  const given = newRegistration();
  const meter = await addMeter(server, { ...given, receiptKey: undefined });
  const report = [meter.device.reportUnasked(server.clock.now())];
  expect(await hearReports(server, meter, report)).toEqual(['Rejected']);
  const { receiptKey } = meter.device.state;
  expect(await register({ ...given, receiptKey })).toMatchObject({
    updated: 1,
  });
  expect(await hearReports(server, meter, report)).toEqual(['Accepted']);
  expect(
    (await register({ ...given, receiptKey: 'ab'.repeat(32) })).rejected,
  ).toMatchObject(refusing('already reported'));
});
