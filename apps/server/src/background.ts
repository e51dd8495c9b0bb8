import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { startJobRunner } from './adapters/jobs';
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
function startSweeps(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const running = new Map<string, Promise<void>>();
  const sweepIdleFeatures = () => {
    for (const feature of features) {
      if (!feature.sweep || running.has(feature.name)) continue;
      running.set(
        feature.name,
        sweep(feature, services, stopping.signal).finally(() =>
          running.delete(feature.name),
        ),
      );
    }
  };
  const timer = setInterval(
    sweepIdleFeatures,
    services.settings.SWEEP_SECONDS * SECOND_MS,
  );
  sweepIdleFeatures();
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await Promise.all(running.values());
  };
}

/** Starts jobs, sweeps and each feature's standing work; gives the way to stop them all. */
export async function startBackground(
  services: Services,
): Promise<() => Promise<void>> {
  const stops = [
    startJobRunner(
      services,
      features.flatMap(feature => feature.jobs ?? []),
    ),
  ];
  for (const feature of features) {
    if (feature.start) stops.push(await feature.start(services));
  }
  stops.push(startSweeps(services));
  return async () => {
    await Promise.all(stops.map(stop => stop()));
  };
}
