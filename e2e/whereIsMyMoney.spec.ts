import {
  button,
  openSync,
  paidWhileOffline,
  tokenEnteredBy,
} from './support/bluetooth';
import { expect, test } from './support/fixtures';
import { PHONES } from './support/layout';
import { quickPayOn } from './support/quickPay';

const WAITING = '₹500.03 paid, not yet on your meter';
const PICTURES = Boolean(process.env.SCREENSHOT_DIR);

let app;
let sees;

test.beforeEach(({ page, phone }) => {
  app = quickPayOn(page);
  test.slow(PICTURES);
  sees = async (text, picture) => {
    await expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
    if (PICTURES && picture) await phone.inspect(`money-${picture}`);
  };
});

/** With the mouse itself, since `click` would wait for the guard. */
async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 40 });
}

test('a second payer is told what waits, and carries it to the meter with no payment', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { meter, payments } = await paidWhileOffline(demo, [500], {
    balance: -40,
  });
  await phone.open();
  await app.lookUp(meter);
  await sees(WAITING, 'lookup-waiting');
  await app.button('Continue').click();
  await sees('no need to pay again', 'amount-waiting');
  await app.pay500();
  await sees('Credit is already waiting', 'twice-waiting');
  await app.button('Sync to meter now').click();
  await sees('Turn all gas appliances off first', 'guest-sync');
  await doubleTap(page, app.button('Start sync'));
  await sees('₹500.03 was added.');
  await sees('Your supplier has this update.', 'guest-synced');
  await expect(page.getByText(payments[0].reference)).toHaveCount(0);
  expect(await sandbox.meter(meter)).toMatchObject({
    balance: '460.02624',
    valveOpen: true,
  });
  await expect.poll(phone.stored).toEqual({});
});

test('after "key expired", owner and guest are sent to the supplier', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { meter, customer } = await paidWhileOffline(demo, [500], {
    balance: -40,
  });
  await sandbox.setMeter(meter, { keyExpired: true });
  await phone.open({ customer });
  await button(page, /^Home/).click();
  await sees('no need to pay again', 'detail-waiting');
  await app.button('Sync now').click();
  await app.button('Start sync').click();
  await sees('Your supplier has this update.', 'sync-refused');
  await app.button('Done').click();
  await sees('The meter is refusing credit', 'detail-refusing');
  await expect(app.button('Recharge')).toHaveCount(0);

  await app.button('Back').click();
  await sees('The meter refused ₹500.03', 'meters-refused');
  await page.evaluate('localStorage.clear()');
  await phone.open();
  await app.lookUp(meter);
  await sees('This meter needs the supplier', 'lookup-supplier');
  await expect(button(page, /^Call/)).toBeVisible();
  await expect(app.button('Continue')).toHaveCount(0);
});

test("what happens between the lookup and Pay is heard before the gateway's page opens", async ({
  phone,
  demo,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ balance: -40, online: false });
  await phone.open();
  await app.reachAmount(meter);
  await demo.topUp(meter, 500);
  await app.pay500();
  await sees('Credit is already waiting');
  await sandbox.setMeter(meter, { tamper: true, online: true });
  await expect
    .poll(() => demo.lookUp(meter))
    .toMatchObject({ needsSupplier: true });
  await app.button('Pay ₹500 anyway').click();
  await sees('This meter needs the supplier', 'amount-supplier');
  await expect(app.sheet).toHaveCount(0);
});

test('of 100, 200 and 300, with one keyed in and a cut link, each counts once', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { meter, customer, payments } = await paidWhileOffline(
    demo,
    [100, 200, 300],
  );
  await sandbox.keyIn(meter, payments[1].creditToken.token);
  await phone.open({ customer });
  await openSync(page);
  const sent = new Set();
  await page.route('**/radio/links/*/*', async route => {
    const token = tokenEnteredBy(route.request());
    if (!token || sent.has(token)) return route.fallback();
    sent.add(token);
    await route.fetch();
    return route.abort();
  });
  await app.button('Start sync').click();
  await sees('₹400.03 was added.');
  await sees('Your supplier has this update.', 'sync-counted');
  await app.button('Done').click();
  await button(page, /^Credit tokens/).click();
  await sees('Already on the meter', 'tokens-already');
});

