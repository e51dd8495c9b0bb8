import { afterAll, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
afterAll(world.close);
const { app, services } = world.server;
const customer = await world.addCustomer();
const meter = await customer.link(await world.sandbox.addMeter());

const LIMIT = 'limit of 32 levels';
const nested = levels => '['.repeat(levels) + ']'.repeat(levels);

const send = ({ method = 'POST', url, access }, payload) =>
  app.inject({
    method,
    url: url.replace(/:\w+/g, meter.id),
    payload,
    headers: {
      'content-type': 'application/json',
      'api-key': services.settings.GATEWAY_API_KEY,
      'authorization': `Bearer ${access === 'backOffice' ? services.settings.BACKOFFICE_KEY : customer.token}`,
    },
  });

test("every route that reads JSON names the limit on nesting, the webhook and the sandbox's too", async () => {
  const routes = [
    ...app.declaredRoutes.filter(
      ({ method, url }) => /^P/.test(method) && url !== '/complaint-photos',
    ),
    ...['meters', 'clock', 'gateway/payments'].map(path => ({
      url: `/sandbox/${path}`,
    })),
  ];
  expect(routes.map(({ url }) => url)).toContain('/webhooks/gateway');
  for (const route of routes) {
    const { statusCode, body } = await send(route, nested(30_000));
    expect([statusCode, body], route.url).toEqual([
      400,
      expect.stringContaining(LIMIT),
    ]);
  }
});

test('the limit is exact, and brackets in text do not count', async () => {
  const statusWith = async extra =>
    (
      await send(
        { url: '/quickpay/lookup' },
        `{"consumerNumber":"${meter.consumerNumber}","extra":${extra}}`,
      )
    ).statusCode;
  expect(await statusWith(nested(31))).toBe(200);
  expect(await statusWith(nested(32))).toBe(400);
  expect(await statusWith(JSON.stringify(['\\', `"${nested(99)}`]))).toBe(200);
});
