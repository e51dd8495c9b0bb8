import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import type { ReplacementResult } from '@smart-gas-meter/domain/wire/supplyActs';
import { and, eq, not } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import { isRemoved } from '../../devices/condition';
import { devices } from '../../devices/tables';
import { Refusal } from '../../http/refusal';
import { keepFirstTid, moveCreditToNewDevice } from '../../payments/handover';
import { stock } from '../tables';
import type { Act } from './act';
import { takeFinalFigures, type ReadOff } from './finalFigures';
import { lockLivedInHome } from './home';
import {
  endInstallation,
  knowsOnlyTokens,
  startInstallation,
  witnessOf,
  type Handover,
} from './installations';

export interface ReplacementOrder extends ReadOff {
  consumerNumber: string;
  /** The new meter's. */
  serial: string;
  firstTid?: number;
}

/** Gives the id of a device that the caller has locked. */
export async function takeFromStock(tx: Queryable, serial: string) {
  const [spare] = await tx
    .delete(stock)
    .where(eq(stock.serial, serial))
    .returning();
  if (spare) return spare.deviceId;
  const isKnown = await tx.$count(devices, eq(devices.serial, serial));
  throw new Refusal(
    409,
    'NotInStock',
    `Meter ${serial} is not in stock: ${isKnown ? 'it has been fitted already' : 'import it first'}.`,
  );
}

/** Gives the balance that the old device leaves with. */
async function takeOff(old: Handover, order: ReplacementOrder) {
  const figures = await takeFinalFigures(old, order);
  await endInstallation(old, 'Replacement', figures);
  // One that was recorded as removed keeps that time, where its fixed charges stop.
  await old.tx
    .update(devices)
    .set({
      removedAt: old.at,
      removalNote: old.note ?? `Replaced by ${order.serial}`,
    })
    .where(and(eq(devices.id, old.deviceId), not(isRemoved)));
  await old.tx
    .update(devices)
    .set({ finalCreditTotal: figures.creditTotal })
    .where(eq(devices.id, old.deviceId));
  return figures.balance;
}

async function fit(spare: Handover, debt: Money) {
  const isAdjusted = await startInstallation(spare, 'MeterFitted', debt);
  if (isAdjusted && (await knowsOnlyTokens(spare))) {
    throw new Refusal(
      409,
      'MeterCannotBeReset',
      "The new meter's firmware knows only tokens, so it cannot be set to this customer's balance. Fit another.",
    );
  }
}

export const replaceMeter: Act<ReplacementOrder, ReplacementResult> = {
  name: 'replacement',
  prepare: async (services, order) => ({
    ...order,
    firstTid: await keepFirstTid(services, order),
  }),
  async perform(acting, order) {
    const { services, tx } = acting;
    const { consumerNumber, serial, firstTid } = order;
    const { meter } = await lockLivedInHome(tx, consumerNumber, serial);
    const supply = { ...acting, supplyId: meter.id, at: services.clock.now() };
    const old = { ...supply, deviceId: meter.deviceId };
    const spare = { ...supply, deviceId: await takeFromStock(tx, serial) };

    const balance = await takeOff(old, order);
    await fit(spare, Math.max(0, -balance));
    // By token, so that the fitter can key it in where there is no network.
    const { digits, waiting } = await moveCreditToNewDevice(
      services,
      tx,
      { ...old, balance, firstTid },
      witnessOf(old),
    );
    return {
      oldSerial: meter.serial,
      serial,
      balanceMoved: moneyText(balance),
      waitingMoved: moneyText(waiting),
      token: digits,
    };
  },
  // The digits would work, though no record of them was kept.
  asPreview: reply => ({ ...reply, token: null }),
};
