import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { FleetMeter } from './fleetMeter';

const REPORT_EVERY_MS = 5 * MINUTE_MS;

/** One beat of a meter's life: its household draws a litre, or it reports that it is still there. */
export async function liveOneBeat(meter: FleetMeter, now: Date) {
  const { burnsDownTo, online } = meter.premises;
  if (burnsDownTo !== null) {
    const { valveOpen, balance } = meter.display;
    if (valveOpen && balance > burnsDownTo) return void (await meter.burn(1));
  }
  const silentMs = now.getTime() - (meter.lastSent?.at.getTime() ?? 0);
  if (online && silentMs >= REPORT_EVERY_MS) await meter.report();
}
