import { SERIAL_END_DIGITS } from '@smart-gas-meter/domain/consumerNumber';
import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { countTry, giveBackTries } from './tries';
import type { MeterQuery } from '@smart-gas-meter/domain/consumerNumber';

/**
 * For an address past its lookups or misses: it goes on only with the end of
 * the serial. Every answer but a match is the same whether or not the number
 * exists, and wrong ends count against that number at that address alone.
 */
export async function requireSerialEnd(
  services: Services,
  address: string,
  { consumerNumber, serialEnd }: MeterQuery,
  { isMatch, waitMs }: { isMatch: boolean; waitMs: number },
): Promise<void> {
  if (!serialEnd) {
    throw new Refusal(
      429,
      'SerialNeeded',
      `Also give serialEnd, the last ${SERIAL_END_DIGITS} digits of the meter's serial.`,
      Math.ceil(waitMs / SECOND_MS),
    );
  }
  const key = `serialEnds:${address}:${consumerNumber}`;
  await countTry(services, { key, most: 5, windowMs: 10 * MINUTE_MS });
  if (isMatch) await giveBackTries(services.db, [key]);
}
