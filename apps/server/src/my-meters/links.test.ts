import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startTestServer } from '../testing/testServer';
import {
  askForCode,
  askForOwnershipCode,
  lastCodeTo,
  linkWithCode,
  otherThan,
  tally,
  tryCode,
  tryLink,
} from '../testing/testSignIn';
import { addUser } from '../testing/testUsers';

let server;
let user;
let meter;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.advance(DAY_MS);
  user = await addUser(server);
  meter = await addMeter(server);
});
afterAll(() => server.close());

const several = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const metersOf = async ({ token }) =>
  (await server.call('GET', '/meters', { token })).body.meters;
const unknown = n => ({
  consumerNumber: `7777777777${String(n).padStart(2, '0')}`,
});

async function codeFor(who, which) {
  await askForOwnershipCode(server, who, which);
  return lastCodeTo(server, which.mobile);
}

test('the code goes to the registered mobile alone, and links the meter', async () => {
  const asked = await askForOwnershipCode(server, user, meter);
  expect(asked.body).toEqual({ mobileEnding: meter.mobile.slice(-2) });
  const { to, text } = server.messages.at(-1);
  expect(to).toBe(meter.mobile);
  const [code, ...otherNumbers] = text.match(/\d{6,}/g);
  expect(otherNumbers).toEqual([]);

  const pasted = {
    consumerNumber: meter.consumerNumber.replace(/(\d{4})/g, '$1 '),
  };
  const { body } = await tryLink(server, user, pasted, code, ' Mum’s\n flat ');
  expect(body).toMatchObject({
    id: meter.id,
    userId: user.id,
    nickname: 'Mum’s flat',
  });
  expect(await metersOf(user)).toEqual([body]);
});

test('a code serves one purpose, one account and one meter', async () => {
  const sibling = await addMeter(server, { mobile: meter.mobile });
  const code = await codeFor(user, meter);
  await askForCode(server, meter.mobile);
  const signInCode = lastCodeTo(server, meter.mobile);
  expect(
    tally([
      await tryLink(server, await addUser(server), meter, code),
      await tryLink(server, user, sibling, code),
      await tryLink(server, user, meter, signInCode),
      await tryCode(server, meter.mobile, code),
    ]),
  ).toEqual({ CodeIncorrect: 4 });
  expect((await tryLink(server, user, meter, code)).status).toBe(200);
});

test("five wrong codes make that account wait, and not the meter's owner", async () => {
  const stranger = await addUser(server);
  const code = await codeFor(stranger, meter);
  const guesses = await several(50, () =>
    tryLink(server, stranger, meter, otherThan(code)),
  );
  expect(tally(guesses)).toEqual({ CodeIncorrect: 5, CodeLockedOut: 45 });
  expect((await linkWithCode(server, user, meter)).status).toBe(200);
});

test('a duplicate is refused as already linked', async () => {
  await linkWithCode(server, user, meter);
  expect(await linkWithCode(server, user, meter)).toMatchObject({
    status: 409,
    body: { code: 'AlreadyLinked', message: 'Already linked' },
  });
});

test('a link whose reply was lost succeeds again, but its code does not bring back a removed link', async () => {
  const code = await codeFor(user, meter);
  const first = await tryLink(server, user, meter, code);
  expect(await tryLink(server, user, meter, code)).toMatchObject({
    status: 200,
    body: first.body,
  });
  await server.call('DELETE', `/meters/${meter.id}`, user);
  expect((await tryLink(server, user, meter, code)).body.code).toBe(
    'CodeIncorrect',
  );
});

test('a meter is offered to its registered mobile alone, until it is linked', async () => {
  const offeredTo = async who =>
    (await server.call('GET', '/offered-meters', who)).body.meters;
  const holder = await addUser(server, { phone: meter.mobile });
  expect(await offeredTo(user)).toEqual([]);
  await linkWithCode(server, user, meter);
  expect(await offeredTo(holder)).toEqual([
    { consumerNumber: meter.consumerNumber, serialEnd: meter.serial.slice(-4) },
  ]);
  await linkWithCode(server, holder, meter);
  expect(await offeredTo(holder)).toEqual([]);
});

test.each([
  ['\u200b', null],
  [' \u200d\u2060 \u3164\ufe0f', null],
  ['👩\u200d🍳', '👩\u200d🍳'],
])('the nickname %j is kept as %j', async (typed, kept) => {
  expect((await linkWithCode(server, user, meter, typed)).body.nickname).toBe(
    kept,
  );
});

