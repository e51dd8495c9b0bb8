import { eq, sql } from 'drizzle-orm';
import type { Api } from '../http/api';
import { meterNotFound } from '../http/refusal';
import { meterParams } from '../http/schemas';
import { pricesFrom } from '../meter-settings/prices';
import { deviceSettings } from '../meter-settings/tables';
import { rateOn, readRateBook } from '../plans/rateBook';
import { planSchema } from '../plans/schemas';
import { plans } from '../plans/tables';
import { planOnWire, pricesOnWire } from '../plans/views';
import type { Services } from '../services';
import { planInForce, planTermsOf } from '../supplies/planTerms';
import { meters } from '../supplies/tables';

export function planRoute(
  api: Api,
  { db, calendar, clock, settings }: Services,
): void {
  api.get(
    '/meters/:meterId/plan',
    {
      config: { access: 'linkedMeter' },
      schema: {
        summary:
          "A meter's plan, with the prices in force today and those to come",
        params: meterParams,
        response: { 200: planSchema },
      },
    },
    async ({ params }) => {
      const today = calendar.dateOf(clock.now());
      const [found] = await db
        .select({
          plan: plans,
          terms: planTermsOf(sql`meters.id`),
          lateFrom: deviceSettings.differsFrom,
          closedAt: meters.closedAt,
        })
        .from(meters)
        .innerJoin(plans, eq(plans.id, planInForce(today)))
        .leftJoin(deviceSettings, eq(deviceSettings.deviceId, meters.deviceId))
        .where(eq(meters.id, params.meterId));
      if (!found) throw meterNotFound();
      const { lateFrom, closedAt } = found;
      const book = await readRateBook(db);
      const [, ...coming] = pricesFrom(book, found.terms, today);
      return {
        ...planOnWire(found.plan),
        ...pricesOnWire(rateOn(book, found.terms, today)),
        comingPrices: coming.map(pricesOnWire),
        lateOnMeter: !closedAt && lateFrom !== null && lateFrom <= today,
        currency: settings.CURRENCY,
      };
    },
  );
}
