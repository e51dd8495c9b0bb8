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
function startSweep(feature: Feature, services: Services): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  let isWanted = false;
  async function sweepWhileWanted() {
    do {
      isWanted = false;
      await sweep(feature, services, stopping.signal);
    } while (isWanted && !stopping.signal.aborted);
    running = undefined;
  }
  const wake = () => {
    isWanted = true;
    running ??= sweepWhileWanted();
  };
  const timer = setInterval(wake, services.settings.SWEEP_SECONDS * SECOND_MS);
  services.wakeUps.on(feature.name, wake);
  wake();
  return async () => {
    clearInterval(timer);
    services.wakeUps.off(feature.name, wake);
    stopping.abort();
    await running;
  };
}

/** Starts the sweeps and each feature's lasting work; gives the way to stop them all. */
export async function startBackground(
  services: Services,
): Promise<() => Promise<void>> {
  const stops: (() => Promise<void>)[] = [];
  for (const feature of features) {
    if (feature.start) stops.push(await feature.start(services));
  }
  for (const feature of features) {
    if (feature.sweep) stops.push(startSweep(feature, services));
  }
  return async () => {
    await Promise.all(stops.map(stop => stop()));
  };
}
