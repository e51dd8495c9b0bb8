import { GATT } from '@smart-gas-meter/domain/gattProfile';
import { decodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { expect } from './fixtures';

export const button = (page, name) => page.getByRole('button', { name });

export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

export const grouped = digits => digits.match(/\d{4}/g).join(' ');

/** A signed-in customer whose meter is off its network, with a token waiting for each amount. */
export async function paidWhileOffline(demo, amounts, details = {}) {
  const meter = await demo.sandbox.addMeter({ online: false, ...details });
  const customer = await demo.addCustomer();
  const linked = await customer.link(meter, 'Home');
  const payments = [];
  for (const amount of amounts) {
    payments.push(await demo.topUp(meter, amount, customer));
  }
  const tokenStates = async () =>
    (await customer.must('GET', `/meters/${linked.id}/tokens`)).items
      .map(token => token.state)
      .reverse();
  return { meter, customer, linked, payments, tokenStates };
}

export async function openSync(page) {
  await button(page, /^Home/).click();
  await button(page, /^Sync via Bluetooth/).click();
  await expect(heading(page, 'Bluetooth sync')).toBeVisible();
}

/** The digits in a request of the preview's radio, if it enters a token. */
export const tokenEnteredBy = request =>
  request.method() === 'PUT' &&
  request.url().endsWith(GATT.command) &&
  decodeCommand(Buffer.from(request.postDataJSON().value, 'base64'))?.token;
