import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  addComplainant,
  refusalOf,
  setStatus,
} from '../testing/testComplaints';
import { startTestServer } from '../testing/testServer';
import { takeComplaint } from './moving';
import { complaints } from './tables';

const [MEERA, ARUN] = ['meera@gas.example', 'arun@gas.example'];

let server;
let asha;
beforeAll(async () => {
  server = await startTestServer();
  asha = await addComplainant(server);
});
afterAll(() => server.close());

const take = ({ id }, staff, from) =>
  takeComplaint(server.services, eq(complaints.id, id), { staff, from });
const act = ({ id }, action, body) =>
  server.backOffice('POST', `/backoffice/complaints/${id}/${action}`, body);

test('of two clerks who take a complaint at once, one has it, and the other must name them to take over', async () => {
  const complaint = await asha.complaintThatIs('Open');
  const tries = await Promise.allSettled(
    [MEERA, ARUN].map(clerk => take(complaint, clerk)),
  );
  const { takenBy } = tries.find(({ value }) => value).value;
  expect(tries.find(({ reason }) => reason).reason).toMatchObject({
    code: 'AlreadyTaken',
    message: expect.stringContaining(takenBy),
  });
  const other = takenBy === MEERA ? ARUN : MEERA;
  expect(await take(complaint, other, takenBy)).toMatchObject({
    status: 'InProgress',
    takenBy: other,
    history: [{ staff: null }, { status: 'InProgress', staff: takenBy }],
  });
  expect(JSON.stringify(await asha.read(complaint))).not.toContain(
    '@gas.example',
  );
});

test.each([
  ['take', {}],
  ['status', { status: 'Resolved' }],
  ['comments', { note: 'All is well.' }],
])(
  '%s is refused on a history that has grown since it was read',
  async (action, body) => {
    const complaint = await asha.complaintThatIs('Open');
    await asha.comment(complaint, 'It is getting worse.');
    expect(
      refusalOf(await act(complaint, action, { ...body, seenEntries: 1 })),
    ).toEqual([409, 'ComplaintChanged']);
    expect(
      (await act(complaint, action, { ...body, seenEntries: 2 })).body.history,
    ).toMatchObject([{}, {}, { staff: 'key' }]);
  },
);

test('a reopening frees the complaint, and its repeat succeeds even after the next answer', async () => {
  const complaint = await asha.complaintThatIs('Resolved');
  const request = { requestId: randomUUID(), note: 'Still no gas.' };
  const reopen = () =>
    asha.call('POST', `/complaints/${complaint.id}/reopen`, request);
  await reopen();
  expect((await take(complaint, MEERA)).takenBy).toBe(MEERA);
  await setStatus(server, complaint, 'Resolved');
  const answered = await asha.read(complaint);
  expect((await reopen()).body).toEqual(answered);
});
