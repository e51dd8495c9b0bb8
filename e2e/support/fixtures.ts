import { expect, test as base } from '@playwright/test';
import { newAddress } from '../../testing/demoClient';
import {
  BUNDLED,
  FROM_SOURCE,
  startDemoProcess,
} from '../../testing/demoProcess';
import { PHONES } from './layout';
import { phoneOn } from './phone';

/** The browser logs every refusal and lost connection, which tests cause on purpose. */
const BROWSER_NOTE = /^Failed to load resource/;

/** A web build of one's own goes with the server's source; else all is as `npm run build` left it. */
const program =
  process.env.DEMO_APP_DIR || process.env.DEMO_PAGE_DIR ? FROM_SOURCE : BUNDLED;

export const test = base.extend({
  /** A demo for each worker, so a test may move its clock. Tests share it, so each makes its own meters. */
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const demo = await startDemoProcess({ program });
      await use(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ demo }, use) => use(demo.url),

  extraHTTPHeaders: ({ extraHTTPHeaders }, use) =>
    use({ ...extraHTTPHeaders, 'x-forwarded-for': newAddress() }),

  /** The control calls; whatever a test breaks is mended after it. */
  sandbox: [
    async ({ demo: { sandbox } }, use) => {
      await use(sandbox);
      await sandbox.setInbox({ down: false });
      await sandbox.setGateway({
        down: false,
        delayMs: 0,
        loseWebhooks: false,
        refundStatus: 'succeeded',
      });
    },
    { auto: true },
  ],

  /** Any error on a page, or in the demo's log, fails the test unless a pattern pushed here matches it. */
  expectedErrors: [
    async ({ context, demo }, use) => {
      const expected = [BROWSER_NOTE];
      const errors = [];
      const loggedBefore = demo.output().length;
      context.on('weberror', thrown =>
        errors.push(String(thrown.error().stack)),
      );
      context.on('console', message => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await use(expected);
      const logged = demo.output().slice(loggedBefore).split('\n');
      errors.push(...logged.filter(line => line.includes('"level":50')));
      expect(
        errors.filter(text => !expected.some(pattern => pattern.test(text))),
      ).toEqual([]);
    },
    { auto: true },
  ],

  viewport: ({ viewport }, use) =>
    use(process.env.INSPECT_IN_HINDI ? PHONES[0] : viewport),

  /** The phone's text size. FONT_SCALE=2 runs any journey with large text. */
  fontScale: [Number(process.env.FONT_SCALE ?? 1), { option: true }],

  phone: ({ page, fontScale }, use) => use(phoneOn(page, fontScale)),
});

export { expect };
