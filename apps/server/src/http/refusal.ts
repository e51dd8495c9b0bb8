import type { RefusalBody } from '@smart-gas-meter/domain/wire/common';

/** Thrown anywhere under a route to answer with `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get body(): RefusalBody {
    return {
      code: this.code,
      message: this.message,
      retryAfterSeconds: this.retryAfterSeconds,
    };
  }
}

export const invalidInput = (message: string) =>
  new Refusal(400, 'InvalidInput', message);

export const notSignedIn = () =>
  new Refusal(401, 'NotSignedIn', 'Sign in to do this.');

/** Also the answer for a meter that exists but is not the caller's. */
export const meterNotFound = () =>
  new Refusal(404, 'MeterNotFound', 'We could not find that meter.');

export const meterRemoved = () =>
  new Refusal(409, 'MeterRemoved', 'This meter is out of service.');

export const supplyClosed = () =>
  new Refusal(
    409,
    'SupplyClosed',
    'This supply has closed. Look the consumer number up again.',
  );

export function tooManyTries(waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait =
    seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return new Refusal(
    429,
    'TooManyTries',
    `Too many tries. Try again in ${wait}.`,
    seconds,
  );
}
