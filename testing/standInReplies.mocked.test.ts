import { startTestServer } from '@smart-gas-meter/server/testing/testServer';
import { afterAll, expect, test, vi } from 'vitest';
import { z } from 'zod';

const { http, served } = vi.hoisted(() => ({
  http: { defaults: {}, getUri: ({ url }) => `http://stand-in.invalid${url}` },
  served: new Set(),
}));

// The stand-in plugs into the app's HTTP client, which loads only in React Native.
vi.mock('../apps/mobile/src/networking/client', () => ({ http }));
vi.mock('../apps/mobile/__tests__/fixtures/libraries/netInfo', () => ({
  network: { online: true },
}));
vi.mock('../apps/mobile/__tests__/fixtures/standIn/core', async original => {
  vi.stubGlobal('beforeEach', (await import('vitest')).beforeEach);
  const core = await original();
  const noting = serve => (route, handler) => {
    served.add(route);
    serve(route, handler);
  };
  return {
    ...core,
    serve: noting(core.serve),
    serveSignedIn: noting(core.serveSignedIn),
  };
});

const standIn = await import('../apps/mobile/__tests__/fixtures/standIn');
const server = await startTestServer();
afterAll(() => server.close());
const { paths } = (await server.call('GET', '/openapi.json')).body;

/** It answers with a picture, not with JSON. */
const PHOTO = 'GET /complaint-photos/:id';

const REQUESTS = {
  'PATCH /settings': { body: { lowBalanceThreshold: '150' } },
  'POST /notices/seen': { body: { ids: [] } },
  'POST /meters': { body: { consumerNumber: '1000000002', nickname: null } },
  'GET /meters/:id/usage': {
    query: '?period=daily&from=2027-01-01&to=2027-01-07',
  },
  'POST /quickpay/sync': {
    body: { meterId: 'meter-1', exchanges: [{ command: btoa('8 bytes.') }] },
  },
  'POST /quickpay/lookup': { body: { consumerNumber: '1000000001' } },
  'POST /payments': {
    body: {
      requestId: 'request-1',
      meterId: 'meter-1',
      amount: 500,
      guest: true,
    },
  },
  'POST /complaints': {
    body: {
      requestId: 'request-2',
      meterId: 'meter-1',
      category: 'Other',
      description: 'The cover is loose.',
    },
  },
  'POST /complaints/:id/revisions': {
    body: { requestId: 'request-3', description: 'No gas in flat 21.' },
  },
  'POST /complaints/:id/photos': { body: { photoId: 'photo-1' } },
  'POST /complaints/:id/comments': { body: { note: 'Still no gas.' } },
};

async function ask(route) {
  const [method, path] = route.split(' ');
  const { body = {}, query = '' } = REQUESTS[route] ?? {};
  const ids = {
    meters: 'meter-1',
    complaints: 'complaint-1',
    payments: standIn.lastPayment()?.id,
  };
  const { data } = await http.defaults.adapter({
    method,
    url: path.replace(':id', ids[path.split('/')[1]]) + query,
    data: body,
    headers: new Headers({ Authorization: `Bearer ${standIn.SESSION_TOKEN}` }),
  });
  return JSON.parse(data);
}

/** One of every record that a screen test can make, so that no list is empty. */
async function fillRecords(route) {
  standIn.account.notices = Object.values(standIn.NOTICES);
  standIn.tokens.list = [standIn.aToken(1)];
  standIn.billing.statements = [standIn.statementRecord('2026-12')];
  standIn.billing.payments = [standIn.historyRecord('REF-1')];
  standIn.billing.buckets.daily = [
    { start: '2027-01-02', scm: '0.420', cost: '20.79', estimated: false },
  ];
  const status = route.endsWith('/reopen') ? 'Resolved' : 'InProgress';
  standIn.complaints.list = [standIn.moveTo(standIn.aComplaint(), status)];
  await ask('POST /complaint-photos');
  await ask('POST /payments');
  if (route !== 'POST /payments') standIn.settlePayment('Success');
}

function serverSchemaOf(route) {
  const [method, path] = route.split(' ');
  const shape = text => text.replace(/:\w+|\{\w+\}/g, '*');
  const documented = Object.keys(paths).find(
    known => shape(known) === shape(path),
  );
  const responses = paths[documented]?.[method.toLowerCase()]?.responses;
  expect(responses, `The server has no ${route}`).toBeDefined();
  const [, success] = Object.entries(responses).find(
    ([status]) => status < 300,
  );
  return z.fromJSONSchema(success.content['application/json'].schema, {
    defaultTarget: 'openapi-3.0',
  });
}

test.each([...served].filter(route => route !== PHOTO))(
  "%s of the app's stand-in replies as the server's schema says",
  async route => {
    await fillRecords(route);
    const reply = await ask(route);
    expect(serverSchemaOf(route).parse(reply)).toEqual(reply);
  },
);

test('a field too few, too many or of the wrong type would be noticed', async () => {
  const schema = serverSchemaOf('GET /account');
  const user = await ask('GET /account');
  const wrong = [{ name: undefined }, { age: 40 }, { id: 1 }];
  expect(
    wrong.filter(change => schema.safeParse({ ...user, ...change }).success),
  ).toEqual([]);
});
