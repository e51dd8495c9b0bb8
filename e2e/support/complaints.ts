import { randomUUID } from 'node:crypto';
import { expect, test as base } from './fixtures';
import { layoutFaults } from './layout';

export const DAY_SECONDS = 86_400;

export const LIST = /\/complaints(\?.*)?$/;

export const refusal = (status, code) => route =>
  route.fulfill({ status, json: { code, message: '' } });
export const fault = refusal(500, 'ServerFault');

export const onPost = answer => route =>
  route.request().method() === 'POST' ? answer(route) : route.fallback();

/** The server acts, and the phone never hears. */
export async function loseReply(route) {
  await route.fetch();
  await route.abort();
}

export const asFile = (buffer, name = 'photo.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer,
});

export const test = base.extend({
  /** A customer with one meter, and what they and the supplier can do without the app. */
  async household({ demo, sandbox }, use) {
    const device = await sandbox.addMeter();
    const customer = await demo.addCustomer();
    const meter = await customer.link(device, 'Home');
    await use({
      device,
      customer,
      meter,
      raise: fields =>
        customer.must('POST', '/complaints', {
          requestId: randomUUID(),
          meterId: meter.id,
          category: 'NoGas',
          description: 'No gas at the hob since this morning.',
          ...fields,
        }),
      complaints: async () => (await customer.must('GET', '/complaints')).items,
      async queue() {
        const path = `/backoffice/complaints?consumerNumber=${device.consumerNumber}`;
        return (await demo.backOffice('GET', path)).items;
      },
      answer: ({ id }, status, note) =>
        demo.backOffice('POST', `/backoffice/complaints/${id}/status`, {
          status,
          note,
        }),
      /** Keeps notifications from covering the screen. */
      quieten: () => customer.must('PATCH', '/settings', { notifyOn: false }),
    });
  },

  async app({ page, phone, household }, use) {
    const button = name => page.getByRole('button', { name, exact: true });
    const app = {
      button,
      text: words => page.getByText(words).filter({ visible: true }).first(),
      field: name => page.getByRole('textbox', { name }),
      choose: name => page.getByRole('radio', { name }).click(),
      card: name =>
        page.getByRole('button', { name: new RegExp(`\\. ${name}\\. `) }),
      timeline: page.getByRole('listitem'),
      /** Launches the app, or kills and relaunches it. */
      async openList() {
        await phone.open({ customer: household.customer });
        await button('Complaints').click();
      },
      async openForm() {
        await app.openList();
        await button('New complaint').click();
      },
      async smellGas() {
        await page.getByRole('button', { name: /Smell gas/ }).click();
        await button('Also raise a complaint').click();
      },
      async open({ reference }) {
        await app.openList();
        await app.card(reference).click();
      },
      async pickPhotos(...files) {
        await button('Add a photo').click();
        const chooser = page.waitForEvent('filechooser');
        await button('Choose from gallery').click();
        await (await chooser).setFiles(files);
      },
    };
    await use(app);
  },

  /** Waits for a state's sign, and inspects the screen. */
  async look({ page, app, phone, household, viewport }, use) {
    await household.quieten();
    await use(async (name, sign) => {
      await expect(app.text(sign)).toBeVisible();
      await app.text(sign).scrollIntoViewIfNeeded();
      await phone.inspect(`complaints-${viewport.width}-${name}`);
      expect.soft(await layoutFaults(page), name).toEqual([]);
    });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
