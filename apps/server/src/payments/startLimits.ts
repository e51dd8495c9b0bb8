import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { countTry } from '../limits/tries';
import type { Services } from '../services';

/** An address may start as many payments as this many meters may. */
const METERS_WORTH = 20;

/** For a meter that exists. A flood on one meter does not spend the turns of the neighbours who share the address. */
export async function countStart(
  services: Services,
  { address, meterId }: { address: string; meterId: string },
): Promise<void> {
  const most = services.settings.PAYMENTS_PER_MINUTE;
  await countTry(services, {
    key: `payments:${address}:${meterId.toLowerCase()}`,
    most,
    windowMs: MINUTE_MS,
  });
  await countTry(services, {
    key: `payments:${address}`,
    most: most * METERS_WORTH,
    windowMs: MINUTE_MS,
  });
}
