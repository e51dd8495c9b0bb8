import { expect, test } from 'vitest';
import { shareDatabase } from '../testing/sharedDatabase';
import { addMeter } from '../testing/testMeters';
import { askForCode, lastCodeTo, tryCode } from '../testing/testSignIn';
import { rotateMasterKey } from './rotation';
import { masterKeys } from './tables';

const [OLD, NEW, STRAY] = ['11', 'ab', 'cd'].map(byte => byte.repeat(32));

async function newSite() {
  const start = await shareDatabase();
  return (MASTER_KEY, OTHER_MASTER_KEYS?) =>
    start({ environment: { MASTER_KEY, OTHER_MASTER_KEYS } });
}

async function topUp(server, meter) {
  const { creditToken } = await server.pay(meter);
  return meter.device.keyIn(creditToken.token, server.clock.now());
}

test('a wrong MASTER_KEY refuses to start, also on a database that has never listed its key', async () => {
  const start = await newSite();
  const first = await start(OLD);
  await expect(start(NEW)).rejects.toThrow('MASTER_KEY is wrong');

  const meter = await addMeter(first);
  await first.db.delete(masterKeys);
  await expect(start(NEW)).rejects.toThrow('MASTER_KEY is wrong');
  expect(await topUp(await start(OLD), meter)).toBe('Applied');
});

test('instances at different steps of a rotation serve side by side, and then the old key is useless', async () => {
  const start = await newSite();
  const behind = await start(OLD, NEW);
  const ahead = await start(NEW, OLD);
  const [older, newer] = [await addMeter(behind), await addMeter(ahead)];
  expect([await topUp(ahead, older), await topUp(behind, newer)]).toEqual([
    'Applied',
    'Applied',
  ]);
  await askForCode(behind, older.mobile);
  expect(
    (await tryCode(ahead, older.mobile, lastCodeTo(behind, older.mobile)))
      .status,
  ).toBe(200);
  await expect(start(NEW)).rejects.toThrow('is not finished');

  expect(
    await Promise.all([rotateMasterKey(ahead), topUp(ahead, older)]),
  ).toEqual([{ resealed: 2, unopenedSerials: [] }, 'Applied']);
  expect(await topUp(await start(NEW), older)).toBe('Applied');
  await expect(start(OLD)).rejects.toThrow('MASTER_KEY is wrong');

  // An instance that was missed still seals with the old key.
  await behind.runSweeps();
  await expect(start(NEW)).rejects.toThrow('is not finished');
});

test('a rotation that lacks a key names its meters, and stays unfinished', async () => {
  const start = await newSite();
  const lacking = await start(OLD);
  const { serial } = await addMeter(await start(STRAY, `${OLD}, ${NEW}`));
  expect(await rotateMasterKey(lacking)).toEqual({
    resealed: 0,
    unopenedSerials: [serial],
  });
  await expect(start(OLD)).rejects.toThrow('is not finished');
});
