import type { MeterSettings } from '@smart-gas-meter/domain/meterSettings';
import { moneyText } from '@smart-gas-meter/domain/money';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type {
  SettingsView,
  ManagementState,
} from '@smart-gas-meter/domain/wire/management';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../adapters/database';
import { devices } from '../../devices/tables';
import type { Api } from '../../http/api';
import { meterNotFound } from '../../http/refusal';
import { decimal, storableText } from '../../http/schemas';
import { deviceSettings, isAwaited } from '../../meter-settings/tables';
import { acceptUnknownSettings } from '../../meter-settings/unknown';
import { datedRateSchema } from '../../plans/schemas';
import { pricesOnWire } from '../../plans/views';
import { looksLikeSerial } from '../../readings/serials';
import { notesOf } from '../../reports/notes';
import { acceptCounterRestart } from '../../reports/restart';
import type { Services } from '../../services';
import { managementLists } from './lists';

const params = z.object({
  serial: z.string().refine(looksLikeSerial, 'must be 11 or 13 digits'),
});

const settingsSchema = z
  .object({
    number: z.number(),
    prices: z.array(datedRateSchema),
    given: decimal,
    taken: decimal,
  })
  .nullable();

const stateSchema = z.object({
  reportCounter: z.number(),
  sent: settingsSchema,
  held: settingsSchema,
  settingsAwaited: z.boolean(),
  logAwaited: z.boolean(),
  clockSlowBySeconds: z.number(),
}) satisfies z.ZodType<ManagementState>;

const viewOf = (settings: MeterSettings): SettingsView => ({
  number: settings.number,
  prices: settings.prices.map(pricesOnWire),
  given: moneyText(settings.given),
  taken: moneyText(settings.taken),
});

async function stateOf(
  db: Queryable,
  serial: string,
): Promise<ManagementState> {
  const { id, reportCounter } = devices;
  const [device] = await db
    .select({ id, reportCounter, settings: deviceSettings, isAwaited })
    .from(devices)
    .leftJoin(deviceSettings, eq(deviceSettings.deviceId, id))
    .where(eq(devices.serial, serial));
  if (!device) throw meterNotFound();
  const { settings } = device;
  const notes = await notesOf(db, device.id);
  return {
    reportCounter: device.reportCounter,
    sent: settings && viewOf(settings),
    held: settings?.heldNumber
      ? viewOf({
          number: settings.heldNumber,
          prices: settings.heldPrices,
          given: settings.heldGiven,
          taken: settings.heldTaken,
        })
      : null,
    settingsAwaited: settings !== null && device.isAwaited,
    logAwaited: notes.logAfter !== null,
    clockSlowBySeconds: Math.round(notes.clockSlowBy / SECOND_MS),
  };
}

const ACTS = [
  {
    path: 'accept-counter',
    summary: "Accept that a meter's report counter has started again",
    act: acceptCounterRestart,
  },
  {
    path: 'accept-settings',
    summary:
      "Enter the adjustments that only a meter remembers, and send it its plan's prices",
    act: acceptUnknownSettings,
  },
];

/** Meters' settings, clocks and counters, for staff. */
export function managementRoutes(api: Api, services: Services): void {
  managementLists(api, services);

  api.get(
    '/backoffice/meters/:serial/management',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary:
          'The settings sent to a meter and held by it, its log and its clock',
        params,
        response: { 200: stateSchema },
      },
    },
    request => stateOf(services.db, request.params.serial),
  );

  for (const { path, summary, act } of ACTS) {
    api.post(
      `/backoffice/meters/:serial/${path}`,
      {
        config: { access: 'backOffice', role: 'Finance' },
        schema: {
          summary,
          params,
          body: z.object({ note: storableText.trim().min(1).max(500) }),
          response: { 200: stateSchema },
        },
      },
      async ({ params: { serial }, body: { note }, actor }) => {
        await act(services, serial, { by: actor, note });
        return stateOf(services.db, serial);
      },
    );
  }
}
