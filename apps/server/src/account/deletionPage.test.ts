import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/testServer';
import { askForCode, lastCodeTo } from '../testing/testSignIn';
import { addUser } from '../testing/testUsers';

const server = await startTestServer();
afterAll(() => server.close());
const callerId = randomUUID();

async function submit(fields) {
  const { body } = await server.call('POST', '/delete-account', {
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ callerId, ...fields })),
  });
  return String(body);
}

test("only the page's own code deletes an account, and sending the form again is no error", async () => {
  const user = await addUser(server);
  const identifier = user.phone;
  const withLastCode = () =>
    submit({ identifier, code: lastCodeTo(server, identifier) });
  await askForCode(server, identifier);
  expect(await withLastCode()).toContain('Code incorrect');
  expect(await submit({ identifier, code: '12' })).toContain('has 6 digits');
  await submit({ identifier });
  expect((await server.call('GET', '/account', user)).status).toBe(200);

  expect(await withLastCode()).toContain('Account deleted');
  expect((await server.call('GET', '/account', user)).status).toBe(401);
  expect(await withLastCode()).toContain('Nothing left to delete');
});

test('the page does not tell whether an account exists', async () => {
  const pageFor = async identifier =>
    (await submit({ identifier })).replaceAll(identifier, '');
  expect(await pageFor((await addUser(server)).phone)).toBe(
    await pageFor('+919830000001'),
  );
});

test('what is typed stays text', async () => {
  const page = await submit({ identifier: '"><b>bold' });
  expect(page).toContain('not a mobile number');
  expect(page).toContain('value="&#34;&#62;&#60;b&#62;bold"');
});
