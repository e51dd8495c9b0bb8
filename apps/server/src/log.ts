import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Anything that could be a code, token, id, phone number, consumer number or address. */
const IDENTIFYING = /[^\s@]{1,64}@[^\s@]{1,255}|[\w-]{20,}|\d(?: ?\d){5,}/g;

function describeError(error: unknown): object {
  // Drizzle's own message lists the bound values, so only its cause is kept.
  if (error instanceof DrizzleQueryError)
    return { query: error.query, ...describeError(error.cause) };
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message.replace(IDENTIFYING, '[redacted]'),
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log a failure as `log.error({ err }, 'What failed')`: without the message, pino would use the error's own. */
export const createLog = (
  level: string,
  destination?: DestinationStream,
): Logger =>
  pino(
    {
      level,
      serializers: {
        err: describeError,
        // A request's address can hold a payment's id.
        req: (request: { method: string }) => ({ method: request.method }),
      },
    },
    destination,
  );
