import type { SupplierPlan } from '@smart-gas-meter/domain/wire/supplierData';
import { z } from 'zod';
import type { Queryable } from '../adapters/database';
import type { Feature } from '../feature';
import { readRateBook } from './rateBook';
import { savePlan } from './savePlan';
import { planChangeSchema, supplierPlanSchema } from './schemas';
import { plans } from './tables';
import { planOnWire, pricesOnWire } from './views';

async function listPlans(db: Queryable): Promise<SupplierPlan[]> {
  const rows = await db.select().from(plans).orderBy(plans.id);
  const book = await readRateBook(db);
  return rows.map(plan => ({
    ...planOnWire(plan),
    rates: (book.get(plan.id) ?? []).map(pricesOnWire),
  }));
}

export const plansFeature: Feature = {
  name: 'plans',
  routes(api, { db, calendar, clock, wakeUps }) {
    const today = () => calendar.dateOf(clock.now());

    api.get(
      '/backoffice/plans',
      {
        config: { access: 'backOffice', role: 'Agent' },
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
        wakeUps.emit('meter-settings');
        return (await listPlans(db)).find(plan => plan.id === body.id);
      },
    );
  },
};
