import { expect, test } from './support/fixtures';
import { quickPayOn } from './support/quickPay';

const ON_METER = 'Credit is on your meter';
const NOT_ON_METER = 'Paid, not yet on your meter';
const PENDING = 'Not confirmed yet';

let app;

async function payAgainSuccessfully(phone) {
  await app.button('Pay ₹500').click();
  await phone.pay('Success');
  await app.says(ON_METER);
}

test.beforeEach(async ({ page, phone }) => {
  app = quickPayOn(page);
  await phone.open();
});

test('acceptance 2: a guest sees the masked name and balance, and pays 500', async ({
  page,
  phone,
  sandbox,
}) => {
  await app.lookUp(await sandbox.addMeter());
  await expect(app.text('R**** K****')).toBeVisible();
  await expect(app.text('₹250.00')).toBeVisible();
  await expect(page.getByText('Ravi')).toHaveCount(0);
  await app.button('Continue').click();
  await app.pay500();
  await phone.pay('Success');

  await expect(app.text('Success')).toBeVisible();
  const reference = await app.fact('Reference').innerText();
  expect(await sandbox.payments()).toContainEqual(
    expect.objectContaining({ reference }),
  );
});

test('acceptance 3: 50 leaves Pay disabled with "Minimum 100"', async ({
  sandbox,
}) => {
  await app.reachAmount(await sandbox.addMeter());
  await app.field('Amount').fill('50');
  await expect(app.text('Minimum 100')).toBeVisible();
  await expect(app.button('Pay')).toBeDisabled();
});

for (const [way, cancel] of Object.entries({
  "the sheet's close button": () => app.button('Close').click(),
  "the gateway's own cancel": ({ phone }) => phone.pay('Cancelled'),
  'a swipe down': async ({ page }) => {
    await page.waitForTimeout(500);
    await page.mouse.move(196, 26);
    await page.mouse.down();
    await page.mouse.move(196, 760, { steps: 12 });
    await page.mouse.up();
  },
})) {
  test(`acceptance 4: ${way} lands on Cancelled with "Try again"`, async ({
    page,
    phone,
    sandbox,
    demo,
  }) => {
    const meter = await sandbox.addMeter();
    await app.reachGateway(meter);
    await cancel({ page, phone });

    await expect(app.text('Cancelled')).toBeVisible();
    expect((await demo.lookUp(meter)).balance).toBe('250.00');
    await app.button('Try again').click();
    await payAgainSuccessfully(phone);
  });
}

test('acceptance 5: the balance rises and the token is delivered remotely', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const meter = await sandbox.addMeter();
  await app.reachGateway(meter);
  const [{ payment }] = JSON.parse(
    (await phone.stored())['keychain.receipts'],
  ).value;
  await phone.pay('Success');

  await app.says(ON_METER);
  await expect(app.text('₹750.03')).toBeVisible();
  await expect(page.getByText('Delivered over the network')).toBeVisible();
  const { creditToken } = await demo.must('GET', `/payments/${payment.id}`);
  expect(creditToken.state).toBe('DeliveredRemote');
  expect((await sandbox.meter(meter)).balance).toBe('750.02624');
});

test('the gateway is the number and five taps from Welcome', async ({
  page,
  sandbox,
}) => {
  const { consumerNumber } = await sandbox.addMeter();
  await page.evaluate(
    "taps = 0; addEventListener('pointerdown', () => taps++, true)",
  );
  await app.button('Quick Pay').click();
  await expect(app.field('Consumer number')).toBeFocused();
  await page.keyboard.type(consumerNumber);
  await app.button('Find meter').click();
  await app.button('Continue').click();
  await app.pay500();
  await app.gatewayShows();
  expect(await page.evaluate('taps')).toBeLessThanOrEqual(5);
});

