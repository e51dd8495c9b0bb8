import { heicPortrait } from '../apps/server/src/testing/testPhotos';
import {
  asFile,
  DAY_SECONDS,
  fault,
  LIST,
  refusal,
  test,
} from './support/complaints';
import { expect } from './support/fixtures';
import { PHONES } from './support/layout';

for (const viewport of PHONES) {
  test.describe(`Complaints at ${viewport.width} wide`, () => {
    test.use({ viewport });
    test.slow();

    test('the list', async ({ look, page, app, phone, household, sandbox }) => {
      const held = new Promise(hold => page.route(LIST, hold, { times: 1 }));
      await app.openList();
      await look('list-loading', 'New complaint');
      await fault(await held);
      await look('list-failed', 'Something went wrong');
      await app.button('Try again').click();
      await look('list-empty', 'No complaints');

      await household.answer(
        await household.raise({ category: 'Billing' }),
        'Resolved',
      );
      await household.raise({
        category: 'Leak',
        description: 'रसोई में गैस की गंध आ रही है 🔥',
      });
      await sandbox.advanceClock(2 * DAY_SECONDS);
      await household.answer(
        await household.raise({
          category: 'RechargeNotCredited',
          description: 'I paid and nothing came. '.repeat(12),
        }),
        'InProgress',
      );
      await app.openList();
      await look('list', 'New update');
      await app.button('New complaint').click();
      await app.field('Description').fill('The display is blank and');
      await app.button('Back').click();
      await phone.set({ airplane: true });
      await look('list-offline', 'No connection');
      await look('list-end', 'Billing');
    });

    test('the form', async ({
      look,
      page,
      app,
      phone,
      household,
      demo,
      sandbox,
    }) => {
      await household.customer.link(
        await sandbox.addMeter(),
        "Grandmother's flat in Pune",
      );
      await household.raise({ category: 'MeterFault' });
      await demo.topUp(household.device, 200);
      await sandbox.setMeter(household.device, { online: false });
      await demo.topUp(household.device, 500);
      await app.openForm();
      await look('form', 'Which meter?');
      await app.button('Send complaint').click();
      await look('form-incomplete', 'Choose what is wrong');
      await app.choose('Home');
      await app.choose('Leak');
      await look('leak', 'Emergency helpline');
      await look('leak-end', 'Use your phone only outside');
      await app.button('Continue with the complaint').click();
      await app.choose('Meter fault');
      await look('form-already-open', /^View C-/);
      await app.choose('Recharge not credited');
      await app.choose('₹500');
      await look('form-waiting-credit', 'Sync to meter now');
      await app.choose('₹200');
      await look('form-delivered-credit', 'Your meter confirmed');

      await app.choose('No gas');
      await app
        .field('Description')
        .fill('No gas at the hob since this morning.');
      await page.route(LIST, refusal(409, 'SupplyClosed'));
      await app.button('Send complaint').click();
      await look('form-refused', 'We could not accept');
      await phone.set({ airplane: true });
      await look('form-offline', 'No connection');
      await app.button('Discard draft').click();
      await look('form-discard', 'Discard this draft?');
    });

    test('photos', async ({ look, page, app, phone }) => {
      await app.openForm();
      await app.choose('Meter fault');
      await app.field('Description').fill('The display shows an error.');
      await phone.set({ cameraPermission: 'denied' });
      await app.button('Add a photo').click();
      await look('photo-source', 'Choose from gallery');
      await app.button('Take a photo').click();
      await look('photo-denied', 'Open settings');
      await phone.set({ cameraPermission: 'granted' });
      await app.button('Add a photo').click();
      await app.button('Take a photo').click();
      await look('photo-camera', 'Capture');
      await app.button('Capture').click();
      await app.button('View photo 1').waitFor();
      await app.pickPhotos(
        asFile(heicPortrait()),
        asFile(Buffer.from('This is not a photo')),
      );
      await app.button('View photo 3').waitFor();
      await look('photo-ready', 'Photos (optional');

      await page.route('**/complaint-photos/*', fault, { times: 1 });
      await app.button('Send complaint').click();
      await look('detail-photo-refused', 'It is not a JPEG');
      await look('detail-photos', /^Meter$/);
      await page.getByRole('button', { name: /^Load photo/ }).click();
      await app.button('View photo 1').click();
      await look('photo-view', /^Photo 1$/);
    });

    test('a complaint', async ({
      look,
      app,
      phone,
      household,
      demo,
      sandbox,
    }) => {
      const complaint = await household.raise({ category: 'Leak' });
      await app.open(complaint);
      await look('detail-leak', 'Reference');
      await app.button('Add a comment').click();
      await app.field('Your comment').fill('We are waiting outside.');
      await look('detail-comment', 'Send comment');
      await app.button('Send comment').click();
      await expect(app.timeline).toHaveCount(2);

      await household.answer(
        complaint,
        'InProgress',
        'An engineer is on the way.',
      );
      await demo.backOffice(
        'POST',
        `/backoffice/complaints/${complaint.id}/comments`,
        { note: 'A part is on order.' },
      );
      await sandbox.advanceClock(2 * DAY_SECONDS);
      await app.open(complaint);
      await look('detail-overdue', 'Taking too long?');

      await household.answer(
        complaint,
        'Resolved',
        'We replaced the hose and tested the line.',
      );
      await app.open(complaint);
      await look('detail-resolved', 'Still not fixed?');
      await phone.set({ airplane: true });
      await look('detail-offline', 'No connection');
      await phone.set({ airplane: false });
      await app.button('Reopen').click();
      await look('detail-reopened', /^Reopened$/);

      await household.answer(complaint, 'Resolved');
      await app.open(complaint);
      await look('detail-resolved-again', 'only once');
      await look('detail-timeline', 'You reopened it');
    });

    test('a closed complaint and its follow-up', async ({
      look,
      app,
      household,
      sandbox,
    }) => {
      const complaint = await household.raise({
        category: 'RechargeNotCredited',
      });
      await household.answer(complaint, 'Resolved');
      await sandbox.advanceClock(7 * DAY_SECONDS);
      await app.open(complaint);
      await look('detail-closed', 'have passed');
      await app.button('Raise a follow-up').click();
      await look('form-follow-up', 'This follows');
    });
  });
}
