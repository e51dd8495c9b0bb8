import { expect, test } from './support/fixtures';
import {
  followFromMeters,
  inspectAtBothWidths,
  openFromMeter,
  YEAR_OLD_METER,
} from './support/meterScreens';

const bars = page =>
  page.getByRole('button', { name: /: (No readings|.* SCM · ₹)/ });

test('gas that the meter burns shows in each period, and stays for offline use', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter();
  await sandbox.burn(meter, 1.5);
  await openFromMeter({ page, demo, phone }, meter, 'Usage');
  for (const period of ['Daily', 'Weekly', 'Monthly']) {
    await page.getByRole('tab', { name: period }).click();
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    await page.getByRole('button', { name: /: 1.50 SCM/ }).click();
    await expect(page.getByText('1.50 SCM · ₹74.25')).toBeVisible();
    await expect(bars(page).first()).toHaveAccessibleName(/No readings/);
  }

  await phone.set({ airplane: true });
  await phone.open();
  await followFromMeters(page, 'Usage');
  await expect(page.getByText('₹74.25', { exact: true })).toBeVisible();
  await expect(
    page.getByText(/No connection · Last updated/).last(),
  ).toBeVisible();
  await inspectAtBothWidths({ page, phone }, 'usage-offline');
});

test('a meter that has not reported says "No readings yet"', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  await openFromMeter(
    { page, demo, phone },
    await sandbox.addMeter({ online: false }),
    'Usage',
  );
  await expect(page.getByText('No readings yet')).toBeVisible();
  await phone.inspect('usage-empty');
});

test("a year's history can be stepped through, and a month agrees with its statement", async ({
  page,
  demo,
  phone,
}) => {
  const { customer, meter } = await openFromMeter(
    { page, demo, phone },
    YEAR_OLD_METER,
    'Usage',
  );
  await expect(bars(page)).toHaveCount(7);
  await inspectAtBothWidths({ page, phone }, 'usage-daily');

  await page.getByRole('tab', { name: 'Weekly' }).click();
  await expect(bars(page)).toHaveCount(6);
  await bars(page).nth(4).click();
  await inspectAtBothWidths({ page, phone }, 'usage-weekly');

  await page.getByRole('tab', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Earlier' }).click();
  await page.getByRole('radio', { name: 'Cost' }).click();
  const { items } = await customer.must(
    'GET',
    `/meters/${meter.id}/statements`,
  );
  const { month, amount } = items[5];
  const name = new Date(month).toLocaleString('en', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const gasCost = (amount - 60).toLocaleString('en-IN', {
    minimumFractionDigits: 2,
  });
  await expect(bars(page).last()).toHaveAccessibleName(
    new RegExp(`^${name}: .* ₹${gasCost}$`),
  );
  await bars(page).first().click();
  await inspectAtBothWidths({ page, phone }, 'usage-monthly');
});

test('Plan shows the terms in force', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  await openFromMeter({ page, demo, phone }, await sandbox.addMeter(), 'Plan');
  await expect(
    page.getByRole('heading', { name: 'Home Prepaid' }),
  ).toBeVisible();
  for (const text of [
    '₹49.50 per SCM',
    '₹60.00 a month',
    '1 Jan 2024',
    'No security deposit',
  ])
    await expect(page.getByText(text).last()).toBeVisible();
  await inspectAtBothWidths({ page, phone }, 'plan');
});

test('days in a silence are drawn and spoken as estimates', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ online: false });
  const { lastReadingAt } = await demo.backOffice(
    'GET',
    `/backoffice/meters/${meter.serial}`,
  );
  const readings = [
    [6, 10],
    [3, 11.5],
    [2, 12.3],
    [1, 13.2],
  ].map(([daysAgo, cumulativeScm]) => ({
    serial: meter.serial,
    at: new Date(Date.parse(lastReadingAt) - daysAgo * 86_400_000),
    cumulativeScm,
  }));
  await demo.backOffice('POST', '/backoffice/readings', { readings });
  await openFromMeter({ page, demo, phone }, meter, 'Usage');
  const estimates = page.getByRole('button', { name: /: Estimated: / });
  await expect(estimates).toHaveCount(4);
  await estimates.nth(1).click();
  await expect(page.getByText('Estimated: 0.50 SCM · ₹24.75')).toBeVisible();
  await inspectAtBothWidths({ page, phone }, 'usage-estimated');
});
