import { createTestDatabase } from '@smart-gas-meter/server/testing/testDatabase';
import { openStore } from '@smart-gas-meter/sandbox/store';
import { expect, onTestFinished, test } from 'vitest';
import { claimDemoDatabase } from './demoDatabase';

test('a first start that is cut short begins afresh, and a finished one is kept', async () => {
  const postgres = await createTestDatabase();
  onTestFinished(postgres.drop);

  async function startWith(work) {
    const database = await claimDemoDatabase(postgres.url, '.data');
    const store = await openStore(database.url);
    try {
      return await work(database, store.shelf('note'));
    } finally {
      await store.close();
      await database.release();
    }
  }

  const cutShort = startWith((database, notes) =>
    database.fillOnce(async () => {
      await notes.save('first', 'half');
      throw new Error('killed');
    }),
  );
  await expect(cutShort).rejects.toThrow('killed');
  await startWith((database, notes) =>
    database.fillOnce(() => notes.save('second', 'whole')),
  );
  expect(await startWith((_database, notes) => notes.load())).toEqual([
    'whole',
  ]);
});
