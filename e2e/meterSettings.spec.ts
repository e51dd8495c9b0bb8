import { button, heading } from './support/bluetooth';
import { expect, test } from './support/fixtures';
import { inspectAtBothWidths, openFromMeter } from './support/meterScreens';

/** Years off, and put back afterwards, since every test shares the plan. */
const setRate = (demo, ratePerScm) =>
  demo.backOffice('POST', '/backoffice/plans', {
    id: 'home-prepaid',
    rates: [{ validFrom: '2040-01-15', ratePerScm, fixedMonthly: '60' }],
  });

test.beforeEach(({ demo }) => setRate(demo, '61.25'));
test.afterEach(({ demo }) => setRate(demo, '49.50'));

test('Plan shows a coming rate and its date', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  await openFromMeter({ page, demo, phone }, await sandbox.addMeter(), 'Plan');
  await expect(page.getByText('15 Jan 2040')).toBeVisible();
  await expect(page.getByText('₹61.25 per SCM')).toBeVisible();
  await inspectAtBothWidths({ page, phone }, 'plan-coming-price');
});

test('L7: a guest with no signal takes the price to the meter, and brings back its log', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ online: false });
  for (const scm of ['0.3', '1.2']) {
    await sandbox.burn(meter, scm);
    await sandbox.advanceClock(86_400);
  }
  await phone.open();
  await button(page, 'Quick Pay').click();
  await page.getByLabel('Consumer number').fill(meter.consumerNumber);
  await button(page, 'Find meter').click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: '₹200' }).click();
  await button(page, 'Pay ₹200').click();
  await phone.pay('Success');
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toContain('settingsAndLog');

  await phone.set({ airplane: true });
  await phone.open();
  await button(page, 'Sync to meter now').click();
  await button(page, 'Start sync').click();
  await expect(heading(page, 'Meter updated')).toBeVisible();
  const onServer = () =>
    demo.backOffice('GET', `/backoffice/meters/${meter.serial}/management`);
  expect((await onServer()).settingsAwaited).toBe(true);

  await phone.set({ airplane: false });
  await expect.poll(onServer).toMatchObject({
    settingsAwaited: false,
    logAwaited: false,
    held: { prices: [{ ratePerScm: '49.50' }, { ratePerScm: '61.25' }] },
  });
  const customer = await demo.addCustomer();
  const { id } = await customer.link(meter);
  const { buckets } = await customer.must(
    'GET',
    `/meters/${id}/usage?period=daily`,
  );
  expect(buckets.slice(0, 2).map(day => day.scm)).toEqual(['0.300', '1.200']);
});