test("nothing is left on the device once a guest's receipt has been seen", async ({
  phone,
  sandbox,
}) => {
  await app.reachGateway(await sandbox.addMeter());
  expect(await phone.stored()).not.toEqual({});
  await phone.pay('Success');
  await app.says(ON_METER);
  await expect.poll(phone.stored).toEqual({});
  await app.button('Done').click();
  await expect(app.button('Quick Pay')).toBeVisible();
  await expect.poll(phone.stored).toEqual({});
});

test('T1: waiting credit keeps its digits offline, and goes from the device only when erased', async ({
  page,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ online: false });
  await app.reachGateway(meter);
  await phone.pay('Success');
  await app.says(NOT_ON_METER);
  await app.button('Close receipt').click();
  await app.button('Keep for now').click();

  await phone.set({ airplane: true });
  await phone.open();
  await page.getByRole('button', { name: NOT_ON_METER }).click();
  const digits = await page.getByText(/^(\d{4} ){4}\d{4}$/).innerText();
  expect(await sandbox.keyIn(meter, digits)).toMatchObject({ accepted: true });

  await app.button('Close receipt').click();
  await app.button('Erase and close').click();
  await expect.poll(phone.stored).toEqual({});
});

test('a refusal says Failed and "No money taken"', async ({
  phone,
  sandbox,
}) => {
  await app.reachGateway(await sandbox.addMeter());
  await phone.pay('Failed');
  await expect(app.text('Failed')).toBeVisible();
  await app.says('No money taken');
});

test('P1, P8: killed at the gateway with the webhook lost, the next launch shows the credit', async ({
  page,
  phone,
  sandbox,
}) => {
  const payment = await app.reachGateway(await sandbox.addMeter());
  await page.goto('/health');
  await sandbox.settle(payment, 'Success', 0);
  await sandbox.advanceClock(16 * 60);
  await phone.open();
  await app.says(ON_METER);
  await expect(app.fact('Reference')).toHaveText(payment.reference);
});

test('P3: paid, then closed before the redirect, ends as Success', async ({
  sandbox,
}) => {
  const payment = await app.reachGateway(await sandbox.addMeter());
  await sandbox.settle(payment, 'Success', 0);
  await app.button('Close').click();
  await app.says(ON_METER);
  await expect(app.button('Try again')).toHaveCount(0);
});

test('P7: an unknown outcome is Pending until the bank answers', async ({
  page,
  phone,
  sandbox,
}) => {
  const payment = await app.reachGateway(await sandbox.addMeter());
  await phone.pay('Pending');
  await app.says(PENDING);
  await expect(page.getByText('No money taken')).toHaveCount(0);
  await sandbox.settle(payment, 'Success');
  await app.says(ON_METER);
});

test('P11: with no return at all, polling closes the sheet', async ({
  sandbox,
}) => {
  const payment = await app.reachGateway(await sandbox.addMeter());
  await sandbox.settle(payment, 'Success', 5);
  await expect(app.sheet).toHaveCount(0);
  await app.says(ON_METER);
});

test('a gateway that is down says so, and Pay works once it is back', async ({
  page,
  phone,
  sandbox,
}) => {
  await app.reachAmount(await sandbox.addMeter());
  await sandbox.setGateway({ down: true });
  await app.pay500();
  await expect(page.getByRole('alert')).toContainText(
    'You have not been charged',
  );
  await sandbox.setGateway({ down: false });
  await payAgainSuccessfully(phone);
});

test('an account recharges through the same screens and comes back to its new balance', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const customer = await demo.addCustomer();
  await customer.link(await sandbox.addMeter(), 'Kitchen');
  await phone.open({ customer });
  await page.getByRole('button', { name: /^Kitchen/ }).click();
  await app.button('Recharge').click();
  await app.pay500();
  await phone.pay('Success');
  await app.says(ON_METER);
  await app.button('Done').click();
  await expect(app.button('Recharge')).toBeVisible();
  await expect(app.text('₹750.03')).toBeVisible();
});
