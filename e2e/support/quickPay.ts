import { expect } from '@playwright/test';

/** The steps of a top-up, as a customer takes them. */
export function quickPayOn(page) {
  const button = name => page.getByRole('button', { name, exact: true });
  const field = name => page.getByRole('textbox', { name });
  const steps = {
    button,
    field,
    text: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    sheet: page.getByRole('dialog', { name: 'Secure payment' }),
    says: name => expect(page.getByRole('heading', { name })).toBeVisible(),
    /** The value beside a name on the receipt. */
    fact: name => steps.text(name).locator('+ *'),

    async lookUp({ consumerNumber }) {
      await button('Quick Pay').click();
      await field('Consumer number').fill(consumerNumber);
      await button('Find meter').click();
    },

    async reachAmount(meter) {
      await steps.lookUp(meter);
      await button('Continue').click();
    },

    async pay500() {
      await page.getByRole('radio', { name: '₹500' }).click();
      await button('Pay ₹500').click();
    },

    gatewayShows: () =>
      expect(
        page.frameLocator('iframe').getByRole('button', { name: 'Success' }),
      ).toBeVisible(),

    /** Gives the payment, by the reference that the sandbox's controls know it by. */
    async reachGateway(meter) {
      await steps.reachAmount(meter);
      await steps.pay500();
      await steps.gatewayShows();
      return { reference: await steps.fact('Reference').innerText() };
    },
  };
  return steps;
}
