import {
  addMeter,
  newRegistration,
} from '@smart-gas-meter/server/testing/testMeters';
import { afterAll, expect, test } from 'vitest';
import { openBackOfficeDesk } from '../../../testing/backOfficeDesk';

const desk = await openBackOfficeDesk();
afterAll(desk.close);

const consumers = line => desk.run('consumers', ...line.split(' '));

test('a clerk changes details and plan, previews a move, makes it and settles the debt', async () => {
  const { id, consumerNumber: number } = await addMeter(desk, {
    balance: '-180',
  });
  expect((await consumers(`set ${number} --language hi`)).status).toBe(0);
  expect(
    (await consumers(`plan ${number} --plan home --from 2027-03-01`)).out,
  ).toBe('Plan home starts on 2027-03-01.\n');
  expect((await consumers(`move ${number}`)).err).toContain('--empty');
  expect((await consumers(`move ${number} --empty --preview`)).out).toContain(
    'The leaver owes 180.00.',
  );
  expect((await consumers('owed')).out).toBe('Every leaver is settled.\n');

  const moved = await consumers(`move ${number} --empty`);
  const [again] = moved.err.match(/--request-id \S+/);
  expect((await consumers(`move ${number} --empty ${again}`)).out).toBe(
    moved.out,
  );
  expect((await consumers('owed')).out).toMatch(new RegExp(`${id} .* -180.00`));
  expect(
    (await consumers(`settle ${id} --how Paid --amount -180 --note Cash`)).out,
  ).toBe('-180.00 is settled.\n');
});

test('files of stock, replacements and moves are each safe to run twice', async () => {
  const [first, second] = [await addMeter(desk), await addMeter(desk)];
  const { serial } = newRegistration();
  const files = [
    [
      'stock',
      `Meter No;Register\n${serial};0,02`,
      '1 registered',
      '1 unchanged',
    ],
    [
      'replacements',
      `Job,Consumer No,New meter,Final reading\nR-1,${first.consumerNumber},${serial},1.5`,
      '1 done',
      '1 repeated',
    ],
    [
      'moves',
      `job,consumerNumber,name,mobile\n1,${first.consumerNumber},,\n2,${second.consumerNumber},आशा राव,98765 00001`,
      '2 done',
      '2 repeated',
    ],
  ];
  for (const [kind, text, ...outcomes] of files)
    for (const outcome of outcomes) {
      desk.clock.advance(60_000);
      expect(await desk.importText(kind, text)).toEqual({
        out: expect.stringContaining(outcome),
        err: '',
        status: 0,
      });
    }
  const owed = JSON.parse((await consumers('owed --json')).out);
  expect(owed.map(leaver => leaver.owed).sort()).toEqual([
    '425.02624',
    '500.00',
  ]);
});

test('a file of moves with no column of names empties no home', async () => {
  const { consumerNumber } = await addMeter(desk);
  const text = `job,consumerNumber,tenant,cell\n1,${consumerNumber},Uma,9876500002`;
  expect((await desk.importText('moves', text)).err).toContain(
    'no column name or mobile',
  );
});
