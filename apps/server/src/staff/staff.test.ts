import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { newRegistration, testPlan } from '../testing/testMeters';
import { startTestServer } from '../testing/testServer';
import { askForCode, lastCodeTo, signIn } from '../testing/testSignIn';
import { addStaff, staffAuth } from '../testing/testStaff';

const server = await startTestServer();
afterAll(() => server.close());

const statusOf = async ({ token }) =>
  (await server.call('GET', '/backoffice/me', { token })).status;
const logged = async (query = '') =>
  (await server.backOffice('GET', `/backoffice/actions${query}`)).body.items;

describe('a staff session', () => {
  test('ends at once when its member is removed, and stays ended if they return', async () => {
    const { id, email, name, role, token } = await addStaff(server, 'Agent');
    expect(await statusOf({ token })).toBe(200);
    await server.backOffice('DELETE', `/backoffice/staff/${id}`);
    expect((await logged())[0]).toMatchObject({ by: 'key', record: email });
    expect(await statusOf({ token })).toBe(401);
    await server.backOffice('POST', '/backoffice/staff', { email, name, role });
    expect(await statusOf({ token })).toBe(401);
  });

  test('follows a change of role at once', async () => {
    const { email, name, call } = await addStaff(server, 'Admin');
    await server.backOffice('POST', '/backoffice/staff', {
      email: ` ${email.toUpperCase()}`,
      name,
      role: 'Agent',
    });
    expect((await call('GET', '/backoffice/staff')).body).toEqual({
      code: 'RoleNeeded',
      message: 'This needs the Admin role, and yours is Agent.',
    });
  });

  test('ends at sign-out, after 30 idle minutes, or after 9 busy hours', async () => {
    const leaving = await addStaff(server, 'Agent');
    await leaving.call('POST', '/backoffice/auth/sign-out');
    expect(await statusOf(leaving)).toBe(401);

    const idle = await addStaff(server, 'Agent');
    const busy = await addStaff(server, 'Agent');
    for (let minutes = 15; minutes <= 540; minutes += 15) {
      server.clock.advance(15 * MINUTE_MS);
      if (minutes === 30) expect(await statusOf(idle)).toBe(401);
      expect(await statusOf(busy)).toBe(minutes < 540 ? 200 : 401);
    }
  });

  test('is not kept alive by a page that nobody is at', async () => {
    const { call } = await addStaff(server, 'Agent');
    for (const status of [200, 401]) {
      server.clock.advance(15 * MINUTE_MS);
      expect(
        await call('GET', '/backoffice/complaints', undefined, {
          'x-unattended': 'yes',
        }),
      ).toMatchObject({ status });
    }
  });

  test("is never a customer's, even at one e-mail address", async () => {
    const { email: identifier, call } = await addStaff(server, 'Admin');
    expect(await statusOf(await signIn(server, identifier))).toBe(401);
    expect((await call('GET', '/account')).status).toBe(401);
    await askForCode(server, identifier);
    const code = lastCodeTo(server, identifier);
    const { body } = await staffAuth(server, 'verify', { identifier, code });
    expect(body.code).toBe('CodeIncorrect');
  });

  test('is not opened by a code that was sent before a removal', async () => {
    const { id, email: identifier } = await addStaff(server, 'Agent');
    await staffAuth(server, 'request', { identifier });
    await server.backOffice('DELETE', `/backoffice/staff/${id}`);
    const code = lastCodeTo(server, identifier);
    expect(
      (await staffAuth(server, 'verify', { identifier, code })).status,
    ).toBe(401);
  });
});

test('a stranger who asks for a code gets the same reply, and no mail', async () => {
  const identifier = 'stranger@gas.example';
  expect(await staffAuth(server, 'request', { identifier })).toMatchObject({
    status: 200,
    body: {},
  });
  expect(server.messages.filter(({ to }) => to === identifier)).toEqual([]);
});

describe('the action log', () => {
  test('holds who, what and why for changes and refusals, and no reads', async () => {
    const { email, call } = await addStaff(server, 'Admin');
    await call('POST', '/backoffice/plans', testPlan, {
      'x-reason': encodeURIComponent('नई दर'),
    });
    await call('GET', '/backoffice/plans');
    await call('POST', '/backoffice/links/1234567890/remove', {
      identifier: 'a@b.example',
    });
    expect(await logged(`?by=${email}`)).toMatchObject([
      { subject: '1234567890', outcome: 'Refused', refusal: 'MeterNotFound' },
      {
        by: email,
        call: 'POST /backoffice/plans',
        why: 'नई दर',
        details: testPlan,
        outcome: 'Done',
      },
    ]);
  });

  test('names what was changed, however its path names it', async () => {
    const meterId = crypto.randomUUID();
    await server.backOffice('POST', `/backoffice/supplies/${meterId}/settle`, {
      requestId: meterId,
      how: 'Paid',
      note: 'Cheque 41',
    });
    await server.backOffice('POST', '/backoffice/complaints/C-1%000/take', {});
    expect(await logged('?limit=2')).toMatchObject([
      { subject: 'C-10', refusal: 'ComplaintNotFound' },
      { subject: meterId, why: 'Cheque 41' },
    ]);
  });

  test('holds no key or token, under whatever name it came', async () => {
    const key = 'ab12'.repeat(8);
    await server.backOffice('POST', '/backoffice/meters', {
      note: 'Read out 1234 5678 9012 3456 7890 twice',
      meters: [
        newRegistration({ decoderKey: key, receipt: key, otpCode: 918273 }),
      ],
    });
    const [action] = await logged();
    expect(action.why).toBe('Read out [hidden] twice');
    expect(JSON.stringify(action)).not.toMatch(/ab12|918273/);
  });

  test.each(['actions', 'action_outcomes'])(
    'cannot be edited in %s',
    async table => {
      const column = table === 'actions' ? 'why' : 'record';
      for (const edit of [
        `update ${table} set ${column} = ''`,
        `delete from ${table}`,
        `truncate ${table} cascade`,
      ])
        await expect(server.db.$client.query(edit)).rejects.toThrow(
          'never changed',
        );
    },
  );

  test('stops a change that it cannot hold', async () => {
    await server.db.execute(
      sql`alter table actions add constraint is_full check (false) not valid`,
    );
    onTestFinished(() =>
      server.db.execute(sql`alter table actions drop constraint is_full`),
    );
    const member = { email: 'unlogged@gas.example', name: 'U', role: 'Admin' };
    expect(
      (await server.backOffice('POST', '/backoffice/staff', member)).status,
    ).toBe(500);
    const { body } = await server.backOffice('GET', '/backoffice/staff');
    expect(JSON.stringify(body)).not.toContain(member.email);
  });
});
