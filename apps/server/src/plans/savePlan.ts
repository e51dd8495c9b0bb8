import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { eq, sql } from 'drizzle-orm';
import { takeTurn, type Queryable } from '../adapters/database';
import { invalidInput, Refusal } from '../http/refusal';
import { latestTax, type PlanRate } from './rateBook';
import type { PlanChange } from './schemas';
import { planRates, plans, type DatedTax } from './tables';

/** Gas used today has been priced already, so even today's rate is past changing. */
function refuseBackDating(
  known: PlanRate[],
  given: PlanRate[],
  today: CalendarDate,
) {
  const isKnown = ({ validFrom, rate, fixedMonthly }: PlanRate) =>
    known.some(
      old =>
        old.validFrom === validFrom &&
        old.rate === rate &&
        old.fixedMonthly === fixedMonthly,
    );
  const late = given.find(rate => rate.validFrom <= today && !isKnown(rate));
  if (late) {
    throw new Refusal(
      409,
      'BackDatedRate',
      `A rate cannot be back-dated to ${late.validFrom}: start it after today, ${today}.`,
    );
  }
}

/** A new tax starts today, and replaces one that was given earlier today. */
const withTax = (
  known: DatedTax[],
  rate: number | undefined,
  today: CalendarDate,
) =>
  rate === undefined || rate === latestTax(known)
    ? known
    : [
        ...known.filter(({ validFrom }) => validFrom < today),
        { validFrom: today, rate },
      ];

/** Makes a plan, or changes the given parts of one. A rate that has not begun can be replaced. */
export async function savePlan(
  tx: Queryable,
  { rates: givenRates, taxPercent: taxRate, ...terms }: PlanChange,
  today: CalendarDate,
): Promise<void> {
  const { id, name, benefits = [], lowBalanceDefault } = terms;
  const rates = givenRates.map(({ ratePerScm, ...rest }) => ({
    ...rest,
    planId: id,
    rate: ratePerScm,
  }));
  await takeTurn(tx, 'plans');
  const known = await tx
    .select()
    .from(planRates)
    .where(eq(planRates.planId, id));
  const [plan] = await tx.select().from(plans).where(eq(plans.id, id));
  if (plan) {
    refuseBackDating(known, rates, today);
    await tx
      .update(plans)
      .set({ ...terms, taxRates: withTax(plan.taxRates, taxRate, today) })
      .where(eq(plans.id, id));
  } else if (
    name !== undefined &&
    lowBalanceDefault !== undefined &&
    rates.some(rate => rate.validFrom <= today)
  ) {
    const taxRates =
      taxRate === undefined ? [] : [{ validFrom: today, rate: taxRate }];
    await tx
      .insert(plans)
      .values({ id, name, benefits, lowBalanceDefault, taxRates });
  } else {
    throw invalidInput(
      `There is no plan ${id} yet. A new plan needs a name, a low-balance default and a rate that is in force today.`,
    );
  }
  if (rates.length === 0) return;
  await tx
    .insert(planRates)
    .values(rates)
    .onConflictDoUpdate({
      target: [planRates.planId, planRates.validFrom],
      set: {
        rate: sql`excluded.rate`,
        fixedMonthly: sql`excluded.fixed_monthly`,
        setAt: sql`excluded.set_at`,
      },
      setWhere: sql`(plan_rates.rate, plan_rates.fixed_monthly) <> (excluded.rate, excluded.fixed_monthly)`,
    });
}
