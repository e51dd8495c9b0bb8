import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing/testServer';
import {
  askForCode,
  lastCodeTo,
  otherThan,
  signIn,
  tally,
  tryCode,
} from '../testing/testSignIn';

let server;
let phone;
let phonesMade = 0;
const newPhone = () => `+9198100${String(++phonesMade).padStart(5, '0')}`;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  phone = newPhone();
  server.clock.advance(DAY_MS);
});
afterAll(() => server.close());

async function sentCode() {
  await askForCode(server, phone);
  return lastCodeTo(server, phone);
}

async function repeat(times, act) {
  const replies = [];
  for (let turn = 0; turn < times; turn++) replies.push(await act(turn));
  return replies;
}

const account = token => server.call('GET', '/account', { token });

test('the first correct code creates the account, and the next finds it', async () => {
  const first = await signIn(server, phone);
  expect(first.user).toMatchObject({ phone, email: null, name: '' });
  const second = await signIn(server, phone);
  expect(second.token).not.toBe(first.token);
  expect((await account(second.token)).body).toEqual(first.user);
});

test('a code comes in the language that the app asks for', async () => {
  await server.call('POST', '/auth/otp/request', {
    body: { identifier: phone, language: 'hi' },
  });
  expect(server.messages.at(-1)).toMatchObject({
    to: phone,
    text: expect.stringContaining('साइन इन करने का कोड'),
  });
});

test('R5: a number that starts 91 is one account, however it is written', async () => {
  const ids = new Set();
  for (const typed of [
    '9123456789',
    '09123456789',
    '+919123456789',
    '919123456789',
    '0091 91234 56789',
    ' (+91) 91234-56789 ',
    '\u202a+91 91234\u201156789\u202c',
    '९१२३४५६७८९',
  ]) {
    ids.add((await signIn(server, typed, '+919123456789')).user.id);
  }
  expect(ids.size).toBe(1);
});

test('an e-mail address is one account in any case, and gets its code by mail', async () => {
  const { user } = await signIn(
    server,
    ' Asha@Example.COM ',
    'asha@example.com',
  );
  expect(server.messages.at(-1).subject).toBe('Your Test Gas code');
  expect((await signIn(server, 'asha@example.com')).user).toEqual(user);
});

test.each([
  '',
  '12345',
  '1123456789',
  '9123456789 ext. 4',
  '9123456789 9123456780',
  'a@b',
  'a@example.com, b@example.com',
  'a@example.com\nbcc: b@example.com',
])('%j is refused, and nothing is sent', async typed => {
  const sent = server.messages.length;
  expect((await askForCode(server, typed)).body.code).toBe('IdentifierInvalid');
  expect(server.messages).toHaveLength(sent);
});

test('the code is the only long number in its message, and may be typed in groups', async () => {
  const code = await sentCode();
  expect(server.messages.at(-1).text.match(/\d{6,}/g)).toEqual([code]);
  const grouped = ` ${code.slice(0, 3)} ${code.slice(3)}`;
  expect((await tryCode(server, phone, grouped)).status).toBe(200);
});

test('replies do not tell whether an account exists', async () => {
  await signIn(server, phone);
  const answersFor = async identifier => {
    const asked = await askForCode(server, identifier);
    const tried = await tryCode(
      server,
      identifier,
      otherThan(lastCodeTo(server, identifier)),
    );
    return [asked.status, asked.body, tried.status, tried.body];
  };
  expect(await answersFor(phone)).toEqual(await answersFor(newPhone()));
});

test('a code works once, even when sent twice at the same moment', async () => {
  const code = await sentCode();
  const replies = await Promise.all(
    [1, 2, 3].map(() => tryCode(server, phone, code)),
  );
  expect(tally(replies)).toEqual({ ok: 1, CodeIncorrect: 2 });
});

test("a code lasts five minutes and is then called expired, and is no use for another's number", async () => {
  const code = await sentCode();
  expect((await tryCode(server, newPhone(), code)).body.code).toBe(
    'CodeIncorrect',
  );
  server.clock.advance(5 * MINUTE_MS);
  await server.runSweeps();
  expect((await tryCode(server, phone, code)).body.code).toBe('CodeExpired');
  expect((await tryCode(server, phone, otherThan(code))).body).toEqual({
    code: 'CodeIncorrect',
    message: 'Code incorrect',
  });
});

test('R4: the first code still works after asking again, and then neither does', async () => {
  const first = await sentCode();
  server.clock.advance(5 * MINUTE_MS - 1);
  const second = await sentCode();
  expect((await tryCode(server, phone, first)).status).toBe(200);
  expect((await tryCode(server, phone, second)).body.code).toBe(
    'CodeIncorrect',
  );
});

