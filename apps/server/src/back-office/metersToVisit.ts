import { moneyText } from '@smart-gas-meter/domain/money';
import { DAY_MS, HOUR_MS, later } from '@smart-gas-meter/domain/time';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import type { Api } from '../http/api';
import {
  cursorLike,
  decimal,
  instantText,
  pageLimit,
  pageOf,
  storableText,
  toPage,
} from '../http/schemas';
import type { Services } from '../services';
import { installations, supplies } from '../supplies/tables';
import { silentDevices } from './tables';

const config = { access: 'backOffice', role: 'Agent' } as const;

const lastNews = sql`greatest(devices.last_reading_at, devices.last_heard_at, devices.last_sync_at)`;

const hourSwept = new WeakMap<Services, number>();

/** It reads every device, so it runs once an hour. */
export async function noteSilentDevices(services: Services): Promise<void> {
  const now = services.clock.now();
  const hour = Math.floor(now.getTime() / HOUR_MS);
  if (hourSwept.get(services) === hour) return;
  const silent = sql`select devices.id, ${lastNews} as since
    from devices join installations on device_id = devices.id and ended_at is null
    where ${lastNews} <= ${later(now, -DAY_MS)}`;
  await services.db.transaction(async tx => {
    await tx.execute(sql`lock table silent_devices in exclusive mode`);
    await tx.execute(sql`delete from silent_devices as known where not exists (
      select from (${silent}) as silent where id = known.device_id and since = known.since)`);
    await tx.execute(
      sql`insert into silent_devices (device_id, since) ${silent} on conflict do nothing`,
    );
  });
  hourSwept.set(services, hour);
}

const response = {
  200: pageOf(
    z.object({
      meterId: z.string(),
      consumerNumber: z.string(),
      customerName: z.string(),
      mobile: z.string(),
      address: z.string(),
      serial: z.string(),
      balance: decimal,
      lastNewsAt: instantText,
    }),
  ),
};

const selectFitted = (db: Queryable) =>
  db
    .select({
      supply: supplies,
      deviceId: devices.id,
      serial: devices.serial,
      balance: devices.balance,
      lastNewsAt: sql`${lastNews}`.mapWith(devices.lastReadingAt),
    })
    .from(devices)
    .innerJoin(
      installations,
      and(
        eq(installations.deviceId, devices.id),
        isNull(installations.endedAt),
      ),
    )
    .innerJoin(supplies, eq(supplies.id, installations.supplyId));

const viewOf = (row: Awaited<ReturnType<typeof selectFitted>>[number]) => ({
  ...row.supply,
  meterId: row.supply.id,
  serial: row.serial,
  balance: moneyText(row.balance),
  lastNewsAt: row.lastNewsAt.toISOString(),
});

function silentAfter(cursor: string) {
  const [ms, deviceId] = cursor.split('_');
  return sql`(${silentDevices.since}, ${silentDevices.deviceId}) > (${new Date(Number(ms))}, ${deviceId})`;
}

export function metersToVisitRoutes(api: Api, { db }: Services): void {
  api.get(
    '/backoffice/silent-meters',
    {
      config,
      schema: {
        summary:
          'Meters with no reading by any route for a day, the longest silence first',
        querystring: z.object({
          limit: pageLimit,
          cursor: cursorLike(
            /^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
          ),
        }),
        response,
      },
    },
    async ({ query: { limit, cursor } }) => {
      const rows = await selectFitted(db)
        .innerJoin(silentDevices, eq(silentDevices.deviceId, devices.id))
        .where(
          and(
            sql`${lastNews} <= ${silentDevices.since}`,
            cursor ? silentAfter(cursor) : undefined,
          ),
        )
        .orderBy(silentDevices.since, silentDevices.deviceId)
        .limit(limit + 1);
      return toPage(
        rows,
        limit,
        viewOf,
        row => `${row.lastNewsAt.getTime()}_${row.deviceId}`,
      );
    },
  );

  api.get(
    '/backoffice/tampered-meters',
    {
      config,
      schema: {
        summary: 'Meters that report tampering, by serial',
        querystring: z.object({
          limit: pageLimit,
          cursor: storableText.default(''),
        }),
        response,
      },
    },
    async ({ query: { limit, cursor } }) => {
      const rows = await selectFitted(db)
        .where(and(sql`${devices.tamper}`, gt(devices.serial, cursor)))
        .orderBy(devices.serial)
        .limit(limit + 1);
      return toPage(rows, limit, viewOf, row => row.serial);
    },
  );
}
