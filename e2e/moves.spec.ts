import { newMobile } from '../testing/demoClient';
import {
  button,
  heading,
  openSync,
  paidWhileOffline,
} from './support/bluetooth';
import { expect, test } from './support/fixtures';
import { inspectLooks } from './support/looks';
import { quickPayOn } from './support/quickPay';

const shown = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const stored = async phone => JSON.stringify(await phone.stored());
const picture = (phone, name) =>
  process.env.SCREENSHOT_DIR && phone.inspect(name);
const moveIn = (sandbox, { serial }) =>
  sandbox.control('POST', `/meters/${serial}/move`, {
    name: 'Nina Newcomer',
    mobile: newMobile(),
  });

const goBack = page => button(page, /^Back$/).click();

/** From a supply's screen and back, so that the phone has cached all that it can. */
async function readRecords(page, phone, name, reference) {
  await button(page, /^Statements/).click();
  await shown(page, /^(Paid|Due|No statements yet)$/);
  await picture(phone, `${name}-statements`);
  await page.getByRole('tab', { name: 'Payment history' }).click();
  await shown(page, reference);
  await picture(phone, `${name}-payments`);
  await goBack(page);
  await button(page, /^Usage/).click();
  await shown(page, /^(Gas used|No readings)/);
  await picture(phone, `${name}-usage`);
  await goBack(page);
  expect(await stored(phone)).toContain(reference);
}

test('L1: the leaver reads a closed supply, and a sync resets the silent meter for the newcomer', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  const leaver = await paidWhileOffline(demo, [200], { balance: '212.40' });
  const [{ reference, creditToken }] = leaver.payments;
  await phone.open(leaver);
  await openSync(page);
  await expect.poll(() => stored(phone)).toContain(creditToken.token);
  const home = await moveIn(sandbox, leaver.meter);
  const customer = await demo.addCustomer(home.mobile);
  const linked = await customer.link(home, 'Home');
  const paid = await demo.topUp(home, 500, customer);

  await button(page, 'Start sync').click();
  await expect(heading(page, 'This supply has closed')).toBeVisible();
  await picture(phone, 'move-sync-closed');
  await button(page, 'Done').click();
  await shown(page, /^₹412\.4\d$/);
  await expect(button(page, /^(Recharge|Sync via)/)).toHaveCount(0);
  await phone.inspect('move-closed-supply');
  await readRecords(page, phone, 'leaver', reference);
  await phone.open();
  await expect(
    button(page, /^Home, Supply closed on .*, Owed to you/),
  ).toBeVisible();
  await picture(phone, 'move-meters');
  await expect
    .poll(() => stored(phone))
    .not.toMatch(
      new RegExp(
        [creditToken.token, linked.id, paid.reference, 'Nina'].join('|'),
      ),
    );

  await button(page, 'Settings').click();
  await button(page, /^Sign out/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await phone.open({ customer });
  await expect(button(page, /^Home.*balance ₹0\.00/)).toBeVisible();
  await openSync(page);
  await button(page, 'Start sync').click();
  await expect(heading(page, 'Meter updated')).toBeVisible();
  await picture(phone, 'move-newcomer-synced');
  expect((await sandbox.meter(home)).balance).toBe('500.02624');
  await button(page, 'Done').click();
  await readRecords(page, phone, 'newcomer', paid.reference);
  await picture(phone, 'newcomer-meter');
  expect(await stored(phone)).not.toMatch(
    new RegExp([leaver.linked.id, reference, 'Ravi', '212\\.4'].join('|')),
  );
});

test('pictures of a leaver who owes money', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  test.skip(!process.env.SCREENSHOT_DIR);
  const leaver = await paidWhileOffline(demo, [], { balance: '-480' });
  const { reference } = await demo.backOffice(
    'POST',
    `/backoffice/consumers/${leaver.meter.consumerNumber}/credits`,
    { requestId: crypto.randomUUID(), kind: 'Cash', amount: 300 },
  );
  await moveIn(sandbox, leaver.meter);
  await phone.open(leaver);
  await button(page, /^Home, Supply closed on .*, You owe/).click();
  await readRecords(page, phone, 'debtor', reference);
  await phone.inspect('debtor-supply');
  await button(page, /^Remove/).click();
  await shown(page, /You cannot add a closed supply again/);
  await phone.inspect('debtor-remove');
});

test('a quick payer with the old name on screen pays nobody, and looks again', async ({
  page,
  phone,
  sandbox,
}) => {
  const app = quickPayOn(page);
  const meter = await sandbox.addMeter();
  await phone.open();
  await app.reachAmount(meter);
  await moveIn(sandbox, meter);
  await app.pay500();
  await app.says('This customer has moved out');
  await picture(phone, 'move-quick-pay');

  await app.button('Look it up again').click();
  await app.field('Consumer number').fill(meter.consumerNumber);
  await app.button('Find meter').click();
  await shown(page, '₹0.00');
});

test('L4: a new meter gets the balance and the waiting credit, and the phone drops the old token', async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  const household = await paidWhileOffline(demo, [500], { balance: 95 });
  const { token } = household.payments[0].creditToken;
  await phone.open(household);
  await openSync(page);
  await expect.poll(() => stored(phone)).toContain(token);
  const { serial } = await sandbox.control('POST', '/spare-meters', {});
  await sandbox.setMeter({ serial }, { online: false });
  await demo.backOffice(
    'POST',
    `/backoffice/consumers/${household.meter.consumerNumber}/meter`,
    { requestId: crypto.randomUUID(), serial },
  );

  await button(page, 'Start sync').click();
  await expect(heading(page, 'This meter has been replaced')).toBeVisible();
  await picture(phone, 'replace-sync');
  await expect.poll(() => stored(phone)).not.toContain(token);
  await button(page, 'Done').click();
  await shown(page, serial);
  await shown(page, '₹595.03 paid, not yet on your meter');
  await picture(phone, 'replace-waiting');
  await button(page, /^Sync via Bluetooth/).click();
  await button(page, 'Start sync').click();
  await expect(heading(page, 'Meter updated')).toBeVisible();
  expect((await sandbox.meter({ serial })).balance).toBe('595.03248');
});

test("the demo page replaces a meter and moves a tenant, and a quick payer's receipt follows", async ({
  page,
  context,
  phone,
  sandbox,
}) => {
  const app = quickPayOn(page);
  const meter = await sandbox.addMeter({ online: false, balance: 0 });
  await phone.open();
  await app.reachGateway(meter);
  await phone.pay('Success');
  await app.says('Paid, not yet on your meter');

  const controls = await context.newPage();
  await controls.setViewportSize({ width: 1440, height: 1300 });
  await controls.goto('/');
  await button(controls, meter.consumerNumber)
    .filter({ hasText: 'Gas' })
    .click();
  await button(controls, 'Replace the meter').click();
  await app.says('Credit is on your meter');
  await button(controls, 'Stand empty').click();
  await expect(heading(controls, 'Empty home')).toBeVisible();
  await button(controls, 'New tenant').click();
  await expect(
    controls
      .getByRole('region', { name: 'Nisha Newcomer' })
      .getByRole('strong'),
  ).toHaveText('₹0.00');
  if (process.env.SCREENSHOT_DIR) await inspectLooks(controls, 'demo-home');
});
