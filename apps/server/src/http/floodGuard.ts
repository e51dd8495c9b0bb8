import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Api } from './api';
import { addressOf } from './caller';
import { tooManyTries } from './refusal';

/** A coarse limit for each address. The limits that protect customers are in the database. */
export async function guardAgainstFloods(api: Api, mostPerMinute: number) {
  api.addHook('onRoute', ({ config }) => {
    if (config?.access === 'backOffice' || config?.access === 'metrics')
      config.rateLimit = false;
  });
  await api.register(rateLimit, {
    max: mostPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: addressOf,
    // They would promise room that the tighter limits do not give.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(ttl),
  });
}
