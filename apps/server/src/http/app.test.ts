import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { countTry } from '../limits/tries';
import { startTestServer } from '../testing/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: { REQUESTS_PER_MINUTE: '20' },
  });
});
afterAll(() => server.close());

test("a reply carries the server's clock and the safe headers", async () => {
  const { body, headers } = await server.call('GET', '/config');
  expect(body).toMatchObject({ currency: 'INR', utcOffsetMinutes: 330 });
  expect(headers).toMatchObject({
    'x-server-time': server.clock.now().toISOString(),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('health answers a HEAD as well, which is how the app probes it', async () => {
  expect((await server.call('GET', '/health')).body.status).toBe('ok');
  expect((await server.call('HEAD', '/health')).status).toBe(200);
});

test.each(['/nowhere', '/meters/%E0%A4%A'])(
  '%s is refused with a code and a message',
  async path => {
    const { status, body } = await server.call('GET', path);
    expect(Math.floor(status / 100)).toBe(4);
    expect(body).toEqual({
      code: expect.any(String),
      message: expect.any(String),
    });
  },
);

test("the OpenAPI document lists every route but itself and the desk's files", async () => {
  const { body } = await server.call('GET', '/openapi.json');
  const declared = server.app.declaredRoutes.map(({ url }) =>
    url.replace(/:(\w+)/g, '{$1}'),
  );
  expect(declared.filter(url => !(url in body.paths))).toEqual([
    '/openapi.json',
    '/desk',
    '/desk/',
    '/desk/assets/{file}',
  ]);
});

test('a flood is refused, and a forged forwarding header does not dodge the limit', async () => {
  const replies = [];
  for (let sent = 0; sent < 21; sent++) {
    replies.push(
      await server.call('GET', '/config', {
        address: '127.0.0.9',
        headers: { 'x-forwarded-for': `127.0.1.${sent}` },
      }),
    );
  }
  expect(replies[19].status).toBe(200);
  expect(replies[20]).toMatchObject({
    status: 429,
    body: { code: 'TooManyTries' },
  });
});

test('tries made at once share one limit, which lapses by the clock', async () => {
  const attempt = () =>
    countTry(server.services, { key: 'example', most: 5, windowMs: 60_000 });
  const outcomes = await Promise.allSettled(
    Array.from({ length: 30 }, attempt),
  );
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(
    5,
  );
  server.clock.advance(59_999);
  await expect(attempt()).rejects.toMatchObject({ retryAfterSeconds: 1 });
  server.clock.advance(1);
  await expect(attempt()).resolves.toBeUndefined();
});

test('a flood made while the clock was months ahead is forgotten a minute later', async () => {
  const ask = () => server.call('GET', '/config', { address: '127.0.0.10' });
  vi.setSystemTime(Date.now() + 1e10);
  await Promise.all(Array.from({ length: 21 }, ask));
  vi.useRealTimers();
  const aMinuteOn = performance.now() + 60_000;
  const timer = vi.spyOn(performance, 'now').mockReturnValue(aMinuteOn);
  onTestFinished(() => timer.mockRestore());
  expect((await ask()).status).toBe(200);
});

test.each([
  ['', 1, 3],
  ['127.0.0.2', 1, 3],
  ['127.0.0.1', 0, 0],
])(
  'behind a proxy, TRUSTED_PROXIES=%j is named %i times',
  async (TRUSTED_PROXIES, lines, counted) => {
    const proxied = await startTestServer({ environment: { TRUSTED_PROXIES } });
    onTestFinished(proxied.close);
    for (const customer of [1, 2, 3])
      await proxied.call('GET', '/config', {
        headers: { 'x-forwarded-for': `127.0.1.${customer}` },
      });
    expect(
      proxied.logLines.filter(line => line.includes('TRUSTED_PROXIES')),
    ).toHaveLength(lines);
    expect(
      String((await proxied.backOffice('GET', '/metrics')).body),
    ).toContain(`gas_untrusted_proxy_requests_total ${counted}`);
  },
);
