import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Feature } from './feature';
import { features } from './features';
import type { Services } from './services';

/** One feature's failure must not keep the others' deadlines from being met. */
async function sweep(
  feature: Feature,
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  try {
    await feature.sweep?.(services, stopping);
  } catch (err) {
    services.log.error({ err, feature: feature.name }, 'A sweep failed');
  }
}

/** Does everything that has fallen due, now. */
export async function runSweeps(services: Services): Promise<void> {
  for (const feature of features) await sweep(feature, services);
}

/**
 * Each feature sweeps on a timer of its own, so that a month's statements
 * never hold up a payment, and never overlaps itself on one instance.
 */
function startSweep(feature: Feature, services: Services) {
  const stopping = new AbortController();
  let last = Promise.resolve();
  let isQueued = false;
  /** Resolves when a sweep that began after the call has ended. */
  function wake(): Promise<void> {
    if (isQueued) return last;
    isQueued = true;
    last = last.then(async () => {
      isQueued = false;
      if (!stopping.signal.aborted)
        await sweep(feature, services, stopping.signal);
    });
    return last;
  }
  const timer = setInterval(
    wake,
    feature.sweepEveryMs ?? services.settings.SWEEP_SECONDS * SECOND_MS,
  );
  services.wakeUps.on(feature.name, wake);
  void wake();
  return {
    wake,
    async stop() {
      clearInterval(timer);
      services.wakeUps.off(feature.name, wake);
      stopping.abort();
      await last;
    },
  };
}

export interface Background {
  /** Does everything that has fallen due, and waits for what is already under way. */
  runSweeps(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the sweeps and each feature's lasting work. */
export async function startBackground(services: Services): Promise<Background> {
  const stops: (() => Promise<void>)[] = [];
  for (const feature of features) {
    if (feature.start) stops.push(await feature.start(services));
  }
  const sweeps = features
    .filter(feature => feature.sweep)
    .map(feature => startSweep(feature, services));
  stops.push(...sweeps.map(({ stop }) => stop));
  return {
    async runSweeps() {
      for (const { wake } of sweeps) await wake();
    },
    async stop() {
      await Promise.all(stops.map(stop => stop()));
    },
  };
}
