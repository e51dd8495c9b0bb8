import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/testServer';

const METRICS_KEY = 'a-key-that-only-reads-metrics';
let server;
beforeAll(async () => {
  server = await startTestServer({ environment: { METRICS_KEY } });
});
afterAll(() => server.close());

test('metrics need a key, and that key opens nothing else', async () => {
  expect((await server.call('GET', '/metrics')).status).toBe(401);
  expect(
    (await server.call('GET', '/metrics', { token: METRICS_KEY })).status,
  ).toBe(200);
  expect((await server.backOffice('GET', '/metrics')).status).toBe(200);
  expect(
    (await server.call('GET', '/backoffice/plans', { token: METRICS_KEY }))
      .status,
  ).toBe(401);
});

test('requests are counted by route, with no id in a label', async () => {
  const id = '7b0e1c4e-52f4-4c57-9d0c-0f6f0a8f2b11';
  await server.call('GET', `/complaints/${id}`);
  const text = String((await server.backOffice('GET', '/metrics')).body);
  expect(text).toMatch(
    /gas_http_request_seconds_count\{method="GET",route="\/complaints\/:\w+",status="401"\} 1/,
  );
  expect(text).toContain('gas_tokens_waiting 0');
  expect(text).not.toContain(id);
});
