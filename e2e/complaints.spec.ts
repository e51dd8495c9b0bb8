import { heicPortrait, jpegPhoto } from '../apps/server/src/testing/testPhotos';
import {
  asFile,
  DAY_SECONDS,
  LIST,
  loseReply,
  onPost,
  test,
} from './support/complaints';
import { expect } from './support/fixtures';

const WORDS = 'No gas at the hob since this morning.';

const sizeOf = picture =>
  picture
    .locator('img')
    .evaluate(image => [image.naturalWidth, image.naturalHeight]);

test('acceptance 10: a complaint resolved 3 days ago reopens with one tap', async ({
  app,
  household,
  sandbox,
}) => {
  await household.quieten();
  const complaint = await household.raise();
  await household.answer(complaint, 'Resolved', 'Supply restored.');
  await sandbox.advanceClock(3 * DAY_SECONDS);
  await app.open(complaint);
  await expect(app.text('3 days 23 hours left')).toBeVisible();
  await expect(app.timeline).toHaveCount(2);

  await app.button('Reopen').click();
  await expect(app.text(/^Reopened$/)).toBeVisible();
  await expect(app.timeline).toHaveText([
    /received/,
    /resolved/,
    /You reopened it/,
  ]);
  await app.button('Back').click();
  await expect(app.card('Reopened')).toBeVisible();
});

test("a complaint's whole life, with a photo", async ({
  page,
  app,
  household,
  sandbox,
}) => {
  test.slow();
  await app.openForm();
  await app.choose('No gas');
  await app.field('Description').fill(WORDS);
  await app.button('Add a photo').click();
  await app.button('Take a photo').click();
  await app.button('Capture').click();
  await app.button('Remove photo 1').waitFor();
  await app.button('Send complaint').click();
  await expect(app.timeline).toHaveText([/Complaint received/]);
  await expect
    .poll(() => sizeOf(app.button('View photo 1')))
    .toEqual([900, 1200]);
  const [complaint] = await household.complaints();
  await expect(app.text(complaint.reference)).toBeVisible();

  await app.button('Add a comment').click();
  await app.field('Your comment').fill('I am home after five.');
  await app.button('Send comment').click();
  await expect(app.timeline.last()).toContainText('I am home after five.');

  await app.button('Back').click();
  await household.answer(complaint, 'InProgress', 'An engineer is on the way.');
  await app.openList();
  await expect(app.card('In progress')).toContainText('New update');
  await page
    .getByRole('button', { name: `Update on complaint ${complaint.reference}` })
    .click();
  await expect(app.timeline.last()).toContainText('An engineer is on the way.');
  await expect
    .poll(async () => (await household.complaints())[0].unread)
    .toBe(false);

  await household.quieten();
  await household.answer(complaint, 'Resolved', 'Regulator reset.');
  await app.field('Note (optional)').fill('It went off again.');
  await app.button('Reopen').click();
  await expect(app.timeline.last()).toContainText('It went off again.');

  await household.answer(complaint, 'Resolved', 'Regulator replaced.');
  await sandbox.advanceClock(7 * DAY_SECONDS);
  await app.open(complaint);
  await expect(app.timeline).toHaveText([
    /received/,
    /Your comment/,
    /working on it/,
    /Regulator reset/,
    /You reopened it/,
    /Regulator replaced/,
    /Closed automatically/,
  ]);
});

test('C1: a HEIC named .jpg is converted, and an unreadable photo costs no text', async ({
  app,
}) => {
  await app.openForm();
  await app.choose('Meter fault');
  await app.field('Description').fill(WORDS);
  await app.pickPhotos(
    asFile(heicPortrait()),
    asFile((await jpegPhoto()).subarray(0, 200)),
  );
  await app.button('Remove photo 2').waitFor();
  await app.button('Send complaint').click();
  await expect(app.text('It is damaged')).toBeVisible();
  await expect(app.text(WORDS)).toBeVisible();
  await app.button('Remove photo 2').click();
  await expect(app.timeline).toHaveCount(1);
  await expect
    .poll(() => sizeOf(app.button('View photo 1')))
    .toEqual([80, 160]);
  await expect(app.button('View photo 2')).toHaveCount(0);
});

test('C3: resolved twice without a fix, it leads to a follow-up and the escalation contact', async ({
  page,
  app,
  household,
  demo,
}) => {
  await household.quieten();
  const first = await household.raise();
  await household.answer(first, 'Resolved');
  await household.customer.must('POST', `/complaints/${first.id}/reopen`);
  await household.answer(first, 'Resolved');
  await app.open(first);
  const { escalationContact } = await demo.must('GET', '/config');
  await expect(app.text('can be reopened only once')).toBeVisible();
  await expect(
    page.getByRole('button', { name: escalationContact }),
  ).toBeVisible();

  await app.button('Raise a follow-up').click();
  await app.field('Description').fill('There is still no gas.');
  await app.button('Send complaint').click();
  await expect(app.button(`Follows ${first.reference}`)).toBeVisible();
  const [second] = await household.complaints();
  await app.button('Back').click();
  await expect(app.button(`View ${second.reference}`)).toBeVisible();
});

