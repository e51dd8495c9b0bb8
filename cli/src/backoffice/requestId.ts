import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';

export const takingRequestId = (command: Command) =>
  command.option(
    '--request-id <uuid>',
    'of a try that got no answer, so that it counts once',
  );

/** A new id is shown first, since it is needed exactly when no reply comes. */
export function requestIdFor(awaited: string, given?: string): string {
  if (given) return given;
  const requestId = randomUUID();
  console.error(
    `If no ${awaited} follows, run this again with --request-id ${requestId}`,
  );
  return requestId;
}
