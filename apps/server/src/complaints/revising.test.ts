import { MOST_COMMENTS } from '@smart-gas-meter/domain/complaintInput';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  addComplainant,
  refusalOf,
  setStatus,
} from '../testing/testComplaints';
import { startTestServer } from '../testing/testServer';
import { keepPhoto } from './photos/store';

const LATER_WORDS = 'No gas, and the meter beeps.';

let server;
let asha;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  asha = await addComplainant(server);
});
afterAll(() => server.close());

const revise = ({ id }, fields) =>
  asha.call('POST', `/complaints/${id}/revisions`, fields);
const aPhotoOf = async ({ user }) =>
  (await keepPhoto(server.services, user.id, Buffer.from('jpeg'))).id;
const urlOf = id => `/complaint-photos/${id}`;

test('C5: later words and photos join the complaint once, however often they are sent', async () => {
  const [removed, kept, added] = await Promise.all(
    [asha, asha, asha].map(aPhotoOf),
  );
  const { body: first } = await asha.raise({ photoIds: [removed, kept] });
  const later = { description: LATER_WORDS, photoIds: [kept, added] };
  const replies = await Promise.all([1, 2, 3].map(() => revise(first, later)));
  expect(replies.map(reply => reply.status)).toEqual([200, 200, 200]);
  expect(await asha.read(first)).toMatchObject({
    description: first.description,
    answerBy: first.answerBy,
    photoUrls: [urlOf(kept), urlOf(added)],
    history: [{ status: 'Open' }, { kind: 'Revision', note: LATER_WORDS }],
    unread: false,
  });
  expect((await asha.call('GET', urlOf(removed))).status).toBe(404);
});

test('what a revision leaves out stays as it is', async () => {
  const { body: first } = await asha.raise();
  const photoIds = [await aPhotoOf(asha)];
  await revise(first, { photoIds });
  expect(
    (await revise(first, { description: LATER_WORDS })).body,
  ).toMatchObject({
    photoUrls: photoIds.map(urlOf),
    history: [{ note: null }, { note: null }, { note: LATER_WORDS }],
  });
});

test("another's photo, another complaint's photo or an unknown payment is refused, and nothing is lost", async () => {
  const [own, taken] = await Promise.all([asha, asha].map(aPhotoOf));
  const strangers = await aPhotoOf(await addComplainant(server, asha.meter));
  await asha.raise({ photoIds: [taken] });
  const { body: first } = await asha.raise({ photoIds: [own] });
  for (const [fields, code] of [
    [{ photoIds: [strangers] }, 'PhotoNotFound'],
    [{ photoIds: [taken] }, 'PhotoNotFound'],
    [{ photoIds: [], paymentReference: 'UNKNOWN' }, 'PaymentNotFound'],
  ])
    expect(refusalOf(await revise(first, fields))).toEqual([404, code]);
  expect(await asha.read(first)).toEqual(first);
});

test('revisions stop at their limit, and at the answer', async () => {
  const { body: first } = await asha.raise();
  const reword = number =>
    revise(first, { description: `${LATER_WORDS} ${number}` });
  for (let number = 1; number <= MOST_COMMENTS; number++) await reword(number);
  expect(refusalOf(await reword(0))).toEqual([409, 'TooManyComments']);
  await setStatus(server, first, 'Resolved');
  expect(refusalOf(await reword(0))).toEqual([409, 'ComplaintNotOpen']);
  expect((await reword(MOST_COMMENTS)).status).toBe(200);
});
