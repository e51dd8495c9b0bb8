import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/testServer';

test('connections that die as a transaction begins do not use the pool up', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db, settings } = server.services;
  const selectOne = () =>
    db.transaction(tx => tx.execute(sql`select 1 as one`));

  for (let lost = 0; lost < settings.DATABASE_CONNECTIONS; lost++) {
    db.$client.once('acquire', client => client.connection.stream.destroy());
    await expect(selectOne()).rejects.toThrow();
  }

  expect((await selectOne()).rows).toEqual([{ one: 1 }]);
});
