import { newRegistration } from '@smart-gas-meter/server/testing/testMeters';
import { figuresOf } from '@smart-gas-meter/server/testing/testReadings';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openBackOfficeDesk } from '../../../../testing/backOfficeDesk';

const words = text => text.split(' ');
const HEADER = 'consumerNumber,name,mobile,serial,plan';

let desk;
beforeAll(async () => {
  desk = await openBackOfficeDesk();
  await desk.run(
    ...words(
      'plans set home --name Home --low-balance 100 --from 2026-01-01 --rate 49.5 --fixed-monthly 60',
    ),
  );
});
afterAll(() => desk.close());

const rowOf = ({ consumerNumber, customerName, mobile, serial, planId }) =>
  [consumerNumber, customerName, mobile, serial, planId].join();

test("registers from a spreadsheet's file, and a second run changes nothing", async () => {
  const [first, second] = [newRegistration(), newRegistration()];
  const file = [
    '\ufeffMeters for January',
    'Consumer Number;Name;Mobile;Serial;Plan;Opened At;Opening Balance;Opening SCM;Ward',
    `${first.consumerNumber};"Devi; आशा";98765 43210;${first.serial};home;31.12.2026;1.250,50;12,300;7`,
    `${second.consumerNumber};Ravi;919876543211;${second.serial};home;;;;7`,
  ].join('\r\n');
  expect(await desk.importText('meters', file)).toEqual({
    status: 0,
    err: 'Ignoring columns: Ward\n',
    out: '2 rows: 2 registered, 0 updated, 0 unchanged, 0 rejected.\n',
  });
  desk.clock.advance(1_000);
  expect((await desk.importText('meters', file)).out).toContain('2 unchanged');
  expect(await figuresOf(desk, first)).toMatchObject({
    customerName: 'Devi; आशा',
    mobile: '+919876543210',
    openedAt: '2026-12-30T18:30:00.000Z',
    balance: '1250.50',
    cumulativeScm: '12.300',
  });
  expect(await figuresOf(desk, second)).toMatchObject({
    balance: '0.00',
    cumulativeScm: null,
  });
});

test('names a changed pairing, a mangled number and a name that is not UTF-8', async () => {
  const good = newRegistration();
  const rows = [
    good,
    newRegistration({ serial: good.serial }),
    newRegistration({ consumerNumber: '1.2E+11' }),
    newRegistration({ customerName: 'René' }),
  ];
  const file = Buffer.from([HEADER, ...rows.map(rowOf)].join('\n'), 'latin1');
  const { status, out, err } = await desk.importText('meters', file);
  expect([status, out]).toEqual([1, expect.stringContaining('1 registered')]);
  expect(err).toMatch(
    /^line 3: .*pairing.*\nline 4: .*1\.2E\+11.*spreadsheet.*\nline 5: .*UTF-8.*\n$/,
  );
});

test('stops at a mistyped opening column, since its figures could not be given later', async () => {
  const meter = newRegistration();
  const { err } = await desk.importText(
    'meters',
    `${HEADER},opening bal\n${rowOf(meter)},500`,
  );
  expect(err).toContain('"opening bal" is not one of');
  expect((await figuresOf(desk, meter)).code).toBe('MeterNotFound');
});

test('a plan takes a later rate and refuses a back-dated one', async () => {
  const set = date =>
    desk.run(
      ...words(`plans set home --from ${date} --rate 52 --fixed-monthly 60`),
    );
  expect(await set('2027-01-01')).toMatchObject({
    status: 1,
    err: expect.stringContaining('back-dated'),
  });
  await set('2027-04-01');
  expect((await desk.run('plans', 'list')).out).toMatch(
    /2026-01-01 +49\.50.*\n.*2027-04-01 +52\.00/,
  );
});
