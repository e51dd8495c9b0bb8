import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { BEHIND_PROXY, demoClient } from './demoClient';
import { temporaryFolder } from './temporaryPostgres';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const BACKOFFICE_KEY = 'a-back-office-key-for-the-tests';

export const FROM_SOURCE = ['--import', 'tsx', 'cli/src/main.ts'];
export const BUNDLED = ['dist/program/main.js'];

/**
 * Runs `smart-gas-meter demo` on a free port until it prints its address.
 * Without a DATA_DIR it gets a temporary one, which `stop` deletes.
 */
export async function startDemoProcess({
  program = FROM_SOURCE,
  environment = {},
} = {}) {
  const ownFolder = environment.DATA_DIR ? null : await temporaryFolder();
  const env = {
    ...process.env,
    ...BEHIND_PROXY,
    PORT: '0',
    HOST: '',
    DATA_DIR: ownFolder,
    BACKOFFICE_KEY,
    ...environment,
  };
  const child = spawn(process.execPath, [...program, 'demo'], {
    cwd: ROOT,
    env,
  });
  const exitCode = once(child, 'close').then(async ([code]) => {
    if (ownFolder) await rm(ownFolder, { recursive: true });
    return code;
  });

  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text;
        const address = /ready at (\S+) /.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exitCode.then(
      code => reject(new Error(`The demo exited with ${code}: ${output}`)),
      reject,
    );
  });

  return {
    ...demoClient(url, env.BACKOFFICE_KEY),
    output: () => output,
    /** Gives the exit code. */
    stop(signal = 'SIGINT') {
      child.kill(signal);
      return exitCode;
    },
  };
}
