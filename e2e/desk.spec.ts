import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { grouped } from './support/bluetooth';
import { loseReply } from './support/complaints';
import { test } from './support/desk';
import { expect } from './support/fixtures';
import { phoneOn } from './support/phone';

const MARKUP = '<img src=x onerror=alert(1)><b>bold</b>';

test("a caller's mobile leads to the waiting digits", async ({
  page,
  desk,
  demo,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({
    customerName: 'Meena Example',
    balance: 200,
  });
  await demo.topUp(meter, 300);
  await sandbox.burn(meter, 10.9);
  await sandbox.setMeter(meter, { online: false });
  const { creditToken } = await demo.topUp(meter, 500);
  const member = await desk.signIn('Agent');

  await page.keyboard.type(meter.mobile.replace(/^\+91(\d{5})/, '0$1 '));
  await page.keyboard.press('Enter');
  await expect(desk.region('Next step')).toContainText(
    grouped(creditToken.token),
  );
  await expect(desk.region('Balance')).toContainText('Valve closed');
  await expect(page.getByText(/Cash or goodwill|Exports|Staff/)).toHaveCount(0);
  await desk.look('supply-waiting');

  await page.clock.setSystemTime(Date.now() + 2 * MINUTE_MS);
  await page.waitForRequest(poll => 'x-unattended' in poll.headers());
  await page.keyboard.press('Shift');
  await page.waitForRequest(poll => !('x-unattended' in poll.headers()));

  await demo.backOffice('DELETE', `/backoffice/staff/${member.id}`);
  await page.keyboard.press('2');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await desk.look('sign-in');
});

test('a clerk takes and resolves a leak, and the customer reopens it', async ({
  page,
  desk,
  demo,
  household,
  context,
}) => {
  await household.quieten();
  const complaint = await household.raise({
    category: 'Leak',
    description: `A smell of gas ${MARKUP}`,
  });
  const { id, reference } = complaint;
  const file = desk.region(`Complaint ${reference}`);
  await desk.signIn('Agent');
  await expect(page.getByRole('alert')).toContainText('Gas leak');
  await expect(page).toHaveTitle(/gas leak/);

  await desk.find(reference);
  await expect(file).toContainText(MARKUP);
  await page.keyboard.press('t');
  await expect(file).toContainText('Taken by you');

  await page.keyboard.press('r');
  await page.keyboard.insertText('The hose is replaced.');
  await demo.backOffice('POST', `/backoffice/complaints/${id}/comments`, {
    note: 'An engineer is on the way.',
  });
  await desk.press('Send and resolve');
  await expect(file.getByRole('alert')).toBeVisible();
  await expect(file).toContainText('An engineer is on the way.');
  await expect(file.getByRole('textbox')).toHaveValue('The hose is replaced.');
  expect(await household.complaints()).toMatchObject([
    { status: 'InProgress' },
  ]);
  await desk.look('complaint-changed');

  await desk.press('Send and resolve');
  await expect(file).toContainText('The customer can reopen it until');
  const app = await context.newPage();
  await app.setViewportSize({ width: 393, height: 852 });
  await phoneOn(app).open({ customer: household.customer });
  await app.getByRole('button', { name: 'Complaints', exact: true }).click();
  await app.getByRole('button', { name: reference }).click();
  await expect(app.getByRole('listitem').last()).toContainText(
    'The hose is replaced.',
  );
  await app
    .getByRole('textbox', { name: 'Note' })
    .fill('I can still smell it.');
  await app.getByRole('button', { name: 'Reopen', exact: true }).click();
  await expect(file).toContainText('I can still smell it.');
  await app.close();

  // The clerk's own taking is no news to them.
  await page.keyboard.press('r');
  await page.keyboard.insertText('Checked again.');
  await page.keyboard.press('Escape');
  await page.keyboard.press('t');
  await expect(file).toContainText('Taken by you');
  await desk.press('Send and resolve');
  await expect(file.getByRole('listitem').last()).toContainText(
    /resolved it.*Checked again/,
  );
});

test('a reply whose answer is lost goes once, and its words can still resolve the complaint', async ({
  page,
  desk,
  household,
}) => {
  const { reference } = await household.raise();
  const file = desk.region(`Complaint ${reference}`);
  await desk.signIn('Agent');
  await desk.find(reference);
  await file.getByRole('textbox').fill('The valve is open again.');
  await page.route('**/comments', loseReply);
  for (let tries = 0; tries < 2; tries++) {
    const lost = page.waitForEvent('requestfailed');
    await desk.press('Send reply');
    await lost;
    await expect(file.getByRole('alert')).toContainText('did not answer');
  }

  await desk.press('Send and resolve');
  await expect(file).toContainText('The customer can reopen it until');
  const [{ history }] = await household.complaints();
  expect(history).toMatchObject([
    { kind: 'Change', status: 'Open' },
    { kind: 'Comment' },
    { kind: 'Change', status: 'Resolved' },
  ]);
});

test('cash is shown before it is confirmed, and given once though its reply is lost', async ({
  page,
  desk,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ balance: 0 });
  await desk.signIn('Finance');
  await desk.find(meter.consumerNumber);
  await desk.press('Cash or goodwill');
  await desk.submit({ 'Amount': '₹1,000', 'Receipt number': 'R-17' });
  await expect(desk.region('What will happen')).toContainText('₹1,000.00');
  expect((await sandbox.meter(meter)).balance).toBe('0.00');
  await desk.look('cash-effect');

  await page.route('**/credits', loseReply, { times: 1 });
  await desk.press('Give the credit');
  await expect(desk.dialog).toContainText('It may have been done');
  await desk.press('Give the credit');
  await desk.press('Done');
  await expect(
    desk.region('History').getByRole('row', { name: /Cash/ }),
  ).toHaveCount(1);
  await expect
    .poll(async () => Math.floor((await sandbox.meter(meter)).balance))
    .toBe(1000);
});

