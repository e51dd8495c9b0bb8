import { onTestFinished } from 'vitest';
import { createTestDatabase } from './testDatabase';
import { startPaymentServer } from './testPayments';

/** Gives a way to start instances on one database. All go when the test ends. */
export async function shareDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return async options => {
    const server = await startPaymentServer({
      ...options,
      database: { url, drop() {} },
    });
    onTestFinished(server.close);
    return server;
  };
}
