import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter, meterRow } from '../testing/testMeters';
import { hearReports, postReadings, usageOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
test('smoke', async () => {
  const meter = await addMeter(server);
  const ex = [1, 2, 3].map(() => {
    meter.device.burn(2000, server.clock.now());
    return meter.device.reportUnasked(server.clock.now());
  });
  expect(await hearReports(server, meter, [ex[2]])).toEqual(['Accepted']);
  expect(await hearReports(server, meter, ex)).toEqual([
    'Accepted',
    'Accepted',
    'Repeated',
  ]);
  expect(
    await postReadings(server, meter, [
      ['2026-12-01T10:00', '2300.100'],
      ['2026-12-01T11:00', 0],
      ['2026-12-01T12:00', 2300.15],
    ]),
  ).toMatchObject({ stored: 2, setAside: 1 });
  console.log(await usageOf(server, meter), await meterRow(server, meter));
});
