import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { eq } from 'drizzle-orm';
import { meterNotFound } from '../http/refusal';
import { countTry } from '../limits/tries';
import type { Services } from '../services';
import { supplies } from '../supplies/tables';

/** An address may start as many payments as this many meters may. */
const METERS_WORTH = 20;

/** Neither a made-up meter nor a flood on one meter spends the turns of the neighbours who share the address. */
export async function countStart(
  services: Services,
  { address, meterId }: { address: string; meterId: string },
): Promise<void> {
  if (!(await services.db.$count(supplies, eq(supplies.id, meterId))))
    throw meterNotFound();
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
