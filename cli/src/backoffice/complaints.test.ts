import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { addComplainant } from '@smart-gas-meter/server/testing/testComplaints';
import { jpegPhoto } from '@smart-gas-meter/server/testing/testPhotos';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openBackOfficeDesk } from '../../../testing/backOfficeDesk';

let desk;
let asha;
beforeEach(async () => {
  desk = await openBackOfficeDesk();
  asha = await addComplainant(desk);
});
afterEach(() => desk.close());

const run = (...words) => desk.run('complaints', ...words);

test('the queue puts a leak first, marks what is overdue and can be filtered', async () => {
  expect((await run('list')).out).toBe('No complaint matches.\n');
  const { body: late } = await asha.raise();
  desk.clock.advance(2 * DAY_MS);
  const { body: leak } = await asha.raise({ category: 'Leak' });
  const [, first, second] = (await run('list')).out.split('\n');
  expect(first).toContain(leak.reference);
  expect(second).toMatch(new RegExp(`^${late.reference} .* OVERDUE`));
  expect(
    JSON.parse((await run('list', '--overdue', '--json')).out),
  ).toMatchObject([{ id: late.id }]);
});

test('a complaint is answered by its reference, and a wrong move is refused with the reason', async () => {
  const { body: complaint } = await asha.raise();
  const { reference } = complaint;
  await run('reply', reference, 'We will call you.');
  expect((await run('status', reference, 'Resolved', 'Fixed.')).out).toBe(
    `${reference} is now Resolved.\n`,
  );
  expect(await run('status', reference, 'Closed')).toMatchObject({
    status: 1,
    err: expect.stringContaining('closes by itself'),
  });
  expect((await asha.read(complaint)).history.map(entry => entry.note)).toEqual(
    [null, 'We will call you.', 'Fixed.'],
  );
});

test('a status or category is read however it is typed, and the queue shows who spoke last', async () => {
  const { body: complaint } = await asha.raise();
  await run('status', complaint.reference, 'in progress');
  await asha.comment(complaint, 'It is getting worse.');
  expect((await run('list', '--category', 'no-gas')).out).toMatch(
    /InProgress .* Comment \(Customer\)/,
  );
  await expect(run('status', complaint.reference, 'done')).rejects.toThrow(
    'Use Open, InProgress',
  );
});

test('C6: a description can neither steer the terminal nor pass for a line of ours', async () => {
  const { body } = await asha.raise({
    description: 'गैस 🔥\u001b[2J\u009b2J\u202e\nContact    +10000000000\rX',
  });
  const { out: json } = await run('list', '--json');
  expect(JSON.parse(json)[0].description).toBe(body.description);
  const shown =
    json + (await run('list')).out + (await run('show', body.reference)).out;
  expect(shown).toContain('  | गैस 🔥');
  expect(shown).not.toMatch(/[^\P{Cc}\n]|\u202e/u);
  expect(shown.match(/^Contact.*/gm)).toEqual([
    `Contact    ${asha.user.phone}`,
  ]);
});

test('photos are saved as files', async () => {
  const photo = await asha.upload(await jpegPhoto());
  const { body } = await asha.raise({ photoIds: [photo.body.id] });
  const folder = await mkdtemp(join(tmpdir(), 'photos-'));
  const { out } = await run('photos', body.reference, folder);
  expect(out).toBe(`${join(folder, body.reference)}-1.jpg\n`);
  expect(await readFile(out.trim())).toEqual(
    (await asha.call('GET', body.photoUrls[0])).body,
  );
  await rm(folder, { recursive: true });
});

test('the queue shows corrected words and who has taken a complaint', async () => {
  const { body } = await asha.raise({ description: 'No gas in flat 12.' });
  await asha.call('POST', `/complaints/${body.id}/revisions`, {
    description: 'No gas in flat 21.',
  });
  await run('take', body.reference);
  expect((await run('list')).out).toMatch(
    / key .*\(corrected\) No gas in flat 21/,
  );
  expect((await run('show', body.reference)).out).toContain(
    'The description before:\n  | No gas in flat 12.',
  );
});
