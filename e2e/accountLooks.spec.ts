import { expect, test } from './support/fixtures';
import { PHONES } from './support/layout';
import { YEAR_OLD_METER } from './support/meterScreens';

const LONG_NAME = 'Grandmother’s flat in Kothrud';
const PAGES = [
  ['Usage', 'Gas used'],
  ['Plan', 'Gas rate'],
  ['Statements', 'Paid'],
];

test.use({ viewport: PHONES[0] });

const tap = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

const looker = (page, phone) => async (name, sign) => {
  const shown = typeof sign === 'string' ? page.getByText(sign) : sign;
  await expect(shown.filter({ visible: true }).first()).toBeVisible();
  await phone.inspect(`small-${name}`);
};

async function launch({ demo, phone }) {
  const customer = await demo.addCustomer();
  await customer.link(YEAR_OLD_METER, LONG_NAME);
  await phone.open({ customer });
}

test.describe('with large text on the smallest phone', () => {
  test.use({ fontScale: 2 });

  test('the main screens lose no words', async ({ page, phone, demo }) => {
    const look = looker(page, phone);
    await phone.open();
    await look('welcome', 'Quick Pay');
    await tap(page, 'Sign in');
    await page.getByRole('textbox').fill('9000000001');
    await phone.set({ airplane: true });
    await tap(page, 'Send code');
    await look('sign-in', 'No connection');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    await phone.set({ airplane: false });

    await launch({ demo, phone });
    await look('meters', LONG_NAME);
    await tap(page, 'Add meter');
    await look('add-meter', 'Send code');
    await tap(page, 'Back');
    await tap(page, 'Settings');
    await look('settings', 'Low-balance threshold');
    await tap(page, 'Delete account');
    await look('delete-account', 'Delete my account');
    await tap(page, 'Cancel');
    await tap(page, 'Back');

    await tap(page, LONG_NAME);
    await look('detail', 'Valve');
    for (const [link, sign] of PAGES) {
      await tap(page, link);
      await look(link.toLowerCase(), sign);
      await tap(page, 'Back');
    }
    await tap(page, 'Recharge');
    await look('recharge', '₹500');
  });
});

test('a screen says that it is loading, has failed, is offline or is out of date', async ({
  page,
  phone,
  demo,
}) => {
  const look = looker(page, phone);
  const fail = route => route.fulfill({ status: 503 });
  await launch({ demo, phone });
  await tap(page, LONG_NAME);
  await page.route('**/meters', fail);
  await tap(page, 'Refresh');
  await look('stale', 'Try again');

  const held = new Promise(hold => page.route('**/usage?*', hold));
  await tap(page, 'Usage');
  await look('loading', page.getByRole('progressbar'));
  await page.route('**/usage?*', fail);
  await fail(await held);
  await look('failed', 'Try again');
  await tap(page, 'Back');

  await phone.set({ airplane: true });
  await tap(page, 'Statements');
  await look('offline', page.getByRole('heading', { name: 'No connection' }));
});
