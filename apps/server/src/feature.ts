import type { Api } from './http/api';
import type { Services } from './services';

export interface Feature {
  name: string;
  routes?(api: Api, services: Services): void;
  /** Does all that has fallen due. Runs each minute and when woken, and must be safe beside itself. A long one ends early at `stopping`. */
  sweep?(services: Services, stopping?: AbortSignal): Promise<void>;
  /** For a sweep that cannot wait a minute. */
  sweepEveryMs?: number;
  /** Starts lasting work, and gives the way to finish it. */
  start?(services: Services): Promise<() => Promise<void>>;
}
