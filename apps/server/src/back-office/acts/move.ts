import { moneyText, type Litres } from '@smart-gas-meter/domain/money';
import type { MoveResult } from '@smart-gas-meter/domain/wire/supplyActs';
import { eq } from 'drizzle-orm';
import { meterNotFound, Refusal } from '../../http/refusal';
import { lockAndRefresh } from '../../meter-settings/refresh';
import { withdrawWaitingTokens } from '../../payments/handover';
import { issueClosingStatement } from '../../statements/closing';
import { firstStatementDueAt } from '../../statements/schedule';
import type { MeterRow } from '../../supplies/meterRecords';
import { planInForce } from '../../supplies/planTerms';
import { meters, planTerms, supplies } from '../../supplies/tables';
import { requirePlan } from '../planChoice';
import type { Act, Acting } from './act';
import { takeFinalFigures } from './finalFigures';
import { homeIsEmpty, lockHome } from './home';
import {
  endInstallation,
  knowsOnlyTokens,
  startInstallation,
  witnessOf,
  type Handover,
} from './installations';
import { readOwed } from './settle';

export interface MoveOrder {
  consumerNumber: string;
  /** The newcomer's. With neither, the home stands empty. */
  name?: string;
  mobile?: string;
  language?: string;
  /** These two stay the home's, if left out. */
  address?: string;
  plan?: string;
  finalScm?: Litres;
}

const NOBODY_LEFT = {
  closedMeterId: null,
  closingBalance: moneyText(0),
  waitingCredit: moneyText(0),
  owed: moneyText(0),
};

async function moveOut(leaving: Handover, { finalScm }: MoveOrder) {
  const { services, tx, supplyId, at } = leaving;
  if (await knowsOnlyTokens(leaving)) {
    throw new Refusal(
      409,
      'MeterCannotBeReset',
      "This meter's firmware knows only tokens, so it cannot be brought to zero. Replace the meter, then make the move.",
    );
  }
  const figures = await takeFinalFigures(leaving, { finalScm });
  // A token that is keyed in later is taken back by settings, which a device first gets while it is on a supply.
  await lockAndRefresh(services, tx, [leaving.deviceId]);
  const waiting = await withdrawWaitingTokens(tx, leaving, witnessOf(leaving));
  await endInstallation(leaving, 'Move', figures);
  await tx
    .update(supplies)
    .set({ closedAt: at })
    .where(eq(supplies.id, supplyId));
  const closingBalance = await issueClosingStatement(services, tx, supplyId);
  return {
    closedMeterId: supplyId,
    closingBalance: moneyText(closingBalance),
    waitingCredit: moneyText(waiting),
    owed: moneyText(await readOwed(tx, supplyId)),
  };
}

type Newcomer = Pick<
  typeof supplies.$inferInsert,
  'consumerNumber' | 'customerName' | 'mobile' | 'address' | 'language'
> & { planId: string };

/** Opens a supply on a device that no other has, and gives its id. */
export async function moveIn(
  arriving: Omit<Handover, 'supplyId'>,
  { planId, ...newcomer }: Newcomer,
): Promise<string> {
  const { tx, at } = arriving;
  const { calendar } = arriving.services;
  const supplyId = crypto.randomUUID();
  await tx.insert(supplies).values({
    ...newcomer,
    id: supplyId,
    openedAt: at,
    statementDueAt: firstStatementDueAt(calendar, at, at),
  });
  await tx
    .insert(planTerms)
    .values({ supplyId, planId, validFrom: calendar.dateOf(at) });
  await startInstallation({ ...arriving, supplyId }, 'MovedIn');
  return supplyId;
}

/** A change of plan that the leaver had asked for, and never began, is not the home's. */
async function lastPlanOf({ services, tx }: Acting, home: MeterRow, at: Date) {
  const [last] = await tx
    .select({ id: planInForce(services.calendar.dateOf(home.closedAt ?? at)) })
    .from(meters)
    .where(eq(meters.id, home.id));
  if (!last) throw meterNotFound();
  return last.id;
}

function checkMove(home: MeterRow, { name, mobile, finalScm }: MoveOrder) {
  if (home.closedAt && !name) throw homeIsEmpty();
  if (home.closedAt && finalScm !== undefined) {
    throw new Refusal(
      409,
      'HomeEmpty',
      'The home is empty, so nobody has a final reading. Import the reading, then move the newcomer in without it.',
    );
  }
  if (!home.closedAt && home.customerName === name && home.mobile === mobile) {
    throw new Refusal(
      409,
      'AlreadyMovedIn',
      'This customer has the consumer number already.',
    );
  }
}

/** Closes the home's supply if it has one, and opens the newcomer's if there is one. */
export const move: Act<MoveOrder, MoveResult> = {
  name: 'move',
  async perform(acting, order) {
    const { consumerNumber, name, mobile, language, address, plan } = order;
    const { meter: home } = await lockHome(acting.tx, consumerNumber);
    checkMove(home, order);
    const at = acting.services.clock.now();
    const handover = { ...acting, deviceId: home.deviceId, at };

    const left = home.closedAt
      ? NOBODY_LEFT
      : await moveOut({ ...handover, supplyId: home.id }, order);
    if (!name || !mobile) return { ...left, meterId: null };

    const meterId = await moveIn(handover, {
      consumerNumber,
      customerName: name,
      mobile,
      language,
      address: address ?? home.address,
      planId: plan
        ? await requirePlan(acting.tx, plan)
        : await lastPlanOf(acting, home, at),
    });
    return { ...left, meterId };
  },
};
