import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { workerArguments } from '../../adapters/workers';
import { waitingLine } from '../../http/waitingLine';
import type { invoicePdf } from './invoicePdf';

const MOST_IN_LINE = 200;
const TIME_LIMIT_MS = 60 * SECOND_MS;
const IDLE_LIMIT_MS = 30 * SECOND_MS;

/** It has none of the server's secrets, and never keeps the server from ending. */
function startWorker(): ChildProcess {
  const worker = spawn(
    process.execPath,
    workerArguments('invoice', import.meta.url),
    {
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
  worker.unref();
  worker.channel?.unref();
  return worker;
}

async function replyOf(worker: ChildProcess): Promise<Buffer> {
  const stopped = new AbortController();
  const stop = () => stopped.abort(new Error('The invoice printer stopped'));
  const limit = setTimeout(() => worker.kill('SIGKILL'), TIME_LIMIT_MS);
  worker.once('exit', stop);
  try {
    const reply = await once(worker, 'message', { signal: stopped.signal });
    return reply[0] as Buffer;
  } finally {
    clearTimeout(limit);
    worker.off('exit', stop);
  }
}

/**
 * Draws invoices in turn, in a process of its own, so that downloads hold up no
 * top-up. It starts on demand, and gives its memory back when it has been idle.
 */
export function createPrinter() {
  let worker: ChildProcess | undefined;
  let idle: NodeJS.Timeout | undefined;
  const inTurn = waitingLine(MOST_IN_LINE);
  const close = () => {
    clearTimeout(idle);
    worker?.kill();
    worker = undefined;
  };
  const print: typeof invoicePdf = (statement, meter, settings) =>
    inTurn(async () => {
      const { CURRENCY, TIME_ZONE, SUPPLIER_NAME, HELPLINE } = settings;
      const shown = { CURRENCY, TIME_ZONE, SUPPLIER_NAME, HELPLINE };
      clearTimeout(idle);
      try {
        if (!worker?.connected) worker = startWorker();
        worker.send([statement, meter, shown]);
        const pdf = await replyOf(worker);
        idle = setTimeout(close, IDLE_LIMIT_MS).unref();
        return pdf;
      } catch (error) {
        close();
        throw error;
      }
    });
  return { print, close };
}
