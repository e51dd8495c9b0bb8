import { randomUUID } from 'node:crypto';
import { MOST_COMMENTS } from '@smart-gas-meter/domain/complaintInput';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { meterLinks } from '../supplies/tables';
import {
  addComplainant,
  refusalOf,
  setStatus,
} from '../testing/testComplaints';
import { addMeter } from '../testing/testMeters';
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
    description: LATER_WORDS,
    answerBy: first.answerBy,
    photoUrls: [urlOf(kept), urlOf(added)],
    history: [
      { status: 'Open' },
      {
        kind: 'Revision',
        note: LATER_WORDS,
        before: { description: first.description },
      },
    ],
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

test("a correction shows in the author's list and the staff's, marked as one", async () => {
  const { body: first } = await asha.raise({
    description: 'No gas in flat 12.',
  });
  await revise(first, { description: 'No gas in flat 21.' });
  const lists = [
    await asha.call('GET', '/complaints'),
    await server.backOffice(
      'GET',
      `/backoffice/complaints?consumerNumber=${asha.meter.consumerNumber}`,
    ),
  ];
  for (const { body } of lists)
    expect(body.items).toMatchObject([
      {
        description: 'No gas in flat 21.',
        correctedAt: server.clock.now().toISOString(),
      },
    ]);
});

test('another category or meter is the same complaint, and its answer is never put off', async () => {
  const shop = await addMeter(server);
  const { body: first } = await asha.raise({ category: 'Billing' });
  const moved = { category: 'NoGas', meterId: shop.id };
  expect(refusalOf(await revise(first, moved))).toEqual([404, 'MeterNotFound']);
  await server.db.insert(meterLinks).values({
    userId: asha.user.id,
    supplyId: shop.id,
    linkedAt: server.clock.now(),
  });
  const { body: urgent } = await revise(first, moved);
  expect(urgent).toMatchObject({
    ...moved,
    id: first.id,
    history: [{}, { before: { category: 'Billing', serial: first.serial } }],
  });
  expect(Date.parse(urgent.answerBy)).toBeLessThan(Date.parse(first.answerBy));
  expect((await revise(first, { category: 'Other' })).body.answerBy).toBe(
    urgent.answerBy,
  );
});

test('a request that is delayed past a later correction undoes nothing', async () => {
  const { body: first } = await asha.raise();
  const early = { requestId: randomUUID(), category: 'Billing' };
  await revise(first, early);
  const { body: latest } = await revise(first, {
    category: 'Other',
    description: LATER_WORDS,
  });
  expect((await revise(first, early)).body).toEqual(latest);
  expect((await asha.raise({ requestId: first.requestId })).body).toEqual(
    latest,
  );
});

test('nor does one that changed no words, as when the app only adds a photo', async () => {
  const { body: first } = await asha.raise();
  const early = { requestId: randomUUID(), description: first.description };
  expect((await revise(first, early)).body).toEqual(first);
  const { body: latest } = await revise(first, { description: LATER_WORDS });
  expect((await revise(first, early)).body).toEqual(latest);
});

test('photos follow a complaint once each, even after the answer, up to the limit', async () => {
  const first = await asha.complaintThatIs('Resolved');
  const follow = (photoId, author = asha) =>
    author.call('POST', `/complaints/${first.id}/photos`, { photoId });
  const housemate = await addComplainant(server, asha.meter);
  const [theirs, extra, ...ids] = await Promise.all(
    [housemate, asha, asha, asha, asha].map(aPhotoOf),
  );
  expect(refusalOf(await follow(theirs))).toEqual([404, 'PhotoNotFound']);
  expect(refusalOf(await follow(theirs, housemate))).toEqual([
    404,
    'ComplaintNotFound',
  ]);
  for (const id of [...ids, ...ids])
    expect((await follow(id)).status).toBe(200);
  expect(refusalOf(await follow(extra))).toEqual([409, 'TooManyPhotos']);
  expect((await asha.raise({ requestId: first.requestId })).body).toEqual({
    ...first,
    photoUrls: ids.map(urlOf),
  });
});
