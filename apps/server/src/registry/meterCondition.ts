import { isSilent } from '@smart-gas-meter/domain/meterStatus';

/** Imports and Bluetooth bring readings too, but only a meter heard on its own network can be sent credit. */
export const creditMayBeDelayed = (
  { lastHeardAt }: { lastHeardAt: Date | null },
  now: Date,
) => lastHeardAt === null || isSilent(lastHeardAt, now);
