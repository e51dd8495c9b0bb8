import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { t } from 'src/i18n';
import type { SyncedMeter } from 'src/sync/provisionalMeter';
import { type Advice, creditAdvice, valveAdvice } from 'src/topUp/advice';

const LIVE_WITHIN_MS = 30 * MINUTE_MS;

export const hasFreshReading = (meter: SyncedMeter, now: Date) =>
  now.getTime() - Date.parse(meter.lastReadingAt) <= LIVE_WITHIN_MS;

/** What the customer should know and do next. */
export function adviceFor({
  credit,
  currency,
  status,
  valveOpen,
}: SyncedMeter): Advice[] {
  const advice = [
    ...valveAdvice(credit, valveOpen),
    ...creditAdvice(credit, currency),
  ];
  if (status !== 'Offline' || advice.some(({ remedy }) => remedy))
    return advice;
  const words = t('credit.silent', { returnObjects: true });
  return [
    ...advice,
    { topic: 'meter', tone: 'neutral', remedy: 'sync', ...words },
  ];
}
