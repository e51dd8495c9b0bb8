import {
  button,
  grouped,
  heading,
  openSync,
  paidWhileOffline,
} from './support/bluetooth';
import { expect, test } from './support/fixtures';
import { quickPayOn } from './support/quickPay';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('acceptance 6: an Offline meter takes its token by Bluetooth', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { meter, customer, linked, tokenStates } = await paidWhileOffline(
    demo,
    [500],
  );
  await sandbox.advanceClock(6 * 3600);
  const onServer = () => customer.must('GET', `/meters/${linked.id}`);
  expect((await onServer()).status).toBe('Offline');
  expect(await tokenStates()).toEqual(['Issued']);

  await phone.open({ customer });
  await openSync(page);
  await button(page, 'Start sync').click();
  await expect(heading(page, 'Meter updated')).toBeVisible();
  await expect(page.getByText('₹500.03 was added.')).toBeVisible();
  await expect(page.getByText('Your supplier has this update.')).toBeVisible();
  expect(await tokenStates()).toEqual(['DeliveredBle']);
  expect((await onServer()).balance).toBe((await sandbox.meter(meter)).balance);

  await button(page, 'Done').click();
  await button(page, /^Credit tokens/).click();
  await expect(page.getByText(/₹500.03 added by Bluetooth/)).toBeVisible();
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
});

test('acceptance 7: with Bluetooth denied, Sync explains and links to settings', async ({
  page,
  phone,
  demo,
}) => {
  const { customer, payments } = await paidWhileOffline(demo, [500]);
  await phone.set({ bluetoothPermission: 'denied' });
  await phone.open({ customer });
  await openSync(page);
  await expect(heading(page, 'Bluetooth permission is needed')).toBeVisible();
  await expect(page.getByText(/uses Bluetooth only to carry/)).toBeVisible();
  await expect(
    page.getByText(grouped(payments[0].creditToken.token)),
  ).toBeVisible();
  await button(page, 'Open settings').click();

  await phone.set({ bluetoothPermission: 'granted' });
  await button(page, 'Try again').click();
  await expect(heading(page, 'Meter updated')).toBeVisible();
});

test('a sync in airplane mode, after a cold start, reaches the server later', async ({
  page,
  phone,
  demo,
}) => {
  const { customer, tokenStates } = await paidWhileOffline(demo, []);
  await phone.open({ customer });
  await button(page, /^Home/).click();
  await button(page, /^Recharge$/).click();
  await page.getByRole('radio', { name: '₹500' }).click();
  await button(page, 'Pay ₹500').click();
  await phone.pay('Success');
  await button(page, 'Sync to meter now').waitFor();
  await button(page, 'Close receipt').click();

  await phone.set({ airplane: true });
  await phone.open();
  await openSync(page);
  await button(page, 'Start sync').click();
  await expect(heading(page, 'Meter updated')).toBeVisible();
  await expect(page.getByText(/^Saved on this phone/)).toBeVisible();

  await phone.open();
  await expect(shown(page, '₹750.03')).toBeVisible();
  await expect(page.getByText(/not yet on your meter/)).toHaveCount(0);
  expect(await tokenStates()).toEqual(['Issued']);

  await phone.set({ airplane: false });
  await expect.poll(tokenStates).toEqual(['DeliveredBle']);
  await expect(shown(page, '₹750.03')).toBeVisible();
});

test('T1: a guest whose meter never answers syncs the token on the receipt', async ({
  page,
  phone,
  sandbox,
}) => {
  const meter = await sandbox.addMeter({ online: false, balance: -20 });
  await phone.open();
  await button(page, 'Quick Pay').click();
  await page.getByLabel('Consumer number').fill(meter.consumerNumber);
  await button(page, 'Find meter').click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: '₹200' }).click();
  await button(page, 'Pay ₹200').click();
  await phone.pay('Success');
  await expect(heading(page, 'Paid, not yet on your meter')).toBeVisible();
  await expect(page.getByText(/^(\d{4} ){4}\d{4}$/)).toBeVisible();
  expect(await sandbox.meter(meter)).toMatchObject({
    balance: '-20.00',
    valveOpen: false,
  });

  await button(page, 'Sync to meter now').click();
  await expect(shown(page, 'Turn all gas appliances off first')).toBeVisible();
  const receiptCaughtUp = page.waitForResponse(
    async reply =>
      /\/payments\/[^/]+$/.test(reply.url()) &&
      (await reply.text()).includes('DeliveredBle'),
  );
  await button(page, 'Start sync').click();
  await expect(page.getByText('Your supplier has this update.')).toBeVisible();
  await expect(page.getByText('Valve open')).toBeVisible();
  await button(page, 'Done').click();
  await receiptCaughtUp;
  await expect(page.getByText(/^Delivered by Bluetooth/)).toBeVisible();
  await button(page, 'Close receipt').click();
  await expect.poll(phone.stored).toEqual({});
});

