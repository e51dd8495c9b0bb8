import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventually } from '../demoClient';
import { startSupplier } from './supplier';

const [DUTY_MOBILE, DUTY_EMAIL] = ['+919000000099', 'duty@gas.example'];
const AUTHOR = '+919876500011';

let supplier, server, premises, token, meterId;

async function codeSentTo(mobile) {
  const find = () =>
    supplier.kannel.textsTo(mobile).find(text => /\bcode\b/.test(text));
  return (await eventually(find, 'the code')).match(/\b\d{6}\b/)[0];
}

beforeAll(async () => {
  supplier = await startSupplier({
    environment: { LEAK_CONTACTS: `${DUTY_MOBILE}, ${DUTY_EMAIL}` },
  });
  [server] = supplier.instances;
  ({ premises } = await supplier.addMeter());
  const { consumerNumber, mobile } = premises;
  const post = (path, body) => server.must('POST', path, { body, token });
  await post('/auth/otp/request', { identifier: AUTHOR });
  ({ token } = await post('/auth/otp/verify', {
    identifier: AUTHOR,
    code: await codeSentTo(AUTHOR),
  }));
  await post('/meters/ownership-code', { consumerNumber });
  meterId = (
    await post('/meters', { consumerNumber, code: await codeSentTo(mobile) })
  ).id;
});
afterAll(() => supplier.close());

const reportLeak = () =>
  server.must('POST', '/complaints', {
    token,
    body: {
      requestId: randomUUID(),
      meterId,
      category: 'Leak',
      description: 'I can smell gas.',
    },
  });

async function pagesAbout({ reference }) {
  const mail = (await supplier.smtp.mail()).filter(
    ({ to }) => to[0].address === DUTY_EMAIL,
  );
  const about = texts => texts.filter(text => text.includes(reference));
  return {
    kannel: about(supplier.kannel.textsTo(DUTY_MOBILE)),
    smtp: about(mail.map(({ text }) => text)),
  };
}

const expectPages = (leak, counts) =>
  expect
    .poll(
      async () => {
        const { kannel, smtp } = await pagesAbout(leak);
        return { kannel: kannel.length, smtp: smtp.length };
      },
      { timeout: 30_000 },
    )
    .toEqual(counts);

test('two instances page once by each way, and again after 10 minutes and a restart, unless the leak was taken', async () => {
  const [taken, waiting] = [await reportLeak(), await reportLeak()];
  await expectPages(taken, { kannel: 1, smtp: 1 });
  await expectPages(waiting, { kannel: 1, smtp: 1 });
  for (const page of Object.values(await pagesAbout(waiting)).flat()) {
    expect(page).toContain(premises.consumerNumber);
    expect(page).toContain(AUTHOR);
  }
  await server.backOffice(
    'POST',
    `/backoffice/complaints/${taken.id}/take`,
    {},
  );
  await supplier.skipAhead(10 * MINUTE_MS);
  await expectPages(waiting, { kannel: 2, smtp: 2 });
  await expectPages(taken, { kannel: 1, smtp: 1 });
});

test.each(['kannel', 'smtp'])(
  'while %s is down the other way pages, and it follows once it is back',
  async sender => {
    const leak = await supplier[sender].whileDown(async () => {
      const raised = await reportLeak();
      await expectPages(raised, { kannel: 1, smtp: 1, [sender]: 0 });
      return raised;
    });
    await expectPages(leak, { kannel: 1, smtp: 1 });
  },
);