test('a keyed-in token shows as already on the meter, with the present balance', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { customer } = await paidWhileOffline(demo, []);
  const meter = await sandbox.addMeter({ balance: -40, online: false });
  await phone.open({ customer });
  await app.reachAmount(meter);
  await page.getByRole('radio', { name: '₹500' }).click();
  await page.getByText('owed is paid first').scrollIntoViewIfNeeded();
  await sees('leaves about 9.29 SCM', 'amount-debt-first');
  await app.pay500();
  await phone.pay('Success');
  const digits = await page.getByText(/^(\d{4} ){4}\d{4}$/).innerText();
  await app.button('Close receipt').click();
  await app.button('Keep for now').click();
  await sees('₹500 for R**** K****', 'meters-kept');

  await sandbox.keyIn(meter, digits);
  await sandbox.burn(meter, 10);
  await sandbox.setMeter(meter, { online: true });
  await button(page, /^₹500 for/).click();
  await sees('−₹34.97', 'receipt-keyed-in');
  await expect(app.text('Already on the meter')).toBeVisible();
  await expect(page.getByText(/New balance|over the network/)).toHaveCount(0);
});

test('a payment that succeeds after "Try again" is not paid twice', async ({
  phone,
  sandbox,
}) => {
  await phone.open();
  const payment = await app.reachGateway(await sandbox.addMeter());
  await sees('Open in browser', 'gateway');
  await phone.pay('Failed');
  await app.button('Try again').click();
  await sandbox.settle(payment, 'Success');
  await app.button('Pay ₹500').click();
  await sees('Pay ₹500 anyway', 'twice-late');
  await app.button('Close').click();
  await sees('Your earlier payment went through', 'amount-late');
  await app.button('See that payment').click();
  await sees('₹750.03', 'receipt-delivered');
});

test('a cancel is answered in words, with no connection and at the bank', async ({
  phone,
  sandbox,
}) => {
  await phone.open();
  const payment = await app.reachGateway(await sandbox.addMeter());
  await sandbox.settle(payment, 'Pending', 0);
  await phone.set({ airplane: true });
  await app.button('Close').click();
  await sees('Your cancel is waiting to be sent', 'cancel-queued');
  await phone.set({ airplane: false });
  await sees('This payment cannot be cancelled now', 'cancel-refused');
});

test.describe('on a small phone with large text', () => {
  test.use({ viewport: PHONES[0], fontScale: 2 });

  test('no warning covers the amount, and no toast the content', async ({
    page,
    phone,
    demo,
  }) => {
    const { customer } = await paidWhileOffline(demo, [], { balance: -180 });
    await phone.open({ customer });
    await button(page, /^Home/).click();
    await app.button('Recharge').click();
    await app.field('Amount').fill('100');
    await sees('leaves the gas off', 'amount');
    await expect(app.field('Amount')).toBeInViewport({ ratio: 1 });

    await app.button('Back').click();
    await app.button('Remove').click();
    await app.button('Remove meter').click();
    const toast = page.getByRole('status').filter({ hasText: 'Meter removed' });
    await expect(toast).toBeInViewport({ ratio: 1 });
    const edges = await Promise.all(
      [toast, app.button('Settings')].map(part => part.boundingBox()),
    );
    expect(edges[0].y).toBeLessThan(edges[1].y + edges[1].height / 2);
    expect(edges[0].x + edges[0].width).toBeLessThanOrEqual(edges[1].x);
    await sees('Meter removed', 'toast');
  });
});

test('pictures of a meter that has been replaced, removed or left', async ({
  page,
  phone,
  demo,
}) => {
  test.skip(!PICTURES, 'The screen tests hold their words.');
  const { meter, customer } = await paidWhileOffline(demo, []);
  const rewrite = (url, change) =>
    page.route(url, async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: change(await response.json()) });
    });
  await phone.open({ customer });
  await app.reachGateway(meter);
  await phone.pay('Success');
  await sees('Paid, not yet on your meter');
  await rewrite(/\/payments\/[^/]+$/, paid => ({
    ...paid,
    meter: { ...paid.meter, serial: '42000000024' },
  }));
  await sees('the meter has since changed', 'receipt-void');
  await rewrite(/\/payments\/[^/]+$/, paid => ({
    ...paid,
    owed: true,
    creditToken: null,
  }));
  await sees('Paid, but the supply has closed', 'receipt-owed');
  await app.button('Close receipt').click();
  await app.button('Erase and close').click();
  await button(page, /^Home/).click();
  await button(page, /^Statements/).click();
  await page.getByRole('tab', { name: 'Payment history' }).click();
  await sees(/^Reference/, 'history');
  await app.button('Back').click();
  for (const [supplierReason, title] of [
    ['MeterRemoved', 'out of service'],
    ['SupplyClosed', 'This supply has closed'],
  ]) {
    await rewrite(/\/meters$/, ({ meters }) => ({
      meters: meters.map(one => ({
        ...one,
        needsSupplier: true,
        supplierReason,
      })),
    }));
    await app.button('Refresh').click();
    await page.getByText(title).scrollIntoViewIfNeeded();
    await sees(title, `detail-${supplierReason}`);
  }
  await button(page, /^Credit tokens/).click();
  await sees('No longer works', 'tokens-void');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