test("with no signal at the meter, a neighbour walks to one and brings back the owner's credit", async ({
  page,
  phone,
  demo,
}) => {
  const { meter } = await paidWhileOffline(demo, [500], { balance: -40 });
  await phone.open();
  const prepared = page.waitForResponse('**/quickpay/challenge');
  await quickPayOn(page).lookUp(meter);
  await prepared;
  await phone.set({ airplane: true });
  await button(page, 'Sync now').click();
  await button(page, 'Start sync').click();
  await expect(
    heading(page, 'Find a signal to collect the credit'),
  ).toBeVisible();
  await phone.inspect('sync-NotCollected');

  await phone.set({ airplane: false });
  await expect(heading(page, 'This phone now has the credit')).toBeVisible();
  await phone.inspect('sync-JustCollected');
  await phone.set({ airplane: true });
  await button(page, 'Try again').click();
  await expect(page.getByText('Valve open')).toBeVisible();
});

test('T4: the link drops after the write, and the next try counts the token once', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { meter, customer, tokenStates } = await paidWhileOffline(demo, [500]);
  await phone.set({ dropLinkAfterWrite: true });
  await phone.open({ customer });
  await openSync(page);
  await button(page, 'Start sync').click();
  await expect(heading(page, 'The meter went out of range')).toBeVisible();
  expect(await tokenStates()).toEqual(['Issued']);

  await phone.set({ dropLinkAfterWrite: false });
  await button(page, 'Try again').click();
  await expect(page.getByText('Already on the meter')).toBeVisible();
  await expect.poll(tokenStates).toEqual(['DeliveredBle']);
  expect((await sandbox.meter(meter)).creditTotal).toBe('500.02624');
});

test('T6, T9: with only neighbours in range, the digits on screen work at the keypad', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { meter, customer, tokenStates } = await paidWhileOffline(demo, [500]);
  const neighbour = await sandbox.addMeter({ online: false });
  await sandbox.setMeter(meter, { inRange: false });
  const connections = [];
  page.on('request', request => {
    if (request.url().includes('/radio/links')) connections.push(request);
  });
  await phone.open({ customer });
  await openSync(page);
  await button(page, 'Start sync').click();
  await expect(heading(page, 'Meter not found')).toBeVisible({
    timeout: 30_000,
  });
  expect(connections).toEqual([]);
  expect((await sandbox.meter(neighbour)).creditTotal).toBe('0.00');

  const digits = await shown(page, /^(\d{4} ){4}\d{4}$/).innerText();
  expect(await sandbox.keyIn(meter, digits)).toMatchObject({ accepted: true });
  await sandbox.setMeter(meter, { online: true });
  await expect.poll(tokenStates).toEqual(['DeliveredRemote']);
  expect((await sandbox.meter(meter)).creditTotal).toBe('500.02624');
});

test('T10: two payments in one minute both arrive, after a cancelled try', async ({
  page,
  phone,
  demo,
  sandbox,
}) => {
  const { meter, customer, tokenStates } = await paidWhileOffline(
    demo,
    [200, 200],
  );
  await phone.open({ customer });
  await openSync(page);
  await page.route('**/radio/advertisements', () => {}, { times: 1 });
  const scanning = page.waitForRequest('**/radio/advertisements');
  await button(page, 'Start sync').click();
  await scanning;
  await button(page, 'Cancel').click();
  await expect(heading(page, 'Sync cancelled')).toBeVisible();

  await button(page, 'Try again').click();
  await expect(page.getByText('₹400.05 was added.')).toBeVisible();
  await expect.poll(tokenStates).toEqual(['DeliveredBle', 'DeliveredBle']);
  expect((await sandbox.meter(meter)).creditTotal).toBe('400.05248');
});
