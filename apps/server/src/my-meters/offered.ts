import { MOST_LINKED_METERS } from '@smart-gas-meter/domain/wire/meters';
import {
  SERIAL_END_DIGITS,
  type MeterQuery,
} from '@smart-gas-meter/domain/consumerNumber';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { meterLinks, meters } from '../supplies/tables';
import { users } from '../users/tables';

const offerSchema = z.object({
  consumerNumber: z.string(),
  serialEnd: z.string(),
}) satisfies z.ZodType<Required<MeterQuery>>;

/** Linking one still takes a code, since a session can outlast its holder's hold on the number. */
export function offeredRoute(api: Api, { db }: Services): void {
  api.get(
    '/offered-meters',
    {
      config: { access: 'signedIn' },
      schema: {
        summary:
          "Meters registered to the account's mobile, and not yet linked",
        response: { 200: z.object({ meters: z.array(offerSchema) }) },
      },
    },
    async ({ userId }) => {
      const found = await db
        .select({
          consumerNumber: meters.consumerNumber,
          serial: meters.serial,
        })
        .from(users)
        .innerJoin(meters, eq(meters.mobile, users.phone))
        .leftJoin(
          meterLinks,
          and(
            eq(meterLinks.userId, userId),
            eq(meterLinks.supplyId, meters.id),
          ),
        )
        .where(
          and(
            eq(users.id, userId),
            isNull(meters.closedAt),
            isNull(meterLinks.userId),
          ),
        )
        .orderBy(meters.consumerNumber)
        .limit(MOST_LINKED_METERS);
      return {
        meters: found.map(({ consumerNumber, serial }) => ({
          consumerNumber,
          serialEnd: serial.slice(-SERIAL_END_DIGITS),
        })),
      };
    },
  );
}
