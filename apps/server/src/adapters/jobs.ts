import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, run } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Job } from '../feature';
import type { Services } from '../services';
import { openPool, type Queryable } from './database';

const JOBS_AT_ONCE = 8;
const RESTART_MS = 1_000;

const noteFault = (log: Logger) => (err: unknown) =>
  log.warn({ err }, 'The job runner met a fault');

export const jobLogger = (log: Logger) =>
  new WorkerLogger(() => (level, message) => {
    if (level === 'error') noteFault(log)(new Error(message));
  });

/** Inside a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(
  db: Queryable,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await db.execute(
    sql`select 1 from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`,
  );
}

/** Runs jobs, through any loss of the database, until the function that it gives is called. */
export function startJobRunner(
  services: Services,
  jobs: Job[],
): () => Promise<void> {
  const { log, settings } = services;
  // A failed job is not retried here: the sweep does that, by the deadlines in our own rows.
  const asTask = (job: Job) => (payload: unknown) =>
    job
      .run(services, payload as never)
      .catch((err: unknown) =>
        log.error({ err, job: job.name }, 'A job failed'),
      );
  const pgPool = openPool(
    { connectionString: settings.DATABASE_URL, max: JOBS_AT_ONCE },
    log,
  );
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopAsked = once(signal, 'abort');

  async function runJobs() {
    const runner = await run({
      pgPool,
      concurrency: JOBS_AT_ONCE,
      noHandleSignals: true,
      logger: jobLogger(log),
      parsedCronItems: [],
      taskList: Object.fromEntries(jobs.map(job => [job.name, asTask(job)])),
      // Unbatched, losing the database as a job finishes ends the process. Batched, it ends only the runner.
      preset: { worker: { completeJobBatchDelay: 0 } },
    });
    await Promise.race([runner.promise, stopAsked]);
    if (signal.aborted) await runner.stop();
  }

  async function keepRunningJobs() {
    while (!signal.aborted) {
      await runJobs().catch(noteFault(log));
      await pause(RESTART_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const running = keepRunningJobs();
  return async () => {
    stopping.abort();
    await running;
    await pgPool.end();
  };
}
