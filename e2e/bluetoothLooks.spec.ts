import {
  button,
  grouped,
  heading,
  openSync,
  paidWhileOffline,
  tokenEnteredBy,
} from './support/bluetooth';
import { expect, test } from './support/fixtures';
import { layoutFaults, PHONES } from './support/layout';

/** What only a phone's own radio can raise, and the heading that each gets. */
const RADIO_PROBLEMS = {
  LocationDenied: 'Location permission is needed',
  LocationOff: 'Location is off',
  RadioNotReady: 'Bluetooth did not start',
  ScanThrottled: 'Your phone needs a short pause',
  NotFound: 'Meter not found',
  OutOfRange: 'The meter went out of range',
  Busy: 'The meter is busy',
  NoAnswer: 'The meter did not answer',
  UnsupportedMeter: 'The app cannot talk to this meter',
  Overflow: 'The meter is full',
  NoBluetooth: 'This phone cannot sync',
};

const LINK_CALLS = '**/radio/links/*/*';

/** Holds back the nth command that enters a token, and gives its route. */
const heldCommand = (page, nth) =>
  new Promise(resolve => {
    let writes = 0;
    void page.route(LINK_CALLS, route =>
      tokenEnteredBy(route.request()) && ++writes === nth
        ? resolve(route)
        : route.fallback(),
    );
  });

for (const { width, height } of PHONES) {
  test.describe(`Bluetooth at ${width} wide`, () => {
    test.use({ viewport: { width, height } });
    test.slow();

    const looker = (page, phone) => async name => {
      await phone.inspect(`sync-${name}-${width}`);
      expect.soft(await layoutFaults(page), name).toEqual([]);
    };

    test('a sync from start to finish', async ({
      page,
      phone,
      demo,
      sandbox,
    }) => {
      const look = looker(page, phone);
      const { meter, customer, payments } = await paidWhileOffline(
        demo,
        [200, 500, 10_000],
      );
      await sandbox.keyIn(meter, payments[0].creditToken.token);
      await phone.open({ customer });
      await openSync(page);
      await look('ready');
      await expect(page.getByText(/^Turn all gas appliances/)).toBeInViewport();
      await page.getByText('Token 3 of 3').scrollIntoViewIfNeeded();

      const second = heldCommand(page, 2);
      await phone.set({ airplane: true });
      await button(page, 'Start sync').click();
      const route = await second;
      await expect(heading(page, 'Sending token 2 of 3')).toBeInViewport();
      await look('sending');
      await route.abort();
      await expect(heading(page, 'Meter updated')).toBeVisible();
      await expect(page.getByText('₹10,500.45 was added.')).toBeVisible();
      await look('updated');

      await button(page, 'Done').click();
      await button(page, /^Credit tokens/).click();
      await expect(page.getByText('On the meter', { exact: true })).toHaveCount(
        3,
      );
      await look('tokens-unconfirmed');
    });

    test('the token list, a valve that stays closed, and a refund', async ({
      page,
      phone,
      demo,
      sandbox,
    }) => {
      const look = looker(page, phone);
      const { meter, customer } = await paidWhileOffline(demo, [], {
        online: true,
      });
      await phone.open({ customer });
      await button(page, /^Home/).click();
      await button(page, /^Credit tokens/).click();
      await expect(heading(page, 'No tokens yet')).toBeVisible();
      await look('tokens-empty');

      await demo.topUp(meter, 1000, customer);
      await sandbox.setMeter(meter, { online: false, tamper: true });
      const { creditToken } = await demo.topUp(meter, 500, customer);
      await button(page, 'Back').click();
      await button(page, /^Credit tokens/).click();
      await expect(page.getByText(grouped(creditToken.token))).toBeVisible();
      await look('tokens');

      await button(page, 'Sync to meter now').click();
      await button(page, 'Start sync').click();
      await expect(
        page.getByText('The meter reported tampering').last(),
      ).toBeVisible();
      await look('valve-closed');

      await button(page, 'Done').click();
      await sandbox.setMeter(meter, { tamper: false, keyExpired: true });
      const { reference } = await demo.topUp(meter, 200, customer);
      await demo.topUp(meter, 300, customer);
      await button(page, 'Back').click();
      await button(page, /^Sync via Bluetooth/).click();
      await button(page, 'Start sync').click();
      await expect(heading(page, 'The meter refused the credit')).toBeVisible();
      await page.getByText('Your supplier has this update.').waitFor();
      await look('all-refused');

      await demo.backOffice(
        'POST',
        `/backoffice/payments/${reference}/refund`,
        {
          note: 'The key has expired',
        },
      );
      await button(page, 'Done').click();
      await button(page, /^Credit tokens/).click();
      await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
      await look('tokens-refused');
    });

    test('T2: a token that the meter refuses', async ({
      page,
      phone,
      demo,
      sandbox,
    }) => {
      const look = looker(page, phone);
      const { meter, customer, payments, tokenStates } = await paidWhileOffline(
        demo,
        [200, 500, 1000],
      );
      await sandbox.keyIn(meter, payments[0].creditToken.token);
      await phone.open({ customer });
      await openSync(page);
      let writes = 0;
      await page.route(LINK_CALLS, async route => {
        if (tokenEnteredBy(route.request()))
          await sandbox.setMeter(meter, { keyExpired: ++writes === 2 });
        await route.fallback();
      });
      await button(page, 'Start sync').click();
      await expect(page.getByText(/The meter refused 1 token/)).toBeVisible();
      await expect
        .poll(tokenStates)
        .toEqual(['DeliveredBle', 'Failed', 'DeliveredBle']);
      await look('refused');
      await button(page, /^Raise a complaint/).click();
      await expect(page.getByRole('textbox')).toHaveValue(
        new RegExp(payments[1].reference),
      );
    });

    test('every dead end offers the keypad', async ({
      page,
      phone,
      demo,
      sandbox,
    }) => {
      const { meter, customer, payments } = await paidWhileOffline(demo, [500]);
      async function meet(name, title) {
        await expect(heading(page, title)).toBeVisible();
        await expect(
          page.getByText(grouped(payments[0].creditToken.token)),
        ).toBeVisible();
        await looker(page, phone)(name);
      }
      await phone.set({ bluetoothPermission: 'denied' });
      await phone.open({ customer });
      await openSync(page);
      await meet('BluetoothDenied', 'Bluetooth permission is needed');

      await phone.set({ bluetoothPermission: 'granted', radioOn: false });
      await button(page, 'Try again').click();
      await meet('RadioOff', 'Bluetooth is off');

      await phone.set({ radioOn: true });
      const first = heldCommand(page, 1);
      await button(page, 'Try again').click();
      await first;
      await button(page, 'Cancel').click();
      await meet('Cancelled', 'Sync cancelled');

      // The meter signs the command that it heard, so one changed on the way fails the server's check.
      const next = heldCommand(page, 1);
      await button(page, 'Try again').click();
      const route = await next;
      const value = Buffer.from(route.request().postDataJSON().value, 'base64');
      value[18] ^= 1;
      await route.fallback({ postData: { value: value.toString('base64') } });
      await meet('Unconfirmed', 'We could not confirm this sync');

      for (const digit of '12') await sandbox.keyIn(meter, digit.repeat(20));
      await button(page, 'Try again').click();
      await meet('LockedOut', 'The meter is locked for now');

      for (const [code, title] of Object.entries(RADIO_PROBLEMS)) {
        await page.route('**/radio/advertisements', route =>
          route.fulfill({ status: 409, json: { code } }),
        );
        await button(page, 'Try again').click();
        await meet(code, title);
      }
    });
  });
}
