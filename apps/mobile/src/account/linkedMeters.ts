import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { fetchMeters } from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { heldSyncData } from 'src/stores/syncDataStore';
import { accountApi } from './api';
import { refreshWaitingTokens } from './waitingTokens';

/** Of two requests under way together, the later can be the first to be read. */
function newerOf(held: Meter | undefined, fresh: Meter): Meter {
  const heldIsNewer =
    held && held.asOf > fresh.asOf && held.reportCounter >= fresh.reportCounter;
  return heldIsNewer ? held : fresh;
}

/** Waiting tokens come with every refresh, since the signal may be gone by the time they are needed. */
function loadMeters() {
  void refreshWaitingTokens();
  return fetchMeters(accountApi);
}

type MeterV1 = Omit<
  Meter,
  'balanceAt' | 'needsSupplier' | 'cumulativeScm' | 'daysLeft'
>;

const addView = (meter: MeterV1): Meter => ({
  ...meter,
  balanceAt: meter.lastReadingAt,
  needsSupplier: meter.status === 'Tamper',
  supplierReason: meter.status === 'Tamper' ? 'Tamper' : null,
  cumulativeScm: null,
  daysLeft: null,
});

/** Every screen reads this one copy, so no two can disagree about a balance. */
export const linkedMeters = cachedResource('meters', loadMeters, {
  migrations: [
    (old: { data: MeterV1[]; updatedAt: string }) => ({
      ...old,
      data: old.data.map(addView),
    }),
  ],
  merge: (held, fresh) =>
    fresh.map(meter =>
      newerOf(
        held.find(({ id }) => id === meter.id),
        meter,
      ),
    ),
});

/** Asks for the waiting tokens. If one has stopped waiting, the balance has moved too. */
export async function followWaitingTokens() {
  const heldIds = () =>
    heldSyncData().flatMap(data => data.tokens.map(({ id }) => id));
  const before = heldIds();
  await refreshWaitingTokens();
  const after = heldIds();
  if (before.some(id => !after.includes(id))) await linkedMeters().refresh();
}

/** The cached meters, for code that must not ask the server. */
export const heldMeters = () => linkedMeters().peek()?.data ?? [];

export const heldMeter = (meterId: string) =>
  heldMeters().find(({ id }) => id === meterId);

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
