import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { CallFailure } from 'src/networking/failure';
import { fetchMeters } from 'src/networking/meters';
import { refreshWaitingTokens } from 'src/sync/waitingTokens';
import { hasWaitingCredit } from 'src/utils/meters';
import { cachedResource } from './cachedResource';
import { useResource, type ShownResource } from './useResource';

const REFRESH_MS = 30 * SECOND_MS;
const WHILE_CREDIT_TRAVELS_MS = 5 * SECOND_MS;
const NOT_LINKED = new CallFailure('refused', 'MeterNotFound', 404);

/** Of two requests under way together, the later can be the first to be read. */
function newerOf(held: Meter | undefined, fresh: Meter): Meter {
  const heldIsNewer =
    held && held.asOf > fresh.asOf && held.reportCounter >= fresh.reportCounter;
  return heldIsNewer ? held : fresh;
}

/** Waiting tokens come with every refresh, since the signal may be gone by the time they are needed. */
function loadMeters() {
  void refreshWaitingTokens();
  return fetchMeters();
}

/** Every screen reads this one copy, so no two can disagree about a balance. */
export const linkedMeters = cachedResource('meters', loadMeters, {
  merge: (held, fresh) =>
    fresh.map(meter =>
      newerOf(
        held.find(({ id }) => id === meter.id),
        meter,
      ),
    ),
});

/** The cached meters, for code that must not ask the server. */
export const heldMeters = () => linkedMeters().peek()?.data ?? [];

/** Takes in a meter that was just linked or renamed. */
export function keepMeter(saved: Meter) {
  const held = heldMeters();
  linkedMeters().put(
    held.some(({ id }) => id === saved.id)
      ? held.map(meter => (meter.id === saved.id ? saved : meter))
      : [...held, saved],
  );
}

export const dropMeter = (meterId: string) =>
  linkedMeters().put(heldMeters().filter(({ id }) => id !== meterId));

const creditIsTravelling = (meter: Meter) =>
  hasWaitingCredit(meter) && !meter.creditMayBeDelayed;

export const useMeters = () =>
  useResource(
    linkedMeters(),
    heldMeters().some(creditIsTravelling)
      ? WHILE_CREDIT_TRAVELS_MS
      : REFRESH_MS,
  );

export function useMeter(meterId: string): ShownResource<Meter> {
  const list = useMeters();
  const meter = list.data?.find(({ id }) => id === meterId) ?? null;
  const failure = list.failure ?? (list.data && !meter ? NOT_LINKED : null);
  return { ...list, data: meter, failure };
}
