import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { isForCustomers, type Api } from './api';
import { addressOf } from './caller';
import { tooManyTries } from './refusal';

/** The library's own store reads the machine's clock, and would hold an address for months after a jump was put right. */
class MinuteCounts implements FastifyRateLimitStore {
  readonly #counts = new Map<string, number>();
  #endsAt = 0;

  incr(...[address, answer]: Parameters<FastifyRateLimitStore['incr']>) {
    const now = performance.now();
    if (now >= this.#endsAt) {
      this.#counts.clear();
      this.#endsAt = now + MINUTE_MS;
    }
    const current = (this.#counts.get(address) ?? 0) + 1;
    this.#counts.set(address, current);
    answer(null, { current, ttl: this.#endsAt - now });
  }

  child() {
    return new MinuteCounts();
  }
}

/** A coarse limit for each address. The limits that protect customers are in the database. */
export async function guardAgainstFloods(api: Api, mostPerMinute: number) {
  api.addHook('onRoute', ({ config }) => {
    if (config && !isForCustomers(config.access)) config.rateLimit = false;
  });
  await api.register(rateLimit, {
    store: MinuteCounts,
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
