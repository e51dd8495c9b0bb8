import { expect, test } from './support/fixtures';
import { button } from './support/meterScreens';

const field = (page, name) => page.getByRole('textbox', { name });

test("P18: after a walker's misses, a neighbour finds their meter by the end of its serial", async ({
  page,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter();
  for (let miss = 0; miss < 10; miss++)
    await page.request.post('/quickpay/lookup', {
      data: { consumerNumber: `99999999999${miss}` },
    });
  await phone.open();
  await button(page, 'Quick Pay').click();
  await field(page, 'Consumer number').fill(meter.consumerNumber);
  await button(page, 'Find meter').click();
  const serial = field(page, /^Last 4 digits/);
  await expect(serial).toBeFocused();
  await phone.inspect('lookup-serial');
  await serial.fill(meter.serial.endsWith('0000') ? '1111' : '0000');
  await serial.press('Enter');
  await expect(
    page.getByText('No meter has this number and serial'),
  ).toBeVisible();
  await serial.fill(meter.serial.slice(-4));
  await serial.press('Enter');
  await expect(page.getByText('R**** K****')).toBeVisible();
});

test('the registered mobile signs in and adds the meter it is offered, though every reply is lost once', async ({
  page,
  phone,
  sandbox,
}) => {
  const { mobile, consumerNumber } = await sandbox.addMeter();
  const lost = new Set();
  await page.route(/\/(otp\/\w+|meters|ownership-code)$/, async route => {
    const request = route.request();
    if (request.method() !== 'POST' || lost.has(request.url()))
      return route.continue();
    lost.add(request.url());
    await route.fetch();
    return route.abort();
  });
  async function enterCode(ask, name, submit) {
    const code = await sandbox.codeSentTo(mobile, () => ask.click());
    await expect(button(page, 'I have a code')).toBeVisible();
    if (process.env.SCREENSHOT_DIR) await phone.inspect(name);
    await button(page, 'I have a code').click();
    await field(page, '6-digit code').fill(code);
    await expect(page.getByText('No connection')).toBeVisible();
    await button(page, submit).click();
  }
  await phone.open();
  await button(page, 'Sign in').click();
  await field(page, 'Mobile number or e-mail').fill(mobile);
  await enterCode(button(page, 'Send code'), 'sign-in-unheard', 'Sign in');
  const offer = page.getByRole('button', { name: consumerNumber });
  await expect(offer).toBeVisible();
  await phone.inspect('add-meter-offer');
  await enterCode(offer, 'add-meter-unheard', 'Add meter');
  await expect(page.getByText('Meter added')).toBeVisible();
  expect(lost.size).toBe(4);
});

test('the web page deletes an account after a code', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const customer = await demo.addCustomer();
  const opened = await page.goto('/delete-account');
  expect(opened.headers()['content-security-policy']).toMatch(
    /^default-src 'none'; style-src 'sha256-/,
  );
  await field(page, 'Mobile number or e-mail').fill(customer.identifier);
  await phone.inspect('web-delete');
  const code = await sandbox.codeSentTo(customer.identifier, () =>
    button(page, 'Send code').click(),
  );
  await field(page, '6-digit code').fill(
    code === '000000' ? '000001' : '000000',
  );
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('Code incorrect');
  await phone.inspect('web-delete-code');
  await field(page, '6-digit code').fill(code);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('heading')).toHaveText('Account deleted');
  expect((await customer.call('GET', '/account')).status).toBe(401);
});
