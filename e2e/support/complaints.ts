import { randomUUID } from 'node:crypto';
import { test as base } from './fixtures';

export const DAY_SECONDS = 86_400;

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
});