test('the limit of 10 holds when links are made at once, and a refused code can be used later', async () => {
  const others = await several(14, () => addMeter(server));
  const codes = [];
  for (const other of others) codes.push(await codeFor(user, other));
  const replies = await several(14, n =>
    tryLink(server, user, others[n], codes[n]),
  );
  expect(tally(replies)).toEqual({ ok: 10, MeterLimitReached: 4 });
  const refused = replies.findIndex(({ status }) => status === 409);
  expect(replies[refused].body.message).toBe('Limit of 10 meters reached');

  const linked = await metersOf(user);
  expect(linked).toHaveLength(10);
  await server.call('DELETE', `/meters/${linked[0].id}`, user);
  expect(
    (await tryLink(server, user, others[refused], codes[refused])).status,
  ).toBe(200);
});

test('a household links one meter, each with their own name for it, and one leaving changes nothing else', async () => {
  const household = await several(9, () => addUser(server));
  for (const member of household)
    await linkWithCode(server, member, meter, 'Home');
  const [first, second, third] = household;
  await server.call('PATCH', `/meters/${meter.id}`, {
    ...first,
    body: { nickname: '  ' },
  });
  await server.call('DELETE', `/meters/${meter.id}`, second);
  expect(await metersOf(first)).toMatchObject([{ nickname: null }]);
  expect(await metersOf(second)).toEqual([]);
  expect(await metersOf(third)).toMatchObject([{ nickname: 'Home' }]);
  expect(await metersOf(household.at(-1))).toHaveLength(1);
});

test('a nickname takes 30 characters, counted as people count emoji', async () => {
  const code = await codeFor(user, meter);
  const tooLong = await tryLink(server, user, meter, code, '🔥'.repeat(31));
  expect(tooLong.body.message).toBe(
    'nickname: must have at most 30 characters',
  );
  expect((await tryLink(server, user, meter, code, 'a\0b')).status).toBe(400);
  expect(
    (await tryLink(server, user, meter, code, '🔥'.repeat(30))).status,
  ).toBe(200);
});

test('an account takes its name only from a meter on its own mobile', async () => {
  const nameOf = async who =>
    (await server.call('GET', '/account', who)).body.name;
  const holder = await addUser(server, { phone: meter.mobile });
  await linkWithCode(server, user, meter);
  await linkWithCode(server, holder, meter);
  expect([await nameOf(user), await nameOf(holder)]).toEqual([
    '',
    meter.customerName,
  ]);
});

test('many accounts at many addresses cannot flood the registered mobile, or keep its holder out', async () => {
  const replies = await several(20, async n =>
    askForOwnershipCode(server, await addUser(server), meter, {
      address: `127.0.3.${n + 1}`,
    }),
  );
  expect(tally(replies)).toEqual({ ok: 8, TooManyTries: 12 });

  const holder = await addUser(server, { phone: meter.mobile });
  expect((await linkWithCode(server, holder, meter)).status).toBe(200);
});

test('after ten misses an address learns nothing more, here or through Quick Pay', async () => {
  const misses = await several(15, n =>
    askForOwnershipCode(server, user, unknown(n)),
  );
  expect(tally(misses)).toEqual({ MeterNotFound: 10, SerialNeeded: 5 });
  const lookup = { body: { consumerNumber: meter.consumerNumber } };
  expect((await askForOwnershipCode(server, user, meter)).status).toBe(429);
  expect((await server.call('POST', '/quickpay/lookup', lookup)).status).toBe(
    429,
  );
  const body = { ...lookup.body, serialEnd: meter.serial.slice(-4) };
  expect(
    (await server.call('POST', '/meters/ownership-code', { ...user, body }))
      .status,
  ).toBe(200);
  server.clock.advance(10 * MINUTE_MS);
  expect((await askForOwnershipCode(server, user, meter)).status).toBe(200);
});

test('linking answers alike for a number that exists and one that does not', async () => {
  const known = await tryLink(server, user, meter, '123456');
  const other = await tryLink(server, user, unknown(0), '123456');
  expect([other.status, other.body]).toEqual([known.status, known.body]);
});

test("the back office lists a meter's links and removes one", async () => {
  const [tenant] = await several(2, () => addUser(server, { meters: [meter] }));
  const path = `/backoffice/links/${meter.consumerNumber}`;
  const remove = () =>
    server.backOffice('POST', `${path}/remove`, {
      identifier: tenant.phone.slice(3),
    });
  expect((await server.backOffice('GET', path)).body.links).toHaveLength(2);
  expect((await remove()).status).toBe(200);
  expect(await metersOf(tenant)).toEqual([]);
  expect((await server.backOffice('GET', path)).body.links).toHaveLength(1);
  expect((await remove()).body.code).toBe('LinkNotFound');
});
