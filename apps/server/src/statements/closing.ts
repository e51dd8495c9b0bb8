import type { Litres, Money } from '@smart-gas-meter/domain/money';
import type { Queryable } from '../adapters/database';
import { readRateBook } from '../plans/rateBook';
import { lockDevices, saveDevices } from '../readings/lockedDevices';
import { unsignedReading } from '../readings/reading';
import { addToSeries } from '../readings/series';
import type { Services } from '../services';
import { readDeviceBooks } from './deviceBooks';
import { handoverCorrections, handoversOf, startKey } from './handovers';
import { issueNext } from './issue';
import { readPeriods } from './periods';
import { readPositions } from './positions';
import { sumOf } from './total';

/**
 * The figures to end or start an installation with: the device's last reading,
 * with the fixed charges and adjustments since. A register that was read off it
 * joins its series first. Call it before the installation changes.
 */
export async function takeHandoverFigures(
  services: Services,
  tx: Queryable,
  { deviceId, at, register }: { deviceId: string; at: Date; register?: Litres },
): Promise<{ litres: Litres | null; balance: Money; creditTotal: Money }> {
  const { calendar } = services;
  const device = (await readDeviceBooks(tx, [deviceId]))(deviceId);
  if (register !== undefined) {
    const locked = await lockDevices(tx, [device.serial]);
    const readings = [unsignedReading(at.getTime(), register)];
    const arrivals = new Map([...locked.values()].map(one => [one, readings]));
    await addToSeries(services, tx, arrivals);
    await saveDevices(services, tx, locked);
  }
  const moment = {
    device,
    at: at.getTime(),
    day: calendar.dateOf(at),
    supplyId: device.stays.at(-1)?.supplyId,
  };
  const prices = { calendar, book: await readRateBook(tx) };
  const positionAt = await readPositions(tx, prices, [moment]);
  const { litres, ownBalance, creditTotal } = positionAt(moment);
  const adjusted = sumOf(device.entries.filter(entry => entry.isAdjustment));
  return { litres, balance: ownBalance + adjusted, creditTotal };
}

/**
 * By how much later readings show that a meter held less than its installation's
 * first balance. Nothing, if a statement has found that and so gives it back itself.
 */
export async function firstBalanceShortfall(
  { calendar }: Services,
  tx: Queryable,
  installation: { id: string; supplyId: string },
): Promise<Money> {
  const key = startKey(installation);
  const [period] = await readPeriods(tx, calendar, [installation.supplyId]);
  if (!period || period.previous?.leftOff.handovers[key]) return 0;
  const positionAt = await readPositions(
    tx,
    { calendar, book: await readRateBook(tx) },
    handoversOf(calendar, period).map(({ moment }) => moment),
  );
  const { soFar } = handoverCorrections(calendar, period, positionAt);
  return Math.max(0, -(soFar[key] ?? 0));
}

/**
 * Issues all that a supply still lacks, up to its closing statement. Call it
 * last in the transaction that closed the supply and ended its installation.
 * Gives the exact closing balance: the installation's, and any overcharge, which
 * is entered here as owed.
 */
export async function issueClosingStatement(
  services: Services,
  tx: Queryable,
  supplyId: string,
): Promise<Money> {
  for (;;) {
    const [issued] = await issueNext(services, tx, [supplyId]);
    if (!issued?.period.supply.closedAt)
      throw new Error('Only a closed supply has a closing statement');
    if (issued.period.isFinal)
      return issued.statement.leftOff.balance + issued.givenBack;
  }
}
