import { expect, test } from './support/fixtures';
import { inspectLooks, poppinsWeights } from './support/looks';

test.use({
  viewport: { width: 1440, height: 900 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

const card = (page, name) => page.getByRole('region', { name, exact: true });
const overflowsSideways = page =>
  page.evaluate('document.documentElement.scrollWidth > innerWidth');

test('the page shows the app, and a meter for each status that uses gas as you watch', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { level: 1 })).toContainText(
    'Simulated',
  );
  await expect(
    page.frameLocator('iframe').getByRole('button', { name: 'Quick Pay' }),
  ).toBeVisible();
  for (const status of [
    'Active',
    'Low balance',
    'Valve closed',
    'Offline',
    'Tamper',
  ]) {
    await expect(
      card(page, 'Meters').getByText(status, { exact: true }).first(),
    ).toBeVisible();
  }
  const meter = card(page, 'Asha Example');
  const balance = meter.getByRole('strong');
  await expect(balance).not.toHaveText(await balance.innerText());
  await meter.getByRole('button', { name: 'Copy 1000000001' }).click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    '1000000001',
  );
  expect(await poppinsWeights(page)).toEqual(['400', '500', '600']);
  await inspectLooks(page, 'demo-page');
});

test('a meter, a payment, the clock and the keypad are worked from the page', async ({
  page,
  demo,
  sandbox,
}) => {
  const closed = await sandbox.addMeter({
    customerName: 'Nila Trial',
    balance: -35,
  });
  await page.goto('/');
  await card(page, 'Meters')
    .getByRole('button', { name: closed.customerName })
    .click();
  const meter = card(page, closed.customerName);
  const network = meter.getByRole('switch', {
    name: 'Connected to its network',
  });
  await network.click();
  await expect(network).not.toBeChecked();

  const payment = await demo.startPayment(closed, 1_000);
  await page
    .getByRole('button', { name: `Confirm ${payment.reference}` })
    .click();
  const { creditToken } = await demo.paymentWhen(
    payment,
    paid => paid.creditToken,
  );
  await page.getByRole('button', { name: 'Skip 15 minutes' }).click();
  await card(page, 'Inbox')
    // Other tests' waiting tokens are texted to the same inbox.
    .getByRole('button', {
      name: `Copy ${creditToken.token.match(/\d{4}/g).join(' ')}`,
    })
    .click();

  await expect(meter).toContainText('Valve closed');
  await meter.getByLabel('Keypad').fill('O'.repeat(20));
  await meter.getByLabel('Keypad').press('Enter');
  await expect(meter).toContainText('A token has only digits.');
  await meter.getByLabel('Keypad').fill('1234');
  await meter.getByLabel('Keypad').press('Enter');
  await expect(meter).toContainText('A token has 20 digits, and that has 4.');
  await inspectLooks(page, 'demo-page-in-use');
  await meter
    .getByLabel('Keypad')
    .fill(await page.evaluate('navigator.clipboard.readText()'));
  await meter.getByRole('button', { name: 'Enter' }).click();
  await expect(meter).toContainText('Accepted.');
  await expect(meter).toContainText('Valve open');

  await meter.getByRole('button', { name: 'Burn 1 SCM' }).click();
  await expect(meter).toContainText('1.000 SCM');
  await meter.getByRole('switch', { name: 'Tampered with' }).click();
  await expect(meter).toContainText('Valve closed');
});

test("the phone's switches reach the app, and outlast a restart", async ({
  page,
}) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Quick Pay' }).click();
  await page.getByRole('switch', { name: 'Airplane mode' }).click();
  await expect(app.getByText('No connection').first()).toBeVisible();
  await page.getByRole('button', { name: 'Restart' }).click();
  await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Airplane mode' }),
  ).toBeChecked();
});

test('the page says so when the demo stops, and carries on when it is back', async ({
  page,
}) => {
  await page.goto('/');
  await expect(card(page, 'Meters')).toBeVisible();
  await page.route('**/sandbox/overview', route => route.abort());
  await expect(page.getByRole('alert')).toContainText(
    'The demo is not running',
  );
  await page.unrouteAll();
  await expect(page.getByRole('alert')).toBeHidden();
});

test("the page and the gateway's page fit 320 points", async ({
  page,
  demo,
  sandbox,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/');
  await card(page, 'Meters').scrollIntoViewIfNeeded();
  expect(await overflowsSideways(page)).toBe(false);
  await inspectLooks(page, 'demo-page-narrow');

  const payment = await demo.startPayment(await sandbox.addMeter(), 10_000);
  await page.goto(payment.checkoutUrl);
  await expect(page.getByRole('heading')).toHaveText('₹10,000.00');
  expect(await overflowsSideways(page)).toBe(false);
  await inspectLooks(page, 'gateway');
  await page.getByRole('button', { name: 'Failed' }).click();
  await expect(page).toHaveURL(/\/checkout\/return\?.*status=failed/);
  await page.goto(payment.checkoutUrl);
  await expect(page.getByText('The bank declined this payment')).toBeVisible();
  await inspectLooks(page, 'gateway-ended');
});
