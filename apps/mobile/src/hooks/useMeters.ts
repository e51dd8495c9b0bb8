import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { heldMeters, linkedMeters } from 'src/account/linkedMeters';
import { hasWaitingCredit } from 'src/account/meterCredit';
import { CallFailure } from 'src/networking';
import { type ShownResource, useResource } from './useResource';

const REFRESH_MS = 30 * SECOND_MS;
const WHILE_CREDIT_TRAVELS_MS = 5 * SECOND_MS;
const NOT_LINKED = new CallFailure('refused', 'MeterNotFound', 404);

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
