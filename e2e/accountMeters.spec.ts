import { expect, test } from './support/fixtures';
import { button, inspectAtBothWidths } from './support/meterScreens';

const RATE = 49.5;

const card = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}, `) });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function customerWith({ demo, sandbox }, details) {
  const meter = await sandbox.addMeter(details);
  const customer = await demo.addCustomer();
  await customer.link(meter, 'Home');
  return { meter, customer };
}

test('acceptance 8: a fall from above a threshold of 150 to 120 shows Low balance and notifies', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const { meter, customer } = await customerWith(
    { demo, sandbox },
    { balance: 120 + RATE },
  );
  await page.clock.install();
  await phone.open({ customer });
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Low-balance threshold/ }).click();
  await page.getByRole('textbox', { name: 'Warn me below' }).fill('150');
  await phone.inspect('threshold');
  await button(page, 'Save').click();
  await expect(page.getByText('Warn me below ₹150')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Home')).toContainText('Active');

  await sandbox.burn(meter, 1);
  await page.clock.fastForward('00:31');
  const notification = page
    .getByRole('status', { name: 'Notifications' })
    .getByRole('button');
  await expect(notification).toContainText('Home is down to ₹120.00');
  await expect(card(page, 'Home')).toContainText('Low balance');
  await notification.click();
  await expect(button(page, 'Recharge')).toBeVisible();
  await phone.inspect('detail-low');
  await expect
    .poll(async () => (await sandbox.inbox(customer.identifier))[0].text)
    .toContain('INR 120.00');
});

test('acceptance 11: in airplane mode, after a cold start, the cached balance shows and Recharge is disabled', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const { meter, customer } = await customerWith(
    { demo, sandbox },
    { balance: 640.5 },
  );
  await phone.open({ customer });
  await expect(card(page, 'Home')).toContainText('₹640.50');
  await phone.set({ airplane: true });
  await sandbox.burn(meter, 1);
  await phone.open();

  await card(page, 'Home').click();
  await expect(button(page, 'Recharge')).toBeDisabled();
  await expect(shown(page, '₹640.50')).toBeVisible();
  await expect(
    shown(page, 'No connection · Last updated just now'),
  ).toBeVisible();
  await phone.inspect('detail-airplane');

  await phone.set({ airplane: false });
  await expect(shown(page, '₹591.00')).toBeVisible();
  await expect(shown(page, '1.00 SCM')).toBeVisible();
  await expect(button(page, 'Recharge')).toBeEnabled();
  await inspectAtBothWidths({ page, phone }, 'detail');
});

test('each state of a meter says what to do, and waiting credit stands apart from the balance', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const { customer } = await customerWith(
    { demo, sandbox },
    { balance: 12480.75 },
  );
  const add = async (nickname, details) => {
    const meter = await sandbox.addMeter(details);
    await customer.link(meter, nickname);
    return meter;
  };
  await demo.topUp(await add('Farm', { balance: 40, online: false }), 500);
  await add('Grandmother’s flat in Kothrud', { balance: -180 });
  await sandbox.setMeter(await add('Shop', {}), { tamper: true });
  await phone.open({ customer });
  await expect(card(page, 'Farm')).toContainText(
    '₹40.00₹500.03 paid, not yet on your meter',
  );
  await inspectAtBothWidths({ page, phone }, 'meters');

  for (const [name, advice] of [
    ['Farm', 'sync beside the meter or key in its token'],
    ['Grandmother’s flat in Kothrud', 'Pay at least ₹181'],
    ['Shop', 'paying will not reopen the valve'],
  ]) {
    await card(page, name).click();
    await expect(page.getByText(advice)).toBeVisible();
    await phone.inspect(`detail-${name.slice(0, 4).toLowerCase()}`);
    await button(page, 'Back').click();
  }
});

test('a meter is renamed and then removed, and the list follows', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const { customer } = await customerWith({ demo, sandbox });
  await phone.open({ customer });
  await card(page, 'Home').click();
  await button(page, 'Rename').click();
  await page
    .getByRole('textbox', { name: 'Nickname (optional)' })
    .fill('<b>घर</b> 🔥');
  await phone.inspect('rename');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('heading', { name: '<b>घर</b> 🔥' }),
  ).toBeVisible();

  await button(page, 'Remove').click();
  await phone.inspect('remove');
  await button(page, 'Remove meter').click();
  await expect(page.getByText('Add your first meter')).toBeVisible();
  expect(await customer.must('GET', '/meters')).toEqual({ meters: [] });
});
