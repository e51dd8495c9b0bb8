import { HOUR_MS } from '@smart-gas-meter/domain/time';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { addMeter, testPlan } from '../testing/testMeters';
import {
  burnAndReport,
  figuresOf,
  hearReports,
  listed,
  postReadings,
  usageOf,
} from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';

const NOW = '2027-02-10T06:30:00Z';
const OPENED = '2027-01-20T06:30:00Z';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.set(NOW));
afterAll(() => server.close());

const opened = fields => addMeter(server, { openedAt: OPENED, ...fields });
const hoursOn = (hours, from = OPENED) =>
  new Date(Date.parse(from) + hours * HOUR_MS);
const hourly = (registers, from) =>
  registers.map((scm, index) => [hoursOn(index + 1, from), scm]);
const used = async meter =>
  (await usageOf(server, meter)).map(bucket => bucket.scm);
const setAside = async meter =>
  (await listed(server, 'readings/set-aside', meter))
    .map(row => `${row.cumulativeScm} ${row.reason}`)
    .reverse();

describe('field cases', () => {
  test.each([
    ['from its opening register', { openingScm: '2300.100' }, OPENED],
    ['with no opening register', { openingScm: undefined }, OPENED],
    ['as history, on a meter opened at 0', {}, '2026-12-01T00:00:00Z'],
    ['just after it was opened at 0', {}, OPENED],
  ])(
    'R1: 2300.100, 0, 2300.150 is 0.050 used and the zero set aside, %s',
    async (_, fields, from) => {
      const meter = await opened(fields);
      const result = await postReadings(
        server,
        meter,
        hourly(['2300.100', '0', '2300.150'], from),
      );
      expect(result).toMatchObject({ stored: 2, setAside: 1, repeated: 0 });
      expect(await used(meter)).toEqual(['0.050']);
      expect(await setAside(meter)).toEqual(['0.000 Fall']);
    },
  );

  test('R2: gas used in 30 silent hours is counted once, and none is set aside', async () => {
    const meter = await opened();
    await postReadings(server, meter, [[hoursOn(1), 1]]);
    const late = [[hoursOn(31), 6.293]];
    expect(await postReadings(server, meter, late)).toMatchObject({
      stored: 1,
      setAside: 0,
    });
    expect(await postReadings(server, meter, late)).toMatchObject({
      stored: 0,
      repeated: 1,
    });
    expect(await usageOf(server, meter, 'period=daily')).toEqual([
      { start: '2027-01-20', scm: '2.941', cost: '147.05', estimated: true },
      { start: '2027-01-21', scm: '3.352', cost: '167.60', estimated: true },
    ]);
  });

  test('R3: 18:29Z and 18:31Z on 31 January are January and February, and midnight closes the day before', async () => {
    const meter = await opened();
    await postReadings(server, meter, [
      ['2027-01-31T18:29:00Z', '1'],
      ['2027-02-01 00:00', '1.5'],
      ['2027-01-31T18:31:00Z', '3.5'],
    ]);
    expect(await usageOf(server, meter)).toMatchObject([
      { start: '2027-01-01', scm: '1.500' },
      { start: '2027-02-01', scm: '2.000' },
    ]);
  });
});

