import { DAY_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMeter, testPlan } from '../testing/testMeters';
import { startTestServer } from '../testing/testServer';
import { addUser } from '../testing/testUsers';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-06T19:00:00Z' });
  await save(testPlan);
});
afterAll(() => server.close());

const save = plan => server.backOffice('POST', '/backoffice/plans', plan);
const rateFrom = (validFrom, ratePerScm = '55') => ({
  rates: [{ validFrom, ratePerScm, fixedMonthly: 70 }],
});

test.each(['2027-01-07', '2020-01-01', '2019-01-01'])(
  "refuses a rate from %s, which is not after the supplier's today, and changes nothing",
  async date => {
    const { status, body } = await save({
      id: 'home',
      name: 'Renamed',
      ...rateFrom(date),
    });
    expect([status, body.code]).toEqual([409, 'BackDatedRate']);
    const { plans } = (await server.backOffice('GET', '/backoffice/plans'))
      .body;
    expect(plans).toMatchObject([
      { name: 'Home', rates: [{ ratePerScm: '50.00' }] },
    ]);
  },
);

test.each([
  [{ ...testPlan, id: 'new', ...rateFrom('2027-06-01') }, /in force today/],
  [{ id: 'new', ...rateFrom('2027-01-01') }, /needs a name/],
  [{ id: 'home', ...rateFrom('2027-06-01', '49.505') }, /2 decimal places/],
  [{ id: 'home', ...rateFrom('2027-06-01', '0') }, /from 0.01/],
])('refuses a plan that could not price gas: %#', async (plan, cause) => {
  expect(await save(plan)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(cause) },
  });
});

test('shows a customer a new rate from its first day, as last corrected', async () => {
  const meter = await addMeter(server);
  const { token } = await addUser(server, { meters: [meter] });
  const shown = async () =>
    (await server.call('GET', `/meters/${meter.id}/plan`, { token })).body;
  await save({ id: 'home', ...rateFrom('2027-01-08', '65') });
  await save({ id: 'home', ...rateFrom('2027-01-08', '56.5') });
  expect(await shown()).toEqual({
    id: 'home',
    name: 'Home',
    benefits: ['No deposit'],
    lowBalanceDefault: '100.00',
    ratePerScm: '50.00',
    fixedMonthly: '62.00',
    validFrom: '2020-01-01',
    currency: 'INR',
    lateOnMeter: false,
    comingPrices: [
      { ratePerScm: '56.50', fixedMonthly: '70.00', validFrom: '2027-01-08' },
    ],
  });
  server.clock.advance(DAY_MS);
  expect(await shown()).toMatchObject({
    ratePerScm: '56.50',
    fixedMonthly: '70.00',
    validFrom: '2027-01-08',
  });
});
