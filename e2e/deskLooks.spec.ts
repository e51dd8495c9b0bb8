import { jpegPhoto } from '@smart-gas-meter/server/testing/testPhotos';
import { test } from './support/desk';
import { expect } from './support/fixtures';
import { poppinsWeights } from './support/looks';

const PAGES = [
  'search',
  'search/nobody',
  'complaints',
  'work/silent',
  'plans',
  'exports',
  'uploads',
  'staff',
  'actions',
];

async function lookAt({ page, desk }, path, name = path.replace('/', '-')) {
  await page.goto(`/desk/#/${path}`);
  await desk.look(name);
}

test('each page meets WCAG AA', async ({ page, desk }) => {
  await desk.signIn('Admin');
  expect(await poppinsWeights(page)).toEqual(['400', '500', '600']);
  for (const path of PAGES) await lookAt({ page, desk }, path);
});

test.describe('rare states', () => {
  test.skip(!process.env.SCREENSHOT_DIR, 'They are only pictured');
  test.slow();

  test('full pages', async ({ page, desk, demo, sandbox, household }) => {
    const { device, customer, raise, answer } = household;
    await sandbox.setMeter(device, { online: false });
    const { reference } = await demo.topUp(device, 500, customer);
    const photo = await page.request.post('/complaint-photos', {
      headers: {
        'authorization': `Bearer ${customer.token}`,
        'content-type': 'image/jpeg',
      },
      data: await jpegPhoto(),
    });
    const complaint = await raise({
      category: 'RechargeNotCredited',
      description: 'I paid 500 this morning, and the meter has not changed.',
      paymentReference: reference,
      photoIds: [(await photo.json()).id],
    });
    await answer(complaint, 'InProgress', 'We are looking at your meter now.');
    await raise({ category: 'Billing', description: 'Longword'.repeat(100) });
    await sandbox.addMeter();
    await sandbox.advanceClock(26 * 3_600);

    await desk.signIn('Admin');
    const { meterId } = await demo.lookUp({ consumerNumber: '1000000001' });
    for (const tab of ['payments', 'ledger', 'use', 'statements'])
      await lookAt({ page, desk }, `supplies/${meterId}/${tab}`, tab);
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: /^PDF/ }).first().click();
    expect((await download).suggestedFilename()).toMatch(/^invoice-.*pdf$/);
    await (await download).saveAs(`${process.env.SCREENSHOT_DIR}/invoice.pdf`);

    await page.goto('/desk/#/uploads');
    await page.getByLabel('File', { exact: true }).setInputFiles({
      name: 'settlement.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`reference,amount\n${reference},450\nZZ34567890,300`),
    });
    await desk.press('Upload');
    await expect(page.getByText('ZZ34567890')).toBeVisible();
    await desk.look('settlement');
    for (const list of ['refused', 'waiting', 'differences', 'audit'])
      await lookAt({ page, desk }, `work/${list}`);
    await page.goto('/desk/#/work/differences');
    const putRight = page.getByRole('button', {
      name: 'Put right',
      exact: true,
    });
    for (const left of [1, 0]) {
      await putRight.first().click();
      await desk.submit({ 'What was done': 'Settled with the processor' });
      await desk.press('Mark as put right');
      await desk.press('Done');
      await expect(putRight).toHaveCount(left);
    }
    await lookAt({ page, desk }, 'search/ravi');
    await lookAt({ page, desk }, 'search/1000000005', 'supply-tampered');

    await raise({ category: 'Leak', description: 'A smell by the meter.' });
    await page.reload();
    await lookAt({ page, desk }, `complaints/${complaint.reference}`, 'queue');
    await desk.press('Photo 1');
    await desk.look('photo');
    await page.keyboard.press('Escape');
    await page.keyboard.press('?');
    await desk.look('keys');
    await page.keyboard.press('Escape');
    await page.setViewportSize({ width: 1024, height: 768 });
    await lookAt({ page, desk }, `search/${reference}`, 'narrow');
  });

  test('remedies and changes', async ({
    page,
    desk,
    demo,
    sandbox,
    household,
  }) => {
    async function carryOut(path, button, fields, confirm, outcome) {
      const name = `${path.replace(/\/\d*/, '-')}-${button}`.replaceAll(
        ' ',
        '-',
      );
      await lookAt({ page, desk }, path, name);
      await page
        .getByRole('button', { name: button, exact: true })
        .last()
        .click();
      await desk.look(`${name}-form`);
      await desk.submit(fields);
      await expect(desk.region('What will happen')).toBeVisible();
      await desk.look(`${name}-effect`);
      await desk.press(confirm);
      await expect(desk.dialog.getByRole('status')).toContainText(outcome);
      await desk.look(`${name}-done`);
      await desk.press('Done');
    }
    const refusing = await sandbox.addMeter();
    await sandbox.setMeter(refusing, { keyExpired: true });
    await sandbox.settle(await demo.startPayment(refusing, 400), 'Success');
    const failed = await demo.startPayment(household.device, 300);
    await sandbox.settle(failed, 'Failed');
    const settlement = `/backoffice/settlements/${crypto.randomUUID()}`;
    await demo.backOffice('POST', `${settlement}/rows`, {
      rows: [{ reference: failed.reference, amount: '300' }],
    });
    await demo.backOffice('POST', `${settlement}/compare`, {});

    await desk.signIn('Admin');
    const Why = 'The customer rang';
    const home = `search/${household.device.consumerNumber}`;
    await carryOut(
      'work/refused',
      'Refund',
      { Why },
      'Refund ₹400.00',
      'is refunded',
    );
    await carryOut(
      'work/differences',
      'Credit',
      { Why },
      'Credit it',
      'is credited',
    );
    await carryOut(
      'plans',
      'Add a plan',
      {
        Name: 'Large Home',
        Short: 'large',
        Warn: '200',
        Tax: '5',
        Rate: '47.5',
        Fixed: '120',
        Why,
      },
      'Add the plan',
      'is added',
    );
    await carryOut(
      'plans',
      'Change the price',
      { Rate: '48', Why },
      'Change the price',
      'starts on',
    );
    await carryOut(
      'staff',
      'Add a member',
      { 'Name': 'New Agent', 'E-mail': 'new@gas.example', Why },
      'Save',
      'as Agent',
    );
    await carryOut(
      'staff',
      'Remove',
      { Why },
      'Remove',
      'New Agent is removed',
    );
    await carryOut(
      home,
      'Change details',
      { Address: '4 Mill Road', Why },
      'Save',
      'are changed',
    );
    await carryOut(
      home,
      'Change plan',
      { Why },
      'Change the plan',
      'changes on',
    );
    const { serial } = await sandbox.control('POST', '/spare-meters', {});
    await carryOut(
      home,
      'Replace the meter',
      { serial, Why },
      'Replace it',
      'is fitted',
    );
    await carryOut(home, 'Unlink', { Why }, 'Unlink', 'is unlinked');
    await carryOut(
      home,
      'Record a move',
      { Why },
      'Record the move',
      'moved out',
    );
    await carryOut(
      home,
      'Move someone in',
      { name: 'Sita Example', mobile: '9000012346', Why },
      'Move them in',
      'moved in',
    );
    await carryOut(
      'work/owed',
      'Settle',
      { Receipt: '41' },
      'Settle',
      'Nothing is owed',
    );
    await page.goto('/desk/#/work/audit');
    await desk.press('Run the audit');
    await expect(
      page.getByText('Every payment, token and meter agrees.'),
    ).toBeVisible();
  });

  test('failing pages', async ({ page, desk, household }) => {
    await desk.signIn('Admin');
    await page.route('**/backoffice/**', route => route.abort());
    const supply = `supplies/${household.meter.id}`;
    for (const path of [supply, ...PAGES.slice(1)]) {
      if (path === 'uploads') continue;
      await page.goto(`/desk/#/${path}`);
      if (path === 'exports') await desk.press('Download payments');
      await expect(page.getByRole('main').getByRole('alert')).toContainText(
        'did not answer',
      );
      await desk.look(`failing-${path.split('/')[0]}`);
    }
  });
});