test('a clerk replaces a meter, records a move and settles with the leaver', async ({
  page,
  desk,
  demo,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ balance: 250 });
  const spare = await sandbox.control('POST', '/spare-meters', {});
  const effect = desk.region('What will happen');
  await desk.signIn('Finance');
  await desk.find(meter.serial);

  await desk.press('Replace the meter');
  await desk.submit({ serial: spare.serial, Why: 'Its display is dead' });
  await expect(effect).toContainText('Balance to move₹250.00');
  await desk.press('Replace it');
  await desk.press('Done');
  await expect(desk.region('Earlier meters')).toContainText(meter.serial);
  await expect(desk.region('Balance')).toContainText('₹250.0');

  await desk.press('Record a move');
  await desk.submit({
    name: 'Sita Example',
    mobile: '90000 12345',
    Why: 'A new tenancy',
  });
  await expect(effect).toContainText('We owe them ₹250.0');
  expect((await demo.lookUp(meter)).maskedName).toMatch(/^R/);
  await desk.press('Record the move');
  await desk.press('Done');
  await expect(desk.region('Other tenants')).toContainText('Sita Example');
  await expect
    .poll(() => sandbox.meter(spare))
    .toMatchObject({ balance: '0.00' });

  await desk.press('Settle');
  await desk.submit({ 'Receipt number': 'Cheque 41' });
  await desk.press('Settle');
  await desk.press('Done');
  await expect(page.getByText('Nothing is owed.')).toBeVisible();
});

test('an upload names its refused rows, and an export is saved', async ({
  page,
  desk,
  demo,
  sandbox,
}) => {
  const meter = await sandbox.addMeter();
  const { reference } = await demo.topUp(meter, 500);
  async function upload(text) {
    await page.getByLabel('File', { exact: true }).setInputFiles({
      name: 'rows.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
    await desk.press('Upload');
  }
  await desk.signIn('Admin');
  await desk.go('Uploads');
  await upload(`reference,amount\n${reference},450\n`);
  await expect(page.getByRole('row', { name: reference })).toContainText(
    '₹450.00',
  );
  await desk.press('Readings');
  await page.route('**/backoffice/readings', async route => {
    await expect(page.getByRole('progressbar')).toBeVisible();
    await route.continue();
  });
  await upload(
    `serial,at,reading\n${meter.serial},2027-01-01 10:00,<b>x</b>\n00000000000,2027-01-01 10:00,1\n`,
  );
  await expect(desk.region('rows.csv')).toContainText(
    /2 rows refused.*<b>x<\/b>/,
  );
  await desk.look('upload-refused');

  await desk.go('Exports');
  const download = page.waitForEvent('download');
  await desk.press('Download payments');
  const saved = await (await (await download).createReadStream()).toArray();
  expect(saved.join('')).toContain(reference);
});

test("an Admin adds a member and sets a plan's tax, and the log says who and why", async ({
  page,
  desk,
  demo,
}) => {
  const { email } = await desk.signIn('Admin');
  await desk.go('Staff');
  await desk.press('Add a member');
  await desk.submit({
    'Name': 'Leela Example',
    'E-mail': email,
    'Why': 'Joined today',
  });
  await expect(desk.dialog).toContainText('Demo Admin has this address.');
  await desk.submit({ 'E-mail': `leela.${email}` });
  await desk.press('Save');
  await desk.press('Done');

  await desk.go('Plans');
  await desk.press('Change the terms');
  await desk.submit({ Tax: '14.5', Why: 'The new VAT' });
  await desk.press('Change the terms');
  await desk.press('Done');
  const { plans } = await demo.backOffice('GET', '/backoffice/plans');
  expect(plans[0].taxPercent).toBe('14.50');

  await desk.go('Action log');
  await expect(
    page.getByRole('row', { name: new RegExp(`^${email}`) }),
  ).toHaveText([/The new VAT/, /leela.*Joined today/]);
});

test('the pages allow only their own scripts, styles and host', async ({
  demo,
}) => {
  const { headers } = await demo.call('GET', '/desk');
  const policy = headers.get('content-security-policy');
  expect(policy).toContain("default-src 'none'; script-src 'self'");
  expect(policy).not.toMatch(/unsafe|\*|http/);
  expect((await demo.call('GET', '/desk/assets/missing.js')).status).toBe(404);
  expect((await demo.call('GET', '/desk/assets/..%2Findex.html')).status).toBe(
    403,
  );
});
