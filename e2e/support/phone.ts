import { expect } from '@playwright/test';
import { inHindi } from './hindi';
import { inspectLooks } from './looks';
import { textFaults } from './textFaults';

const SWITCHES = 'sandbox:phone';
const APPEARANCE = 'mmkv.default\\appearance';
const SESSION = 'keychain.session';

const record = value => JSON.stringify({ version: 1, value });

/** The app's preview as a phone: its switches, its storage and its launches. */
export function phoneOn(page, fontScale = 1) {
  /** Storage belongs to the demo's origin, so a blank page must go there first. */
  async function reachStorage() {
    if (page.url() === 'about:blank') await page.goto('/health');
  }

  async function inspectAsShown(name) {
    await inspectLooks(page, fontScale > 1 ? `${name}-large` : name);
    expect.soft(await textFaults(page), `${name}, text`).toEqual([]);
  }

  const phone = {
    /** Launches the app, or kills and relaunches it. A customer is one from `demo.addCustomer()`. */
    async open({ customer } = {}) {
      await phone.set({ fontScale });
      const session = customer && {
        [SESSION]: record({ token: customer.token, user: customer.user }),
        // A session with nothing in MMKV is an earlier install's.
        [`mmkv.default\\account/${customer.user.id}/noted`]: record(true),
      };
      await page.evaluate(
        ([appearanceKey, appearance, signedIn]) => {
          // Following the system lets a test change the theme without a relaunch.
          localStorage[appearanceKey] ??= appearance;
          Object.assign(localStorage, signedIn);
        },
        [APPEARANCE, record('system'), session],
      );
      await page.goto('/app/');
    },

    /** Any of airplane, radioOn, dropLinkAfterWrite, bluetoothPermission, cameraPermission and fontScale. */
    async set(switches) {
      await reachStorage();
      await page.evaluate(
        ([key, changes]) => {
          const held = JSON.parse(localStorage[key] ?? '{}');
          localStorage[key] = JSON.stringify({ ...held, ...changes });
          dispatchEvent(new StorageEvent('storage', { key }));
        },
        [SWITCHES, switches],
      );
    },

    /** All that the app has stored on the device, by key, but for the theme. */
    async stored() {
      const entries = await page.evaluate(() => Object.entries(localStorage));
      return Object.fromEntries(
        entries.filter(
          ([key]) => /^(mmkv|keychain)/.test(key) && key !== APPEARANCE,
        ),
      );
    },

    /** Picks Success, Failed, Cancelled or Pending on the gateway's page. */
    async pay(outcome) {
      // From inside the frame, Playwright cannot see that the sheet is still sliding.
      await page.locator('iframe').hover();
      await page
        .frameLocator('iframe')
        .getByRole('button', { name: outcome, exact: true })
        .click();
    },

    async inspect(name) {
      if (process.env.INSPECT_IN_HINDI)
        await inHindi(page, () => inspectAsShown(`hindi-${name}`));
      else await inspectAsShown(name);
    },
  };
  return phone;
}
