import { jpegPhoto } from '../apps/server/src/testing/testPhotos';
import {
  asFile,
  DAY_SECONDS,
  fault,
  LIST,
  onPost,
  refusal,
  test,
} from './support/complaints';
import { expect } from './support/fixtures';
import { PHONES } from './support/layout';

const METERS = /\/meters$/;
const PAYMENTS = /\/payments(\?.*)?$/;
const UPLOAD = '**/complaint-photos';
const PAGE_SIZE = 30;
const WORDS = 'No gas at the hob since this morning.';

/** Leaves calls unanswered, until a later route takes them. */
const never = () => {};

test.skip(
  !process.env.SCREENSHOT_DIR,
  'Jest tests these states; this takes their pictures',
);

for (const viewport of PHONES) {
  test.describe(`Rare states of complaints at ${viewport.width} wide`, () => {
    test.use({ viewport });

    test('with no meter', async ({ look, page, app, phone, demo }) => {
      await phone.open();
      await page.getByRole('button', { name: /Smell gas/ }).click();
      await look('leak-signed-out', 'Emergency helpline');

      await phone.open({ customer: await demo.addCustomer() });
      await app.button('Complaints').click();
      await app.button('New complaint').click();
      await look('form-no-meter', 'Add a meter first');
      await app.button('Back').click();
      await page.getByRole('button', { name: /Smell gas/ }).click();
      await look('leak-signed-in', 'Also raise a complaint');
      await app.button('Also raise a complaint').click();
      await look('form-no-meter-leak', 'Get outside');
    });

    test('with nothing loaded', async ({ look, page, app, phone }) => {
      await page.route(LIST, never);
      const held = [];
      await page.route(METERS, route => held.push(route));
      await app.openForm();
      await look('form-loading', 'New complaint');
      await Promise.all(held.map(fault));
      await look('form-failed', 'Something went wrong');
      await app.button('Back').click();
      await phone.set({ airplane: true });
      await look('list-offline-empty', 'No connection');
    });

    test('a long list', async ({ look, page, app, household }) => {
      const oldest = await household.raise();
      for (let more = 0; more < PAGE_SIZE; more++) await household.raise();
      await app.openForm();
      await app.pickPhotos(asFile(await jpegPhoto()));
      await app.button('View photo 1').waitFor();
      await app.button('Back').click();
      await look('list-photos-draft', 'Photos, with no description');

      const held = new Promise(hold =>
        page.route(/cursor=/, hold, { times: 1 }),
      );
      await page.mouse.move(100, 300);
      await expect(async () => {
        await page.mouse.wheel(0, 9000);
        await expect(app.card('C-\\d+').last()).toBeInViewport({
          timeout: 500,
        });
      }).toPass();
      await look('list-more-loading', 'New complaint');
      await fault(await held);
      await look('list-more-failed', 'Try again in a moment');
      await app.button('Try again').click();
      await expect(app.card(oldest.reference)).toBeVisible();
      await page.route(LIST, fault);
      await app.openList();
      await look('list-stale', 'Last updated');
    });

    test('a refused form', async ({ look, page, app }) => {
      const held = new Promise(hold =>
        page.route(PAYMENTS, hold, { times: 1 }),
      );
      await app.openForm();
      await app.choose('Recharge not credited');
      await look('form-payments-loading', 'Which payment?');
      await fault(await held);
      await look('form-payments-failed', 'could not be loaded');
      await app.choose('Billing');
      await app.choose('Recharge not credited');
      await look('form-payments-none', 'no recent payments');
      await app.field('Description').fill(WORDS.repeat(28));
      await look('form-too-long', 'characters too long');
      await app.field('Description').fill(WORDS);

      for (const [status, code, sign] of [
        [404, 'PaymentNotFound', 'we took it off'],
        [409, 'FollowUpNotAllowed', 'cannot take this follow-up'],
        [404, 'MeterNotFound', 'no longer on your account'],
      ]) {
        await page.route(LIST, onPost(refusal(status, code)));
        await app.button('Send complaint').click();
        await look(`form-${code}`, sign);
      }
      const sent = new Promise(hold => page.route(LIST, onPost(hold)));
      await app.button('Send complaint').click();
      await look('form-sending', 'Sending your complaint');
      await page.route(LIST, onPost(refusal(429, 'TooManyTries')));
      await refusal(429, 'TooManyTries')(await sent);
      await look('form-limited', 'Too much has been sent');
      await app.button('Back').click();
      await look('list-unconfirmed', 'Not confirmed yet');
      await app.button('New complaint').click();
      await app.field('Description').fill('The bill is too high.');
      for (const name of ['Back', 'Back', 'Settings', 'Sign out'])
        await app.button(name).click();
      await look('sign-out', 'This erases what');
    });

    test('a leak and its photos', async ({ look, page, app, phone }) => {
      await app.openList();
      await page.getByRole('button', { name: /Smell gas/ }).click();
      await app.button('Also raise a complaint').click();
      await look('form-leak', 'Never go back inside');
      await phone.set({ cameraPermission: 'denied' });
      await app.button('Add a photo').click();
      await app.button('Choose from gallery').click();
      await look('photo-gallery-denied', 'Photos are not allowed');
      await phone.set({ cameraPermission: 'granted' });
      await app.pickPhotos(asFile(await jpegPhoto()));
      await app.button('View photo 1').waitFor();
      await page.route(LIST, onPost(refusal(404, 'MeterNotFound')));
      await app.button('Send complaint').click();
      await app.text('We could not accept').waitFor();
      await expect(
        page.getByRole('button', { name: /^Call the helpline/ }),
      ).toBeInViewport();
      await look('form-leak-refused', 'We could not accept');
      await page.unrouteAll();

      const held = new Promise(hold => page.route(UPLOAD, hold, { times: 1 }));
      await app.button('Send complaint').click();
      await look('detail-photo-sending', /^Meter$/);
      await (await held).abort();
      await look('detail-photo-failed', /^Retry$/);
      await page.route('**/complaint-photos/*', never);
      await app.button('Upload photo 1 again').click();
      await app.button('Load photo 1').waitFor();
      await look('detail-photo-loading', /^Meter$/);
      await phone.set({ airplane: true });
      await app.openList();
      await app.card('Open').click();
      await look('detail-photo-offline', /^Offline$/);
    });

    test('about a payment', async ({ look, app, demo, household }) => {
      const { reference } = await demo.topUp(household.device, 200);
      await app.open(
        await household.raise({
          category: 'RechargeNotCredited',
          paymentReference: reference,
        }),
      );
      await look('detail-payment', reference);
    });

    test('from where the money shows', async ({
      look,
      page,
      app,
      phone,
      demo,
      household,
      sandbox,
    }) => {
      await sandbox.setMeter(household.device, { online: false });
      await demo.topUp(household.device, 500);
      await phone.open({ customer: household.customer });
      await page.getByRole('button', { name: /^Home/ }).click();
      await look('from-banner', 'Report a problem');
      await page.getByRole('button', { name: /^(Credit )?tokens/i }).click();
      await look('from-token', 'Report a problem');
      await app.button('Back').click();
      await page.getByRole('button', { name: /^Statements/ }).click();
      await page.getByRole('tab', { name: /Payment/ }).click();
      await look('from-history', 'Report a problem');
    });

    test('a camera that fails', async ({ look, page, app, expectedErrors }) => {
      expectedErrors.push(/Storage is full/);
      await app.openForm();
      await page.evaluate(() => {
        caches.open = () => Promise.reject(new Error('Storage is full'));
      });
      await app.button('Add a photo').click();
      await app.button('Take a photo').click();
      await app.button('Capture').click();
      await look('photo-camera-failed', 'The camera did not work');
      await app.pickPhotos(asFile(await jpegPhoto()));
      await look('photo-not-added', 'could not be added');
    });

    test('a slow camera', async ({ look, page, app }) => {
      await app.openForm();
      await page.evaluate(() => {
        HTMLImageElement.prototype.decode = () => new Promise(() => {});
      });
      await app.button('Add a photo').click();
      await app.button('Take a photo').click();
      await look('last-camera-starting', 'Waiting for the camera');
    });

    test('toasts', async ({ look, page, app, household }) => {
      const complaint = await household.raise();
      await household.answer(complaint, 'Resolved');
      await app.open(complaint);
      await app.button('Reopen').click();
      await look('last-reopened', /^Complaint reopened/);
      await app.button('Add a comment').click();
      await app.field('Your comment').fill('It is still off.');
      await app.button('Send comment').click();
      await look('last-commented', 'Comment added');
      await app.openList();
      await page.evaluate(() => {
        // The preview's Linking parses an address before it opens it.
        window.URL = function () {
          throw new Error('No app makes calls');
        };
      });
      await page.getByRole('button', { name: /Smell gas/ }).click();
      await page.getByRole('button', { name: /^Call the helpline/ }).click();
      await look('last-cannot-call', /could not open/i);
    });

    test('from a notification', async ({
      look,
      page,
      app,
      phone,
      household,
    }) => {
      await household.customer.must('PATCH', '/settings', { notifyOn: true });
      const complaint = await household.raise();
      await phone.open({ customer: household.customer });
      await household.answer(complaint, 'InProgress');
      const path = `**/complaints/${complaint.id}`;
      const held = new Promise(hold => page.route(path, hold));
      await phone.open({ customer: household.customer });
      await page.getByRole('button', { name: /^Update on complaint/ }).click();
      await look('detail-loading', /^Complaint$/);
      await fault(await held);
      await look('detail-failed', 'Something went wrong');
      await page.route(path, refusal(404, 'ComplaintNotFound'));
      await app.button('Try again').click();
      await look('detail-not-found', 'Complaint not found');
      await phone.set({ airplane: true });
      await look('detail-offline-empty', 'No connection');
    });

    test('a refused change', async ({
      look,
      page,
      app,
      phone,
      household,
      sandbox,
    }) => {
      const complaint = await household.raise();
      await app.open(complaint);
      await look('detail-open', 'Reference');
      await app.button('Add a comment').click();
      await app.button('Send comment').click();
      await look('comment-empty', 'Write a few words');
      await app.field('Your comment').fill('It is still off.');
      await page.route('**/comments', fault);
      await app.button('Send comment').click();
      await look('comment-unconfirmed', 'We could not confirm');
      await page.route('**/comments', refusal(409, 'TooManyComments'));
      await look('comment-too-many', 'as many changes and comments');
      await app.button('Finish your comment').click();
      await phone.set({ airplane: true });
      await look('comment-offline', 'Send comment');
      await app.button('Close').click();
      await page.route(`**/complaints/${complaint.id}`, fault);
      await phone.set({ airplane: false });
      await look('detail-stale-resume', 'Try again');
      await page.unrouteAll();

      await app.button('Finish your comment').click();
      const sent = new Promise(hold => page.route('**/comments', hold));
      await app.button('Send comment').click();
      const overtaken = await sent;
      await household.answer(complaint, 'Resolved');
      await overtaken.continue();
      await look('comment-overtaken', 'was resolved before');
      await app.open(complaint);
      await app.field('Note (optional)').fill(WORDS.repeat(28));
      await look('reopen-too-long', 'characters too long');
      await app.field('Note (optional)').fill(WORDS);
      await page.route('**/reopen', fault);
      await app.button('Reopen').click();
      await look('reopen-unconfirmed', 'We could not confirm');

      await sandbox.advanceClock(7 * DAY_SECONDS);
      const followUp = await household.raise({ followUpOf: complaint.id });
      await page.unrouteAll();
      await app.openList();
      await look('list-closed', /^Closed$/);
      await app.card(complaint.reference).click();
      await look('detail-followed-up', 'You followed it up');
      await app.button(`View ${followUp.reference}`).click();
      await look('detail-follows', /^Follows/);
    });
  });
}
