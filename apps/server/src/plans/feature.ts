import { moneyText, rateText } from '@smart-gas-meter/domain/money';
import type { SupplierPlan } from '@smart-gas-meter/domain/wire/supplierData';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../adapters/database';
import type { Feature } from '../feature';
import { meterNotFound } from '../http/refusal';
import { meterParams } from '../http/schemas';
import { meters } from '../registry/tables';
import { rateOn, readRateBook, type PlanRate } from './rateBook';
import { savePlan } from './savePlan';
import { planChangeSchema, planSchema, supplierPlanSchema } from './schemas';
import { plans } from './tables';

const termsOf = (plan: typeof plans.$inferSelect) => ({
  ...plan,
  lowBalanceDefault: moneyText(plan.lowBalanceDefault),
});

const pricesOf = ({ validFrom, rate, fixedMonthly }: PlanRate) => ({
  validFrom,
  ratePerScm: rateText(rate),
  fixedMonthly: moneyText(fixedMonthly),
});

async function listPlans(db: Queryable): Promise<SupplierPlan[]> {
  const rows = await db.select().from(plans).orderBy(plans.id);
  const book = await readRateBook(db);
  return rows.map(plan => ({
    ...termsOf(plan),
    rates: (book.get(plan.id) ?? []).map(pricesOf),
  }));
}

export const plansFeature: Feature = {
  name: 'plans',
  routes(api, { db, calendar, clock, settings }) {
    const today = () => calendar.dateOf(clock.now());

    api.get(
      '/meters/:meterId/plan',
      {
        config: { access: 'linkedMeter' },
        schema: {
          summary: "A meter's plan, with the prices in force today",
          params: meterParams,
          response: { 200: planSchema },
        },
      },
      async request => {
        const [found] = await db
          .select({ plan: plans })
          .from(meters)
          .innerJoin(plans, eq(plans.id, meters.planId))
          .where(eq(meters.id, request.params.meterId));
        if (!found) throw meterNotFound();
        return {
          ...termsOf(found.plan),
          ...pricesOf(rateOn(await readRateBook(db), found.plan.id, today())),
          currency: settings.CURRENCY,
        };
      },
    );

    api.get(
      '/backoffice/plans',
      {
        config: { access: 'backOffice' },
        schema: {
          summary: 'Every plan, with its dated rates',
          response: { 200: z.object({ plans: z.array(supplierPlanSchema) }) },
        },
      },
      async () => ({ plans: await listPlans(db) }),
    );

    api.post(
      '/backoffice/plans',
      {
        config: { access: 'backOffice' },
        schema: {
          summary: 'Make or change a plan, and add rates to it',
          body: planChangeSchema,
          response: { 200: supplierPlanSchema },
        },
      },
      async ({ body }) => {
        await db.transaction(tx => savePlan(tx, body, today()));
        return (await listPlans(db)).find(plan => plan.id === body.id);
      },
    );
  },
};
