import { lastCodeTo } from './testSignIn';

let membersMade = 0;

export const staffAuth = (server, step, body) =>
  server.call('POST', `/backoffice/auth/otp/${step}`, { body });

/** A member of staff, signed in by the code that was mailed to them. */
export async function addStaff(server, role) {
  const identifier = `${role.toLowerCase()}${++membersMade}@gas.example`;
  const { body: member } = await server.backOffice(
    'POST',
    '/backoffice/staff',
    { email: identifier, name: `An ${role}`, role },
  );
  await staffAuth(server, 'request', { identifier });
  const code = lastCodeTo(server, identifier);
  const { token } = (await staffAuth(server, 'verify', { identifier, code }))
    .body;
  return {
    ...member,
    token,
    call: (method, url, body?, headers?) =>
      server.call(method, url, { token, body, headers }),
  };
}
