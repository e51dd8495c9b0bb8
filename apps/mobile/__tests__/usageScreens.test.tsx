import { act, cleanupAsync, screen } from '@testing-library/react-native';
import { goTo, launchApp, relaunchApp, setOnline, tap } from './fixtures/app';
import { billing, meters, standIn } from './fixtures/standIn';

const USAGE = 'GET /meters/:id/usage';
const METER = { meterId: 'meter-1' };

const open = route => launchApp({ signedIn: true, route, params: METER });
const shown = text => screen.findByText(text);

beforeEach(() => {
  standIn.moveClock(Date.parse('2027-01-06T06:30:00Z') - Date.now());
});

afterEach(() => Date.now.mockRestore?.());

describe('Usage', () => {
  beforeEach(() => {
    billing.buckets.daily.push(
      { start: '2026-12-30', scm: '0.800', cost: '39.60' },
      { start: '2027-01-05', scm: '0.500', cost: '24.75' },
      { start: '2027-01-06', scm: '0.100', cost: '4.95' },
    );
    billing.buckets.monthly.push({
      start: '2026-12-01',
      scm: '15.000',
      cost: '742.50',
    });
  });

  test("shows the week's totals, and a bar's figures on a tap", async () => {
    await open('Usage');
    await shown('0.60 SCM');
    expect(screen.getByText('₹29.70')).toBeTruthy();
    expect(screen.queryByText('0.50 SCM · ₹24.75')).toBeNull();

    await tap(/Tuesday 5 January/);
    expect(screen.getByText('0.50 SCM · ₹24.75')).toBeTruthy();
    await tap(/Monday 4 January/);
    expect(screen.getByText('No readings')).toBeTruthy();
  });

  test('starts on the latest day with readings, and arrows choose its neighbours', async () => {
    billing.buckets.daily.pop();
    await open('Usage');
    await shown('Tuesday 5 January');
    await tap('Next day');
    expect(screen.getByText('Wednesday 6 January')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
    for (let day = 0; day < 6; day++) await tap('Previous day');
    expect(screen.getByText('Thursday 31 December')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  });

  test('steps earlier and later, but not into the future', async () => {
    await open('Usage');
    expect(screen.getByRole('button', { name: 'Later' })).toBeDisabled();
    await tap('Earlier');
    await shown('24 Dec – 30 Dec 2026');
    expect(screen.getByText('₹39.60')).toBeTruthy();

    await tap('Earlier');
    await shown('No readings for these dates');
    await tap('Show the latest');
    await shown('₹29.70');
  });

  test('starts another period at today, and a slow reply for the last one does not replace it', async () => {
    await open('Usage');
    await shown('₹29.70');
    const release = standIn.hold(USAGE);
    await tap('Earlier');
    await tap('Monthly', 'tab');
    await shown('₹742.50');
    await act(async () => release());
    expect(screen.getByText('Aug 2026 – Jan 2027')).toBeTruthy();
    expect(screen.queryByText('₹39.60')).toBeNull();
  });

  test('says so when there are no readings', async () => {
    billing.buckets.daily.length = 0;
    meters.list[0].lastReadingAt = standIn.now().toISOString();
    await open('Usage');
    expect(await shown('No readings yet')).toBeTruthy();
  });

  test('says since when a silent meter has no readings', async () => {
    billing.buckets.daily.length = 0;
    meters.list[0].lastReadingAt = '2026-12-20T08:35:00.000Z';
    await open('Usage');
    await shown(/The last reading was on 20 Dec 2026, 2:05 pm/);
    expect(screen.queryByText('No readings yet')).toBeNull();
  });

  test('promises no more readings on a closed supply', async () => {
    billing.buckets.daily.length = 0;
    meters.list[0].closed = { at: '2026-12-20T08:35:00.000Z', owed: '0.00' };
    await open('Usage');
    await shown('Supply closed on 20 Dec 2026');
    expect(screen.queryByText(/once the meter reports/)).toBeNull();
  });

  test('says which days are estimated, to a screen reader too', async () => {
    billing.buckets.daily[1].estimated = true;
    await open('Usage');
    await tap('Tuesday 5 January: Estimated: 0.50 SCM · ₹24.75');
    expect(screen.getByText('Estimated: 0.50 SCM · ₹24.75')).toBeTruthy();
    expect(screen.getByText(/Dashed bars are estimates/)).toBeTruthy();
    await tap('Wednesday 6 January: 0.10 SCM · ₹4.95');
    await tap('Earlier');
    await shown('₹39.60');
    expect(screen.queryByText(/Dashed bars/)).toBeNull();
  });

  test('shows the stored chart offline, even on a later day', async () => {
    await open('Usage');
    await shown('₹29.70');
    await setOnline(false);
    const twoDaysOn = Date.now() + 2 * 86_400_000;
    jest.spyOn(Date, 'now').mockReturnValue(twoDaysOn);
    await cleanupAsync();
    await relaunchApp();
    await goTo('Usage', METER);
    await shown(/No connection · Last updated 6 Jan 2027/);
    expect(screen.getByText('31 Dec – 6 Jan 2027')).toBeTruthy();
    expect(screen.getByText('₹29.70')).toBeTruthy();

    await tap('Monthly', 'tab');
    await shown('No connection');
    expect(screen.queryByText('₹29.70')).toBeNull();
  });

  test('offers to try again after a fault', async () => {
    standIn.fail(USAGE, 'fault');
    await open('Usage');
    await shown('Something went wrong on our side');
    await tap('Try again');
    expect(await shown('₹29.70')).toBeTruthy();
  });
});

describe('Plan', () => {
  test('says when the meter has not confirmed the price', async () => {
    billing.plan.lateOnMeter = true;
    await open('Plan');
    expect(
      await screen.findByText('Your meter may still charge the earlier price'),
    ).toBeOnTheScreen();
  });

  test('shows the name, rate, fixed charge, date and benefits', async () => {
    await open('Plan');
    await shown('Home Prepaid');
    for (const text of [
      '₹49.50 per SCM',
      '₹60.00 a month',
      '1 Apr 2026',
      ...billing.plan.benefits,
    ]) {
      expect(screen.getByText(text)).toBeTruthy();
    }
  });

  test('says when there is no fixed charge and no benefit', async () => {
    Object.assign(billing.plan, { fixedMonthly: '0.00', benefits: [] });
    await open('Plan');
    await shown('This plan lists no benefits.');
    expect(screen.getByText('None')).toBeTruthy();
  });

  test('loads by itself once the connection is back', async () => {
    await setOnline(false);
    await open('Plan');
    await shown('No connection');
    await setOnline(true);
    expect(await shown('Home Prepaid')).toBeTruthy();
  });
});
