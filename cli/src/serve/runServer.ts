import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { createServer, type Server } from '@smart-gas-meter/server/server';
import type { Settings } from '@smart-gas-meter/server/settings';
import { CommandError } from '../commandError';
import { keepHeapLean, stopSignal, whyNotListening } from '../running';
import { productionSettings } from './productionSettings';

/** Inside the 30 s that most supervisors allow. Whatever is cut short, a sweep finishes. */
const GRACE_MS = 25 * SECOND_MS;

function openServer(settings: Settings): Promise<Server> {
  return createServer(settings).catch((cause: unknown) => {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new CommandError(
      `The database at DATABASE_URL could not be made ready: ${reason}`,
      { cause },
    );
  });
}

export async function runServer(environment: NodeJS.ProcessEnv): Promise<void> {
  const settings = productionSettings(environment);
  keepHeapLean();
  const stopAsked = stopSignal();
  const server = await openServer(settings);
  const { log } = server.services;
  try {
    server.reportProcessMetrics();
    await server.startBackground();
    await server.app
      .listen({ port: settings.PORT, host: settings.HOST })
      .catch((cause: unknown) => {
        throw new CommandError(
          whyNotListening(cause, settings.PORT, settings.HOST),
          { cause },
        );
      });
    await stopAsked;
    log.info('Stopping once the work under way is done');
  } finally {
    setTimeout(() => {
      log.error('Work was still under way when the time to stop ran out');
      process.exit(1);
    }, GRACE_MS).unref();
    await server.close();
  }
}
