import type { Money } from './money';
import { HOUR_MS } from './time';
import type { MeterStatus } from './wire/meters';

const OFFLINE_AFTER_MS = 6 * HOUR_MS;

export interface MeterCondition {
  balance: Money;
  valveOpen: boolean;
  tamper: boolean;
  lastReadingAt: Date;
  /** A meter that is heard is not silent, whatever time its own clock gave. */
  lastHeardAt?: Date | null;
}

export const isSilent = (lastReadingAt: Date, now: Date) =>
  now.getTime() - lastReadingAt.getTime() >= OFFLINE_AFTER_MS;

export function meterStatus(
  meter: MeterCondition,
  lowBalanceThreshold: Money,
  now: Date,
): MeterStatus {
  if (meter.tamper) return 'Tamper';
  if (meter.balance <= 0 || !meter.valveOpen) return 'ValveClosed';
  const signsOfLife = [meter.lastReadingAt, meter.lastHeardAt];
  if (signsOfLife.every(at => !at || isSilent(at, now))) return 'Offline';
  return meter.balance < lowBalanceThreshold ? 'LowBalance' : 'Active';
}