test('R4: asking again does not reset the five failures, and the wait runs from the fifth', async () => {
  const replies = await repeat(5, async () => {
    server.clock.advance(3 * MINUTE_MS);
    return tryCode(server, phone, otherThan(await sentCode()));
  });
  expect(tally(replies)).toEqual({ CodeIncorrect: 5 });
  expect(
    replies.map(({ body }) => body.retryAfterSeconds).filter(Boolean),
  ).toEqual([600]);

  server.clock.advance(10 * MINUTE_MS - 1);
  const sent = server.messages.length;
  const waiting = {
    status: 429,
    body: { code: 'CodeLockedOut', retryAfterSeconds: 1 },
  };
  expect(await askForCode(server, phone)).toMatchObject(waiting);
  expect(server.messages).toHaveLength(sent);
  expect(await tryCode(server, phone, '123456')).toMatchObject(waiting);
  server.clock.advance(1);
  expect((await tryCode(server, phone, await sentCode())).status).toBe(200);
});

test('50 wrong codes sent at once get five tries', async () => {
  const code = await sentCode();
  const replies = await Promise.all(
    Array.from({ length: 50 }, () => tryCode(server, phone, otherThan(code))),
  );
  expect(tally(replies)).toEqual({ CodeIncorrect: 5, CodeLockedOut: 45 });
  expect((await tryCode(server, phone, code)).body.code).toBe('CodeLockedOut');
});

test('signing in forgives the failures before it', async () => {
  for (const round of [1, 2]) {
    const code = await sentCode();
    await repeat(4, () => tryCode(server, phone, otherThan(code)));
    expect([round, (await tryCode(server, phone, code)).status]).toEqual([
      round,
      200,
    ]);
  }
});

test('a mobile cannot be flooded from many addresses, in a burst or over a day', async () => {
  const burst = round =>
    Promise.all(
      Array.from({ length: 12 }, (_, n) =>
        askForCode(server, phone, { address: `127.2.${round}.${n + 1}` }),
      ),
    );
  expect(tally(await burst(8))).toEqual({ ok: 8, TooManyTries: 4 });
  await repeat(8, round => {
    server.clock.advance(10 * MINUTE_MS);
    return burst(round);
  });
  expect(server.messages.filter(({ to }) => to === phone)).toHaveLength(20);
});

test('a street behind one address can all sign up, but cannot leave codes unused without end', async () => {
  const street = await startTestServer({
    environment: { UNUSED_CODES_PER_HOUR: '3' },
  });
  const signedUp = await repeat(10, () => signIn(street, newPhone()));
  const unused = await repeat(5, () => askForCode(street, newPhone()));
  await street.close();
  expect(signedUp.filter(({ token }) => token)).toHaveLength(10);
  expect(tally(unused)).toEqual({ ok: 3, TooManyTries: 2 });
});

test('texts abroad share one limit, which leaves home numbers alone', async () => {
  const abroad = await repeat(32, n =>
    askForCode(server, `+4474001234${10 + n}`),
  );
  expect(tally(abroad)).toEqual({ ok: 30, TooManyTries: 2 });
  expect((await askForCode(server, phone)).status).toBe(200);
});

test("a code that could not be sent is said so, and costs none of the customer's turns", async () => {
  const send = vi
    .spyOn(server.sms, 'send')
    .mockRejectedValue(new Error('down'));
  const replies = await repeat(8, () => askForCode(server, phone));
  const unsent = /\d{6}/.exec(send.mock.lastCall[1])[0];
  send.mockRestore();
  expect(tally(replies)).toEqual({ CodeNotSent: 8 });
  expect((await tryCode(server, phone, unsent)).body.code).toBe(
    'CodeIncorrect',
  );
  expect((await signIn(server, phone)).user.phone).toBe(phone);
});

test('a session lasts 90 days from its last use', async () => {
  const { token } = await signIn(server, phone);
  const statusAfter = async ms => {
    server.clock.advance(ms);
    await server.runSweeps();
    return (await account(token)).status;
  };
  expect(await statusAfter(89 * DAY_MS)).toBe(200);
  expect(await statusAfter(90 * DAY_MS - 1)).toBe(200);
  expect(await statusAfter(90 * DAY_MS)).toBe(401);
});

test("signing out ends that phone's session and no other", async () => {
  const [here, there] = await repeat(2, () => signIn(server, phone));
  await server.call('POST', '/auth/sign-out', { token: here.token });
  expect((await account(here.token)).status).toBe(401);
  expect((await account(there.token)).status).toBe(200);
});

test('the database holds no code or session token, and no number that only asked', async () => {
  const { token } = await signIn(server, newPhone());
  const code = await sentCode();
  const { rows } = await server.db.execute(sql`
    select encode(subject || code_hash, 'escape') as held from one_time_codes
    union all select encode(token_hash, 'escape') from sessions
    union all select key from try_counts`);
  const held = JSON.stringify(rows);
  expect(
    [token, code, phone.slice(3)].filter(secret => held.includes(secret)),
  ).toEqual([]);
});
