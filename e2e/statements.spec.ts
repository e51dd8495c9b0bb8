import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  inspectAtBothWidths,
  openFromMeter,
  YEAR_OLD_METER,
} from './support/meterScreens';

const WHOLE_PDF = /^%PDF-.*%%EOF\n$/s;

const months = page => page.getByRole('button', { name: /^\w+ \d{4}, ₹/ });

/** Headless Chromium has no share sheet, so this stands in its place and notes what it is given. */
async function addShareSheet(page) {
  const shared = [];
  await page.exposeFunction('noteShared', file => void shared.push(file));
  await page.addInitScript(() => {
    navigator.share = async ({ files: [file] }) =>
      window.noteShared({
        name: file.name,
        type: file.type,
        content: await file.text(),
      });
  });
  return shared;
}

test('acceptance 9: a tap on a month opens its PDF in the share sheet', async ({
  page,
  demo,
  phone,
}) => {
  const shared = await addShareSheet(page);
  const { customer, meter } = await openFromMeter(
    { page, demo, phone },
    YEAR_OLD_METER,
    'Statements',
  );
  const { items } = await customer.must(
    'GET',
    `/meters/${meter.id}/statements`,
  );
  await expect(months(page).first()).toHaveAccessibleName(
    new RegExp(`${items[0].amount.slice(-6)}, ${items[0].status}`),
  );
  await inspectAtBothWidths({ page, phone }, 'statements');

  await months(page).nth(1).click();
  await expect.poll(() => shared).toHaveLength(1);
  const pdf = await customer.must('GET', items[1].pdfUrl);
  expect(shared[0]).toEqual({
    name: `gas-invoice-${items[1].month}.pdf`,
    type: 'application/pdf',
    content: pdf.toString(),
  });
  expect(shared[0].content).toMatch(WHOLE_PDF);
});

test('a browser with no share sheet saves the PDF', async ({
  page,
  demo,
  phone,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openFromMeter({ page, demo, phone }, YEAR_OLD_METER, 'Statements');
  const saved = page.waitForEvent('download');
  await months(page).first().click();
  expect(await readFile(await (await saved).path(), 'latin1')).toMatch(
    WHOLE_PDF,
  );
});

test('a failed download is never shared', async ({ page, demo, phone }) => {
  const shared = await addShareSheet(page);
  await openFromMeter({ page, demo, phone }, YEAR_OLD_METER, 'Statements');
  await page.route(
    '**/pdf',
    route => route.fulfill({ body: '<html>Join this Wi-Fi</html>' }),
    { times: 1 },
  );
  await months(page).first().click();
  await expect(page.getByRole('alert')).toContainText(
    'Could not open the invoice',
  );
  await inspectAtBothWidths({ page, phone }, 'statements-failed');
  expect(shared).toEqual([]);

  await months(page).first().click();
  await expect.poll(() => shared).toHaveLength(1);
});

test("a new meter's first statement comes when the month ends", async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ balance: 50 });
  await sandbox.burn(meter, 2);
  await openFromMeter({ page, demo, phone }, meter, 'Statements');
  await expect(page.getByText('No statements yet')).toBeVisible();
  await phone.inspect('statements-empty');

  await sandbox.advanceClock(31 * 86_400);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Statements/ }).click();
  await expect(months(page).last()).toHaveAccessibleName(
    /Due, 2.00 SCM. ₹[\d.]+ is due/,
  );
  await phone.inspect('statements-due');
});

test("payment history lists guests' payments too, with their credit, in pages", async ({
  page,
  demo,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter();
  const oldest = await demo.topUp(meter, 777);
  for (let paid = 0; paid < 30; paid++) await demo.topUp(meter, 100);
  await sandbox.settle(await demo.startPayment(meter, 200), 'Failed');
  await sandbox.setMeter(meter, { online: false });
  await demo.topUp(meter, 1000);

  await openFromMeter({ page, demo, phone }, meter, 'Statements');
  await page.getByRole('tab', { name: 'Payment history' }).click();
  await expect(
    page.getByText('Paid, not yet on your meter').last(),
  ).toBeVisible();
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await inspectAtBothWidths({ page, phone }, 'payment-history');

  await page.getByText('Failed', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText(oldest.reference)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});
