import type { PlanChangeResult } from '@smart-gas-meter/domain/wire/supplyActs';
import { and, eq, gte } from 'drizzle-orm';
import { Refusal } from '../../http/refusal';
import { sendSettings } from '../../meter-settings/delivery';
import { lockAndRefresh } from '../../meter-settings/refresh';
import { planTerms } from '../../supplies/tables';
import { requirePlan } from '../planChoice';
import type { Act } from './act';
import { lockLivedInHome } from './home';

type PlanOrder = PlanChangeResult & { consumerNumber: string };

/** Puts a supply on a plan from a date, in place of any change that was due then or later. */
export const changePlan: Act<PlanOrder, PlanChangeResult> = {
  name: 'plan',
  async perform({ services, tx }, { consumerNumber, plan, from }) {
    const { meter } = await lockLivedInHome(tx, consumerNumber);
    const planId = await requirePlan(tx, plan);
    const today = services.calendar.dateOf(services.clock.now());
    if (from <= today) {
      throw new Refusal(
        409,
        'BackDatedPlan',
        `Today's gas has been priced already, so start the plan after ${today}.`,
      );
    }
    await tx
      .delete(planTerms)
      .where(
        and(eq(planTerms.supplyId, meter.id), gte(planTerms.validFrom, from)),
      );
    await tx
      .insert(planTerms)
      .values({ supplyId: meter.id, validFrom: from, planId });
    const lacksPrices = await lockAndRefresh(services, tx, [meter.deviceId]);
    await sendSettings(services, tx, lacksPrices);
    return { plan: planId, from };
  },
};
