import { jpegPhoto } from '../apps/server/src/testing/testPhotos';
import {
  asFile,
  DAY_SECONDS,
  LIST,
  loseReply,
  onPost,
  test,
} from './support/complaints';
import { expect } from './support/fixtures';

const LEAK_CONTACT = '+919000000099';
const helpline = page =>
  page.getByRole('button', { name: /^Call the helpline, / });

test('a leak reported days after one whose reply was lost is a new open leak, and pages staff', async ({
  look,
  page,
  app,
  household,
  demo,
  sandbox,
}) => {
  await app.openList();
  await app.smellGas();
  await page.route(LIST, loseReply);
  await app.button('Send complaint').click();
  await look('leak-unconfirmed', 'Not confirmed yet');
  await expect(helpline(page)).toBeVisible();
  const [first] = await household.complaints();
  await household.answer(first, 'Resolved');
  await sandbox.advanceClock(3 * DAY_SECONDS);

  // The phone still hears nothing of the first.
  await page.route(LIST, route => {
    const { requestId = first.requestId } =
      route.request().postDataJSON() ?? {};
    return requestId === first.requestId ? route.fallback() : route.continue();
  });
  await app.openList();
  await app.smellGas();
  await app.button('Send complaint').click();
  await expect(app.timeline).toHaveText([/Complaint received/]);
  await expect(helpline(page)).toBeVisible();
  const raised = await household.complaints();
  expect(raised).toMatchObject([
    { category: 'Leak', status: 'Open' },
    { id: first.id, status: 'Resolved' },
  ]);
  const inbox = `/sandbox/inbox?to=${encodeURIComponent(LEAK_CONTACT)}`;
  await expect
    .poll(async () => JSON.stringify(await demo.must('GET', inbox)))
    .toContain(raised[0].reference);
});

test('a leak whose photo fails to upload has arrived, and the photo follows after the answer', async ({
  look,
  page,
  app,
  household,
}) => {
  await app.openList();
  await app.smellGas();
  await app.pickPhotos(asFile(await jpegPhoto()));
  await app.button('View photo 1').waitFor();
  await page.route('**/complaint-photos', route => route.abort());
  await app.button('Send complaint').click();
  await look('detail-photo-follows', 'We have your complaint');
  await household.answer((await household.complaints())[0], 'Resolved');

  await app.openList();
  await expect(app.card('Resolved')).toContainText('Sending your photo');
  await expect(page.getByText(/not sent/i)).toHaveCount(0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.openList();
  await expect
    .poll(household.complaints)
    .toMatchObject([{ status: 'Resolved', photoUrls: [expect.any(String)] }]);
});

test('another category and other words, after a lost reply, correct the one complaint', async ({
  look,
  page,
  app,
  household,
}) => {
  await app.openForm();
  await app.choose('No gas');
  await app.field('Description').fill('The meter of flat 12 is blank.');
  await page.route(LIST, loseReply);
  await app.button('Send complaint').click();
  await app.button('Correct or add details').click();
  await app.choose('Meter fault');
  await app.field('Description').fill('The meter of flat 21 is blank.');
  await look('form-correction', 'It does not raise another');
  await page.unrouteAll({ behavior: 'wait' });
  await app.button('Send correction').click();

  await look('detail-corrected', 'Category before: No gas');
  await app.button('Back').click();
  await expect(app.card('Open')).toContainText(/Corrected.*flat 21/);
  expect(await household.queue()).toMatchObject([
    { category: 'MeterFault', description: 'The meter of flat 21 is blank.' },
  ]);
});

test('a leak report and its photo outlive their session, and go at the next sign-in', async ({
  look,
  page,
  app,
  household,
  sandbox,
}) => {
  const { identifier, must } = household.customer;
  await app.openList();
  await app.smellGas();
  await app.pickPhotos(asFile(await jpegPhoto()));
  await app.button('View photo 1').waitFor();
  await page.route(
    LIST,
    onPost(route =>
      must('POST', '/auth/sign-out', {}).then(() => route.continue()),
    ),
  );
  await app.button('Send complaint').click();
  await look('session-ended', 'Sign in again to send your complaint');
  await expect(helpline(page)).toBeVisible();

  await page.unrouteAll();
  await app.button('Sign in').click();
  await app.field('Mobile number or e-mail').fill(identifier);
  const code = await sandbox.codeSentTo(identifier, () =>
    app.button('Send code').click(),
  );
  await app.field('6-digit code').fill(code);
  await expect
    .poll(household.queue)
    .toMatchObject([{ category: 'Leak', photoUrls: [expect.any(String)] }]);
});
