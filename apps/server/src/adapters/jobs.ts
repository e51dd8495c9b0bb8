import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, run } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Job } from '../feature';
import type { Services } from '../services';
import { openPool, type Queryable } from './database';

const JOBS_AT_ONCE = 8;

export const jobLogger = (log: Logger) =>
  new WorkerLogger(() => (level, message) => {
    if (level === 'error')
      log.warn({ err: new Error(message) }, 'The job runner met a fault');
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

export async function startJobRunner(
  services: Services,
  jobs: Job[],
): Promise<() => Promise<void>> {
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
  const runner = await run({
    pgPool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    logger: jobLogger(log),
    parsedCronItems: [],
    taskList: Object.fromEntries(jobs.map(job => [job.name, asTask(job)])),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
