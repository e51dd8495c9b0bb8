import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startTestServer } from '../testing/testServer';
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
test('shows the back office a meter as it was opened', async () => {
  const meter = await addMeter(server);
  const { body } = await server.backOffice(
    'GET',
    `/backoffice/meters/${meter.serial}`,
  );
  expect(body).toMatchObject({
    balance: '500.00',
    cumulativeScm: '0.000',
    reportCounter: 0,
  });
});
