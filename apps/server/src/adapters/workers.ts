import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Node's arguments for a worker, which stands beside its caller in the source, and beside the bundle once built. */
export function workerArguments(name: string, callerUrl: string): string[] {
  const ending = extname(callerUrl);
  const worker = fileURLToPath(new URL(`${name}.worker${ending}`, callerUrl));
  if (ending !== '.ts') return [worker];
  const loader = createRequire(callerUrl).resolve('tsx');
  return ['--import', pathToFileURL(loader).href, worker];
}
