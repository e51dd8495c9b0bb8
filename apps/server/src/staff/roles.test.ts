import { STAFF_ROLES } from '@smart-gas-meter/domain/wire/staff';
import { afterAll, expect, test } from 'vitest';
import { startPaymentServer } from '../testing/testPayments';
import { addStaff } from '../testing/testStaff';
import { addUser } from '../testing/testUsers';

const server = await startPaymentServer();
afterAll(() => server.close());

/** Under /backoffice, with * for a parameter. Any other read is an Agent's; any other change fails the test. */
const LEAST_ROLES = {
  Agent: [
    'POST auth/sign-out',
    'POST complaints/*/take',
    'POST complaints/*/status',
    'POST complaints/*/comments',
    'POST payments/*/check',
    'POST links/*/remove',
    'POST consumers/*/move',
    'POST consumers/*/meter',
    'PATCH consumers/*',
    'POST consumers/*/move/preview',
    'POST consumers/*/meter/preview',
    'POST consumers/*/preview',
  ],
  Finance: [
    'GET exports/payments',
    'GET exports/balances',
    'GET exports/complaints',
    'POST consumers/*/credits',
    'POST payments/*/refund',
    'POST payments/*/close',
    'POST discrepancies/*/credit',
    'POST discrepancies/*/refund',
    'POST discrepancies/*/resolve',
    'POST settlements/*/rows',
    'POST settlements/*/compare',
    'POST meters/*/removal',
    'POST meters/*/accept-credit',
    'POST meters/*/accept-counter',
    'POST meters/*/accept-settings',
    'POST invoices/*/explain',
    'POST supplies/*/settle',
    'POST supplies/*/settle/preview',
  ],
  Admin: [
    'GET staff',
    'POST staff',
    'DELETE staff/*',
    'GET actions',
    'POST plans',
    'POST consumers/*/plan',
    'POST consumers/*/plan/preview',
    'POST meters',
    'POST readings',
    'POST stock',
    'POST moves',
    'POST replacements',
  ],
};

const routes = server.app.declaredRoutes
  .filter(({ url }) => /^\/backoffice\/(?!auth\/otp)/.test(url))
  .map(({ method, url }) => ({
    method,
    url: url.replace(/:\w+/g, '0'),
    name: `${method} ${url.replace('/backoffice/', '').replace(/:\w+/g, '*')}`,
  }));

const callers = {
  nobody: {},
  customer: await addUser(server),
  removed: await addStaff(server, 'Admin'),
  key: { token: server.settings.BACKOFFICE_KEY },
};
await server.backOffice('DELETE', `/backoffice/staff/${callers.removed.id}`);

async function signStaffIn() {
  for (const role of STAFF_ROLES) callers[role] = await addStaff(server, role);
}
await signStaffIn();

test.each(routes)(
  '$name admits only its roles',
  async ({ method, url, name }) => {
    const least =
      STAFF_ROLES.find(role => LEAST_ROLES[role].includes(name)) ??
      (method === 'GET' && 'Agent');
    expect(least, 'its place in LEAST_ROLES').toBeTruthy();

    const answers = {};
    for (const [caller, { token }] of Object.entries(callers)) {
      const { status } = await server.call(method, url, { token });
      answers[caller] = [200, 400, 404].includes(status) ? 'in' : status;
    }
    if (name.endsWith('sign-out')) await signStaffIn();
    expect(answers).toEqual({
      nobody: 401,
      customer: 401,
      removed: 401,
      Agent: least === 'Agent' ? 'in' : 403,
      Finance: least === 'Admin' ? 403 : 'in',
      Admin: 'in',
      key: 'in',
    });
  },
);