test('C4: a fresh install in airplane mode gives leak advice and the helpline', async ({
  page,
  app,
  phone,
  demo,
}) => {
  await phone.set({ airplane: true });
  await phone.open();
  await page.getByRole('button', { name: /Smell gas/ }).click();
  const { helpline } = await demo.must('GET', '/config');
  await expect(app.text('Open doors and windows')).toBeVisible();
  await expect(app.button(`Call the helpline, ${helpline}`)).toBeEnabled();
});

test('C5: a draft and its photo outlive airplane mode, kills and a lost reply, and make one complaint', async ({
  page,
  app,
  phone,
  household,
}) => {
  await app.openForm();
  await app.choose('No gas');
  await phone.set({ airplane: true });
  await app.field('Description').fill(WORDS);
  await app.pickPhotos(asFile(await jpegPhoto()));
  await app.button('View photo 1').waitFor();
  await expect(app.button('Send complaint')).toBeDisabled();
  await expect(app.text('No connection')).toBeVisible();

  await app.openList();
  await app.card('Draft').click();
  await expect(app.field('Description')).toHaveValue(WORDS);
  await phone.set({ airplane: false });
  await page.route(LIST, onPost(loseReply));
  await app.button('Send complaint').click();
  await expect(app.text('We could not confirm that it arrived')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await app.openList();
  await expect(app.card('Open')).toBeVisible();
  await expect(app.card('Draft')).toHaveCount(0);
  await expect
    .poll(household.complaints)
    .toMatchObject([{ description: WORDS, photoUrls: [expect.any(String)] }]);
});

test('C6: Hindi, emoji and markup are counted as the server counts, and stay text at the desk too', async ({
  page,
  app,
  household,
}) => {
  const markup = '<img src=x onerror="throw 1"> =1+1 {{helpline}} गैस ';
  const full = markup + '🔥'.repeat(1000 - markup.length);
  await app.openForm();
  await app.choose('Other');
  await app.field('Description').fill(`${full}🔥`);
  await expect(app.text('That is 1 character too long')).toBeVisible();
  await app.field('Description').fill(`${full}  `);
  await expect(app.text('1000 / 1000')).toBeVisible();
  await app.button('Send complaint').click();
  await expect(app.timeline).toHaveCount(1);
  await expect(app.text(full)).toBeVisible();

  const desk = await openAtDesk(page, (await household.complaints())[0]);
  await expect(desk.getByText(full)).toBeVisible();
  await expect(desk.locator('img')).toHaveCount(0);
});

test('a stuck receipt opens a filled-in complaint that offers Bluetooth first', async ({
  page,
  app,
  phone,
  household,
  sandbox,
}) => {
  await sandbox.setMeter(household.device, { online: false });
  await phone.open({ customer: household.customer });
  await page.getByRole('button', { name: /^Home/ }).click();
  await app.button('Recharge').click();
  await app.choose('₹500');
  await app.button('Pay ₹500').click();
  await phone.pay('Success');
  await expect(app.text('Token issued')).toBeVisible();
  await sandbox.advanceClock(3 * 60);
  await page.getByRole('button', { name: /complaint/i }).click();

  await expect(page.getByRole('radio', { name: '₹500' })).toBeChecked();
  await expect(app.button('Sync to meter now')).toBeVisible();
  await app.button('Send complaint').click();
  await expect(app.text('Complaint received')).toBeVisible();
  const [payment] = (
    await household.customer.must(
      'GET',
      `/meters/${household.meter.id}/payments`,
    )
  ).items;
  expect(await household.complaints()).toMatchObject([
    { category: 'RechargeNotCredited', paymentReference: payment.reference },
  ]);
});

async function openAtDesk(page, { reference }) {
  await page.setViewportSize({ width: 1440, height: 1600 });
  await page.goto('/');
  const desk = page.getByRole('region', { name: 'Complaints desk' });
  const row = desk.getByRole('button', { name: reference });
  if ((await row.getAttribute('aria-expanded')) === 'false') await row.click();
  return desk;
}

test("the demo page's desk shows a complaint's photo and answers it", async ({
  page,
  phone,
  household,
  request,
}) => {
  const upload = await request.post('/complaint-photos', {
    data: await jpegPhoto(),
    headers: { authorization: `Bearer ${household.customer.token}` },
  });
  const complaint = await household.raise({
    category: 'Leak',
    photoIds: [(await upload.json()).id],
  });
  const desk = await openAtDesk(page, complaint);
  await expect.poll(() => sizeOf(desk.getByRole('link'))).toEqual([160, 80]);

  const note = desk.getByRole('textbox');
  for (const [words, action] of [
    ['On our way.', 'Start work'],
    ['Ten minutes.', 'Reply only'],
  ]) {
    await note.fill(words);
    await desk.getByRole('button', { name: action }).click();
    await expect(note).toHaveValue('');
  }
  await phone.inspect('complaints-desk');
  await desk.getByRole('button', { name: 'Resolve', exact: true }).click();
  await expect(desk.getByText('It closes by itself')).toBeVisible();
  expect((await household.complaints())[0].history.slice(1)).toMatchObject([
    { status: 'InProgress', note: 'On our way.' },
    { kind: 'Comment', note: 'Ten minutes.' },
    { status: 'Resolved', note: null },
  ]);
});