describe('doubtful readings', () => {
  test.each([
    ['a jump', [101, 900, 102], '2.000', ['900.000 Jump']],
    [
      'two jumps that agree',
      [101, 900, 901],
      '1.000',
      ['900.000 Jump', '901.000 Jump'],
    ],
    ['a fall', [101, 102, 101.5], '2.000', ['101.500 Fall']],
    [
      'a possible spike that later readings deny',
      [101, 109, 102, 103],
      '3.000',
      ['109.000 Contradicted'],
    ],
  ])('sets aside %s', async (_, registers, scm, rows) => {
    const meter = await opened({ openingScm: '100' });
    for (const reading of hourly(registers))
      await postReadings(server, meter, [reading]);
    expect(await used(meter)).toEqual([scm]);
    expect(await setAside(meter)).toEqual(rows);
  });

  test('never takes a long run of zeros for a new register', async () => {
    const meter = await opened({ openingScm: '100' });
    const result = await postReadings(
      server,
      meter,
      hourly([101, ...Array(40).fill(0), 104]),
    );
    expect(result).toMatchObject({ stored: 2, setAside: 40 });
    expect(await used(meter)).toEqual(['4.000']);
  });

  test('counts on from a register that stays at a new level, without charging the move, and raises an alarm', async () => {
    const meter = await opened({ openingScm: '54998' });
    await postReadings(server, meter, hourly([54999, 0.5, 1, 1.5, 2]));
    expect(await used(meter)).toEqual(['2.500']);
    expect(await listed(server, 'alarms', meter)).toMatchObject([
      { kind: 'RegisterStep', at: hoursOn(2).toISOString() },
    ]);
  });

  test('keeps the lower of two registers for one instant, whichever came first', async () => {
    const meter = await opened();
    await postReadings(server, meter, hourly([3]));
    await postReadings(server, meter, hourly([2]));
    expect(await used(meter)).toEqual(['2.000']);
    expect(await setAside(meter)).toEqual(['3.000 Conflict']);
  });

  test('sets aside a reading from the future, and takes it when it is sent again in its time', async () => {
    const meter = await opened();
    const reading = hourly([2], NOW);
    expect(await postReadings(server, meter, reading)).toMatchObject({
      setAside: 1,
    });
    expect(await postReadings(server, meter, reading)).toMatchObject({
      repeated: 1,
    });
    expect(await setAside(meter)).toEqual(['2.000 Future']);
    expect(await used(meter)).toEqual([]);
    server.clock.advance(HOUR_MS);
    expect(await postReadings(server, meter, reading)).toMatchObject({
      stored: 1,
    });
    expect(await setAside(meter)).toEqual([]);
  });

  test("believes the meter's signature over the supplier's readings", async () => {
    const meter = await opened();
    await postReadings(server, meter, hourly([1, 4, 5]));
    await hearReports(server, meter, [burnAndReport(meter, 2_000, hoursOn(4))]);
    expect(await used(meter)).toEqual(['2.000']);
    expect(await setAside(meter)).toEqual([
      '4.000 Contradicted',
      '5.000 Contradicted',
    ]);
  });
});

describe('the balance', () => {
  test('is the signed one, less the gas and fixed charge of later unsigned readings only', async () => {
    const meter = await opened();
    await hearReports(server, meter, [
      burnAndReport(meter, 2_000, hoursOn(24)),
    ]);
    expect((await figuresOf(server, meter)).balance).toBe('398.00');
    await postReadings(server, meter, [[hoursOn(5), 1]]);
    expect((await figuresOf(server, meter)).balance).toBe('398.00');
    await postReadings(server, meter, [[hoursOn(72), 3]]);
    expect(await figuresOf(server, meter)).toMatchObject({
      balance: '344.00',
      cumulativeScm: '3.000',
      lastReadingAt: hoursOn(72).toISOString(),
    });
    await hearReports(server, meter, [
      burnAndReport(meter, 1_500, hoursOn(73)),
    ]);
    expect((await figuresOf(server, meter)).balance).toBe('319.00');
    expect(await listed(server, 'adjustments', meter)).toEqual([]);
  });

  test('is untouched by history from before the opening, which is still shown', async () => {
    const meter = await opened({ openingScm: '12' });
    await postReadings(server, meter, [
      [hoursOn(-48), 9],
      [hoursOn(-2), 11],
      [hoursOn(2), 13],
    ]);
    expect(await used(meter)).toEqual(['4.000']);
    expect((await figuresOf(server, meter)).balance).toBe('450.00');
  });

  test('follows a meter whose tariff differs, and lists a difference over a whole unit', async () => {
    const tariff = {
      rate: 5_100,
      fixedMonthly: 6_200_000,
      timeZone: 'Asia/Kolkata',
    };
    const meter = await opened({ firmware: { tariff } });
    await hearReports(server, meter, [
      burnAndReport(meter, 1_000, hoursOn(1)),
      burnAndReport(meter, 3_000, hoursOn(2)),
    ]);
    expect(await listed(server, 'adjustments', meter)).toMatchObject([
      { counter: 2, amount: '-3.00', balance: '296.00' },
    ]);
  });

  test('is priced again when a late reading moves gas to the day of an earlier rate', async () => {
    const rates = [
      ...testPlan.rates,
      { validFrom: '2027-01-21', ratePerScm: '60', fixedMonthly: '31' },
    ];
    const meter = await opened({ plan: { ...testPlan, id: 'rising', rates } });
    await postReadings(server, meter, [[hoursOn(24), 3]]);
    expect((await figuresOf(server, meter)).balance).toBe('334.00');
    await postReadings(server, meter, [['2027-01-21', 2]]);
    expect((await figuresOf(server, meter)).balance).toBe('339.00');
  });
});
