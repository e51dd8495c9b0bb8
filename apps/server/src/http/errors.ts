import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { invalidInput, Refusal } from './refusal';

const MOST_PROBLEMS_NAMED = 5;

function asRefusal(
  error: FastifyError,
  request: FastifyRequest,
): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation
      .slice(0, MOST_PROBLEMS_NAMED)
      .map(({ instancePath, message }) => {
        const field =
          instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
        return `${field}: ${message}`;
      });
    return invalidInput(problems.join('; '));
  }
  if (error.statusCode === 413) {
    return new Refusal(
      413,
      'TooLarge',
      `The request is over the limit of ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'InvalidInput', error.message);
  return undefined;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let refusal = asRefusal(error, request);
  if (!refusal) {
    request.log.error(
      { err: error, route: request.routeOptions.url },
      'A request failed',
    );
    refusal = new Refusal(
      500,
      'ServerFault',
      'Something went wrong on our side. Try again shortly.',
    );
  }
  if (refusal.retryAfterSeconds)
    reply.header('retry-after', refusal.retryAfterSeconds);
  reply.code(refusal.statusCode).type('application/json').send(refusal.body);
}

export function answerUnknownPath(
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply
    .code(404)
    .send(
      new Refusal(404, 'NotFound', 'There is nothing at this address.').body,
    );
}
