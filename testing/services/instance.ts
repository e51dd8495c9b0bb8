import { freePort } from '../../cli/src/freePort';
import { demoClient } from '../demoClient';
import { startProgram } from './programs';

const CLOCK_AHEAD = new URL('clockAhead.js', import.meta.url).href;

/** One `smart-gas-meter serve`, from the bundle, that keeps its port across restarts. */
export async function prepareInstance(environment, clock) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  let program;
  return {
    ...demoClient(url, environment.BACKOFFICE_KEY),
    async start() {
      const aheadMs = clock.aheadMs + clock.serverErrorMs;
      const words = [
        ...(aheadMs ? ['--import', CLOCK_AHEAD] : []),
        'dist/program/main.js',
        'serve',
      ];
      const env = {
        ...environment,
        PORT: port,
        PUBLIC_URL: url,
        CLOCK_AHEAD_MS: aheadMs,
        TIME_CONFIRMED: new Date(Date.now() + aheadMs).toISOString(),
      };
      program = await startProgram(process.execPath, words, { port, env });
    },
    stop: signal => program?.stop(signal),
    output: () => program.output(),
    hasEndedByItself: () => program.hasEndedByItself(),
  };
}
