import { eq } from 'drizzle-orm';
import { statements } from '../statements/tables';

/** Moves the clock, and runs what has fallen due by then. */
export async function sweepAt(server, time) {
  server.clock.set(time);
  await server.runSweeps();
}

/** A meter's statements as stored, oldest first. */
export const statementsOf = ({ db }, meter) =>
  db
    .select()
    .from(statements)
    .where(eq(statements.supplyId, meter.id))
    .orderBy(statements.month);
