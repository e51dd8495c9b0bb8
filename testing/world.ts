import { createLog } from '@smart-gas-meter/server/log';
import { createTestDatabase } from '@smart-gas-meter/server/testing/testDatabase';
import { Cleanup } from '../cli/src/demo/cleanup';
import { openFrontDoor } from '../cli/src/demo/frontDoor';
import { joinSandbox } from '../cli/src/demo/joinSandbox';
import { newSecrets } from '../cli/src/demo/secrets';
import { BEHIND_PROXY, demoClient } from './demoClient';

/**
 * The demo inside the test's own process, on a fresh database and with no
 * meters: real HTTP, MQTT and SMTP, and all of `demoClient`'s calls.
 */
export async function startWorld({ environment = {} } = {}) {
  const cleanup = new Cleanup();
  try {
    const database = await createTestDatabase();
    cleanup.add(database.drop);
    const door = await openFrontDoor(0, '127.0.0.1');
    cleanup.add(door.close);
    const secrets = newSecrets();
    const logLines = [];
    const { server, sandbox } = await joinSandbox({
      door,
      cleanup,
      secrets,
      databaseUrl: database.url,
      environment: {
        ...BEHIND_PROXY,
        DATABASE_CONNECTIONS: '8',
        ...environment,
      },
      adapters: {
        log: createLog('debug', { write: line => void logLines.push(line) }),
      },
    });
    return {
      ...demoClient(door.url, secrets.BACKOFFICE_KEY),
      server,
      db: server.services.db,
      clock: sandbox.clock,
      fleet: sandbox.fleet,
      logLines,
      close: () => cleanup.run(),
    };
  } catch (error) {
    await cleanup.run();
    throw error;
  }
}
