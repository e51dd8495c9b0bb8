import type { SettingsAndLog } from '@smart-gas-meter/domain/wire/management';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { supplyClosed } from '../http/refusal';
import { meterParams } from '../http/schemas';
import { settingsMessages } from '../meter-settings/delivery';
import {
  lockAndRefresh,
  readPlacements,
  reviewPrices,
} from '../meter-settings/refresh';
import type { Services } from '../services';
import { requireMeter } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import { notesOf } from './notes';

const settingsAndLogSchema = z.object({
  bleId: z.string(),
  settings: z.string().nullable(),
  logAfter: z.number(),
}) satisfies z.ZodType<SettingsAndLog>;

async function settingsAndLogFor(
  services: Services,
  supplyId: string,
): Promise<SettingsAndLog> {
  const { db } = services;
  const meter = await requireMeter(db, eq(meters.id, supplyId));
  if (meter.closedAt) throw supplyClosed();
  const { deviceId, serial, reportCounter } = meter;
  const placements = await readPlacements(db, [deviceId]);
  const { outdated, awaited } = await reviewPrices(services, db, placements);
  const due =
    outdated.length > 0
      ? await db.transaction(tx => lockAndRefresh(services, tx, [deviceId]))
      : awaited;
  const [settings] = await settingsMessages(services, db, due);
  const { logAfter } = await notesOf(db, deviceId);
  return {
    bleId: panOf(serial),
    settings: settings?.message.toString('base64') ?? null,
    logAfter: logAfter ?? reportCounter,
  };
}

/** Public, so that a guest can fetch it before going where there is no signal. Only the meter can read the message. */
export function settingsAndLogRoute(api: Api, services: Services): void {
  api.post(
    '/quickpay/settings',
    {
      config: { access: 'public' },
      schema: {
        summary:
          "A meter's waiting settings, and where to start reading its log",
        body: meterParams,
        response: { 200: settingsAndLogSchema },
      },
    },
    ({ body }) => settingsAndLogFor(services, body.meterId),
  );
}
