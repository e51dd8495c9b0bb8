import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { outbox } from '../messages/tables';
import { readSettings } from '../settings';
import { supplies } from '../supplies/tables';
import { addComplainant, setStatus } from '../testing/testComplaints';
import { startTestServer } from '../testing/testServer';
import { testEnvironment } from '../testing/testSettings';
import { complaintsFeature } from './feature';

const CONTACTS = ['+919811100099', 'duty@gas.example'];
const ADDRESS = 'Flat 21, Mill Road';
const LEAK = { category: 'Leak' };

let server;
let asha;
beforeAll(async () => {
  server = await startTestServer({
    environment: { LEAK_CONTACTS: '+91 98111 00099, duty@gas.example' },
  });
});
beforeEach(async () => {
  asha = await addComplainant(server);
  await server.db.update(supplies).set({ address: ADDRESS });
});
afterEach(() => server.db.delete(outbox));
afterAll(() => server.close());

/** What is sent about a complaint once that much more time has passed. */
async function sentAfter(ms, { reference }) {
  server.clock.advance(ms);
  await server.runSweeps();
  return server.messages
    .splice(0)
    .filter(({ text }) => text.includes(reference));
}
const pagedAfter = async (minutes, complaint) =>
  (await sentAfter(minutes * MINUTE_MS, complaint))
    .map(({ to }) => to)
    .filter(to => to !== asha.user.phone)
    .sort();
const act = ({ id }, action, body = {}) =>
  server.backOffice('POST', `/backoffice/complaints/${id}/${action}`, body);
const correct = ({ id }, fields) =>
  asha.call('POST', `/complaints/${id}/revisions`, fields);

describe('a leak', () => {
  test('pages every contact at once, and every 10 minutes until it is taken', async () => {
    const { body: leak } = await asha.raise(LEAK);
    const pages = await sentAfter(0, leak);
    expect(pages.map(({ to }) => to).sort()).toEqual(CONTACTS);
    for (const fact of [asha.meter.consumerNumber, ADDRESS, asha.user.phone])
      for (const { text } of pages) expect(text).toContain(fact);

    await asha.raise({ ...LEAK, requestId: leak.requestId });
    await asha.comment(leak, 'Please hurry.');
    await act(leak, 'comments', { note: 'We have your report.' });
    expect(await pagedAfter(9, leak)).toEqual([]);
    expect(await pagedAfter(1, leak)).toEqual(CONTACTS);
    expect(await pagedAfter(10, leak)).toEqual(CONTACTS);
    await act(leak, 'take');
    expect(await pagedAfter(10, leak)).toEqual([]);
  });

  test('stops paging when it is resolved, and pages again when it is reopened', async () => {
    const leak = await asha.complaintThatIs('Resolved', LEAK);
    expect(await pagedAfter(10, leak)).toEqual([]);
    await asha.reopen(leak);
    expect(await pagedAfter(0, leak)).toEqual(CONTACTS);
  });

  test('that comes as a correction pages, though a clerk had taken the complaint', async () => {
    const complaint = await asha.complaintThatIs('InProgress', {
      category: 'Billing',
    });
    expect(await pagedAfter(0, complaint)).toEqual([]);
    await correct(complaint, LEAK);
    expect(await pagedAfter(0, complaint)).toEqual(CONTACTS);
    await correct(complaint, { category: 'Other' });
    expect(await pagedAfter(10, complaint)).toEqual([]);
  });

  test('that still waits at a restart pages a new contact at once, a kept one in their turn, and a removed one never', async () => {
    const { body: leak } = await asha.raise(LEAK);
    await sentAfter(0, leak);
    const { services, settings } = server;
    const added = { kind: 'email', value: 'night@gas.example' };
    await complaintsFeature.start({
      ...services,
      settings: {
        ...settings,
        LEAK_CONTACTS: [settings.LEAK_CONTACTS[0], added],
      },
    });
    expect(await pagedAfter(1, leak)).toEqual([added.value]);
    expect(await pagedAfter(9, leak)).toEqual([CONTACTS[0]]);
  });
});

test.each(['', ',', '100', '+919811100099, the duty room'])(
  'the server does not start with "%s" as LEAK_CONTACTS',
  LEAK_CONTACTS => {
    expect(() => readSettings({ ...testEnvironment, LEAK_CONTACTS })).toThrow(
      /LEAK_CONTACTS is (missing|wrong: must be a list)/,
    );
  },
);

describe('the author alone', () => {
  const toAuthor = words => [
    { to: asha.user.phone, text: expect.stringMatching(words) },
  ];
  beforeEach(() => addComplainant(server, asha.meter));

  test('is told of a reply, the resolution and the last day to reopen', async () => {
    server.clock.set('2027-02-01T06:30:00Z');
    const complaint = await asha.complaintThatIs('InProgress');
    expect(await sentAfter(0, complaint)).toEqual([]);
    await act(complaint, 'comments', { note: 'An engineer comes at five.' });
    expect(await sentAfter(0, complaint)).toMatchObject(toAuthor(/replied/));
    await setStatus(server, complaint, 'Resolved', 'Fixed.');
    expect(await sentAfter(0, complaint)).toMatchObject(
      toAuthor(/resolved.*8 February, 12:00/),
    );
    expect(await sentAfter(5 * DAY_MS, complaint)).toEqual([]);
    expect(await sentAfter(DAY_MS, complaint)).toMatchObject(
      toAuthor(/8 February, 12:00/),
    );
    expect(await sentAfter(DAY_MS, complaint)).toEqual([]);
  });

  test('is not offered a second reopening', async () => {
    const complaint = await asha.complaintThatIs('Reopened');
    await setStatus(server, complaint, 'Resolved');
    expect(await sentAfter(0, complaint)).toMatchObject(toAuthor(/follow-up/));
    expect(await sentAfter(6 * DAY_MS, complaint)).toEqual([]);
  });
});
