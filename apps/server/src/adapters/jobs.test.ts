import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../testing/testServer';
import { enqueue, startJobRunner } from './jobs';

const CUT_FIRST_COMPLETION = sql`
  create sequence completions;
  create function cut_first() returns trigger language plpgsql as $$
    begin
      if nextval('completions') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
  create trigger cut_first before delete on graphile_worker._private_jobs
    for each row execute function cut_first()`;

test('losing the database as a job finishes ends neither the process nor later jobs', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db, services, logLines } = server;
  await db.execute(CUT_FIRST_COMPLETION);
  const done = [];
  const job = { name: 'note', run: async (_, word) => void done.push(word) };
  onTestFinished(startJobRunner(services, [job]));

  await enqueue(db, job, 'before');
  await vi.waitFor(
    () => expect(logLines.join()).toContain('The job runner met a fault'),
    20_000,
  );
  await enqueue(db, job, 'after');

  await vi.waitFor(() => expect(done).toEqual(['before', 'after']), 20_000);
});
