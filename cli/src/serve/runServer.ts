import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { createServer } from '@smart-gas-meter/server/server';
import { CommandError } from '../commandError';
import { keepHeapLean, stopSignal, whyNotListening } from '../running';
import { explainFailure, productionSettings } from './productionSettings';

/** Inside the 30 s that most supervisors allow. Whatever is cut short, a sweep finishes. */
const GRACE_MS = 25 * SECOND_MS;

export async function runServer(environment: NodeJS.ProcessEnv): Promise<void> {
  const settings = productionSettings(environment);
  keepHeapLean();
  const stopAsked = stopSignal();
  const server = await createServer(settings).catch(explainFailure);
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
