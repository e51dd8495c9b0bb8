import { expect, test } from './support/fixtures';
import { layoutFaults, PHONES } from './support/layout';
import { quickPayOn } from './support/quickPay';

/** Has the server's replies about a payment say something that the sandbox cannot be made to. */
const rewritePayments = (page, rewrite) =>
  page.route(/\/payments\/[^/]+$/, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: rewrite(await response.json()) });
  });

const answer = (status, code) => route =>
  route.fulfill({ status, json: { code } });

const SLOW_ERROR_PAGE = {
  status: 502,
  contentType: 'text/html',
  body: '<html lang="en"><title>Bad gateway</title><img src="slow.png" alt="">',
};

/** The keychain's twin in the preview is the browser's storage. */
const breakKeychain = page =>
  page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('keychain.')) throw new Error('Keychain is locked');
      setItem.call(this, key, value);
    };
  });

for (const viewport of PHONES) {
  test.describe(`Quick Pay at ${viewport.width} wide`, () => {
    test.use({ viewport });
    test.slow();
    let app;
    let look;

    test.beforeEach(async ({ page, phone }) => {
      app = quickPayOn(page);
      look = async (name, sign) => {
        await expect(
          page.getByText(sign).filter({ visible: true }).first(),
        ).toBeVisible();
        await phone.inspect(`quickpay-${viewport.width}-${name}`);
        expect.soft(await layoutFaults(page), name).toEqual([]);
      };
      await phone.open();
    });

    test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

    test('Welcome and the lookup', async ({ page, phone, sandbox }) => {
      const meter = await sandbox.addMeter({
        customerName: 'अनन्या Venkata Lakshmi Narasimha Subramaniam',
      });
      await look('welcome', 'Keep the flame on');
      await app.button('Quick Pay').click();
      await look('lookup-empty', 'Which meter?');
      await app.field('Consumer number').fill('12345');
      await app.button('Find meter').click();
      await look('lookup-short', 'Too short');
      await app.field('Consumer number').fill('9999999999');
      await page.route('**/quickpay/lookup', answer(500), { times: 1 });
      await app.button('Find meter').click();
      await look('lookup-fault', /Try again/);
      await app.button('Find meter').click();
      await look('lookup-missing', 'No meter has this number');
      for (let miss = 0; miss < 10; miss++)
        await app.button('Find meter').click();
      await look('lookup-limited', 'One more check');
      await app.field(/^Last 4 digits/).fill(meter.serial.slice(-4));
      await phone.set({ airplane: true });
      await look('lookup-offline', 'No connection');
      await phone.set({ airplane: false });

      const held = new Promise(hold => page.route('**/quickpay/lookup', hold));
      await app.field('Consumer number').fill(meter.consumerNumber);
      await app.button('Find meter').click();
      await look('lookup-loading', 'Find meter');
      await (await held).continue();
      await look('lookup-found', 'Check the name');
    });

    test('the amount', async ({ page, phone, sandbox, demo }) => {
      await app.reachAmount(
        await sandbox.addMeter({ balance: -180, online: false }),
      );
      await look('amount-off', 'The gas is off');
      await app.field('Amount').fill('50');
      await look('amount-low', 'Minimum 100');
      await app.field('Amount').fill('100');
      await look('amount-debt', 'Gas will stay off');
      await sandbox.setGateway({ down: true });
      await app.pay500();
      await look('amount-trouble', 'The payment did not start');
      await phone.set({ airplane: true });
      await look('amount-offline', 'No connection');
      await phone.set({ airplane: false });

      await app.button('Back').click();
      await app
        .field('Consumer number')
        .fill((await sandbox.addMeter({ balance: -12_500 })).consumerNumber);
      await app.button('Find meter').click();
      await look('lookup-debt', 'Check the name');
      await app.button('Continue').click();
      await app.field('Amount').fill('₹10,000');
      await look('amount-parts', 'Pay it in parts');

      const tampered = await sandbox.addMeter();
      const customer = await demo.addCustomer();
      await customer.link(tampered, 'Kitchen');
      await sandbox.setMeter(tampered, { tamper: true });
      await phone.open({ customer });
      await page.getByRole('button', { name: /^Kitchen.*Tamper/ }).click();
      await look('detail-tamper', 'paying will not reopen the valve');
      await expect(app.button('Recharge')).toHaveCount(0);
    });

    test('payments that do not go through', async ({
      page,
      phone,
      sandbox,
    }) => {
      const meter = await sandbox.addMeter();
      await app.reachAmount(meter);
      await page.getByRole('radio', { name: '₹500' }).click();
      await look('amount', '10.10 SCM');
      await page.route(
        '**/payment_link/**',
        route => route.fulfill(SLOW_ERROR_PAGE),
        { times: 1 },
      );
      const heldPicture = new Promise(hold => page.route('**/slow.png', hold));
      await app.pay500();
      await look('gateway-loading', 'Opening the payment page');
      await (await heldPicture).abort();
      await look('gateway-broken', 'The payment page stopped working');
      await app.button('Open it again').click();
      await app.gatewayShows();
      await look('gateway', 'Secure payment');
      await page
        .frameLocator('iframe')
        .getByRole('link', { name: 'UPI' })
        .click();
      await look('gateway-no-app', 'not on this phone');
      await phone.pay('Failed');
      await look('failed', 'No money taken');
      await app.button('Try again').click();
      await app.pay500();
      await app.gatewayShows();
      const held = new Promise(hold => page.route('**/cancel', hold));
      await app.button('Close').click();
      await look('checking', 'Checking your payment');
      await (await held).continue();
      await look('cancelled', 'Payment not completed');

      await app.button('Try again').click();
      await app.pay500();
      await phone.pay('Pending');
      await look('pending', 'Not confirmed yet');
      await app.button('Close receipt').click();
      await look('keep', 'Keep this receipt?');
      await app.button('Keep for now').click();
      await look('welcome-kept', 'Keep the flame on');
      await app.reachAmount(meter);
      await app.pay500();
      await look('twice', 'A payment is still pending');
      await app.button('See that payment').click();
      await page.route(/\/payments\/[^/]+$/, answer(404, 'PaymentNotFound'));
      await look('lapsed', 'This receipt has expired');

      await page.goto('/checkout/return');
      await look('return-page', 'Go back to the app');
    });

    test('payments that do', async ({
      page,
      phone,
      sandbox,
      expectedErrors,
    }) => {
      const meter = await sandbox.addMeter({ balance: -20, online: false });
      await app.reachGateway(meter);
      await phone.pay('Success');
      await look('waiting', 'Paid, not yet on your meter');
      await sandbox.advanceClock(3 * 60);
      await expect(page.getByRole('button', { name: /^Call/ })).toBeVisible();
      await phone.set({ airplane: true });
      await look('waiting-offline', 'No connection');
      await phone.set({ airplane: false });

      await rewritePayments(page, paid => ({
        ...paid,
        meter: { ...paid.meter, creditMayBeDelayed: false },
        paidAt: '2099-01-01T00:00:00Z',
      }));
      await look('sending', 'on its way to your meter');
      await rewritePayments(page, paid => ({
        ...paid,
        creditToken: { ...paid.creditToken, state: 'Failed' },
      }));
      await look('refused', 'the meter refused the token');
      await rewritePayments(page, paid => ({ ...paid, status: 'Refunded' }));
      await look('refunded', 'on its way back');
      await expect(page.getByText('Credit token')).toHaveCount(0);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await app.button('Done').click();

      await app.reachGateway(await sandbox.addMeter());
      await phone.pay('Success');
      await look('delivered', 'Credit is on your meter');
      await page.getByText('Tokens round up').scrollIntoViewIfNeeded();
      await look('delivered-end', 'Tokens round up');
      await app.button('Done').click();

      expectedErrors.push(/Keychain is locked/);
      await breakKeychain(page);
      await app.reachGateway(
        await sandbox.addMeter({ balance: -800, online: false }),
      );
      await phone.pay('Success');
      await app.says('Paid, not yet on your meter');
      await look('unsaved', 'could not save the receipt');
    });
  });
}
