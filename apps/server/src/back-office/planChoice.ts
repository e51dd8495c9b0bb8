import type { Queryable } from '../adapters/database';
import { Refusal } from '../http/refusal';
import { quoted } from '../http/supplierFields';
import { plans } from '../plans/tables';

const MOST_PLANS_NAMED = 10;

export const readPlanIds = async (db: Queryable) =>
  (await db.select({ id: plans.id }).from(plans)).map(plan => plan.id);

/** A plan's code may be in another case, unless two plans differ only by that. */
export function planMeant(planIds: string[], given: string) {
  const [only, other] = planIds.filter(
    id => id.toLowerCase() === given.toLowerCase(),
  );
  return only && !other ? only : given;
}

export function noSuchPlan(planIds: string[], given: string) {
  const choice = planIds.slice(0, MOST_PLANS_NAMED).join(', ');
  return `There is no plan ${quoted(given)}; ${choice ? `give one such as ${choice}, or make it` : 'make it first'}`;
}

export async function requirePlan(db: Queryable, given: string) {
  const planIds = await readPlanIds(db);
  const planId = planMeant(planIds, given);
  if (planIds.includes(planId)) return planId;
  throw new Refusal(404, 'PlanNotFound', `${noSuchPlan(planIds, given)}.`);
}
