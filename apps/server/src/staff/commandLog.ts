import type { Queryable } from '../adapters/database';
import { actionOutcomes, actions } from './tables';
import { textWithoutSecrets } from './withoutSecrets';

interface LoggedCommand {
  call: string;
  what: string;
  why?: string;
  details?: Record<string, unknown>;
}

/**
 * Logs a command that works on the database directly, and then runs it. One that
 * fails may have done part of its work, so its outcome stays unknown.
 */
export async function logCommand<Result>(
  db: Queryable,
  { why, details = {}, ...command }: LoggedCommand,
  run: () => Promise<Result>,
): Promise<Result> {
  const logged = await db
    .insert(actions)
    .values({
      ...command,
      at: new Date(),
      by: 'command',
      why: why && textWithoutSecrets(why),
      details,
    })
    .returning({ actionId: actions.id });
  const result = await run();
  await db
    .insert(actionOutcomes)
    .values(logged.map(action => ({ ...action, status: 200 })));
  return result;
}
