import { newMobile } from '../testing/demoClient';
import { expect, test } from './support/fixtures';
import { button } from './support/meterScreens';

const cards = page => page.getByRole('button', { name: /serial \d+$/ });
const codeField = page => page.getByRole('textbox', { name: '6-digit code' });

async function askForSignInCode({ page, phone, sandbox }, typed, to = typed) {
  await phone.open();
  await button(page, 'Sign in').click();
  await page
    .getByRole('textbox', { name: 'Mobile number or e-mail' })
    .fill(typed);
  return sandbox.codeSentTo(to, () => button(page, 'Send code').click());
}

test('acceptance 1: a new account opens on Add Meter, and then Meters shows one card', async ({
  page,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ balance: 640.5 });
  const code = await askForSignInCode(
    { page, phone, sandbox },
    meter.mobile.slice(3),
    meter.mobile,
  );
  await phone.inspect('sign-in-code');
  await codeField(page).fill(code);

  await expect(page.getByRole('heading', { name: 'Add meter' })).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Consumer number' })
    .fill(meter.consumerNumber);
  await page.getByRole('textbox', { name: 'Nickname (optional)' }).fill('Home');
  await phone.inspect('add-meter');
  await codeField(page).fill(
    await sandbox.codeSentTo(meter.mobile, () =>
      button(page, 'Send code').click(),
    ),
  );

  await expect(cards(page)).toHaveCount(1);
  for (const shown of [
    'Home',
    meter.serial,
    '₹640.50',
    'Active',
    'Last reading just now',
  ]) {
    await expect(cards(page)).toContainText(shown);
  }
  await phone.inspect('meters-one');

  await phone.open();
  await button(page, 'Settings').click();
  await expect(page.getByText('Ravi Kumar')).toBeVisible();
  await phone.inspect('settings');
});

test('an account that has a meter signs in by e-mail, straight to Meters', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const email = `${newMobile().slice(1)}@example.com`;
  await (await demo.addCustomer(email)).link(await sandbox.addMeter());
  await codeField(page).fill(
    await askForSignInCode({ page, phone, sandbox }, email),
  );
  await expect(cards(page)).toBeVisible();
});

test('five wrong codes bring a ten-minute wait, which a relaunch does not end', async ({
  page,
  phone,
  sandbox,
}) => {
  const mobile = newMobile();
  const code = await askForSignInCode({ page, phone, sandbox }, mobile);
  for (let wrong = 1; wrong <= 5; wrong++) {
    await codeField(page).fill(code === '000000' ? '000001' : '000000');
    await expect(page.getByText('Code incorrect')).toBeVisible();
    await expect(codeField(page)).toHaveValue('');
  }
  await expect(page.getByText('Wait 10 minutes')).toBeVisible();
  await phone.inspect('sign-in-locked');

  await phone.open();
  await button(page, 'Sign in').click();
  await page.getByRole('textbox').fill(mobile);
  await button(page, 'Send code').click();
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  expect(await sandbox.inbox(mobile)).toHaveLength(1);
});

test('P12: when codes cannot be sent, sign-in says so and Quick Pay still works', async ({
  page,
  phone,
  sandbox,
  expectedErrors,
}) => {
  expectedErrors.push(/A code could not be sent/);
  const meter = await sandbox.addMeter();
  await sandbox.setInbox({ down: true });
  await phone.open();
  await button(page, 'Sign in').click();
  await phone.inspect('sign-in');
  await page
    .getByRole('textbox', { name: 'Mobile number or e-mail' })
    .fill(meter.mobile);
  await button(page, 'Send code').click();
  await expect(page.getByText('We could not send the code')).toBeVisible();
  await phone.inspect('sign-in-down');

  await page.getByRole('button', { name: /^Use Quick Pay/ }).click();
  const number = page.getByRole('textbox', { name: 'Consumer number' });
  await number.fill(meter.consumerNumber);
  await number.press('Enter');
  await expect(page.getByText('R**** K****')).toBeVisible();
});

test('acceptance 12: with 10 meters linked, another is refused', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const customer = await demo.addCustomer();
  for (let linked = 0; linked < 9; linked++)
    await customer.link(await sandbox.addMeter());
  await phone.open({ customer });
  await button(page, 'Add meter').click();

  // The tenth is linked from another phone meanwhile, so the refusal is the server's own.
  const eleventh = await sandbox.addMeter();
  await page
    .getByRole('textbox', { name: 'Consumer number' })
    .fill(eleventh.consumerNumber);
  const code = await sandbox.codeSentTo(eleventh.mobile, () =>
    button(page, 'Send code').click(),
  );
  await customer.link(await sandbox.addMeter());
  await codeField(page).fill(code);
  await expect(page.getByText('Limit of 10 meters reached')).toBeVisible();

  await phone.open();
  await expect(page.getByText('10 meters')).toBeVisible();
  await button(page, 'Add meter').click();
  await expect(page.getByText('Limit of 10 meters reached')).toBeVisible();
  await phone.inspect('add-meter-full');
});

test('deleting the account leaves nothing on the phone, and the same number starts afresh', async ({
  page,
  phone,
  sandbox,
  demo,
}) => {
  const customer = await demo.addCustomer();
  await customer.link(await sandbox.addMeter());
  await phone.open({ customer });
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await phone.inspect('delete-account');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Quick Pay')).toBeVisible();
  await expect.poll(() => phone.stored()).toEqual({});

  await phone.open({ customer: await demo.addCustomer(customer.identifier) });
  await expect(page.getByText('Add your first meter')).toBeVisible();
  await phone.inspect('meters-empty');
});
