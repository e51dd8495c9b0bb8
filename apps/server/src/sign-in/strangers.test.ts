import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startTestServer } from '../testing/testServer';
import {
  askForCode,
  lastCodeTo,
  otherThan,
  signIn,
  tally,
  tryCode,
} from '../testing/testSignIn';

const server = await startTestServer();
afterAll(() => server.close());

let phone;
let made = 0;
const newPhone = () => `+9198200${String(++made).padStart(5, '0')}`;
const newCaller = () => ({ address: `127.4.${++made >> 8}.${made % 256}` });
beforeEach(() => {
  phone = newPhone();
  server.clock.advance(DAY_MS);
});

const atOnce = (times, act) => Promise.all(Array.from({ length: times }, act));
const guessWrong = caller =>
  tryCode(server, phone, otherThan(lastCodeTo(server, phone)), caller);

async function signInFrom(caller, meanwhile?) {
  expect((await askForCode(server, phone, caller)).status).toBe(200);
  const code = lastCodeTo(server, phone);
  await meanwhile?.();
  return (await tryCode(server, phone, code, caller)).status;
}

test('R10: a stranger who asks and guesses every ten minutes waits, and the owner signs in', async () => {
  const stranger = newCaller();
  async function pester() {
    await atOnce(7, () => askForCode(server, phone, stranger));
    expect(tally(await atOnce(6, () => guessWrong(stranger)))).toEqual({
      CodeIncorrect: 5,
      CodeLockedOut: 1,
    });
  }
  for (let round = 0; round < 6; round++) {
    await pester();
    server.clock.advance(10 * MINUTE_MS);
  }
  expect(await signInFrom(newCaller(), pester)).toBe(200);
});

test("R10: nor does a stranger at the owner's own address stop the app", async () => {
  const shared = newCaller();
  const app = { ...shared, callerId: randomUUID() };
  expect(await signInFrom(app, () => atOnce(6, () => guessWrong(shared)))).toBe(
    200,
  );
});

test('R10: any number of addresses share 30 guesses at the codes of others, which still work for whoever asked', async () => {
  const status = await signInFrom(newCaller(), async () => {
    expect(tally(await atOnce(60, () => guessWrong(newCaller())))).toEqual({
      CodeIncorrect: 30,
      NewCodeNeeded: 30,
    });
    const lucky = await tryCode(
      server,
      phone,
      lastCodeTo(server, phone),
      newCaller(),
    );
    expect(lucky.body.code).toBe('NewCodeNeeded');
  });
  expect(status).toBe(200);
});

test('R10: a day has 24 unused codes at most, and the last 4 are for the address of the last sign-in', async () => {
  const home = newCaller();
  await signInFrom(home);
  const asked = [];
  for (let round = 0; round < 5; round++) {
    asked.push(
      ...(await atOnce(10, () => askForCode(server, phone, newCaller()))),
    );
    server.clock.advance(10 * MINUTE_MS);
  }
  expect(tally(asked).ok).toBe(20);
  expect(await signInFrom(home)).toBe(200);
  expect(tally(await atOnce(9, () => askForCode(server, phone, home))).ok).toBe(
    4,
  );
});

test('a sign-in whose reply was lost can be repeated for five minutes, by that caller alone', async () => {
  const app = { callerId: randomUUID() };
  await askForCode(server, phone, app);
  const code = lastCodeTo(server, phone);
  server.clock.advance(4 * MINUTE_MS);
  const { user } = (await tryCode(server, phone, code, app)).body;
  server.clock.advance(4 * MINUTE_MS);
  expect((await tryCode(server, phone, code, app)).body.user.id).toBe(user.id);
  for (const other of [{}, { callerId: randomUUID() }])
    expect((await tryCode(server, phone, code, other)).body.code).toBe(
      'CodeIncorrect',
    );
  server.clock.advance(MINUTE_MS);
  expect((await tryCode(server, phone, code, app)).body.code).toBe(
    'CodeExpired',
  );
});

test("past the day's ceiling only customers are texted, and no reply tells who is one", async () => {
  const capped = await startTestServer({
    environment: { STRANGER_SMS_PER_DAY: '3' },
  });
  onTestFinished(capped.close);
  const { mobile } = await addMeter(capped);
  await signIn(capped, phone);
  await atOnce(6, () => askForCode(capped, newPhone(), newCaller()));
  expect(capped.messages).toHaveLength(3);
  const metrics = String((await capped.backOffice('GET', '/metrics')).body);
  expect(metrics).toContain('gas_stranger_sms{count="asked"} 7');

  for (const number of [mobile, newPhone()])
    expect((await askForCode(capped, number)).body).toEqual({
      customersOnly: true,
    });
  for (const known of [mobile, phone, 'asha@example.com'])
    expect(await signIn(capped, known)).toHaveProperty('token');
  capped.clock.advance(DAY_MS);
  expect(await signIn(capped, newPhone())).toHaveProperty('token');
});

test("a reviewer's code opens one empty account, only while it is set and until its last day", async () => {
  const REVIEWER = 'reviewer@store.invalid';
  const review = await startTestServer({
    environment: { REVIEWER_SIGN_IN: '482913 until 2027-01-06' },
  });
  onTestFinished(review.close);
  async function tryAs(identifier, at = review) {
    await askForCode(at, identifier);
    return (await tryCode(at, identifier, '482913')).body;
  }
  const session = await tryAs(REVIEWER);
  expect(review.messages).toEqual([]);
  expect((await review.call('GET', '/meters', session)).body).toEqual({
    meters: [],
  });
  expect((await tryAs(phone)).code).toBe('CodeIncorrect');
  expect((await tryAs(REVIEWER, server)).code).toBe('CodeIncorrect');

  await askForCode(review, REVIEWER);
  review.clock.advance(5 * MINUTE_MS);
  expect((await tryCode(review, REVIEWER, '482913')).body.code).toBe(
    'CodeIncorrect',
  );

  review.clock.advance(DAY_MS);
  await review.runSweeps();
  expect((await review.call('GET', '/meters', session)).status).toBe(401);
  expect((await tryAs(REVIEWER)).code).toBe('CodeIncorrect');
});
