import type { Api } from './http/api';
import type { Services } from './services';

/** A prompt to do something soon. Rows are the truth: a sweep finds what a lost job misses. */
export interface Job<Payload = never> {
  name: string;
  run(services: Services, payload: Payload): Promise<void>;
}

export interface Feature {
  name: string;
  routes?(api: Api, services: Services): void;
  jobs?: Job[];
  /** Does all that has fallen due. Runs each minute, and must be safe beside itself. A long one ends early at `stopping`. */
  sweep?(services: Services, stopping?: AbortSignal): Promise<void>;
  /** Starts standing work, and gives the way to finish it. */
  start?(services: Services): Promise<() => Promise<void>>;
}
